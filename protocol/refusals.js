import { z } from 'zod'
import { conflictsWithSettings } from './conflicts.js'
import { partOf, PRODUCT_VALVES } from './equipment.js'
import { amount, extra, label, problemIn, sentence } from './fields.js'
import { highestTargetC, partsNeededBy, programSchemas } from './programs.js'
import { isRunning, PROGRAM_MODES } from './states.js'

/** Why a command is refused. `cause` is finer than `reason`, and the rest are its figures. */
export const refusalSchema = z.object({
  reason: label.catch('not_now'),
  cause: extra(label),
  detail: extra(sentence),
  missing: extra(z.array(label)),
  problem: extra(sentence),
  targetC: extra(z.number()),
  limitC: extra(z.number()),
  limitMlH: extra(amount),
})

// The checks that the table of commands is made of. Each gives a refusal, or null.

export const unless = (allowed, cause) => (allowed ? null : { reason: 'not_now', cause })

export const badValue = problem => ({ reason: 'out_of_range', cause: 'bad_value', problem })

export const isProgramRunning = ({ mode, state }) => isRunning(state) && PROGRAM_MODES.includes(mode)

export const unlessRunning = ({ state }) => unless(isRunning(state), 'no_run')

export const unlessProgram = status => unless(isProgramRunning(status), 'no_program')

export const unlessIdleOrRunning = ({ state }) => unless(state === 'idle' || isRunning(state), 'run_ended')

export const unlessManual = status => unlessIdleOrRunning(status) ?? unless(!isProgramRunning(status), 'in_program')

/** `seen` names what the user was looking at, if the sender says. */
export const unlessSame = (seen, present) => unless(seen === undefined || seen === present, 'moved_on')

export const unlessSameStage = ({ from, stageId }, { state, run }) =>
  unlessSame(from, state) ?? unlessSame(stageId, run?.stageId)

export function unlessFitted(parts, { fitted }) {
  const missing = parts.filter(part => part !== undefined && !fitted.includes(part))
  return missing.length > 0 ? { reason: 'not_fitted', missing } : null
}

export const unlessValveFitted = (valve, status) => unlessFitted([partOf(valve, status.settings)], status)

export function unlessBelowLimit(targetC, { boilerMaxC: limitC }) {
  return targetC >= limitC ? { reason: 'out_of_range', cause: 'boiler_limit', targetC, limitC } : null
}

export function unlessValvePasses(name, args, settings) {
  const tooFast = conflictsWithSettings(name, args, settings).some(({ kind }) => kind === 'valve_flow')
  return tooFast ? { reason: 'out_of_range', cause: 'valve_flow', limitMlH: settings.valveFlowMlH } : null
}

/** With no `program`, only whether the equipment suits the mode. */
export function unlessProgramFits(mode, program, status) {
  const { settings, boilingPoint } = status
  const notFitted = unlessFitted(partsNeededBy(mode, program, settings), status)
  if (notFitted || !program) return notFitted
  const { error } = programSchemas[mode].safeParse(program)
  if (error) return badValue(problemIn(error))
  return (
    unlessBelowLimit(highestTargetC(mode, program, boilingPoint?.waterC), settings) ??
    unlessValvePasses('start_run', { mode, program }, settings)
  )
}

/** Whatever has shut the product valves must be dealt with first, so that no switch is on over a shut valve. */
export const unlessTakeoffFree = ({ run, cutoff }) =>
  unless(!run?.waitingFor, 'waiting') ?? unless(!run?.held, 'held') ?? unless(!cutoff?.tripped, 'cutoff_tripped')

function targetInForceC(status) {
  const { mode, run, pid, boilingPoint } = status
  if (!isProgramRunning(status)) return pid?.on ? pid.targetC : undefined
  const program = programSchemas[mode].safeParse(run?.program).data
  return program && highestTargetC(mode, program, boilingPoint?.waterC)
}

/** New settings must leave the run able to reach its end. */
export function unlessRunAllows(changes, status) {
  if (!isRunning(status.state)) return null
  const settings = { ...status.settings, ...changes }
  const isLimitLowered = settings.boilerMaxC < status.settings.boilerMaxC
  const workingValves = PRODUCT_VALVES.filter(valve => !unlessValveFitted(valve, status))
  const theirNewParts = new Set(workingValves.map(valve => partOf(valve, settings)))
  return (
    (isLimitLowered ? unlessBelowLimit(targetInForceC(status), settings) : null) ??
    unlessFitted([...theirNewParts], status)
  )
}
