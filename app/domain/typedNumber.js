import { RATE_UNIT } from '../../protocol/wording/format.js'

// How people write each unit, with what one of it is worth in the range's own unit.
const SPELLINGS = {
  '%': { '%': 1 },
  '°C': { '°c': 1, '°': 1, c: 1 },
  min: { min: 1, mins: 1, minutes: 1, m: 1, h: 60 },
  W: { w: 1, kw: 1000 },
  ml: { ml: 1, l: 1000 },
  'ml/h': { 'ml/h': 1, 'ml/hr': 1, mlh: 1, ml: 1, 'l/h': 1000, 'l/hr': 1000, lh: 1000, l: 1000, 'ml/min': 60 },
}

const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)$/
const ONE_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/
const GROUPED = /^([1-9]\d{0,2}([ .,'])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/

function valueOf(digits) {
  if (PLAIN.test(digits)) return Number(digits.replace(',', '.'))
  const [, whole, , fraction = '0'] = GROUPED.exec(digits) ?? []
  return whole === undefined ? NaN : Number(`${whole.replace(/\D/g, '')}.${fraction}`)
}

/** The unit that a field for this range shows: rates follow the user's setting. */
export const shownUnit = (range, rateUnit = 'ml_h') =>
  range.unit === 'ml/h'
    ? { label: RATE_UNIT[rateUnit].label, worth: RATE_UNIT[rateUnit].mlH }
    : { label: range.unit, worth: 1 }

/** The text that a field holds for a value. */
export const textOf = (value, range, rateUnit) => String(value / shownUnit(range, rateUnit).worth)

/** `{value}` in the range's own unit for a number as a person types it, or `{problem}`. It never guesses. */
export function readNumber(text, range, rateUnit) {
  const shown = shownUnit(range, rateUnit)
  const show = value => textOf(value, range, rateUnit).replace('-', '−')
  const wanted = `Enter ${show(range.min)} to ${show(range.max)} ${shown.label}`
  const typed = text.normalize('NFKC').toLowerCase().replace(/[−–]/g, '-').replace(/\s+/g, ' ').trim()
  if (typed === '') return { problem: wanted }

  const [, sign, digits, suffix] = /^([+-]?) ?([\d .,']*)(.*)$/.exec(typed)
  const number = valueOf(digits.trim())
  if (Number.isNaN(number) || /\d/.test(suffix)) return { problem: `That is not a number. ${wanted}` }
  const spelling = suffix.replace(/ /g, '')
  const worth = spelling === '' ? shown.worth : SPELLINGS[range.unit][spelling]
  if (typeof worth !== 'number') return { problem: `“${suffix}” is not a unit for this. ${wanted}` }

  const thousands = Math.round(number * 1000)
  if (ONE_GROUP.test(digits.trim()) && thousands * worth <= range.max) {
    return { problem: `Do you mean ${thousands} or ${number}? Type the one you mean` }
  }

  const scale = 10 ** range.decimals
  const steps = (sign === '-' ? -1 : 1) * number * worth * scale
  const value = Math.round(steps) / scale + 0
  if (!(value >= range.min && value <= range.max)) return { problem: wanted }
  if (Math.abs(steps - Math.round(steps)) > 1e-6) return { problem: `Use steps of ${show(1 / scale)} ${shown.label}` }
  return { value }
}
