import { EMERGENCY_STOP } from '../../../../protocol/commands.js'
import { OFFLINE_AFTER_MS } from '../../../../protocol/timing.js'
import { SENSOR_NAMES, VALVE_NAMES } from '../../../../protocol/wording/names.js'
import { describeFailure } from '../../../domain/labels.js'
import { eventOf } from '../storing/events.js'

// Messages about one moment, such as an ack and its event, or an end and its alarm, come within this of each other.
const SAME_MOMENT_MS = 1000

const MOST_EARLY_EVENTS = 100

const numbersItsEvents = run => run.loggedEvents !== undefined

const setpoint = (detail, value) => ({ type: 'setpoint', detail, value })
const commandEvent = detail => () => ({ type: 'command', detail })

const EVENT_BY_COMMAND = {
  [EMERGENCY_STOP]: commandEvent('Emergency stop'),
  stop_run: commandEvent('Stop run'),
  next_stage: commandEvent('Next stage'),
  set_settings: commandEvent('Settings saved'),
  set_power: ({ pct }) => setpoint('Heater power, %', pct),
  set_rate: ({ mlH }) => setpoint('Take-off rate, ml/h', mlH),
  set_pid: ({ on, targetC, sensor }) =>
    on ? setpoint(`PID on ${SENSOR_NAMES[sensor]}, °C`, targetC) : setpoint('PID off'),
  set_valve: ({ valve, open }) => ({
    type: 'valve',
    detail: `${VALVE_NAMES[valve]} ${open ? 'opened' : 'shut'}`,
  }),
}

/** The event for a command that was carried out, if it changed anything in the run. */
const eventForCommand = ({ name, args }) => EVENT_BY_COMMAND[name]?.(args)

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

  /** False if it belongs to no run that is known yet. */
  function addEvent(message, now) {
    const run = message.seq === undefined ? liveRun(now) : presentRun()
    if (!run || (message.runId ?? run.id) !== run.id) return false
    if (message.seq !== undefined) writer.add(run.id, { events: [eventOf(message, message.atS ?? run.atS)] })
    else if (numbersItsEvents(run)) return true
    else if (message.type === 'alarm') addAlarmEvent(run, message)
    else if (message.type !== 'stage_change') addUnnumbered(run, message)
    return true
  }

  function event(message, now) {
    for (const { eventTypesSince } of [...sent.values(), ...awaitingEvent.values()]) eventTypesSince.add(message.type)
    // The events that open a run come just ahead of the status that shows it.
    if (!addEvent(message, now) && earlyEvents.length < MOST_EARLY_EVENTS) earlyEvents.push({ message, now })
  }

  function afterStatus(now) {
    const recent = earlyEvents.filter(held => now - held.now <= SAME_MOMENT_MS)
    earlyEvents = []
    addConnectionEvent()
    for (const { message } of recent) addEvent(message, now)
  }

  function alarm({ kind, probe }, now) {
    const run = liveRun(now)
    if (!run) return
    saveAlarm(run, kind, probe)
    if (!numbersItsEvents(run)) addAlarmEvent(run, { type: 'alarm', detail: kind })
  }

  function settle(id) {
    const { run, change, eventTypesSince, timer } = awaitingEvent.get(id)
    clearTimeout(timer)
    awaitingEvent.delete(id)
    if (!eventTypesSince.has(change.type)) writer.add(run.id, { events: [change] })
  }

  function onAcked(run, command, eventTypesSince) {
    const { id, name } = command
    if (name === EMERGENCY_STOP) saveAlarm(run, 'manual')
    if (name === 'stop_run') run.stopped = true
    const change = eventForCommand(command)
    if (!change || awaitingEvent.has(id)) return
    const timer = setTimeout(() => settle(id), SAME_MOMENT_MS)
    awaitingEvent.set(id, { run, change: { ...eventOf(change, run.atS), id }, eventTypesSince, timer })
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
      sent.set(id, { eventTypesSince: new Set(), runWhenSent: liveRun(now), now })
      return
    }
    const { eventTypesSince = new Set(), runWhenSent } = sent.get(id) ?? {}
    sent.delete(id)
    const run = runWhenSent ?? liveRun(now)
    if (!run) return
    writer.add(run.id, { commands: [{ id, name, args, sentAt, status, atS: run.atS }] })
    if (status === 'failed') {
      const failure = { type: 'command', detail: describeFailure(message, run.settings) }
      writer.add(run.id, { events: [{ ...eventOf(failure, run.atS), id }] })
    } else if (!numbersItsEvents(run)) onAcked(run, message, eventTypesSince)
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
