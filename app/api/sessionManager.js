import mitt from 'mitt'
import { isRunning } from '../../protocol/states.js'
import { createClock } from './clock.js'
import { showCommandNotices } from './commandNotices.js'
import { createConnectQueue } from './connectQueue.js'
import { requestPairing } from './pairing.js'
import { persistSession, storedSettings } from './persistence.js'
import { blankSnapshot, createSession } from './session.js'
import { showRunEndNotice, showSessionNotices } from './sessionNotices.js'

const SHORT_LIST = 4

const tokenKey = id => `token.${id}`

/** Keeps a live session for each paired controller. `subscribe` gives the id of the one that changed. */
export function createSessionManager({ stores, secrets, archive, notices, newId, WebSocket, openingAtOnce, random }) {
  const clock = createClock()
  const connectQueue = createConnectQueue(openingAtOnce)
  const entries = new Map()
  const changes = mitt()
  let hasNetwork = true
  let closed = false

  const sessionOf = id => entries.get(id)?.session
  const snapshot = id => sessionOf(id)?.snapshot() ?? blankSnapshot(storedSettings(stores, id))

  function recordRuns(id, session) {
    const recorder = archive.recorder(id, {
      requestHistory: session.requestHistory,
      onUnnamedRun: session.setRecordedRun,
    })
    for (const type of ['status', 'event', 'alarm', 'command']) session.events.on(type, recorder[type])
    session.events.on('lost', () => recorder.connection('Connection lost'))
    session.events.on('regained', () => recorder.connection('Connection restored'))
    return recorder
  }

  async function openSession(controller) {
    const { id, pairedAt } = controller
    const knownSettings = () => storedSettings(stores, id)
    const session = createSession({ controller, stores, knownSettings, clock, newId, WebSocket, connectQueue, random })
    entries.set(id, { session, pairedAt, recorder: recordRuns(id, session) })
    persistSession({ id, session, stores })
    showSessionNotices({ id, session, stores, notices })
    showCommandNotices({ id, session, stores, notices })
    session.events.on('change', () => changes.emit('change', id))
    // An unreadable token is mended as a revoked one is, by pairing again.
    const token = await secrets.get(tokenKey(id)).catch(() => null)
    if (sessionOf(id) === session) session.start(token, hasNetwork)
  }

  function closeSession(id) {
    entries.get(id)?.session.close()
    entries.get(id)?.recorder.close()
    entries.delete(id)
  }

  /** Opens or closes the session to match the stored record, which another tab may have written. */
  function syncWithStore(id) {
    const controller = stores.controllers.get(id)
    if (closed || entries.get(id)?.pairedAt === controller?.pairedAt) return
    closeSession(id)
    if (controller) openSession(controller)
    changes.emit('change', id)
  }

  const unsubscribe = stores.controllers.subscribe(syncWithStore)
  archive.onRunEnded(ending => showRunEndNotice(ending, { stores, notices }))

  const hasStop = id => stores.stops.all().some(stop => stop.controllerId === id)
  const wasRunning = id => isRunning(stores.lastSeen.get(id)?.state)
  const ids = () => stores.controllers.all().map(({ id }) => id)
  const connectAll = () => ids().forEach(syncWithStore)
  // Sockets open in this order. A running still is the likeliest to have an alarm.
  const firstIds = [...ids().filter(hasStop), ...ids().filter(wasRunning)]
  firstIds.forEach(syncWithStore)
  if (ids().length <= SHORT_LIST) connectAll()

  return {
    snapshot,

    get(id) {
      syncWithStore(id)
      return sessionOf(id)
    },

    /** Starts the idle controllers of a long list, which would have held up the first screen. */
    connectAll,

    /** Calls back once, as soon as each controller is known to be online or not. That takes 15 s at most. */
    afterConnecting(action) {
      function check() {
        if (ids().some(id => snapshot(id).connection === 'connecting')) return
        changes.off('change', check)
        action()
      }
      changes.on('change', check)
      check()
    },

    /** The controllers that have an alarm or an undelivered stop, which every screen must show. */
    urgent: () =>
      stores.controllers.all().flatMap(({ id, name }) => {
        if (!sessionOf(id)?.needsAttention()) return []
        const { alarm, stopWaiting } = snapshot(id)
        return { controllerId: id, name, alarm, stopWaiting }
      }),

    /** Resolves to `{}` once the controller is saved, or to the `{reason}` why nothing was. */
    async pair({ name, id, code, server, signal }) {
      const { token, reason, retryAfterS } = await requestPairing({ WebSocket, server, id, code, signal })
      if (!token) return { reason, retryAfterS }
      try {
        await secrets.set(tokenKey(id), token)
      } catch {
        return { reason: 'not_saved' }
      }
      await stores.controllers.put(id, { id, name, server, pairedAt: Date.now() })
      return {}
    },

    async remove(id) {
      await stores.controllers.remove(id)
      notices.dismiss(id)
      const stops = stores.stops.all().filter(stop => stop.controllerId === id)
      const commands = stores.commands.all().filter(command => command.controllerId === id)
      await Promise.all([
        secrets.remove(tokenKey(id)),
        archive.removeController(id),
        ...[stores.settings, stores.lastSeen, stores.lastStatus, stores.lastUsed].map(store => store.remove(id)),
        ...stops.map(stop => stores.stops.remove(stop.frame.id)),
        ...commands.map(command => stores.commands.remove(command.id)),
      ])
    },

    wake: () => entries.forEach(({ session }) => session.wake()),

    setNetwork(connected) {
      hasNetwork = connected
      entries.forEach(({ session }) => session.setNetwork(connected))
    },

    subscribe(listener) {
      changes.on('change', listener)
      return () => changes.off('change', listener)
    },

    close() {
      closed = true
      unsubscribe()
      for (const id of [...entries.keys()]) closeSession(id)
    },
  }
}
