import { LONGEST_ENERGY_INTERVAL_S } from '../../../../protocol/timing.js'

// A run's record only ever moves forward, so one false leap in its time or its count of events would end the recording.

/** Past this, only this device's own clock can vouch for a leap. */
export const LONGEST_LEAP_S = 24 * 60 * 60

/** A minute's worth. */
const STATUSES_TO_BELIEVE = 12
const EVENTS_AT_ONCE = 1000

const positionOf = ({ t, run }, now) => ({ elapsedS: run.elapsedS, eventCount: run.eventCount ?? 0, t, now })

function isLeap(from, to) {
  const realS = (to.now - from.now) / 1000
  const controllerS = from.t === null || to.t === null ? 0 : (to.t - from.t) / 1000
  const passedS = 1.1 * Math.max(0, realS, Math.min(controllerS, LONGEST_LEAP_S))
  const ranS = to.elapsedS - from.elapsedS
  return ranS > passedS + LONGEST_ENERGY_INTERVAL_S || to.eventCount - from.eventCount > passedS + EVENTS_AT_ONCE
}

/**
 * Holds back statuses that leap ahead of every clock. They are dropped if the run comes back, and all let through if it
 * stays there. `stored` is the run's `elapsedS` and `eventCount` so far, and the date `at` which it stood there.
 */
export function createLeapFilter({ elapsedS, eventCount, at }) {
  // A date that is still to come shows only that this device's clock has been set back.
  const since = at <= Date.now() ? at : 0
  let furthest = { elapsedS, eventCount, t: null, now: Math.max(since, Date.now() - LONGEST_LEAP_S * 1000) }
  let held = []

  /** The `[status, now]` pairs that are to be recorded now. */
  return function pass(status, now) {
    const position = positionOf(status, now)
    held = isLeap(furthest, position) ? [...held, [status, now]] : []
    if (held.length > 0 && held.length < STATUSES_TO_BELIEVE) return []
    if (position.elapsedS >= furthest.elapsedS) furthest = position
    return held.length > 0 ? held.splice(0) : [[status, now]]
  }
}
