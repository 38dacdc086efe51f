import { TAILS_SHORT_C } from '../../../protocol/programs.js'

const SLOWER = 0.9
const SLOWEST_SHARE = 0.1

/** A column that drifts this soon after each opening is far overloaded, and every try lets weak spirit through. */
const OVERLOADED = { withinS: 4 * 60, inARow: 3, slower: 0.7 }

/** A column that is further than this above where it settled may be overloaded, and gets some full reflux first. */
const AS_SETTLED_C = 0.3
const REFLUX_FIRST_S = 3 * 60

/** A column that is not back after this long has run out of alcohol. */
const LONG_PAUSE_S = 20 * 60

/** After this long under full reflux, a column that has not moved for the last of it has settled. */
const SETTLES_AFTER_S = 8 * 60
const UNMOVED_FOR_S = 5 * 60
const UNMOVED_C = 0.03

/** This far short of boiling water, no error of a probe can make a spent boiler look rich. */
const CLEARLY_RICH_C = 6.5

/** How much higher a column may settle and still be pure: from the weather, and over a rich boiler from losing its heads. */
const SETTLES_WITHIN_C = 0.5
const SETTLES_WITHIN_RICH_C = 2

/** The heads have gone once the boiler has climbed this far. After that, a column that climbs by more than any weather is weak. */
const HEADS_LAST_C = 1
const MOST_WEATHER_C = 0.9

/** Over a boiler that is not clearly rich, or at the slowest rate, a column that needs this much more cut has little left. */
const EXHAUSTED_SHARE = 1 / 3

/** A column that has been this much cooler for a while is the better reference; else falling pressure would hide a drift. */
const COOLER_C = 0.1

/** Under load a column never shows that the pressure has fallen. So with no barometer, a pause now and then lets it settle. */
const RECHECK = { everyS: 2 * 3600, forS: 12 * 60 }

/** Take-off stops whenever the column drifts up, and goes on more slowly once it is back. */
export function bodyRules({ bodyRateMlH, bodyDeltaC, tails }, context) {
  const { probes, takeoff, column, boilingPoint, vapour, progressOf } = context
  const tailsFromC = () => boilingPoint.waterC() - TAILS_SHORT_C
  const isClearlyRich = () => probes.smoothC('boiler') < boilingPoint.waterC() - CLEARLY_RICH_C
  const isPaused = () => progressOf('body').pausedS !== undefined
  const trend = () => probes.trend('column')
  // A probe that has fallen out shows no drift either.
  const canJudgeDrift = () => column.referenceC() !== null && probes.isHot('column')
  let refluxS = 0
  let flowedS = 0
  let quickDrifts = 0
  let uncheckedS = 0

  const isRecheckDue = () =>
    Math.min(uncheckedS, column.referenceAgeS()) >= RECHECK.everyS && probes.pressureHPa() === null

  function takeReference(code) {
    column.takeReference(code)
    boilingPoint.setAzeotrope(column.referenceC())
  }

  function isAsItSettled() {
    const aboveC = probes.smoothC('column') - (boilingPoint.azeotropeC() ?? -Infinity)
    return progressOf('stabilising').isDone && aboveC <= AS_SETTLED_C && column.isSteady()
  }

  const mayLoseHeads = ({ fromBoilerC }) => isClearlyRich() && probes.smoothC('boiler') < fromBoilerC + HEADS_LAST_C

  function moveReference(progress) {
    if (!mayLoseHeads(progress)) progress.weatherC = Math.max(0, (progress.weatherC ?? 0) + column.driftC())
    takeReference('reference_moved')
  }

  function hasSettledHigher(progress) {
    const { pausedS, weatherC = 0 } = progress
    if (pausedS < SETTLES_AFTER_S || vapour.presentForS() < SETTLES_AFTER_S) return false
    if (!mayLoseHeads(progress) && weatherC + column.driftC() > MOST_WEATHER_C) return false
    const isUnmoved = trend().rise(UNMOVED_FOR_S) > -UNMOVED_C && column.isSteady()
    return isUnmoved && column.driftC() <= (isClearlyRich() ? SETTLES_WITHIN_RICH_C : SETTLES_WITHIN_C)
  }

  function hasSettledLower() {
    const coolerC = column.referenceC() - Math.max(trend().mean(UNMOVED_FOR_S), trend().mean(60))
    return coolerC >= COOLER_C && coolerC <= SETTLES_WITHIN_RICH_C && column.isSteady()
  }

  function recheck(progress) {
    uncheckedS = 0
    const coolerC = column.referenceC() - trend().mean(60)
    const isCooler = coolerC >= Math.max(UNMOVED_C, probes.toleranceC('column') / 2) && coolerC <= SETTLES_WITHIN_RICH_C
    if (isCooler && column.isSteady()) moveReference(progress)
  }

  function slowDown(progress) {
    const slowestMlH = Math.min(takeoff.rateMlH(), Math.ceil(bodyRateMlH * SLOWEST_SHARE))
    const wasSlowest = takeoff.rateMlH() === slowestMlH
    const slower = quickDrifts >= OVERLOADED.inARow ? OVERLOADED.slower : SLOWER
    takeoff.setRate(Math.max(slowestMlH, Math.round(takeoff.rateMlH() * slower)))
    if (wasSlowest || !isClearlyRich()) progress.slowedTo = (progress.slowedTo ?? 1) * SLOWER
  }

  function watchFlowing(progress) {
    progress.fromBoilerC ??= probes.smoothC('boiler')
    flowedS += 1
    if (column.hasDrifted(bodyDeltaC)) {
      progress.pausedS = 0
      quickDrifts = flowedS <= OVERLOADED.withinS ? quickDrifts + 1 : 0
      flowedS = 0
      takeoff.set('takeoff', false, { code: 'drift_pause', figures: { driftC: column.driftC() } })
    } else if (hasSettledLower()) moveReference(progress)
  }

  function watchPaused(progress) {
    progress.pausedS += 1
    if (column.isBack(bodyDeltaC)) {
      if (isRecheckDue() && progress.pausedS < RECHECK.forS) return
      // A reference that the user took during the pause says that the rate was not at fault.
      if (column.referenceAgeS() > progress.pausedS) slowDown(progress)
      if (isRecheckDue()) recheck(progress)
      takeoff.set('takeoff', true, { code: 'drift_over' })
    } else if (hasSettledHigher(progress)) moveReference(progress)
    else return
    delete progress.pausedS
  }

  return {
    tick(progress) {
      uncheckedS += 1
      if (column.referenceC() === null) {
        delete progress.pausedS
        refluxS += 1
        if (refluxS >= REFLUX_FIRST_S && column.isReadyForReference(refluxS)) takeReference()
      } else if (isPaused()) watchPaused(progress)
      else watchFlowing(progress)
    },

    steer() {
      if (column.referenceC() === null && isAsItSettled()) takeReference()
      takeoff.set('takeoff', canJudgeDrift() && !isPaused())
    },

    outcome({ pausedS, slowedTo }) {
      if (probes.hasReached('boiler', tailsFromC())) return { code: 'body_over', figures: { boilerC: tailsFromC() } }
      if (pausedS >= LONG_PAUSE_S) return { code: 'column_stayed_up', figures: { waitedS: LONG_PAUSE_S } }
      return slowedTo < EXHAUSTED_SHARE ? { code: 'column_exhausted', figures: { mlH: takeoff.rateMlH() } } : null
    },

    next({ pausedS }) {
      const hasTails = tails !== 'none'
      if (!canJudgeDrift()) return { code: column.referenceC() === null ? 'opens_when_steady' : 'opens_when_hot' }
      if (!isPaused()) return { code: 'body_ends_at', figures: { boilerC: tailsFromC(), hasTails } }
      if (isRecheckDue() && pausedS < RECHECK.forS)
        return { code: 'rechecks', figures: { leftS: RECHECK.forS - pausedS } }
      const columnC = column.backAtC(bodyDeltaC)
      return { code: 'reopens_at', figures: { columnC, leftS: LONG_PAUSE_S - pausedS, hasTails } }
    },

    details: () => ({ takeoffPaused: isPaused(), deltaC: bodyDeltaC }),
  }
}
