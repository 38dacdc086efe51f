/** Alarms and warnings about the controller itself, in the same form as those of `faults.js`. */
export const SYSTEM_ALARMS = {
  driver: {
    title: 'Hardware failed',
    text: ({ problem }) => `The controller could not work its hardware: ${problem}.`,
    advice: 'Check that the heater is off, then check the wiring.',
  },
}

export const SYSTEM_WARNINGS = {}
