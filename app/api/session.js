import mitt from 'mitt'
import { correctedTemperatures } from '../../protocol/equipment.js'
import { STATUS_EVERY_S } from '../../protocol/timing.js'
import { createColumnTrend } from '../domain/column.js'
import { PID_OFF, toFullStatus } from '../domain/fullStatus.js'
import { createAlarmState } from './alarmState.js'
import { createDelivery } from './delivery.js'
import { createFreshness } from './freshness.js'
import { createHistoryRequests } from './historyRequests.js'
import { createLink } from './link.js'
import { createReachability } from './reachability.js'
import { createStopQueue } from './stopQueue.js'

const OVERDUE_MS = (STATUS_EVERY_S + 1) * 1000

/** The snapshot of a controller that has no session yet. */
export const blankSnapshot = settings => ({
  status: null,
  heardAt: null,
  settings,
  temperatures: correctedTemperatures({}, settings.offsets),
  columnSlope: null,
  live: false,
  connection: 'connecting',
  alarm: null,
  pending: {},
  stopWaiting: false,
})

/**
 * Everything live about one controller. `events` emits `change`, `status`, `event`, `alarm`, `command`, `unreadable`,
 * `lost` and `regained`; nothing is emitted before `start`. Every status that it gives out is in the full form.
 */
export function createSession({ controller, stores, knownSettings, clock, newId, WebSocket, connectQueue, random }) {
  const { id, server } = controller
  const events = mitt()
  const changed = () => events.emit('change')
  const sender = newId()
  let seq = 0
  let reportedStatus = null
  let status = null
  let heardAt = null
  // These stand in for what a core-only controller does not report.
  let ackedPid = PID_OFF
  let recordedRun = null

  const nextEnvelope = () => ({ id: newId(), sender, seq: ++seq })
  const settings = () => status?.settings ?? knownSettings()
  const freshness = createFreshness(clock)
  const columnTrend = createColumnTrend()
  const onUnreadable = problem => events.emit('unreadable', problem)
  const isUrgent = () => stopQueue.isWaiting()
  const link = createLink({
    WebSocket,
    server,
    id,
    clock,
    random,
    connectQueue,
    isUrgent,
    onPhase,
    onMessage,
    onUnreadable,
  })
  const reachability = createReachability({
    clock,
    freshness,
    onChange: changed,
    onLost: () => events.emit('lost', status),
    onRegained: () => events.emit('regained'),
  })
  const alarms = createAlarmState({
    silenced: stores.lastSeen.get(id)?.hushed,
    onSilencedChange: silenced => stores.lastSeen.update(id, { hushed: silenced }),
  })
  const stopQueue = createStopQueue({
    controllerId: id,
    stops: stores.stops,
    link,
    nextEnvelope,
    onChange: onStopChange,
  })
  const delivery = createDelivery({ link, clock, freshness, nextEnvelope, whyBlocked, onChange: changed, onCommand })
  const history = createHistoryRequests({ link, newId, canRequest: () => !stopQueue.isWaiting() })

  function completeStatus() {
    status = reportedStatus && toFullStatus(reportedStatus, { settings: knownSettings(), pid: ackedPid, recordedRun })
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
    if (command.status === 'acked') {
      if (command.name === 'reset_alarm') alarms.reset()
      if (command.name === 'set_pid') ackedPid = { ...PID_OFF, ...command.args }
      if (command.name === 'set_power') ackedPid = PID_OFF
    }
    events.emit('command', command)
    // After the listeners, one of which stores the settings that were acknowledged.
    completeStatus()
  }

  function onPhase(phase) {
    if (phase === 'up') {
      stopQueue.flush()
      delivery.resume()
    } else history.abandon()
    reachability.update({ server: phase })
  }

  function onStatus(message) {
    if (!reachability.isLive()) stopQueue.flush()
    freshness.record(message)
    heardAt = Date.now() - Math.round(freshness.ageMs())
    if (message.state !== 'manual') ackedPid = PID_OFF
    if (message.state === 'idle') recordedRun = null
    reportedStatus = message
    completeStatus()
    alarms.onStatus(status)
    columnTrend.record(status)
    reachability.update({ present: true })
    events.emit('status', status)
  }

  function onPresence({ op, online }) {
    if (op === 'presence' && online) stopQueue.flush()
    reachability.update({ present: online })
  }

  function onAck(message) {
    const stop = stopQueue.acknowledge(message.id)
    if (stop) onCommand(stop)
    else delivery.answer(message)
  }

  function onNack(message) {
    history.answer(message)
    delivery.answer(message)
  }

  function onAlarm(message) {
    alarms.onAlarm(message)
    events.emit('alarm', message)
    changed()
  }

  function onMessage(message) {
    const handlers = {
      status: onStatus,
      authed: onPresence,
      presence: onPresence,
      ack: onAck,
      nack: onNack,
      alarm: onAlarm,
      history: history.answer,
      event: () => events.emit('event', message),
    }
    handlers[message.op]?.(message)
  }

  return {
    events,
    settings,
    send: delivery.send,
    requestHistory: history.request,
    emergencyStop: stopQueue.press,
    needsAttention: () => alarms.current() !== null || stopQueue.isWaiting(),

    start(token, network) {
      stopQueue.start()
      link.start(token)
      reachability.update({ network })
    },

    snapshot: () => ({
      status,
      heardAt,
      settings: settings(),
      temperatures: correctedTemperatures(status ?? {}, settings().offsets),
      columnSlope: columnTrend.slope(),
      live: reachability.isLive(),
      connection: reachability.connection(),
      alarm: alarms.current(),
      pending: delivery.pending(),
      stopWaiting: stopQueue.isWaiting(),
    }),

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
      link.reconnectIfQuiet(0)
      reachability.update({ network })
    },

    close() {
      events.all.clear()
      delivery.cancelAll()
      history.abandon()
      for (const part of [link, stopQueue, reachability]) part.close()
    },
  }
}
