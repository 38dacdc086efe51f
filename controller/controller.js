import { randomUUID } from 'node:crypto'
import { isRunning } from '../protocol/states.js'
import { FEATURES } from '../protocol/status.js'
import { STATUS_EVERY_S } from '../protocol/timing.js'
import { describe } from '../protocol/wording/index.js'
import { createHardware } from './hardware.js'
import { createGate } from './link/gate.js'
import { isStop } from './link/requestQueue.js'
import { openSession } from './link/session.js'
import { createMachine } from './rules/machine.js'
import { createRunLog } from './storage/runLog.js'

// Every change is saved as it happens. Between changes a run's progress is saved this often, to spare an SD card.
const SAVE_EVERY_S = 30
// However fast a simulation runs.
const SHORTEST_SAVE_INTERVAL_MS = 100

function messagesOf(event) {
  const message = { op: 'event', ...event }
  if (event.type !== 'alarm') return [message]
  return [{ op: 'alarm', kind: event.figures.kind, probe: event.figures.probe ?? undefined }, message]
}

/**
 * The controller from power-on to power-off: the rules between a `driver`, a `store` and the server. The caller gives
 * it its seconds. `onRunStart(status)` comes before a new run first reads its probes. `link` is for `openSession`.
 */
export function bootController({ driver, store, calendar, onRunStart, log, ...link }) {
  const bootId = randomUUID()
  const bootedAtMs = performance.now()
  const upMs = () => Math.round(performance.now() - bootedAtMs)
  const uptime = () => ({ upMs: upMs(), bootId })

  const saved = store.state()
  const machine = createMachine({ fitted: driver.fitted, saved: saved.machine, calendarMs: calendar.trustedMs })
  const hardware = createHardware(driver, raiseDriverAlarm)
  const runLog = createRunLog({ store, calendar, saved: saved.runLog })
  const gate = createGate({ bootId, upMs, carryOut, saved: saved.gate })
  let { lost } = saved
  let report
  let sample
  let diskProblem = null
  let wasCarriedOut = false
  let missedS = 0
  let unsavedS = 0
  let savedAtMs = 0
  let sinceTimedStatusS = 0

  function status() {
    const run = report.run && { ...report.run, startedAt: runLog.startedAt() }
    return { op: 'status', t: calendar.nowMs(), ...report, run, ...uptime(), features: Object.values(FEATURES) }
  }

  function save() {
    unsavedS = 0
    savedAtMs = upMs()
    store.save(() => ({ machine: machine.saved, runLog: runLog.saved(), gate: gate.saved, lost }))
  }

  function raiseDriverAlarm(problem) {
    const alarm = { kind: 'driver', code: 'driver', figures: { problem } }
    machine.raise(alarm)
    hardware.writeNow(machine.outputs())
    log(describe(alarm))
  }

  function watchDisk() {
    if (store.problem() === diskProblem) return
    diskProblem = store.problem()
    if (diskProblem) machine.warn('cannot_save', { problem: diskProblem })
    else machine.unwarn('cannot_save')
  }

  /** Logs and saves what the last step brought, and returns the messages that tell of it. */
  function record({ mustSave }) {
    const events = machine.takeEvents()
    report = machine.report()
    gate.follow(report)
    runLog.record(report, events, missedS === 0)
    const wasDated = runLog.dateRuns()
    if (mustSave || wasDated || events.length > 0) save()
    return events.flatMap(messagesOf)
  }

  /** Brings everything up to date between two ticks. */
  function refresh() {
    sample = hardware.read()
    machine.step(0, sample)
    hardware.update(machine.outputs())
    return record({ mustSave: true })
  }

  function finishSecond(allowTimedStatus) {
    unsavedS += 1
    sinceTimedStatusS = (sinceTimedStatusS + 1) % STATUS_EVERY_S
    watchDisk()
    const isSaveDue = unsavedS >= SAVE_EVERY_S && upMs() - savedAtMs >= SHORTEST_SAVE_INTERVAL_MS
    const messages = record({ mustSave: isSaveDue && isRunning(report.state) })
    const isTimed = allowTimedStatus && sinceTimedStatusS === 0
    if (isTimed || messages.length > 0) session.report(messages)
    return isTimed
  }

  function carryOut(name, args, id) {
    const wasIdle = report.state === 'idle'
    // One id is one run, in the log and on every phone.
    if (name === 'start_run' && wasIdle && runLog.has(args.runId)) return { reason: 'not_now' }
    if (name === 'reset_alarm' && hardware.isFailing()) return { reason: 'alarm_persists' }
    const refusal = machine.command(name, args, id)
    if (refusal) return refusal

    // Before anything is read, saved or logged, since any of those may be slow or fail.
    if (isStop({ name })) hardware.writeNow(machine.outputs())
    wasCarriedOut = true

    const startedRun = wasIdle && isRunning(machine.report().state)
    if (startedRun) {
      sinceTimedStatusS = 0
      onRunStart?.(machine.report())
    }
    if (lost && (startedRun || name === 'resume_run' || name === 'set_settings')) {
      lost = undefined
      machine.unwarn('state_lost')
    }
    return null
  }

  function command(request, queueRefusal) {
    wasCarriedOut = false
    const refusal = gate.admit(request, queueRefusal)
    return { refusal, messages: wasCarriedOut ? refresh() : [] }
  }

  hardware.switchAllOff()
  if (lost) {
    machine.warn('state_lost', { lost })
    log(describe({ code: 'state_lost', figures: { lost } }))
  }
  refresh()
  const session = openSession({ ...link, controller: { status, uptime, command, runLog }, store, log })

  return {
    connected: session.connected,
    status,
    sendStatus: () => session.report(),

    /** Reads the probes now, between two ticks. */
    poll: () => session.report(refresh()),

    /** However many seconds pass at once, they bring at most one timed status. */
    tick(seconds = 1, allowTimedStatus = true) {
      for (let second = 0; second < seconds; second++) {
        calendar.advance?.()
        hardware.advance()
        sample = hardware.read()
        machine.step(1, sample, { outputsWereOff: missedS > 0 })
        hardware.write(machine.outputs())
        if (missedS > 0) log(`The controller was held up, and worked no output for ${missedS} s.`)
        missedS = 0
        if (finishSecond(allowTimedStatus)) allowTimedStatus = false
      }
    },

    /** Seconds in which the process was held up: they count as run time, with nothing read and nothing switched on. */
    miss(seconds) {
      for (let second = 0; second < seconds; second++) {
        machine.step(1, sample, { outputsWereOff: missedS > 0 })
        missedS += 1
        finishSecond(false)
      }
    },

    /** For a failure outside the driver's own functions, such as in one of its timers. */
    fail(problem) {
      raiseDriverAlarm(problem)
      session.report(record({ mustSave: true }))
    },

    /** The driver and the store stay the caller's to close. */
    close() {
      hardware.switchAllOff()
      save()
      session.close()
    },
  }
}
