import assert from 'node:assert/strict'
import test from 'node:test'
import { powerNeededFor } from '../../protocol/supply.js'
import { assertNear } from '../testing/standIn.js'
import { SHORTEST_PULSE_S } from './pulses.js'
import { open, openRules } from './testing/rules.js'

function boiling(options) {
  const rules = openRules({ abv: 40, ...options })
  rules.boil()
  return rules
}

test('from 20 to 3,000 ml/h the rate is delivered within 2 %, and no pulse is shorter than the shortest', () => {
  const rules = boiling({ litres: 60 })
  rules.do(...open('takeoff'))
  for (const mlH of [3000, 20, 23, 119, 121, 605, 1210, 2999]) {
    rules.do('set_rate', { mlH })
    rules.pass(10)
    rules.takeJar('B')
    for (let second = 0; second < 3600; second++) {
      rules.pass(1)
      const { valveB } = rules.still.outputs()
      assert.ok(valveB === 0 || valveB > SHORTEST_PULSE_S - 1e-9, `${valveB} s at ${mlH} ml/h`)
    }
    assertNear(rules.takeJar('B').ml / mlH, 1, 0.02)
  }
})

test('the directions choose the physical valve', () => {
  const rules = boiling()
  rules.do('set_settings', { headsValve: 'B', bodyValve: 'A' })
  rules.do('set_rate', { mlH: 600 })
  rules.do(...open('heads', { stopAfterMl: 30 }))
  rules.pass(600)
  assert.equal(rules.takeJar('A').ml, 0)
  assertNear(rules.takeJar('B').ml, 30, 0.01)
})

for (const headsValve of ['A', 'B']) {
  test(`two open valves share the rate, with heads by valve ${headsValve}`, () => {
    const rules = boiling()
    rules.do('set_settings', { headsValve })
    rules.do('set_rate', { mlH: 600 })
    rules.do(...open('heads'))
    rules.do(...open('takeoff'))
    rules.pass(600)
    assert.deepEqual(rules.run().collectedMl, { heads: 50, body: 50, tails: 0 })
    assertNear(rules.takeJar('A').ml + rules.takeJar('B').ml, 100, 0.01)
  })
}

test('a measured take-off shuts by itself, and counts nothing until there is vapour', () => {
  const rules = openRules()
  rules.do('set_rate', { mlH: 400 })
  rules.do(...open('heads', { stopAfterMl: 300 }), 'measure')
  rules.pass(7200)
  assert.deepEqual(rules.status().measured, { id: 'measure', valve: 'heads', targetMl: 300, takenMl: 0, done: false })
  assert.deepEqual([rules.status().rateMlH, rules.status().flowMlH], [400, 0])

  rules.boil()
  rules.pass(3600)
  const { measured, valves, run } = rules.status()
  assert.deepEqual([measured.takenMl, measured.done, valves.heads, run.collectedMl.heads], [300, true, false, 300])
  assertNear(rules.takeJar('A').ml, 300, 3)
})

test('a measure stands still with the heater off, and ends when its valve is worked', () => {
  const rules = boiling()
  rules.do('set_rate', { mlH: 600 })
  rules.do(...open('takeoff', { stopAfterMl: 100 }))
  rules.pass(60)
  rules.do('set_power', { pct: 0 })
  rules.pass(600)
  assert.equal(rules.status().measured.takenMl, 10)

  assert.equal(rules.ask(...open('heads', { stopAfterMl: 50 })), 'measuring')
  assert.equal(rules.ask(...open('cooling', { stopAfterMl: 50 })), 'bad_value')
  rules.do(...open('takeoff'))
  assert.deepEqual([rules.status().measured, rules.status().valves.takeoff], [null, true])
})

for (const pct of [13, 17]) {
  test(`at ${pct} % power, a rate that the heat cannot supply is warned of, and only what it made is counted`, () => {
    const rules = boiling({ abv: 20 })
    rules.do('set_power', { pct })
    rules.pass(300)
    rules.do('set_rate', { mlH: 1200 })
    rules.do(...open('takeoff', { stopAfterMl: 300 }))
    rules.pass(900)
    const { measured, run, settings } = rules.status()
    assert.deepEqual([rules.conditions(), measured.done, run.estimated], [['low_heat'], false, true])
    assertNear(measured.takenMl, rules.takeJar('B').ml, 50)

    const roughPct = powerNeededFor(1200, settings)
    rules.do('set_power', { pct: roughPct })
    assertNear(rules.status().flowMlH, 1200, 60)
    rules.do('set_power', { pct: roughPct + 2 })
    assert.deepEqual([rules.conditions(), rules.status().flowMlH], [[], 1200])
  })
}

test('that warning stays when the still goes off the boil', () => {
  const rules = boiling({ abv: 20 })
  rules.do('set_power', { pct: 5 })
  rules.do('set_rate', { mlH: 1200 })
  rules.do(...open('takeoff'))
  rules.pass(1800)
  assert.deepEqual([rules.conditions(), rules.status().columnC < 60], [['low_heat'], true])
})

test('nothing is counted for seconds in which the outputs had expired', () => {
  const rules = boiling()
  rules.do('set_rate', { mlH: 3000 })
  rules.do(...open('takeoff'))
  const { elapsedS } = rules.run()
  for (let second = 0; second < 30; second++) rules.step(1, { outputsWereOff: true })
  assert.deepEqual([rules.run().elapsedS, rules.run().collectedMl.body], [elapsedS + 30, 0])
})

for (const factor of [0.8, 1.2]) {
  test(`a valve with ${factor} of its flow is within 2 % from 50 to 3,000 ml/h after calibration`, () => {
    const rules = boiling()
    rules.still.faults.valveFactor = factor
    rules.do('set_rate', { mlH: 150 })
    rules.do('test_valve', { valve: 'takeoff' }, 'test')
    const { valveTest, rateMlH, flowMlH } = rules.status()
    assert.deepEqual(
      [valveTest, rateMlH, flowMlH],
      [{ id: 'test', valve: 'takeoff', leftS: 60, done: false }, 150, 6000],
    )
    assert.equal(rules.ask(...open('heads')), 'testing')
    rules.until(({ valveTest }) => valveTest.done)
    assert.equal(rules.status().valves.takeoff, false)
    const { ml } = rules.takeJar('B')
    assertNear(ml, 100 * factor, 0.01)

    rules.do('set_settings', { valveFlowMlH: Math.round(ml) * 60 })
    rules.do(...open('takeoff'))
    for (const mlH of [50, 75, 333, 900, 1999, 3000]) {
      rules.do('set_rate', { mlH })
      rules.pass(1205)
      assertNear((rules.takeJar('B').ml * 3600) / 1205 / mlH, 1, 0.02)
    }
    assert.equal(rules.ask('set_rate', { mlH: 6000 * factor + 1 }), 'valve_flow')
  })
}

test('a rate that a recalibrated valve cannot pass is reported as what it can', () => {
  const rules = openRules()
  rules.do('set_rate', { mlH: 5000 })
  rules.do('set_settings', { valveFlowMlH: 4000 })
  rules.do('set_settings', { valveFlowMlH: 6000 })
  assert.equal(rules.status().rateMlH, 4000)
})
