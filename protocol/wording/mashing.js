import { formatTemperature } from './format.js'

/** A mash's causes, next steps and events, in the same form as those of `stages.js`. */
export const MASH_SENTENCES = {}

export const MASH_WAITS = {
  pause_start: {
    title: ({ pause }) => `Ready for pause ${pause}`,
    text: ({ tempC }) => `The mash is held at ${formatTemperature(tempC)}.`,
    advice: 'Add what goes in now, then continue to start its time.',
  },
  pause_end: {
    title: ({ pause }) => `Pause ${pause} is over`,
    text: ({ tempC }) => `The mash is held at ${formatTemperature(tempC)}.`,
    advice: 'Lift the grain if it is due out, then continue.',
  },
}

export const MASH_WARNINGS = {}
