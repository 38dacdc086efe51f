import { EMERGENCY_STOP } from '../../../../protocol/commands.js'
import { OFFLINE_AFTER_MS } from '../../../../protocol/timing.js'
import { describeFailure } from '../../../domain/labels.js'
import { eventOf } from '../storing/events.js'
import { eventsForCommand, worded } from './commandEvents.js'

// Messages about one moment, such as an ack and its event, or an end and its alarm, come within this of each other.
const SAME_MOMENT_MS = 1000

const MOST_EARLY_EVENTS = 100

const numbersItsEvents = run => run.loggedEvents !== undefined

/** What still belongs to a run that has ended: the water's last shutting, and an alarm's reset. */
const LATE_TYPES = ['valve', 'command']
const LATE_COMMANDS = ['set_valve', 'reset_alarm']

/** The run's clock has stopped, so this goes on from when its end was heard. If that was late, only the date is true. */
function eventAfterEnd(run, message, now) {
  const atS = run.atS + Math.max(0, Math.round((now - (run.heardAt ?? now)) / 1000))
  const at = run.endedUnseen === false ? undefined : now
  return { ...eventOf({ ...message, at }, atS), id: `late|${run.t}|${message.detail}` }
}

/**
 * Records events, alarms and commands under the present run, each change once. A controller that numbers its events logs
 * every change itself. For any other, stages come from the statuses, and changes that it doesn't mention from commands.
 */
export function createEventRecorder({ writer, presentRun }) {
  const sent = new Map()
  const awaitingEvent = new Map()
  let earlyEvents = []
  let sentStart = null
  let lastEvent = {}
  let connectionChange = null
  // The run whose cooling water is still on.
  let cooledRun = null

  /** The present run, if it is going on or has only just ended. */
  function liveRun(now) {
    const run = presentRun()
    return run && (!run.endReason || now - run.heardAt <= SAME_MOMENT_MS) ? run : null
  }

  /** A message that comes twice running is one event, but open, shut, open within one status are three. */
  function addUnnumbered(run, message) {
    const event = eventOf(message, run.atS)
    if (event.id !== lastEvent.id) {
      const index = event.atS === lastEvent.atS ? lastEvent.index + 1 : 0
      lastEvent = { ...event, index }
    }
    writer.add(run.id, { events: [{ ...event, id: `${event.id}|${lastEvent.index}` }] })
  }

  function addAlarmEvent(run, message) {
    if (!run.hasAlarmEvent) addUnnumbered(run, message)
    run.hasAlarmEvent = true
  }

  function saveAlarm(run, kind, probe) {
    run.alarm ??= { alarm: kind, alarmProbe: probe }
    writer.add(run.id, run.alarm)
  }

  /** Such an event may come when its run has been cleared. One for a run that is not stored is dropped by the writer. */
  function addNumbered(message, now) {
    const run = presentRun()
    const runId = message.runId ?? run?.id
    // What the controller cannot date, this device can, since it is happening now.
    const at = message.at ?? (message.at === null || message.code === 'resumed' ? now : undefined)
    if (runId) writer.add(runId, { events: [eventOf({ ...message, at }, message.atS ?? run?.atS ?? 0)] })
    return Boolean(run) && runId === run.id
  }

  function addLate(message, now) {
    const run = presentRun() ?? cooledRun
    if (!run?.endReason || numbersItsEvents(run) || !LATE_TYPES.includes(message.type)) return
    if (message.type === 'valve') cooledRun = null
    // Once the run is cleared, anything but a valve's event has nothing to do with it.
    if (presentRun() || message.type === 'valve') writer.add(run.id, { events: [eventAfterEnd(run, message, now)] })
  }

  /** False if it belongs to no run that is under way. */
  function addEvent(message, now) {
    if (message.seq !== undefined) return addNumbered(message, now)
    const run = liveRun(now)
    if (!run || (message.runId ?? run.id) !== run.id) return false
    if (numbersItsEvents(run)) return true
    if (message.type === 'alarm') addAlarmEvent(run, message)
    else if (message.type !== 'stage_change') addUnnumbered(run, message)
    if (message.type === 'valve' && run.endReason) cooledRun = null
    return true
  }

  function event(message, now) {
    for (const { eventTypesSince } of [...sent.values(), ...awaitingEvent.values()]) eventTypesSince.add(message.type)
    if (addEvent(message, now)) return
    addLate(message, now)
    // The events that open a run come just ahead of the status that shows it.
    if (earlyEvents.length < MOST_EARLY_EVENTS) earlyEvents.push({ message, now })
  }

  /** The water runs on after the heat, and a controller may shut it with no event. */
  function watchWater({ valves }, now) {
    const run = presentRun()
    if (run && !run.endReason) cooledRun = valves.cooling ? run : null
    else if (cooledRun && valves.cooling === false) addLate(worded('valve', 'water_shut_off'), now)
  }

  function afterStatus(status, now) {
    const recent = earlyEvents.filter(held => now - held.now <= SAME_MOMENT_MS)
    earlyEvents = []
    addConnectionEvent()
    for (const { message } of recent) addEvent(message, now)
    watchWater(status, now)
  }

  function alarm({ kind, probe }, now) {
    const run = liveRun(now)
    if (!run) return
    saveAlarm(run, kind, probe)
    if (!numbersItsEvents(run)) addAlarmEvent(run, { type: 'alarm', detail: kind })
  }

  function settle(id) {
    const { run, events, eventTypesSince, timer } = awaitingEvent.get(id)
    clearTimeout(timer)
    awaitingEvent.delete(id)
    writer.add(run.id, { events: events.filter(({ type }) => !eventTypesSince.has(type)) })
  }

  function onAcked(run, command, { eventTypesSince = new Set(), settings = run.settings, isLate }, now) {
    const { id, name } = command
    if (name === EMERGENCY_STOP) saveAlarm(run, 'manual')
    if (name === 'stop_run') run.stopped = true
    if (name === 'set_valve' && isLate) cooledRun = null
    const events = eventsForCommand(command, settings).map((change, index) =>
      isLate ? eventAfterEnd(run, change, now) : { ...eventOf(change, run.atS), id: `${id}|${index}` },
    )
    if (events.length === 0 || awaitingEvent.has(id)) return
    const timer = setTimeout(() => settle(id), SAME_MOMENT_MS)
    awaitingEvent.set(id, { run, events, eventTypesSince, timer })
  }

  function command(message, now) {
    const { id, name, args, sentAt, status, reason } = message
    // A start that merely went unanswered may have begun the run all the same.
    if (name === 'start_run' && status !== 'acked') {
      const mayHaveStarted = status === 'pending' || reason === 'no_answer'
      sentStart = mayHaveStarted ? { args, now } : null
    }
    if (status === 'pending') {
      // One that a newer command replaced is never settled.
      for (const [oldId, old] of sent) if (now - old.now > OFFLINE_AFTER_MS) sent.delete(oldId)
      const isLate = !liveRun(now) && LATE_COMMANDS.includes(name)
      const run = isLate ? presentRun() : liveRun(now)
      sent.set(id, { eventTypesSince: new Set(), run, isLate: isLate && run !== null, settings: run?.settings, now })
      return
    }
    const whenSent = sent.get(id) ?? {}
    sent.delete(id)
    const run = whenSent.run ?? liveRun(now)
    if (!run) return
    writer.add(run.id, { commands: [{ id, name, args, sentAt, status, atS: run.atS }] })
    if (status === 'failed') {
      const failure = { type: 'command', detail: describeFailure(message, run.settings) }
      writer.add(run.id, { events: [{ ...eventOf(failure, run.atS), id }] })
    } else if (!numbersItsEvents(run)) onAcked(run, message, whenSent, now)
  }

  /** The arguments of a start that this device has just sent, once. */
  function takeSentStart(mode, now) {
    if (sentStart?.args.mode !== mode || now - sentStart.now > OFFLINE_AFTER_MS) return null
    const { args } = sentStart
    sentStart = null
    return args
  }

  function addConnectionEvent() {
    if (!connectionChange) return
    const { run, detail, timer } = connectionChange
    clearTimeout(timer)
    connectionChange = null
    if (run === presentRun() && !run.endReason) addUnnumbered(run, { type: 'connection', detail })
  }

  /** News of a connection comes just ahead of the status that tells how far the run has got meanwhile. */
  function connection(detail) {
    addConnectionEvent()
    if (presentRun())
      connectionChange = { run: presentRun(), detail, timer: setTimeout(addConnectionEvent, SAME_MOMENT_MS) }
  }

  function flush() {
    for (const id of [...awaitingEvent.keys()]) settle(id)
    addConnectionEvent()
  }

  return { event, afterStatus, alarm, command, takeSentStart, connection, flush }
}
