import FakeTimers from '@sinonjs/fake-timers'
import * as fc from 'fast-check'
import mitt from 'mitt'
import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { afterEach, beforeEach, mock, test } from 'node:test'
import { GIVE_UP_AFTER_MS } from '../../domain/watch.js'
import { createNotices } from '../../store/notices.js'
import { createArchive } from '../../store/runs/archive.js'
import { createMemoryBulk } from '../../store/runs/testing/memoryBulk.js'
import { createStores } from '../../store/stores.js'
import { memoryStorage } from '../../store/testing/memoryStorage.js'
import { createAttention } from '../attention/attention.js'
import { createClock } from '../clock.js'
import { createSessionManager } from '../sessionManager.js'
import { DEAD_WATCH } from './backgroundHold.js'
import { REPOST_ALARM_MS } from './notifier.js'
import { createWatch, LINGER_MS, TEST_AFTER_MS } from './watch.js'

const ID = 'A1B2C3D4E5F6'
const TWO_MINUTES_MS = 120000
const IDLE = { mode: 'idle', state: 'idle', powerPct: 0 }
const RUNNING = { mode: 'distillation', state: 'collecting', powerPct: 50 }
const LEAKING = { ...RUNNING, state: 'emergency', powerPct: 0, leak: true }

let timers
beforeEach(() => {
  timers = FakeTimers.install({ toFake: ['setTimeout', 'clearTimeout', 'Date'], now: 1.8e12 })
  mock.method(performance, 'now', () => timers.performance.now())
})
afterEach(() => {
  timers.uninstall()
  mock.restoreAll()
})

/** A phone that, like Android, gives a hold only to an app in front. */
function createPhone() {
  const events = mitt()
  const phone = { inFront: true, line: null, holdsTaken: 0, deadAt: null, permission: 'unasked', prompts: 0 }
  const [shown, posts] = [new Map(), []]
  const device = {
    isInFront: () => phone.inFront,
    onFrontChange: listener => (events.on('front', listener), () => {}),
    background: {
      support: 'ready',
      async hold(line) {
        if (phone.line === null && !phone.inFront) return false
        if (phone.line === null) phone.holdsTaken++
        phone.line = line
        return true
      },
      release: () => (phone.line = null),
    },
    notifications: {
      show: ({ id, title }) => (shown.set(id, title), posts.push(title)),
      remove: id => shown.delete(id),
      removeAll: () => shown.clear(),
      schedule: (notification, ms) => (assert.equal(notification, DEAD_WATCH), (phone.deadAt = Date.now() + ms)),
      unschedule: () => (phone.deadAt = null),
      onSilence: () => () => {},
      readSettings: async () => ({ permission: phone.permission }),
      askPermission: async () => phone.prompts++,
    },
  }
  function setFront(inFront) {
    phone.inFront = inFront
    events.emit('front')
    return timers.tickAsync(0)
  }
  return Object.assign(phone, { device, posts, setFront, shown: () => [...shown.values()] })
}

/** The app's real services on that phone, and a controller that sends its `status` every 5 s of `pass`. */
async function rig(firstStatus) {
  const stores = createStores({ storage: memoryStorage(), onProblem: assert.fail })
  stores.controllers.put(ID, { id: ID, name: 'Shed', server: 'wss://still.example/ws', pairedAt: 1 })
  let socket
  class WebSocket {
    constructor() {
      socket = this
      queueMicrotask(() => this.onopen?.())
    }
    send() {}
    close() {}
  }
  const notices = createNotices()
  const archive = createArchive({ bulk: createMemoryBulk(), newId: randomUUID, onProblem: assert.fail })
  const secrets = { get: async () => 'token', remove() {} }
  const sessions = createSessionManager({
    ...{ stores, secrets, archive, notices, WebSocket },
    ...{ newId: randomUUID, openingAtOnce: Infinity },
  })
  const attention = createAttention({ stores, sessions, notices })
  const phone = createPhone()
  const watch = createWatch({ stores, sessions, attention, clock: createClock(), device: phone.device })
  let status

  async function say(next = status) {
    status = next
    await timers.tickAsync(0)
    if (status)
      socket.onmessage?.({ data: JSON.stringify({ op: 'status', t: 0, boilerC: 88, leak: false, ...status }) })
    await timers.tickAsync(0)
  }

  async function pass(ms) {
    for (let passed = 0; passed < ms; passed += 5000) {
      await timers.tickAsync(5000)
      await say()
    }
  }

  const freeze = ms => timers.setSystemTime(Date.now() + ms)
  await say(firstStatus)
  return { phone, watch, attention, sessions, say, pass, freeze }
}

test('a run that ends while locked is announced before the phone is let go', async () => {
  const { phone, say, pass } = await rig(RUNNING)
  await phone.setFront(false)
  await pass(5000)
  assert.equal(phone.line, 'Shed: collecting, boiler 88.0 °C')
  await say({ ...RUNNING, state: 'finished', powerPct: 0 })
  assert.equal(phone.deadAt, null)
  await pass(5000)
  assert.deepEqual([phone.line, phone.shown()], ['Nothing is running', ['Shed: the distillation run is complete']])
  await pass(LINGER_MS)
  assert.equal(phone.line, null)
})

test('lost contact notifies and is no dead watch, and is given up after half a day', async () => {
  const { phone, say, pass, freeze } = await rig(RUNNING)
  await phone.setFront(false)
  await say(null)
  await pass(2 * TWO_MINUTES_MS)
  assert.deepEqual([phone.line, phone.posts], ['Shed: Offline', ['Shed: contact lost']])
  assert.ok(phone.deadAt > Date.now())
  freeze(GIVE_UP_AFTER_MS)
  await pass(10000)
  assert.deepEqual([phone.line, phone.deadAt], [null, null])
})

test('an alarm is posted again and again, until it is silenced', async () => {
  const { phone, attention, say, pass } = await rig(IDLE)
  await say(LEAKING)
  assert.deepEqual(phone.posts, [])
  await phone.setFront(false)
  await pass(2 * REPOST_ALARM_MS)
  assert.deepEqual(phone.posts, Array(3).fill('Shed: Water leak'))
  attention.acknowledge(`${ID}/alarm`)
  await pass(2 * REPOST_ALARM_MS)
  assert.deepEqual([phone.posts.length, phone.shown()], [3, []])
})

test('a run that starts while the app cannot take a hold is reported as unwatched', async () => {
  const { phone, watch, say, pass } = await rig(IDLE)
  await phone.setFront(false)
  await say(RUNNING)
  const { deadAt } = phone
  await pass(60000)
  assert.deepEqual([phone.line, phone.deadAt], [null, deadAt])
  assert.ok(deadAt < Date.now() + 60000)
  await say(IDLE)
  await pass(2 * LINGER_MS)
  await phone.setFront(true)
  assert.equal(watch.get().ringsLocked, true)
})

test('a hold that the system may have ended is taken afresh', async () => {
  const { phone, freeze } = await rig(RUNNING)
  await phone.setFront(false)
  freeze(TWO_MINUTES_MS)
  await phone.setFront(true)
  assert.equal(phone.holdsTaken, 2)
})

test('permission is asked for once a run, and never over an alarm', async () => {
  const { phone, attention, say, pass } = await rig(LEAKING)
  await pass(10000)
  attention.acknowledge(`${ID}/alarm`)
  await say(IDLE)
  assert.equal(phone.prompts, 0)
  await say(RUNNING)
  await pass(20000)
  assert.equal(phone.prompts, 1)
})

test('the test alarm rings on time, or admits that the app was not running', async () => {
  const { phone, watch, attention, freeze } = await rig(null)
  watch.startTest()
  await phone.setFront(false)
  await timers.tickAsync(TEST_AFTER_MS - 1)
  assert.deepEqual([phone.line, phone.shown()], ['Testing the alarm', []])
  await timers.tickAsync(1)
  assert.deepEqual(phone.shown(), ['Test alarm'])
  attention.acknowledge('test')

  watch.startTest()
  const { dueAt } = watch.get().test
  freeze(2 * TEST_AFTER_MS)
  await phone.setFront(true)
  assert.deepEqual([watch.get().test, attention.list()], [{ missedAt: dueAt }, []])
})

test('in any order of events, what needs a watch has one or a warning, and nothing else keeps the phone awake', async () => {
  const names = ['idle', 'run', 'leak', 'mute', 'lock', 'unlock', 'silence', 'stop', 'test', 'wait', 'remove']
  const holds = fc.asyncProperty(fc.array(fc.constantFrom(...names), { maxLength: 25 }), async steps => {
    timers.reset()
    const { phone, watch, attention, sessions, say, pass } = await rig(IDLE)
    const actions = {
      idle: () => say(IDLE),
      run: () => say(RUNNING),
      leak: () => say(LEAKING),
      mute: () => say(null),
      lock: () => phone.setFront(false),
      unlock: () => phone.setFront(true),
      silence: () => attention.list().forEach(({ id }) => attention.acknowledge(id)),
      stop: () => sessions.get(ID)?.emergencyStop(),
      test: watch.startTest,
      wait: () => pass(30000),
      remove: () => sessions.remove(ID),
    }
    for (const step of steps) {
      const wasNeeded = watch.get().isNeeded
      await actions[step]()
      await timers.tickAsync(0)
      const { isNeeded } = watch.get()
      const { status, alarm, stopWaiting } = sessions.snapshot(ID)
      if (alarm || stopWaiting || status?.state === RUNNING.state) assert.ok(isNeeded)
      assert.equal(phone.deadAt !== null && phone.deadAt < Date.now() + TWO_MINUTES_MS, isNeeded)
      if (isNeeded && phone.inFront) assert.notEqual(phone.line, null)
      if (isNeeded && phone.line) assert.ok(phone.deadAt > Date.now() + 60000)
      if (step === 'wait' && !wasNeeded && !isNeeded) assert.equal(phone.line, null)
      const ringing = attention.list().filter(({ sound, seen }) => sound === 'siren' && !seen)
      if (phone.inFront) assert.deepEqual(phone.shown(), [])
      else for (const { title } of ringing) assert.ok(phone.shown().includes(title))
    }
  })
  await fc.assert(holds, { seed: 16, numRuns: 80 })
})
