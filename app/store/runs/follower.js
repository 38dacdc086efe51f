import { endReasonOf, isRunning } from '../../../protocol/states.js'
import { LONGEST_ENERGY_INTERVAL_S, OFFLINE_AFTER_MS, STATUS_EVERY_S } from '../../../protocol/timing.js'
import { createSampler, readingOf } from './readings.js'
import { advanceClock } from './runClock.js'
import { eventOf } from './timeline.js'
import { continues } from './unnamedRuns.js'

/**
 * Turns the statuses of one run into changes to it. `known` is its `id`, `mode` and last `state`, and for a run that
 * the controller does not name also its `clock` and `endReason`.
 */
export function createFollower(known, save) {
  const isDue = createSampler()
  const run = { atS: known.clock?.atS ?? 0, endReason: null, ...known }
  let last = null

  /** A late look at an ended run shows the equipment as it is now, and not as it was at the end. */
  function isMomentOfEnd(atS, { t }, now) {
    if (!last || Math.abs(now - last.now) > OFFLINE_AFTER_MS) return false
    const stepS = t === null || last.t === null ? 0 : (t - last.t) / 1000
    return stepS <= (run.clock ? LONGEST_ENERGY_INTERVAL_S : atS - run.atS + STATUS_EVERY_S)
  }

  function take(status, settings, now) {
    const loggedEvents = status.run?.eventCount
    if (run.endReason) {
      if (loggedEvents !== run.loggedEvents) save({ loggedEvents })
      run.loggedEvents = loggedEvents
      return
    }
    const endReason = status.run?.endReason ?? endReasonOf(status.state)
    const clock = run.clock && advanceClock(run.clock, status.t, now)
    const shownS = clock ? clock.atS : status.run.elapsedS
    const closing = Boolean(endReason) && isMomentOfEnd(shownS, status, now)
    const atS = clock && endReason && !closing ? run.atS : shownS
    const { state } = status

    const change = { elapsedS: atS, loggedEvents, program: status.run?.program, place: { state, clock } }
    if (closing || (!endReason && isDue(atS)))
      change.readings = [{ ...readingOf(atS, status, settings), closing, showsEnd: closing }]
    if (loggedEvents === undefined && state !== run.state) {
      change.events = [eventOf({ type: 'stage_change', detail: state }, atS)]
    }
    if (!last && !endReason && atS <= STATUS_EVERY_S) change.startedAt = now - Math.round(atS * 1000)
    if (status.leak) run.alarm ??= { alarm: 'leak' }
    if (status.alarm) run.alarm = { alarm: status.alarm, alarmProbe: status.alarmProbe }
    save({ ...change, ...run.alarm, endReason, watched: Boolean(last) })

    Object.assign(run, { atS, state, clock, endReason, loggedEvents, heardAt: now })
    last = { t: status.t, now }
  }

  function shows(status, now) {
    if (!run.clock) return status.run?.id === run.id
    if (status.run !== undefined || !continues(run, status)) return false
    // After a silence, another tab may know better what became of the run.
    return !isRunning(status.state) || Math.abs(now - last.now) <= OFFLINE_AFTER_MS
  }

  return { run, take, shows }
}
