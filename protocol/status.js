import { z } from 'zod'
import { shortId } from './commands.js'
import { fieldOf, OUTLETS, PROBE_RANGE, PRODUCT_VALVES, SENSORS, VALVES } from './equipment.js'
import { settingsSchema } from './settings.js'
import { END_REASONS } from './states.js'

/** What a controller may list in `features`; the app hides what is not listed. */
export const FEATURES = { history: 'history', measuredTakeoff: 'measured_takeoff', valveTest: 'valve_test' }

// One bad field must not hide the rest of a status: a core value becomes unknown, and an extra is dropped.
export const orUnknown = schema => schema.nullable().catch(null)
export const extra = schema => schema.optional().catch(undefined)

export const label = z.string().min(1).max(64)
export const amount = z.number().min(0)
export const temperature = orUnknown(z.number().min(PROBE_RANGE.min).max(PROBE_RANGE.max))

export const runSchema = z.object({
  id: shortId,
  elapsedS: amount,
  program: extra(z.record(z.string(), z.unknown()).nullable()),
  stageLeftS: extra(amount.nullable()),
  collectedMl: extra(z.object({ heads: amount, body: amount, tails: amount })),
  endReason: extra(z.enum(END_REASONS).nullable()),
  eventCount: extra(z.int().min(0)),
  // The mash pause being heated to or held, from 1.
  pause: extra(z.int().min(1).nullable()),
  // The body's take-off waits for the column to cool back to `referenceC`.
  takeoffPaused: extra(z.boolean()),
  referenceC: extra(z.number().nullable()),
})

export const statusSchema = z.object({
  op: z.literal('status'),
  t: orUnknown(z.number()),
  mode: label,
  state: label,
  ...Object.fromEntries(SENSORS.map(sensor => [fieldOf(sensor), temperature])),
  powerPct: orUnknown(amount.max(100)),
  rateMlH: orUnknown(amount),
  valves: z
    .object(Object.fromEntries(VALVES.map(valve => [valve, orUnknown(z.boolean())])))
    .catch(Object.fromEntries(VALVES.map(valve => [valve, null]))),
  // Firmware often writes a flag as 0 or 1, and a leak must not be lost to that.
  leak: orUnknown(z.union([z.boolean(), z.number().transform(Boolean)])),

  upMs: extra(amount),
  bootId: extra(shortId),
  features: extra(z.array(z.string())),
  alarm: extra(label.nullable()),
  alarmProbe: extra(z.enum(SENSORS).nullable()),
  run: extra(runSchema.nullable()),
  pid: extra(z.object({ on: z.boolean(), targetC: orUnknown(z.number()), sensor: orUnknown(z.enum(SENSORS)) })),
  outlet: extra(z.enum(OUTLETS).nullable()),
  settings: extra(settingsSchema),
  // Both keep the id of the command that began them, and stay once `done` until that valve is next worked.
  measured: extra(
    z
      .object({ id: shortId, valve: z.enum(PRODUCT_VALVES), targetMl: amount, takenMl: amount, done: z.boolean() })
      .nullable(),
  ),
  valveTest: extra(
    z.object({ id: shortId, valve: z.enum(PRODUCT_VALVES), leftS: amount, done: z.boolean() }).nullable(),
  ),
})
