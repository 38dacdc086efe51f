import { formatTemperature } from './format.js'
import { capitalised, partName } from './names.js'

const probeFailed = ({ probe }) => `${capitalised(partName(probe))} failed`
const probeOutOfPlace = ({ probe }) => `${capitalised(partName(probe))} is out of its place`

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
  probe_stuck: {
    title: ({ probe }) => `${capitalised(partName(probe))} does not follow the heat`,
    text: ({ tempC }) => `Its reading is stuck at ${formatTemperature(tempC)}.`,
    advice: 'Check the probe and its lead, and that the element heats.',
  },
  probe_cold: {
    title: ({ probe }) => `${capitalised(partName(probe))} is not warming`,
    text: ({ tempC }) => `The heater has been on, and it still reads ${formatTemperature(tempC)}.`,
    advice: 'Check that it is in the kettle, which may be hot, and that the element heats.',
  },
  probe_out: {
    title: probeOutOfPlace,
    text: ({ fromC, tempC }) =>
      `With the heater on, it fell from ${formatTemperature(fromC)} to ${formatTemperature(tempC)}.`,
    advice: 'Put it back in the kettle, which may be hot.',
  },
  probe_low: {
    title: probeFailed,
    text: ({ tempC, above, aboveC }) =>
      `It reads ${formatTemperature(tempC)}, but the ${partName(above)} above it reads ${formatTemperature(aboveC)}.`,
    advice: 'Check that it is in its place, and its lead.',
  },
  column_cold: {
    title: probeOutOfPlace,
    text: ({ tempC }) => `The boiler seems to boil, but it reads ${formatTemperature(tempC)}.`,
    advice: 'Check that it is in the column and that no vapour escapes; then the boiler probe and the element.',
  },
  heater_dead: {
    title: 'The heater is not heating',
    text: ({ probe, tempC }) =>
      `It is switched on, but the ${probe} is at ${formatTemperature(tempC)} and is not being warmed.`,
    advice: 'Check its fuse, its relay and the element, and that the lid is on.',
  },
  relay_on: {
    title: 'The heater will not turn off',
    text: ({ probe, tempC, mayBeStuck }) =>
      mayBeStuck
        ? `The ${probe} stays at ${formatTemperature(tempC)} with the heater off. The relay has failed on, or the probe is stuck.`
        : `The ${probe} is at ${formatTemperature(tempC)} and gets heat that was not asked for. The relay may have failed on.`,
    advice: 'Go to the equipment and cut the power by hand.',
  },
}

export const FAULT_WARNINGS = {
  probe_doubted: {
    title: ({ probe }) => `${capitalised(partName(probe))} reads too low`,
    text: 'Vapour should have reached it. The run goes on without it.',
    advice: 'Check that it is in its place.',
  },
}
