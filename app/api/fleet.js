import mitt from 'mitt'
import { isRunning } from '../../protocol/states.js'
import { announceEnding, announceSession } from './announcer.js'
import { keepBooks, storedSettings } from './bookkeeping.js'
import { createClock } from './clock.js'
import { createLine } from './line.js'
import { requestPairing } from './pairing.js'
import { blankSnapshot, createSession } from './session.js'

const SHORT_LIST = 4

const tokenKey = id => `token.${id}`

/** Keeps a live session for each paired controller. `subscribe` gives the id of the one that changed. */
export function createFleet({ stores, secrets, archive, notices, newId, WebSocket, openingAtOnce, random }) {
  const clock = createClock()
  const joinLine = createLine(openingAtOnce)
  const members = new Map()
  const changes = mitt()
  let network = true
  let closed = false

  const sessionOf = id => members.get(id)?.session
  const snapshot = id => sessionOf(id)?.snapshot() ?? blankSnapshot(storedSettings(stores, id))

  async function admit(controller) {
    const { id, pairedAt } = controller
    const knownSettings = () => storedSettings(stores, id)
    const session = createSession({ controller, stores, knownSettings, clock, newId, WebSocket, joinLine, random })
    members.set(id, { session, pairedAt, closeBooks: keepBooks({ id, session, stores, archive }) })
    announceSession({ id, session, stores, notices })
    session.events.on('change', () => changes.emit('change', id))
    // An unreadable token is mended as a revoked one is, by pairing again.
    const token = await secrets.get(tokenKey(id)).catch(() => null)
    if (sessionOf(id) === session) session.start(token, network)
  }

  function release(id) {
    members.get(id)?.session.close()
    members.get(id)?.closeBooks()
    members.delete(id)
  }

  /** Brings the session into line with the stored record, which another tab may have written. */
  function follow(id) {
    const controller = stores.controllers.get(id)
    if (closed || members.get(id)?.pairedAt === controller?.pairedAt) return
    release(id)
    if (controller) admit(controller)
    changes.emit('change', id)
  }

  const unsubscribe = stores.controllers.subscribe(follow)
  archive.onRunEnded(ending => announceEnding(ending, { stores, notices }))

  const hasStop = id => stores.stops.all().some(stop => stop.controllerId === id)
  const wasRunning = id => isRunning(stores.sightings.get(id)?.state)
  const ids = () => stores.controllers.all().map(({ id }) => id)
  const startRest = () => ids().forEach(follow)
  // Sockets open in this order. A running still is the likeliest to have an alarm.
  const pressing = [...ids().filter(hasStop), ...ids().filter(wasRunning)]
  pressing.forEach(follow)
  if (ids().length <= SHORT_LIST) startRest()

  return {
    snapshot,

    session(id) {
      follow(id)
      return sessionOf(id)
    },

    /** Starts the idle controllers of a long list, which would have held up the first screen. */
    startRest,

    /** The controllers that have an alarm or an undelivered stop, which every screen must show. */
    urgent: () =>
      stores.controllers.all().flatMap(({ id, name }) => {
        if (!sessionOf(id)?.needsAttention()) return []
        const { alarm, stopWaiting, status, connection } = snapshot(id)
        const latched = status?.state === 'emergency'
        const revoked = connection === 'revoked'
        return { controllerId: id, name, alarm, latched, stopWaiting, revoked }
      }),

    /** Resolves to `{}` once the controller is saved, or to the `{reason}` why nothing was. */
    async pair({ name, id, code, server }) {
      const { token, reason, retryAfterS } = await requestPairing({ WebSocket, server, id, code })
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
      notices.dismiss(`${id}/`)
      const stops = stores.stops.all().filter(stop => stop.controllerId === id)
      await Promise.all([
        secrets.remove(tokenKey(id)),
        archive.removeController(id),
        ...[stores.settings, stores.sightings, stores.habits].map(store => store.remove(id)),
        ...stops.map(stop => stores.stops.remove(stop.frame.id)),
      ])
    },

    wake: () => members.forEach(({ session }) => session.wake()),

    setNetwork(connected) {
      network = connected
      members.forEach(({ session }) => session.setNetwork(connected))
    },

    subscribe(listener) {
      changes.on('change', listener)
      return () => changes.off('change', listener)
    },

    close() {
      closed = true
      unsubscribe()
      for (const id of [...members.keys()]) release(id)
    },
  }
}
