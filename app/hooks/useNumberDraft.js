import { useState } from 'react'
import { readNumber, textOf } from '../domain/typedNumber'

/**
 * The text of a number field that follows `value` until the user enters it, and from then on keeps what they type.
 * `validate(number)` may give a reason why a number that is in range will not do.
 */
export default function useNumberDraft({ value, range, rateUnit, validate }) {
  const [draft, setDraft] = useState(null)
  const text = draft?.text ?? (value === null ? '' : textOf(value, range, rateUnit))
  const discard = () => setDraft(null)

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
    discard,
    /** Hands the number to `accept`, or shows why not. */
    submit(accept) {
      const read = readNumber(text, range, rateUnit)
      const problem = read.problem ?? validate?.(read.value)
      if (problem) return setDraft({ text, touched: true, problem })
      discard()
      return accept(read.value)
    },
  }
}
