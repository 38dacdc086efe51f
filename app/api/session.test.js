import FakeTimers from '@sinonjs/fake-timers'
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DEFAULT_SETTINGS } from '../../protocol/settings.js'
import { createStores } from '../store/stores.js'
import { memoryStorage } from '../store/testing/memoryStorage.js'
import { createClock } from './clock.js'
import { createSession } from './session.js'

const STATUS = { op: 'status', t: 0, mode: 'manual', state: 'manual', boilerC: 78, powerPct: 50, leak: false }

/** A live session whose server the test plays by hand. */
function rig(t) {
  const timers = FakeTimers.install({ toFake: ['setTimeout', 'clearTimeout', 'Date', 'performance'] })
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
    enqueue(open) {
      if (!connectQueue.isHeldUp) open()
      return () => {}
    },
  }
  const storage = memoryStorage()
  let ids = 0
  const session = createSession({
    controller: { id: 'A1B2C3D4E5F6', server: 'wss://still.example/ws' },
    stores: createStores({ storage, onProblem() {} }),
    knownSettings: () => DEFAULT_SETTINGS,
    clock: createClock(),
    newId: () => `id${ids++}`,
    WebSocket,
    connectQueue,
  })
  t.after(() => {
    session.close()
    timers.uninstall()
  })
  session.events.on('*', type => heard.push(type))
  const say = message =>
    sockets.at(-1).onmessage({ data: typeof message === 'string' ? message : JSON.stringify(message) })
  session.start('token', true)
  sockets[0].onopen()
  say(STATUS)
  const commands = () => sent.filter(({ op }) => op === 'cmd')
  // A sleeping phone's calendar runs on while its timers stand still.
  const sleep = ms => timers.setSystemTime(Date.now() + ms)
  return { session, timers, sockets, connectQueue, storage, heard, say, commands, sleep }
}

test('a retry whose timer fires after the phone has slept is not sent', async t => {
  const { session, timers, commands, sleep } = rig(t)
  const outcome = session.send('set_power', { pct: 100 })
  sleep(600000)
  timers.tick(5000)
  // The calendar may only have jumped, in which case the first try can still act.
  assert.ok(session.snapshot().pending.heater)
  timers.tick(5000)
  assert.deepEqual(await outcome, { status: 'failed', reason: 'no_answer' })
  assert.equal(commands().length, 1)
})

test('frames that waited while the phone slept are dropped, and a quick return is not announced', t => {
  const { session, sockets, heard, say, sleep } = rig(t)
  sleep(600000)
  say(STATUS)
  assert.deepEqual([session.snapshot().live, session.snapshot().connection], [false, 'connecting'])
  sockets[1].onopen()
  say(STATUS)
  assert.equal(session.snapshot().connection, 'online')
  assert.ok(!heard.includes('lost'))
})

test('a second press is a new stop, and the ack of the first does not clear it', async t => {
  const { session, say } = rig(t)
  const [first, second] = [session.emergencyStop(), session.emergencyStop()]
  assert.notEqual(first.id, second.id)
  say({ op: 'ack', id: first.id })
  say({ op: 'nack', id: second.id, reason: 'not_now' })
  assert.equal(session.snapshot().stopWaiting, true)
  say({ op: 'ack', id: second.id })
  assert.equal(session.snapshot().stopWaiting, false)
})

test('a stop goes out at once and is repeated, even with the disk full', t => {
  const { session, timers, storage, commands } = rig(t)
  storage.full = true
  session.send('set_power', { pct: 100 }, { debounced: true })
  session.emergencyStop()
  assert.equal(commands().length, 1)
  timers.tick(4000)
  assert.deepEqual(
    commands().map(({ name, priority }) => `${name} ${priority}`),
    Array(3).fill('emergency_stop top'),
  )
})

test('a stop does not wait behind other sockets that are opening', t => {
  const { session, sockets, connectQueue, commands } = rig(t)
  connectQueue.isHeldUp = true
  session.setNetwork(true)
  assert.equal(sockets.length, 1)
  const stop = session.emergencyStop()
  sockets[1].onopen()
  assert.deepEqual(commands(), [stop])
})

test('stopping the run ends the retries of what could start another', async t => {
  const { session } = rig(t)
  const heating = session.send('set_power', { pct: 100 })
  session.send('stop_run')
  assert.deepEqual(await heating, { status: 'cancelled' })
})

test('each of an alarm message, a leak and an emergency shows the alarm', t => {
  const { session, say } = rig(t)
  const kind = () => session.snapshot().alarm?.kind
  say({ op: 'alarm', kind: 'vent' })
  say(STATUS)
  assert.equal(kind(), 'vent')
  session.silence()
  say(STATUS)
  assert.equal(kind(), undefined)
  say({ ...STATUS, leak: 1 })
  assert.deepEqual(session.snapshot().alarm, { kind: 'leak', probe: null, silenced: false })
  say(STATUS)
  say({ ...STATUS, state: 'emergency' })
  assert.equal(kind(), 'unknown')
})

test("silencing one run's alarm does not silence the next run's", t => {
  const { session, say } = rig(t)
  const emergencyIn = id => say({ ...STATUS, state: 'emergency', alarm: 'leak', run: { id, elapsedS: 5 } })
  emergencyIn('first')
  session.silence()
  emergencyIn('second')
  assert.equal(session.snapshot().alarm.silenced, false)
})

test('a bad frame crashes nothing, and a bad field costs only itself', t => {
  const { session, heard, say } = rig(t)
  for (const frame of ['{', 'null', '[]', '{"op":"status"}', 'x'.repeat(70000)]) say(frame)
  assert.equal(heard.filter(type => type === 'unreadable').length, 5)
  say({ ...STATUS, boilerC: -127, columnC: '78', ventC: 21, valves: 3, run: 'soon', settings: {} })
  const { temperatures, status } = session.snapshot()
  assert.deepEqual(temperatures, { boiler: null, column: null, takeoff: null, vent: 21, mash: null })
  assert.deepEqual(status.valves, { takeoff: null, heads: null, cooling: null })
})

test('reconnecting backs off to a few seconds, and a returning network cuts the wait short', t => {
  const { session, timers, sockets } = rig(t)
  for (let failures = 1; failures <= 10; failures++) {
    sockets.at(-1).onclose()
    timers.tick(4000)
    assert.equal(sockets.length, failures + 1)
  }
  sockets.at(-1).onclose()
  timers.tick(1999)
  assert.equal(sockets.length, 11)
  session.setNetwork(true)
  assert.equal(sockets.length, 12)
})
