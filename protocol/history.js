import { z } from 'zod'
import { SENSORS } from './equipment.js'
import { amount, calendarMs, extra, figures, label, orUnknown, shortId, statement, temperature } from './fields.js'
import { settingsSchema } from './settings.js'
import { END_REASONS, EVENT_TYPES } from './states.js'
import { jarsSchema, volumesSchema } from './status.js'

/** Small pages, so that a stop's ack never waits behind much. */
export const PAGE_READINGS = 240
export const PAGE_EVENTS = 60

export const MAX_DETAIL_LENGTH = 200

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

/** `seq` counts a run's events from 0, and `atS` is the time since the run began. `at` is a date, after a restart. */
export const eventSchema = z.object({
  type: z.enum(EVENT_TYPES),
  detail: z
    .string()
    .transform(text => text.slice(0, MAX_DETAIL_LENGTH))
    .catch(''),
  value: orUnknown(z.number()),
  code: extra(label),
  figures: extra(figures),
  runId: extra(shortId),
  seq: extra(z.int().min(0)),
  atS: extra(amount),
  at: extra(calendarMs.nullable()),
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
  startMode: extra(label),
  startedAt: extra(calendarMs.nullable()),
  endCause: extra(statement.nullable()),
  missedAim: extra(z.boolean()),
  collectedMl: extra(volumesSchema),
  estimated: extra(z.boolean()),
})

const reading = z.tuple([amount, ...SENSORS.map(() => temperature), amount.max(100), amount, z.boolean()])

/** A page never spans a change of settings, so its offsets and wattage hold for all its readings. */
const page = z.object({
  runId: shortId,
  offsets: settingsSchema.shape.offsets,
  heaterPowerW: settingsSchema.shape.heaterPowerW,
  readings: z.array(reading).max(PAGE_READINGS),
  events: z.array(eventSchema).max(PAGE_EVENTS),
  // Only on a run's last page: the jars of fifty runs would not fit in the frame that lists them.
  jars: extra(jarsSchema),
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
