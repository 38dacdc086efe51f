import { SENSORS } from '../../protocol/equipment.js'
import { DEFAULT_VALVE_FLOW_ML_H } from '../../protocol/settings.js'
import { createApparatus, SETUPS } from './apparatus.js'

export const ALL_OFF = { powerPct: 0, cooling: false, openS: { takeoff: 0, heads: 0 } }

const PROBE_STEP_C = 0.0625
const NO_PROBE_C = -127
const OVERHEATED_C = 118

/** Over a live element, a probe's last bit flickers. A sine of the time keeps runs repeatable. */
const flickerC = (ageS, sensor) => 0.04 * Math.sin(ageS * 2.4 + SENSORS.indexOf(sensor))

/** The simulated equipment. The rules get only its `hardware`; the rest is for whoever stands beside it. */
export function createStill() {
  const faults = { leak: false, overheat: false, cooling: false, valveFactor: 1, lost: new Set(), stuckC: {} }
  const pinnedC = {}
  let apparatus = createApparatus(SETUPS.lowWines)
  let outputs = ALL_OFF
  let ageS = 0

  function probeC(sensor) {
    if (faults.lost.has(sensor)) return NO_PROBE_C
    const forcedC = pinnedC[sensor] ?? faults.stuckC[sensor]
    if (forcedC !== undefined) return forcedC
    if (faults.overheat && sensor === 'boiler') return OVERHEATED_C
    const trueC = apparatus.temperatures[sensor] + (outputs.powerPct > 0 ? flickerC(ageS, sensor) : 0)
    return Math.round(trueC / PROBE_STEP_C) * PROBE_STEP_C
  }

  return {
    hardware: {
      probeC,
      leak: () => faults.leak,
      /** `openS` is how long each product valve is open in the coming second. */
      drive(next) {
        outputs = next
      },
    },

    faults,
    pinnedC,
    outputs: () => outputs,
    temperatures: () => apparatus.temperatures,
    jars: () => apparatus.jars,

    charge(setup) {
      apparatus = createApparatus(setup)
    },

    tick() {
      const flowMlS = (DEFAULT_VALVE_FLOW_ML_H * faults.valveFactor) / 3600
      ageS += 1
      apparatus.advance({
        powerPct: outputs.powerPct,
        waterFlows: outputs.cooling && !faults.cooling,
        valveMl: { takeoff: outputs.openS.takeoff * flowMlS, heads: outputs.openS.heads * flowMlS },
      })
    },
  }
}
