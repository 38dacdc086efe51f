import { COMMANDS, controlOf, EMERGENCY_STOP, waitOf } from '../../../protocol/commands.js'
import { ACK_WAIT_MS, COMMAND_TRIES } from '../../../protocol/timing.js'

export function judgeCommands({ firmware, events, promised, count }) {
  const mustActOnce = promised('nothing acts twice')
  const mustBeInTime = promised('nothing acts late')
  const mustKeepOrder = promised('nothing undoes a newer command')
  const mustAnswerItsOwn = promised('no answer lands on a later wait')
  const isCoreOnly = firmware === 'core-only'
  const sent = new Map()
  const carriedOutBy = new Map()
  const newestSeqs = new Map()
  const waitBegunAt = new Map()
  let lastRelayedAt

  events.on('phoneSent', text => {
    const frame = JSON.parse(text)
    if (frame.op !== 'cmd' || frame.name === EMERGENCY_STOP || COMMANDS[frame.name].readOnly) return
    if (!sent.has(frame.id)) sent.set(frame.id, { ...frame, sentAt: performance.now(), tries: 0 })
    const command = sent.get(frame.id)
    command.tries += 1
    mustBeInTime(command.tries <= COMMAND_TRIES, `${frame.name} was tried ${command.tries} times`)
  })

  events.on('controllerReceived', (text, relayedAt) => (lastRelayedAt = relayedAt))

  events.on('report', truth => {
    const wait = waitOf(truth)
    if (wait && !waitBegunAt.has(wait.id)) waitBegunAt.set(wait.id, performance.now())
  })

  function judgeRepeat({ id, name, machine }) {
    // Core-only firmware cannot tell that a command was meant for the time before it restarted.
    const isExcused = isCoreOnly && name !== EMERGENCY_STOP && carriedOutBy.get(id) !== machine
    mustActOnce(!carriedOutBy.has(id) || isExcused, `${name} was carried out again`)
    carriedOutBy.set(id, machine)
  }

  function judgeTime({ name, sentAt }) {
    // For core-only firmware, the server is the last that can refuse it.
    const tookMs = (isCoreOnly ? lastRelayedAt : performance.now()) - sentAt
    mustBeInTime(tookMs < ACK_WAIT_MS * COMMAND_TRIES, `${name} acted after ${Math.round(tookMs)} ms`)
  }

  function judgeOrder({ name, args, sender, seq }) {
    const control = `${sender}/${controlOf(name, args)}`
    mustKeepOrder(seq >= (newestSeqs.get(control) ?? 0), `${name} acted after a newer one`)
    newestSeqs.set(control, seq)
  }

  function judgeAnswer({ name, args, sentAt }, before) {
    const waitId = waitOf(before)?.id
    const present = { waitId, jar: before.run?.jar, stageId: before.run?.stageId }
    for (const [field, value] of Object.entries(present)) {
      mustAnswerItsOwn((args[field] ?? value) === value, `${name} was meant for another ${field}`)
    }
    if (name === 'continue_run') mustAnswerItsOwn(waitBegunAt.get(waitId) <= sentAt, `${name} was sent before its wait`)
  }

  events.on('carriedOut', act => {
    count(act.name)
    judgeRepeat(act)
    const command = sent.get(act.id)
    if (command) judgeTime(command)
    if (!command || isCoreOnly) return
    judgeOrder(command)
    if (['continue_run', 'next_jar', 'next_stage'].includes(act.name)) judgeAnswer(command, act.before)
  })
}
