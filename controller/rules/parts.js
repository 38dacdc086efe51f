import { createCooling } from './cooling.js'
import { createHeater } from './heater.js'
import { createProbes } from './probes.js'
import { createTakeoff } from './takeoff.js'

/** The sensors and outputs as programs and commands work them. `note(type, detail, value)` records an event. */
export function createParts({ hardware, settings, note, collect }) {
  const probes = createProbes(hardware, settings)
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
      takeoff.shutAll()
    },

    drive(dtS) {
      heater.step(dtS)
      cooling.step(dtS)
      hardware.drive({ powerPct: heater.outputPct(), cooling: cooling.isOpen(), openS: takeoff.pulse() })
    },
  }
}
