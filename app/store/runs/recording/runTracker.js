import { isRunning } from '../../../../protocol/states.js'
import { LONGEST_ENERGY_INTERVAL_S, OFFLINE_AFTER_MS, STATUS_EVERY_S } from '../../../../protocol/timing.js'
import { eventOf } from '../storing/events.js'
import { believedDate } from '../storing/headerChanges.js'
import { createSampler, readingOf } from '../storing/readings.js'
import { resultOf } from '../storing/result.js'
import { createLeapFilter } from './leapFilter.js'
import { advanceClock } from './runClock.js'
import { continues } from './unnamedRuns.js'

const resultIn = ({ mode, run }) => ({
  result: resultOf(mode, run),
  jars: { list: run.jars, asOf: run.eventCount ?? 0 },
})

/**
 * Works out what each status of one run changes in its record. `known` is the run's `id`, `mode`, `startedAt` and last
 * `state`. A named run also has how far it is `stored`, and an unnamed one its `clock`, `program` and `endReason`.
 */
export function createRunTracker({ stored, ...known }) {
  const isReadingDue = createSampler()
  const isNamed = !known.clock
  const believable = isNamed ? createLeapFilter(stored) : (status, now) => [[status, now]]
  const run = { atS: known.clock?.atS ?? stored.elapsedS, endReason: null, ...known }
  let previous = null

  /** A late look at an ended run shows the equipment as it is now, and not as it was at the end. */
  function isMomentOfEnd(atS, { t }, now) {
    if (!previous || Math.abs(now - previous.now) > OFFLINE_AFTER_MS) return false
    const stepS = t === null || previous.t === null ? 0 : (t - previous.t) / 1000
    const longestStepS = isNamed ? atS - run.atS + STATUS_EVERY_S : LONGEST_ENERGY_INTERVAL_S
    return stepS <= longestStepS
  }

  function wasResumed({ endReason, elapsedS }) {
    return isNamed && run.endReason === 'connection_lost' && (endReason !== run.endReason || elapsedS > run.atS)
  }

  /** The change to store, or null if there is none. */
  function changeFrom(status, now) {
    const loggedEvents = status.run.eventCount ?? undefined
    run.t = status.t
    if (run.endReason && !wasResumed(status.run)) {
      const hasNewEvents = loggedEvents !== run.loggedEvents
      run.loggedEvents = loggedEvents
      // A jar can still be given another fraction, which moves its volume.
      return hasNewEvents ? { loggedEvents, endReason: run.endReason, ...resultIn(status) } : null
    }

    const { state, settings } = status
    const { endReason } = status.run
    const clock = isNamed ? undefined : advanceClock(run.clock, status.t, now)
    const shownS = isNamed ? status.run.elapsedS : clock.atS
    const endsNow = Boolean(endReason) && isMomentOfEnd(shownS, status, now)
    const endedUnseen = Boolean(endReason) && !endsNow
    const atS = endedUnseen && !isNamed ? run.atS : shownS

    const change = { elapsedS: atS, loggedEvents, endReason, position: { state, clock }, watched: previous !== null }
    if (isNamed) Object.assign(change, resultIn(status))
    if (endsNow || (!endReason && isReadingDue(atS))) {
      const reading = readingOf(atS, { ...status, rateMlH: status.flowMlH ?? status.rateMlH }, settings)
      change.readings = [{ ...reading, closing: endsNow, showsEnd: endsNow }]
    }
    if (loggedEvents === undefined && state !== run.state) {
      change.events = [eventOf({ type: 'stage_change', detail: state }, atS)]
    }
    const sawStart = !previous && !endReason && Math.max(atS, run.atS) <= STATUS_EVERY_S
    change.startedAt = believedDate(status.run.startedAt, now) ?? (sawStart ? now - Math.round(atS * 1000) : undefined)

    if (status.leak) run.alarm ??= { alarm: 'leak' }
    if (status.alarm) run.alarm = { alarm: status.alarm, alarmProbe: status.alarmProbe }
    Object.assign(run, { atS, state, settings, clock, endReason, loggedEvents, heardAt: now, endedUnseen })
    previous = { t: status.t, now }
    return { ...change, ...run.alarm }
  }

  function isSameRun(status, now) {
    if (isNamed) return status.run?.id === run.id
    if (status.run?.id !== null || !continues(run, status)) return false
    // After a silence, another tab may know better what became of the run.
    return !isRunning(status.state) || Math.abs(now - previous.now) <= OFFLINE_AFTER_MS
  }

  const changesFrom = (status, now) => believable(status, now).flatMap(heard => changeFrom(...heard) ?? [])

  return { run, isNamed, changesFrom, isSameRun }
}
