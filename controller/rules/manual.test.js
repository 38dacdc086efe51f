import assert from 'node:assert/strict'
import test from 'node:test'
import { assertNear, openBench } from '../testing/bench.js'

const open = (valve, more) => ['set_valve', { valve, open: true, ...more }]
const shut = valve => ['set_valve', { valve, open: false }]
const ALL_SHUT = { takeoff: false, heads: false, cooling: false }

test('the first manual command starts a run, and a refused one does not', t => {
  const bench = openBench(t)
  assert.equal(bench.ask('set_rate', { mlH: 6001 }), 'out_of_range')
  assert.equal(bench.status().run, null)
  bench.do('set_power', { pct: 60 })
  const { mode, state, powerPct, run } = bench.status()
  assert.deepEqual([mode, state, powerPct, run.program], ['manual', 'manual', 60, null])
  assert.equal(bench.ask('next_stage'), 'not_now')
  bench.do('stop_run')
  assert.equal(bench.status().run.endReason, 'user_stop')
  assert.equal(bench.ask('set_power', { pct: 60 }), 'not_now')
})

test('every change is one event, and no change is none', t => {
  const bench = openBench(t)
  bench.do('set_power', { pct: 10 })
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
    bench.sent.length = 0
    bench.do(...command)
    bench.do(...command)
    bench.fastForward(30)
    assert.deepEqual(
      bench.sentOf('event').map(({ detail, value }) => [detail, value]),
      [event],
    )
  }
  assert.deepEqual([bench.status().powerPct, bench.status().pid.on], [0, false])
})

test('field case: no output is left over from manual mode when a mash starts', t => {
  const bench = openBench(t)
  bench.boil()
  bench.do('set_rate', { mlH: 900 })
  bench.do(...open('heads'))
  bench.do(...open('takeoff', { stopAfterMl: 500 }))
  bench.do('stop_run')
  bench.do('clear_run')
  bench.start('mashing')
  bench.until('pause 1', ({ valves, rateMlH, measured }) =>
    assert.deepEqual([valves, rateMlH, measured], [ALL_SHUT, 0, null]),
  )
})

test('ending a run leaves no output on: at once when cold, and after the run-on when hot', t => {
  const bench = openBench(t)
  const allOff = { powerPct: 0, cooling: false, openS: { takeoff: 0, heads: 0 } }
  bench.do('set_pid', { on: true, targetC: 65, sensor: 'mash' })
  bench.do(...open('cooling'))
  bench.do('test_valve', { valve: 'heads' })
  bench.do('stop_run')
  assert.deepEqual([bench.still.outputs(), bench.status().pid.on, bench.status().valveTest], [allOff, false, null])

  bench.do('clear_run')
  bench.boil()
  bench.do('stop_run')
  assert.deepEqual(bench.still.outputs(), { ...allOff, cooling: true })
  bench.do('clear_run')
  bench.fastForward(180)
  assert.deepEqual(bench.still.outputs(), allOff)
})

for (const targetC of [30, 52, 65, 78, 95]) {
  test(`PID holds the mash at ${targetC} °C within 0.3 °C, overshooting by under 1 °C`, t => {
    const bench = openBench(t)
    bench.do('set_pid', { on: true, targetC, sensor: 'mash' })
    bench.until(
      ({ mashC }) => mashC >= targetC - 4,
      ({ powerPct }) => assert.equal(powerPct, 100),
    )
    bench.until(() => bench.trueC('mash') >= targetC - 0.3)
    let worstC = 0
    const endS = bench.status().run.elapsedS + 3 * 3600
    bench.until(
      ({ run }) => run.elapsedS >= endS,
      () => (worstC = Math.max(worstC, bench.trueC('mash') - targetC)),
    )
    t.diagnostic(`overshoot ${worstC.toFixed(2)} °C`)
    assert.ok(worstC <= 0.3)
    bench.until(
      ({ run }) => run.elapsedS >= endS + 3600,
      () => assertNear(bench.trueC('mash'), targetC, 0.1),
    )
  })
}

test('a measured take-off shuts by itself with no link, and counts nothing until there is vapour', t => {
  const bench = openBench(t)
  bench.do('set_rate', { mlH: 400 })
  bench.do(...open('heads', { stopAfterMl: 300 }), { id: 'measure' })
  bench.fastForward(7200)
  assert.deepEqual(bench.status().measured, { id: 'measure', valve: 'heads', targetMl: 300, takenMl: 0, done: false })

  bench.boil()
  bench.sockets[0].emit('close')
  bench.fastForward(7200)
  const { measured, valves, run } = bench.status()
  assert.deepEqual([measured.takenMl, measured.done, valves.heads, run.collectedMl.heads], [300, true, false, 300])
  assertNear(bench.still.jars().heads.ml, 300, 3)
})

test('a measure stands still with the heater off, and ends when its valve is worked', t => {
  const bench = openBench(t)
  bench.boil()
  bench.do('set_rate', { mlH: 600 })
  bench.do(...open('takeoff', { stopAfterMl: 100 }))
  bench.fastForward(60)
  bench.do('set_power', { pct: 0 })
  bench.fastForward(600)
  assert.equal(bench.status().measured.takenMl, 10)

  assert.equal(bench.ask(...open('heads', { stopAfterMl: 50 })), 'not_now')
  assert.equal(bench.ask(...open('cooling', { stopAfterMl: 50 })), 'out_of_range')
  bench.do(...open('takeoff'))
  assert.deepEqual([bench.status().measured, bench.status().valves.takeoff], [null, true])
})

test('two open valves share the rate', t => {
  const bench = openBench(t)
  bench.boil()
  bench.do('set_rate', { mlH: 600 })
  bench.do(...open('heads'))
  bench.do(...open('takeoff'))
  bench.fastForward(600)
  assert.deepEqual(bench.status().run.collectedMl, { heads: 50, body: 50, tails: 0 })
  assertNear(bench.still.jars().heads.ml + bench.still.jars().takeoff.ml, 100, 0.01)
})

for (const factor of [0.8, 1.2]) {
  test(`a valve with ${factor} of its flow is within 2 % from 50 to 3,000 ml/h after calibration`, t => {
    const bench = openBench(t)
    bench.cause('valve', factor)
    bench.boil()
    const jar = bench.still.jars().takeoff
    bench.do('test_valve', { valve: 'takeoff' }, { id: 'test' })
    assert.deepEqual(bench.status().valveTest, { id: 'test', valve: 'takeoff', leftS: 60, done: false })
    assert.equal(bench.ask(...open('heads')), 'not_now')
    assert.equal(
      bench.until(({ valveTest }) => valveTest.done),
      60,
    )
    assert.equal(bench.status().valves.takeoff, false)
    assertNear(jar.ml, 100 * factor, 0.01)

    bench.do('set_settings', { valveFlowMlH: Math.round(jar.ml) * 60 })
    bench.do(...open('takeoff'))
    for (const mlH of [50, 75, 333, 900, 1999, 3000]) {
      const beforeMl = jar.ml
      bench.do('set_rate', { mlH })
      bench.fastForward(605)
      assertNear(((jar.ml - beforeMl) * 3600) / 605 / mlH, 1, 0.02)
    }
    assert.equal(bench.ask('set_rate', { mlH: 6000 * factor + 1 }), 'out_of_range')
  })
}

test('a rate that a recalibrated valve cannot pass is reported as what it can', t => {
  const bench = openBench(t)
  bench.do('set_rate', { mlH: 5000 })
  bench.do('set_settings', { valveFlowMlH: 4000 })
  bench.do('set_settings', { valveFlowMlH: 6000 })
  assert.equal(bench.status().rateMlH, 4000)
})

test('a whole run by hand gives strong heads and body, drifts, and ends in weak tails', t => {
  const bench = openBench(t)
  bench.boil()
  bench.do('set_rate', { mlH: 200 })
  bench.do(...open('heads', { stopAfterMl: 250 }))
  bench.until(({ measured }) => measured.done)
  const referenceC = bench.status().columnC
  bench.do('set_rate', { mlH: 900 })
  bench.do(...open('takeoff'))
  bench.until(({ columnC }) => columnC > referenceC + 0.5)
  const body = { ...bench.still.jars().takeoff }
  assert.ok(body.ml > 2500 && body.ethanolMl / body.ml > 0.94)

  bench.until(({ boilerC }) => boilerC >= 99)
  const { columnC, run } = bench.status()
  assert.ok(columnC > 90 && run.collectedMl.tails > 500)
  assertNear(run.collectedMl.body + run.collectedMl.tails, bench.still.jars().takeoff.ml, 1)
})
