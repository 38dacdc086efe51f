import { createStandIn } from '../../controller/standIn.js'
import { commandFrame } from '../../protocol/commands.js'
import { createRelay } from '../../server/relay/index.js'
import { createMemoryStore } from '../../server/stores/memory.js'
import { CODE, ID, pair, SECRET } from '../../server/testing/samples.js'
import { startPhone } from './phone.js'
import { createRoute, webSocketOver } from './route.js'

const NO_CONNECTION = { send() {}, ping() {}, close() {}, pause() {}, resume() {} }

/** Older firmware tells its uptime but has no ping, and writes its flags as text. */
function asOlderFirmware(text) {
  const frame = JSON.parse(text)
  if (frame.op === 'ack' && frame.bootId) return JSON.stringify({ op: 'nack', id: frame.id, reason: 'unknown_command' })
  if (frame.op !== 'status') return text
  return JSON.stringify({
    ...frame,
    leak: String(frame.leak),
    features: frame.features.filter(name => name !== 'ping'),
  })
}

/** A phone, the relay and a controller with this `firmware`, which tell `events` all that they do. */
export function createWorld({ firmware, random, newId, events }) {
  const store = createMemoryStore()
  let relay = createRelay({ store, secret: SECRET })

  const routeOf = (device, address) =>
    createRoute({
      address,
      relay: () => relay,
      random,
      onSent: text => events.emit(`${device}Sent`, text),
      onReceived: (text, relayedAt) => events.emit(`${device}Received`, text, relayedAt),
    })
  const routes = { phone: routeOf('phone', '192.0.2.1'), controller: routeOf('controller', '192.0.2.2') }

  function openSocket() {
    const socket = routes.controller.dial()
    const { send } = socket
    if (firmware === 'older') socket.send = text => send(asOlderFirmware(text))
    return socket
  }

  const standIn = createStandIn({ id: ID, code: CODE, openSocket, coreOnly: firmware === 'core-only' })
  let isOnRightStore = true

  function killRelay() {
    Object.values(routes).forEach(route => route.drop())
    relay?.close()
    relay = null
    isOnRightStore = false
  }

  function restartRelay(onStore) {
    killRelay()
    relay = createRelay({ store: onStore, secret: SECRET })
    isOnRightStore = onStore === store
  }

  const world = {
    routes,
    standIn,
    phone: null,
    session: null,
    killRelay,
    restartRelayEmpty: () => restartRelay(createMemoryStore()),

    async openApp(disk) {
      const onProblem = text => events.emit('problem', text)
      const phone = await startPhone({ WebSocket: webSocketOver(routes.phone), random, newId, onProblem, disk })
      phone.notices.subscribe(() => events.emit('banners', phone.notices.get().banners))
      world.phone = phone
    },

    pair: () => world.phone.sessions.pair({ name: 'Still', id: ID, code: CODE, server: 'wss://still.example/ws' }),

    watchSession() {
      const session = (world.session = world.phone.sessions.get(ID))
      for (const type of ['status', 'command', 'verdict']) {
        session.events.on(type, detail => events.emit(type, detail))
      }
    },

    look: () => world.session && events.emit('look', world.session.snapshot()),

    async restartApp() {
      events.emit('appKilled')
      await world.openApp(world.phone.kill())
      world.watchSession()
      world.look()
    },

    /** From someone else's phone, on a perfect link. */
    sendFromElsewhere(name, args) {
      const other = relay?.accept(NO_CONNECTION, '192.0.2.3')
      for (const frame of [pair(), commandFrame({ id: newId(), name, args })]) other?.receive(JSON.stringify(frame))
      setTimeout(() => other?.end(), 1)
    },

    heal() {
      Object.values(routes).forEach(route => route.heal())
      if (!isOnRightStore) restartRelay(store)
      for (const fault of ['power', 'leak', 'silence', 'ignore']) standIn.clear(fault)
      world.phone.storage.full = false
    },

    close() {
      world.phone?.kill()
      standIn.close()
      relay?.close()
    },
  }
  return world
}
