import { createKettleModel, overRoomC } from './kettleModel.js'

/** Nothing boils below these, even at 2,500 m by a probe that reads low: strong spirit in a boiler, wort in a tun. */
export const LOWEST_BOIL_C = { boiler: 68, mash: 88 }

/** The most of its power that any kettle loses: 16 W for each degree over a cold room, on 1.5 kW. */
export const mostLostAt = tempC => 0.011 * Math.max(0, tempC - 12)

/** The time constant of a small, open pot that is left to cool. */
const QUICKEST_COOLING_S = 1200

/** No room is warmer than this. A probe that stays below it through this many seconds of full power lies on the bench. */
export const ROOM_MAX_C = 35
const ON_THE_BENCH_AFTER_S = 900

const TRUSTED_AFTER_DEGREES = 3
const SURE_WITHIN = 0.2

/** A lagging probe rounds off the end of a climb for about this long, which says nothing of the kettle's losses. */
const ROUNDING_S = 150

/** Shares of the climb that the heat should give. Boiling wash creeps up by about a tenth. */
const BOILS_BELOW = 0.3
const CLIMBS_ABOVE = 0.6

/** A kettle that was hot from the start has shown no climb. It boils if it is flatter than the slowest would be. */
const FLAT_FROM_START = { spanS: 600, heat: 0.3, riseC: 0.4 }

/** Strong spirit that was filled hot boils with a climb like a slow ramp's. But on steady heat no ramp gets ever quicker. */
const QUICKENS = { spansS: [150, 270, 480, 900], settlesS: 200, times: 1.15, leastC: 0.5 }
const FILLED_HOT_C = 60

const STRAY = { maxC: 2.5, fadesS: 900 }
const WEATHER_C_PER_S = 1 / 3600
const OFF_THE_BOIL_C = 0.6
const REFILLED_C = 6

/**
 * What one probe in the liquid has shown of the kettle in this run. `heat` is the trend of the heater's share, 0 to 1.
 * Each degree of a steady climb leaves a lesson: the model's `{rate, loss, rateSpread}`, with its time, heat and place.
 */
export function createLiquid({ sensor, probes, heat, known }) {
  const trend = probes.trend(sensor)
  let lessons = known ? [known] : []
  let model = null
  let ageS = 0
  let tempC = null
  let firstC = null
  let peakC = -Infinity
  let sinceDipS = 0
  let lowC = Infinity
  let degrees = 0
  let degreeHeatS = 0
  let lastDegreeHeatS = Infinity
  let strayC = 0
  let boil = null

  const lesson = () => lessons.at(-1) ?? null
  const toleranceC = () => probes.toleranceC(sensor)
  const lostHeat = ({ rate, loss }) => (loss * overRoomC(tempC)) / rate
  const isCooled = () => -trend.rise(20) > (20 * overRoomC(tempC)) / QUICKEST_COOLING_S + 2 * toleranceC()
  const mayBoil = () => tempC >= LOWEST_BOIL_C[probes.columnIsHot() ? 'boiler' : sensor]
  const offTheBoilC = () => Math.max(OFF_THE_BOIL_C, 2 * toleranceC(), 6 * probes.wanderC(sensor))
  const isAtBoil = () => boil !== null && tempC >= boil.levelC - offTheBoilC()
  const isBoiling = () => isAtBoil() && heat.mean(1) > 0

  function spareHeat(share) {
    const forAnyKettle = share - mostLostAt(tempC)
    if (!lesson()) return forAnyKettle
    const { rate, rateSpread, lossSpread, heat: learnedAt } = lesson()
    // At the power that it was learned at, errors in the rate and the loss cancel out.
    const spread = Math.min(Math.abs(share - learnedAt) * rateSpread, lossSpread * overRoomC(tempC)) / rate
    const doubt = 0.03 + 0.1 * lostHeat(lesson()) + 2 * spread
    return Math.max(forAnyKettle, share - lostHeat(lesson()) - doubt)
  }

  /** A probe in an unstirred kettle strays for minutes at a time. It shows in climbs that no heat could give. */
  function measureStray() {
    const impossibleC = trend.rise(60) - 60 * lesson().rate
    strayC = Math.min(STRAY.maxC, Math.max(impossibleC, strayC - strayC / STRAY.fadesS))
  }

  function learn() {
    degreeHeatS += heat.mean(1)
    lowC = Math.min(lowC, tempC)
    const hasGained = tempC >= lowC + 1
    const isOnTheBench = !lesson() && !hasGained && tempC <= ROOM_MAX_C && degreeHeatS > ON_THE_BENCH_AFTER_S
    model = isOnTheBench ? null : (model ?? createKettleModel(tempC, lesson()))
    model?.step(heat.mean(1), probes.tempC(sensor), toleranceC(), isCooled())
    if (lesson()) measureStray()
    if (!hasGained) return

    const lately = heat.mean(60) ?? heat.mean(1)
    const isSteadyClimb = boil === null && lately > 0 && degreeHeatS <= 1.4 * lastDegreeHeatS
    if (isSteadyClimb && ++degrees >= TRUSTED_AFTER_DEGREES) {
      const stale = lessons.findLastIndex(({ atS }) => atS < ageS - ROUNDING_S)
      lessons = [...lessons.slice(Math.max(0, stale)), { ...model.learned(), heat: lately, atS: ageS, tempC }]
    }
    lowC = tempC
    lastDegreeHeatS = degreeHeatS
    degreeHeatS = 0
  }

  /** The latest climb as a share of what the heat should have given, over a span long enough to tell; or null. */
  function climb() {
    if (!lesson()) return null
    const paceAt = share => lesson().rate * (share - lostHeat(lesson()))
    const wantedC = Math.max(2, 8 * toleranceC(), 4 * strayC)
    const spanS = Math.round(Math.min(900, Math.max(60, wantedC / Math.abs(paceAt(heat.mean(1))))))
    const share = Math.min(heat.mean(spanS), heat.mean(ROUNDING_S, spanS - ROUNDING_S / 3))
    const expectedC = paceAt(share) * spanS
    if (spareHeat(share) <= 0 || expectedC < wantedC / 3) return null
    // A dip after a top-up is level over the whole span, but not over its later half.
    const riseC = Math.max(Math.abs(trend.rise(spanS)), Math.abs(trend.rise(spanS / 2)) * 2 - toleranceC())
    return { share: riseC / expectedC, spanS }
  }

  function wasFlatFromStart() {
    const { spanS, riseC } = FLAT_FROM_START
    const wasHeated =
      ageS > spanS && Math.min(heat.mean(spanS / 2), heat.mean(spanS / 2, spanS / 2)) >= FLAT_FROM_START.heat
    return !lesson() && wasHeated && Math.abs(trend.rise(spanS - ROUNDING_S)) < riseC * heat.mean(spanS)
  }

  /** The climb out of a top-up's dip quickens too. */
  function followDips() {
    const hasDipped = tempC < peakC - Math.max(0.2, 2 * toleranceC())
    sinceDipS = hasDipped ? 0 : sinceDipS + 1
    peakC = hasDipped ? tempC : Math.max(peakC, tempC)
  }

  function quickensOver(spanS) {
    const { settlesS, times, leastC } = QUICKENS
    const steadyS = 3 * spanS + settlesS
    const isSteady = sinceDipS > steadyS && heat.mean(1) > 0 && Math.abs(heat.mean(steadyS) - heat.mean(1)) < 0.005
    const [last, middle, first] = [0, spanS, 2 * spanS].map(agoS => trend.rise(spanS, agoS))
    return isSteady && first > Math.max(leastC, 4 * toleranceC()) && middle > times * first && last > times * middle
  }

  function beginBoil() {
    lessons = lessons.slice(0, 1)
    boil = { levelC: tempC, atC: null, forS: 0, unbrokenS: 0 }
    if (!lesson()?.atS) return
    const { rate, heat: share, atS, tempC: fromC } = lesson()
    const climbS = (tempC - fromC) / (rate * (share - lostHeat(lesson())))
    if (climbS >= 0) boil.forS = Math.max(0, Math.round(ageS - atS - climbS))
  }

  /** What was learned from that climb was of the boil, not of the kettle. */
  function findBoilInClimb() {
    const hasNoOtherSign = sensor === 'boiler' && !known && !probes.has('column') && !probes.has('takeoff')
    const spanS = hasNoOtherSign && firstC > FILLED_HOT_C && QUICKENS.spansS.find(quickensOver)
    if (!spanS) return
    lessons = []
    beginBoil()
    boil.atC = trend.mean(10, 3 * spanS)
  }

  function followBoil() {
    if (!mayBoil() || tempC < boil?.levelC - REFILLED_C) boil = null
    if (!mayBoil()) return
    const hasVapour = probes.columnIsHot() && heat.mean(1) > 0
    const latest = hasVapour && boil?.atC ? null : climb()
    const isLevel = latest ? latest.share < BOILS_BELOW : wasFlatFromStart()
    if (boil === null && (isLevel || hasVapour)) beginBoil()
    if (boil === null) findBoilInClimb()
    if (boil === null) return

    if (isLevel) boil.atC ??= tempC
    boil.levelC = Math.max(boil.levelC - WEATHER_C_PER_S, Math.min(tempC, trend.mean(120) ?? tempC))
    boil.forS += Number(isBoiling())
    boil.unbrokenS = isBoiling() ? boil.unbrokenS + 1 : 0
    if (!hasVapour && latest?.share > CLIMBS_ABOVE && boil.unbrokenS > latest.spanS) boil = null
  }

  const sure = () => (lesson()?.rateSpread < SURE_WITHIN * lesson()?.rate ? lesson() : null)

  return {
    isBoiling,
    mayBoil,
    boilingForS: () => boil?.forS ?? 0,
    boiledAtC: () => boil?.atC ?? null,
    rateCPerS: () => sure()?.rate ?? null,
    roughRateCPerS: () => lesson()?.rate ?? null,
    probeLagS: () => lesson()?.probeLagS ?? null,
    lossPct: () => sure() && 100 * lostHeat(sure()),
    spareHeat,
    heatFor: targetC => model?.heatFor(targetC) ?? null,

    secondsTo(targetC, share) {
      if (!lesson() || boil) return null
      const { rate, loss } = lesson()
      const paceAt = atC => rate * share - loss * overRoomC(atC)
      // Where losses take most of the pace on the way, a small error in them is hours.
      if (paceAt(targetC) < 0.4 * Math.abs(paceAt(tempC))) return null
      return Math.max(0, targetC - tempC) / Math.sqrt(paceAt(tempC) * paceAt(targetC))
    },

    watch() {
      ageS += 1
      if (!probes.isSettled(sensor) && (tempC === null || probes.tempC(sensor) === null)) return
      tempC = probes.smoothC(sensor)
      firstC ??= tempC
      followDips()
      followBoil()
      // The model would take the vapour for losses.
      if (isAtBoil()) model = null
      else learn()
    },
  }
}
