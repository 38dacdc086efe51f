import { RATE_C_PER_S } from '../kettleModel.js'
import { mostLostAt, ROOM_MAX_C } from '../liquid.js'
import { createFrozenCheck, isAtGoal, LAG_S } from './frozen.js'

/**
 * Heat that the reading has not followed. It is too much in seconds at full power, by when the slowest kettle over a hot
 * plate has begun to warm, or sooner in the degrees that it should have given this kettle.
 */
const MAX_UNANSWERED = { seconds: 340, degrees: 10, soonestS: 140 }

/** A degree gained answers for as much heat as the slowest kettle needs for one, or for three of this kettle's. */
const ANSWERS_PER_DEGREE = { seconds: 400, degrees: 3 }

/** No kettle cools faster than this by itself. Something cold has gone in, or the probe has come out. */
const isPlunging = (fallCPerS, lossCPerS) => fallCPerS > Math.max(0.002, 2 * lossCPerS)

/** Nothing that is poured in, and no chiller, brings a kettle this far down to the room's temperature so soon. */
const FALLS_OUT = { fallC: 25, withinS: 90 }

/** With less than this share of full power, a lifted lid or a draught can take all of it. */
const AMPLE_HEAT = 0.4

/** A boiler that cools for two such spans under heat has none. Weather moves it by a fraction of this. */
const COOLING_SPANS = [
  { spanS: 240, fallC: 0.2 },
  { spanS: 600, fallC: 0.25 },
]

/** A dead element does no harm, so a lifted lid is given time to be put back; more on a kettle with little to spare. */
const DEAD_AFTER_S = { usually: 660, whenWeak: 1320 }
const WEAK_LOSS_PCT = 20

/** Only a big, bare kettle on a small element can cool under ample heat. Full power gives it no more than this rate. */
const WEAK_KETTLE = { rateCPerS: 0.008, spanS: 500, leastFallC: 0.15 }

const STEADY_BOIL_S = 600

/** Finds a probe in the liquid that does not follow the heat: it is out of its place or frozen, or the element is dead. */
export function createWarmingCheck(sensor, { probes, kettle }) {
  const trend = probes.trend(sensor)
  const { heat } = kettle
  const isFrozen = createFrozenCheck(sensor, { probes, kettle })
  let unansweredS = 0
  let unansweredC = 0
  let stalledS = 0
  let runS = 0
  let lowC = Infinity
  let peakC = -Infinity
  let tempC = null
  // The least share of full power that has been seen to keep vapour in the column.
  let boilingHeat = Infinity

  const toleranceC = () => probes.toleranceC(sensor)
  const rate = () => kettle.roughRateCPerS(sensor) ?? RATE_C_PER_S.slowest
  const lossCPerS = () => (rate() * kettle.lossPct(sensor)) / 100
  const spareHeatS = spanS => kettle.spareHeat(sensor, heat.mean(spanS)) * spanS

  const ofProbe = (code, figures) => ({
    kind: 'sensor',
    probe: sensor,
    code,
    figures: { probe: sensor, tempC, ...figures },
  })
  const stuck = () => ofProbe('probe_stuck', { tempC: probes.tempC(sensor) })
  const deadHeater = () => ({ kind: 'heater', code: 'heater_dead', figures: { probe: sensor, tempC } })

  function forget() {
    unansweredS = unansweredC = stalledS = 0
    lowC = peakC = tempC
  }

  /** Gains count from the last peak, so that noise earns nothing, and after a real drop from its lowest point. */
  function takeGainC() {
    if (tempC < peakC - 0.5 - 3 * toleranceC()) lowC = Math.min(lowC, tempC)
    const gainC = tempC - lowC
    if (gainC < Math.max(0.3, 1.5 * toleranceC())) return 0
    lowC = peakC = tempC
    return gainC
  }

  function countHeat(dtS) {
    const spareS = spareHeatS(dtS)
    const plunges = isPlunging((-trend.rise(90) - toleranceC()) / 90, lossCPerS())
    const isCooledByHand = plunges && tempC > ROOM_MAX_C
    const gainC = takeGainC()

    const seconds = plunges ? 0 : spareS
    const degrees = rate() * spareS * (isCooledByHand ? 0.5 : 1)
    unansweredS = Math.max(0, unansweredS + seconds - gainC * ANSWERS_PER_DEGREE.seconds)
    unansweredC = Math.max(0, unansweredC + degrees - gainC * ANSWERS_PER_DEGREE.degrees)
    stalledS = unansweredS + unansweredC > 0 ? stalledS + dtS : 0
  }

  /** Told at once, since the PID answers it with full power. A fresh filling just before the run falls like that too. */
  function hasFallenOut() {
    const fromC = trend.mean(10, FALLS_OUT.withinS)
    const isOut = fromC - tempC >= FALLS_OUT.fallC && heat.mean(10) > 0
    return isOut && runS > 2 * FALLS_OUT.withinS ? ofProbe('probe_out', { fromC }) : null
  }

  function notWarming({ mode }) {
    const { seconds, degrees, soonestS } = MAX_UNANSWERED
    if (unansweredS < seconds && unansweredC < Math.max(degrees, soonestS * rate())) return null
    const latelyS = Math.min(1800, Math.round(0.6 * stalledS))
    // The kettle was misjudged, or has been filled up: it does warm.
    const leastSpare = tempC > ROOM_MAX_C ? heat.mean(latelyS) - mostLostAt(tempC) : 1
    const leastRiseC = 0.6 * RATE_C_PER_S.slowest * leastSpare * latelyS
    if (trend.rise(latelyS) > Math.max(2 * toleranceC(), leastRiseC)) return null
    const fallC = peakC - tempC
    if (fallC > Math.max(6, (peakC - ROOM_MAX_C) / 2)) return ofProbe('probe_out', { fromC: peakC })
    if (tempC <= ROOM_MAX_C) return ofProbe('probe_cold')
    if (probes.unchangedS(sensor) >= latelyS) return stuck()
    const hasLid = mode === 'mashing' || mode === 'manual'
    if (hasLid && heat.mean(1) < AMPLE_HEAT && tempC > ROOM_MAX_C) return null
    const onlyFlickers = [latelyS, latelyS / 2].every(spanS => Math.abs(trend.rise(spanS)) <= toleranceC() / 2)
    if (onlyFlickers) return stuck()
    const coolsAsIfUnheated = -trend.rise(latelyS) > 0.8 * lossCPerS() * latelyS
    const mayBeTheLid = hasLid && kettle.lossPct(sensor) > WEAK_LOSS_PCT && !coolsAsIfUnheated
    return stalledS >= DEAD_AFTER_S[mayBeTheLid ? 'whenWeak' : 'usually'] ? deadHeater() : null
  }

  /** A hot filling shows no climb to learn its losses from, but a steady boil shows a heat that covers them. */
  function noteBoilingHeat() {
    const isSteady = kettle.boilingForS(sensor) >= STEADY_BOIL_S && trend.rise(STEADY_BOIL_S) > -toleranceC() / 2
    if (!isSteady || !probes.columnIsHot() || !kettle.isBoiling(sensor)) return
    boilingHeat = Math.min(boilingHeat, Math.max(heat.mean(LAG_S), heat.mean(STEADY_BOIL_S)))
  }

  const coversLosses = share => kettle.spareHeat(sensor, share) > 0 || share >= boilingHeat - 0.001

  function coolsFromTheBoil() {
    // An open tun can lose most of its heat with the lid off, but only with no heat does it cool as fast as this.
    const leastCPerS = sensor === 'mash' ? 0.7 * lossCPerS() : 0
    return COOLING_SPANS.some(({ spanS, fallC }) => {
      const leastC = Math.max(fallC, toleranceC(), 3 * probes.wanderC(sensor), leastCPerS * spanS)
      if (-trend.rise(2 * spanS) < 2 * leastC) return false
      // A top-up is one sharp fall, where a kettle with no heat cools evenly.
      const fallsC = [0, spanS / 2, spanS].map(agoS => -trend.rise(spanS, agoS))
      const isEven = Math.min(...fallsC) >= Math.max(...fallsC) / 2
      return isEven && [0, spanS, 2 * spanS].every(agoS => coversLosses(heat.mean(spanS, agoS)))
    })
  }

  /** For a kettle that was filled hot, and so has shown no climb to judge it by. */
  function coolsUnderAmpleHeat() {
    const { rateCPerS, spanS, leastFallC } = WEAK_KETTLE
    const agesS = [0, spanS, 2 * spanS]
    if (kettle.roughRateCPerS(sensor) !== null || agesS.some(agoS => heat.mean(spanS, agoS) < AMPLE_HEAT)) return false
    const shortOfHeat = Math.max(0, -kettle.spareHeat(sensor, heat.mean(3 * spanS)))
    const leastC = Math.max(leastFallC, toleranceC()) + shortOfHeat * rateCPerS * spanS
    const fallsC = agesS.map(agoS => -trend.rise(spanS, agoS))
    return Math.min(...fallsC) > Math.max(leastC, Math.max(...fallsC) / 2)
  }

  /** Called every `dtS` of a run. Gives an alarm's cause, or null. */
  return function check(dtS, run) {
    runS += dtS
    if (!probes.isSettled(sensor) && (tempC === null || probes.tempC(sensor) === null)) return null
    tempC = probes.smoothC(sensor)
    const mayBoil = kettle.mayBoil(sensor)
    if (mayBoil || isAtGoal(run.goal, sensor, tempC) || lowC === Infinity || heat.mean(LAG_S) === 0) forget()
    else countHeat(dtS)

    if (isFrozen(dtS, run, tempC)) return stuck()
    if (!mayBoil && tempC <= ROOM_MAX_C) return hasFallenOut() ?? notWarming(run)
    if (!mayBoil) return coolsUnderAmpleHeat() ? deadHeater() : notWarming(run)
    noteBoilingHeat()
    return coolsFromTheBoil() ? deadHeater() : null
  }
}
