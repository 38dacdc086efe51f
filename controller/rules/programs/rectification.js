import { RECTIFICATION_END_C, TAILS_FROM_C } from '../../../protocol/programs.js'
import { bodyStage } from './body.js'

const WORKING_PCT = 65

export function rectification(program, parts) {
  const { headsMl, headsRateMlH, bodyRateMlH, stabiliseMin } = program
  const { probes, heater, takeoff, cooling, hasVapour, setPower, setRate } = parts
  const boilerReached = tempC => probes.tempC('boiler') >= tempC

  const heating = {
    state: 'heating',
    begin: () => setPower(100),
    isDone: probes.columnIsHot,
    // Someone who turned the power down meant it.
    end: () => setPower(Math.min(heater.powerPct(), WORKING_PCT)),
  }

  const stabilising = { state: 'stabilising', lastsS: stabiliseMin * 60 }

  const heads = {
    state: 'heads',
    takesRate: true,
    begin() {
      setRate(headsRateMlH)
      takeoff.measure('heads', headsMl, null)
    },
    isDone: () => takeoff.measured().done || boilerReached(TAILS_FROM_C),
    end: () => takeoff.set('heads', false),
    leftS() {
      const flows = hasVapour() && takeoff.rateMlH() > 0
      return flows ? (3600 * (headsMl - takeoff.measured().takenMl)) / takeoff.rateMlH() : null
    },
  }

  const tails = {
    state: 'tails',
    takesRate: true,
    fraction: () => 'tails',
    begin() {
      setRate(bodyRateMlH)
      takeoff.set('takeoff', true)
    },
    isDone: () => boilerReached(RECTIFICATION_END_C),
  }

  return [heating, stabiliseMin > 0 && stabilising, headsMl > 0 && heads, bodyStage(program, parts), tails]
    .filter(Boolean)
    .map(stage => ({ ...stage, needs: ['column'], steer: cooling.openIfNeeded }))
}
