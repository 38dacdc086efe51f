import { formatDelta, formatTemperature, formatVolume } from './format.js'
import { capitalised, partName } from './names.js'

const formatDate = ms => new Date(ms).toLocaleString(undefined, { dateStyle: 'medium', timeStyle: 'short' })

export const RUN_ALARMS = {
  manual: {
    title: 'Stopped by hand',
    text: ({ pressedAt }) => `Emergency stop was pressed${pressedAt ? ` on ${formatDate(pressedAt)}` : ''}.`,
    advice: 'Check the equipment.',
  },
}

export const RUN_WAITS = {
  change_jar: {
    title: 'Change the jar',
    text: ({ fraction, outlet, holds }) =>
      `The jar at valve ${outlet} holds ${holds}, and the run is ready for the ${fraction}.`,
    advice: 'Put an empty jar there, then continue.',
  },
  jar_full: {
    title: 'The jar is full',
    text: ({ jarMl, heatCut }) =>
      `It takes ${formatVolume(jarMl)}, so ${heatCut ? 'the heater is off' : 'the valve is shut'}.`,
    advice: 'Put an empty jar there, then continue.',
  },
}

export const RUN_WARNINGS = {
  open_tap: { title: 'Open the cooling water', advice: 'The controller has no valve for it, so open the tap now.' },
  water_shut: {
    title: 'The cooling water is shut',
    text: 'The boiler is hot, and flammable vapour can escape.',
    advice: 'Open the cooling water.',
  },
  drifted: {
    title: 'The column has drifted',
    text: ({ driftC }) => `It is ${formatDelta(driftC)} above its reference, and the valve is still open.`,
    advice: 'Slow the take-off, or change to a jar for tails.',
  },
  alert: {
    title: ({ probe, tempC }) => `${capitalised(partName(probe))} passed ${formatTemperature(tempC)}`,
  },
}
