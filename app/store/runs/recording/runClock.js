import { LONGEST_ENERGY_INTERVAL_S, OFFLINE_AFTER_MS, STATUS_EVERY_S } from '../../../../protocol/timing.js'

// Run time for a controller that reports none, summed from the believable steps of its `t`. This device's clock (`now`)
// only judges long steps, and stands in where `t` is missing, stuck or jumping.

const SILENCE_S = OFFLINE_AFTER_MS / 1000
const STUCK_AFTER_S = 2 * STATUS_EVERY_S

// No change of time zone or first setting of a clock is as small as this.
const SMALLEST_JUMP_S = 30 * 60

/** `beatS` is the real time that a status period takes, which is short for a sped-up stand-in. */
export const startClock = (t, now) => ({ atS: 0, t, now, beatS: STATUS_EVERY_S, stuck: false })

const isSpedUp = clock => clock.beatS < STATUS_EVERY_S / 4

function isBelievable(clock, stepS, realS) {
  if (stepS <= LONGEST_ENERGY_INTERVAL_S) return stepS > 0
  if (realS < 0) return true
  if (!isSpedUp(clock)) return Math.abs(stepS - realS) <= SILENCE_S + realS / 10
  return stepS < SMALLEST_JUMP_S || (realS > 1 && stepS <= (2 * realS * STATUS_EVERY_S) / clock.beatS)
}

export function advanceClock(clock, t, now) {
  const realS = (now - clock.now) / 1000
  const stepS = t === null || clock.t === null ? NaN : (t - clock.t) / 1000
  const moved = (seconds, rest) => ({ ...clock, atS: clock.atS + seconds, t, now, stuck: stepS === 0, ...rest })

  if (isBelievable(clock, stepS, realS)) {
    const beatS = Math.min(STATUS_EVERY_S, (Math.max(0, realS) * STATUS_EVERY_S) / stepS)
    return moved(stepS, { beatS: clock.beatS + (beatS - clock.beatS) / 8 })
  }
  const repeated = stepS <= 0 && stepS >= -LONGEST_ENERGY_INTERVAL_S
  if (repeated && !clock.stuck && realS < STUCK_AFTER_S) return clock
  const jumped = !repeated && !Number.isNaN(stepS)
  return moved(realS < 0 || (jumped && realS < 1) ? STATUS_EVERY_S : realS)
}

/** Another tab's clock as it stood at this status, if that tab has only just passed it. */
export function rewindClock(clock, t, now) {
  const aheadS = (clock.t - t) / 1000
  const justPassed = t !== null && aheadS > 0 && aheadS <= clock.atS && now - clock.now < 1000
  return justPassed ? { ...clock, atS: clock.atS - aheadS, t, now } : clock
}
