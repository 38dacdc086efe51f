import { isRunning, PROGRAM_MODES } from '../../protocol/states.js'

/** Why no command can be sent, or null. */
export function whyUnreachable({ live, stopWaiting, connection }) {
  if (stopWaiting) return 'Unavailable until the emergency stop is delivered.'
  if (live) return null
  return connection === 'connecting' ? 'Waiting for the controller.' : 'Unavailable while the controller is offline.'
}

/** Why a manual control (`power`, `pid`, `rate`, `valve` or `cooling`) cannot be used now, or null. */
export function whyUnavailable(snapshot, control) {
  const unreachable = whyUnreachable(snapshot)
  if (unreachable) return unreachable
  const { mode, state } = snapshot.status
  if (state === 'emergency') return control === 'cooling' ? null : 'Unavailable until the alarm is reset.'
  if (state === 'idle') return null
  if (!isRunning(state)) return 'Unavailable until the last run is cleared with Done.'
  if (!PROGRAM_MODES.includes(mode) || isAdjustable(snapshot.status, control)) return null
  return 'The running program controls this.'
}

/** Whether a running program lets the user change this setpoint. */
export function isAdjustable({ mode, state }, control) {
  if (control === 'power') return mode !== 'mashing'
  return control === 'rate' && ['heads', 'body', 'tails'].includes(state)
}

/** Why a program cannot be started now, or null. */
export function whyCannotStart(snapshot) {
  const unreachable = whyUnreachable(snapshot)
  if (unreachable || snapshot.status.state === 'idle') return unreachable
  if (!isRunning(snapshot.status.state)) return whyUnavailable(snapshot, 'power')
  return 'A run is already in progress. Stop it before you start another.'
}
