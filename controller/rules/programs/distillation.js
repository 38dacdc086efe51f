import { partOf } from '../../../protocol/equipment.js'
import { createEstimate } from '../trend.js'
import { fullJarWait, fullJarWarning } from './fullJar.js'
import { createFlowWatch, heatingOutcome } from './stalls.js'

/** A boiling kettle swirls, so its end is judged over this long. */
const END_MEAN_S = 30

const ESTIMATE_FROM_S = 600

/** A kettle whose losses take nearly all of its heat drips ever more slowly, and would never get there. */
const LONGEST_COLLECTING_S = 48 * 3600

/** The boiler only creeps over this last stretch to boiling water, so an end within it comes by the plateau. */
const OUT_OF_REACH_C = 0.3

/** A pot still: whatever boils off is collected, until the boiler says that the alcohol has gone. */
export function distillation({ endBoilerC, powerPct }, context) {
  const { saved, settings, has, probes, takeoff, jars, vapour, boilingPoint } = context
  const estimate = createEstimate()
  const flow = createFlowWatch(context)
  const boiler = () => probes.trend('boiler')

  const hasReachedEnd = () => probes.hasReached('boiler', endBoilerC) && boiler().mean(END_MEAN_S) >= endBoilerC
  const reachedEnd = { code: 'boiler_reached', figures: { boilerC: endBoilerC }, endsRun: true }
  const isOutOfReach = () => endBoilerC > boilingPoint.waterC() - OUT_OF_REACH_C

  function secondsToEnd() {
    if (vapour.presentForS() < ESTIMATE_FROM_S || isOutOfReach()) return null
    const riseC = boiler().rise(ESTIMATE_FROM_S)
    return riseC >= 0.25 ? Math.max(0, ((endBoilerC - boiler().mean(END_MEAN_S)) * ESTIMATE_FROM_S) / riseC) : null
  }

  const always = {
    needs: ['boiler', 'column'],
    powerPct: () => powerPct,
    // A valve that is fitted stays fully open, so that the first drops find their way out.
    begin() {
      jars.select('takeoff', 'body')
      takeoff.setRate(Infinity)
      if (has(partOf('takeoff', settings()))) takeoff.set('takeoff', true)
    },
    steer: () => jars.select('takeoff', 'body'),
    waitFor: () => fullJarWait(context, 'takeoff'),
    explain: ending => (ending.code === 'spent' ? { ...ending, figures: { ...ending.figures, endBoilerC } } : ending),
  }

  const heating = {
    ...always,
    state: 'heating',
    outcome(progress) {
      if (progress.seconds < END_MEAN_S || !hasReachedEnd()) return heatingOutcome(context, progress)
      if (saved.run.jars.some(({ ml }) => ml > 0)) return reachedEnd
      return { code: 'never_boiled', figures: { endBoilerC }, endsRun: true, missedAim: true }
    },
    next: () => ({ code: 'collects_at_boil' }),
  }

  const collecting = {
    ...always,
    state: 'collecting',
    resumeAt: 'heating',
    tick: () => estimate.add(secondsToEnd()),
    collect: (progress, ml) => flow.collect(ml),
    outcome({ seconds }) {
      if (hasReachedEnd()) return reachedEnd
      if (seconds < LONGEST_COLLECTING_S) return flow.outcome()
      const figures = { boilerC: probes.smoothC('boiler'), waitedS: seconds, pct: context.heater.powerPct() }
      return { code: 'too_slow', figures, gaveUp: true }
    },
    leftS: () => estimate.leftS(),
    next: () => ({ code: isOutOfReach() ? 'ends_when_spent' : 'ends_at', figures: { boilerC: endBoilerC } }),
    warnings: () => [fullJarWarning(context), flow.warning()],
  }

  return [heating, collecting]
}
