import { liquidAbvBoilingAt, vapourAbvAt } from '../../protocol/equilibrium.js'
import { clampTo } from '../../protocol/ranges.js'
import { heatCapacityJPerMlK, latentHeatJPerMl } from '../heat.js'
import { ROOM_MAX_C } from './liquid.js'

/** Assumed when a hot start leaves no ramp from which to judge the kettle. It may be out by this factor either way. */
const TYPICAL_KETTLE_ML = 20000
const TYPICAL_WITHIN = 4

/** The vessel's own heat capacity, for each ml that it holds. */
const VESSEL_J_PER_ML_K = 0.4

/** A lagging probe goes on rising for this long after the boil has begun. */
const PROBE_CATCHES_UP_S = 300

const MARK_EVERY_S = 30
const MAX_MARKS = 2000

// Weak wash loses two fifths of its alcohol with each twentieth that is drawn off it. So a boiler that gains less
// than FLAT_C over that share is within about LEFT_C of boiling water, at any pressure and with any probe.
const WINDOW_SHARE = 0.05
const FLAT_C = 0.22
const LEFT_C = 0.3

/** A boiler that swirls by more than this is judged over a longer window, and a greater climb, in proportion. */
const CALM = { wanderC: 0.06, stretch: { min: 1, max: 2.5 } }

/** A boiler that has climbed this much had alcohol in it. */
const HAD_ALCOHOL_C = 2

// The kettle's size rests on the wattage in Settings. In case that is wrong, the window is kept within these parts of
// all that it took to get this far.
const SHORTEST_WINDOW = 0.05
const LONGEST_WINDOW = 0.22

/** A boiler that has climbed by more than this was rich, and has less left beside what it gave. */
const WEAK_WASH_CLIMBS_C = 5

/** A charge that climbs this far is nearly dry by the time that it is level. If its size is unknown, less level will do. */
const VERY_RICH = { climbC: 10, flatC: 0.55 }

// A rich boiler barely moves either. Up to 2,500 m, and with a probe 5 °C out, only spirit boils below these.
const RICH_BOILER_C = 86
const STRONG_VAPOUR_C = 84

/**
 * A boiler climbs within this many windows, if anything is really leaving it. One that has climbed a long way under a
 * column that still reads pure may be giving water past a frozen probe, and has little to spare.
 */
const STUCK_WINDOWS = { climbed: 1.25, weak: 3, rich: 6 }

/** Less than this share, as counted at the valves, may not show in a boiler whose size was misjudged. */
const STUCK_COUNTED_SHARE = 0.1

/** Whatever the probes say, a kettle that has lost this much is about to bare its element. */
const NEARLY_DRY_SHARE = 0.75

/** A charge that boils above this is under 50 %, and has given up its alcohol before that much of it has gone. */
const MODERATE_CHARGE_C = 82.6

/** Plain water may be boiled on purpose, so by hand it is allowed to go down this far. */
const WATER_SHARE = 0.45

/** A boiler that falls this fast is off the boil, not on a plateau. */
const COOLING = { spanS: 240, fallC: 0.1 }

/** A boiler that falls this far has been given a fresh charge. One that jumps this far was not boiling before. */
const REFILLED_C = 5
const JUMP_C = 2

/**
 * How far the kettle has been boiled down, and whether its alcohol is gone. The boiler's climb is judged against what
 * has left it, and not against time or any one temperature.
 */
export function createDepletion({ saved, settings, probes, kettle, boilingPoint, vapour, takeoff }) {
  // The share of the first filling that has gone, as counted at the valves and as worked out from the heat.
  let meteredShare, boiledShare
  // The sum of each second's loss as a share of what was then left.
  let drawn
  let countedMl, countedWhileFlatMl
  let boilingS, marks, flatWindows, hadHotTop

  function reset() {
    meteredShare = boiledShare = drawn = boilingS = flatWindows = countedMl = countedWhileFlatMl = 0
    marks = []
    hadHotTop = false
  }

  // By hand, the boiler's probe may lie on the bench, with the mash's in the kettle.
  const sensor = () => (!saved.run.isTun && probes.tempC('boiler') > ROOM_MAX_C ? 'boiler' : 'mash')
  const climbC = () => (marks.length > 0 ? marks.at(-1).tempC - marks[0].tempC : 0)
  const hadAlcohol = () => climbC() >= HAD_ALCOHOL_C
  const doubt = () => (kettle.rateCPerS(sensor()) ? 1 : TYPICAL_WITHIN)
  const holdsSpirit = () => probes.columnIsHot() && (probes.tempC('column') ?? Infinity) < STRONG_VAPOUR_C

  function kettleMl() {
    const rateCPerS = kettle.rateCPerS(sensor())
    if (!rateCPerS) return TYPICAL_KETTLE_ML
    const firstAbv = marks.length > 0 ? liquidAbvBoilingAt(marks[0].tempC) : 0
    return settings().heaterPowerW / rateCPerS / (heatCapacityJPerMlK(firstAbv) + VESSEL_J_PER_ML_K)
  }

  /** The wattage cancels out against the kettle's size, so this share holds even if the setting is wrong. */
  function boiledOffMl(powerPct, tempC) {
    const watts = (settings().heaterPowerW * Math.max(0, powerPct - vapour.lossPct(sensor()))) / 100
    const abv = saved.run.isTun || isSpent() ? 0 : vapourAbvAt(boilingPoint.atSeaLevelC(tempC))
    return watts / latentHeatJPerMl(abv)
  }

  /** By hand, the valves are believed only while the column shows that the rest of the vapour is coming back. */
  function isMetered() {
    if (takeoff.runsFreely() || !probes.columnIsHot()) return false
    return saved.run.mode !== 'manual' || holdsSpirit()
  }

  function addMark() {
    const rawC = probes.trend(sensor()).mean(60) - settings().offsets[sensor()]
    const tempC = rawC - (boilingPoint.pressureShiftC(sensor()) ?? 0)
    const changeC = tempC - marks.at(-1)?.tempC
    if (changeC > JUMP_C || (changeC < -REFILLED_C && !probes.columnIsHot())) marks = []
    if (marks.length >= MAX_MARKS) marks = marks.filter((mark, index) => index % 2 === 0)
    marks.push({ drawn, countedMl, tempC: Math.max(tempC, marks.at(-1)?.tempC ?? tempC) })

    const sinceBoilC = Math.max(climbC(), probes.smoothC(sensor()) - (kettle.boiledAtC(sensor()) ?? Infinity))
    const isTight = doubt() > 1 && sinceBoilC > VERY_RICH.climbC
    const stretch = isTight ? 1 : clampTo(CALM.stretch, probes.wanderC(sensor()) / CALM.wanderC)
    const flatC = isTight ? VERY_RICH.flatC : stretch * FLAT_C
    const flatFrom = marks[marks.findLastIndex(mark => marks.at(-1).tempC - mark.tempC >= flatC) + 1]
    countedWhileFlatMl = countedMl - flatFrom.countedMl
    const window = WINDOW_SHARE * doubt()
    const longestPart = LONGEST_WINDOW * Math.min(1, WEAK_WASH_CLIMBS_C / climbC())
    const longest = Math.max(longestPart * drawn, WINDOW_SHARE / TYPICAL_WITHIN)
    const inProportion = clampTo({ min: SHORTEST_WINDOW * drawn, max: longest }, window)
    flatWindows = (drawn - flatFrom.drawn) / (hadAlcohol() ? inProportion : window) / stretch
  }

  const mayBeRich = () => probes.smoothC(sensor()) < RICH_BOILER_C && climbC() < 2 * HAD_ALCOHOL_C
  // Then nothing may be leaving: the element is dead, or the probe is out of a column that sends all of it back.
  const topReadsCold = () => (hadHotTop || saved.run.mode === 'rectification') && !probes.columnIsHot()
  const isSpent = () => flatWindows >= 1 && !mayBeRich() && !topReadsCold() && !(isMetered() && holdsSpirit())

  /** Level, though the boiler or the column says that there is spirit left: what is counted is not really leaving. */
  function isStuck() {
    const isRich = mayBeRich() && (probes.tempC('column') ?? 0) < RICH_BOILER_C
    const ifWeak =
      hadAlcohol() && isMetered() && meteredShare >= STUCK_COUNTED_SHARE ? STUCK_WINDOWS.climbed : STUCK_WINDOWS.weak
    const awaitsAlarm = topReadsCold() && saved.run.mode === 'rectification'
    const windows = isRich || awaitsAlarm ? STUCK_WINDOWS.rich : ifWeak
    const hasBeenDrawn = meteredShare >= doubt() || (isRich && countedWhileFlatMl >= STUCK_COUNTED_SHARE * kettleMl())
    return flatWindows >= windows && (saved.run.mode !== 'manual' || hadAlcohol() || hasBeenDrawn)
  }

  /** While such a boiler still climbs, it is a better guide than the sum of the heat, which errs high on purpose. */
  const hasAlcoholLeft = () => hadAlcohol() && marks[0].tempC >= MODERATE_CHARGE_C && flatWindows < 0.5

  reset()

  return {
    reset,
    isSpent,
    hadAlcohol,

    /** Takes the second just gone: its power, and the ml counted into jars. */
    tick(powerPct, collectedMl) {
      const tempC = probes.smoothC(sensor())
      if (tempC === null || powerPct === 0 || !(vapour.isPresent() || kettle.isBoiling(sensor()))) return

      const metered = takeoff.runsFreely() ? 0 : collectedMl / kettleMl()
      const boiled = isMetered() ? 0 : boiledOffMl(powerPct, tempC) / kettleMl()
      // Where valves may be sending some of it back, the boiler is given twice as long to show a climb.
      const lost = Math.max(metered, takeoff.runsFreely() ? boiled : boiled / 2)
      meteredShare += isMetered() ? metered : 0
      hadHotTop ||= probes.columnIsHot()
      boiledShare += boiled
      countedMl += collectedMl
      drawn += lost / Math.max(1 - NEARLY_DRY_SHARE, 1 - (meteredShare + boiledShare) / doubt())

      boilingS += 1
      if (boilingS >= PROBE_CATCHES_UP_S && boilingS % MARK_EVERY_S === 0) addMark()
      if (sensor() === 'boiler' && vapour.isPresent()) boilingPoint.checkAgainst(tempC)
    },

    /** Why the run must end, whatever its stage is waiting for; or null. */
    ending() {
      const figures = { boilerC: probes.smoothC(sensor()) }
      const nearlyDry = { code: 'nearly_dry', missedAim: true }
      if (boiledShare >= NEARLY_DRY_SHARE * doubt() && !hasAlcoholLeft()) return nearlyDry
      if (flatWindows < 1 || -probes.trend(sensor()).rise(COOLING.spanS) > COOLING.fallC) return null
      if (!isSpent()) return isStuck() ? { code: 'no_progress', figures, gaveUp: true } : null
      if (hadAlcohol()) return { code: 'spent', figures, waterC: figures.boilerC + LEFT_C }
      if (saved.run.mode !== 'manual') return { code: 'spent', figures }
      return boiledShare + meteredShare >= WATER_SHARE / doubt() ? nearlyDry : null
    },
  }
}
