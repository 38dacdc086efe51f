import moment from 'moment'
import {
  formatDuration,
  formatPower,
  formatRate,
  formatTemperature,
  formatVolume,
} from '../../protocol/wording/format.js'
import { describeEvent } from '../../protocol/wording/index.js'
import { timeOf } from '../store/runs/storing/header.js'
import { END_REASON_NAMES, modeName } from './labels.js'

export const runStartTime = ({ startedAt }) =>
  startedAt === null ? 'Date unknown' : moment(startedAt).format('D MMM YYYY, HH:mm')

export const runTitle = run => `${modeName(run.mode)}, ${runStartTime(run)}`

export const runOutcome = run => END_REASON_NAMES[run.endReason] ?? 'In progress'

/** Null for a date that is unknown. */
export const clockTime = at => (at === null ? null : moment(at).format('HH:mm:ss'))

/** A moment in a run by the time of day, or by the run time where the date is unknown. */
export const momentIn = (run, atS) => clockTime(timeOf(run, atS)) ?? `+${formatDuration(atS)}`

// An event with no code names its value's unit at the end of its detail, if at all.
const UNIT_AT_END = /^(.*), (ml\/h|ml|%|°C)$/
const RATE_IN_TEXT = /(\d+) ml\/h/g
const FORMAT_BY_UNIT = { 'ml/h': formatRate, ml: formatVolume, '%': formatPower, '°C': formatTemperature }

const tellsItsFigure = text => /\d ?(ml|l|%|°C)/.test(text)

/** A stored event in words, in the user's units. */
export function eventText(event, settings) {
  const text = describeEvent(event, settings)
  if (event.code) return text
  const { value } = event
  const [, name, unit] = (value !== null && UNIT_AT_END.exec(text)) || []
  if (unit) return `${name}: ${FORMAT_BY_UNIT[unit](value, settings.rateUnit)}`
  const converted = text.replace(RATE_IN_TEXT, (_, mlH) => formatRate(Number(mlH), settings.rateUnit))
  return value === null || tellsItsFigure(text) ? converted : `${converted}: ${Number(value.toFixed(2))}`
}
