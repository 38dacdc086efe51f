import assert from 'node:assert/strict'
import test from 'node:test'
import { assertNear, openStandIn } from '../../testing/standIn.js'

test('a distillation heats, collects and finishes, twice over, counting what reached the jar', t => {
  const standIn = openStandIn(t)
  for (const powerPct of [100, 50]) {
    standIn.start('distillation', { powerPct })
    standIn.until('finished', status => assert.equal(status.powerPct, powerPct))
    const { run, boilerC, mashC, valves } = standIn.status()
    assertNear(boilerC, 98, 0.1)
    assertNear(mashC, 20, 0.1)
    assertNear(run.collectedMl.body / standIn.still.jars().takeoff.ml, 1, 0.1)
    assert.equal(run.endReason, 'completed')
    assert.deepEqual([standIn.still.outputs().heater, valves.takeoff], [0, false])
    standIn.do('clear_run')
  }
  const states = ['heating', 'collecting', 'finished', 'idle']
  assert.deepEqual(standIn.details('stage_change'), [...states, ...states])
})

test('both ends of the range of end temperatures are reached', t => {
  const standIn = openStandIn(t)
  for (const endBoilerC of [80, 100]) {
    standIn.start('distillation', { endBoilerC })
    standIn.until('finished')
    assertNear(standIn.status().boilerC, endBoilerC, 0.1)
    standIn.do('clear_run')
  }
})

test('cooling water opens at 70 °C, and runs for 3 minutes after the heater stops', t => {
  const standIn = openStandIn(t)
  standIn.start('distillation')
  standIn.until(({ valves }) => valves.cooling)
  assertNear(standIn.status().boilerC, 70, 0.1)
  standIn.until('finished')
  assertNear(
    standIn.until(({ valves }) => !valves.cooling),
    180,
    1,
  )
})

test("an offset is added once to the controller's own targets, and never to the status", t => {
  const standIn = openStandIn(t)
  standIn.do('set_settings', { offsets: { ...standIn.status().settings.offsets, boiler: 1.5 } })
  standIn.start('distillation')
  standIn.until('finished')
  assertNear(standIn.status().boilerC, 96.5, 0.1)
})

test('a rectification goes through its stages with the right power, volumes and outlets', t => {
  const standIn = openStandIn(t)
  standIn.start('rectification')
  standIn.until('stabilising', ({ powerPct }) => assert.equal(powerPct, 100))
  assert.ok(standIn.status().columnC >= 70)
  assert.equal(standIn.status().run.stageLeftS, 1200)

  const shut = { takeoff: false, heads: false, cooling: true }
  assert.equal(
    standIn.until('heads', status => assert.deepEqual([status.powerPct, status.valves], [65, shut])),
    1200,
  )
  assert.equal(standIn.status().run.stageLeftS, 5400)
  assert.equal(standIn.status().measured, null)
  assertNear(
    standIn.until('body', status => assert.deepEqual([status.outlet, status.rateMlH], ['A', 200])),
    5400,
    10,
  )
  assertNear(standIn.still.jars().heads.ml, 300, 0.01)
  assert.deepEqual([standIn.status().outlet, standIn.status().rateMlH], ['B', 900])

  standIn.until('tails')
  const body = { ...standIn.still.jars().takeoff }
  assertNear(standIn.status().boilerC, 96.5, 0.1)
  assert.ok(body.ethanolMl / body.ml > 0.94)
  standIn.until('finished')

  const { boilerC, run } = standIn.status()
  assertNear(boilerC, 99, 0.1)
  assert.equal(run.collectedMl.heads, 300)
  assertNear(run.collectedMl.body, body.ml, 1)
  assertNear(run.collectedMl.tails, standIn.still.jars().takeoff.ml - body.ml, 1)
  assert.deepEqual(standIn.details('stage_change'), ['heating', 'stabilising', 'heads', 'body', 'tails', 'finished'])
})

test('the body delta pauses take-off, which comes back 10 % slower', t => {
  const standIn = openStandIn(t)
  standIn.start('rectification')
  standIn.until(({ run }) => run.takeoffPaused)
  const { state, valves, columnC, run } = standIn.status()
  assert.deepEqual([state, valves.takeoff], ['body', false])
  assertNear(run.referenceC, 78.2, 0.1)
  assertNear(columnC, run.referenceC + 0.3, 0.1)

  standIn.until(
    ({ valves }) => valves.takeoff,
    status => assert.equal(status.run.collectedMl.body, run.collectedMl.body),
  )
  assert.deepEqual([standIn.status().state, standIn.status().rateMlH], ['body', 810])
})

test('a column that stays up for 20 minutes brings the tails', t => {
  const standIn = openStandIn(t)
  standIn.start('rectification')
  standIn.until('body')
  standIn.do('set_settings', { offsets: { ...standIn.status().settings.offsets, column: 1 } })
  assertNear(standIn.until('tails'), 1200, 10)
})

test('stages of no length are left out', t => {
  const standIn = openStandIn(t)
  standIn.start('rectification', { stabiliseMin: 0, headsMl: 0 })
  standIn.until('finished')
  assert.deepEqual(standIn.details('stage_change'), ['heating', 'body', 'tails', 'finished'])
  assert.ok(standIn.status().run.collectedMl.body > 3500, `${standIn.status().run.collectedMl.body} ml`)
})

test("the smallest delta is not tripped by a probe's flicker", t => {
  const standIn = openStandIn(t)
  standIn.start('rectification', { bodyDeltaC: 0.1 })
  standIn.until(({ run }) => run.takeoffPaused)
  assert.ok(standIn.status().run.collectedMl.body > 1000)
  standIn.until('tails')
  assert.ok(standIn.status().run.collectedMl.body > 3500)
})

test('the outlets follow the settings, and a shared one asks for a change of jar', t => {
  const standIn = openStandIn(t)
  standIn.do('set_settings', { headsValve: 'B' })
  standIn.start('rectification')
  standIn.until('heads')
  assert.equal(standIn.status().outlet, 'B')
  standIn.until('body')
  assert.ok(standIn.details('valve').includes('Change the jar at outlet B'))
})

test('a program takes power and rate, and keeps its valves and PID', t => {
  const standIn = openStandIn(t)
  standIn.start('rectification')
  assert.equal(standIn.ask('set_rate', { mlH: 100 }), 'not_now')
  standIn.do('set_power', { pct: 55 })
  standIn.until('heads')
  standIn.do('set_rate', { mlH: 100 })
  assert.deepEqual([standIn.status().powerPct, standIn.status().run.stageLeftS], [55, 10800])

  assert.equal(standIn.ask('set_valve', { valve: 'cooling', open: false }), 'not_now')
  assert.equal(standIn.ask('set_valve', { valve: 'takeoff', open: true }), 'not_now')
  assert.equal(standIn.ask('set_pid', { on: false }), 'not_now')
  assert.equal(standIn.ask('test_valve', { valve: 'heads' }), 'not_now')
  standIn.until('body')
  assert.equal(standIn.status().rateMlH, 900)
})

test('a skip never lands on the stage after the one that was seen', t => {
  const standIn = openStandIn(t)
  standIn.start('rectification')
  standIn.do('next_stage', { from: 'heating' })
  assert.equal(standIn.ask('next_stage', { from: 'heating' }), 'not_now')
  for (const state of ['heads', 'body', 'tails', 'finished']) {
    standIn.do('next_stage')
    const { valves } = standIn.status()
    assert.deepEqual([standIn.status().state, valves.heads], [state, state === 'heads'])
  }
  assert.equal(standIn.ask('next_stage'), 'not_now')
})

test('a body that is skipped to on a cold still waits for a settled column as its reference', t => {
  const standIn = openStandIn(t)
  standIn.start('rectification')
  for (const from of ['heating', 'stabilising', 'heads']) standIn.do('next_stage', { from })
  standIn.until(({ run }) => run.referenceC !== null)
  assertNear(standIn.status().run.referenceC, 78.2, 0.2)
})
