import assert from 'node:assert/strict'
import test from 'node:test'
import * as fc from 'fast-check'
import { SENSORS, VALVES } from '../../protocol/equipment.js'
import { DEFAULT_PROGRAMS } from '../../protocol/programs.js'
import { isRunning, PROGRAM_MODES } from '../../protocol/states.js'
import { assertNear, openStandIn } from '../testing/standIn.js'

function takingOffByHand(standIn) {
  standIn.boil()
  standIn.do('set_rate', { mlH: 900 })
  standIn.do('set_valve', { valve: 'takeoff', open: true })
}

function takingOffBody(standIn) {
  standIn.start('rectification', { stabiliseMin: 0, headsMl: 0 })
  standIn.until('body')
}

const CAUSES = [
  { fault: ['leak'], kind: 'leak' },
  { fault: ['overheat'], kind: 'boiler' },
  { fault: ['cooling'], kind: 'vent' },
  { fault: ['probe', 'boiler'], kind: 'sensor', probe: 'boiler' },
  { fault: ['probe', 'vent'], kind: 'sensor', probe: 'vent' },
]

for (const { fault, kind, probe } of CAUSES) {
  for (const getGoing of [takingOffByHand, takingOffBody]) {
    test(`${fault.join(' ')} stops the still while ${getGoing.name}, and stays latched`, t => {
      const standIn = openStandIn(t)
      getGoing(standIn)
      standIn.cause(...fault)
      standIn.until('emergency')
      const { alarm, alarmProbe, run, valves } = standIn.status()
      assert.deepEqual([alarm, alarmProbe, run.endReason], [kind, probe ?? null, 'emergency'])
      assert.deepEqual(valves, { takeoff: false, heads: false, cooling: kind !== 'leak' })
      assert.equal(standIn.still.outputs().heater, 0)
      assert.equal(standIn.ask('reset_alarm'), 'alarm_persists')

      standIn.clear(fault[0])
      standIn.fastForward(3600)
      assert.deepEqual([standIn.status().state, standIn.status().valves], ['emergency', valves])
      assert.deepEqual(standIn.sentOf('alarm'), [{ op: 'alarm', kind, ...(probe && { probe }) }])
      standIn.do('reset_alarm')
      assert.deepEqual([standIn.status().state, standIn.status().run], ['idle', null])
    })
  }
}

test('heating by hand with the cooling water shut ends in a vent alarm', t => {
  const standIn = openStandIn(t)
  standIn.do('set_power', { pct: 100 })
  standIn.until(({ alarm }) => alarm === 'vent')
  assertNear(standIn.status().ventC, 65, 1)
})

test('field case: a boiler probe that drops out reads as nothing, cuts the heater and is named', t => {
  const standIn = openStandIn(t)
  standIn.start('distillation')
  standIn.fastForward(600)
  standIn.cause('probe', 'boiler')
  assert.equal(standIn.sent.at(-1).boilerC, null)
  assert.equal(standIn.until('emergency'), 3)
  assert.deepEqual([standIn.status().powerPct, standIn.status().alarmProbe], [0, 'boiler'])
  assert.deepEqual(standIn.details('alarm'), ['No reading from the boiler probe'])
})

test('field case: PID at 75 °C on a probe that sticks at 40 °C stops long before the boil', t => {
  const standIn = openStandIn(t)
  standIn.do('set_pid', { on: true, targetC: 75, sensor: 'mash' })
  standIn.until(({ mashC }) => mashC >= 40)
  standIn.cause('stuck', 'mash')
  standIn.until('emergency')
  assert.deepEqual(standIn.details('alarm'), ['The mash probe is stuck'])
  assert.ok(standIn.trueC('mash') < 47)
})

test('a probe that sticks just short of the target is caught too', t => {
  const standIn = openStandIn(t)
  standIn.do('set_pid', { on: true, targetC: 65, sensor: 'mash' })
  standIn.until(({ mashC }) => mashC >= 64.8)
  standIn.cause('stuck', 'mash')
  standIn.until('emergency')
  assert.ok(standIn.trueC('mash') < 70)
})

test('a probe that nothing depends on, or one missed reading, raises no alarm', t => {
  const standIn = openStandIn(t)
  standIn.cause('probe', 'boiler')
  standIn.fastForward(60)
  standIn.clear('probe')
  standIn.start('distillation')
  standIn.cause('probe', 'boiler')
  standIn.fastForward(2)
  standIn.clear('probe')
  standIn.cause('probe', 'mash')
  standIn.until('finished')
  assert.deepEqual(standIn.sentOf('alarm'), [])
})

test('each program stops for the probe that it steers by', t => {
  const standIn = openStandIn(t)
  for (const [mode, probe] of Object.entries({ distillation: 'column', rectification: 'column', mashing: 'mash' })) {
    standIn.cause('probe', probe)
    standIn.fastForward(5)
    standIn.start(mode)
    assert.deepEqual([standIn.status().alarmProbe, standIn.status().powerPct], [probe, 0])
    standIn.clear('probe')
    standIn.do('reset_alarm')
  }
})

test('a jump to 85.0 °C is no reading, and a climb through it is one', t => {
  const standIn = openStandIn(t)
  standIn.pin('boiler', 85)
  assert.equal(standIn.status().boilerC, null)
  standIn.pin('boiler', 84.5)
  standIn.pin('boiler', 85)
  assert.equal(standIn.status().boilerC, 85)
})

test('limits apply to the reading plus its offset', t => {
  const standIn = openStandIn(t)
  standIn.pin('boiler', 102)
  standIn.do('set_settings', { offsets: { ...standIn.status().settings.offsets, boiler: 1 } })
  assert.equal(standIn.status().alarm, null)
  standIn.do('set_settings', { boilerMaxC: 102.9 })
  assert.deepEqual([standIn.status().alarm, standIn.status().mode, standIn.status().run], ['boiler', 'idle', null])
})

test('a target at the boiler limit, or a rate beyond the valve, is refused', t => {
  const standIn = openStandIn(t)
  standIn.do('set_settings', { boilerMaxC: 65, valveFlowMlH: 800 })
  for (const mode of PROGRAM_MODES) {
    assert.equal(standIn.ask('start_run', { runId: mode, mode, program: DEFAULT_PROGRAMS[mode] }), 'out_of_range')
  }
  assert.equal(standIn.ask('set_pid', { on: true, targetC: 65, sensor: 'mash' }), 'out_of_range')
  assert.equal(standIn.status().state, 'idle')
})

test('the first alarm stays latched, and a later leak still shuts the water', t => {
  const standIn = openStandIn(t)
  standIn.boil()
  standIn.do('emergency_stop')
  standIn.cause('leak')
  assert.deepEqual([standIn.status().alarm, standIn.status().valves.cooling], ['manual', false])
  assert.equal(standIn.ask('reset_alarm'), 'alarm_persists')
})

test('in an emergency only settings, history and cooling water are served', t => {
  const standIn = openStandIn(t)
  standIn.cause('leak')
  assert.equal(
    standIn.ask('start_run', { runId: 'r', mode: 'mashing', program: DEFAULT_PROGRAMS.mashing }),
    'alarm_active',
  )
  assert.equal(standIn.ask('set_power', { pct: 10 }), 'alarm_active')
  assert.equal(standIn.ask('set_valve', { valve: 'heads', open: true }), 'alarm_active')
  assert.equal(standIn.ask('clear_run'), 'alarm_active')
  standIn.do('set_settings', { ventMaxC: 60 })
  standIn.do('get_history')
  standIn.do('set_valve', { valve: 'cooling', open: true })
  standIn.fastForward(600)
  assert.deepEqual([standIn.status().valves.cooling, standIn.status().run], [true, null])
})

test('an emergency after a run has ended does not change how it ended', t => {
  const standIn = openStandIn(t)
  standIn.start('mashing')
  standIn.do('stop_run')
  const { run } = standIn.status()
  standIn.do('emergency_stop')
  assert.deepEqual([standIn.status().state, standIn.status().run], ['emergency', run])
  assert.deepEqual(
    standIn.loggedRuns().map(({ endReason, alarm }) => [endReason, alarm]),
    [['user_stop', null]],
  )
})

test('no order of commands and faults leaves an output on outside a run, or a hole in the events', () => {
  const ask = (name, args = {}) => fc.record(args).map(made => standIn => standIn.ask(name, made))
  const fault = fc.constantFrom(
    ['leak'],
    ['overheat'],
    ['cooling'],
    ...SENSORS.flatMap(s => [
      ['probe', s],
      ['stuck', s],
    ]),
  )
  const action = fc.oneof(
    ...['emergency_stop', 'reset_alarm', 'reset_alarm', 'stop_run', 'clear_run', 'next_stage'].map(name => ask(name)),
    ask('set_power', { pct: fc.nat(100) }),
    ask('set_rate', { mlH: fc.nat(7000) }),
    ask('set_pid', { on: fc.boolean(), targetC: fc.nat(110), sensor: fc.constantFrom(...SENSORS) }),
    ask('set_valve', { valve: fc.constantFrom(...VALVES), open: fc.boolean() }),
    ask('set_valve', { valve: fc.constant('heads'), open: fc.constant(true), stopAfterMl: fc.nat(50) }),
    ask('test_valve', { valve: fc.constant('takeoff') }),
    fc.constantFrom(...PROGRAM_MODES).map(mode => standIn => {
      standIn.ask('start_run', { runId: `run-${standIn.sent.length}`, mode, program: DEFAULT_PROGRAMS[mode] })
    }),
    fc.nat(3000).map(seconds => standIn => standIn.fastForward(seconds)),
    fc.tuple(fault, fc.nat(10)).map(([made, seconds]) => standIn => {
      standIn.cause(...made)
      standIn.fastForward(seconds)
      standIn.clear(made[0])
    }),
    fc.constant(standIn => standIn.cutPower()),
  )

  const holds = actions => {
    let finish
    const standIn = openStandIn({ after: cleanUp => (finish = cleanUp) })
    try {
      for (const act of actions) {
        act(standIn)
        const { state, powerPct, valves, alarm } = standIn.status()
        assert.deepEqual(
          [standIn.still.outputs().heater, standIn.still.outputs().cooling],
          [powerPct / 100, Number(valves.cooling)],
        )
        assert.equal(alarm !== null, state === 'emergency')
        if (!isRunning(state))
          assert.deepEqual([powerPct, standIn.still.outputs().valveA, standIn.still.outputs().valveB], [0, 0, 0])
      }
      for (const { id, eventCount } of standIn.loggedRuns()) {
        const seqs = standIn.pages(id).flatMap(({ events }) => events.map(({ seq }) => seq))
        assert.deepEqual(seqs, [...Array(eventCount).keys()])
      }
    } finally {
      finish()
    }
  }
  fc.assert(fc.property(fc.array(action, { minLength: 30, maxLength: 60 }), holds), { seed: 7, numRuns: 100 })
})
