import { outletOf } from '../../../protocol/equipment.js'
import { fullJarWait } from './fullJar.js'
import { createFlowWatch } from './stalls.js'

const JAR_CHANGE_S = 30 * 60

/**
 * What a rectification's heads, body and tails have in common: a valve at a rate, into a jar that holds no other
 * fraction. `mayJoin` is one that the user has asked it to share a jar with.
 */
export function fractionStage({ fraction, valve, rateMlH, mayJoin, ...stage }, context) {
  const { settings, takeoff, jars } = context
  const flow = createFlowWatch(context)

  function jarChange() {
    const holds = jars.fractionAt(valve)
    if (holds === null || holds === fraction || holds === mayJoin) return null
    return {
      code: 'change_jar',
      valve,
      figures: { fraction, holds, outlet: outletOf(valve, settings()) },
      limitS: JAR_CHANGE_S,
      completesAs: fraction === 'tails' && 'tails_left',
    }
  }

  return {
    ...stage,
    state: fraction,
    resumeAt: 'heating',
    keepsProgress: true,

    /** A rate that was slowed, or set by hand, outlasts a power cut and any edit of something else. */
    begin(progress) {
      if (progress.programRateMlH !== rateMlH) Object.assign(progress, { programRateMlH: rateMlH, rateMlH })
      takeoff.setRate(progress.rateMlH)
      takeoff.set(valve === 'heads' ? 'takeoff' : 'heads', false)
      stage.begin?.(progress)
    },

    collect(progress, ml) {
      progress.ml = (progress.ml ?? 0) + ml
      flow.collect(ml)
    },

    steer(progress) {
      progress.rateMlH = takeoff.rateMlH()
      if (jarChange()) return takeoff.set(valve, false)
      jars.select(valve, fraction)
      stage.steer(progress)
    },

    end() {
      takeoff.set(valve, false)
      jars.closeAt(valve)
    },

    waitFor: () => jarChange() ?? fullJarWait(context, valve),
    outcome: progress => stage.outcome(progress) ?? flow.outcome(),
    warnings: () => [flow.warning()],
  }
}
