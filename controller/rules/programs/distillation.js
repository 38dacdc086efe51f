import { vapourAbvAt } from '../../../protocol/equilibrium.js'
import { latentHeatJPerMl } from '../../heat.js'
import { createTrend } from '../trend.js'

/** Roughly this much of the element's full power only keeps a boiling still hot. */
const LOSSES_PCT = 13

/** A pot still: whatever boils off is collected, until the boiler says that the alcohol has gone. */
export function distillation({ endBoilerC, powerPct }, parts) {
  const { probes, heater, takeoff, cooling, settings, hasVapour, collect, setPower } = parts
  const trend = createTrend(600)
  const isSpent = () => probes.tempC('boiler') >= endBoilerC

  // No valve meters a pot still, so its flow is worked out from the heat that goes in.
  function boilOffMlH() {
    const watts = (settings().heaterPowerW * Math.max(0, heater.outputPct() - LOSSES_PCT)) / 100
    return hasVapour() ? (3600 * watts) / latentHeatJPerMl(vapourAbvAt(probes.tempC('boiler'))) : 0
  }

  const always = { needs: ['column'], steer: cooling.openIfNeeded }

  return [
    {
      ...always,
      state: 'heating',
      begin: () => setPower(powerPct),
      isDone: () => probes.columnIsHot() || isSpent(),
    },
    {
      ...always,
      state: 'collecting',
      begin: () => takeoff.set('takeoff', true),
      tick() {
        trend.add(probes.tempC('boiler'))
        collect('body', boilOffMlH() / 3600)
      },
      isDone: isSpent,
      rateMlH: () => Math.round(boilOffMlH()),
      leftS: () => trend.secondsTo(endBoilerC),
    },
  ]
}
