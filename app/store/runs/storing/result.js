import { jarSchema } from '../../../../protocol/status.js'

// What a run came to, as the controller tells it in a status, its log's list or its events. It is part of the header.

export const MAX_JAR_NOTE_LENGTH = 200
const MOST_JARS = 200

export const NO_RESULT = {
  program: null,
  takenOver: false,
  endCause: null,
  missedAim: false,
  collectedMl: null,
  estimated: false,
  // Each has `asOf`, the number of the run's events that it takes account of.
  jars: [],
  jarNotes: {},
}

/** From the `run` of a status, or an entry of the log's list. */
export const resultOf = (mode, { startMode, program, endCause, missedAim, collectedMl, estimated }) => ({
  ...(program && { program }),
  ...(collectedMl && { collectedMl }),
  takenOver: mode !== (startMode ?? mode),
  endCause: endCause ?? null,
  missedAim: Boolean(missedAim),
  estimated: Boolean(estimated),
})

/** Adds jars as they stood after `asOf` events, unless later news of them is stored. */
export function mergeJars(stored, jars, asOf) {
  const byNumber = new Map(stored.map(jar => [jar.number, jar]))
  for (const jar of jars) {
    const isNews = jar.ml > 0 && asOf >= (byNumber.get(jar.number)?.asOf ?? 0)
    if (isNews) byNumber.set(jar.number, { ...jar, asOf })
  }
  return [...byNumber.values()].sort((a, b) => a.number - b.number).slice(0, MOST_JARS)
}

/** A controller lists only its latest jars, so the earlier ones are known from these events alone. */
export function jarsAfterEvent(stored, { code, figures, seq }) {
  if (seq === undefined || (code !== 'jar_closed' && code !== 'fraction_set')) return stored
  const { data: jar } = jarSchema.safeParse({ ...stored.find(({ number }) => number === figures?.number), ...figures })
  return jar ? mergeJars(stored, [jar], seq + 1) : stored
}

export function withJarNote(jarNotes, number, text) {
  const { [number]: _replaced, ...others } = jarNotes
  const note = text.trim().slice(0, MAX_JAR_NOTE_LENGTH)
  return note ? { ...others, [number]: note } : others
}
