import { programSchemas } from '../../../../protocol/programs.js'
import { NOTHING_COVERED } from './coverage.js'
import { toKWh } from './readings.js'

/** A run's one small record. Nothing in it grows with the readings. */
export const newHeader = ({ id, mode, startedAt, position }) => ({
  id,
  mode,
  startedAt,
  // False while `startedAt` is a guess that the controller's log may better.
  dated: false,
  // The last `state` seen, and the run `clock` if the controller reports no run time.
  place: position,
  program: null,
  elapsedS: 0,
  endReason: null,
  alarm: null,
  alarmProbe: null,
  pausesReachedS: {},
  energyMilliJ: 0,
  readingCount: 0,
  newestChunk: 0,
  eventCount: 0,
  blocks: [],
  loggedEvents: 0,
  covered: NOTHING_COVERED,
})

/** The time of day of a moment in a run. It follows the run's own clock, so no clock that jumps can reorder it. */
export const timeOf = (run, atS) => run.startedAt + Math.round(atS * 1000)

// A program comes from the controller unchecked.
const pausesOf = program =>
  (program?.pauses && programSchemas.mashing.shape.pauses.safeParse(program.pauses).data) || []

/** The run as the rest of the app sees it. */
export function runOf(controllerId, header) {
  const { id, mode, program, startedAt, elapsedS, endReason, alarm, alarmProbe, readingCount, eventCount } = header
  const pauses = pausesOf(program).map((pause, index) => {
    const reachedS = header.pausesReachedS[index + 1]
    return { ...pause, index: index + 1, reachedAt: reachedS === undefined ? null : timeOf(header, reachedS) }
  })
  return {
    id,
    controllerId,
    mode,
    program,
    pauses,
    startedAt,
    elapsedS,
    readingCount,
    eventCount,
    endedAt: endReason && timeOf(header, elapsedS),
    endReason,
    alarm,
    alarmProbe,
    energyKWh: toKWh(header.energyMilliJ),
  }
}
