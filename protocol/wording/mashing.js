import { formatSpan, formatTemperature } from './format.js'

const boiledDown = ({ pause }) => `Pause ${pause} was cut short, because about half the kettle had boiled away.`

const MISSES = {
  mash_boiled_down: boiledDown,
  off_target: ({ pause }) => `Pause ${pause} was more than 2 °C from its target for most of its time.`,
}

const withMiss = (sentence, figures) => [sentence, MISSES[figures.missed]?.(figures)].filter(Boolean).join(' ')

function afterPause({ toC, toBoil, chills, waits }) {
  const step = toBoil ? 'heats to the boil' : `${chills ? 'chills' : 'heats'} to ${formatTemperature(toC)}`
  return waits ? `After this pause it waits for you, then ${step}.` : `After this pause it ${step}.`
}

/** A mash's causes, next steps and events, in the same form as those of `stages.js`. */
export const MASH_SENTENCES = {
  pause_target: ({ pause, tempC }) => `Target for pause ${pause}: ${formatTemperature(tempC)}`,

  mash_reached: ({ mashC }) => `The mash reached ${formatTemperature(mashC)}.`,
  mash_boils: ({ mashC }) => `The mash is boiling, at ${formatTemperature(mashC)}.`,
  mash_hottest: ({ mashC }) => `The mash gets no hotter than ${formatTemperature(mashC)}, and may not be boiling.`,
  mash_out_of_reach: ({ pause, tempC, mashC }) =>
    `Pause ${pause} was never reached: at this power the mash stays at ${formatTemperature(mashC)}, short of ${formatTemperature(tempC)}.`,
  pause_held: ({ pause, heldS }) => `Pause ${pause} was held for ${formatSpan(heldS)}.`,
  mash_boiled_down: boiledDown,
  chilled: figures => withMiss(`The mash was chilled to ${formatTemperature(figures.mashC)}.`, figures),
  chill_missed: figures =>
    withMiss(
      `The target of ${formatTemperature(figures.tempC)} was missed: the chiller got the mash no cooler than ${formatTemperature(figures.mashC)}.`,
      figures,
    ),

  heats_to_pause: ({ pause, tempC }) => `Heating to ${formatTemperature(tempC)} for pause ${pause}.`,
  heats_to_boil: ({ pause }) => `Heating to the boil for pause ${pause}.`,
  chills_to_pause: ({ pause, tempC }) => `Chilling to ${formatTemperature(tempC)} for pause ${pause}.`,
  holds_on_word: ({ pause, lastsS }) => `Once you continue, pause ${pause} lasts ${formatSpan(lastsS)}.`,
  after_pause: afterPause,
  ends_chilled: ({ tempC }) => `Ends when the mash is down to ${formatTemperature(tempC)}.`,
}

const heldAt = ({ tempC, boils }) => `The mash is held at ${boils ? 'a simmer' : formatTemperature(tempC)}.`

export const MASH_WAITS = {
  pause_start: {
    title: ({ pause }) => `Ready for pause ${pause}`,
    text: heldAt,
    advice: 'Add what goes in now, then continue to start its time.',
  },
  pause_end: {
    title: ({ pause }) => `Pause ${pause} is over`,
    text: heldAt,
    advice: 'Lift the grain if it is due out, then continue.',
  },
}

export const MASH_WARNINGS = {
  mash_stalled: {
    title: 'The mash is getting no warmer',
    text: ({ tempC }) => `At this power it will not reach ${formatTemperature(tempC)}.`,
    advice: 'Put the lid on, wrap the tun or allow more power.',
  },
  chiller_stalled: {
    title: 'The chiller is not cooling',
    text: ({ tempC }) => `At this pace the mash will not come down to ${formatTemperature(tempC)}.`,
    advice: 'Check that water flows through it, and is colder than that.',
  },
}
