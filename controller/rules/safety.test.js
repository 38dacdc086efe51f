import assert from 'node:assert/strict'
import test from 'node:test'
import * as fc from 'fast-check'
import { SENSORS, VALVES } from '../../protocol/equipment.js'
import { DEFAULT_PROGRAMS } from '../../protocol/programs.js'
import { isRunning, PROGRAM_MODES } from '../../protocol/states.js'
import { assertNear, openBench } from '../testing/bench.js'

function takingOffByHand(bench) {
  bench.boil()
  bench.do('set_rate', { mlH: 900 })
  bench.do('set_valve', { valve: 'takeoff', open: true })
}

function takingOffBody(bench) {
  bench.start('rectification', { stabiliseMin: 0, headsMl: 0 })
  bench.until('body')
}

const CAUSES = [
  { fault: ['leak'], kind: 'leak' },
  { fault: ['overheat'], kind: 'boiler' },
  { fault: ['cooling'], kind: 'vent' },
  { fault: ['probe', 'boiler'], kind: 'sensor', probe: 'boiler' },
  { fault: ['probe', 'vent'], kind: 'sensor', probe: 'vent' },
  { fault: ['stuck', 'boiler'], kind: 'sensor', probe: 'boiler' },
]

for (const { fault, kind, probe } of CAUSES) {
  for (const getGoing of [takingOffByHand, takingOffBody]) {
    test(`${fault.join(' ')} stops the still while ${getGoing.name}, and stays latched`, t => {
      const bench = openBench(t)
      getGoing(bench)
      bench.cause(...fault)
      bench.until('emergency')
      const { alarm, alarmProbe, run, valves } = bench.status()
      assert.deepEqual([alarm, alarmProbe, run.endReason], [kind, probe ?? null, 'emergency'])
      assert.deepEqual(valves, { takeoff: false, heads: false, cooling: kind !== 'leak' })
      assert.equal(bench.still.outputs().powerPct, 0)
      assert.equal(bench.ask('reset_alarm'), 'alarm_persists')

      bench.clear(fault[0])
      bench.fastForward(3600)
      assert.deepEqual([bench.status().state, bench.status().valves], ['emergency', valves])
      assert.deepEqual(bench.sentOf('alarm'), [{ op: 'alarm', kind, ...(probe && { probe }) }])
      bench.do('reset_alarm')
      assert.deepEqual([bench.status().state, bench.status().run], ['idle', null])
    })
  }
}

test('heating by hand with the cooling water shut ends in a vent alarm', t => {
  const bench = openBench(t)
  bench.do('set_power', { pct: 100 })
  bench.until(({ alarm }) => alarm === 'vent')
  assertNear(bench.status().ventC, 65, 1)
})

test('field case: a boiler probe that drops out reads as nothing, cuts the heater and is named', t => {
  const bench = openBench(t)
  bench.start('distillation')
  bench.fastForward(600)
  bench.cause('probe', 'boiler')
  assert.equal(bench.sent.at(-1).boilerC, null)
  assert.equal(bench.until('emergency'), 3)
  assert.deepEqual([bench.status().powerPct, bench.status().alarmProbe], [0, 'boiler'])
  assert.deepEqual(bench.details('alarm'), ['No reading from the boiler probe'])
})

test('field case: PID at 75 °C on a probe that sticks at 40 °C stops long before the boil', t => {
  const bench = openBench(t)
  bench.do('set_pid', { on: true, targetC: 75, sensor: 'mash' })
  bench.until(({ mashC }) => mashC >= 40)
  bench.cause('stuck', 'mash')
  bench.until('emergency')
  assert.deepEqual(bench.details('alarm'), ['The mash probe is stuck'])
  assert.ok(bench.trueC('mash') < 47)
})

test('a probe that sticks just short of the target is caught too', t => {
  const bench = openBench(t)
  bench.do('set_pid', { on: true, targetC: 65, sensor: 'mash' })
  bench.until(({ mashC }) => mashC >= 64.8)
  bench.cause('stuck', 'mash')
  bench.until('emergency')
  assert.ok(bench.trueC('mash') < 70)
})

test('a probe that nothing depends on, or one missed reading, raises no alarm', t => {
  const bench = openBench(t)
  bench.cause('probe', 'boiler')
  bench.fastForward(60)
  bench.clear('probe')
  bench.start('distillation')
  bench.cause('probe', 'boiler')
  bench.fastForward(2)
  bench.clear('probe')
  bench.cause('probe', 'mash')
  bench.until('finished')
  assert.deepEqual(bench.sentOf('alarm'), [])
})

test('each program stops for the probe that it steers by', t => {
  const bench = openBench(t)
  for (const [mode, probe] of Object.entries({ distillation: 'column', rectification: 'column', mashing: 'mash' })) {
    bench.cause('probe', probe)
    bench.fastForward(5)
    bench.start(mode)
    assert.deepEqual([bench.status().alarmProbe, bench.status().powerPct], [probe, 0])
    bench.clear('probe')
    bench.do('reset_alarm')
  }
})

test('a jump to 85.0 °C is no reading, and a climb through it is one', t => {
  const bench = openBench(t)
  bench.pin('boiler', 85)
  assert.equal(bench.status().boilerC, null)
  bench.pin('boiler', 84.5)
  bench.pin('boiler', 85)
  assert.equal(bench.status().boilerC, 85)
})

test('limits apply to the reading plus its offset', t => {
  const bench = openBench(t)
  bench.pin('boiler', 102)
  bench.do('set_settings', { offsets: { ...bench.status().settings.offsets, boiler: 1 } })
  assert.equal(bench.status().alarm, null)
  bench.do('set_settings', { boilerMaxC: 102.9 })
  assert.deepEqual([bench.status().alarm, bench.status().mode, bench.status().run], ['boiler', 'idle', null])
})

test('a target at the boiler limit, or a rate beyond the valve, is refused', t => {
  const bench = openBench(t)
  bench.do('set_settings', { boilerMaxC: 65, valveFlowMlH: 800 })
  for (const mode of PROGRAM_MODES) {
    assert.equal(bench.ask('start_run', { runId: mode, mode, program: DEFAULT_PROGRAMS[mode] }), 'out_of_range')
  }
  assert.equal(bench.ask('set_pid', { on: true, targetC: 65, sensor: 'mash' }), 'out_of_range')
  assert.equal(bench.status().state, 'idle')
})

test('the first alarm stays latched, and a later leak still shuts the water', t => {
  const bench = openBench(t)
  bench.boil()
  bench.do('emergency_stop')
  bench.cause('leak')
  assert.deepEqual([bench.status().alarm, bench.status().valves.cooling], ['manual', false])
  assert.equal(bench.ask('reset_alarm'), 'alarm_persists')
})

test('in an emergency only settings, history and cooling water are served', t => {
  const bench = openBench(t)
  bench.cause('leak')
  assert.equal(
    bench.ask('start_run', { runId: 'r', mode: 'mashing', program: DEFAULT_PROGRAMS.mashing }),
    'alarm_active',
  )
  assert.equal(bench.ask('set_power', { pct: 10 }), 'alarm_active')
  assert.equal(bench.ask('set_valve', { valve: 'heads', open: true }), 'alarm_active')
  assert.equal(bench.ask('clear_run'), 'alarm_active')
  bench.do('set_settings', { ventMaxC: 60 })
  bench.do('get_history')
  bench.do('set_valve', { valve: 'cooling', open: true })
  bench.fastForward(600)
  assert.deepEqual([bench.status().valves.cooling, bench.status().run], [true, null])
})

test('an emergency after a run has ended does not change how it ended', t => {
  const bench = openBench(t)
  bench.start('mashing')
  bench.do('stop_run')
  const { run } = bench.status()
  bench.do('emergency_stop')
  assert.deepEqual([bench.status().state, bench.status().run], ['emergency', run])
  assert.deepEqual(
    bench.loggedRuns().map(({ endReason, alarm }) => [endReason, alarm]),
    [['user_stop', null]],
  )
})

test('no order of commands and faults leaves an output on outside a run, or a hole in the events', () => {
  const ask = (name, args = {}) => fc.record(args).map(made => bench => bench.ask(name, made))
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
    fc.constantFrom(...PROGRAM_MODES).map(mode => bench => {
      bench.ask('start_run', { runId: `run-${bench.sent.length}`, mode, program: DEFAULT_PROGRAMS[mode] })
    }),
    fc.nat(3000).map(seconds => bench => bench.fastForward(seconds)),
    fc.tuple(fault, fc.nat(10)).map(([made, seconds]) => bench => {
      bench.cause(...made)
      bench.fastForward(seconds)
      bench.clear(made[0])
    }),
    fc.constant(bench => bench.cutPower()),
  )

  const holds = actions => {
    let finish
    const bench = openBench({ after: cleanUp => (finish = cleanUp) })
    try {
      for (const act of actions) {
        act(bench)
        const { state, powerPct, valves, alarm } = bench.status()
        assert.deepEqual([bench.still.outputs().powerPct, bench.still.outputs().cooling], [powerPct, valves.cooling])
        assert.equal(alarm !== null, state === 'emergency')
        if (!isRunning(state)) assert.deepEqual([powerPct, bench.still.outputs().openS], [0, { takeoff: 0, heads: 0 }])
      }
      for (const { id, eventCount } of bench.loggedRuns()) {
        const seqs = bench.pages(id).flatMap(({ events }) => events.map(({ seq }) => seq))
        assert.deepEqual(seqs, [...Array(eventCount).keys()])
      }
    } finally {
      finish()
    }
  }
  fc.assert(fc.property(fc.array(action, { minLength: 30, maxLength: 60 }), holds), { seed: 7, numRuns: 100 })
})
