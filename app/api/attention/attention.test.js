import FakeTimers from '@sinonjs/fake-timers'
import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { createNotices, MOST_BANNERS } from '../../store/notices.js'
import { createArchive } from '../../store/runs/archive.js'
import { createMemoryBulk } from '../../store/runs/testing/memoryBulk.js'
import { createStores } from '../../store/stores.js'
import { memoryStorage } from '../../store/testing/memoryStorage.js'
import { createClock } from '../clock.js'
import { createSessionManager } from '../sessionManager.js'
import { showRunEndNotice } from '../sessionNotices.js'
import { STATUS } from '../testing/rig.js'
import { createAttention } from './attention.js'
import { REMIND_EVERY_MS, startSounds } from './sounds.js'

const IDS = { Shed: 'AAAAAAAAAAAA', Tun: 'BBBBBBBBBBBB' }

const condition = (id, kind, code, figures = {}) => ({ id, kind, code, figures, agoS: 0, at: null })
const during = (state, conditions = [], waitingFor = null) => ({
  ...STATUS,
  mode: 'rectification',
  state,
  features: ['conditions', 'waits'],
  run: { id: 'r1', elapsedS: 5, waitingFor },
  conditions,
})
const waitingAs = id => during('body', [condition(id, 'wait', 'change_jar', { outlet: 'B' })], 'jar')
const alarmed = code => ({ ...during('emergency', [condition(code, 'alarm', code)]), alarm: code })

function fakeTimers(t) {
  const timers = FakeTimers.install({ toFake: ['setTimeout', 'clearTimeout', 'Date'], now: 1.8e12 })
  t.mock.method(performance, 'now', () => timers.performance.now())
  t.after(() => timers.uninstall())
  return timers
}

/** The app with no screen, and two controllers whose server the test plays. */
async function open(t, timers, storage = memoryStorage()) {
  const stores = createStores({ storage, onProblem: assert.fail })
  await stores.loadAll()
  const sockets = {}
  class WebSocket {
    constructor(url) {
      sockets[new URL(url).hostname.split('.')[0]] = this
      setTimeout(() => this.onopen?.())
    }
    send(text) {
      const { op, id } = JSON.parse(text)
      if (op === 'ping') setTimeout(() => this.onmessage?.({ data: JSON.stringify({ op: 'pong', id }) }))
    }
    close() {}
  }
  const pair = (name, pairedAt = 1) =>
    stores.controllers.put(IDS[name], { id: IDS[name], name, server: `wss://${name}.example/ws`, pairedAt })
  Object.keys(IDS).forEach(name => pair(name))
  const notices = createNotices()
  const archive = createArchive({ bulk: createMemoryBulk(), newId: randomUUID, onProblem: assert.fail })
  const secrets = { get: async () => 'token', remove: async () => {} }
  const parts = { stores, secrets, archive, notices, newId: randomUUID, WebSocket, openingAtOnce: Infinity }
  const sessions = createSessionManager(parts)
  const attention = createAttention({ stores, sessions, notices })
  const heard = []
  const sound = Object.fromEntries(['chime', 'ring', 'stopRinging'].map(name => [name, () => heard.push(name)]))
  const stopSounds = startSounds({ attention, sessions, clock: createClock(), sound })
  const close = () => [stopSounds, attention.close, sessions.close].forEach(end => end())
  t.after(close)
  await timers.tickAsync(10)

  const latest = {}
  function say(name, status) {
    latest[name] = status
    if (status) sockets[name.toLowerCase()].onmessage({ data: JSON.stringify(status) })
  }

  /** Each controller repeats its latest status every 5 s. */
  async function pass(ms) {
    for (let left = ms; left > 0; left -= 5000) {
      await timers.tickAsync(Math.min(left, 5000))
      Object.entries(latest).forEach(entry => say(...entry))
    }
  }

  const titles = () => attention.list().map(({ title }) => title)
  const end = (run, missed = true) =>
    showRunEndNotice({ controllerId: IDS.Shed, run: { mode: 'manual', ...run }, missed }, parts)
  return { ...parts, sessions, attention, storage, say, pass, pair, end, titles, close, heard: () => heard.splice(0) }
}

test('the gravest comes first, whatever the order of arrival', async t => {
  const { say, pass, end, titles, sessions } = await open(t, fakeTimers(t))
  end({ id: 'e', endReason: 'emergency', alarm: 'leak' })
  for (const id of ['a', 'b']) end({ id, endReason: 'completed' })
  for (const id of ['c', 'd', 'f']) end({ id, endReason: 'user_stop' })
  say('Tun', waitingAs('w'))
  say('Shed', during('body'))
  say('Shed', null)
  await pass(20000)
  sessions.get(IDS.Shed).emergencyStop()
  assert.deepEqual(titles(), [
    'Shed: stop not delivered yet',
    'Shed: contact lost',
    'Tun: Change the jar',
    'Shed: the manual run ended in an emergency',
    ...Array(2).fill('Shed: the manual run is complete'),
    ...Array(3).fill('Shed: the manual run was stopped'),
  ])
})

test('one controller’s danger comes before another’s stop by hand', async t => {
  const { say, pass, titles } = await open(t, fakeTimers(t))
  say('Tun', alarmed('leak'))
  await pass(5000)
  say('Shed', alarmed('manual'))
  assert.deepEqual(titles(), ['Tun: Water leak', 'Shed: Stopped by hand'])
})

test('the list is bounded, and the least grave make room', async t => {
  const { end, titles, attention } = await open(t, fakeTimers(t))
  end({ id: 'e', endReason: 'emergency', endedAt: 1234 })
  for (let id = 100; id < 200; id++) end({ id, endReason: 'completed' })
  assert.equal(titles().length, MOST_BANNERS)
  assert.deepEqual([titles()[0], attention.list()[0].at], ['Shed: the manual run ended in an emergency', 1234])
})

test('a wait chimes until it is seen, stays seen over a restart, and the next one chimes again', async t => {
  const timers = fakeTimers(t)
  const app = await open(t, timers)
  app.say('Tun', waitingAs('first'))
  await app.pass(2 * REMIND_EVERY_MS)
  assert.deepEqual(app.heard(), ['chime', 'chime', 'chime'])
  app.attention.acknowledge(app.attention.list()[0].id)
  await app.pass(2 * REMIND_EVERY_MS)
  assert.deepEqual([app.heard(), app.titles()], [[], ['Tun: Change the jar']])
  app.close()

  const { say, pass, heard, titles } = await open(t, timers, app.storage)
  say('Tun', waitingAs('first'))
  await pass(REMIND_EVERY_MS)
  assert.deepEqual(heard(), [])
  say('Tun', waitingAs('second'))
  say('Tun', during('body'))
  await pass(2 * REMIND_EVERY_MS)
  assert.deepEqual([heard(), titles()], [['chime'], []])
})

test('a new warning chimes though a restarted firmware gives it the id of one that was seen', async t => {
  const { say, pass, heard, attention } = await open(t, fakeTimers(t))
  say('Tun', during('body', [condition('1', 'warning', 'alert', { probe: 'boiler', tempC: 70 })]))
  attention.acknowledge(attention.list()[0].id)
  await pass(REMIND_EVERY_MS)
  assert.deepEqual(heard(), ['chime'])
  say('Tun', during('body', [condition('1', 'warning', 'water_shut')]))
  assert.deepEqual([heard(), attention.list()[0].seen], [['chime'], false])
})

test('a temperature alert chimes, and again once the siren is silenced', async t => {
  const { say, pass, heard, titles, attention } = await open(t, fakeTimers(t))
  say('Tun', during('body', [condition('a', 'warning', 'alert', { probe: 'boiler', tempC: 70 })]))
  assert.match(titles()[0], /^Tun: Boiler probe passed 70/)
  assert.deepEqual(heard(), ['chime'])
  say('Shed', alarmed('leak'))
  await pass(REMIND_EVERY_MS)
  assert.deepEqual(new Set(heard()), new Set(['ring']))
  attention.acknowledge(`${IDS.Shed}/alarm`)
  await pass(REMIND_EVERY_MS)
  assert.deepEqual(heard(), ['stopRinging', 'chime'])
})

test('each change of stage chimes once, and the jar is asked for only where the run will not wait', async t => {
  const { say, pass, heard, titles } = await open(t, fakeTimers(t))
  const { features, conditions, ...core } = during('body')
  say('Shed', during('body'))
  say('Tun', core)
  await pass(10000)
  assert.deepEqual(heard(), [])
  say('Shed', during('tails'))
  await pass(2 * REMIND_EVERY_MS)
  assert.deepEqual([heard(), titles()], [['chime'], []])
  say('Tun', { ...core, state: 'tails' })
  assert.deepEqual([heard(), titles()], [['chime'], ['Tun: change the jar']])
})

test('a stop that is not delivered is quiet at first, then reminds, and keeps its time over a restart', async t => {
  const timers = fakeTimers(t)
  const { sessions, pass, heard, close, storage } = await open(t, timers)
  const pressedAt = Date.now()
  sessions.get(IDS.Shed).emergencyStop()
  assert.deepEqual(heard(), [])
  await pass(REMIND_EVERY_MS)
  assert.deepEqual(heard(), ['chime'])
  close()
  assert.equal((await open(t, timers, storage)).attention.list()[0].at, pressedAt)
})

test('a stop that is not delivered stays listed all through a new pairing', async t => {
  const { sessions, attention, pair, pass } = await open(t, fakeTimers(t))
  sessions.get(IDS.Shed).emergencyStop()
  const isListed = () => attention.list().some(({ kind }) => kind === 'stop')
  const listings = new Set([isListed()])
  attention.subscribe(() => listings.add(isListed()))
  pair('Shed', 2)
  await pass(5000)
  assert.deepEqual([...listings], [true])
})

test('"contact lost" comes back after a restart, and goes with contact, a new pairing or the controller', async t => {
  const timers = fakeTimers(t)
  const first = await open(t, timers)
  Object.keys(IDS).forEach(name => first.say(name, during('body')))
  first.close()
  const { say, pass, pair, titles, sessions } = await open(t, timers, first.storage)
  assert.deepEqual(titles(), [])
  await pass(20000)
  assert.deepEqual(titles().sort(), ['Shed: contact lost', 'Tun: contact lost'])
  pair('Shed', 2)
  assert.deepEqual(titles(), ['Tun: contact lost'])
  await sessions.remove(IDS.Tun)
  assert.deepEqual(titles(), [])
  await pass(20000)
  assert.deepEqual(titles(), ['Shed: contact lost'])
  say('Shed', during('body'))
  assert.deepEqual(titles(), [])
})

test('the test alarm rings until it is silenced, and does not end a real one', async t => {
  const { attention, say, heard, titles } = await open(t, fakeTimers(t))
  attention.ringTest()
  say('Shed', alarmed('leak'))
  attention.acknowledge('test')
  assert.deepEqual([heard(), titles()], [['ring'], ['Shed: Water leak']])
})

test('an emergency that was missed gives the value that tripped it, and a missed aim is no good news', async t => {
  const { end, attention } = await open(t, fakeTimers(t))
  end({ id: 'a', endReason: 'emergency', endedAt: 2, endCause: { code: 'vent', figures: { tempC: 77, limitC: 65 } } })
  const endCause = { code: 'chill_missed', figures: { tempC: 18, mashC: 24 } }
  end({ id: 'b', endReason: 'completed', endedAt: 1, missedAim: true, endCause })
  const [emergency, missed] = attention.list()
  assert.match(emergency.body, /^Vent condenser too hot\. It reached 77/)
  assert.match(`${missed.tone} ${missed.title} ${missed.body}`, /^caution .* missed its aim The target of 18/)
})

test('a run that the controller gives up is announced, where a stop by hand is not', async t => {
  const { end, attention } = await open(t, fakeTimers(t))
  end({ id: 'a', endReason: 'user_stop', endedAt: 1 })
  const endCause = { code: 'unanswered', figures: { waitedS: 7200 } }
  end({ id: 'b', endReason: 'user_stop', endedAt: 2, missedAim: true, endCause })
  const announced = attention.list().filter(({ tone }) => tone === 'caution')
  assert.equal(announced.length, 1)
  assert.match(announced[0].title, /missed its aim/)
})
