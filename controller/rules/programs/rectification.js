import { WATER_BOILS_C } from '../../../protocol/equilibrium.js'
import { END_SHORT_C, TAILS_SHORT_C } from '../../../protocol/programs.js'
import { ROUNDING_ML } from '../rounding.js'
import { bodyRules } from './body.js'
import { fractionStage } from './fraction.js'
import { heatingOutcome } from './stalls.js'

/** After a power cut the column settles for at least this long, even in a program that began without. */
const RESETTLING_MIN = 5

/** With no working power given, it is at least this much above what the kettle loses. */
const ABOVE_LOSSES_PCT = 35

/** Vapour this much hotter than pure spirit is mostly water. */
const WEAK_VAPOUR_C = 14

export function rectification(program, context) {
  const { headsMl, headsRateMlH, bodyRateMlH, stabiliseMin, workingPowerPct, tails } = program
  const { saved, probes, takeoff, jars, vapour, boilingPoint, progressOf } = context

  const headsTakenMl = () => saved.run.progress.heads?.ml ?? 0
  const headsLeftMl = () => Math.max(0, headsMl - headsTakenMl())
  const workingPct = () =>
    saved.run.program.workingPowerPct ?? Math.max(workingPowerPct, progressOf('heating').leastPct ?? 0)

  /** Heads that were cut short are not taken up again, unless more have been asked for since. */
  function hasHeadsDue() {
    const { isDone, targetMl } = saved.run.progress.heads ?? {}
    return headsLeftMl() > ROUNDING_ML && (!isDone || headsMl > targetMl)
  }

  const heating = {
    state: 'heating',
    powerPct: () => 100,
    begin() {
      if (saved.run.jar === null) jars.select(headsMl > 0 ? 'heads' : 'takeoff')
      progressOf('stabilising').seconds = 0
    },
    outcome: progress => heatingOutcome(context, progress),
    end(progress) {
      progress.leastPct = Math.min(100, Math.round(vapour.lossPct('boiler')) + ABOVE_LOSSES_PCT)
    },
    next: () => ({ code: 'waits_for_vapour', figures: { pct: workingPct() } }),
  }

  const isResumed = ['heads', 'body', 'tails'].some(key => key in saved.run.progress)
  const stabiliseS = 60 * Math.max(stabiliseMin, isResumed ? RESETTLING_MIN : 0)

  const stabilising = {
    state: 'stabilising',
    resumeAt: 'heating',
    lastsS: stabiliseS,
    isSkipped: () => stabiliseS === 0,
    outcome: ({ seconds }) => (seconds >= stabiliseS ? { code: 'stabilised', figures: { waitedS: seconds } } : null),
    next: () => ({ code: 'takes_off_after', figures: { headsMl: hasHeadsDue() ? headsLeftMl() : 0 } }),
  }

  const heads = {
    fraction: 'heads',
    valve: 'heads',
    rateMlH: headsRateMlH,
    isSkipped: () => !hasHeadsDue(),
    begin(progress) {
      progress.targetMl = headsMl
    },
    steer() {
      const { targetMl, takenMl } = takeoff.measured() ?? {}
      const isMeasuring = takeoff.isSetOpen('heads') && Math.abs(targetMl - takenMl - headsLeftMl()) < 0.5
      if (!isMeasuring && headsLeftMl() > ROUNDING_ML) takeoff.measure('heads', headsLeftMl(), null)
    },
    outcome({ ml = 0 }) {
      if (headsLeftMl() <= ROUNDING_ML) return { code: 'heads_taken', figures: { ml } }
      // Heads boil cool, so the column cannot tell the altitude yet.
      const boilerC = (boilingPoint.isMeasured() ? boilingPoint.waterC() : WATER_BOILS_C) - TAILS_SHORT_C
      return probes.hasReached('boiler', boilerC) ? { code: 'too_weak', figures: { boilerC } } : null
    },
    leftS: () => (takeoff.flowMlH() > 0 ? (3600 * headsLeftMl()) / takeoff.flowMlH() : null),
    next: () => ({ code: 'body_after_heads', figures: { headsMl } }),
  }

  const endC = () => boilingPoint.waterC() - END_SHORT_C

  /** A boiling point that is only inferred may be too low, so the column must agree that the alcohol is gone. */
  function weakVapourC() {
    const isInferred =
      !boilingPoint.isMeasured() && boilingPoint.waterC() < WATER_BOILS_C && boilingPoint.azeotropeC() !== null
    return isInferred ? boilingPoint.azeotropeC() + WEAK_VAPOUR_C : undefined
  }

  const tailsValve = tails === 'heads' ? 'heads' : 'takeoff'
  const tailsStage = {
    fraction: 'tails',
    valve: tailsValve,
    rateMlH: bodyRateMlH,
    mayJoin: tails === 'heads' && 'heads',
    isSkipped: () => tails === 'none',
    steer: () => takeoff.set(tailsValve, true),
    outcome() {
      if (tails === 'none') return { code: 'edited' }
      const isVapourWeak = weakVapourC() === undefined || probes.smoothC('column') >= weakVapourC()
      const isOver = probes.hasReached('boiler', endC()) && isVapourWeak
      return isOver ? { code: 'boiler_reached', figures: { boilerC: probes.smoothC('boiler') } } : null
    },
    next: () => ({ code: 'ends_at', figures: { boilerC: endC(), columnC: weakVapourC() } }),
  }

  const bodyStage = {
    ...bodyRules(program, context),
    fraction: 'body',
    valve: 'takeoff',
    rateMlH: bodyRateMlH,
    isSkipped: ({ isDone }) => Boolean(isDone),
    movesTo: edited => (edited.headsMl > Math.max(headsMl, Math.round(headsTakenMl())) ? 'heads' : null),
  }

  /** However it ends, a rectification with no body has missed its aim. */
  function explain(ending) {
    const hasBody = saved.run.progress.body?.ml > 0
    const isByUser = ending.gaveUp || ['skipped', 'edited'].includes(ending.code)
    return hasBody || isByUser
      ? ending
      : { code: 'no_body', figures: { boilerC: probes.smoothC('boiler') }, missedAim: true }
  }

  const fractions = [heads, bodyStage, tailsStage].map(stage => fractionStage(stage, context))
  return [heating, stabilising, ...fractions].map(stage => ({
    needs: ['boiler', 'column'],
    powerPct: workingPct,
    explain,
    ...stage,
  }))
}
