import { formatTemperature } from './format.js'
import { capitalised, partName } from './names.js'

const probeFailed = ({ probe }) => `${capitalised(partName(probe))} failed`

/** Alarms that the equipment gives cause for. Each has a `title`, and may have a `text` of facts and an `advice`. */
export const FAULT_ALARMS = {
  leak: { title: 'Water leak', advice: 'Find the leak and dry the sensor.' },
  boiler: {
    title: 'Boiler overheated',
    text: ({ tempC, limitC }) => `It reached ${formatTemperature(tempC)}; the limit is ${formatTemperature(limitC)}.`,
    advice: 'Check the level in the boiler and let it cool.',
  },
  vent: {
    title: 'Vent condenser too hot',
    text: ({ tempC, limitC }) => `It reached ${formatTemperature(tempC)}; the limit is ${formatTemperature(limitC)}.`,
    advice: 'Vapour may be escaping. Air the room and check the water.',
  },
  probe_lost: { title: probeFailed, text: 'It gives no reading.', advice: 'Check the probe and its lead.' },
  probe_stuck: { title: probeFailed, text: 'Its reading is stuck.', advice: 'Check the probe and its lead.' },
}

export const FAULT_WARNINGS = {}
