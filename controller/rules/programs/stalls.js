/** One hot reading of the column is not yet vapour. */
const VAPOUR_FOR_S = 15

/** A boiler that gains less than this in this long will never boil. */
const STALLED_C = 0.3
const STALLED_AFTER_S = 50 * 60

/** A stage that should be collecting, and has had nothing for this long, is given up. */
const DRY_SPELL_S = 2 * 3600
const NO_VAPOUR_WARNING_S = 10 * 60

function hasStalled({ probes, kettle }) {
  const risesC = [STALLED_AFTER_S, STALLED_AFTER_S / 3].map(spanS => probes.trend('boiler').rise(spanS))
  // A fall under ample heat is a top-up, which passes, or a dead element, which is an alarm.
  const isAmple = kettle.spareHeat('boiler', kettle.heat.mean(1)) > 0
  return risesC.every(riseC => riseC !== null && (isAmple ? Math.abs(riseC) : riseC) < STALLED_C)
}

/** Why a still's heating is over: vapour has come, or it never will. */
export function heatingOutcome(context, progress) {
  const { probes, vapour, heater } = context
  if (vapour.presentForS() >= VAPOUR_FOR_S)
    return { code: 'vapour_came', figures: { boilerC: probes.smoothC('boiler') } }
  if (progress.seconds < STALLED_AFTER_S || !hasStalled(context)) return null
  const figures = { boilerC: probes.smoothC('boiler'), pct: heater.powerPct() }
  return { code: 'no_vapour_came', figures, gaveUp: true }
}

/** Watches a stage that should be collecting for a flow that has stopped for good. */
export function createFlowWatch({ waits, vapour }) {
  let dryS = 0
  return {
    collect(ml) {
      dryS = ml > 0 || waits.blocksTakeoff() ? 0 : dryS + 1
    },
    warning: () => dryS >= NO_VAPOUR_WARNING_S && !vapour.isPresent() && { code: 'no_vapour' },
    outcome: () => (dryS >= DRY_SPELL_S ? { code: 'nothing_flowed', figures: { waitedS: dryS }, gaveUp: true } : null),
  }
}
