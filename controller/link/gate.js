import QuickLRU from 'quick-lru'
import { controlOf, EMERGENCY_STOP, readArgs, waitOf } from '../../protocol/commands.js'
import { EXPIRES_AFTER_MS } from '../../protocol/timing.js'

const REMEMBERED_IDS = 2000
const REMEMBERED_SENDERS = 200
const SAVED_IDS = 50

const ANY_CONTROL = Symbol('any control')
const EXPIRED = { reason: 'expired' }
const MOVED_ON = { reason: 'not_now', cause: 'moved_on' }

/** After a restart, a repeat of one of these would stop the resumed run or answer a later wait. */
const SAVED_COMMANDS = ['stop_run', 'continue_run', 'next_jar']

function addSavedId(ids, id) {
  // Dropping the oldest one at a time would move, and so write again, all the others.
  if (ids.push(id) > 2 * SAVED_IDS) ids.splice(0, SAVED_IDS)
}

function acknowledged(ids) {
  const answers = new QuickLRU({ maxSize: REMEMBERED_IDS })
  for (const id of ids) answers.set(id, null)
  return answers
}

/** Lets each command through to `carryOut(name, args, id)` at most once, and never late. `saved` outlasts a restart. */
export function createGate({ bootId, upMs, carryOut, saved = { stopIds: [], otherIds: [] } }) {
  // Stops have a list of their own, so that no burst makes an old one act again after a reset.
  const stops = acknowledged(saved.stopIds)
  const answers = acknowledged(saved.otherIds)
  const senders = new QuickLRU({ maxSize: REMEMBERED_SENDERS })
  let wait = null

  const latestSeq = (sender, control) => senders.get(sender)?.get(control) ?? -Infinity

  function remember({ sender, seq }, control) {
    if (sender === undefined || seq === undefined) return
    const latest = senders.get(sender) ?? new Map()
    senders.set(sender, latest.set(control, Math.max(seq, latestSeq(sender, control))))
  }

  function stop(command) {
    const { id } = command
    remember(command, ANY_CONTROL)
    if (stops.has(id)) return null
    if (id !== undefined) {
      stops.set(id, null)
      addSavedId(saved.stopIds, id)
    }
    carryOut(EMERGENCY_STOP, readArgs(EMERGENCY_STOP, command.args).args, id)
    return null
  }

  /** An answer that names no wait or jar is for the wait that stood when it was sent, which its deadline tells. */
  function isOlderThanWait({ untilMs }, { waitId, jar }) {
    return wait !== null && (waitId ?? jar) === undefined && untilMs - EXPIRES_AFTER_MS < wait.beganAtMs
  }

  function judge(command) {
    const { id, name, sender, seq } = command
    const { args, refusal: badCommand } = readArgs(name, command.args)
    if (badCommand?.reason === 'unknown_command') return badCommand
    if (upMs() > command.untilMs || (command.bootId ?? bootId) !== bootId) return EXPIRED
    if (badCommand) return badCommand

    const control = controlOf(name, args)
    if (seq < Math.max(latestSeq(sender, ANY_CONTROL), latestSeq(sender, control))) return EXPIRED
    if (control === 'wait' && isOlderThanWait(command, args)) return MOVED_ON
    remember(command, name === 'stop_run' ? ANY_CONTROL : control)
    const refusal = carryOut(name, args, id)
    if (!refusal && SAVED_COMMANDS.includes(name)) addSavedId(saved.otherIds, id)
    return refusal
  }

  return {
    saved,

    /** Takes each status before it is sent. */
    follow(status) {
      const id = waitOf(status)?.id
      if (id !== wait?.id) wait = id === undefined ? null : { id, beganAtMs: upMs() }
    },

    /** Gives the command's refusal, or null. `refusal` is one that has been decided already, if the command is new. */
    admit(command, refusal) {
      if (command.name === EMERGENCY_STOP) return stop(command)
      if (!answers.has(command.id)) answers.set(command.id, refusal ?? judge(command))
      return answers.get(command.id)
    },
  }
}
