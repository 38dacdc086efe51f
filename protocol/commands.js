import { z } from 'zod'
import { FRACTIONS, PRODUCT_VALVES, SENSORS, STANDARD_PARTS, VALVES } from './equipment.js'
import { calendarMs, extra, problemIn, shortId } from './fields.js'
import { programSchemas } from './programs.js'
import { numberIn, RANGES } from './ranges.js'
import {
  badValue,
  isProgramRunning,
  unless,
  unlessBelowLimit,
  unlessFitted,
  unlessIdleOrRunning,
  unlessManual,
  unlessProgram,
  unlessProgramFits,
  unlessRunAllows,
  unlessRunning,
  unlessSameStage,
  unlessSame,
  unlessTakeoffFree,
  unlessValveFitted,
  unlessValvePasses,
} from './refusals.js'
import { DEFAULT_SETTINGS, settingsSchema } from './settings.js'
import { endReasonOf, PROGRAM_MODES, TAKEOFF_STATES } from './states.js'
import { FEATURES } from './status.js'

export const EMERGENCY_STOP = 'emergency_stop'

const none = z.object({})
const jarNumber = z.int().min(1)
const numberOrOff = range => numberIn(range).nullable().default(null)

// What the user was looking at, so that a late command never lands on what came after it.
const seenRun = { runId: shortId.optional() }
const seenStage = { from: z.string().optional(), stageId: shortId.optional() }

const isUnderWayElsewhere = (task, valve) => task?.done === false && task.valve !== valve
const unlessDistilling = status => unless(status.mode !== 'mashing', 'not_in_mode')

/**
 * Every command, for the app and the controller alike.
 *
 * - `args`: the schema of its arguments.
 * - `control(args)`: commands with the same control set the same thing, so a newer one voids an older. By default, its name.
 * - `feature`: what the controller must list to offer it. Core commands have none.
 * - `inAlarm(args)`: whether it is served while an alarm is latched.
 * - `refusal(args, status)`: why it cannot be carried out now, or null. It judges only the arguments that it is given.
 * - `startsRun(args)`: whether it starts a manual run from idle. Switching something off never does.
 * - `readOnly`: it changes nothing, so it brings no status and may be repeated.
 */
export const COMMANDS = {
  [EMERGENCY_STOP]: {
    args: z.object({ pressedAt: extra(calendarMs) }).catch({}),
    inAlarm: () => true,
  },
  reset_alarm: {
    args: none,
    inAlarm: () => true,
    refusal: (args, { state }) => unless(state === 'emergency', 'no_alarm'),
  },
  start_run: {
    args: z.discriminatedUnion(
      'mode',
      PROGRAM_MODES.map(mode => z.object({ runId: shortId, mode: z.literal(mode), program: programSchemas[mode] })),
    ),
    refusal({ mode, program }, status) {
      if (status.state !== 'idle') return { reason: 'not_idle' }
      return mode ? unlessProgramFits(mode, program, status) : null
    },
  },
  stop_run: {
    args: none,
    refusal: (args, status) => unlessRunning(status),
  },
  clear_run: {
    args: none,
    refusal: (args, { state }) => unless(endReasonOf(state), 'not_ended'),
  },
  next_stage: {
    args: z.object(seenStage),
    refusal: (args, status) => unlessProgram(status) ?? unlessSameStage(args, status),
  },

  set_power: {
    args: z.object({ pct: z.number().min(RANGES.powerPct.min).max(RANGES.powerPct.max), ...seenStage }),
    control: () => 'heater',
    startsRun: ({ pct }) => pct > 0,
    refusal: (args, status) =>
      unlessFitted(['heater'], status) ??
      unlessIdleOrRunning(status) ??
      unlessSameStage(args, status) ??
      unless(status.state !== 'chilling', 'in_program'),
  },
  set_pid: {
    args: z.discriminatedUnion('on', [
      z.object({ on: z.literal(true), targetC: numberIn(RANGES.pidTargetC), sensor: z.enum(SENSORS) }),
      z.object({ on: z.literal(false) }),
    ]),
    control: () => 'heater',
    startsRun: ({ on }) => on,
    refusal: ({ sensor, targetC }, status) =>
      unlessFitted(['heater', sensor], status) ?? unlessManual(status) ?? unlessBelowLimit(targetC, status.settings),
  },
  set_rate: {
    args: z.object({ mlH: numberIn(RANGES.rateMlH), ...seenStage }),
    startsRun: ({ mlH }) => mlH > 0,
    refusal: (args, status) =>
      (unlessValveFitted('heads', status) && unlessValveFitted('takeoff', status)) ??
      unlessSameStage(args, status) ??
      (TAKEOFF_STATES.includes(status.state) ? null : unlessManual(status)) ??
      unlessValvePasses('set_rate', args, status.settings),
  },
  set_valve: {
    args: z.object({ valve: z.enum(VALVES), open: z.boolean(), stopAfterMl: numberIn(RANGES.stopAfterMl).optional() }),
    control: ({ valve }) => `valve:${valve}`,
    inAlarm: ({ valve }) => valve === 'cooling',
    startsRun: ({ open }) => open,
    refusal(args, status) {
      const { valve = 'takeoff' } = args
      const check = valve === 'cooling' ? refusalOfWater : refusalOfProductValve
      return unlessValveFitted(valve, status) ?? check(args, status)
    },
  },
  test_valve: {
    args: z.object({ valve: z.enum(PRODUCT_VALVES) }),
    control: ({ valve }) => `valve:${valve}`,
    feature: FEATURES.valveTest,
    startsRun: () => true,
    refusal: ({ valve = 'takeoff' }, status) =>
      unlessValveFitted(valve, status) ?? unlessManual(status) ?? unlessTakeoffFree(status),
  },
  set_settings: {
    args: settingsSchema.partial(),
    inAlarm: () => true,
    refusal: unlessRunAllows,
  },

  hold_takeoff: {
    args: z.object({ on: z.boolean(), ...seenRun }),
    feature: FEATURES.hold,
    refusal: ({ runId }, status) =>
      unlessValveFitted('takeoff', status) ??
      unlessRunning(status) ??
      unlessDistilling(status) ??
      unlessSame(runId, status.run?.id),
  },
  set_program: {
    // Its shape depends on the run's mode, so `refusal` checks it.
    args: z.object({ program: z.record(z.string(), z.unknown()), ...seenRun }),
    feature: FEATURES.editProgram,
    refusal: ({ program, runId }, status) =>
      unlessProgram(status) ?? unlessSame(runId, status.run?.id) ?? unlessProgramFits(status.mode, program, status),
  },
  take_over: {
    args: z.object(seenRun),
    feature: FEATURES.takeOver,
    refusal: ({ runId }, status) => unlessProgram(status) ?? unlessSame(runId, status.run?.id),
  },
  resume_run: {
    args: z.object(seenRun),
    feature: FEATURES.resume,
    refusal: ({ runId }, status) =>
      unless(status.run?.resumable && PROGRAM_MODES.includes(status.mode), 'not_resumable') ??
      unlessSame(runId, status.run.id) ??
      unlessProgramFits(status.mode, status.run.program, status),
  },
  continue_run: {
    args: z.object({ waitId: shortId.optional() }),
    control: () => 'wait',
    feature: FEATURES.waits,
    refusal: ({ waitId }, status) =>
      unless(status.run?.waitingFor, 'no_wait') ?? unlessSame(waitId, waitOf(status)?.id),
  },

  next_jar: {
    // `fraction` is the new jar's. It answers a wait for a jar too, so it shares that control.
    args: z.object({ jar: jarNumber.optional(), fraction: z.enum(FRACTIONS).optional(), ...seenStage }),
    control: () => 'wait',
    feature: FEATURES.jars,
    refusal: (args, status) =>
      unlessRunning(status) ??
      unless(status.run?.jar, 'no_jar') ??
      unlessSame(args.jar, status.run.jar) ??
      unlessSameStage(args, status),
  },
  set_fraction: {
    args: z.object({ jar: jarNumber, fraction: z.enum(FRACTIONS), ...seenRun }),
    control: ({ jar }) => `jar:${jar}`,
    feature: FEATURES.jars,
    inAlarm: () => true,
    refusal({ jar, runId }, { run }) {
      const isListed = run?.jars?.some(({ number }) => jar === undefined || number === jar)
      return unless(isListed, 'no_jar') ?? unlessSame(runId, run.id)
    },
  },
  set_jar_size: {
    args: z.object({ ml: numberIn(RANGES.jarMl).nullable() }),
    feature: FEATURES.jars,
    startsRun: ({ ml }) => ml !== null,
    refusal: (args, status) => unlessIdleOrRunning(status) ?? unlessDistilling(status),
  },
  set_reference: {
    args: z.object({ on: z.boolean().default(true) }),
    feature: FEATURES.reference,
    refusal: ({ on = true }, status) =>
      unlessFitted(['column'], status) ??
      unlessRunning(status) ??
      (on && status.state === 'body' ? null : unlessManual(status)),
  },
  set_cutoff: {
    args: z.object({
      deltaC: numberOrOff(RANGES.cutoffDeltaC),
      boilerC: numberOrOff(RANGES.cutoffBoilerC),
      reopen: z.boolean().default(false),
    }),
    feature: FEATURES.cutoff,
    startsRun: ({ deltaC, boilerC }) => Boolean(deltaC || boilerC),
    refusal: ({ deltaC, boilerC }, status) =>
      unlessValveFitted('takeoff', status) ??
      (deltaC ? unlessFitted(['column'], status) : null) ??
      (boilerC ? unlessFitted(['boiler'], status) : null) ??
      unlessManual(status),
  },
  set_alert: {
    // A null `tempC` clears the probe's alert.
    args: z.object({ probe: z.enum(SENSORS), tempC: numberIn(RANGES.alertC).nullable() }),
    control: ({ probe }) => `alert:${probe}`,
    feature: FEATURES.alerts,
    inAlarm: () => true,
    refusal: ({ probe }, status) => unlessFitted([probe], status),
  },
  dismiss: {
    args: z.object({ conditionId: shortId }),
    control: ({ conditionId }) => `condition:${conditionId}`,
    feature: FEATURES.conditions,
    inAlarm: () => true,
    refusal({ conditionId }, { conditions }) {
      const condition = conditions?.find(({ id }) => id === conditionId)
      return unless(!condition || condition.dismissible, 'still_holds')
    },
  },

  get_history: {
    // With no `runId` it asks for the list of logged runs.
    args: z.object({ ...seenRun, fromS: z.number().min(0).default(0), fromSeq: z.int().min(0).default(0) }),
    feature: FEATURES.history,
    inAlarm: () => true,
    readOnly: true,
  },
  ping: { args: none, feature: FEATURES.ping, inAlarm: () => true, readOnly: true },
}

function refusalOfWater({ stopAfterMl }, status) {
  if (stopAfterMl !== undefined) return badValue('stopAfterMl: cooling water is not measured')
  return unless(!isProgramRunning(status), 'in_program')
}

/** A test wants the condensate to itself, and only one valve is measured at a time. */
function refusalOfProductValve({ valve, open, stopAfterMl }, status) {
  if (!open) return unlessManual(status)
  return (
    unlessManual(status) ??
    unlessTakeoffFree(status) ??
    unless(!isUnderWayElsewhere(status.valveTest, valve), 'testing') ??
    unless(stopAfterMl === undefined || !isUnderWayElsewhere(status.measured, valve), 'measuring')
  )
}

/** The condition for what the run is waiting for, if anything. */
export const waitOf = ({ conditions }) => conditions?.find(({ kind }) => kind === 'wait')

export const controlOf = (name, args) => COMMANDS[name]?.control?.(args) ?? name

export const startsManualRun = (name, args, { state }) => state === 'idle' && Boolean(COMMANDS[name].startsRun?.(args))

/** Whether this controller knows the command at all. The app hides one that it does not. */
export function isOffered(name, { features = [] }) {
  const { feature } = COMMANDS[name]
  return feature === undefined || features.includes(feature)
}

/** `{args}` as the command's schema reads them, or `{refusal}`. */
export function readArgs(name, args) {
  if (!Object.hasOwn(COMMANDS, name)) return { refusal: { reason: 'unknown_command' } }
  const { data, error } = COMMANDS[name].args.safeParse(args ?? {})
  return error ? { refusal: badValue(problemIn(error)) } : { args: data }
}

/**
 * Why a controller with this status refuses the command, as `{reason, cause, …figures}`, or null. Leave arguments out
 * to ask whether a control is available at all.
 */
export function refusalOf(name, args, status) {
  const { inAlarm, refusal } = COMMANDS[name]
  if (!isOffered(name, status)) return { reason: 'unknown_command' }
  if (status.state === 'emergency' && !inAlarm?.(args)) return { reason: 'alarm_active' }
  const fitted = status.fitted ?? STANDARD_PARTS
  const settings = status.settings ?? DEFAULT_SETTINGS
  return refusal?.(args, { ...status, fitted, settings }) ?? null
}

/** `envelope` may hold `untilMs`, `bootId`, `sender` and `seq`. */
export function commandFrame({ id, name, args = {}, ...envelope }) {
  return { op: 'cmd', id, name, args, priority: name === EMERGENCY_STOP ? 'top' : 'normal', ...envelope }
}
