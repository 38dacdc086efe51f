import assert from 'node:assert/strict'
import test from 'node:test'
import { assertNear, openStandIn } from '../testing/standIn.js'

const open = (valve, more) => ['set_valve', { valve, open: true, ...more }]
const shut = valve => ['set_valve', { valve, open: false }]
const ALL_SHUT = { takeoff: false, heads: false, cooling: false }

test('the first manual command starts a run, and a refused one does not', t => {
  const standIn = openStandIn(t)
  assert.equal(standIn.ask('set_rate', { mlH: 6001 }), 'out_of_range')
  assert.equal(standIn.status().run, null)
  standIn.do('set_power', { pct: 60 })
  const { mode, state, powerPct, run } = standIn.status()
  assert.deepEqual([mode, state, powerPct, run.program], ['manual', 'manual', 60, null])
  assert.equal(standIn.ask('next_stage'), 'not_now')
  standIn.do('stop_run')
  assert.equal(standIn.status().run.endReason, 'user_stop')
  assert.equal(standIn.ask('set_power', { pct: 60 }), 'not_now')
})

test('every change is one event, and no change is none', t => {
  const standIn = openStandIn(t)
  standIn.do('set_power', { pct: 10 })
  const changes = [
    [['set_power', { pct: 60 }], 'Heater power set, %', 60],
    [['set_pid', { on: true, targetC: 65, sensor: 'mash' }], 'PID target set on the mash probe, °C', 65],
    [['set_power', { pct: 40 }], 'PID off, heater power set, %', 40],
    [['set_pid', { on: true, targetC: 70, sensor: 'boiler' }], 'PID target set on the boiler probe, °C', 70],
    [['set_pid', { on: false }], 'PID and heater off', null],
    [['set_rate', { mlH: 75 }], 'Take-off rate set, ml/h', 75],
    [open('heads'), 'Heads valve opened to outlet A', null],
    [shut('heads'), 'Heads valve shut', null],
    [open('cooling'), 'Cooling water opened', null],
    [['set_settings', { heaterPowerW: 2000 }], 'Settings changed', null],
  ]
  for (const [command, ...event] of changes) {
    standIn.sent.length = 0
    standIn.do(...command)
    standIn.do(...command)
    standIn.fastForward(30)
    assert.deepEqual(
      standIn.sentOf('event').map(({ detail, value }) => [detail, value]),
      [event],
    )
  }
  assert.deepEqual([standIn.status().powerPct, standIn.status().pid.on], [0, false])
})

test('field case: no output is left over from manual mode when a mash starts', t => {
  const standIn = openStandIn(t)
  standIn.boil()
  standIn.do('set_rate', { mlH: 900 })
  standIn.do(...open('heads'))
  standIn.do(...open('takeoff', { stopAfterMl: 500 }))
  standIn.do('stop_run')
  standIn.do('clear_run')
  standIn.start('mashing')
  standIn.until('pause 1', ({ valves, rateMlH, measured }) =>
    assert.deepEqual([valves, rateMlH, measured], [ALL_SHUT, 0, null]),
  )
})

test('ending a run leaves no output on: at once when cold, and after the run-on when hot', t => {
  const standIn = openStandIn(t)
  const allOff = { heater: 0, valveA: 0, valveB: 0, cooling: 0 }
  standIn.do('set_pid', { on: true, targetC: 65, sensor: 'mash' })
  standIn.do(...open('cooling'))
  standIn.do('test_valve', { valve: 'heads' })
  standIn.do('stop_run')
  assert.deepEqual(
    [standIn.still.outputs(), standIn.status().pid.on, standIn.status().valveTest],
    [allOff, false, null],
  )

  standIn.do('clear_run')
  standIn.boil()
  standIn.do('stop_run')
  assert.deepEqual(standIn.still.outputs(), { ...allOff, cooling: 1 })
  standIn.do('clear_run')
  standIn.fastForward(180)
  assert.deepEqual(standIn.still.outputs(), allOff)
})

for (const targetC of [30, 52, 65, 78, 95]) {
  test(`PID holds the mash at ${targetC} °C within 0.3 °C, overshooting by under 1 °C`, t => {
    const standIn = openStandIn(t)
    standIn.do('set_pid', { on: true, targetC, sensor: 'mash' })
    standIn.until(
      ({ mashC }) => mashC >= targetC - 4,
      ({ powerPct }) => assert.equal(powerPct, 100),
    )
    standIn.until(() => standIn.trueC('mash') >= targetC - 0.3)
    let worstC = 0
    const endS = standIn.status().run.elapsedS + 3 * 3600
    standIn.until(
      ({ run }) => run.elapsedS >= endS,
      () => (worstC = Math.max(worstC, standIn.trueC('mash') - targetC)),
    )
    t.diagnostic(`overshoot ${worstC.toFixed(2)} °C`)
    assert.ok(worstC <= 0.3)
    standIn.until(
      ({ run }) => run.elapsedS >= endS + 3600,
      () => assertNear(standIn.trueC('mash'), targetC, 0.1),
    )
  })
}

test('a measured take-off shuts by itself with no link, and counts nothing until there is vapour', t => {
  const standIn = openStandIn(t)
  standIn.do('set_rate', { mlH: 400 })
  standIn.do(...open('heads', { stopAfterMl: 300 }), { id: 'measure' })
  standIn.fastForward(7200)
  assert.deepEqual(standIn.status().measured, { id: 'measure', valve: 'heads', targetMl: 300, takenMl: 0, done: false })

  standIn.boil()
  standIn.sockets[0].emit('close')
  standIn.fastForward(7200)
  const { measured, valves, run } = standIn.status()
  assert.deepEqual([measured.takenMl, measured.done, valves.heads, run.collectedMl.heads], [300, true, false, 300])
  assertNear(standIn.still.jars().heads.ml, 300, 3)
})

test('a measure stands still with the heater off, and ends when its valve is worked', t => {
  const standIn = openStandIn(t)
  standIn.boil()
  standIn.do('set_rate', { mlH: 600 })
  standIn.do(...open('takeoff', { stopAfterMl: 100 }))
  standIn.fastForward(60)
  standIn.do('set_power', { pct: 0 })
  standIn.fastForward(600)
  assert.equal(standIn.status().measured.takenMl, 10)

  assert.equal(standIn.ask(...open('heads', { stopAfterMl: 50 })), 'not_now')
  assert.equal(standIn.ask(...open('cooling', { stopAfterMl: 50 })), 'out_of_range')
  standIn.do(...open('takeoff'))
  assert.deepEqual([standIn.status().measured, standIn.status().valves.takeoff], [null, true])
})

test('two open valves share the rate', t => {
  const standIn = openStandIn(t)
  standIn.boil()
  standIn.do('set_rate', { mlH: 600 })
  standIn.do(...open('heads'))
  standIn.do(...open('takeoff'))
  standIn.fastForward(600)
  assert.deepEqual(standIn.status().run.collectedMl, { heads: 50, body: 50, tails: 0 })
  assertNear(standIn.still.jars().heads.ml + standIn.still.jars().takeoff.ml, 100, 0.01)
})

for (const factor of [0.8, 1.2]) {
  test(`a valve with ${factor} of its flow is within 2 % from 50 to 3,000 ml/h after calibration`, t => {
    const standIn = openStandIn(t)
    standIn.cause('valve', factor)
    standIn.boil()
    const jar = standIn.still.jars().takeoff
    standIn.do('test_valve', { valve: 'takeoff' }, { id: 'test' })
    assert.deepEqual(standIn.status().valveTest, { id: 'test', valve: 'takeoff', leftS: 60, done: false })
    assert.equal(standIn.ask(...open('heads')), 'not_now')
    assert.equal(
      standIn.until(({ valveTest }) => valveTest.done),
      60,
    )
    assert.equal(standIn.status().valves.takeoff, false)
    assertNear(jar.ml, 100 * factor, 0.01)

    standIn.do('set_settings', { valveFlowMlH: Math.round(jar.ml) * 60 })
    standIn.do(...open('takeoff'))
    for (const mlH of [50, 75, 333, 900, 1999, 3000]) {
      const beforeMl = jar.ml
      standIn.do('set_rate', { mlH })
      standIn.fastForward(605)
      assertNear(((jar.ml - beforeMl) * 3600) / 605 / mlH, 1, 0.02)
    }
    assert.equal(standIn.ask('set_rate', { mlH: 6000 * factor + 1 }), 'out_of_range')
  })
}

test('a rate that a recalibrated valve cannot pass is reported as what it can', t => {
  const standIn = openStandIn(t)
  standIn.do('set_rate', { mlH: 5000 })
  standIn.do('set_settings', { valveFlowMlH: 4000 })
  standIn.do('set_settings', { valveFlowMlH: 6000 })
  assert.equal(standIn.status().rateMlH, 4000)
})

test('a whole run by hand gives strong heads and body, drifts, and ends in weak tails', t => {
  const standIn = openStandIn(t)
  standIn.boil()
  standIn.do('set_rate', { mlH: 200 })
  standIn.do(...open('heads', { stopAfterMl: 250 }))
  standIn.until(({ measured }) => measured.done)
  const referenceC = standIn.status().columnC
  standIn.do('set_rate', { mlH: 900 })
  standIn.do(...open('takeoff'))
  standIn.until(({ columnC }) => columnC > referenceC + 0.5)
  const body = { ...standIn.still.jars().takeoff }
  assert.ok(body.ml > 2500 && body.ethanolMl / body.ml > 0.94)

  standIn.until(({ boilerC }) => boilerC >= 99)
  const { columnC, run } = standIn.status()
  assert.ok(columnC > 90 && run.collectedMl.tails > 500)
  assertNear(run.collectedMl.body + run.collectedMl.tails, standIn.still.jars().takeoff.ml, 1)
})
