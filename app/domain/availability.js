import { refusalOf } from '../../protocol/commands.js'
import { describeRefusal } from '../../protocol/wording/index.js'

/** Why no command can be sent, or null. */
export function whyUnreachable({ live, stopWaiting, connection }) {
  if (stopWaiting) return 'Unavailable until the emergency stop is delivered.'
  if (live) return null
  return connection === 'connecting' ? 'Waiting for the controller.' : 'Unavailable while the controller is offline.'
}

/** Why this command cannot be used now, or null. `args` need hold only what is known already, such as the valve. */
export function whyUnavailable(snapshot, name, args = {}) {
  const unreachable = whyUnreachable(snapshot)
  if (unreachable) return unreachable
  const refusal = refusalOf(name, args, snapshot.status)
  return refusal && `Unavailable: ${describeRefusal(refusal, snapshot.settings)}.`
}
