import assert from 'node:assert/strict'
import test from 'node:test'
import seedrandom from 'seedrandom'
import { startRealClock } from './clock.js'
import { bootController } from './controller.js'
import { openStore } from './storage/store.js'
import { createDisk } from './testing/disk.js'
import { assertNear, CODE, fakeSocket, ID, installFakeClock } from './testing/standIn.js'

const FITTED = ['boiler', 'column', 'heater', 'valveA', 'valveB', 'cooling']
const COLD = { boiler: 20, column: 20 }

/** A controller on the real clock under fake timers, over a driver that records what is written to it. */
function openController(t, { sample = COLD, jitterMs = () => 0, trustedMs = () => Date.now() } = {}) {
  const clock = installFakeClock()
  const [sent, writes, calls] = [[], [], []]
  const socket = fakeSocket(sent)
  const disk = createDisk()
  const log = () => calls.push('log')
  const store = openStore({ ...disk, commit: (...args) => (calls.push('save'), disk.commit(...args)) }, log)
  const driver = {
    fitted: FITTED,
    read: () => (calls.push('read'), sample),
    write: outputs => (calls.push('write'), writes.push({ ...outputs, atMs: clock.now })),
  }
  const calendar = { nowMs: () => Date.now(), trustedMs }
  const controller = bootController({ id: ID, code: CODE, openSocket: () => socket, driver, store, calendar, log })
  socket.hear({ op: 'welcome' })

  const exactTimeout = globalThis.setTimeout
  globalThis.setTimeout = (wake, ms) => exactTimeout(wake, Math.max(1, ms + jitterMs()))
  startRealClock(controller)
  t.after(() => {
    globalThis.setTimeout = exactTimeout
    clock.uninstall()
  })

  function ask(name, args) {
    socket.hear({ op: 'cmd', id: `command-${sent.length}`, name, args })
    return sent.at(-1).reason ?? sent.at(-1).op
  }
  return { status: controller.status, clock, driver, sent, writes, calls, ask }
}

/** As the Pi's kernel times it: a full share lasts up to 1.5 s, and each write replaces the last. */
function secondsOn(writes, output) {
  const lastsMs = share => (share === 1 ? 1500 : share * 1000)
  const spansMs = writes.slice(1).map(({ atMs }, at) => Math.min(lastsMs(writes[at][output]), atMs - writes[at].atMs))
  return spansMs.reduce((sum, ms) => sum + ms, 0) / 1000
}

const fail = () => {
  throw new Error('the bus is down')
}

for (const stop of ['emergency_stop', 'stop_run']) {
  test(`${stop} writes the outputs before it reads, saves or logs`, t => {
    const { ask, clock, calls, writes } = openController(t)
    ask('set_power', { pct: 100 })
    clock.tick(1300)
    assert.equal(writes.at(-1).heater, 1)
    calls.length = writes.length = 0
    ask(stop)
    assert.deepEqual([calls, writes[0].heater], [['write', 'read', 'save'], 0])
  })
}

test('a stop works when the next read throws', t => {
  const { ask, clock, driver, writes } = openController(t)
  ask('set_power', { pct: 100 })
  clock.tick(1000)
  driver.read = fail
  assert.deepEqual([ask('emergency_stop'), writes.at(-1).heater], ['ack', 0])
})

for (const [what, name, broken, problem] of [
  ['read throws', 'read', fail, /the bus is down/],
  ['read gives text', 'read', () => '78.2', /read\(\) gave '78.2'/],
  ['read is async', 'read', async () => fail(), /gave a promise/],
  ['a reading throws', 'read', () => Object.defineProperty({}, 'boiler', { get: fail }), /the bus is down/],
  ['write throws', 'write', fail, /the bus is down/],
  ['write rejects', 'write', () => Promise.reject('no reply'), /no reply/],
]) {
  test(`when ${what}, one alarm says so, and cannot be reset until the driver works`, async t => {
    const { ask, clock, driver, sent, status, writes } = openController(t)
    ask('set_power', { pct: 100 })
    const working = driver[name]
    driver[name] = outputs => (working(outputs), broken())
    await clock.tickAsync(1000)
    assert.equal(writes.at(-1).heater, 0)
    await clock.tickAsync(4000)
    assert.deepEqual(
      sent.filter(({ op }) => op === 'alarm'),
      [{ op: 'alarm', kind: 'driver' }],
    )
    assert.match(sent.find(({ type }) => type === 'alarm').detail, problem)
    assert.equal(ask('reset_alarm'), 'alarm_persists')

    driver[name] = working
    await clock.tickAsync(1000)
    assert.deepEqual([ask('reset_alarm'), status().state], ['ack', 'idle'])
  })
}

test('a value that is not a finite number is no reading, and nor is one of a probe that is not fitted', t => {
  const { clock, driver, status } = openController(t)
  for (const boiler of [null, undefined, NaN, Infinity, '20', true, [20], 20n]) {
    driver.read = () => ({ boiler, column: 20, vent: 99 })
    clock.tick(1000)
    assert.deepEqual([status().boilerC, status().columnC, status().ventC], [null, 20, null])
  }
})

for (const mlH of [20, 150, 1234, 3000]) {
  test(`with ticks early and late, run time is exact and ${mlH} ml/h is delivered within 2 %`, t => {
    const random = seedrandom(String(mlH))
    const jitterMs = () => Math.round(random() < 0.1 ? 300 * random() : 40 * random() - 20)
    const { ask, clock, status, writes } = openController(t, { jitterMs })
    ask('set_rate', { mlH })
    ask('set_valve', { valve: 'takeoff', open: true })
    clock.tick(3600e3 + 700)
    assert.equal(status().run.elapsedS, 3600)
    assertNear((secondsOn(writes, 'valveB') * status().settings.valveFlowMlH) / 3600, mlH, 0.02 * mlH)
  })
}

test('commands between ticks do not lengthen a pulse, and what they switch off goes off at once', t => {
  const { ask, clock, writes } = openController(t)
  ask('set_power', { pct: 40 })
  clock.tick(300)
  for (let second = 0; second < 11; second++) {
    const open = second % 2 === 0
    ask('set_valve', { valve: 'cooling', open })
    if (!open) assert.equal(writes.at(-1).cooling, 0)
    clock.tick(1000)
  }
  assertNear(secondsOn(writes, 'heater'), 4, 0.001)
})

test('a stall counts as run time, with no burst of writes and no invented readings', t => {
  const { ask, clock, sent, status, writes } = openController(t)
  ask('set_power', { pct: 50 })
  clock.tick(2000)
  writes.length = 0
  clock.jump(9500)
  clock.tick(4000)
  assert.deepEqual([status().run.elapsedS, writes.length], [15, 5])
  ask('get_history', { runId: status().run.id })
  assert.deepEqual(
    sent.at(-2).page.readings.map(([atS, boilerC, , , , , powerPct]) => [atS, boilerC, powerPct]),
    [
      [0, 20, 50],
      [5, null, 0],
      [10, null, 0],
      [15, 20, 50],
    ],
  )
})

test('through stalls, the volume counted is what the valve passed', t => {
  const { ask, clock, status, writes } = openController(t, { sample: { boiler: 90, column: 78.2 } })
  ask('set_power', { pct: 100 })
  clock.tick(120000)
  ask('set_rate', { mlH: 1500 })
  ask('set_valve', { valve: 'takeoff', open: true })
  for (const stallMs of [2500, 7000, 61000, 0]) {
    clock.tick(150000)
    clock.jump(stallMs)
  }
  const { run, settings } = status()
  const passedMl = (secondsOn(writes, 'valveB') * settings.valveFlowMlH) / 3600
  assertNear(passedMl, 250, 10)
  assertNear(run.collectedMl.body, passedMl, 0.02 * passedMl)
})

test('a run has no date until the calendar is set, and then its true one; run time does not jump', t => {
  const MONDAY_MS = Date.UTC(2026, 0, 5)
  const { ask, clock, status } = openController(t, { trustedMs: () => (Date.now() < MONDAY_MS ? null : Date.now()) })
  ask('set_power', { pct: 5 })
  clock.tick(20000)
  assert.equal(status().run.startedAt, null)
  clock.setSystemTime(MONDAY_MS)
  clock.tick(1000)
  assert.deepEqual([status().run.startedAt, status().run.elapsedS], [MONDAY_MS - 20000, 21])
})
