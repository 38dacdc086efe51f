import { z } from 'zod'
import { fieldOf, FRACTIONS, OUTLETS, PRODUCT_VALVES, SENSORS, VALVES } from './equipment.js'
import { amount, calendarMs, extra, label, listOf, orUnknown, shortId, statement, temperature } from './fields.js'
import { settingsSchema } from './settings.js'
import { END_REASONS, isRunning, UNKNOWN } from './states.js'

/** What a controller may list in `features`; the app hides what is not listed. */
export const FEATURES = {
  history: 'history',
  measuredTakeoff: 'measured_takeoff',
  valveTest: 'valve_test',
  ping: 'ping',
  conditions: 'conditions',
  waits: 'waits',
  programOptions: 'program_options',
  boilingPoint: 'boiling_point',
  hold: 'hold',
  editProgram: 'edit_program',
  takeOver: 'take_over',
  resume: 'resume',
  jars: 'jars',
  reference: 'reference',
  cutoff: 'cutoff',
  alerts: 'alerts',
}

/** Gravest first. */
export const CONDITION_KINDS = ['alarm', 'wait', 'warning']

/** A status lists a run's latest jars. Each earlier one was told in an event as it closed. */
export const MAX_JARS = 30

const MAX_LIST_LENGTH = 64
const WORDS_FOR_NO = ['false', '0', 'no', 'none', 'off', 'dry']

const plain = value => String(value).trim().toLowerCase()
const saysNothing = value => value === null || value === undefined || value === ''
const saysNo = value => typeof value !== 'object' && WORDS_FOR_NO.includes(plain(value))

// Firmware writes flags in many ways. A sign of danger counts unless it clearly says no.
const leak = z
  .unknown()
  .optional()
  .transform(value => (saysNothing(value) ? null : !saysNo(value)))
const alarm = z.preprocess(
  value => (saysNothing(value) || saysNo(value) ? null : value),
  label.nullable().catch(UNKNOWN),
)

// "EMERGENCY" must not pass for an unknown stage of a healthy run.
const state = label.transform(text => (isRunning(plain(text)) ? text : plain(text))).catch(UNKNOWN)

const condition = statement.extend({
  id: shortId,
  kind: z.enum(CONDITION_KINDS).catch('warning'),
  code: label.catch(UNKNOWN),
  agoS: orUnknown(amount),
  at: orUnknown(calendarMs),
  dismissible: extra(z.boolean()),
})

export const volumesSchema = z.object({ heads: amount, body: amount, tails: amount })

export const jarSchema = z.object({
  number: z.int().min(1),
  fraction: z.enum(FRACTIONS),
  outlet: orUnknown(z.enum(OUTLETS)),
  ml: amount,
  abv: orUnknown(amount.max(100)),
  // On the run's clock. `fromS` is null until the first drop, and `toS` until the jar is closed.
  fromS: orUnknown(amount),
  toS: orUnknown(amount),
  boilerFromC: temperature,
  boilerToC: temperature,
  columnFromC: temperature,
  columnToC: temperature,
})

export const jarsSchema = listOf(jarSchema, MAX_JARS)

export const runSchema = z.object({
  id: shortId,
  elapsedS: amount,
  startedAt: extra(calendarMs.nullable()),
  // The mode that `program` belongs to. It differs from the status's after `take_over`.
  startMode: extra(label),
  program: extra(z.record(z.string(), z.unknown()).nullable()),
  eventCount: extra(z.int().min(0)),

  stages: extra(z.array(label).max(MAX_LIST_LENGTH)),
  stageIndex: extra(z.int().min(0).nullable()),
  stageId: extra(shortId.nullable()),
  stageLeftS: extra(amount.nullable()),
  // The mash pause being heated to or held, from 1.
  pause: extra(z.int().min(1).nullable()),
  cause: extra(statement.nullable()),
  next: extra(statement.nullable()),

  waitingFor: extra(label.nullable()),
  held: extra(z.boolean()),
  // Until an unanswered wait or hold ends the run.
  waitLeftS: extra(amount.nullable()),

  referenceC: extra(z.number().nullable()),
  driftC: extra(z.number().nullable()),
  deltaC: extra(amount.nullable()),
  // Take-off waits for the column to come back to `referenceC`.
  takeoffPaused: extra(z.boolean()),

  collectedMl: extra(volumesSchema),
  estimated: extra(z.boolean()),
  jars: extra(jarsSchema),
  jar: extra(z.int().min(1).nullable()),
  jarMl: extra(amount.nullable()),

  endReason: extra(z.enum(END_REASONS).nullable()),
  endCause: extra(statement.nullable()),
  missedAim: extra(z.boolean()),
  resumable: extra(z.boolean()),
})

export const statusSchema = z.object({
  op: z.literal('status'),
  t: orUnknown(z.number()),
  mode: label.catch(UNKNOWN),
  state,
  ...Object.fromEntries(SENSORS.map(sensor => [fieldOf(sensor), temperature])),
  powerPct: orUnknown(amount.max(100)),
  rateMlH: orUnknown(amount),
  valves: z
    .object(Object.fromEntries(VALVES.map(valve => [valve, orUnknown(z.boolean())])))
    .catch(Object.fromEntries(VALVES.map(valve => [valve, null]))),
  leak,

  upMs: extra(amount),
  bootId: extra(shortId),
  features: extra(listOf(label, MAX_LIST_LENGTH)),
  fitted: extra(listOf(label, MAX_LIST_LENGTH)),
  alarm: extra(alarm),
  alarmProbe: extra(z.enum(SENSORS).nullable()),
  conditions: extra(listOf(condition, MAX_LIST_LENGTH)),
  run: extra(runSchema.nullable()),
  pid: extra(z.object({ on: z.boolean(), targetC: orUnknown(z.number()), sensor: orUnknown(z.enum(SENSORS)) })),
  powerLimitPct: extra(amount.max(100).nullable()),
  flowMlH: extra(amount),
  outlet: extra(z.enum(OUTLETS).nullable()),
  waterLeftS: extra(amount.nullable()),
  pressureHPa: extra(amount.nullable()),
  boilingPoint: extra(z.object({ waterC: z.number(), source: label }).nullable()),
  strength: extra(
    z.object({ vapourAbv: orUnknown(amount.max(100)), boilerAbv: orUnknown(amount.max(100)) }).nullable(),
  ),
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
  cutoff: extra(
    z
      .object({ deltaC: amount.nullable(), boilerC: amount.nullable(), reopen: z.boolean(), tripped: label.nullable() })
      .nullable(),
  ),
  alerts: extra(listOf(z.object({ probe: z.enum(SENSORS), tempC: z.number(), rising: z.boolean() }), SENSORS.length)),
})
