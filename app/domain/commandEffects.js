import isEqual from 'fast-deep-equal'
import { waitOf } from '../../protocol/commands.js'
import { isRunning } from '../../protocol/states.js'

// After this long, a command may have acted and been undone, so a status no longer shows that it failed.
const TELLING_MS = 5 * 60000

const includesAll = (whole, part) => Object.entries(part).every(([field, value]) => isEqual(whole[field], value))
const hasGoneOn = ({ state }) => isRunning(state) || state === 'finished'

/** Where the run stands. A command that is sent now is meant for this. */
export const situationOf = status => ({
  state: status.state,
  runId: status.run?.id ?? null,
  stageId: status.run?.stageId ?? null,
  jar: status.run?.jar ?? null,
  isJarEmpty: status.run?.jars.find(({ number }) => number === status.run.jar)?.ml === 0,
  waitId: waitOf(status)?.id ?? null,
})

function showsPower({ pct }, { mode, pid, powerPct, powerLimitPct, run }) {
  if (mode === 'mashing') return powerLimitPct === null ? null : powerLimitPct === pct
  if (!pid?.on && powerPct === pct) return true
  // A wait can hold the heater off, whatever its power is set to.
  return run?.waitingFor ? null : false
}

/** Whether a status shows each command's effect, or null if it cannot tell. */
const EFFECTS = {
  reset_alarm: (args, { state }) => state !== 'emergency',
  start_run: ({ runId, mode }, status) => status.mode === mode && (status.run?.id ?? runId) === runId,
  stop_run: (args, { run }, { situation }) => run?.endReason === 'user_stop' && run.id === situation.runId,
  clear_run: (args, { state }) => state === 'idle',
  next_stage: (args, status, { situation }) =>
    hasGoneOn(status) && (status.state !== situation.state || situationOf(status).stageId !== situation.stageId),
  set_power: showsPower,
  set_pid: (args, { pid }) => pid && includesAll(pid, args),
  set_rate: ({ mlH }, { rateMlH }) => rateMlH === mlH,
  set_valve: ({ valve, open, stopAfterMl }, { valves, measured }, { id }) =>
    stopAfterMl ? measured?.id === id : valves[valve] === open,
  test_valve: (args, { valveTest }, { id }) => valveTest?.id === id,
  set_settings: (args, { settings }) => settings && includesAll(settings, args),
  hold_takeoff: ({ on }, { run }) => run?.held === on,
  set_program: ({ program }, { run }) => isEqual(run?.program, program),
  take_over: (args, { mode, run }, { situation }) => mode === 'manual' && run?.id === situation.runId,
  // A second power cut leaves the run looking as it did.
  resume_run: (args, status, { situation }) => (hasGoneOn(status) && status.run?.id === situation.runId) || null,
  continue_run: (args, status, { situation }) => hasGoneOn(status) && situationOf(status).waitId !== situation.waitId,
  // An empty jar keeps its number.
  next_jar: (args, { run }, { situation }) => run?.jar > situation.jar || (situation.isJarEmpty ? null : false),
  set_fraction: ({ jar, fraction }, { run }) => run?.jars.find(({ number }) => number === jar)?.fraction === fraction,
  set_jar_size: ({ ml }, { run }) => (run?.jarMl ?? null) === ml,
  set_reference: ({ on = true }, { run }) => (on ? null : run?.referenceC === null),
  set_cutoff: ({ deltaC, boilerC }, { cutoff }) =>
    (cutoff?.deltaC ?? null) === (deltaC ?? null) && (cutoff?.boilerC ?? null) === (boilerC ?? null),
  set_alert: ({ probe, tempC }, { alerts }) => (alerts.find(alert => alert.probe === probe)?.tempC ?? null) === tempC,
  dismiss: ({ conditionId }, { conditions }) => conditions.every(({ id }) => id !== conditionId),
}

/**
 * What a status in the full form says of a command that got no answer: `done`, `failed`, or `unknown` if it does not
 * show such things or the run has moved on. Its `settings` must be null unless the controller reported them.
 */
export function verdictOn(command, status) {
  const { name, args, sentAt, situation } = command
  const isShown = EFFECTS[name]?.(args, status, command) ?? null
  if (isShown) return 'done'
  const now = situationOf(status)
  if (name === 'stop_run') return isRunning(now.state) && now.runId === situation.runId ? 'failed' : 'unknown'
  const hasFailed = isShown === false && isEqual(now, situation) && Date.now() - sentAt < TELLING_MS
  return hasFailed ? 'failed' : 'unknown'
}
