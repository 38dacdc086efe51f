import assert from 'node:assert/strict'
import test from 'node:test'
import { assertNear } from '../testing/standIn.js'
import { openRules } from './testing/rules.js'

function rectifying(goal, program) {
  const rules = openRules({ litres: 12 })
  rules.start('rectification', { stabiliseMin: 6, headsMl: 200, headsRateMlH: 600, ...program })
  rules.until(goal)
  return rules
}

const inBody = program => rectifying(({ run }) => run.collectedMl.body > 100, program)

test('a hold shuts the valves with the heat on, and the run goes on where it was', () => {
  const rules = rectifying(({ run }) => run.collectedMl.heads >= 50)
  rules.do('hold_takeoff', { on: true })
  const { ml } = rules.still.jars().A
  rules.pass(1200)
  const { state, valves, powerPct, run } = rules.status()
  assert.deepEqual([state, valves.heads, powerPct, run.held, run.waitLeftS], ['heads', false, 65, true, 6000])
  assert.equal(rules.still.jars().A.ml, ml)
  rules.do('hold_takeoff', { on: false })
  rules.until('body')
  assertNear(rules.takeJar('A').ml, 200, 2)
})

test('a hold that is forgotten warns, and ends the run after 2 h', () => {
  const rules = inBody()
  rules.do('hold_takeoff', { on: true })
  rules.pass(6600)
  assert.deepEqual(rules.conditions(), ['hold_ending'])
  assert.equal(rules.until('stopped'), 600)
  const { endCause, missedAim, held } = rules.run()
  assert.deepEqual([endCause.code, missedAim, held, rules.still.outputs().heater], ['hold_expired', true, false, 0])
  assert.deepEqual(rules.conditions(), [])
})

test('a reference that is taken afresh ends a pause at the same rate', () => {
  const rules = inBody()
  rules.still.options.probeErrorC = { column: 1 }
  rules.pass(120)
  assert.equal(rules.run().takeoffPaused, true)
  rules.do('set_reference')
  rules.pass(1)
  assertNear(rules.run().referenceC, 79.2, 0.1)
  assert.deepEqual([rules.status().valves.takeoff, rules.status().rateMlH], [true, 900])
})

test('more heads count what has been taken, also once the body has begun', () => {
  const rules = rectifying(({ run }) => run.collectedMl.heads >= 150)
  rules.edit({ headsMl: 250 })
  rules.until('body')
  assertNear(rules.still.jars().A.ml, 250, 1)

  rules.edit({ headsMl: 350 })
  assert.deepEqual([rules.status().state, rules.status().valves.takeoff], ['heads', false])
  rules.until('body')
  assertNear(rules.still.jars().A.ml, 350, 1)
  assert.equal(rules.details('command').at(-1), 'Program changed: heads volume from 250 ml to 350 ml')
})

test('an edit changes what it names and nothing else', () => {
  const rules = inBody()
  rules.do('set_rate', { mlH: 700 })
  rules.do('set_power', { pct: 55 })
  const { referenceC, stageId } = rules.run()
  rules.edit({ bodyDeltaC: 0.5 })
  const { rateMlH, powerPct, run } = rules.status()
  assert.deepEqual([rateMlH, powerPct, run.deltaC, run.referenceC, run.stageId], [700, 55, 0.5, referenceC, stageId])

  rules.edit({ bodyRateMlH: 500, workingPowerPct: 70, jarMl: 1000 })
  assert.deepEqual([rules.status().rateMlH, rules.status().powerPct, rules.run().jarMl], [500, 70, 1000])
  const { eventCount } = rules.run()
  rules.edit({})
  assert.equal(rules.run().eventCount, eventCount)
})

test("an edit must fit the run's mode and the settings", () => {
  const rules = inBody()
  const { program } = rules.run()
  assert.equal(rules.ask('set_program', { program: { endBoilerC: 98, powerPct: 100 } }), 'bad_value')
  assert.equal(rules.ask('set_program', { program: { ...program, bodyRateMlH: 7000 } }), 'valve_flow')
  assert.equal(rules.ask('set_program', { program, runId: 'an earlier run' }), 'moved_on')
})

test('a stabilising time, an end temperature and a hold can be edited as they run', () => {
  const column = rectifying('stabilising')
  column.pass(120)
  column.edit({ stabiliseMin: 30 })
  assert.equal(column.run().stageLeftS, 28 * 60)

  const pot = openRules({ litres: 10 })
  pot.start('distillation')
  pot.until('collecting')
  pot.edit({ endBoilerC: 95 })
  pot.until('finished')
  assertNear(pot.status().boilerC, 95, 0.2)

  const tun = openRules({ litres: 10 })
  tun.start('mashing')
  tun.until('pause 1')
  tun.pass(600)
  tun.edit({ pauses: [{ tempC: 65, holdMin: 90 }] })
  assert.deepEqual([tun.status().state, tun.run().stageLeftS], ['pause 1', 80 * 60])
})

test('taking over keeps the run, the outputs, the reference and the jar', () => {
  const rules = inBody()
  const before = rules.status()
  rules.do('take_over')
  const { mode, state, powerPct, rateMlH, valves, run } = rules.status()
  assert.deepEqual([mode, state, powerPct, rateMlH, valves], ['manual', 'manual', 65, 900, before.valves])
  assert.deepEqual([run.id, run.referenceC, run.jars], [before.run.id, before.run.referenceC, before.run.jars])
  assert.deepEqual([run.startMode, run.endReason], ['rectification', null])
  rules.pass(400)
  assertNear(rules.run().jars[1].ml, before.run.jars[1].ml + 100, 3)
})

test('a pot still goes on collecting, and a mash keeps its PID, when taken over', () => {
  const pot = openRules({ litres: 10 })
  pot.start('distillation')
  pot.until('collecting')
  pot.do('take_over')
  pot.pass(600)
  assertNear(pot.run().collectedMl.body / pot.takeJar('spout').ml, 1, 0.15)

  const tun = openRules({ litres: 10 })
  tun.start('mashing', { pauses: [{ tempC: 78, holdMin: 5 }] })
  tun.until('pause 1')
  tun.do('take_over')
  tun.pass(1800)
  assertNear(tun.still.kettle().tempC, 78, 0.3)
  assert.ok(!tun.codes().includes('water_opened'))
})

test('a resumed run keeps its volumes and times, and its column heats and settles before any take-off', () => {
  const rules = inBody()
  rules.do('set_rate', { mlH: 700 })
  const before = rules.run()
  rules.cutPower(3600)
  rules.pass(600)
  const { state, powerPct, run } = rules.status()
  assert.deepEqual([state, powerPct, run.endReason, run.resumable], ['stopped', 0, 'connection_lost', true])

  for (const outlet of ['A', 'B']) rules.takeJar(outlet)
  rules.events.length = 0
  rules.do('resume_run')
  const { id, elapsedS, collectedMl, endReason } = rules.run()
  assert.deepEqual([id, elapsedS, collectedMl, endReason], [before.id, before.elapsedS, before.collectedMl, null])
  rules.until('body')
  assert.deepEqual(rules.details('stage_change'), ['heating', 'stabilising', 'body'])
  assert.deepEqual([rules.takeJar('A').ml, rules.takeJar('B').ml, rules.status().rateMlH], [0, 0, 700])
  rules.pass(600)
  assert.deepEqual([rules.run().jar, rules.run().jars.length], [2, 2])
  assert.ok(rules.takeJar('B').abv > 95)
})

test('a resumed run settles even if its program did not, and takes only the heads that are left', () => {
  const rules = rectifying(({ run }) => run.collectedMl.heads >= 120, { stabiliseMin: 0 })
  rules.cutPower(10)
  rules.do('resume_run')
  assert.ok(rules.until('heads') >= 300)
  rules.until('body')
  assertNear(rules.takeJar('A').ml, 200, 6)
})

test('a wait for a jar, and a hold, outlast a power cut', () => {
  const waiting = rectifying('tails')
  waiting.cutPower(60)
  waiting.do('resume_run')
  waiting.until('tails')
  assert.equal(waiting.run().waitingFor, 'change_jar')

  const held = inBody()
  held.do('hold_takeoff', { on: true })
  held.cutPower(60)
  held.do('resume_run')
  held.until('body')
  assert.deepEqual([held.run().held, held.status().valves.takeoff], [true, false])
})

test("after a restart, a run's events carry a date until its clock runs again", () => {
  const rules = openRules()
  rules.start('mashing')
  rules.cutPower()
  rules.do('resume_run')
  rules.do('emergency_stop')
  rules.cutPower()
  rules.do('reset_alarm')
  const dated = rules.events.filter(event => 'at' in event).map(({ code }) => code)
  assert.deepEqual(dated, ['resumed', 'alarm_reset'])
})

test('only a program that a power cut interrupted can be resumed', () => {
  const rules = openRules()
  assert.equal(rules.ask('resume_run'), 'not_resumable')
  rules.do('set_power', { pct: 50 })
  rules.cutPower()
  assert.equal(rules.ask('resume_run'), 'not_resumable')
  rules.do('clear_run')
  rules.start('distillation')
  rules.do('stop_run')
  assert.equal(rules.ask('resume_run'), 'not_resumable')
})

test('a repeated or late answer never answers a later wait', () => {
  const rules = openRules({ litres: 10 })
  const pauses = [
    { tempC: 40, holdMin: 1, waitAfter: true },
    { tempC: 40, holdMin: 1, wait: true },
  ]
  rules.start('mashing', { pauses })
  rules.until(({ run }) => run.waitingFor)
  const [{ id: waitId }] = rules.status().conditions
  rules.do('continue_run', { waitId })
  rules.pass(9)
  assert.equal(rules.ask('continue_run'), 'no_wait')
  rules.until(({ run }) => run.waitingFor)
  assert.equal(rules.ask('continue_run', { waitId }), 'moved_on')
  assert.equal(rules.run().waitingFor, 'pause_start')
})

test('a rectification that is edited, held, interrupted, resumed and finished by hand fills six jars', () => {
  const rules = rectifying(({ run }) => run.collectedMl.heads >= 100)
  const real = [rules.takeJar('A')]
  rules.do('next_jar', { jar: 1 })
  rules.edit({ headsMl: 300, jarMl: 600 })
  rules.until('body')
  real.push(rules.takeJar('A'))

  rules.pass(1200)
  rules.do('hold_takeoff', { on: true })
  rules.pass(60)
  real.push(rules.takeJar('B'))
  rules.do('next_jar')
  rules.do('hold_takeoff', { on: false })
  rules.pass(600)
  rules.cutPower(900)
  rules.do('resume_run')
  rules.until(({ run }) => run.waitingFor === 'jar_full')
  real.push(rules.takeJar('B'))
  rules.do('continue_run')

  rules.do('take_over')
  rules.do('set_cutoff', { deltaC: 1 })
  rules.until(({ cutoff }) => cutoff.tripped)
  real.push(rules.takeJar('B'))
  rules.do('next_jar', { fraction: 'tails' })
  rules.do('set_cutoff', {})
  rules.do('set_valve', { valve: 'takeoff', open: true })
  rules.pass(1800)
  rules.do('stop_run')
  real.push(rules.takeJar('B'))

  const { jars } = rules.run()
  assert.deepEqual(
    jars.map(({ fraction }) => fraction),
    ['heads', 'heads', 'body', 'body', 'body', 'tails'],
  )
  for (const [index, { ml, abv, fromS, toS }] of jars.entries()) {
    assertNear(ml, real[index].ml, 3)
    assertNear(abv, real[index].abv, 2)
    assert.ok(fromS < toS)
  }
})
