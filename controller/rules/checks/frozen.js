import { RATE_C_PER_S } from '../kettleModel.js'
import { LOWEST_BOIL_C, ROOM_MAX_C } from '../liquid.js'

/** Degrees that a sound probe would have shown. A change in the heat is surer than a sum that rests on the losses. */
const UNSHOWN_C = { byChange: 0.8, bySum: 1.5 }

/** With no heat, even a picnic cooler loses this share of its lead over the warmest room each second. */
const LEAST_COOLING_PER_S = 1e-5

const STOPS_DEAD = { afterS: 600, steps: 8 }
const NOISE_STOPPED_S = 280

export const LAG_S = 120
const NEAR_GOAL_C = 0.5

export const isAtGoal = (goal, sensor, tempC) => goal?.sensor === sensor && tempC >= goal.targetC - NEAR_GOAL_C

/** Finds a probe in the liquid whose reading stays the same when it cannot have. A steady reading alone is no fault. */
export function createFrozenCheck(sensor, { probes, kettle }) {
  const { heat } = kettle
  let tempC = null
  let hasEverFallen = false
  let unheatedS = 0
  let standingHeatC = 0

  const toleranceC = () => probes.toleranceC(sensor)
  const rate = () => kettle.roughRateCPerS(sensor) ?? RATE_C_PER_S.slowest
  const lossCPerS = () => (rate() * kettle.lossPct(sensor)) / 100
  const isAt = goal => isAtGoal(goal, sensor, tempC)

  /** A reading that stays the same is sound only while the heat stays the same, and about meets the losses. */
  function ignoresTheHeat({ goal }) {
    const spanS = Math.min(probes.unchangedS(sensor), 3600) - 1.5 * LAG_S
    if (goal?.sensor !== sensor || spanS < LAG_S) return false
    const byChangeC = (rate() * Math.abs(heat.rise(spanS, LAG_S / 2)) * spanS) / 4
    // A sound loop does not rest a step short of its target, adding ever more heat than the losses took.
    const restsShort =
      isAt(goal) && goal.targetC - tempC > Math.max(0.04, 0.6 * toleranceC()) && spanS > 3 * LAG_S && byChangeC > 0.1
    const byHeatingC =
      restsShort && kettle.lossPct(sensor) !== null ? (rate() * heat.mean(spanS) - 1.2 * lossCPerS()) * spanS : 0
    // A kettle of unknown size is taken for the slowest, which is margin enough.
    const unshownC = kettle.roughRateCPerS(sensor) === null ? toleranceC() : UNSHOWN_C.byChange
    return Math.max(byChangeC - unshownC, byHeatingC - UNSHOWN_C.bySum) > 2 * toleranceC()
  }

  /** With no heat it must cool: by its known losses, or by the least of any kettle if it has ever been seen to. */
  function neverCools({ goal, mode }) {
    const spanS = Math.min(probes.unchangedS(sensor), unheatedS) - 1.5 * LAG_S
    if ((goal?.sensor !== sensor && mode !== 'mashing') || spanS < LAG_S) return false
    if ((lossCPerS() * spanS) / 2 > UNSHOWN_C.bySum + 2 * toleranceC()) return true
    return hasEverFallen && LEAST_COOLING_PER_S * (tempC - ROOM_MAX_C) * spanS > 0.15 + 3 * toleranceC()
  }

  /** At a set power a climb fades over hours, however little heat there is to spare. */
  function stopsDead({ goal }) {
    const spanS = probes.unchangedS(sensor)
    const isSteady = !goal && heat.mean(1) > 0 && Math.abs(heat.mean(2 * spanS + LAG_S) - heat.mean(1)) < 0.005
    return (
      spanS >= STOPS_DEAD.afterS &&
      isSteady &&
      probes.trend(sensor).rise(spanS, spanS) > 0.2 + STOPS_DEAD.steps * toleranceC()
    )
  }

  /** What boils below water is rich in alcohol, and gets hotter as that leaves. */
  function richBoilStands({ goal, boilsOff }, dtS) {
    const losesVapour = boilsOff || (goal?.sensor === sensor && !isAt(goal) && !probes.columnIsHot())
    if (probes.unchangedS(sensor) < dtS) standingHeatC = 0
    if (losesVapour && tempC < LOWEST_BOIL_C.mash)
      standingHeatC += rate() * kettle.spareHeat(sensor, heat.mean(dtS)) * dtS
    return standingHeatC > 10 + 80 * toleranceC()
  }

  /** Called every `dtS` of a run, with the smoothed reading. */
  return function isFrozen(dtS, run, nowC) {
    hasEverFallen ||= nowC < tempC
    tempC = nowC
    unheatedS = heat.mean(dtS) > 0 ? 0 : unheatedS + dtS
    if (probes.wasNoisy(sensor) && probes.unchangedS(sensor) >= NOISE_STOPPED_S) return true
    if (kettle.mayBoil(sensor)) return richBoilStands(run, dtS)
    return tempC > ROOM_MAX_C && (ignoresTheHeat(run) || neverCools(run) || stopsDead(run))
  }
}
