import assert from 'node:assert/strict'
import test from 'node:test'
import * as fc from 'fast-check'
import { COMMANDS, readArgs, refusalOf } from '../../protocol/commands.js'
import { FRACTIONS, OUTLETS, PARTS, SENSORS, VALVES } from '../../protocol/equipment.js'
import { DEFAULT_PROGRAMS } from '../../protocol/programs.js'
import { DEFAULT_SETTINGS } from '../../protocol/settings.js'
import { isRunning, PROGRAM_MODES } from '../../protocol/states.js'
import { FEATURES } from '../../protocol/status.js'
import { assertNear } from '../testing/standIn.js'
import { open, openRules } from './testing/rules.js'

const startArgs = mode => ({ runId: mode, mode, program: DEFAULT_PROGRAMS[mode] })

test('a stop makes the outputs safe before any step', () => {
  for (const name of ['emergency_stop', 'stop_run']) {
    const rules = openRules()
    rules.do('set_power', { pct: 100 })
    rules.do('test_valve', { valve: 'heads' })
    rules.pass(2)
    rules.machine().command(name, {}, 'stop')
    const { heater, contactor, valveA } = rules.machine().outputs()
    assert.deepEqual([heater, contactor, valveA], [0, 0, 0])
  }
})

test('a new danger in a latched emergency is named, comes first, and keeps the value that tripped it', () => {
  const rules = openRules()
  rules.do('emergency_stop')
  const [byHand] = rules.status().conditions
  rules.still.pinnedC.vent = 77
  rules.pass(20)
  assert.equal(rules.ask('reset_alarm'), 'alarm_persists')
  delete rules.still.pinnedC.vent
  rules.pass(600)

  const { alarm, conditions } = rules.status()
  assert.deepEqual([alarm, conditions[0].figures.tempC, conditions[1].id], ['vent', 77, byHand.id])
  assertNear(conditions[0].agoS, 615, 5)
  assert.deepEqual(rules.codes('alarm'), ['manual', 'vent'])
  assert.deepEqual(rules.details('stage_change'), ['emergency'])

  rules.cutPower()
  assert.deepEqual(
    rules.status().conditions,
    conditions.map(condition => ({ ...condition, agoS: null })),
  )
})

test('the same alarm after a reset is a new one', () => {
  const rules = openRules()
  const ids = [1, 2].map(() => {
    rules.still.faults.leak = true
    rules.pass(5)
    const [{ id }] = rules.status().conditions
    assert.equal(rules.ask('dismiss', { conditionId: id }), 'still_holds')
    rules.still.faults.leak = false
    rules.pass(5)
    rules.do('reset_alarm')
    return id
  })
  assert.notEqual(...ids)
})

test('a stop that was queued for days says when it was pressed, and which it was', () => {
  const rules = openRules()
  const pressedAt = Date.UTC(2026, 5, 15, 12)
  rules.start('distillation')
  rules.do('emergency_stop', { pressedAt }, 'queued')
  const { conditions, run } = rules.status()
  for (const { figures, detail } of [conditions[0], run.endCause]) {
    assert.deepEqual(figures, { stopId: 'queued', pressedAt })
    assert.match(detail, /Emergency stop was pressed on .*2026/)
  }
})

test('in an emergency nothing starts or steers a run, but settings and cooling water are served', () => {
  const rules = openRules()
  rules.still.faults.leak = true
  rules.pass(5)
  for (const command of [
    ['start_run', startArgs('mashing')],
    ['set_power', { pct: 10 }],
    open('heads'),
    ['clear_run'],
  ]) {
    assert.equal(rules.ask(...command), 'alarm_active')
  }
  rules.do('set_settings', { ventMaxC: 60 })
  rules.do(...open('cooling'))
  rules.pass(600)
  assert.deepEqual([rules.status().valves.cooling, rules.run()], [true, null])
})

test('an emergency after a run has ended does not change how it ended', () => {
  const rules = openRules()
  rules.start('mashing')
  rules.do('stop_run')
  const run = rules.run()
  rules.do('emergency_stop')
  assert.deepEqual([rules.status().state, rules.run()], ['emergency', { ...run, eventCount: run.eventCount + 1 }])
})

test('a target at the boiler limit, or a rate beyond the valve, is refused', () => {
  const rules = openRules()
  rules.do('set_settings', { valveFlowMlH: 800 })
  assert.equal(rules.ask('start_run', startArgs('rectification')), 'valve_flow')
  rules.do('set_settings', { boilerMaxC: 65 })
  for (const mode of PROGRAM_MODES) assert.equal(rules.ask('start_run', startArgs(mode)), 'boiler_limit')
  assert.equal(rules.ask('set_pid', { on: true, targetC: 65, sensor: 'mash' }), 'boiler_limit')
  assert.equal(rules.status().state, 'idle')
})

test("a boiler limit below the running program's end is refused, and says why", () => {
  for (const [mode, endC] of Object.entries({ distillation: 98, rectification: 99, mashing: 65 })) {
    const rules = openRules()
    rules.start(mode)
    const { reason, detail } = rules.machine().command('set_settings', { boilerMaxC: endC - 1 })
    assert.equal(reason, 'out_of_range')
    assert.equal(detail, `the run goes up to ${endC}.0 °C, so a boiler limit of ${endC - 1}.0 °C is too low`)
    rules.do('set_settings', { boilerMaxC: endC + 1 })
  }
})

test('a program that lacks something it steers by is refused by name, and only fitted outputs are written', () => {
  const rules = openRules({ fitted: ['boiler', 'heater'] })
  assert.deepEqual(rules.machine().command('start_run', startArgs('rectification')), {
    reason: 'not_fitted',
    missing: ['column', 'valveA', 'valveB'],
    detail: 'this equipment has no column probe, valve A or valve B',
  })
  for (const command of [['start_run', startArgs('mashing')], open('cooling'), ['set_rate', { mlH: 100 }]]) {
    assert.equal(rules.ask(...command), 'not_fitted')
  }
  rules.start('distillation')
  assert.deepEqual([rules.status().fitted, rules.machine().outputs()], [['boiler', 'heater'], { heater: 1 }])
})

test('the contactor is on only while a run may heat', () => {
  const rules = openRules({ litres: 8 })
  const contactor = () => rules.still.outputs().contactor
  assert.equal(contactor(), 0)
  rules.start('mashing', { pauses: [{ tempC: 50, holdMin: 5 }] })
  rules.until('chilling', () => assert.equal(contactor(), 1))
  rules.until('finished', () => assert.equal(contactor(), 0))
  rules.do('clear_run')
  rules.do(...open('cooling'))
  assert.equal(contactor(), 0)
})

test('the buzzer sounds for a danger until it is reset, and only briefly for a stop by hand', () => {
  const rules = openRules()
  const isBuzzing = () => rules.still.outputs().buzzer > 0
  rules.do('emergency_stop')
  assert.ok(isBuzzing())
  rules.pass(60)
  assert.ok(!isBuzzing())
  rules.still.faults.leak = true
  rules.pass(5)
  rules.still.faults.leak = false
  rules.pass(600)
  assert.ok(isBuzzing())
  rules.do('reset_alarm')
  assert.ok(!isBuzzing())
})

test('what release 1.0.0 saved opens with its settings, its alarm and its run', () => {
  const settings = { ...DEFAULT_SETTINGS, heaterPowerW: 2000, valveFlowMlH: 4800 }
  const collectedMl = { heads: 300, body: 1200, tails: 0 }
  const run = {
    id: 'old',
    mode: 'rectification',
    program: DEFAULT_PROGRAMS.rectification,
    elapsedS: 9000,
    collectedMl,
    eventCount: 12,
  }

  const interrupted = openRules({}, { settings, state: 'body', alarm: null, run: { ...run, endReason: null } }).status()
  assert.deepEqual([interrupted.state, interrupted.settings], ['stopped', { ...settings, waterBoilsC: null }])
  const { endReason, resumable } = interrupted.run
  assert.deepEqual([endReason, resumable, interrupted.run.collectedMl], ['connection_lost', false, collectedMl])

  const alarm = { kind: 'sensor', probe: 'column' }
  const latched = openRules({}, { settings, state: 'emergency', alarm, run: { ...run, endReason: 'emergency' } })
  assert.deepEqual([latched.status().alarm, latched.status().alarmProbe], ['sensor', 'column'])
  assert.match(latched.status().conditions[0].detail, /^Column probe/)
  latched.do('reset_alarm')
})

test('on any equipment, no order of commands and faults breaks the table, leaves an output on, or skips an event', () => {
  const ARGS = {
    start_run: fc.constantFrom(...PROGRAM_MODES).map(startArgs),
    set_program: fc.record({
      program: fc.constantFrom(...Object.values(DEFAULT_PROGRAMS), {
        ...DEFAULT_PROGRAMS.rectification,
        headsMl: 400,
        tails: 'none',
      }),
    }),
    set_power: fc.record({ pct: fc.nat(100) }),
    set_rate: fc.record({ mlH: fc.nat(7000) }),
    set_pid: fc.record({
      on: fc.boolean(),
      targetC: fc.integer({ min: 10, max: 110 }),
      sensor: fc.constantFrom(...SENSORS),
    }),
    set_valve: fc.record({
      valve: fc.constantFrom(...VALVES),
      open: fc.boolean(),
      stopAfterMl: fc.constantFrom(undefined, 20),
    }),
    test_valve: fc.constant({ valve: 'takeoff' }),
    set_settings: fc.record({ headsValve: fc.constantFrom(...OUTLETS), bodyValve: fc.constantFrom(...OUTLETS) }),
    hold_takeoff: fc.record({ on: fc.boolean() }),
    set_fraction: fc.record({ jar: fc.constantFrom(1, 2), fraction: fc.constantFrom(...FRACTIONS) }),
    set_jar_size: fc.record({ ml: fc.constantFrom(null, 10) }),
    set_reference: fc.record({ on: fc.boolean() }),
    set_cutoff: fc.record({
      deltaC: fc.constantFrom(null, 0.1),
      boilerC: fc.constantFrom(null, 88),
      reopen: fc.boolean(),
    }),
    set_alert: fc.record({ probe: fc.constantFrom(...SENSORS), tempC: fc.constantFrom(null, 60) }),
    dismiss: fc.constant({ conditionId: 'gone' }),
  }

  const command = name =>
    (ARGS[name] ?? fc.constant({})).map(sent => rules => {
      const args = name === 'start_run' ? { ...sent, runId: `run-${rules.events.length}` } : sent
      const heard = { ...rules.status(), features: Object.values(FEATURES) }
      const foreseen = refusalOf(name, readArgs(name, args).args, heard)
      const answer = rules.ask(name, args)
      if (!['alarm_persists', 'no_reading'].includes(answer))
        assert.equal(answer, foreseen?.cause ?? foreseen?.reason ?? 'ack')
    })

  const names = Object.keys(COMMANDS).filter(name => !COMMANDS[name].readOnly)
  const action = fc.oneof(
    ...[...names, 'reset_alarm', 'reset_alarm', 'start_run', 'clear_run', 'resume_run', 'next_stage'].map(command),
    { weight: 6, arbitrary: fc.nat(400).map(seconds => rules => rules.pass(seconds)) },
    fc.constantFrom('leak', 'overheat', 'cooling').map(fault => rules => {
      rules.still.faults[fault] = true
      rules.pass(10)
      rules.still.faults[fault] = false
      rules.pass(20)
    }),
    fc.constant(rules => rules.cutPower()),
  )

  function holds(missing, actions) {
    const rules = openRules({ startC: 86, fitted: PARTS.filter(part => !missing.includes(part)) })
    for (const act of actions) {
      act(rules)
      const { state, powerPct, valves, alarm } = rules.status()
      const { heater, cooling = 0, valveA = 0, valveB = 0, contactor = 0 } = rules.machine().outputs()
      assert.deepEqual([heater, Boolean(cooling)], [powerPct / 100, valves.cooling])
      assert.equal(alarm !== null, state === 'emergency')
      if (!valves.heads && !valves.takeoff) assert.deepEqual([valveA, valveB], [0, 0])
      if (!isRunning(state)) assert.deepEqual([heater, contactor, valves.heads, valves.takeoff], [0, 0, false, false])
    }
    const counts = new Map()
    for (const { runId, seq } of rules.events.filter(event => event.runId)) {
      assert.equal(seq, counts.get(runId) ?? 0)
      counts.set(runId, seq + 1)
    }
  }

  const missing = fc.subarray(
    PARTS.filter(part => part !== 'heater'),
    { maxLength: 4 },
  )
  fc.assert(fc.property(missing, fc.array(action, { minLength: 40, maxLength: 80 }), holds), {
    seed: 7,
    numRuns: 100,
    endOnFailure: true,
  })
})
