import { randomUUID } from 'node:crypto'
import { FEATURES } from '../protocol/status.js'
import { STATUS_EVERY_S } from '../protocol/timing.js'
import { createGate } from './link/gate.js'
import { createRunLog } from './memory/runLog.js'
import { createCommands } from './rules/commands.js'
import { createMachine } from './rules/machine.js'
import { report } from './rules/report.js'

/** Changes are saved before they are told. Between them, the run's progress is saved this often, in real time. */
const SAVE_EVERY_MS = 1000

/**
 * The controller from power-on to power-off: the rules, their log, and the messages in and out.
 * `calendarMs()` is only ever reported. `onRunStart(status)` comes before a new run first reads its sensors.
 */
export function bootFirmware({ hardware, memory, calendarMs, send, say, onRunStart }) {
  const bootId = randomUUID()
  const bootedAtMs = performance.now()
  const upMs = () => Math.round(performance.now() - bootedAtMs)

  const saved = memory.read('state')
  const machine = createMachine(hardware, saved?.machine)
  const log = createRunLog({ memory, say, kept: saved?.log })
  const applyRules = createCommands(machine)
  let savedAtMs = 0
  let sinceTimedS = 0

  const features = Object.values(FEATURES)
  const status = () => ({ op: 'status', t: calendarMs(), ...report(machine), upMs: upMs(), bootId, features })
  const sendStatus = () => send(status())

  function save() {
    memory.write('state', { machine: machine.kept, log: log.kept })
    savedAtMs = upMs()
  }

  /** Steps the rules, then logs, saves and tells what changed. Returns whether anything did. */
  function step(dtS) {
    machine.step(dtS)
    const now = report(machine)
    const events = machine.takeEvents()
    log.record(now, events)
    if (events.length > 0 || (machine.stage() && upMs() - savedAtMs >= SAVE_EVERY_MS)) save()

    for (const event of events) {
      if (event.type === 'alarm') send({ op: 'alarm', kind: now.alarm, probe: now.alarmProbe ?? undefined })
      send({ op: 'event', ...event })
    }
    return events.length > 0
  }

  function sendHistory(args, id) {
    if (args.runId === undefined) send({ op: 'history', id, runs: log.runs() })
    else if (log.has(args.runId)) send({ op: 'history', id, page: log.page(args, machine.kept.settings) })
    else return 'not_now'
    return null
  }

  function carryOut(name, args, id) {
    if (name === 'get_history') return sendHistory(args, id)
    const wasIdle = machine.kept.state === 'idle'
    // One id is one run, in the log and on every phone.
    if (name === 'start_run' && wasIdle && log.has(args.runId)) return 'not_now'
    const refusal = applyRules(name, args, id)
    if (wasIdle && machine.stage()) {
      sinceTimedS = 0
      onRunStart(status())
    }
    step(0)
    return refusal
  }

  const admit = createGate({ bootId, upMs, carryOut })
  step(0)

  return {
    status,
    sendStatus,
    save,

    /** Reads the sensors now, between two ticks. */
    poll() {
      step(0)
      sendStatus()
    },

    /** One second of the controller's clock. Returns whether it sent a timed status, which it does only if allowed. */
    tick(timedAllowed) {
      const changed = step(1)
      sinceTimedS = (sinceTimedS + 1) % STATUS_EVERY_S
      const timed = timedAllowed && sinceTimedS === 0
      if (changed || timed) sendStatus()
      return timed
    },

    receive(message) {
      if (message.op === 'watch') return sendStatus()
      const { id, name } = message
      const reason = admit(message)
      // Status first, so that a control never shows its old value between the two.
      if (name !== 'get_history') sendStatus()
      if (id !== undefined) send(reason ? { op: 'nack', id, reason } : { op: 'ack', id })
    },
  }
}
