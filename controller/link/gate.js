import QuickLRU from 'quick-lru'
import { COMMAND_ARGS, controlOf, EMERGENCY_STOP } from '../../protocol/commands.js'

const REMEMBERED_IDS = 2000
const REMEMBERED_SENDERS = 200

const ANY_CONTROL = Symbol('any control')

/**
 * Lets each command through to `carryOut(name, args, id)` at most once, and never late. The function that it returns
 * gives a command's refusal, or null.
 */
export function createGate({ bootId, upMs, carryOut }) {
  // Stops have a memory of their own, so that no burst makes an old one act again after a reset.
  const stops = new QuickLRU({ maxSize: REMEMBERED_IDS })
  const answers = new QuickLRU({ maxSize: REMEMBERED_IDS })
  const senders = new QuickLRU({ maxSize: REMEMBERED_SENDERS })

  const latestSeq = (sender, control) => senders.get(sender)?.get(control) ?? -Infinity

  function remember({ sender, seq }, control) {
    if (sender === undefined || seq === undefined) return
    const latest = senders.get(sender) ?? new Map()
    senders.set(sender, latest.set(control, Math.max(seq, latestSeq(sender, control))))
  }

  function stop(command) {
    remember(command, ANY_CONTROL)
    if (!stops.has(command.id)) carryOut(EMERGENCY_STOP, {}, command.id)
    if (command.id !== undefined) stops.set(command.id, true)
    return null
  }

  function judge(command) {
    const { id, name, sender, seq } = command
    if (!Object.hasOwn(COMMAND_ARGS, name)) return { reason: 'unknown_command' }
    if (upMs() > command.untilMs || (command.bootId ?? bootId) !== bootId) return { reason: 'expired' }
    const { success, data: args } = COMMAND_ARGS[name].safeParse(command.args ?? {})
    if (!success) return { reason: 'out_of_range' }
    if (name === 'get_history') return carryOut(name, args, id)

    const control = controlOf(name, args)
    if (seq < Math.max(latestSeq(sender, ANY_CONTROL), latestSeq(sender, control))) return { reason: 'expired' }
    remember(command, name === 'stop_run' ? ANY_CONTROL : control)
    return carryOut(name, args, id)
  }

  return function admit(command) {
    if (command.name === EMERGENCY_STOP) return stop(command)
    // Reading the log changes nothing, and a repeat means that the page was lost.
    if (command.name === 'get_history') return judge(command)
    if (!answers.has(command.id)) answers.set(command.id, judge(command))
    return answers.get(command.id)
  }
}
