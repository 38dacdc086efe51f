import { z } from 'zod'
import { PROBE_RANGE } from './equipment.js'

// One bad field must not hide the rest of a message: a core value becomes unknown, and an extra is dropped.
export const orUnknown = schema => schema.nullable().catch(null)
export const extra = schema => schema.optional().catch(undefined)

/** A list in which a bad item costs only itself. */
export const listOf = (schema, maxLength) =>
  z.array(orUnknown(schema)).transform(items => items.filter(item => item !== null).slice(0, maxLength))

/** The id of a command, a run, a stage, a condition, a sender or a boot. */
export const shortId = z.string().min(1).max(64)
export const label = z.string().min(1).max(64)
export const amount = z.number().min(0)
export const temperature = orUnknown(z.number().min(PROBE_RANGE.min).max(PROBE_RANGE.max))
export const sentence = z.string().max(400)

/** Milliseconds since 1970, up to the last that a `Date` can hold. */
export const calendarMs = amount.max(8.64e15)

export const figures = z.record(z.string(), orUnknown(z.union([z.number(), z.boolean(), sentence])))

/** Something that the controller has to say. `detail` is for a reader that does not know the `code`. */
export const statement = z.object({ code: label, figures: figures.catch({}), detail: sentence.catch('') })

/** The first thing that a schema found wrong, in words. */
export function problemIn({ issues: [{ path, message }] }) {
  return path.length > 0 ? `${path.join('.')}: ${message}` : message
}
