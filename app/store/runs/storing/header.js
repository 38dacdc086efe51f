import { programSchemas } from '../../../../protocol/programs.js'
import { isRunning, pauseState } from '../../../../protocol/states.js'
import { NOTHING_COVERED } from './coverage.js'
import { toKWh } from './readings.js'
import { NO_RESULT } from './result.js'

/** Release 1.0.0 gave its headers no version. */
export const HEADER_VERSION = 2

/** A run's one small record. Nothing in it grows with the readings. */
export const newHeader = ({ id, mode, startedAt, foundAt, position }) => ({
  version: HEADER_VERSION,
  id,
  mode,
  // Null if the date is unknown. `foundAt` then places the run, should the list have to be rebuilt.
  startedAt,
  foundAt,
  // False while `startedAt` is a guess that the controller's log may better.
  dated: false,
  // The last `state` seen, and the run `clock` if the controller reports no run time.
  place: position,
  elapsedS: 0,
  endReason: null,
  alarm: null,
  alarmProbe: null,
  ...NO_RESULT,
  // `[atS, state]` for each change of stage.
  stageChanges: [],
  // `{atS, seq, at}` for each time that it was resumed after a power cut, during which its clock stood still.
  resumes: [],
  energyMilliJ: 0,
  readingCount: 0,
  newestChunk: 0,
  eventCount: 0,
  blocks: [],
  loggedEvents: 0,
  covered: NOTHING_COVERED,
})

function timeSince(resume, run, atS) {
  const { at, atS: fromS } = resume ?? { at: run.startedAt, atS: 0 }
  return at === null ? null : at + Math.round((atS - fromS) * 1000)
}

/** The date of a moment in a run, or null. It follows the run's own clock, so no clock that jumps can reorder it. */
export function timeOf(run, atS) {
  const resume = run.resumes?.findLast(each => each.atS < atS)
  return timeSince(resume, run, atS)
}

/** A power cut and the resumption share a run time, so only their numbers tell on which side an event lies. */
export function timeOfEvent(run, { atS, seq, at }) {
  if (at !== undefined) return at
  if (seq === undefined) return timeOf(run, atS)
  const resume = run.resumes?.findLast(each => each.seq <= seq)
  return timeSince(resume, run, atS)
}

// A program comes from the controller unchecked.
const pausesOf = program =>
  (program?.pauses && programSchemas.mashing.shape.pauses.safeParse(program.pauses).data) || []

function stagesOf({ stageChanges, elapsedS }) {
  const startOf = index => Math.min(stageChanges[index]?.[0] ?? Infinity, elapsedS)
  return stageChanges
    .map(([, state], index) => ({ state, fromS: startOf(index), toS: startOf(index + 1) }))
    .filter(({ state }) => isRunning(state))
}

const SHOWN_AS_STORED = [
  ...['id', 'mode', 'startedAt', 'resumes', 'elapsedS', 'endReason', 'alarm', 'alarmProbe'],
  ...['readingCount', 'eventCount', ...Object.keys(NO_RESULT)],
]

/** The run as the rest of the app sees it. Its `mode` is the one that it began in. Any date may be null. */
export function runOf(controllerId, header) {
  const stages = stagesOf(header)
  const pauses = pausesOf(header.program).map((pause, index) => {
    const reachedS = stages.find(({ state }) => state === pauseState(index + 1))?.fromS ?? null
    return { ...pause, index: index + 1, reachedS, reachedAt: reachedS === null ? null : timeOf(header, reachedS) }
  })
  return {
    ...Object.fromEntries(SHOWN_AS_STORED.map(field => [field, header[field]])),
    controllerId,
    stages,
    pauses,
    jars: header.jars.map(({ asOf: _asOf, ...jar }) => ({ ...jar, note: header.jarNotes[jar.number] ?? '' })),
    endedAt: header.endReason && timeOf(header, header.elapsedS),
    energyKWh: toKWh(header.energyMilliJ),
  }
}
