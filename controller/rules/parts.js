import { outletOf } from '../../protocol/equipment.js'
import { createCooling } from './cooling.js'
import { createHeater } from './heater.js'
import { createProbes } from './probes.js'
import { createTakeoff } from './takeoff.js'

/** The sensors and outputs as programs and commands work them. `note(type, detail, value)` records an event. */
export function createParts({ settings, note, collect }) {
  const probes = createProbes(settings)
  const heater = createHeater(probes)
  const takeoff = createTakeoff(settings, note)
  const cooling = createCooling(probes, note)
  let vapourForS = 0

  // A column stays hot for some minutes after the boiling has stopped.
  const hasVapour = () => heater.outputPct() > 0 && probes.columnIsHot()

  return {
    probes,
    heater,
    takeoff,
    cooling,
    settings,
    note,
    collect,
    hasVapour,
    vapourForS: () => vapourForS,

    setPower(pct) {
      if (pct !== heater.powerPct())
        note('setpoint', heater.goal() ? 'Heater power limit set, %' : 'Heater power set, %', pct)
      heater.setPower(pct)
    },

    setRate(mlH) {
      const beforeMlH = takeoff.setRateMlH()
      takeoff.setRate(mlH)
      if (takeoff.setRateMlH() !== beforeMlH) note('setpoint', 'Take-off rate set, ml/h', takeoff.setRateMlH())
    },

    /** Accounts for the second just gone; the take-off valve's liquid counts as `fraction`. */
    pass(fraction) {
      vapourForS = hasVapour() ? vapourForS + 1 : 0
      const passedMl = takeoff.pass(hasVapour())
      collect('heads', passedMl.heads)
      if (fraction) collect(fraction, passedMl.takeoff)
    },

    cutOut() {
      heater.hold(null)
      heater.setPower(0)
      heater.step(0)
      takeoff.shutAll()
    },

    drive(dtS) {
      heater.step(dtS)
      cooling.step(dtS)
    },

    /** The share of the coming second for which each output is on. */
    outputs() {
      const shares = { heater: heater.outputPct() / 100, valveA: 0, valveB: 0, cooling: Number(cooling.isOpen()) }
      for (const [valve, openS] of Object.entries(takeoff.pulse())) {
        const output = `valve${outletOf(valve, settings())}`
        shares[output] = Math.min(1, shares[output] + openS)
      }
      return shares
    },
  }
}
