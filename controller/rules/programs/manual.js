import { PRODUCT_VALVES } from '../../../protocol/equipment.js'
import { TAILS_SHORT_C } from '../../../protocol/programs.js'
import { fullJarWait, fullJarWarning } from './fullJar.js'

/** With no delta of the user's own, a drift of this much is told. */
const DRIFT_WARNING_C = 0.5

/** A heater that has been on for this long at a stretch has been forgotten: sooner, if nothing comes of it. */
const FORGOTTEN_AFTER_S = { dry: 48 * 3600, dripping: 72 * 3600 }

/** The user works the outputs. The run only keeps the jars, and speaks up when the cut is going wrong. */
export function manual(program, context) {
  const { saved, has, probes, heater, takeoff, jars, column, cutoff, depletion, boilingPoint, conditions } = context
  const isStill = () => !saved.run.isTun && (has('boiler') || has('column'))

  const valvesInUse = () => (takeoff.isUnmetered() ? ['takeoff'] : PRODUCT_VALVES.filter(takeoff.isSetOpen))

  function isCollectingBody() {
    const { fraction } = saved.run.jars.find(({ valve }) => valve === 'takeoff') ?? {}
    return fraction === 'body' && takeoff.flowMlH() > 0 && valvesInUse().includes('takeoff')
  }

  function driftWarning() {
    const limitC = conditions.hasWarning('drifted') ? DRIFT_WARNING_C / 2 : DRIFT_WARNING_C
    const hasDrifted = !cutoff.report()?.deltaC && column.driftC() >= limitC
    return hasDrifted && { code: 'drifted', figures: { driftC: column.driftC() } }
  }

  function tailsWarning() {
    const boilerC = boilingPoint.waterC() - TAILS_SHORT_C
    const hasCome = conditions.hasWarning('tails_coming') || probes.hasReached('boiler', boilerC)
    return hasCome && { code: 'tails_coming', figures: { boilerC } }
  }

  return [
    {
      state: 'manual',

      tick(progress) {
        progress.heatedS = heater.powerPct() > 0 ? (progress.heatedS ?? 0) + 1 : 0
        progress.dryS = heater.powerPct() > 0 ? (progress.dryS ?? 0) + 1 : 0
        cutoff.tick()
      },

      collect(progress, ml) {
        if (ml > 0) progress.dryS = 0
      },

      steer() {
        cutoff.steer()
        if (isStill()) jars.select(valvesInUse()[0] ?? jars.presentValve())
      },

      waitFor: () =>
        valvesInUse()
          .map(valve => fullJarWait(context, valve))
          .find(Boolean),

      outcome({ heatedS, dryS }) {
        if (dryS >= FORGOTTEN_AFTER_S.dry) return { code: 'nothing_flowed', figures: { waitedS: dryS }, gaveUp: true }
        return heatedS >= FORGOTTEN_AFTER_S.dripping ? { code: 'left_on', figures: { heatedS }, gaveUp: true } : null
      },

      next() {
        const limits = cutoff.report()
        if (!limits) return { code: 'by_hand', figures: { ...heater.goal() } }
        const { deltaC, boilerC } = limits
        if (cutoff.isWaitingForColumn()) return { code: 'reopens_at', figures: { columnC: column.backAtC(deltaC) } }
        const hasReference = deltaC !== null && column.referenceC() !== null
        return {
          code: 'shuts_at',
          figures: { deltaC, boilerC, columnC: hasReference ? column.referenceC() + deltaC : null },
        }
      },

      warnings: () => [
        ...(isCollectingBody() ? [driftWarning(), tailsWarning()] : []),
        fullJarWarning(context),
        isStill() && depletion.isSpent() && heater.powerPct() > 0 && { code: 'only_water' },
      ],

      details: () => ({ takeoffPaused: cutoff.isWaitingForColumn(), deltaC: cutoff.report()?.deltaC ?? null }),
    },
  ]
}
