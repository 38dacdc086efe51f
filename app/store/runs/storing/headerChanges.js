import { quantise } from './packing.js'
import { mergeJars, withJarNote } from './result.js'

// News of a run comes from statuses, the log and other tabs, in any order. Older news never replaces newer.

/** A Pi that has never been set starts earlier than this. */
const EARLIEST_DATE = Date.UTC(2025, 0)
const CLOCKS_DIFFER_BY_MS = 10 * 60 * 1000

/** The start that a controller gives, unless no run can have begun then. */
export const believedDate = (startedAt, now) =>
  startedAt >= EARLIEST_DATE && startedAt <= now + CLOCKS_DIFFER_BY_MS ? Math.round(startedAt) : null

/** The first sure date stays. Null says that there is none, and so that a guess from the run time cannot hold. */
const dateAfter = (header, { startedAt }) =>
  startedAt === undefined || header.dated ? {} : { startedAt, dated: startedAt !== null }

/** Positive if the change is later than the header. Events count first, since run time goes back in a power cut. */
const lead = (header, { loggedEvents = header.loggedEvents }, elapsedS) =>
  loggedEvents - header.loggedEvents || elapsedS - header.elapsedS

export function applyToHeader(header, change) {
  const { loggedEvents = 0, position, endReason = null, alarm, alarmProbe = null, result, jars, jarNote } = change
  const elapsedS = quantise(change.elapsedS ?? 0, 1000)
  const next = { ...header, ...dateAfter(header, change) }
  next.program ??= change.program ?? null
  next.loggedEvents = Math.max(header.loggedEvents, loggedEvents)

  const ahead = lead(header, change, elapsedS)
  // A run that a power cut ended can be resumed, so later news of it counts.
  const wasResumed = header.endReason === 'connection_lost' && 'endReason' in change && ahead > 0
  if (!header.endReason || wasResumed) {
    next.endReason = endReason
    next.elapsedS = Math.max(header.elapsedS, elapsedS)
    if (position && elapsedS >= header.elapsedS) next.place = position
  }
  if (result && endReason === next.endReason && (ahead >= 0 || next.endReason !== header.endReason)) {
    Object.assign(next, result)
  }
  if (next.endReason === 'emergency' && alarm && !header.alarm) {
    next.alarm = alarm
    next.alarmProbe = alarmProbe
  }
  if (jars) next.jars = mergeJars(header.jars, jars.list, jars.asOf)
  if (jarNote) next.jarNotes = withJarNote(header.jarNotes, jarNote.number, jarNote.text)
  return next
}
