import FakeTimers from '@sinonjs/fake-timers'
import { createNotices } from '../../store/notices.js'
import { createStores } from '../../store/stores.js'
import { memoryStorage } from '../../store/testing/memoryStorage.js'
import { createClock } from '../clock.js'
import { showCommandNotices } from '../commandNotices.js'
import { persistSession, storedSettings } from '../persistence.js'
import { createSession } from '../session.js'

export const STATUS = { op: 'status', t: 0, mode: 'manual', state: 'manual', boilerC: 78, powerPct: 50, leak: false }

const CONTROLLER = { id: 'A1B2C3D4E5F6', name: 'Shed', server: 'wss://still.example/ws', pairedAt: 1 }

/** A session whose server the test plays by hand. It has just heard `firstStatus`, unless that is null. */
export function rig(t, firstStatus = STATUS) {
  const timers = FakeTimers.install({ toFake: ['setTimeout', 'clearTimeout', 'Date'], now: 1.8e12 })
  const storage = memoryStorage()
  const newStores = () => createStores({ storage, onProblem() {} })
  let heldMs = 0
  let ids = 0
  let session
  t.mock.method(performance, 'now', () => timers.performance.now() + heldMs)
  t.after(() => {
    session.close()
    timers.uninstall()
  })

  /** A sleeping phone's calendar runs on while its timers and its steady clock stand still. */
  const sleep = ms => timers.setSystemTime(Date.now() + ms)

  /** In the background on Android, only the timers stand still. */
  function holdTimers(ms) {
    heldMs += ms
    sleep(ms)
  }

  async function reopen(afterMs) {
    session.close()
    timers.tick(afterMs)
    const stores = newStores()
    await stores.loadAll()
    return open(stores)
  }

  function open(stores) {
    const { id } = CONTROLLER
    const [sockets, sent, heard] = [[], [], []]
    class WebSocket {
      constructor() {
        sockets.push(this)
      }
      send = text => sent.push(JSON.parse(text))
      close() {}
    }
    const connectQueue = {
      isHeldUp: false,
      enqueue(openSocket) {
        if (!connectQueue.isHeldUp) openSocket()
        return () => {}
      },
    }
    const notices = createNotices()
    stores.controllers.put(id, CONTROLLER)
    session = createSession({
      controller: CONTROLLER,
      stores,
      knownSettings: () => storedSettings(stores, id),
      clock: createClock(),
      newId: () => `id${ids++}`,
      WebSocket,
      connectQueue,
    })
    persistSession({ id, session, stores })
    showCommandNotices({ id, session, stores, notices })
    session.events.on('*', type => heard.push(type))
    session.start('token', true)
    sockets[0].onopen()

    const say = message =>
      sockets.at(-1).onmessage({ data: typeof message === 'string' ? message : JSON.stringify(message) })
    const commands = () => sent.filter(({ op }) => op === 'cmd')
    const time = { timers, sleep, holdTimers }
    return { ...time, session, sockets, connectQueue, storage, notices, sent, heard, say, commands, reopen }
  }

  const opened = open(newStores())
  if (firstStatus) opened.say(firstStatus)
  return opened
}
