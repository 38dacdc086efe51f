import moment from 'moment'
import { formatPower, formatRate, formatTemperature, formatVolume } from '../../protocol/wording/format.js'
import { describeEvent } from '../../protocol/wording/index.js'
import { END_REASON_NAMES, modeName } from './labels.js'

export const runStartTime = ({ startedAt }) =>
  startedAt === null ? 'Date unknown' : moment(startedAt).format('D MMM YYYY, HH:mm')

export const runTitle = run => `${modeName(run.mode)}, ${runStartTime(run)}`

export const runOutcome = run => END_REASON_NAMES[run.endReason] ?? 'In progress'

/** Null for a date that is unknown. */
export const clockTime = at => (at === null ? null : moment(at).format('HH:mm:ss'))

// An event with no code names its value's unit at the end of its detail, if at all.
const UNIT_AT_END = /^(.*), (ml\/h|ml|%|°C)$/
const FORMAT_BY_UNIT = { 'ml/h': formatRate, ml: formatVolume, '%': formatPower, '°C': formatTemperature }

/** A stored event in words, in the user's units. */
export function eventText(event, settings) {
  const text = describeEvent(event, settings)
  if (event.code || event.value === null) return text
  const [, name, unit] = UNIT_AT_END.exec(text) ?? []
  if (!unit) return `${text}: ${Number(event.value.toFixed(2))}`
  return `${name}: ${FORMAT_BY_UNIT[unit](event.value, settings.rateUnit)}`
}
