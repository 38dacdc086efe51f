import assert from 'node:assert/strict'
import test from 'node:test'
import { assertNear } from '../../testing/standIn.js'
import { openRules } from '../testing/rules.js'

function distilled(options, program) {
  const rules = openRules(options)
  rules.start('distillation', program)
  rules.until(({ run }) => run.endReason)
  return rules
}

test('a distillation heats, collects and finishes, twice over, counting what reached the jar', () => {
  const rules = openRules()
  for (const powerPct of [100, 50]) {
    rules.start('distillation', { powerPct })
    rules.until('finished', status => assert.equal(status.powerPct, powerPct))
    const { run, boilerC, valves } = rules.status()
    assertNear(boilerC, 98, 0.1)
    assertNear(run.collectedMl.body / rules.takeJar('spout').ml, 1, 0.1)
    assert.deepEqual([run.endReason, run.missedAim], ['completed', false])
    assert.equal(run.endCause.detail, 'The boiler reached 98.0 °C.')
    assert.deepEqual([rules.still.outputs().heater, valves.takeoff], [0, false])
    rules.do('clear_run')
  }
  const states = ['heating', 'collecting', 'finished', 'idle']
  assert.deepEqual(rules.details('stage_change'), [...states, ...states])
})

test("an offset is added once to the controller's own targets, and never to the status", () => {
  const rules = openRules()
  rules.do('set_settings', { offsets: { ...rules.status().settings.offsets, boiler: 1.5 } })
  rules.start('distillation')
  rules.until('finished')
  assertNear(rules.status().boilerC, 96.5, 0.1)
})

test('field case: a distillation to 98 °C at 1,500 m ends on the plateau, says so, and learns the boiling point', () => {
  const rules = openRules({ altitudeM: 1500 })
  rules.start('distillation')
  rules.until('finished', ({ strength }) => assert.equal(strength, null))
  assert.match(rules.run().endCause.detail, /stopped getting hotter.* 94\.\d °C.*would not have reached 98\.0 °C/)
  assert.ok(rules.still.kettle().ml > 15000 && rules.still.kettle().abv < 1)

  rules.do('clear_run')
  rules.cutPower()
  assert.equal(rules.status().boilingPoint.source, 'learned')
  assertNear(rules.status().boilingPoint.waterC, 95, 0.4)
  rules.start('distillation')
  rules.until('collecting')
  rules.pass(300)
  assertNear(rules.status().strength.boilerAbv, rules.still.kettle().abv, 1)
  assert.deepEqual([rules.run().next.code, rules.run().stageLeftS], ['ends_when_spent', null])
})

const NEVER_REACHED = {
  'an end of 100 °C': [{}, { endBoilerC: 100 }],
  'a boiler probe that reads 4 °C low': [{ probeErrorC: { boiler: -4 } }],
  'one probe and no valves': [{ altitudeM: 2500, fitted: ['boiler', 'heater'] }],
  'a small strong charge on a big element': [{ altitudeM: 2500, litres: 8, abv: 40, elementW: 5500, probeLagS: 60 }],
  'a big kettle on a small element': [{ altitudeM: 1500, litres: 60, elementW: 1500, probeStepC: 0.25 }],
  'a small kettle that starts at the boil': [{ altitudeM: 1500, litres: 10, elementW: 5500, startC: 86 }],
  'a big kettle that starts at the boil': [{ altitudeM: 1500, litres: 60, elementW: 2000, startC: 86 }],
}

for (const [name, [options, program]] of Object.entries(NEVER_REACHED)) {
  test(`with ${name}, the run ends after the alcohol and before the element is bare`, () => {
    const rules = distilled(options, program)
    const { ml, abv } = rules.still.kettle()
    assert.equal(rules.run().endReason, 'completed')
    assert.ok(ml > 280 * (options.litres ?? 25) && abv < 1.5, `${ml} ml at ${abv} %`)
  })
}

test("field case: an end below the wash's boiling point says that the wash never boiled, and why", () => {
  const rules = distilled({}, { endBoilerC: 80 })
  assertNear(rules.status().boilerC, 80, 0.6)
  assert.equal(rules.run().missedAim, true)
  assert.match(rules.run().endCause.detail, /never boiled.*80\.0 °C is below its boiling point/)
})

test('a run of low wines, which boils off well over half the kettle, comes to its end temperature', () => {
  const rules = openRules({ litres: 10, abv: 48, fitted: ['boiler', 'heater'] })
  rules.start('distillation', { endBoilerC: 99 })
  rules.until('finished')
  assert.equal(rules.run().endCause.code, 'boiler_reached')
})

test('a power that cannot bring the wash to the boil ends the run, and says so', () => {
  const { endReason, endCause, missedAim } = distilled({ litres: 8, lossWPerK: 15 }, { powerPct: 20 }).run()
  assert.deepEqual([endReason, endCause.code, missedAim], ['user_stop', 'no_vapour_came', true])
})

test('a top-up late in a slow climb is not taken for too little power', () => {
  const rules = openRules({ litres: 50, elementW: 1500 })
  rules.start('distillation')
  rules.until(({ boilerC }) => boilerC > 60)
  rules.still.addWater(20, 10)
  rules.until(({ state }) => state !== 'heating')
  assert.equal(rules.status().state, 'collecting')
})

test('a boil that only drips is given up after two days, and says why', () => {
  const still = {
    litres: 55,
    abv: 36,
    elementW: 2380,
    lossWPerK: 15,
    roomC: 25,
    altitudeM: 2500,
    fitted: ['boiler', 'heater'],
  }
  const { endCause, missedAim } = distilled(still, { powerPct: 40 }).run()
  assert.match(endCause.detail, /^After 48 h the boiler was only at 8\d\.\d °C, so 40% power is too little/)
  assert.equal(missedAim, true)
})

test('a small, rich charge that was filled hot, and so shows no size, still ends well above the element', () => {
  const kettle = { litres: 8, abv: 30, startC: 61, elementW: 5500, elementLagS: 27, lossWPerK: 1, altitudeM: 650 }
  const probes = { probeLagS: 53, probeNoiseC: 0.25, probeEveryS: 5, seed: 221273340 }
  const rules = distilled({ ...kettle, ...probes }, { endBoilerC: 100 })
  assert.equal(rules.run().endCause.code, 'spent')
  assert.ok(rules.still.kettle().ml > 2400, `${rules.still.kettle().ml} ml`)
})

test('strong spirit that was filled hot is seen to boil by its one probe, since its climb quickens', () => {
  const kettle = { litres: 8, abv: 40, startC: 75, elementW: 5500, lossWPerK: 4, altitudeM: 2100, probeLagS: 40 }
  const rules = distilled({ ...kettle, fitted: ['boiler', 'heater'] })
  assert.equal(rules.run().endCause.code, 'spent')
  assert.ok(rules.still.kettle().ml > 2200, `${rules.still.kettle().ml} ml`)
})

test('the climb out of a top-up is not taken for such a boil', () => {
  const kettle = { litres: 44, startC: 62, elementW: 4560, lossWPerK: 12, probeLagS: 48, fitted: ['boiler', 'heater'] }
  const rules = openRules(kettle)
  rules.start('distillation')
  rules.until(({ boilerC }) => boilerC > 72)
  rules.still.addWater(9, 12)
  rules.until('collecting')
  assert.ok(rules.still.kettle().vapourW > 0)
})

test('field case: a bare 50 l keg is counted within 20 %, and marked as an estimate', () => {
  const rules = distilled({ litres: 50, lossWPerK: 15 })
  assert.equal(rules.run().estimated, true)
  assertNear(rules.run().collectedMl.body / rules.takeJar('spout').ml, 1, 0.2)
})

test('with one probe, what boiled off before the boil could be told is counted too', () => {
  const rules = openRules({ fitted: ['boiler', 'heater'] })
  rules.start('distillation')
  rules.until('collecting')
  const { ml } = rules.takeJar('spout')
  assert.ok(ml > 50)
  assertNear(rules.run().collectedMl.body, ml, 50)
})

test('a noisy boiler neither ends the run early nor makes the time left swing', () => {
  const rules = openRules({ probeNoiseC: 1.5 })
  const promisedEndsS = []
  rules.start('distillation')
  rules.until('finished', ({ run }) => promisedEndsS.push(run.stageLeftS && run.elapsedS + run.stageLeftS))
  assertNear(rules.still.kettle().tempC, 98, 0.8)
  for (const [second, endS] of promisedEndsS.entries()) {
    if (endS && promisedEndsS[second - 60]) assertNear(endS, promisedEndsS[second - 60], 300)
  }
})

test('on a quiet boiler the time left is shown, and is about right', () => {
  const rules = openRules()
  rules.start('distillation')
  rules.until(({ boilerC }) => boilerC >= 96)
  const { stageLeftS } = rules.run()
  assertNear(stageLeftS / rules.until('finished'), 1, 0.25)
})
