import { controlOf } from '../../protocol/commands.js'
import { isRunning } from '../../protocol/states.js'
import { PID_OFF } from '../domain/fullStatus.js'

const REMEMBERED_IDS = 50

/**
 * The PID of a controller that does not report it, or null if this device cannot know. It knows what it set itself,
 * for as long as it has heard everything since and nobody else has given a command.
 */
export function createKnownPid() {
  let pid = null
  let wasIdle = false
  let hasJustAsked = false
  let ownIds = []

  const forget = () => (pid = null)

  return {
    forget,

    /** PID cannot be on outside a manual run or a mash. */
    during({ mode, state }) {
      if (state === 'manual') return pid
      return mode === 'mashing' && isRunning(state) ? null : PID_OFF
    },

    onStatus({ state }, { isAsking }) {
      if (state !== 'manual') pid = PID_OFF
      else if (wasIdle && !isAsking && !hasJustAsked) forget()
      wasIdle = state !== 'manual'
      hasJustAsked = false
    },

    /** Every phone hears every ack. */
    onAck(id) {
      if (!ownIds.includes(id)) forget()
    },

    onCommand({ id, name, args, status, reason }) {
      if (status === 'pending') ownIds = [id, ...ownIds].slice(0, REMEMBERED_IDS)
      if (status === 'acked') hasJustAsked = true
      if (controlOf(name, args) !== 'heater' || !ownIds.includes(id)) return
      if (status === 'acked') pid = name === 'set_pid' ? { ...PID_OFF, ...args } : PID_OFF
      else if (status === 'cancelled' || reason === 'no_answer') {
        // It may yet act, behind a later one. Its ack is then as much news as someone else's.
        ownIds = ownIds.filter(ownId => ownId !== id)
        forget()
      }
    },
  }
}
