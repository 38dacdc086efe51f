import { RATE_C_PER_S } from '../kettleModel.js'
import { ROOM_MAX_C } from '../liquid.js'

/** Heat that is left in the element, and hot water poured in, give a climb that fades. A live element's does not. */
const EVEN_WITHIN = 0.7

/** Three spans in a row must each show a climb. They are as long as this kettle takes for so many degrees. */
const SPAN = { degrees: 2.5, minS: 40, maxS: 300 }
const SPANS_FOR_ANY_KETTLE_S = [100, 420]
const LEAST_CLIMB_C = 0.6

/** The heat that was asked for is allowed this many times its due, in case the kettle was misjudged. */
const ASKED_TIMES = 3

/** The best-wrapped boiler has cooled by more than this, that long after its heat was cut. */
const STAYS_HOT = { spanS: 720, afterS: 120, fallC: 0.08 }

/** A boiler that has climbed this much since then is losing alcohol, and so is being boiled. */
const BOILS_ON_C = 0.15

/** By then the heat left in an element is spent, so a vent that climbs this fast has new vapour. */
const VENT_CLIMBS = { afterS: 180, spanS: 40, riseC: 8, aboveC: 45 }

/** A ramp cannot tell a loss of this much, in % of full power, from none. */
const NO_LOSS_PCT = 3

/** Finds heat that nobody asked for. It watches in every state, since a relay that has failed on outlasts the run. */
export function createRelayCheck(sensor, { probes, kettle }) {
  const trend = probes.trend(sensor)
  const { heat } = kettle
  let offS = 0
  let wasBoiling = false
  let hadVapour = false

  function climbsUnasked(spanS, rate) {
    const askedCPerS = agoS => ASKED_TIMES * (rate ?? RATE_C_PER_S.fastest) * heat.mean(spanS, agoS)
    const unaskedC = agoS => trend.rise(spanS, agoS) - askedCPerS(agoS) * spanS
    const leastC = Math.max(LEAST_CLIMB_C, 2 * probes.toleranceC(sensor), 0.25 * rate * spanS)
    const agesS = [0, spanS, 2 * spanS]
    if (agesS.some(agoS => unaskedC(agoS) < leastC)) return false
    const climbsC = agesS.map(agoS => trend.rise(spanS, agoS))
    const isBeyondTheElement = rate !== null && climbsC[0] > 2 * rate * spanS
    return !isBeyondTheElement && Math.min(...climbsC) >= EVEN_WITHIN * Math.max(...climbsC)
  }

  function climbs() {
    const rate = kettle.rateCPerS(sensor)
    if (rate === null) return SPANS_FOR_ANY_KETTLE_S.some(spanS => climbsUnasked(spanS, null))
    return climbsUnasked(Math.round(Math.min(SPAN.maxS, Math.max(SPAN.minS, SPAN.degrees / rate))), rate)
  }

  /**
   * A level reading alone is no fault. The column must still have vapour; or with no probe there, shut valves must be
   * able to hide a boil, or the kettle be known to cool.
   */
  function levelMeansHeat() {
    if (probes.has('contactor')) return false
    if (hadVapour) return probes.columnIsHot()
    return probes.has('valveA') || probes.has('valveB') || (kettle.lossPct(sensor) ?? Infinity) > NO_LOSS_PCT
  }

  function ventClimbs() {
    const { afterS, spanS, riseC, aboveC } = VENT_CLIMBS
    if (!wasBoiling || offS <= afterS || probes.has('contactor')) return false
    return probes.tempC('vent') > aboveC && probes.trend('vent').rise(spanS) > riseC
  }

  function goesOnBoiling() {
    // A coarse probe takes longer to show its first step down.
    const spanS = Math.min(2400, Math.round(STAYS_HOT.spanS * Math.max(1, probes.toleranceC(sensor) / 0.15)))
    if (!wasBoiling || offS < spanS + STAYS_HOT.afterS) return false
    const hasFrozen = probes.wasNoisy(sensor) && probes.unchangedS(sensor) > 30
    const riseC = trend.mean(120) - trend.mean(120, spanS - 120)
    if (-riseC > STAYS_HOT.fallC + probes.toleranceC(sensor) / 2) wasBoiling = false
    return wasBoiling && !hasFrozen && (riseC > BOILS_ON_C + probes.toleranceC(sensor) || levelMeansHeat())
  }

  /** Called every `dtS`. Gives an alarm's cause, or null. */
  return function check(dtS) {
    offS = heat.mean(1) > 0 ? 0 : offS + dtS
    // A probe that was never seen to climb may simply be stuck.
    if (offS === 0) wasBoiling = kettle.isBoiling(sensor) && kettle.roughRateCPerS(sensor) !== null
    if (offS === 0) hadVapour = probes.columnIsHot()
    const tempC = probes.tempC(sensor)
    if (tempC === null) wasBoiling = false
    const isHeated = tempC > ROOM_MAX_C && (goesOnBoiling() || ventClimbs() || climbs())
    if (!isHeated) return null
    const mayBeStuck = probes.unchangedS(sensor) >= STAYS_HOT.spanS
    return { kind: 'relay', code: 'relay_on', figures: { probe: sensor, tempC, mayBeStuck } }
  }
}
