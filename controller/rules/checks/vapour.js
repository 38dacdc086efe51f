/** Vapour is no hotter than where it came from. This allows for two probes that err in opposite ways. */
const HOTTER_BY_C = 6
const HOTTER_FOR_S = 150

const CLIMB_ALONE = { spanS: 180, leastC: 0.15 }

/** The vapour's way up, as pairs of a probe and one above it. */
const BELOW_AND_ABOVE = [
  ['boiler', 'column'],
  ['boiler', 'takeoff'],
  ['column', 'takeoff'],
]

/** This share of full power may condense on the way, and never reach the column's probe. */
const COLUMN_LOSS = 0.12

/** Seconds of boiling at full power that warm any column, and that one which was hot may then stay cold. */
const COLD_FOR_S = { atFirst: 660, onceHot: 180 }

/** A boiler that swirls may seem to leave the boil. It has done so only once it has moved this far. */
const LEFT_THE_BOIL_C = 1

/** Finds a probe that the others show to be wrong, by where the vapour must be. */
export function createVapourCheck({ probes, kettle }) {
  const pairs = BELOW_AND_ABOVE.filter(pair => pair.every(probes.has)).map(([below, above]) => ({
    below,
    above,
    forS: 0,
  }))
  let coldForS = 0
  let wasHot = false
  let boilingC = null
  let gaveVapourAtC = -Infinity

  const fault = (probe, code, figures) => ({
    kind: 'sensor',
    probe,
    code,
    figures: { probe, tempC: probes.tempC(probe), ...figures },
  })

  /** A pot still's head follows its boiler, so one that climbs evenly past a boiler that stands gives that away. */
  function climbsAlone(head) {
    const { spanS, leastC } = CLIMB_ALONE
    if (probes.unchangedS('boiler') < 2 * spanS || probes.tempC(head) < probes.tempC('boiler') - 2) return false
    const climbsC = [0, spanS].map(agoS => probes.trend(head).rise(spanS, agoS))
    return (
      Math.min(...climbsC) >=
      Math.max(leastC, probes.toleranceC('boiler'), probes.toleranceC(head), 0.75 * Math.max(...climbsC))
    )
  }

  /** Not while the one below is still catching up, or the one above is cooling after a top-up. */
  function isInverted({ below, above }, { boilsOff }) {
    const belowC = probes.tempC(below)
    if (boilsOff && belowC !== null && below === 'boiler' && climbsAlone(above)) return true
    if (belowC === null || probes.tempC(above) < belowC + HOTTER_BY_C || !probes.isHot(above)) return false
    return probes.trend(below).rise(60) < 1 && probes.trend(above).rise(120) > -0.5
  }

  /** After a top-up, a slow kettle climbs no faster than a boiling one. */
  const isReheating = () =>
    probes.smoothC('boiler') < gaveVapourAtC - LEFT_THE_BOIL_C && probes.trend('boiler').rise(240) > 0.1

  function followColumn(dtS) {
    const isHot = probes.isHot('column')
    if (kettle.isBoiling()) boilingC = probes.smoothC('boiler')
    else if (kettle.heat.mean(1) === 0 || Math.abs(probes.smoothC('boiler') - boilingC) > LEFT_THE_BOIL_C)
      boilingC = null
    const isBoiling = boilingC !== null
    const risingHeat = kettle.spareHeat('boiler', kettle.heat.mean(1)) - COLUMN_LOSS
    wasHot = isBoiling && risingHeat > 0 && (wasHot || isHot)
    if (isHot) gaveVapourAtC = Math.max(gaveVapourAtC, probes.smoothC('boiler'))
    if (isHot || !isBoiling || isReheating() || probes.trend('column').rise(120) > 2) coldForS = 0
    // A boiler that is cooling makes no vapour, and is for the warming check to judge.
    else if (probes.trend('boiler').rise(240) > -0.1) coldForS += Math.max(0, risingHeat) * dtS
  }

  /** Called every `dtS` of a run. Gives an alarm's cause, or null. */
  return function check(dtS, run) {
    for (const pair of pairs) pair.forS = isInverted(pair, run) ? pair.forS + dtS : 0
    const inverted = pairs.find(({ forS }) => forS >= HOTTER_FOR_S)
    if (inverted)
      return fault(inverted.below, 'probe_low', { above: inverted.above, aboveC: probes.tempC(inverted.above) })

    if (probes.tempC('column') === null) return null
    followColumn(dtS)
    return coldForS >= COLD_FOR_S[wasHot ? 'onceHot' : 'atFirst'] ? fault('column', 'column_cold') : null
  }
}
