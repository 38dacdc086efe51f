import isEqual from 'fast-deep-equal'
import { z } from 'zod'
import { conflictsWithSettings } from '../../protocol/conflicts.js'
import { formatRate, formatTemperature } from '../../protocol/wording/format.js'
import { readNumber } from './typedNumber.js'

/** A text field that is read by `read`, which gives `{problem}` or the result under `key`. */
export const typed = (read, key) =>
  z.string().transform((text, context) => {
    const result = read(text)
    if (!result.problem) return result[key]
    context.addIssue({ code: 'custom', message: result.problem })
    return z.NEVER
  })

export const typedNumber = rateUnit => range => typed(text => readNumber(text, range, rateUnit), 'value')

const LONGEST = 32

export const controllerName = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .refine(name => [...name].length <= LONGEST, `A name has at most ${LONGEST} characters`)

/** Why the controller's settings rule these values out, as `{path, message}`. */
export function settingsProblems(name, args, settings) {
  const messages = {
    boiler_limit: `Must be below the boiler limit of ${formatTemperature(settings.boilerMaxC)}`,
    valve_flow: `The valve passes at most ${formatRate(settings.valveFlowMlH, settings.rateUnit)}`,
  }
  return conflictsWithSettings(name, args, settings).map(({ path, kind }) => ({ path, message: messages[kind] }))
}

/**
 * What a form should show once the values behind it have gone from `before` to `after`. A field follows unless it was
 * edited, which includes being typed back to what it was after another value had been `sent`.
 */
export function followChanges({ shown, before, after, sent = shown }) {
  if (isEqual(before, after)) return shown
  if (shown?.constructor !== Object) return isEqual(shown, before) && isEqual(shown, sent) ? after : shown
  const follow = key => followChanges({ shown: shown[key], before: before[key], after: after[key], sent: sent[key] })
  return Object.fromEntries(Object.keys(shown).map(key => [key, follow(key)]))
}
