import mitt from 'mitt'
import { correctedTemperatures } from '../../protocol/equipment.js'
import { STATUS_EVERY_S } from '../../protocol/timing.js'
import { createColumnTrend } from '../domain/column.js'
import { toFullStatus } from '../domain/fullStatus.js'
import { createAcknowledged } from './acknowledged.js'
import { createAlarmState } from './alarmState.js'
import { createDelivery } from './delivery.js'
import { createFreshness } from './freshness.js'
import { createHistoryRequests } from './historyRequests.js'
import { createKnownPid } from './knownPid.js'
import { createLink } from './link.js'
import { createReachability } from './reachability.js'
import { createStopQueue } from './stopQueue.js'
import { createUnconfirmed } from './unconfirmed.js'

const OVERDUE_MS = (STATUS_EVERY_S + 1) * 1000

// The server turns this device away for now, and the link keeps trying.
const SERVER_REFUSALS = ['unknown_id', 'too_many_phones']

/** The snapshot of a controller that has no session yet. */
export const blankSnapshot = settings => ({
  status: null,
  heardAt: null,
  settings,
  reportsSettings: null,
  temperatures: correctedTemperatures({}, settings.offsets),
  columnSlope: null,
  pid: null,
  live: false,
  connection: 'connecting',
  alarm: null,
  pending: {},
  unconfirmed: {},
  stopWaiting: false,
  latchedStop: null,
})

/**
 * Everything live about one controller. `events` emits `change`, `status`, `event`, `alarm`, `command`, `leftOver`,
 * `verdict`, `stopUnsaved`, `unreadable`, `lost` and `regained`; nothing is emitted before `start`. Every status that it
 * gives out is in the full form. Until one comes, the snapshot has the last that was stored, which is never `live`.
 */
export function createSession({ controller, stores, knownSettings, clock, newId, WebSocket, connectQueue, random }) {
  const { id, server } = controller
  const events = mitt()
  const changed = () => events.emit('change')
  const sender = newId()
  const stored = stores.lastStatus.get(id)
  let seq = 0
  let reportedStatus = stored?.status ?? null
  let heardAt = stored?.heardAt ?? null
  let status = null
  // Stands in for the run that a core-only controller does not report.
  let recordedRun = null

  const nextEnvelope = () => ({ id: newId(), sender, seq: ++seq })
  const settings = () => status?.settings ?? knownSettings()
  const columnTrend = createColumnTrend()
  const knownPid = createKnownPid()
  const link = createLink({
    WebSocket,
    server,
    id,
    clock,
    random,
    connectQueue,
    isUrgent: () => stopQueue.isWaiting(),
    onOpen,
    onPhase,
    onMessage,
    onUnreadable: problem => events.emit('unreadable', problem),
  })
  const offeredPing = stores.lastSeen.get(id)?.offersPing ?? false
  const freshness = createFreshness({ clock, send: link.send, newId, offeredPing })
  const reachability = createReachability({
    clock,
    freshness,
    onChange: changed,
    onLost: () => events.emit('lost', status),
    onRegained: () => events.emit('regained'),
  })
  const alarms = createAlarmState({
    clock,
    acknowledged: createAcknowledged(stores.lastSeen, id),
    isOwnStop: stopId => stopQueue.isOwn(stopId),
  })
  const stopQueue = createStopQueue({
    controllerId: id,
    stores,
    link,
    clock,
    nextEnvelope,
    onChange: onStopChange,
    onUnsaved: () => events.emit('stopUnsaved'),
  })
  const delivery = createDelivery({ link, clock, freshness, nextEnvelope, whyBlocked, onChange: changed, onCommand })
  const unconfirmed = createUnconfirmed({
    controllerId: id,
    commands: stores.commands,
    clock,
    freshness,
    onLeftOver: command => events.emit('leftOver', command),
    onVerdict,
  })
  const history = createHistoryRequests({ link, newId, canRequest: () => !stopQueue.isWaiting() })

  function completeStatus() {
    if (!reportedStatus) return
    const pid = knownPid.during(reportedStatus)
    status = toFullStatus(reportedStatus, { settings: knownSettings(), pid, recordedRun })
  }

  function whyBlocked() {
    if (stopQueue.isWaiting()) return 'stop_waiting'
    return reachability.isLive() ? null : 'offline'
  }

  function onStopChange(isWaiting) {
    if (isWaiting) delivery.cancelAll()
    alarms.onStopChange(isWaiting)
    changed()
  }

  function onCommand(command) {
    knownPid.onCommand(command)
    unconfirmed.onCommand(command, status)
    announce(command)
  }

  function announce(command) {
    if (command.status === 'acked' && command.name === 'reset_alarm') alarms.reset()
    if (command.status !== 'cancelled') events.emit('command', command)
    // After the listeners, one of which stores the settings that were acknowledged.
    completeStatus()
  }

  function onVerdict(command, verdict) {
    if (verdict === 'done') announce({ ...command, status: 'acked' })
    events.emit('verdict', { command, verdict })
  }

  function onOpen() {
    stopQueue.flush()
    freshness.onSocketOpen()
    delivery.catchUp()
  }

  function onPhase(phase) {
    if (phase !== 'up') history.abandon()
    alarms.onContactBroken()
    knownPid.forget()
    completeStatus()
    reachability.update({ server: phase })
  }

  function updateHeardAt() {
    heardAt = Date.now() - Math.round(freshness.isMeasured() ? freshness.ageMs() : freshness.sinceArrivalMs())
  }

  function onStatus(message) {
    freshness.onStatus(message)
    updateHeardAt()
    knownPid.onStatus(message, { isAsking: Object.keys(delivery.pending()).length > 0 })
    if (message.state === 'idle') recordedRun = null
    reportedStatus = message
    completeStatus()
    alarms.onStatus(status)
    columnTrend.record(status)
    unconfirmed.onStatus({ ...status, settings: message.settings ?? null })
    reachability.update({ present: true, refusal: null })
    events.emit('status', status)
  }

  function onPresence({ op, online }) {
    if (op === 'presence' && online) {
      stopQueue.flush()
      freshness.onControllerJoined()
      knownPid.forget()
    }
    if (op === 'presence') alarms.onContactBroken()
    reachability.update({ present: online, refusal: null })
  }

  function onAnswer(message) {
    if (freshness.onControllerAnswer(message)) {
      if (Number.isFinite(freshness.ageMs())) updateHeardAt()
      return reachability.update()
    }
    if (message.op === 'nack') history.answer(message)
    else knownPid.onAck(message.id)
    const stop = message.op === 'ack' && stopQueue.acknowledge(message.id)
    if (stop) onCommand(stop)
    else delivery.answer(message)
    completeStatus()
    changed()
  }

  function onError({ reason }) {
    // This is how a server that has no ping answers one, which times the link just as well.
    if (reason === 'bad_message') freshness.onServerAnswer({})
    if (SERVER_REFUSALS.includes(reason)) reachability.update({ refusal: reason })
  }

  function onAlarm(message) {
    alarms.onAlarm(message)
    events.emit('alarm', message)
    changed()
  }

  const handlers = {
    status: onStatus,
    authed: onPresence,
    presence: onPresence,
    ack: onAnswer,
    nack: onAnswer,
    pong: freshness.onServerAnswer,
    error: onError,
    alarm: onAlarm,
    history: history.answer,
    event: message => events.emit('event', message),
  }

  function onMessage(message) {
    handlers[message.op]?.(message)
    // Android holds back a background app's timers but not its messages, so each message does what has come due.
    stopQueue.resendIfDue()
    delivery.catchUp()
    freshness.pingIfDue()
    reachability.updateIfDue()
  }

  completeStatus()

  return {
    events,
    settings,
    send: delivery.send,
    requestHistory: history.request,
    emergencyStop: stopQueue.press,
    needsAttention: () => alarms.current() !== null || stopQueue.isWaiting(),

    start(token, network) {
      stopQueue.start()
      unconfirmed.start()
      link.start(token)
      reachability.update({ network })
    },

    snapshot() {
      const live = reachability.isLive()
      return {
        status,
        heardAt,
        settings: settings(),
        reportsSettings: reportedStatus && reportedStatus.settings !== undefined,
        temperatures: correctedTemperatures(status ?? {}, settings().offsets),
        columnSlope: columnTrend.slope(),
        // Null is unknown, which is not the same as off.
        pid: live ? status.pid : null,
        live,
        connection: reachability.connection(),
        alarm: alarms.current(),
        pending: delivery.pending(),
        unconfirmed: unconfirmed.byControl(),
        stopWaiting: stopQueue.isWaiting(),
        latchedStop: stopQueue.latchedIn(status),
      }
    },

    setRecordedRun(run) {
      recordedRun = run
      completeStatus()
      changed()
    },
    silence() {
      alarms.silence()
      changed()
    },

    wake() {
      link.reconnectIfQuiet(OVERDUE_MS)
      reachability.update()
    },

    /** A socket rarely survives a change of network, and may not say so. */
    setNetwork(network) {
      link.reconnect()
      reachability.update({ network })
    },

    close() {
      events.all.clear()
      for (const part of [unconfirmed, link, freshness, stopQueue, reachability]) part.close()
      delivery.cancelAll()
      history.abandon()
    },
  }
}
