import debounce from 'lodash.debounce'
import { commandFrame, controlOf } from '../../protocol/commands.js'
import { ACK_WAIT_MS, COMMAND_TRIES } from '../../protocol/timing.js'

const LIFETIME_MS = ACK_WAIT_MS * COMMAND_TRIES
// The controller stops accepting a command this long before the app gives up on it.
const EXPIRY_MARGIN_MS = 500
const SETTLE_MS = 250

// After these, an earlier command that was still being retried could switch something on again.
const ENDS_EARLIER = ['stop_run', 'clear_run', 'reset_alarm']

/**
 * Delivers ordinary commands, one at a time for each control. `send` resolves to `{status, reason}`, where `status`
 * is `acked`, `failed` or `cancelled`. `whyBlocked()` gives the reason why nothing may be sent now, if there is one.
 */
export function createDelivery({ link, clock, freshness, nextEnvelope, whyBlocked, onChange, onCommand }) {
  const byControl = new Map()

  function report({ name, args, frame, sentAt }, outcome) {
    onCommand({ id: frame.id, name, args, sentAt, ...outcome })
  }

  function settle(command, outcome) {
    byControl.delete(command.control)
    clearTimeout(command.timer)
    command.debounced?.cancel()
    if (outcome.status !== 'cancelled') report(command, outcome)
    command.resolve(outcome)
    onChange()
  }

  const fail = (command, reason) => settle(command, { status: 'failed', reason })

  /** Sends the try that is due, if the socket allows. Timers fire late after sleep, so the clock has the last word. */
  function transmit(command) {
    const inTime = clock.now() - command.queuedAt < LIFETIME_MS
    if (command.due && inTime && link.send(command.frame)) command.due = false
  }

  function attempt(command, triesLeft) {
    if (triesLeft === 0) return fail(command, 'no_answer')
    command.due = true
    command.timer = setTimeout(() => {
      link.reconnectIfQuiet(LIFETIME_MS)
      attempt(command, triesLeft - 1)
    }, ACK_WAIT_MS)
    return transmit(command)
  }

  function begin(command) {
    const reason = whyBlocked()
    if (reason) return fail(command, reason)
    Object.assign(command.frame, freshness.expiry(LIFETIME_MS - EXPIRY_MARGIN_MS))
    report(command, { status: 'pending' })
    return attempt(command, COMMAND_TRIES)
  }

  function cancelAll() {
    for (const command of [...byControl.values()]) settle(command, { status: 'cancelled' })
  }

  return {
    /** With `debounced`, it waits for a slider or stepper to come to rest. */
    send(name, args = {}, { debounced } = {}) {
      const control = controlOf(name, args)
      if (ENDS_EARLIER.includes(name)) cancelAll()
      else if (byControl.has(control)) settle(byControl.get(control), { status: 'cancelled' })

      return new Promise(resolve => {
        const frame = commandFrame({ ...nextEnvelope(), name, args })
        const command = { control, name, args, frame, resolve, queuedAt: clock.now(), sentAt: Date.now() }
        byControl.set(control, command)
        if (debounced) {
          command.debounced = debounce(begin, SETTLE_MS)
          command.debounced(command)
        } else begin(command)
        onChange()
      })
    },

    answer({ op, id, ...refusal }) {
      const command = [...byControl.values()].find(({ frame }) => frame.id === id)
      if (command) settle(command, op === 'ack' ? { status: 'acked' } : { status: 'failed', ...refusal })
    },

    /** For when the socket is back: sends the tries that it could not take. */
    resume: () => [...byControl.values()].forEach(transmit),

    cancelAll,

    /** The commands that are not yet confirmed, by control. */
    pending: () => Object.fromEntries([...byControl].map(([control, { name, args }]) => [control, { name, args }])),
  }
}
