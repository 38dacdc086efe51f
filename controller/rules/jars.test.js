import assert from 'node:assert/strict'
import test from 'node:test'
import { MAX_JARS } from '../../protocol/status.js'
import { assertNear } from '../testing/standIn.js'
import { open, openRules, shut } from './testing/rules.js'

function takingOff() {
  const rules = openRules({ litres: 12, abv: 40 })
  rules.boil()
  rules.do('set_rate', { mlH: 900 })
  rules.do(...open('takeoff'))
  return rules
}

test("Next jar closes a record of the jar's volume, times, temperatures and strength", () => {
  const rules = takingOff()
  const { boilerC, run } = rules.status()
  rules.pass(1200)
  rules.do('next_jar', { jar: 1 })
  const [closed, present] = rules.run().jars
  assert.deepEqual([closed.fraction, closed.outlet, closed.ml, closed.abv], ['body', 'B', 300, 96])
  assertNear(closed.fromS, run.elapsedS, 10)
  assertNear(closed.toS, run.elapsedS + 1200, 10)
  assertNear(closed.boilerFromC, boilerC, 0.1)
  assertNear(closed.boilerToC, rules.status().boilerC, 0.1)
  assertNear(closed.columnToC, 78.2, 0.1)
  assert.deepEqual([present.number, present.ml, present.toS, rules.run().jar], [2, 0, null, 2])
  assert.deepEqual(rules.events.at(-1).figures, closed)
})

test('Next jar pressed twice, or late, closes one jar', () => {
  const rules = takingOff()
  rules.pass(60)
  rules.do('next_jar')
  rules.do('next_jar')
  rules.pass(60)
  assert.equal(rules.ask('next_jar', { jar: 1 }), 'moved_on')
  assert.equal(rules.run().jars.length, 2)
})

test('the user says which fraction a jar is, also after the run, and the totals follow', () => {
  const rules = takingOff()
  rules.do('set_fraction', { jar: 1, fraction: 'heads' })
  rules.pass(200)
  rules.do('next_jar')
  rules.pass(200)
  rules.do('next_jar', { fraction: 'body' })
  rules.pass(400)
  rules.do('stop_run')
  assert.deepEqual(rules.run().collectedMl, { heads: 100, body: 100, tails: 0 })
  rules.do('set_fraction', { jar: 3, fraction: 'tails' })
  assert.deepEqual(rules.run().collectedMl, { heads: 100, body: 0, tails: 100 })
  assert.equal(rules.ask('set_fraction', { jar: 4, fraction: 'tails' }), 'no_jar')
})

test('a full jar shuts the valve with the heat on, until it is changed or said to be bigger', () => {
  const rules = takingOff()
  rules.do('set_jar_size', { ml: 100 })
  for (const answer of ['continue_run', 'next_jar']) {
    rules.pass(900)
    const { run, valves, powerPct } = rules.status()
    assert.deepEqual([run.waitingFor, valves.takeoff, powerPct], ['jar_full', false, 65])
    assertNear(rules.takeJar('B').ml, 100, 0.01)
    assert.equal(rules.ask(...open('takeoff')), 'waiting')
    rules.do(answer)
  }
  rules.pass(900)
  rules.do('set_jar_size', { ml: 150 })
  rules.pass(900)
  assertNear(rules.takeJar('B').ml, 150, 0.01)
  rules.until('stopped')
  assert.equal(rules.run().endCause.code, 'unanswered')
})

test('a jar that nobody changed is still as full when another fraction is sent into it', () => {
  const rules = takingOff()
  rules.do('set_settings', { headsValve: 'B' })
  rules.do('set_jar_size', { ml: 100 })
  rules.pass(240)
  rules.do(...shut('takeoff'))
  rules.do(...open('heads'))
  rules.pass(900)
  assertNear(rules.takeJar('B').ml, 100, 0.01)
})

const POT_STILLS = {
  'in a program': [
    { fitted: ['boiler', 'column', 'heater'], probeLagS: 30 },
    rules => rules.start('distillation', { jarMl: 1000 }),
  ],
  'with one probe': [{ fitted: ['boiler', 'heater'] }, rules => rules.start('distillation', { jarMl: 1000 })],
  'by hand': [
    { fitted: ['boiler', 'column', 'heater'] },
    rules => {
      rules.do('set_jar_size', { ml: 1000 })
      rules.do('set_power', { pct: 100 })
    },
  ],
}

for (const [name, [options, start]] of Object.entries(POT_STILLS)) {
  test(`a pot still ${name} warns ahead of a full jar, and cuts the heat before it overflows`, () => {
    const rules = openRules(options)
    start(rules)
    for (const awayS of [1800, 120, 600]) {
      rules.until(({ conditions }) => conditions.some(({ code }) => code === 'jar_nearly_full'))
      assert.ok(rules.until(({ run }) => run.waitingFor === 'jar_full') > 150)
      assert.deepEqual([rules.status().powerPct, rules.still.outputs().heater], [0, 0])
      rules.pass(awayS)
      assertNear(rules.takeJar('spout').ml, 825, 175)
      rules.do('continue_run')
    }
  })
}

test('the status keeps the latest jars of very many, and their totals', () => {
  const rules = takingOff()
  for (let jar = 1; jar <= 40; jar++) {
    rules.pass(40)
    rules.do('next_jar', { jar })
  }
  const { jars, collectedMl } = rules.run()
  assert.deepEqual([jars.length, jars.at(-1).number, collectedMl.body], [MAX_JARS, 41, 400])
})
