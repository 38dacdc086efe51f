import assert from 'node:assert/strict'
import test from 'node:test'
import * as fc from 'fast-check'
import { PARTS } from '../../protocol/equipment.js'
import { DEFAULT_SETTINGS } from '../../protocol/settings.js'
import { assertNear, openStandIn } from '../testing/standIn.js'
import { createProbes } from './probes.js'

function openProbes() {
  const probes = createProbes({ fitted: PARTS, settings: () => DEFAULT_SETTINGS })
  function feed(seconds, sample, check = () => {}) {
    for (let second = 0; second < seconds; second++) {
      probes.read(1, sample)
      check()
    }
  }
  return { ...probes, feed }
}

test('no single reading, of any value and on a bus of any speed, moves a filtered temperature or the pressure', () => {
  const reading = fc.oneof(
    fc.double(),
    fc.double({ min: -60, max: 1100 }),
    fc.constantFrom(0, 85, null, undefined, '90'),
  )
  const holds = (strays, everyS) => {
    const probes = openProbes()
    const sound = { boiler: 84, pressure: 990 }
    const isUnmoved = () => {
      assert.deepEqual([probes.tempC('boiler'), probes.smoothC('boiler')], [84, 84])
      assertNear(probes.pressureHPa(), 990, 0.51)
    }
    probes.feed(20, sound)
    for (const stray of strays) {
      probes.feed(everyS, { boiler: stray, pressure: stray }, isUnmoved)
      probes.feed(10, sound, isUnmoved)
    }
  }
  fc.assert(fc.property(fc.array(reading), fc.integer({ min: 1, max: 5 }), holds), { seed: 13 })
})

test('a jump to 85.0 or 0.0 °C is no reading, and a climb through it is one', () => {
  for (const failureC of [85, 0]) {
    const probes = openProbes()
    probes.feed(20, { boiler: 20 })
    probes.feed(1, { boiler: failureC })
    assert.equal(probes.raw.boilerC, null)
    probes.feed(1, { boiler: failureC - 0.5 })
    probes.feed(60, { boiler: failureC })
    assert.deepEqual([probes.raw.boilerC, probes.tempC('boiler')], [failureC, failureC])
  }
})

for (const probeEveryS of [1, 5]) {
  const bus = `on a bus that is read every ${probeEveryS} s`

  function strayReading(standIn, sensor, valueC) {
    const { state } = standIn.status()
    const eventCount = standIn.sentOf('event').length
    standIn.still.faults.spikeC.set(sensor, valueC)
    standIn.fastForward(30)
    assert.deepEqual([standIn.status().state, standIn.sentOf('event').slice(eventCount)], [state, []])
  }

  test(`field case: one reading of 88 or 100, or one failed read, does nothing ${bus}`, t => {
    const standIn = openStandIn(t, { still: { probeEveryS } })
    for (const mode of ['distillation', 'rectification', 'mashing']) {
      standIn.start(mode)
      standIn.fastForward(100)
      for (const sensor of ['vent', 'column', 'mash']) strayReading(standIn, sensor, 88)
      for (const valueC of [100, 120, -127]) strayReading(standIn, 'boiler', valueC)
      standIn.do('stop_run')
      standIn.do('clear_run')
    }
  })

  test(`field case: one reading of 0 or 88 as the body begins leaves its reference alone ${bus}`, t => {
    const standIn = openStandIn(t, { still: { probeEveryS } })
    standIn.start('rectification')
    standIn.until('heads')
    standIn.still.faults.spikeC.set('column', 0)
    standIn.until(({ columnC }) => columnC === null)
    standIn.do('next_stage')
    standIn.until(({ run }) => run.referenceC !== null)
    standIn.fastForward(20)
    strayReading(standIn, 'column', 88)
    assertNear(standIn.status().run.referenceC, 78.1, 0.15)
  })

  for (const fault of ['zero', 'probe']) {
    test(`field case: a boiler probe that gives ${fault === 'zero' ? '0.0' : 'nothing'} is named within 15 s ${bus}`, t => {
      const standIn = openStandIn(t, { still: { probeEveryS } })
      standIn.start('distillation')
      standIn.fastForward(600)
      standIn.cause(fault, 'boiler')
      assert.equal(standIn.status().boilerC, null)
      assert.ok(standIn.until('emergency') + probeEveryS - 1 <= 15)
      const { powerPct, alarmProbe, conditions } = standIn.status()
      assert.deepEqual([powerPct, alarmProbe, conditions[0].code], [0, 'boiler', 'probe_lost'])
    })
  }

  test(`a true overheat cuts the heater within 5 s, whenever it begins, ${bus}`, t => {
    const standIn = openStandIn(t, { still: { probeEveryS } })
    for (let phaseS = 0; phaseS < 10; phaseS++) {
      standIn.do('set_power', { pct: 100 })
      standIn.fastForward(300 + phaseS)
      standIn.still.options.probeErrorC.boiler = 90
      standIn.fastForward(1)
      let seconds = 0
      for (; standIn.still.outputs().heater > 0 && seconds < 60; seconds++) standIn.fastForward(1)
      assert.ok(seconds <= 5, `${seconds} s`)
      seconds += standIn.until('emergency', () => assert.equal(standIn.still.outputs().heater, 0))
      assert.ok(seconds <= (probeEveryS === 1 ? 5 : 10), `${seconds} s`)

      standIn.still.options.probeErrorC.boiler = 0
      standIn.fastForward(20)
      standIn.do('reset_alarm')
    }
  })
}

test('a leak stops the run within 5 s, and one wet reading does not', t => {
  const standIn = openStandIn(t)
  standIn.start('mashing')
  standIn.cause('leak')
  standIn.fastForward(1)
  standIn.clear('leak')
  standIn.fastForward(10)
  assert.equal(standIn.status().state, 'heating')
  standIn.cause('leak')
  assert.equal(standIn.until('emergency'), 2)
})

test('limits apply to the reading plus its offset', t => {
  const standIn = openStandIn(t)
  standIn.pin('boiler', 102)
  standIn.do('set_settings', { offsets: { ...standIn.status().settings.offsets, boiler: 1 } })
  standIn.fastForward(30)
  assert.equal(standIn.status().alarm, null)
  standIn.do('set_settings', { boilerMaxC: 102.9 })
  assert.deepEqual([standIn.status().alarm, standIn.status().mode, standIn.status().run], ['boiler', 'idle', null])
})

test('a lost probe that nothing depends on raises no alarm', t => {
  const standIn = openStandIn(t)
  standIn.cause('probe', 'boiler')
  standIn.fastForward(60)
  standIn.clear('probe')
  standIn.start('distillation')
  standIn.cause('probe', 'mash')
  standIn.until('finished')
  assert.deepEqual(standIn.sentOf('alarm'), [])
})

test('each program stops for the probe that it steers by', t => {
  const standIn = openStandIn(t)
  for (const [mode, probe] of Object.entries({ distillation: 'boiler', rectification: 'column', mashing: 'mash' })) {
    standIn.start(mode)
    standIn.cause('probe', probe)
    standIn.fastForward(11)
    assert.deepEqual([standIn.status().alarmProbe, standIn.status().powerPct], [probe, 0])
    assert.equal(standIn.ask('reset_alarm'), 'alarm_persists')
    standIn.clear('probe')
    standIn.do('reset_alarm')
  }
})
