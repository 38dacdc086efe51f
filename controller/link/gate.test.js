import assert from 'node:assert/strict'
import test from 'node:test'
import { DEFAULT_PROGRAMS } from '../../protocol/programs.js'
import { EXPIRES_AFTER_MS } from '../../protocol/timing.js'
import { openStandIn } from '../testing/standIn.js'

const mash = runId => ['start_run', { runId, mode: 'mashing', program: DEFAULT_PROGRAMS.mashing }]
const power = pct => ['set_power', { pct }]
const from = (sender, seq) => ({ sender, seq })

test('the status that shows a command comes before its ack', t => {
  const standIn = openStandIn(t)
  standIn.do(...power(60))
  const [status, ack] = standIn.sent.slice(-2)
  assert.deepEqual([status.op, status.powerPct, ack.op], ['status', 60, 'ack'])
})

test('a repeated id repeats its answer, and does not act again', t => {
  const standIn = openStandIn(t)
  assert.equal(standIn.ask('stop_run', {}, { id: 'refused' }), 'not_now')
  standIn.do(...power(60), { id: 'first' })
  standIn.do(...power(20))
  standIn.do(...power(60), { id: 'first' })
  assert.equal(standIn.ask('stop_run', {}, { id: 'refused' }), 'not_now')
  assert.equal(standIn.status().powerPct, 20)
})

test('a stop that is repeated after a reset and thousands of commands does not act again', t => {
  const standIn = openStandIn(t)
  standIn.do('emergency_stop', {}, { id: 'stop' })
  standIn.do('reset_alarm')
  for (let count = 0; count < 5000; count++) standIn.ask('stop_run')
  standIn.do('emergency_stop', {}, { id: 'stop' })
  assert.equal(standIn.status().state, 'idle')
})

test('an answer to a wait that is repeated after a power cut does not answer the next wait', t => {
  const standIn = openStandIn(t)
  const isWaiting = ({ run }) => run.waitingFor !== null
  standIn.start('mashing', { pauses: [{ tempC: 35, holdMin: 2, wait: true, waitAfter: true }] })
  standIn.until(isWaiting)
  standIn.do('continue_run', {}, { id: 'grain is in' })
  standIn.fastForward(30)
  standIn.cutPower()
  standIn.do('resume_run')
  standIn.until(isWaiting)
  standIn.do('continue_run', {}, { id: 'grain is in' })
  assert.ok(isWaiting(standIn.status()))
})

test('an answer that names no wait is refused if it was sent before the present wait began', t => {
  const standIn = openStandIn(t)
  const isWaiting = ({ run }) => run.waitingFor !== null
  const sentNow = () => ({ untilMs: standIn.status().upMs + EXPIRES_AFTER_MS })
  standIn.start('rectification', { stabiliseMin: 0, headsMl: 100, jarMl: 10 })
  for (const name of ['continue_run', 'next_jar']) {
    standIn.until(isWaiting)
    const heldUp = sentNow()
    standIn.do(name, {}, sentNow())
    standIn.clock.tick(1)
    standIn.until(isWaiting)
    assert.equal(standIn.ask(name, {}, heldUp), 'not_now')
    assert.equal(standIn.status().run.waitingFor, 'jar_full')
    standIn.do(name, {}, sentNow())
  }
})

test('a stop is obeyed whatever its fields', t => {
  const standIn = openStandIn(t)
  const envelopes = [
    { untilMs: -1, bootId: 'another', ...from('phone', -5) },
    { untilMs: 'soon', priority: 7, seq: 'x', args: null },
    { id: 'used' },
    { id: undefined },
    { id: 42 },
  ]
  for (const envelope of envelopes) {
    standIn.do(...power(50))
    standIn.do('set_rate', { mlH: 1 }, { id: 'used', ...from('phone', 9) })
    standIn.ask('emergency_stop', 'nonsense', envelope)
    assert.deepEqual([standIn.status().alarm, standIn.status().powerPct], ['manual', 0])
    standIn.do('reset_alarm')
  }
})

test('a command past its time, or from before a restart, is refused', t => {
  const standIn = openStandIn(t)
  const { bootId } = standIn.status()
  standIn.clock.tick(10000)
  assert.equal(standIn.ask(...power(50), { bootId, untilMs: 9999 }), 'expired')
  standIn.do('set_settings', { heaterPowerW: 2000 }, { bootId, untilMs: 10000 })
  standIn.cutPower()
  assert.equal(standIn.ask(...power(50), { bootId, untilMs: 20000 }), 'expired')
  assert.equal(standIn.status().state, 'idle')
})

test("a command that its sender's newer one overtook is refused, control by control", t => {
  const standIn = openStandIn(t)
  standIn.do(...power(20), from('phone', 5))
  assert.equal(standIn.ask(...power(90), from('phone', 4)), 'expired')
  assert.equal(standIn.ask('set_pid', { on: true, targetC: 65, sensor: 'mash' }, from('phone', 3)), 'expired')
  standIn.do('set_valve', { valve: 'heads', open: true }, from('phone', 2))
  standIn.do('set_valve', { valve: 'cooling', open: true }, from('phone', 1))
  assert.equal(standIn.status().powerPct, 20)
  standIn.do(...power(30), from('laptop', 1))
})

for (const [stop, clear] of Object.entries({ emergency_stop: 'reset_alarm', stop_run: 'clear_run' })) {
  test(`nothing sent before ${stop} acts after it, but history is still served`, t => {
    const standIn = openStandIn(t)
    standIn.do(...power(20), from('phone', 1))
    standIn.do(stop, {}, from('phone', 5))
    standIn.do(clear, {}, from('phone', 6))
    assert.equal(standIn.ask(...power(90), from('phone', 2)), 'expired')
    assert.equal(standIn.ask(...mash('late'), from('phone', 3)), 'expired')
    standIn.do('get_history', {}, from('phone', 4))
    assert.equal(standIn.status().state, 'idle')
  })
}

test('two starts at once make one run, and a run id is used once', t => {
  const standIn = openStandIn(t)
  standIn.do(...mash('one'))
  assert.equal(standIn.ask(...mash('two')), 'not_idle')
  standIn.do('stop_run')
  assert.equal(standIn.ask(...mash('two')), 'not_idle')
  standIn.do('clear_run')
  assert.equal(standIn.ask(...mash('one')), 'not_now')
  assert.deepEqual(
    standIn.loggedRuns().map(({ id }) => id),
    ['one'],
  )
})

test('bad commands are refused and change nothing', t => {
  const standIn = openStandIn(t)
  const settings = structuredClone(standIn.status().settings)
  for (const name of ['make_tea', 'constructor', '__proto__']) assert.equal(standIn.ask(name), 'unknown_command')
  const bad = [
    power(101),
    power('60'),
    ['set_power', null],
    ['set_rate', { mlH: 1.5 }],
    ['set_pid', { on: true }],
    ['set_valve', { valve: 'drain', open: true }],
    ['set_settings', { heaterPowerW: 2000, boilerMaxC: 111 }],
    ['start_run', { runId: 'r', mode: 'mashing', program: { pauses: [], chillC: 22 } }],
  ]
  for (const command of bad) assert.equal(standIn.ask(...command), 'out_of_range')
  for (const frame of ['', '{', 'null', '{"op":"cmd"}']) standIn.sockets[0].emit('message', frame)
  assert.equal(standIn.status().state, 'idle')
  assert.deepEqual(standIn.status().settings, settings)
})
