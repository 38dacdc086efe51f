import { pauseState } from '../../../protocol/states.js'
import { createTrend } from '../trend.js'

const NEAR_C = 0.5

/** Water boils at about this 2,000 m up. Above it, a heated kettle that gets no hotter is boiling. */
const LOWEST_BOIL_C = 93
const BOILING_PCT = 25

export function mashing({ pauses, chillC }, { probes, heater, cooling, note, setPower }) {
  const mashC = () => probes.tempC('mash')

  function pauseStages({ tempC, holdMin }, index) {
    const details = () => ({ pause: index + 1 })
    const trend = createTrend(120)
    const boils = () => mashC() >= LOWEST_BOIL_C && heater.outputPct() >= BOILING_PCT && trend.movedLessThan(0.2)
    let fromAbove = false

    const ramp = {
      state: 'heating',
      details,
      begin() {
        if (index === 0) setPower(100)
        heater.hold({ targetC: tempC, sensor: 'mash' })
        note('setpoint', `Target for pause ${index + 1}, °C`, tempC)
        // The chiller brings the mash down to a pause that is cooler than it is.
        fromAbove = mashC() > tempC + NEAR_C
        cooling.set(fromAbove)
      },
      tick: () => trend.add(mashC()),
      isDone: () => (fromAbove ? mashC() <= tempC + NEAR_C : mashC() >= tempC - NEAR_C || boils()),
      end: () => cooling.set(false),
      leftS: () => trend.secondsTo(tempC),
    }
    return [ramp, { state: pauseState(index + 1), details, lastsS: holdMin * 60 }]
  }

  const chill = createTrend(600)
  const isChilled = () => mashC() <= chillC
  // A chiller cannot go below the tap's temperature, and would otherwise run water for ever.
  const hasStalled = () => chill.movedLessThan(0.2)

  const chilling = {
    state: 'chilling',
    unheated: true,
    begin() {
      heater.hold(null)
      setPower(0)
      cooling.set(true)
    },
    tick: () => chill.add(mashC()),
    isDone: () => isChilled() || hasStalled(),
    end() {
      if (hasStalled() && !isChilled()) note('setpoint', 'The chiller can get the mash no cooler, °C', mashC())
    },
  }

  return [...pauses.flatMap(pauseStages), chilling].map(stage => ({ ...stage, needs: ['mash'] }))
}
