import assert from 'node:assert/strict'
import test from 'node:test'
import { assertNear, openBench } from '../../testing/bench.js'

test('a distillation heats, collects and finishes, twice over, counting what reached the jar', t => {
  const bench = openBench(t)
  for (const powerPct of [100, 50]) {
    bench.start('distillation', { powerPct })
    bench.until('finished', status => assert.equal(status.powerPct, powerPct))
    const { run, boilerC, mashC, valves } = bench.status()
    assertNear(boilerC, 98, 0.1)
    assertNear(mashC, 20, 0.1)
    assertNear(run.collectedMl.body / bench.still.jars().takeoff.ml, 1, 0.1)
    assert.equal(run.endReason, 'completed')
    assert.deepEqual([bench.still.outputs().powerPct, valves.takeoff], [0, false])
    bench.do('clear_run')
  }
  const states = ['heating', 'collecting', 'finished', 'idle']
  assert.deepEqual(bench.details('stage_change'), [...states, ...states])
})

test('both ends of the range of end temperatures are reached', t => {
  const bench = openBench(t)
  for (const endBoilerC of [80, 100]) {
    bench.start('distillation', { endBoilerC })
    bench.until('finished')
    assertNear(bench.status().boilerC, endBoilerC, 0.1)
    bench.do('clear_run')
  }
})

test('cooling water opens at 70 °C, and runs for 3 minutes after the heater stops', t => {
  const bench = openBench(t)
  bench.start('distillation')
  bench.until(({ valves }) => valves.cooling)
  assertNear(bench.status().boilerC, 70, 0.1)
  bench.until('finished')
  assertNear(
    bench.until(({ valves }) => !valves.cooling),
    180,
    1,
  )
})

test("an offset is added once to the controller's own targets, and never to the status", t => {
  const bench = openBench(t)
  bench.do('set_settings', { offsets: { ...bench.status().settings.offsets, boiler: 1.5 } })
  bench.start('distillation')
  bench.until('finished')
  assertNear(bench.status().boilerC, 96.5, 0.1)
})

test('a rectification goes through its stages with the right power, volumes and outlets', t => {
  const bench = openBench(t)
  bench.start('rectification')
  bench.until('stabilising', ({ powerPct }) => assert.equal(powerPct, 100))
  assert.ok(bench.status().columnC >= 70)
  assert.equal(bench.status().run.stageLeftS, 1200)

  const shut = { takeoff: false, heads: false, cooling: true }
  assert.equal(
    bench.until('heads', status => assert.deepEqual([status.powerPct, status.valves], [65, shut])),
    1200,
  )
  assert.equal(bench.status().run.stageLeftS, 5400)
  assert.equal(bench.status().measured, null)
  assertNear(
    bench.until('body', status => assert.deepEqual([status.outlet, status.rateMlH], ['A', 200])),
    5400,
    10,
  )
  assertNear(bench.still.jars().heads.ml, 300, 0.01)
  assert.deepEqual([bench.status().outlet, bench.status().rateMlH], ['B', 900])

  bench.until('tails')
  const body = { ...bench.still.jars().takeoff }
  assertNear(bench.status().boilerC, 96.5, 0.1)
  assert.ok(body.ethanolMl / body.ml > 0.94)
  bench.until('finished')

  const { boilerC, run } = bench.status()
  assertNear(boilerC, 99, 0.1)
  assert.equal(run.collectedMl.heads, 300)
  assertNear(run.collectedMl.body, body.ml, 1)
  assertNear(run.collectedMl.tails, bench.still.jars().takeoff.ml - body.ml, 1)
  assert.deepEqual(bench.details('stage_change'), ['heating', 'stabilising', 'heads', 'body', 'tails', 'finished'])
})

test('the body delta pauses take-off, which comes back 10 % slower', t => {
  const bench = openBench(t)
  bench.start('rectification')
  bench.until(({ run }) => run.takeoffPaused)
  const { state, valves, columnC, run } = bench.status()
  assert.deepEqual([state, valves.takeoff], ['body', false])
  assertNear(run.referenceC, 78.2, 0.1)
  assertNear(columnC, run.referenceC + 0.3, 0.1)

  bench.until(
    ({ valves }) => valves.takeoff,
    status => assert.equal(status.run.collectedMl.body, run.collectedMl.body),
  )
  assert.deepEqual([bench.status().state, bench.status().rateMlH], ['body', 810])
})

test('a column that stays up for 20 minutes brings the tails', t => {
  const bench = openBench(t)
  bench.start('rectification')
  bench.until('body')
  bench.do('set_settings', { offsets: { ...bench.status().settings.offsets, column: 1 } })
  assertNear(bench.until('tails'), 1200, 10)
})

test('stages of no length are left out', t => {
  const bench = openBench(t)
  bench.start('rectification', { stabiliseMin: 0, headsMl: 0 })
  bench.until('finished')
  assert.deepEqual(bench.details('stage_change'), ['heating', 'body', 'tails', 'finished'])
  assert.ok(bench.status().run.collectedMl.body > 3500, `${bench.status().run.collectedMl.body} ml`)
})

test("the smallest delta is not tripped by a probe's flicker", t => {
  const bench = openBench(t)
  bench.start('rectification', { bodyDeltaC: 0.1 })
  bench.until(({ run }) => run.takeoffPaused)
  assert.ok(bench.status().run.collectedMl.body > 1000)
  bench.until('tails')
  assert.ok(bench.status().run.collectedMl.body > 3500)
})

test('the outlets follow the settings, and a shared one asks for a change of jar', t => {
  const bench = openBench(t)
  bench.do('set_settings', { headsValve: 'B' })
  bench.start('rectification')
  bench.until('heads')
  assert.equal(bench.status().outlet, 'B')
  bench.until('body')
  assert.ok(bench.details('valve').includes('Change the jar at outlet B'))
})

test('a program takes power and rate, and keeps its valves and PID', t => {
  const bench = openBench(t)
  bench.start('rectification')
  assert.equal(bench.ask('set_rate', { mlH: 100 }), 'not_now')
  bench.do('set_power', { pct: 55 })
  bench.until('heads')
  bench.do('set_rate', { mlH: 100 })
  assert.deepEqual([bench.status().powerPct, bench.status().run.stageLeftS], [55, 10800])

  assert.equal(bench.ask('set_valve', { valve: 'cooling', open: false }), 'not_now')
  assert.equal(bench.ask('set_valve', { valve: 'takeoff', open: true }), 'not_now')
  assert.equal(bench.ask('set_pid', { on: false }), 'not_now')
  assert.equal(bench.ask('test_valve', { valve: 'heads' }), 'not_now')
  bench.until('body')
  assert.equal(bench.status().rateMlH, 900)
})

test('a skip never lands on the stage after the one that was seen', t => {
  const bench = openBench(t)
  bench.start('rectification')
  bench.do('next_stage', { from: 'heating' })
  assert.equal(bench.ask('next_stage', { from: 'heating' }), 'not_now')
  for (const state of ['heads', 'body', 'tails', 'finished']) {
    bench.do('next_stage')
    const { valves } = bench.status()
    assert.deepEqual([bench.status().state, valves.heads], [state, state === 'heads'])
  }
  assert.equal(bench.ask('next_stage'), 'not_now')
})

test('a body that is skipped to on a cold still waits for a settled column as its reference', t => {
  const bench = openBench(t)
  bench.start('rectification')
  for (const from of ['heating', 'stabilising', 'heads']) bench.do('next_stage', { from })
  bench.until(({ run }) => run.referenceC !== null)
  assertNear(bench.status().run.referenceC, 78.2, 0.2)
})
