import { createEstimate } from '../../trend.js'
import { chillerStalls } from './chill.js'

/** A hold starts at once this close to its target, or after a while this near. */
const CLOSE_C = 0.25
const NEAR = { withinC: 0.5, forS: 90 }

/** A pause above this means a boil, wherever water boils and whatever the probe makes of that. */
const BOIL_ABOVE_C = 99

/** The chiller shuts early by as much as the probe may lag, and waits for it before it opens again. */
const UNKNOWN_PROBE_LAG_S = 60

/** Heating this slowly is told; staying so for an hour ends the run. */
const STALL = { riseCPerS: 0.6 / 3600, warnAfterS: 1200, endAfterS: 3600 }

/** A ramp takes a while to show its pace, and the PID slows down for its last degrees, the longer for a probe that lags. */
const PACE_SHOWS_AFTER_S = 270
const EASING_S = 50

export const isBoil = ({ tempC }) => tempC > BOIL_ABOVE_C
export const rampKey = pause => `ramp ${pause}`

/** Brings the mash to a pause: by the heater, or from above by the chiller. */
export function rampStage(program, pause, { probes, kettle, heater, cooling, boilingPoint, emit }) {
  const { tempC } = program.pauses[pause - 1]
  const boils = isBoil({ tempC })
  const trend = probes.trend('mash')
  const estimate = createEstimate()
  const mashC = () => probes.smoothC('mash')
  const overC = () => mashC() - tempC
  const lagS = () => kettle.probeLagS('mash') ?? UNKNOWN_PROBE_LAG_S
  const headingForC = () => mashC() + (Math.min(0, trend.rise(20)) * (lagS() + 10)) / 20
  const said = code => ({ code, figures: { pause, tempC, mashC: mashC() } })

  function hasStalled({ seconds, chills }, spanS) {
    const isAtCap = kettle.heat.mean(spanS) >= (0.95 * heater.powerPct()) / 100
    // A dip after a top-up is level over the whole span, but not over its end.
    const isLevel = overS => Math.abs(trend.rise(overS)) < STALL.riseCPerS * spanS
    return !chills && seconds > spanS && isAtCap && isLevel(spanS) && isLevel(spanS / 3)
  }

  function workChiller(progress) {
    progress.chills ??= !boils && overC() > NEAR.withinC
    if (overC() < -NEAR.withinC) progress.chills = false
    const isWanted = progress.chills && headingForC() > tempC + NEAR.withinC
    const isDue = !progress.shutS || progress.shutS >= 2 * lagS() + 20
    progress.shutS = isWanted && isDue ? 0 : (progress.shutS ?? 0) + 1
    cooling.set(progress.shutS === 0)
  }

  function hasArrived({ chills, nearS }) {
    if (chills) return nearS >= NEAR.forS
    return overC() >= -CLOSE_C || nearS >= NEAR.forS
  }

  function guessLeftS({ chills, seconds }) {
    const toC = Math.min(tempC, boilingPoint.waterC())
    const leftS = chills || seconds < PACE_SHOWS_AFTER_S ? null : kettle.secondsTo('mash', toC, heater.powerPct() / 100)
    return leftS === null ? null : leftS + EASING_S + lagS()
  }

  return {
    key: rampKey(pause),
    state: 'heating',
    powerPct: () => program.rampPowerPct,
    leftS: estimate.leftS,

    begin(progress) {
      heater.hold(boils ? null : { targetC: tempC, sensor: 'mash' })
      if (progress.targetC !== tempC) emit('setpoint', 'pause_target', { pause, tempC }, tempC)
      Object.assign(progress, { targetC: tempC, chills: null, nearS: 0 })
    },

    tick(progress) {
      if (progress.chills === null && !probes.isSettled('mash')) return
      workChiller(progress)
      progress.nearS = Math.abs(overC()) <= NEAR.withinC ? progress.nearS + 1 : 0
      estimate.add(guessLeftS(progress))
    },

    outcome(progress) {
      if (progress.chills === null || !probes.isSettled('mash')) return null
      if (!boils && hasArrived(progress)) return said('mash_reached')
      if (kettle.isBoiling('mash') && !progress.chills) return said('mash_boils')
      if (kettle.mayBoil('mash') && hasStalled(progress, STALL.warnAfterS)) return said('mash_hottest')
      if (hasStalled(progress, STALL.warnAfterS) && hasStalled(progress, STALL.endAfterS)) {
        return { ...said('mash_out_of_reach'), endsRun: true, missedAim: true }
      }
      return null
    },

    end: () => cooling.set(false),

    next({ chills }) {
      if (boils) return { code: 'heats_to_boil', figures: { pause } }
      return {
        code: (chills ?? overC() > NEAR.withinC) ? 'chills_to_pause' : 'heats_to_pause',
        figures: { pause, tempC },
      }
    },

    warnings: progress => [
      hasStalled(progress, STALL.warnAfterS) && { code: 'mash_stalled', figures: { tempC } },
      progress.chills &&
        overC() > 2 &&
        chillerStalls(probes, tempC, progress.seconds) && { code: 'chiller_stalled', figures: { tempC } },
    ],
  }
}
