import { EMERGENCY_STOP } from '../../../protocol/commands.js'
import { OFFLINE_AFTER_MS } from '../../../protocol/timing.js'
import { changeMadeBy, failureOf } from './commandEvents.js'
import { eventOf } from './timeline.js'

// Messages about one moment, such as an ack and its event, or an end and its alarm, come within this of each other.
const SAME_MOMENT_MS = 1000

const MOST_EARLY_EVENTS = 100

const logsItself = run => run.loggedEvents !== undefined

/**
 * Files events, alarms and commands under the present run, each change once. A controller that numbers its events logs
 * every change itself. For any other, stages come from the statuses, and changes that it doesn't mention from commands.
 */
export function createJournal({ writer, presentRun }) {
  const sent = new Map()
  const awaited = new Map()
  let early = []
  let start = null
  let latest = {}
  let link = null

  /** The present run, if it is going on or has only just ended. */
  function liveRun(now) {
    const run = presentRun()
    return run && (!run.endReason || now - run.heardAt <= SAME_MOMENT_MS) ? run : null
  }

  /** A message that comes twice running is one event, but open, shut, open within one status are three. */
  function file(run, message) {
    const event = eventOf(message, run.atS)
    if (event.id !== latest.id) latest = { ...event, place: event.atS === latest.atS ? latest.place + 1 : 0 }
    writer.add(run.id, { events: [{ ...event, id: `${event.id}|${latest.place}` }] })
  }

  function fileAlarmEvent(run, message) {
    if (!run.hasAlarmEvent) file(run, message)
    run.hasAlarmEvent = true
  }

  function keepAlarm(run, kind, probe) {
    run.alarm ??= { alarm: kind, alarmProbe: probe }
    writer.add(run.id, run.alarm)
  }

  /** False if it belongs to no run that is known yet. */
  function fileEvent(message, now) {
    const run = message.seq === undefined ? liveRun(now) : presentRun()
    if (!run || (message.runId ?? run.id) !== run.id) return false
    if (message.seq !== undefined) writer.add(run.id, { events: [eventOf(message, message.atS ?? run.atS)] })
    else if (logsItself(run)) return true
    else if (message.type === 'alarm') fileAlarmEvent(run, message)
    else if (message.type !== 'stage_change') file(run, message)
    return true
  }

  function event(message, now) {
    for (const { heard } of [...sent.values(), ...awaited.values()]) heard.add(message.type)
    // The events that open a run come just ahead of the status that shows it.
    if (!fileEvent(message, now) && early.length < MOST_EARLY_EVENTS) early.push({ message, now })
  }

  function afterStatus(now) {
    const recent = early.filter(held => now - held.now <= SAME_MOMENT_MS)
    early = []
    fileConnection()
    for (const { message } of recent) fileEvent(message, now)
  }

  function alarm({ kind, probe }, now) {
    const run = liveRun(now)
    if (!run) return
    keepAlarm(run, kind, probe)
    if (!logsItself(run)) fileAlarmEvent(run, { type: 'alarm', detail: kind })
  }

  function settle(id) {
    const { run, change, heard, timer } = awaited.get(id)
    clearTimeout(timer)
    awaited.delete(id)
    if (!heard.has(change.type)) writer.add(run.id, { events: [change] })
  }

  function noteCarriedOut(run, command, heard) {
    const { id, name } = command
    if (name === EMERGENCY_STOP) keepAlarm(run, 'manual')
    if (name === 'stop_run') run.stopped = true
    const change = changeMadeBy(command)
    if (!change || awaited.has(id)) return
    const timer = setTimeout(() => settle(id), SAME_MOMENT_MS)
    awaited.set(id, { run, change: { ...eventOf(change, run.atS), id }, heard, timer })
  }

  function command(message, now) {
    const { id, name, args, sentAt, status, reason } = message
    // A start that merely went unanswered may have begun the run all the same.
    if (name === 'start_run' && status !== 'acked')
      start = (reason ?? 'no_answer') === 'no_answer' ? { args, now } : null
    if (status === 'pending') {
      // One that a newer command replaced is never settled.
      for (const [oldId, old] of sent) if (now - old.now > OFFLINE_AFTER_MS) sent.delete(oldId)
      sent.set(id, { heard: new Set(), runThen: liveRun(now), now })
      return
    }
    const { heard = new Set(), runThen } = sent.get(id) ?? {}
    sent.delete(id)
    const run = runThen ?? liveRun(now)
    if (!run) return
    writer.add(run.id, { commands: [{ id, name, args, sentAt, status, atS: run.atS }] })
    if (status === 'failed') writer.add(run.id, { events: [{ ...eventOf(failureOf(message), run.atS), id }] })
    else if (!logsItself(run)) noteCarriedOut(run, message, heard)
  }

  /** The arguments of a start that this device has just sent, once. */
  function startAsked(mode, now) {
    const asked = start?.args.mode === mode && now - start.now <= OFFLINE_AFTER_MS ? start.args : null
    if (asked) start = null
    return asked
  }

  function fileConnection() {
    if (!link) return
    const { run, detail, timer } = link
    clearTimeout(timer)
    link = null
    if (run === presentRun() && !run.endReason) file(run, { type: 'connection', detail })
  }

  /** News of a connection comes just ahead of the status that tells how far the run has got meanwhile. */
  function connection(detail) {
    fileConnection()
    if (presentRun()) link = { run: presentRun(), detail, timer: setTimeout(fileConnection, SAME_MOMENT_MS) }
  }

  function settleAll() {
    for (const id of [...awaited.keys()]) settle(id)
    fileConnection()
  }

  return { event, afterStatus, alarm, command, startAsked, connection, settleAll }
}
