import debounce from 'lodash.debounce'
import { commandFrame, controlOf } from '../../protocol/commands.js'
import { ACK_WAIT_MS, COMMAND_TRIES, EXPIRES_AFTER_MS } from '../../protocol/timing.js'

/** From the tap until the app gives up. */
export const LIFETIME_MS = ACK_WAIT_MS * COMMAND_TRIES
const SETTLE_MS = 250

// After these, an earlier command that was still being retried could switch something on again.
const ENDS_EARLIER = ['stop_run', 'clear_run', 'reset_alarm']

/**
 * Delivers ordinary commands, one at a time for each control. `send` resolves to `{status, reason}`, where `status`
 * is `acked`, `failed` or `cancelled`; `onCommand` gets those too, after `pending`. `whyBlocked()` gives the reason why
 * nothing may be sent now, if there is one.
 */
export function createDelivery({ link, clock, freshness, nextEnvelope, whyBlocked, onChange, onCommand }) {
  const byControl = new Map()

  const all = () => [...byControl.values()]
  const waitedMs = command => clock.steady() - command.tappedAt.steady

  function report({ frame: { id, name, args }, sentAt }, outcome) {
    onCommand({ id, name, args, sentAt, ...outcome })
  }

  function settle(command, outcome) {
    byControl.delete(command.control)
    clearTimeout(command.timer)
    command.debounced?.cancel()
    report(command, outcome)
    command.resolve(outcome)
    onChange()
  }

  const fail = (command, reason) => settle(command, { status: 'failed', reason })

  /** A retry keeps the first try's deadline at the controller. One at the server holds only for its socket. */
  function transmit(command, leftMs) {
    const { untilMs, bootId, relayByMs } = freshness.expiry(leftMs)
    if (command.lastTry === 0) Object.assign(command.frame, { untilMs, bootId })
    link.send({ ...command.frame, relayByMs })
  }

  /** Does whatever is due. Timers may fire late or not at all, so the clocks decide. */
  function advance(command) {
    const dueTry = 1 + Math.floor(waitedMs(command) / ACK_WAIT_MS)
    if (dueTry > COMMAND_TRIES) return fail(command, command.lastTry > 0 ? 'no_answer' : 'offline')

    const leftMs = EXPIRES_AFTER_MS - (clock.now() - command.tappedAt.now)
    if (command.lastTry < dueTry && leftMs > 0 && link.isUp()) {
      transmit(command, leftMs)
      command.lastTry = dueTry
    }
    clearTimeout(command.timer)
    command.timer = setTimeout(() => onTimeout(command), Math.ceil(dueTry * ACK_WAIT_MS - waitedMs(command)))
  }

  function onTimeout(command) {
    link.reconnectIfQuiet(LIFETIME_MS)
    advance(command)
  }

  function begin(command) {
    command.debounced = null
    const reason = whyBlocked()
    if (reason) return fail(command, reason)
    report(command, { status: 'pending' })
    advance(command)
  }

  function cancelAll() {
    for (const command of all()) settle(command, { status: 'cancelled' })
  }

  return {
    /** With `debounced`, it waits for a slider or stepper to come to rest. */
    send(name, args = {}, { debounced } = {}) {
      const control = controlOf(name, args)
      if (ENDS_EARLIER.includes(name)) cancelAll()
      else if (byControl.has(control)) settle(byControl.get(control), { status: 'cancelled' })

      return new Promise(resolve => {
        const frame = commandFrame({ ...nextEnvelope(), name, args })
        const tappedAt = { now: clock.now(), steady: clock.steady() }
        const command = { control, frame, resolve, tappedAt, sentAt: Date.now(), lastTry: 0 }
        byControl.set(control, command)
        if (debounced) {
          command.debounced = debounce(begin, SETTLE_MS)
          command.debounced(command)
        } else begin(command)
        onChange()
      })
    },

    answer({ op, id, ...refusal }) {
      const command = all().find(({ frame }) => frame.id === id)
      if (!command) return
      // A controller that has restarted since the first try cannot know whether that acted.
      const hasRestarted = command.frame.bootId !== undefined && command.frame.bootId !== freshness.bootId()
      if (op === 'ack') settle(command, { status: 'acked' })
      else if (refusal.reason === 'expired' && hasRestarted) fail(command, 'no_answer')
      else settle(command, { status: 'failed', ...refusal })
    },

    /** Sends the tries that are due, and gives up on what is overdue. */
    catchUp() {
      for (const command of all()) {
        if (!command.debounced) advance(command)
        else if (waitedMs(command) >= SETTLE_MS) command.debounced.flush()
      }
    },

    cancelAll,

    /** The commands that await their answers, by control. */
    pending: () => Object.fromEntries(all().map(({ control, frame: { name, args } }) => [control, { name, args }])),
  }
}
