import { useState } from 'react'
import { readNumber, textOf } from '../domain/typedNumber'

/**
 * The text of a number field that follows `value` until the user enters it, and from then on keeps what they type.
 * `validate(number)` may give a reason why a number that is in range will not do. An `optional` one may be left empty,
 * for null. `unit` is a `{label, worth}` to show and read it in, in place of the range's or the settings'.
 */
export default function useNumberDraft({ value, range, rateUnit, unit, optional, validate }) {
  const [draft, setDraft] = useState(null)
  const write = number => (unit ? String(Number((number / unit.worth).toFixed(3))) : textOf(number, range, rateUnit))
  const setText = value === null ? '' : write(value)
  const text = draft?.text ?? setText
  const discard = () => setDraft(null)

  function parse() {
    if (optional && text.trim() === '') return { value: null }
    if (value !== null && text === setText) return { value }
    const lacksUnit = unit && /[\d.,]\s*$/.test(text)
    return readNumber(lacksUnit ? `${text} ${unit.label}` : text, range, rateUnit)
  }

  /** `{value}`, or `{problem}`, which the field then shows. */
  function read() {
    const parsed = parse()
    const problem = parsed.problem ?? validate?.(parsed.value)
    if (problem) setDraft({ text, touched: true, problem })
    return problem ? { problem } : parsed
  }

  return {
    field: {
      range,
      rateUnit,
      value: text,
      problem: draft?.problem,
      onFocus: () => setDraft(draft ?? { text }),
      onBlur: () => setDraft(latest => (latest?.touched ? latest : null)),
      onChangeText: typed => setDraft({ text: typed, touched: true }),
    },
    isEdited: text !== setText,
    discard,
    read,
    /** Hands the number to `accept`, or shows why not. */
    submit(accept) {
      const { value: number, problem } = read()
      if (problem) return undefined
      discard()
      return accept(number)
    },
  }
}
