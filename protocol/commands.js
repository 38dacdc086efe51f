import { z } from 'zod'
import { PRODUCT_VALVES, SENSORS, VALVES } from './equipment.js'
import { programSchemas } from './programs.js'
import { numberIn, RANGES } from './ranges.js'
import { settingsSchema } from './settings.js'
import { PROGRAM_MODES } from './states.js'

export const EMERGENCY_STOP = 'emergency_stop'

export const REFUSALS = [
  'not_idle',
  'alarm_active',
  'alarm_persists',
  'out_of_range',
  'not_now',
  'expired',
  'unknown_command',
]

/** The id of a command, a run, a sender or a boot. */
export const shortId = z.string().min(1).max(64)

const none = z.object({})
const pidGoal = { targetC: numberIn(RANGES.pidTargetC), sensor: z.enum(SENSORS) }

export const COMMAND_ARGS = {
  [EMERGENCY_STOP]: z.unknown(),
  reset_alarm: none,
  start_run: z.discriminatedUnion(
    'mode',
    PROGRAM_MODES.map(mode => z.object({ runId: shortId, mode: z.literal(mode), program: programSchemas[mode] })),
  ),
  stop_run: none,
  // `from` is the state that the user saw, so that a skip never lands on the stage after it.
  next_stage: z.object({ from: z.string().optional() }),
  clear_run: none,
  set_power: z.object({ pct: z.number().min(RANGES.powerPct.min).max(RANGES.powerPct.max) }),
  set_pid: z.discriminatedUnion('on', [
    z.object({ on: z.literal(true), ...pidGoal }),
    z.object({ on: z.literal(false) }),
  ]),
  set_rate: z.object({ mlH: numberIn(RANGES.rateMlH) }),
  set_valve: z.object({
    valve: z.enum(VALVES),
    open: z.boolean(),
    stopAfterMl: numberIn(RANGES.stopAfterMl).optional(),
  }),
  test_valve: z.object({ valve: z.enum(PRODUCT_VALVES) }),
  set_settings: settingsSchema.partial(),
  // With no `runId` it asks for the list of logged runs.
  get_history: z.object({
    runId: shortId.optional(),
    fromS: z.number().min(0).default(0),
    fromSeq: z.int().min(0).default(0),
  }),
}

/** Commands with the same control set the same thing, so a newer one makes an older one void. */
export function controlOf(name, args) {
  if (name === 'set_power' || name === 'set_pid') return 'heater'
  if (name === 'set_valve' || name === 'test_valve') return `valve:${args.valve}`
  return name
}
