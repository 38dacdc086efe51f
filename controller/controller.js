import { randomUUID } from 'node:crypto'
import { isRunning } from '../protocol/states.js'
import { FEATURES } from '../protocol/status.js'
import { STATUS_EVERY_S } from '../protocol/timing.js'
import { createGate } from './link/gate.js'
import { createRunLog } from './storage/runLog.js'
import { createMachine } from './rules/machine.js'

/** Changes are saved before they are told. Between them, the run's progress is saved this often, in real time. */
const SAVE_EVERY_MS = 1000

/**
 * The controller from power-on to power-off: the rules, their log, and the messages in and out.
 * `calendarMs()` is only ever reported. `onRunStart(status)` comes before a new run first reads its sensors.
 */
export function bootController({ driver, records, calendarMs, send, log, onRunStart }) {
  const bootId = randomUUID()
  const bootedAtMs = performance.now()
  const upMs = () => Math.round(performance.now() - bootedAtMs)

  const saved = records.read('state')
  const machine = createMachine({ fitted: driver.fitted, saved: saved?.machine })
  const runLog = createRunLog({ records, log, kept: saved?.log })
  let savedAtMs = 0
  let sinceTimedS = 0

  const features = Object.values(FEATURES)
  const status = () => ({ op: 'status', t: calendarMs(), ...machine.report(), upMs: upMs(), bootId, features })
  const sendStatus = () => send(status())

  function save() {
    records.write('state', { machine: machine.saved, log: runLog.kept })
    savedAtMs = upMs()
  }

  /** Steps the rules, then logs, saves and tells what changed. Returns whether anything did. */
  function step(dtS) {
    machine.step(dtS, driver.read())
    driver.write(machine.outputs())
    const now = machine.report()
    const events = machine.takeEvents()
    runLog.record(now, events)
    if (events.length > 0 || (isRunning(now.state) && upMs() - savedAtMs >= SAVE_EVERY_MS)) save()

    for (const event of events) {
      if (event.type === 'alarm') send({ op: 'alarm', kind: now.alarm, probe: now.alarmProbe ?? undefined })
      send({ op: 'event', ...event })
    }
    return events.length > 0
  }

  function sendHistory(args, id) {
    if (args.runId === undefined) send({ op: 'history', id, runs: runLog.runs() })
    else if (runLog.has(args.runId)) send({ op: 'history', id, page: runLog.page(args, machine.report().settings) })
    else return { reason: 'not_now' }
    return null
  }

  function carryOut(name, args, id) {
    if (name === 'get_history') return sendHistory(args, id)
    const wasIdle = machine.report().state === 'idle'
    // One id is one run, in the log and on every phone.
    if (name === 'start_run' && wasIdle && runLog.has(args.runId)) return { reason: 'not_now' }
    const refusal = machine.command(name, args, id)
    if (wasIdle && isRunning(machine.report().state)) {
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
      const refusal = admit(message)
      // Status first, so that a control never shows its old value between the two.
      if (name !== 'get_history') sendStatus()
      if (id !== undefined) send(refusal ? { op: 'nack', id, ...refusal } : { op: 'ack', id })
    },
  }
}
