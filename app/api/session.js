import mitt from 'mitt'
import { correctedTemperatures } from '../../protocol/equipment.js'
import { STATUS_EVERY_S } from '../../protocol/timing.js'
import { createColumnTrend } from '../domain/columnTrend.js'
import { createAlarmWatch } from './alarmWatch.js'
import { createDelivery } from './delivery.js'
import { createFreshness } from './freshness.js'
import { createHistoryRequests } from './historyRequests.js'
import { createLink } from './link.js'
import { createReachability } from './reachability.js'
import { createStopQueue } from './stopQueue.js'

const OVERDUE_MS = (STATUS_EVERY_S + 1) * 1000

const PID_OFF = { on: false, targetC: null, sensor: null }

/** The snapshot of a controller that has no session yet. */
export const blankSnapshot = settings => ({
  status: null,
  heardAt: null,
  settings,
  temperatures: correctedTemperatures({}, settings.offsets),
  columnSlope: null,
  pid: PID_OFF,
  live: false,
  connection: 'connecting',
  alarm: null,
  asked: {},
  stopWaiting: false,
})

/**
 * Everything live about one controller. `events` emits `change`, `status`, `event`, `alarm`, `command`, `unreadable`,
 * `lost` and `regained`; nothing is emitted before `start`.
 */
export function createSession({ controller, stores, knownSettings, clock, newId, WebSocket, joinLine, random }) {
  const { id, server } = controller
  const events = mitt()
  const changed = () => events.emit('change')
  const sender = newId()
  let seq = 0
  let status = null
  let heardAt = null
  // A core-only controller does not report PID, so its last acknowledged command stands in.
  let ackedPid = PID_OFF

  const stamp = () => ({ id: newId(), sender, seq: ++seq })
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
    joinLine,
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
  const alarms = createAlarmWatch({
    hushed: stores.sightings.get(id)?.hushed,
    onHush: hushed => stores.sightings.update(id, { hushed }),
  })
  const stopQueue = createStopQueue({ controllerId: id, stops: stores.stops, link, stamp, onChange: onStopChange })
  const delivery = createDelivery({ link, clock, freshness, stamp, obstacle, onChange: changed, onCommand })
  const history = createHistoryRequests({ link, newId, mayAsk: () => !stopQueue.isWaiting() })

  function obstacle() {
    if (stopQueue.isWaiting()) return 'stop_waiting'
    return reachability.isLive() ? null : 'offline'
  }

  function onStopChange(isWaiting) {
    if (isWaiting) delivery.cancelAll()
    alarms.stopWaiting(isWaiting)
    changed()
  }

  function onCommand(command) {
    if (command.status === 'acked') {
      if (command.name === 'reset_alarm') alarms.reset()
      if (command.name === 'set_pid') ackedPid = { ...PID_OFF, ...command.args }
      if (command.name === 'set_power') ackedPid = PID_OFF
    }
    events.emit('command', command)
  }

  function onPhase(phase) {
    if (phase === 'up') {
      stopQueue.flush()
      delivery.resume()
    } else history.abandon()
    reachability.learn({ server: phase })
  }

  function onStatus(next) {
    if (!reachability.isLive()) stopQueue.flush()
    freshness.record(next)
    status = next
    heardAt = Date.now() - Math.round(freshness.ageMs())
    if (next.state !== 'manual') ackedPid = PID_OFF
    alarms.status(next)
    columnTrend.record(next)
    reachability.learn({ present: true })
    events.emit('status', next)
  }

  function onPresence({ op, online }) {
    if (op === 'presence' && online) stopQueue.flush()
    reachability.learn({ present: online })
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
    alarms.alarm(message)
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
      reachability.learn({ network })
    },

    snapshot: () => ({
      status,
      heardAt,
      settings: settings(),
      temperatures: correctedTemperatures(status ?? {}, settings().offsets),
      columnSlope: columnTrend.slope(),
      pid: status?.pid ?? ackedPid,
      live: reachability.isLive(),
      connection: reachability.connection(),
      alarm: alarms.current(),
      asked: delivery.asked(),
      stopWaiting: stopQueue.isWaiting(),
    }),

    silence() {
      alarms.silence()
      changed()
    },

    wake() {
      link.nudge(OVERDUE_MS)
      reachability.learn()
    },

    /** A socket rarely survives a change of network, and may not say so. */
    setNetwork(network) {
      link.nudge(0)
      reachability.learn({ network })
    },

    close() {
      events.all.clear()
      delivery.cancelAll()
      history.abandon()
      for (const part of [link, stopQueue, reachability]) part.close()
    },
  }
}
