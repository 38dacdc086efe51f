/** Alarms and warnings about the controller itself, in the same form as those of `faults.js`. */
export const SYSTEM_ALARMS = {
  driver: {
    title: 'Hardware failed',
    text: ({ problem }) => `The controller could not work its hardware: ${problem}.`,
    advice: 'Check that the heater is off, then check the wiring.',
  },
}

const LOSSES = {
  all: 'Its settings are back to their defaults, and any alarm and the latest run are lost.',
  latest: 'Its last changes are lost, which may include a setting, an alarm or the end of a run.',
}

export const SYSTEM_WARNINGS = {
  cannot_save: {
    title: 'The controller cannot save',
    text: ({ problem }) => `It works on, but ${problem}, so a power cut would lose the latest settings, alarm and log.`,
    advice: 'Free some space or check the SD card. It saves everything as soon as it can.',
  },
  state_lost: {
    title: 'The controller’s saved state was damaged',
    text: ({ lost }) => LOSSES[lost],
    advice: 'Check the limits and offsets in Settings before the next run.',
  },
}
