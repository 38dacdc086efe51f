import { z } from 'zod'
import { shortId } from './commands.js'
import { SENSORS } from './equipment.js'
import { settingsSchema } from './settings.js'
import { END_REASONS, EVENT_TYPES } from './states.js'
import { amount, extra, label, orUnknown, temperature } from './status.js'

/** Small pages, so that a stop's ack never waits behind much. */
export const PAGE_READINGS = 240
export const PAGE_EVENTS = 60

/** The columns of a logged reading. `atS` is the run's elapsed time; temperatures are raw. */
export const READING_COLUMNS = [
  'atS',
  'boilerC',
  'columnC',
  'takeoffC',
  'ventC',
  'mashC',
  'powerPct',
  'rateMlH',
  'leak',
]

/** `seq` counts a run's events from 0, and `atS` is the run's elapsed time. */
export const eventSchema = z.object({
  type: z.enum(EVENT_TYPES),
  detail: z
    .string()
    .transform(text => text.slice(0, 200))
    .catch(''),
  value: orUnknown(z.number()),
  runId: extra(shortId),
  seq: extra(z.int().min(0)),
  atS: extra(amount),
})

const loggedRun = z.object({
  id: shortId,
  mode: label,
  program: z.record(z.string(), z.unknown()).nullable(),
  // Real time since the run began, which holds when the controller's calendar is wrong. Null if it cannot tell.
  startedAgoMs: amount.nullable(),
  elapsedS: amount,
  eventCount: z.int().min(0),
  endReason: z.enum(END_REASONS).nullable(),
  alarm: label.nullable(),
  alarmProbe: z.enum(SENSORS).nullable(),
})

const reading = z.tuple([amount, ...SENSORS.map(() => temperature), amount.max(100), amount, z.boolean()])

/** A page never spans a change of settings, so its offsets and wattage hold for all its readings. */
const page = z.object({
  runId: shortId,
  offsets: settingsSchema.shape.offsets,
  heaterPowerW: settingsSchema.shape.heaterPowerW,
  readings: z.array(reading).max(PAGE_READINGS),
  events: z.array(eventSchema).max(PAGE_EVENTS),
  // Where the next page begins, or null when the log holds no more.
  next: z.object({ fromS: amount, fromSeq: z.int().min(0) }).nullable(),
})

/** The answer to the `get_history` with this `id`: the logged runs, oldest first, or a page of one. */
export const historySchema = z.object({
  op: z.literal('history'),
  id: shortId,
  runs: z.array(loggedRun).optional(),
  page: page.optional(),
})
