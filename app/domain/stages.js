import { programSchemas } from '../../protocol/programs.js'
import { isProgramRunning } from '../../protocol/refusals.js'
import { pauseNumberOf, pauseState, PROGRAM_MODES, TAKEOFF_STATES } from '../../protocol/states.js'

// For a controller that does not list its run's stages.
const USUAL_STAGES = {
  distillation: ['heating', 'collecting'],
  rectification: ['heating', 'stabilising', ...TAKEOFF_STATES],
}

const MOST_PAUSES_NAMED = 3

/** The program that is running, or null if it is unknown or unreadable. */
export function programOf({ mode, run }) {
  return PROGRAM_MODES.includes(mode) ? (programSchemas[mode].safeParse(run?.program).data ?? null) : null
}

/** Differs for every stage of every run. A mash's ramps share one state, so the pause is part of it. */
export const stageKeyOf = ({ mode, state, run }) => [run?.id, mode, state, run?.stageId, run?.pause].join('/')

/** As it is called within a sentence: "the body", "pause 2". */
export const stageName = state => (TAKEOFF_STATES.includes(state) ? `the ${state}` : state)

/** Which of a mash's steps it is at, from 0: a pause with its ramp, or the chilling after the last. −1 if unknown. */
export function mashStepOf({ state, run }, { pauses }) {
  return state === 'chilling' ? pauses.length : (pauseNumberOf(state) ?? run?.pause ?? 0) - 1
}

/** The temperature that a tun is being brought to or held at, or null. */
export function mashTargetC(status) {
  const program = status.mode === 'mashing' && isProgramRunning(status) && programOf(status)
  if (!program) return status.pid?.on ? status.pid.targetC : null
  return status.state === 'chilling' ? program.chillC : (program.pauses[mashStepOf(status, program)]?.tempC ?? null)
}

function mashStages(status) {
  const program = programOf(status)
  if (!program) return null
  const nameOf = program.pauses.length > MOST_PAUSES_NAMED ? String : pauseState
  const pauses = program.pauses.map((_, index) => nameOf(index + 1))
  return { names: [...pauses, 'chilling'], index: mashStepOf(status, program) }
}

/** The running program's stages as `{names, index}`, or null. */
export function listStages(status) {
  if (!isProgramRunning(status)) return null
  if (status.mode === 'mashing') return mashStages(status)
  const names = status.run?.stages.length > 0 ? status.run.stages : USUAL_STAGES[status.mode]
  return { names, index: names.indexOf(status.state) }
}
