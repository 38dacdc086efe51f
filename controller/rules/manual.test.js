import assert from 'node:assert/strict'
import test from 'node:test'
import { assertNear } from '../testing/standIn.js'
import { open, openRules, shut } from './testing/rules.js'

test('the first manual command starts a run, and a refused one does not', () => {
  const rules = openRules()
  assert.equal(rules.ask('set_rate', { mlH: 6001 }), 'valve_flow')
  assert.equal(rules.run(), null)
  rules.do('set_power', { pct: 60 })
  const { mode, state, powerPct, run } = rules.status()
  assert.deepEqual([mode, state, powerPct, run.program], ['manual', 'manual', 60, null])
  assert.equal(rules.ask('next_stage'), 'no_program')
  rules.do('stop_run')
  assert.equal(rules.run().endReason, 'user_stop')
  assert.equal(rules.ask('set_power', { pct: 60 }), 'run_ended')
})

test('switching something off never starts a run', () => {
  const rules = openRules()
  const switchingOff = [
    ...['cooling', 'heads', 'takeoff'].map(shut),
    ['set_power', { pct: 0 }],
    ['set_pid', { on: false }],
    ['set_rate', { mlH: 0 }],
    ['set_jar_size', { ml: null }],
    ['set_cutoff', {}],
  ]
  for (const command of switchingOff) rules.do(...command)
  assert.deepEqual([rules.status().state, rules.events], ['idle', []])
})

test('every change is one event, and no change is none', () => {
  const rules = openRules()
  rules.do('set_power', { pct: 10 })
  const offsets = { ...rules.status().settings.offsets, vent: -0.5 }
  const changes = [
    [['set_power', { pct: 60 }], 'Heater power set to 60%', 60],
    [['set_pid', { on: true, targetC: 65, sensor: 'mash' }], 'PID set to 65.0 °C on the mash probe', 65],
    [['set_power', { pct: 40 }], 'PID off, heater power set to 40%', 40],
    [['set_pid', { on: true, targetC: 70, sensor: 'boiler' }], 'PID set to 70.0 °C on the boiler probe', 70],
    [['set_pid', { on: false }], 'PID and heater off', null],
    [['set_settings', { rateUnit: 'l_h' }], 'Settings changed: take-off rate unit from ml/h to l/h', null],
    [['set_rate', { mlH: 1200 }], 'Take-off rate set to 1.2 l/h', 1200],
    [open('heads'), 'Heads valve opened (valve A)', null],
    [shut('heads'), 'Heads valve shut', null],
    [open('cooling'), 'Cooling water opened', null],
    [['set_settings', { heaterPowerW: 2000 }], 'Settings changed: heating element power from 3000 W to 2000 W', null],
    [['set_settings', { offsets }], 'Settings changed: vent condenser offset from 0.00 °C to -0.50 °C', null],
    [['set_jar_size', { ml: 500 }], 'Jar size set to 500 ml', 500],
    [['set_cutoff', { boilerC: 95 }], 'Valve set to shut at a boiler of 95.0 °C', null],
    [['set_alert', { probe: 'boiler', tempC: 80 }], 'Alert set for 80.0 °C on the boiler probe', 80],
    [['hold_takeoff', { on: true }], 'Take-off put on hold', null],
  ]
  for (const [command, ...event] of changes) {
    rules.events.length = 0
    rules.do(...command)
    rules.do(...command)
    rules.pass(30)
    assert.deepEqual(
      rules.events.map(({ detail, value }) => [detail, value]),
      [event],
    )
  }
})

test('field case: no output is left over from manual mode when a mash starts', () => {
  const rules = openRules()
  rules.boil()
  rules.do('set_rate', { mlH: 900 })
  rules.do(...open('heads'))
  rules.do(...open('takeoff', { stopAfterMl: 500 }))
  rules.do('stop_run')
  rules.do('clear_run')
  rules.start('mashing')
  rules.until('pause 1', ({ valves, rateMlH, measured }) =>
    assert.deepEqual([valves, rateMlH, measured], [{ takeoff: false, heads: false, cooling: false }, 0, null]),
  )
})

function takingOffBody() {
  const rules = openRules({ litres: 10 })
  rules.boil()
  rules.do('set_rate', { mlH: 600 })
  rules.do(...open('heads', { stopAfterMl: 250 }))
  rules.until(({ measured }) => measured.done)
  rules.do('set_reference')
  rules.do('set_rate', { mlH: 900 })
  rules.do(...open('takeoff'))
  return rules
}

test('by hand, drift and tails are announced, and nothing changes its fraction unasked', () => {
  const rules = takingOffBody()
  rules.until(({ conditions }) => conditions.length > 0)
  assert.deepEqual(rules.conditions(), ['drifted'])
  assertNear(rules.run().driftC, 0.5, 0.07)
  assert.ok(rules.takeJar('B').abv > 94)

  rules.until(({ boilerC }) => boilerC >= 97)
  assert.deepEqual([rules.conditions(), rules.run().collectedMl.tails], [['drifted', 'tails_coming'], 0])
  assert.equal(rules.codes().filter(code => code === 'drifted').length, 1)
  rules.do('next_jar', { fraction: 'tails' })
  rules.pass(400)
  assert.deepEqual(rules.conditions(), [])
  assertNear(rules.run().collectedMl.tails, 100, 3)
})

test('shut on drift shuts the valve at the reference plus the delta, and leaves it shut', () => {
  const rules = takingOffBody()
  rules.do('set_cutoff', { deltaC: 0.3 })
  rules.until(({ valves }) => !valves.takeoff)
  assertNear(rules.run().driftC, 0.3, 0.07)
  assert.equal(rules.ask(...open('takeoff')), 'cutoff_tripped')
  rules.pass(1200)
  assert.deepEqual([rules.status().valves.takeoff, rules.conditions()], [false, ['shut_on_drift']])
  rules.do(...open('takeoff'))
  assert.deepEqual(rules.conditions(), [])
})

test('it can reopen when the column is back, and a measure goes on where it was', () => {
  const rules = takingOffBody()
  rules.do('set_cutoff', { deltaC: 0.3, reopen: true })
  rules.do(...open('takeoff', { stopAfterMl: 1300 }))
  rules.until(({ run }) => run.takeoffPaused)
  rules.until(({ measured }) => measured.done)
  const { ml, abv } = rules.takeJar('B')
  assertNear(ml, 1300, 1)
  assert.ok(abv > 95)
})

test('it shuts at a boiler temperature, and clearing it opens nothing', () => {
  const rules = takingOffBody()
  rules.do('set_cutoff', { boilerC: 92, reopen: true })
  rules.until(({ valves }) => !valves.takeoff)
  assertNear(rules.status().boilerC, 92, 0.1)
  assert.deepEqual(rules.conditions(), ['shut_on_boiler'])
  rules.do('set_cutoff', {})
  rules.pass(60)
  assert.deepEqual([rules.status().valves.takeoff, rules.status().cutoff], [false, null])
})

test('a delta with no reference takes one from the steady column, and goes with it when that is cleared', () => {
  const rules = openRules({ litres: 10 })
  rules.do('set_cutoff', { deltaC: 0.3 })
  rules.boil()
  assertNear(rules.run().referenceC, 78.1, 0.1)
  rules.do('set_reference', { on: false })
  rules.pass(300)
  assert.deepEqual([rules.run().referenceC, rules.status().cutoff], [null, null])
})

test('a manual run whose valve has counted the whole kettle, with the boiler unmoved, ends', () => {
  const rules = openRules({ litres: 8, valveFlowMlH: 0 })
  rules.boil()
  rules.do('set_rate', { mlH: 3000 })
  rules.do(...open('takeoff'))
  rules.until('stopped')
  assert.equal(rules.run().endCause.code, 'no_progress')
})

test('"tell me when" tells once, going up or down, until it is dismissed', () => {
  const rules = openRules({ litres: 8, lossWPerK: 15 })
  rules.do('set_alert', { probe: 'boiler', tempC: 50 })
  assert.equal(rules.status().state, 'idle')
  rules.do('set_power', { pct: 50 })
  rules.still.faults.spikeC.set('boiler', 60)
  rules.until(({ conditions }) => conditions.length > 0)
  assertNear(rules.still.kettle().tempC, 50, 0.5)
  const [{ id, detail }] = rules.status().conditions
  assert.deepEqual([detail, rules.status().alerts], ['Boiler probe passed 50.0 °C.', []])
  rules.do('dismiss', { conditionId: id })
  assert.deepEqual(rules.conditions(), [])

  rules.do('stop_run')
  rules.do('set_alert', { probe: 'boiler', tempC: 45 })
  rules.cutPower()
  rules.until(({ conditions }) => conditions.length > 0)
  assertNear(rules.still.kettle().tempC, 45, 0.2)
})

const LEFT_ALONE = {
  'a column with its valve open': {},
  'a column over plain water': { abv: 0 },
  'a pot still with one probe': { fitted: ['boiler', 'heater'], altitudeM: 2000 },
  'a tun at the boil': { fitted: ['mash', 'heater'], abv: 0 },
}

for (const [name, options] of Object.entries(LEFT_ALONE)) {
  test(`a manual run of ${name} ends by itself, after the alcohol and long before the element is bare`, () => {
    const rules = openRules({ litres: 12, ...options })
    rules.do('set_power', { pct: 100 })
    rules.ask('set_rate', { mlH: 3000 })
    rules.ask(...open('takeoff'))
    rules.until('finished')
    assert.ok(rules.still.kettle().ml > 5500 && rules.still.kettle().abv < 1)
  })
}

test('by hand, a rich boiler of unknown size whose only probe freezes is not drawn dry', () => {
  const rules = openRules({
    litres: 8,
    abv: 30,
    startC: 76,
    elementW: 4000,
    altitudeM: 2200,
    fitted: ['boiler', 'heater', 'valveB'],
  })
  rules.do('set_power', { pct: 100 })
  rules.do('set_rate', { mlH: 1500 })
  rules.do(...open('takeoff'))
  rules.pass(1000)
  rules.still.pinnedC.boiler = rules.status().boilerC
  rules.until(({ run }) => run.endReason)
  assert.equal(rules.run().endCause.code, 'no_progress')
  assert.ok(rules.still.kettle().ml > 2600, `${rules.still.kettle().ml} ml`)
})

const FORGOTTEN = {
  'collects nothing': { commands: [], code: 'nothing_flowed', hours: 48 },
  'only drips': { commands: [['set_rate', { mlH: 100 }], open('takeoff')], code: 'left_on', hours: 72 },
}

for (const [name, { commands, code, hours }] of Object.entries(FORGOTTEN)) {
  test(`a manual run that ${name} is switched off after ${hours} h`, () => {
    const rules = openRules({ litres: 40, abv: 40 })
    rules.do('set_power', { pct: 60 })
    for (const command of commands) rules.do(...command)
    rules.pass(hours * 3600 - 1)
    assert.equal(rules.status().state, 'manual')
    rules.pass(1)
    assert.deepEqual([rules.run().endCause.code, rules.status().powerPct], [code, 0])
  })
}
