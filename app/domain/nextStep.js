import { isRunning, pauseNumberOf } from '../../protocol/states.js'
import { formatPower, formatSpan, formatTemperature, formatVolume } from '../../protocol/wording/format.js'
import { describe } from '../../protocol/wording/index.js'
import { SENSOR_NAMES } from '../../protocol/wording/names.js'
import { programOf } from './stages.js'
import { equipmentOf } from './still.js'

const BY_STATE = new Map([
  ['idle', 'Start a run, or work by hand in Manual.'],
  ['manual', 'You are in control. The alarm limits still apply.'],
  ['finished', 'The run is complete.'],
  ['stopped', 'The run was stopped.'],
  ['emergency', 'The alarm must be reset before a new run.'],
])

function inDistillation({ state }, { endBoilerC }) {
  if (state === 'heating') return 'Collecting begins when the wash boils.'
  return state === 'collecting' ? `Ends when the boiler reaches ${formatTemperature(endBoilerC)}.` : null
}

function inRectification({ state, run }, { headsMl }) {
  const heads = `${formatVolume(headsMl)} of heads`
  if (state === 'heating') return 'Stabilising begins when vapour reaches the column.'
  if (state === 'stabilising') return `Valves shut while the column settles. Then ${heads}.`
  if (state === 'heads') return `The body begins after ${heads}.`
  if (run.takeoffPaused)
    return `Take-off is paused until the column cools back to ${formatTemperature(run.referenceC)}.`
  if (state === 'body') return 'Tails begin when the boiler is nearly spent.'
  return state === 'tails' ? 'Ends when the boiler is spent.' : null
}

function inMashing({ state, run }, { pauses, chillC }) {
  if (state === 'chilling') return `Ends when the mash has cooled to ${formatTemperature(chillC)}.`
  const number = pauseNumberOf(state) ?? run.pause
  const pause = pauses[number - 1]
  if (!pause) return null
  const target = formatTemperature(pause.tempC)
  const which = `${number} of ${pauses.length}`
  if (state === 'heating')
    return `Bringing the mash to ${target} for a hold of ${formatSpan(pause.holdMin * 60)} (${which}).`
  const next = pauses[number]
  const then = next
    ? `${next.tempC < pause.tempC ? 'chilling' : 'heating'} to ${formatTemperature(next.tempC)}`
    : `chilling to ${formatTemperature(chillC)}`
  return `Holding ${target} (${which}). Then ${then}.`
}

const BY_MODE = { distillation: inDistillation, rectification: inRectification, mashing: inMashing }

export const describeGoal = ({ targetC, sensor }) =>
  `${SENSOR_NAMES[sensor]?.toLowerCase() ?? 'probe'} at ${formatTemperature(targetC)}`

/** Who sets the power in a manual run, unless it is plainly the user. */
function describePid({ pid, status, temperatures }) {
  if (status.state !== 'manual' || pid?.on === false) return null
  if (!pid) return 'Whether PID is on is unknown.'
  // A tun's drawing has the probe, the target and the power in large figures.
  if (equipmentOf(status) === 'tun') return `PID holds the ${describeGoal(pid)}.`
  const now = formatTemperature(temperatures[pid.sensor])
  return `PID holds the ${describeGoal(pid)}: now ${now}, heater ${formatPower(status.powerPct)}.`
}

export function describeTimeLeft({ state, run }) {
  if (!(run?.stageLeftS > 0) || run.waitingFor) return null
  const isTimed = state === 'stabilising' || pauseNumberOf(state) !== null
  return `${isTimed ? '' : 'About '}${formatSpan(run.stageLeftS)} left`
}

function describeEnding({ state, run }) {
  if (state === 'stopped' && run?.endReason === 'connection_lost') {
    return run.endCause ? 'The heater stays off until you say otherwise.' : 'The run was cut short by a restart.'
  }
  return run?.missedAim && state !== 'emergency' ? 'The run missed its aim.' : BY_STATE.get(state)
}

/** What happens next: as the controller says, or else as far as the program tells. Null if unknown. */
export function describeNextStep(snapshot) {
  const { status, settings, live } = snapshot
  const { mode, state, run } = status
  if (!isRunning(state)) return describeEnding(status)
  if (!live) return 'This is what it was last doing. It may still be running.'

  const pid = describePid(snapshot)
  const next = run?.next && describe(run.next, settings)
  if (pid) return next && run.next.code !== 'by_hand' ? `${pid} ${next}` : pid
  if (next) return next
  const program = programOf(status)
  return program ? BY_MODE[mode](status, program) : (BY_STATE.get(state) ?? null)
}

/** Why the present stage began, or the run ended, if the controller says. */
export function describeCause({ state, run, settings }) {
  const cause = isRunning(state) ? run?.cause : run?.endCause
  return cause && cause.code !== 'started' ? describe(cause, settings) : null
}
