import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { setImmediate as settle } from 'node:timers/promises'
import { createNotices } from '../store/notices.js'
import { createArchive } from '../store/runs/archive.js'
import { createMemoryBulk } from '../store/runs/testing/memoryBulk.js'
import { createStores } from '../store/stores.js'
import { memoryStorage } from '../store/testing/memoryStorage.js'
import { createSessionManager } from './sessionManager.js'

const idOf = number => String(number).padStart(12, '0')

/** Sessions for controllers last seen in these states. `openSockets` opens its sockets, and gives what each one sent. */
function rig(t, states) {
  const stores = createStores({ storage: memoryStorage(), onProblem: assert.fail })
  states.forEach((state, number) => {
    const id = idOf(number)
    stores.controllers.put(id, { id, name: `Still ${number}`, server: 'wss://still.example/ws', pairedAt: 1 })
    stores.lastSeen.put(id, { state })
  })
  const sockets = []
  class WebSocket {
    sent = []
    constructor() {
      sockets.push(this)
    }
    send = text => this.sent.push(JSON.parse(text))
    close() {}
  }
  const sessions = createSessionManager({
    stores,
    secrets: { get: async () => 'token' },
    archive: createArchive({ bulk: createMemoryBulk(), newId: randomUUID, onProblem: assert.fail }),
    notices: createNotices(),
    newId: randomUUID,
    WebSocket,
    openingAtOnce: Infinity,
  })
  t.after(sessions.close)
  async function openSockets() {
    await settle()
    const opening = sockets.splice(0)
    opening.forEach(socket => socket.onopen())
    return opening.map(({ sent }) =>
      sent
        .filter(({ op }) => op !== 'ping')
        .map(({ id, name }) => name ?? Number(id))
        .join(' '),
    )
  }
  return { sessions, openSockets }
}

const LONG_LIST = ['idle', 'idle', 'body', 'finished', 'idle']

test('a short list connects at once, the running first', async t => {
  assert.deepEqual(await rig(t, ['idle', 'heating', 'idle']).openSockets(), ['1', '0', '2'])
})

test('of a long list only the running connect before the first screen', async t => {
  const { sessions, openSockets } = rig(t, LONG_LIST)
  assert.deepEqual(await openSockets(), ['2'])
  sessions.connectAll()
  assert.deepEqual(await openSockets(), ['0', '1', '3', '4'])
})

test('a stop for a controller that has not been started is sent', async t => {
  const { sessions, openSockets } = rig(t, LONG_LIST)
  await openSockets()
  sessions.get(idOf(4)).emergencyStop()
  assert.deepEqual(await openSockets(), ['4 emergency_stop'])
})

test('a closed manager starts nothing', async t => {
  const { sessions, openSockets } = rig(t, LONG_LIST)
  sessions.close()
  sessions.connectAll()
  assert.deepEqual(await openSockets(), [])
})
