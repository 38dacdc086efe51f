import assert from 'node:assert/strict'
import test from 'node:test'
import { STANDARD_PARTS } from '../../../protocol/equipment.js'
import { assertNear } from '../../testing/standIn.js'
import { openRules } from '../testing/rules.js'

const SEA_LEVEL_BODY_ML = 4060
const SMALL = { litres: 8 }
const QUICK = { stabiliseMin: 5, headsMl: 100, headsRateMlH: 600 }

function rectifying(state, options, program) {
  const rules = openRules(options)
  rules.start('rectification', program)
  rules.until(state)
  return rules
}

test('a rectification goes through its stages with the right power, volumes and valves', () => {
  const rules = openRules()
  rules.start('rectification')
  assert.deepEqual(rules.run().stages, ['heating', 'stabilising', 'heads', 'body', 'tails'])
  rules.until('stabilising', ({ powerPct }) => assert.equal(powerPct, 100))
  assert.deepEqual([rules.run().stageLeftS, rules.run().stageIndex], [1200, 1])

  const shut = { takeoff: false, heads: false, cooling: true }
  assert.equal(
    rules.until('heads', status => assert.deepEqual([status.powerPct, status.valves], [65, shut])),
    1200,
  )
  assert.deepEqual([rules.run().stageLeftS, rules.status().measured], [5400, null])
  assertNear(
    rules.until('body', status => assert.deepEqual([status.outlet, status.rateMlH], ['A', 200])),
    5400,
    10,
  )
  assertNear(rules.takeJar('A').ml, 300, 0.01)
  assert.deepEqual([rules.status().outlet, rules.status().rateMlH], ['B', 900])
  assert.equal(rules.run().next.detail, 'Tails begin when the boiler reaches 96.5 °C.')

  rules.until('tails')
  assertNear(rules.status().boilerC, 96.5, 0.1)
  const body = rules.takeJar('B')
  assertNear(body.ml, SEA_LEVEL_BODY_ML, 30)
  rules.do('continue_run')
  rules.until('finished')

  const { boilerC, run } = rules.status()
  const tails = rules.takeJar('B')
  assertNear(boilerC, 99, 0.1)
  assert.equal(run.collectedMl.heads, 300)
  assertNear(run.collectedMl.body, body.ml, 1)
  assertNear(run.collectedMl.tails, tails.ml, 1)
  assertNear(run.jars[1].abv, body.abv, 1)
  assertNear(run.jars[2].abv, tails.abv, 2)
  assert.deepEqual([run.estimated, run.missedAim], [false, false])
  assert.deepEqual(rules.details('stage_change'), ['heating', 'stabilising', 'heads', 'body', 'tails', 'finished'])
  assert.deepEqual(rules.codes('stage_change'), [
    'started',
    'vapour_came',
    'stabilised',
    'heads_taken',
    'body_over',
    'boiler_reached',
  ])
})

const NEVER_AT_99 = {
  'at 400 m': { altitudeM: 400 },
  'with a boiler probe 1.3 °C low': { probeErrorC: { boiler: -1.3 } },
  'at 2,500 m': { altitudeM: 2500 },
}

for (const [name, options] of Object.entries(NEVER_AT_99)) {
  test(`field case: ${name} it ends when the alcohol is gone, with about the body of sea level`, () => {
    const rules = rectifying('tails', options)
    const body = rules.takeJar('B')
    assertNear(body.ml / SEA_LEVEL_BODY_ML, 1, 0.1)
    assert.ok(body.abv > 95)
    rules.do('continue_run')
    rules.until('finished')
    assert.ok(rules.still.kettle().ml > 18000 && rules.still.kettle().abv < 1.2)
  })
}

test('with a boiler probe 5 °C low, the column ends the body while it is still pure', () => {
  const rules = rectifying('tails', { ...SMALL, probeErrorC: { boiler: -5 } }, QUICK)
  assert.match(rules.run().cause.code, /^column_/)
  assert.ok(rules.takeJar('B').abv > 95)
})

test('a barometer, or a boiling point in Settings, makes the thresholds and the strength exact', () => {
  const byBarometer = rectifying('body', { ...SMALL, altitudeM: 1500, fitted: [...STANDARD_PARTS, 'pressure'] }, QUICK)
  const bySetting = rectifying('body', { ...SMALL, altitudeM: 1500 }, QUICK)
  assert.equal(bySetting.status().strength, null)
  bySetting.do('set_settings', { waterBoilsC: 95 })
  for (const rules of [byBarometer, bySetting]) {
    assertNear(rules.run().next.figures.boilerC, 91.5, 0.05)
    assertNear(rules.status().strength.vapourAbv, 96, 0.5)
    assertNear(rules.status().strength.boilerAbv, rules.still.kettle().abv, 0.5)
  }
})

test('field case: when the body ends, its jar keeps only body, and with no answer the run is complete', () => {
  const rules = rectifying('tails', SMALL, QUICK)
  assert.ok(rules.takeJar('B').abv > 95)
  assert.deepEqual([rules.run().waitingFor, rules.conditions()], ['change_jar', ['change_jar']])
  assert.equal(rules.until('finished'), 1800)
  assert.equal(rules.takeJar('B').ml, 0)
  const { endReason, endCause, missedAim, waitingFor } = rules.run()
  assert.deepEqual([endReason, endCause.code, missedAim, waitingFor], ['completed', 'tails_left', false, null])
  assert.equal(rules.still.outputs().heater, 0)
})

test('tails can be left in the boiler, or leave by the heads valve with no wait', () => {
  const none = rectifying('finished', SMALL, { ...QUICK, tails: 'none' })
  assert.deepEqual([none.run().collectedMl.tails, none.run().endCause.code], [0, 'body_over'])

  const byHeads = rectifying('finished', SMALL, { ...QUICK, tails: 'heads' })
  const { heads, tails } = byHeads.run().collectedMl
  assert.ok(tails > 200 && byHeads.takeJar('B').abv > 95 && !byHeads.codes().includes('change_jar'))
  assertNear(byHeads.takeJar('A').ml, heads + tails, 1)
})

test('with one valve the body waits for its jar too, and with no answer the run has missed its aim', () => {
  const rules = rectifying('body', { ...SMALL, fitted: ['boiler', 'column', 'heater', 'valveA'] }, QUICK)
  assert.match(rules.status().conditions[0].detail, /valve A holds heads, and the run is ready for the body/)
  assert.equal(rules.until('stopped'), 1800)
  assertNear(rules.takeJar('A').ml, 100, 0.01)
  assert.deepEqual([rules.run().endCause.code, rules.run().missedAim], ['unanswered', true])
})

test("a direction that is changed mid-run never sends the body into the heads' jar", () => {
  const rules = rectifying('body', SMALL, QUICK)
  rules.pass(300)
  rules.takeJar('A')
  rules.do('set_settings', { bodyValve: 'A' })
  rules.pass(300)
  assert.deepEqual([rules.run().waitingFor, rules.takeJar('A').ml], ['change_jar', 0])
  rules.do('continue_run')
  rules.pass(400)
  assertNear(rules.takeJar('A').ml, 100, 3)
})

test('the body delta pauses take-off, which comes back 10 % slower at the temperature that was promised', () => {
  const rules = rectifying(({ run }) => run.takeoffPaused, SMALL, { ...QUICK, headsMl: 300 })
  const { state, valves, columnC, flowMlH, run } = rules.status()
  assert.deepEqual([state, valves.takeoff, flowMlH, run.deltaC], ['body', false, 0, 0.3])
  assertNear(run.referenceC, 78.2, 0.1)
  assertNear(columnC, run.referenceC + 0.3, 0.1)
  assert.match(run.next.detail, /paused until the column cools to 78\.3\d °C.*tails begin in 20 min/)

  rules.until(
    ({ valves }) => valves.takeoff,
    status => assert.equal(status.run.collectedMl.body, run.collectedMl.body),
  )
  assertNear(rules.status().columnC, run.next.figures.columnC, 0.0625)
  assert.deepEqual([rules.status().state, rules.status().rateMlH], ['body', 810])
})

test('a column that drifts soon after each opening is slowed by more, from the third time on', () => {
  const rules = rectifying('tails', { litres: 8, abv: 12, elementW: 1500, lossWPerK: 4.5, probeLagS: 45 })
  const rates = rules.events.filter(({ code }) => code === 'rate_set').map(({ figures }) => figures.mlH)
  assert.deepEqual(rates.slice(1, 6), [900, 810, 729, 510, 357])
  const body = rules.takeJar('B')
  assert.ok(body.ml > 300 && body.abv > 93.5, `${body.ml} ml at ${body.abv} %`)
})

test('with no barometer, the reference follows a pressure that falls all through a long body', () => {
  const still = { litres: 37, abv: 37, elementW: 1500, lossWPerK: 5, weatherHPaPerH: -1.1 }
  const rules = rectifying(({ run }) => run.next.code === 'rechecks', still)
  assert.match(rules.run().next.detail, /paused for about 12 min, to check the reference against the weather/)
  rules.until('tails')
  const body = rules.takeJar('B')
  assert.ok(body.ml > 13000 && body.abv > 93.5, `${body.ml} ml at ${body.abv} %`)
})

test('a column that stays far up for 20 minutes brings the tails', () => {
  const rules = rectifying(({ run }) => run.referenceC, SMALL, QUICK)
  rules.still.options.probeErrorC = { column: 3 }
  assertNear(rules.until('tails'), 1200, 20)
  assert.equal(rules.run().cause.code, 'column_stayed_up')
})

test('a column that settles higher again and again, by more than any weather, ends the body', () => {
  const rules = rectifying(({ boilerC, state }) => state === 'body' && boilerC > 91, {}, QUICK)
  const { referenceC } = rules.run()
  const { probeErrorC } = rules.still.options
  let highestC = referenceC
  rules.until('tails', ({ run }) => {
    if (!run.takeoffPaused) probeErrorC.column = (probeErrorC.column ?? 0) + 0.001
    highestC = Math.max(highestC, run.referenceC)
  })
  assert.equal(rules.run().cause.code, 'column_stayed_up')
  assert.ok(highestC > referenceC + 0.5 && highestC < referenceC + 1, `${highestC - referenceC}`)
})

test('a new offset is not taken for drift', () => {
  const rules = rectifying(({ run }) => run.referenceC, {}, QUICK)
  for (const column of [1, -1]) {
    rules.do('set_settings', { offsets: { ...rules.status().settings.offsets, column } })
    rules.pass(900)
    assertNear(rules.run().driftC, 0, 0.1)
  }
  assert.equal(rules.status().rateMlH, 900)
})

for (const fitted of [STANDARD_PARTS, [...STANDARD_PARTS, 'pressure']]) {
  const hasBarometer = fitted.includes('pressure')
  test(`field case: the body survives a rise of 10 hPa, ${hasBarometer ? 'with' : 'without'} a barometer`, () => {
    const rules = rectifying('body', { abv: 40, fitted }, { bodyDeltaC: 0.2 })
    rules.still.options.weatherHPaPerH = 1
    rules.until('tails')
    const body = rules.takeJar('B')
    assert.ok(body.ml > 0.9 * 9500 && body.abv > 95, `${body.ml} ml at ${body.abv} %`)
    assert.equal(rules.codes().includes('reference_moved'), !hasBarometer)
  })
}

test('field case: a delta of 0.1 after only 50 ml of heads gives a new reference, and the whole body', () => {
  const rules = rectifying('tails', {}, { bodyDeltaC: 0.1, headsMl: 50 })
  assert.ok(rules.codes().includes('reference_moved'))
  assert.ok(rules.takeJar('B').ml > 4200)
})

test('field case: with no stabilising or heads and lagging probes, the reference waits for a steady column', () => {
  const rules = rectifying('body', { probeLagS: 60 }, { stabiliseMin: 0, headsMl: 0 })
  assert.deepEqual([rules.run().stages, rules.run().next.code], [['heating', 'body', 'tails'], 'opens_when_steady'])
  rules.until(({ run }) => run.referenceC)
  assertNear(rules.run().referenceC, rules.still.temperatures().column, 0.07)
  rules.until('tails')
  assert.ok(rules.takeJar('B').ml > 4200)
})

test("the smallest delta is not tripped by a coarse probe's flicker", () => {
  const rules = rectifying(({ run }) => run.takeoffPaused, { probeStepC: 0.25, probeNoiseC: 0.25 }, { bodyDeltaC: 0.1 })
  assert.ok(rules.run().collectedMl.body > 2000)
})

test('a coarse probe that lingers one step up does not widen the delta by that whole step', () => {
  const still = { litres: 9, abv: 22, elementW: 1500, lossWPerK: 5, altitudeM: 1784, probeStepC: 0.25 }
  const rules = rectifying('tails', { ...still, probeErrorC: { column: -1.344 } })
  assert.ok(rules.codes().includes('reference_moved'))
  const { abv } = rules.takeJar('B')
  assert.ok(abv > 94, `${abv} %`)
})

test('a coarse probe that stands one step up pauses the body, since that step may hide the whole delta', () => {
  const rules = rectifying(({ run }) => run.referenceC, { probeStepC: 0.25 })
  rules.still.pinnedC.column = rules.run().referenceC + 0.25
  assertNear(
    rules.until(({ run }) => run.takeoffPaused),
    300,
    5,
  )
})

test('a body whose boiler reads rich for ever ends once the column drifts even at the slowest rate', () => {
  const rules = rectifying('body', { litres: 54, abv: 10, elementW: 1500, lossWPerK: 5, probeErrorC: { boiler: -5 } })
  rules.until(({ rateMlH, state }) => rateMlH === 90 || state !== 'body')
  rules.still.pinnedC.boiler = rules.status().boilerC
  assert.equal(rules.status().state, 'body')
  assert.ok(rules.until('tails') < 24 * 3600)
  assert.equal(rules.run().cause.code, 'column_exhausted')
})

test('a boiler with no alcohol, or a blocked valve, ends a run that says it missed its aim', () => {
  const water = rectifying('finished', { ...SMALL, abv: 0 }, QUICK)
  assert.deepEqual([water.run().endCause.code, water.run().missedAim], ['no_body', true])

  for (const abv of [20, 40]) {
    const blocked = rectifying('body', { ...SMALL, abv }, QUICK)
    blocked.still.faults.valveFactor = 0
    blocked.until(({ run }) => run.endReason)
    assert.deepEqual([blocked.run().endCause.code, blocked.run().missedAim], ['no_progress', true])
  }
})

test("the working power is the user's, and by default is enough for a kettle that loses much", () => {
  assert.equal(rectifying('stabilising', SMALL, { workingPowerPct: 40 }).status().powerPct, 40)
  const leaky = rectifying('body', { ...SMALL, elementW: 1500, lossWPerK: 13 }, QUICK)
  assertNear(leaky.takeJar('A').ml, 100, 1)
})

test('a program takes power and rate, and keeps its valves and PID', () => {
  const rules = rectifying('heating', SMALL)
  assert.equal(rules.ask('set_rate', { mlH: 100 }), 'in_program')
  rules.do('set_power', { pct: 55 })
  rules.until('heads')
  rules.do('set_rate', { mlH: 100 })
  assert.deepEqual([rules.status().powerPct, rules.run().stageLeftS], [55, 10800])

  assert.equal(rules.ask('set_valve', { valve: 'cooling', open: false }), 'in_program')
  assert.equal(rules.ask('set_valve', { valve: 'takeoff', open: true }), 'in_program')
  assert.equal(rules.ask('set_pid', { on: false }), 'in_program')
  assert.equal(rules.ask('test_valve', { valve: 'heads' }), 'in_program')
  rules.until('body')
  assert.equal(rules.status().rateMlH, 900)
})

test('a power or a rate that names its stage ends with it, and never lands on the next', () => {
  const rules = rectifying('heads', SMALL, QUICK)
  const seen = { from: 'heads', stageId: rules.run().stageId }
  rules.do('set_power', { pct: 50, ...seen })
  rules.until('body', ({ powerPct }) => assert.equal(powerPct, 50))
  assert.equal(rules.ask('set_rate', { mlH: 100, ...seen }), 'moved_on')
  assert.equal(rules.ask('set_power', { pct: 40, stageId: seen.stageId }), 'moved_on')
  assert.deepEqual([rules.status().powerPct, rules.status().rateMlH], [65, 900])
})

test('a skip never lands on the stage after the one that was seen', () => {
  const rules = rectifying('heating')
  rules.do('next_stage', { from: 'heating' })
  assert.equal(rules.ask('next_stage', { from: 'heating' }), 'moved_on')
  for (const state of ['heads', 'body', 'tails', 'finished']) {
    rules.do('next_stage')
    assert.deepEqual([rules.status().state, rules.status().valves.heads], [state, state === 'heads'])
  }
  assert.equal(rules.ask('next_stage'), 'no_program')
})

test('a body that is skipped to on a cold still waits for a settled column as its reference', () => {
  const rules = rectifying('heating')
  for (const from of ['heating', 'stabilising', 'heads']) rules.do('next_stage', { from })
  rules.until(({ run }) => run.referenceC !== null)
  assertNear(rules.run().referenceC, 78.2, 0.2)
})
