import { formatDelta, formatRate, formatSpan, formatTemperature, formatVolume } from './format.js'
import { capitalised, partName } from './names.js'

const formatDate = ms =>
  new Date(ms).toLocaleString(undefined, { dateStyle: 'medium', timeStyle: 'short', hourCycle: 'h23' })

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
  shut_tap: { title: 'Shut the cooling water', advice: 'The controller has no valve for it, so shut the tap now.' },
  water_shut: {
    title: 'The cooling water is shut',
    text: 'The boiler is hot, and flammable vapour can escape.',
    advice: 'Open the cooling water, or it opens by itself within 3 min.',
  },
  low_heat: {
    title: 'The heat cannot supply this rate',
    text: ({ rateMlH, supplyMlH }, { rateUnit }) =>
      `It makes about ${formatRate(supplyMlH, rateUnit)}, not ${formatRate(rateMlH, rateUnit)}, and only that is counted.`,
    advice: 'Raise the power or lower the rate.',
  },
  no_vapour: { title: 'Nothing is being collected', text: 'There is no vapour.', advice: 'Check the heater’s power.' },
  jar_nearly_full: {
    title: 'The jar is nearly full',
    text: ({ leftS }) => `The heater goes off in about ${formatSpan(leftS)}.`,
    advice: 'Change the jar, then press Next jar.',
  },
  hold_ending: {
    title: 'Take-off is still on hold',
    text: ({ leftS }) => `The run ends in ${formatSpan(leftS)} unless it goes on.`,
  },
  drifted: {
    title: 'The column has drifted',
    text: ({ driftC }) => `It is ${formatDelta(driftC)} above its reference, and this still counts as body.`,
    advice: 'Slow the take-off, or change to a jar for tails.',
  },
  tails_coming: {
    title: 'Tails are coming',
    text: ({ boilerC }) => `The boiler has passed ${formatTemperature(boilerC)}, and this still counts as body.`,
    advice: 'Change to a jar for tails.',
  },
  only_water: {
    title: 'Only water is boiling',
    text: 'The boiler is getting no hotter. The run will end by itself before it boils dry.',
  },
  shut_on_drift: {
    title: 'The valve shut on drift',
    text: ({ driftC }) => `The column rose ${formatDelta(driftC)} above its reference.`,
    advice: ({ reopen }) => (reopen ? 'It reopens when the column is back.' : 'Open it again once the column is back.'),
  },
  shut_on_boiler: {
    title: 'The valve shut at its boiler temperature',
    text: ({ boilerC }) => `The boiler reached ${formatTemperature(boilerC)}.`,
    advice: 'Raise or clear that temperature to go on.',
  },
  alert: {
    title: ({ probe, tempC }) => `${capitalised(partName(probe))} passed ${formatTemperature(tempC)}`,
  },
}
