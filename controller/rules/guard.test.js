import assert from 'node:assert/strict'
import test from 'node:test'
import seedrandom from 'seedrandom'
import { openStandIn } from '../testing/standIn.js'

const QUICKEST = { litres: 8, elementW: 5500, probeLagS: 60 }
const SLOWEST = { litres: 60, elementW: 1500, lossWPerK: 15, probeLagS: 60, probeStepC: 0.25 }
const KETTLES = { usual: {}, quickest: QUICKEST, slowest: SLOWEST }

/** Runs until an alarm, and checks its code and the probe that it blames. Gives the minutes that it took. */
function expectAlarm(standIn, code, probe = null) {
  const seconds = standIn.until('emergency')
  const { conditions, alarmProbe } = standIn.status()
  assert.deepEqual([conditions[0].code, alarmProbe, standIn.still.outputs().heater], [code, probe, 0])
  return seconds / 60
}

function pour(standIn, { litres, tempC, overS }) {
  for (let second = 0; second < overS; second++) {
    standIn.still.addWater(litres / overS, tempC)
    standIn.fastForward(1)
  }
}

function inHold(t, still) {
  const standIn = openStandIn(t, { still })
  standIn.start('mashing')
  standIn.until('pause 1')
  standIn.fastForward(600)
  return standIn
}

function inBody(t, still) {
  const standIn = openStandIn(t, { still })
  standIn.start('rectification', { stabiliseMin: 0, headsMl: 0 })
  standIn.until('body')
  standIn.fastForward(900)
  return standIn
}

for (const [name, still] of Object.entries(KETTLES)) {
  for (const [mode, probe] of Object.entries({ mashing: 'mash', distillation: 'boiler' })) {
    test(`field case: a ${probe} probe that lies in the room, flickering, is named before the ${name} kettle boils`, t => {
      const standIn = openStandIn(t, { still })
      standIn.cause('room', probe)
      standIn.start(mode)
      assert.ok(expectAlarm(standIn, 'probe_cold', probe) < 7)
      assert.ok(standIn.trueC('boiler') < 80)
    })
  }

  for (const dropouts of [false, true]) {
    test(`field case: a probe frozen at 40 °C${dropouts ? ', with dropouts,' : ''} stops the ${name} kettle`, t => {
      const standIn = openStandIn(t, { still })
      standIn.do('set_pid', { on: true, targetC: 75, sensor: 'mash' })
      standIn.until(({ mashC }) => mashC >= 40)
      standIn.cause('stuck', 'mash')
      if (dropouts) standIn.cause('dropouts', 'mash')
      expectAlarm(standIn, 'probe_stuck', 'mash')
      assert.ok(standIn.trueC('mash') < (still === QUICKEST ? 80 : 55), `${standIn.trueC('mash')} °C`)
    })
  }

  test(`field case: a relay that fails on in a 65 °C hold opens the contactor of the ${name} kettle`, t => {
    const standIn = inHold(t, still)
    standIn.cause('relay')
    expectAlarm(standIn, 'relay_on')
    assert.match(standIn.status().conditions[0].detail, /cut the power by hand/)
    assert.equal(standIn.still.outputs().contactor, 0)
    assert.ok(standIn.trueC('mash') < (still === QUICKEST ? 95 : 78), `${standIn.trueC('mash')} °C`)
  })

  test(`field case: an element that dies in a hold of the ${name} kettle is an alarm`, t => {
    const standIn = inHold(t, still)
    standIn.cause('element')
    assert.ok(expectAlarm(standIn, 'heater_dead') < 25)
  })

  test(`field case: an element that dies while the ${name} kettle heats is an alarm`, t => {
    const standIn = openStandIn(t, { still })
    standIn.start('distillation')
    standIn.until(({ boilerC }) => boilerC >= 50)
    standIn.cause('element')
    assert.ok(expectAlarm(standIn, 'heater_dead') < 15)
  })

  test(`cold grain, a lifted lid and boiling water in the ${name} kettle are no alarm`, t => {
    const standIn = inHold(t, still)
    const litres = (still.litres ?? 20) / 6
    standIn.still.addWater(litres, 15)
    standIn.fastForward(900)
    standIn.cause('lid')
    standIn.fastForward(600)
    standIn.clear('lid')
    standIn.still.addWater(litres, 100)
    standIn.until('finished')
  })
}

for (const [name, hottestC] of Object.entries({ usual: 70, quickest: 85 })) {
  test(`a probe that falls out of the ${name} mash is named before it is at ${hottestC} °C`, t => {
    const standIn = inHold(t, { ...KETTLES[name], probeLagS: 0 })
    standIn.cause('room', 'mash')
    expectAlarm(standIn, 'probe_out', 'mash')
    assert.ok(standIn.trueC('mash') < hottestC)
  })
}

test("by hand, a boiler probe that falls out is named, though the mash's still follows the heat", t => {
  const standIn = openStandIn(t)
  standIn.do('set_power', { pct: 100 })
  standIn.until(({ boilerC }) => boilerC > 45)
  standIn.cause('room', 'boiler')
  assert.ok(expectAlarm(standIn, 'probe_out', 'boiler') < 10)
})

test("by hand, a kettle with only the mash's probe in it ends before it is dry", t => {
  const standIn = openStandIn(t, { still: { litres: 10, abv: 0, fitted: ['boiler', 'mash', 'heater'] } })
  standIn.cause('room', 'boiler')
  standIn.do('set_power', { pct: 100 })
  standIn.until('finished')
  assert.ok(standIn.still.kettle().ml > 4000)
})

test('a boiler that swirls for minutes at a time is neither spent nor unheated', t => {
  const standIn = openStandIn(t, { still: { litres: 15, fitted: ['boiler', 'heater'] } })
  const { probeErrorC } = standIn.still.options
  const random = seedrandom('swirls')
  standIn.start('distillation', { powerPct: 50 })
  standIn.until('finished', () => (probeErrorC.boiler = 0.98 * (probeErrorC.boiler ?? 0) + 0.14 * (random() - 0.5)))
  assert.equal(standIn.status().run.endCause.code, 'boiler_reached')
})

for (const stuckC of [64.8, 65, 65.2]) {
  test(`a probe that sticks at ${stuckC} °C in a 65 °C hold is caught too, and must move before a reset`, t => {
    const standIn = openStandIn(t)
    standIn.do('set_pid', { on: true, targetC: 65, sensor: 'mash' })
    standIn.until(({ mashC }) => mashC >= 64.8)
    standIn.pin('mash', stuckC)
    expectAlarm(standIn, 'probe_stuck', 'mash')
    assert.ok(Math.abs(standIn.trueC('mash') - 65) < 5)
    assert.equal(standIn.ask('reset_alarm'), 'alarm_persists')
    standIn.pin('mash', undefined)
    standIn.do('reset_alarm')
  })
}

test('a probe that sticks at its target, with the heater off and nothing learned of the kettle, is caught', t => {
  const standIn = openStandIn(t, { still: { startC: 68, fitted: ['mash', 'heater'] } })
  standIn.do('set_pid', { on: true, targetC: 65, sensor: 'mash' })
  standIn.until(({ mashC }) => mashC <= 65.1)
  standIn.cause('stuck', 'mash')
  assert.ok(expectAlarm(standIn, 'probe_stuck', 'mash') < 25)
})

test('a probe that sticks just above its target, so that the heat only fades away, is caught', t => {
  const standIn = openStandIn(t, { still: { litres: 20, elementW: 2000, lossWPerK: 8 } })
  standIn.do('set_pid', { on: true, targetC: 75, sensor: 'mash' })
  standIn.until(({ mashC }) => mashC >= 75)
  standIn.fastForward(300)
  standIn.pin('mash', 75.0625)
  assert.ok(expectAlarm(standIn, 'probe_stuck', 'mash') < 30)
})

test('a column probe left in the room is named, and the small, rich boiler below it is not taken for spent', t => {
  const standIn = openStandIn(t, { still: { litres: 12, elementW: 3300, abv: 36, probeErrorC: { boiler: 1.5 } } })
  standIn.cause('room', 'column')
  standIn.cause('room', 'takeoff')
  standIn.start('rectification')
  expectAlarm(standIn, 'column_cold', 'column')
})

test('a frozen column probe and a boiler that reads low do not boil a small, rich charge dry', t => {
  const probeErrorC = { boiler: -1.5, column: 1.5 }
  const fitted = ['boiler', 'column', 'heater', 'valveB']
  const standIn = inBody(t, { litres: 8, abv: 40, elementW: 1500, lossWPerK: 2, altitudeM: 1100, probeErrorC, fitted })
  standIn.cause('stuck', 'column')
  standIn.until(({ run }) => run.endReason)
  assert.match(standIn.status().run.endCause.detail, /or a probe frozen/)
  assert.ok(standIn.still.kettle().ml > 3000, `${standIn.still.kettle().ml} ml`)
})

test('a vent that falls back each time the heater is held off is an alarm the second time', t => {
  const standIn = openStandIn(t)
  standIn.do('set_power', { pct: 20 })
  const climbToTheLimit = () => {
    for (const tempC of [...Array.from({ length: 60 }, (_, second) => 41 + 0.4 * second), 65.2, 64]) {
      standIn.pin('vent', tempC)
      standIn.fastForward(1)
    }
  }
  climbToTheLimit()
  assert.equal(standIn.status().state, 'manual')
  climbToTheLimit()
  assert.deepEqual([standIn.status().state, standIn.status().alarm], ['emergency', 'vent'])
})

test('a weak tun that only creeps up after boiling water was added has no dead element', t => {
  const kettle = { litres: 60, elementW: 1500, lossWPerK: 12.9, elementLagS: 8, roomC: 17.5, startC: 17.25 }
  const standIn = openStandIn(t, { still: { ...kettle, probeLagS: 4, probeStepC: 0.01, probeErrorC: { mash: 1.5 } } })
  const pauses = [
    { tempC: 52, holdMin: 5 },
    { tempC: 63, holdMin: 40 },
  ]
  standIn.start('mashing', { pauses, rampPowerPct: 50 })
  standIn.until('pause 1')
  standIn.fastForward(180)
  pour(standIn, { litres: 15.6, tempC: 90, overS: 5 })
  standIn.fastForward(3600)
  assert.equal(standIn.status().state, 'heating')
})

test('a probe that freezes in a climb with little heat to spare is named, and not the power', t => {
  const standIn = openStandIn(t, { still: { litres: 48, elementW: 1900, lossWPerK: 13, roomC: 9, probeStepC: 0.01 } })
  standIn.start('distillation', { powerPct: 40 })
  standIn.until(({ boilerC }) => boilerC > 52)
  standIn.cause('stuck', 'boiler')
  assert.ok(expectAlarm(standIn, 'probe_stuck', 'boiler') < 15)
})

test('a probe that is frozen in the chill is named, and not the chiller', t => {
  const standIn = inHold(t, { litres: 8, lossWPerK: 3 })
  standIn.until('chilling')
  standIn.cause('stuck', 'mash')
  expectAlarm(standIn, 'probe_stuck', 'mash')
})

test('a probe that sticks just short of its target in a small tun of unknown size is caught before the boil', t => {
  const standIn = openStandIn(t, { still: { litres: 8, elementW: 4000, lossWPerK: 4.4, startC: 66 } })
  standIn.do('set_pid', { on: true, targetC: 65, sensor: 'mash' })
  standIn.until(({ mashC }) => mashC < 65)
  standIn.pin('mash', 64.875)
  expectAlarm(standIn, 'probe_stuck', 'mash')
  assert.ok(standIn.trueC('mash') < 95, `${standIn.trueC('mash')} °C`)
})

test('a dead element under a large, well-wrapped pot with a coarse probe is no plateau, since its head goes cold', t => {
  const kettle = { litres: 57, abv: 29, elementW: 5150, lossWPerK: 3, probeStepC: 0.25, probeLagS: 50 }
  const standIn = openStandIn(t, { still: { ...kettle, fitted: ['boiler', 'takeoff', 'heater'] } })
  standIn.start('distillation', { powerPct: 70 })
  standIn.until(({ boilerC }) => boilerC >= 88)
  standIn.fastForward(300)
  standIn.cause('element')
  expectAlarm(standIn, 'heater_dead')
})

test('a tun that loses no heat is no stuck probe', t => {
  const standIn = openStandIn(t, { still: { lossWPerK: 0 } })
  standIn.start('mashing', { pauses: [{ tempC: 65, holdMin: 90 }] })
  standIn.until('pause 1')
  assert.equal(
    standIn.until(({ state }) => state !== 'pause 1'),
    5400,
  )
  assert.equal(standIn.status().state, 'chilling')
})

test('a column probe that falls out shuts the body off, and is not taken for a spent boiler', t => {
  const standIn = inBody(t, { litres: 10, elementW: 5500, abv: 40, fitted: ['boiler', 'column', 'heater', 'valveB'] })
  standIn.until(({ boilerC }) => boilerC > 87)
  standIn.cause('room', 'column')
  standIn.fastForward(60)
  assert.deepEqual([standIn.status().state, standIn.status().valves.takeoff], ['body', false])
  assert.equal(standIn.status().run.next.detail, 'Take-off is shut while the column reads cold.')
  expectAlarm(standIn, 'column_cold', 'column')
})

test("a slow kettle that is topped up in the boil is no fault of the column's probe", t => {
  const still = { litres: 52, elementW: 1750, lossWPerK: 15, probeLagS: 50, fitted: ['boiler', 'column', 'heater'] }
  const standIn = openStandIn(t, { still })
  standIn.start('distillation')
  standIn.until('collecting')
  standIn.fastForward(8000)
  pour(standIn, { litres: 5.4, tempC: 12, overS: 90 })
  standIn.fastForward(3600)
  assert.equal(standIn.status().state, 'collecting')
})

test('a column probe that falls out is named within minutes', t => {
  const standIn = inBody(t, { fitted: ['boiler', 'column', 'heater', 'valveB'] })
  standIn.cause('room', 'column')
  assert.ok(expectAlarm(standIn, 'column_cold', 'column') < 10)
})

test('a boiler probe that freezes near the boil is given away by the vapour above it', t => {
  const standIn = openStandIn(t)
  standIn.start('rectification')
  standIn.until(({ boilerC }) => boilerC >= 70)
  standIn.cause('stuck', 'boiler')
  expectAlarm(standIn, 'probe_low', 'boiler')
})

test('a pot still whose only probe freezes at 80 °C is stopped', t => {
  const standIn = openStandIn(t, { still: { fitted: ['boiler', 'heater'] } })
  standIn.start('distillation')
  standIn.until(({ boilerC }) => boilerC >= 80)
  standIn.cause('stuck', 'boiler')
  assert.ok(expectAlarm(standIn, 'probe_stuck', 'boiler') < 15)
})

test('a noisy probe that falls silent in the boil is frozen', t => {
  const standIn = inBody(t, { probeNoiseC: 0.3 })
  standIn.cause('stuck', 'boiler')
  assert.ok(expectAlarm(standIn, 'probe_stuck', 'boiler') <= 5)
})

for (const startC of [20, 87]) {
  test(`an element that dies in the body is an alarm, in a still that was filled at ${startC} °C`, t => {
    const standIn = inBody(t, { startC })
    standIn.cause('element')
    assert.ok(expectAlarm(standIn, 'heater_dead') < 12)
  })
}

test('an element that dies under a small, well-wrapped boiler is an alarm, and no plateau', t => {
  const still = { litres: 8, elementW: 1500, lossWPerK: 0.9, elementLagS: 40, abv: 6, fitted: ['boiler', 'heater'] }
  const standIn = openStandIn(t, { still })
  standIn.start('distillation')
  standIn.until('collecting')
  standIn.fastForward(370)
  standIn.cause('element')
  assert.ok(expectAlarm(standIn, 'heater_dead') < 12)
})

test('an element that dies in the hold of a tun that was filled hot is an alarm, under a power cap too', t => {
  const standIn = openStandIn(t, { still: { litres: 60, elementW: 3800, lossWPerK: 15, roomC: 10, startC: 65.2 } })
  standIn.start('mashing', { rampPowerPct: 50 })
  standIn.until('pause 1')
  standIn.cause('element')
  assert.ok(expectAlarm(standIn, 'heater_dead') < 40)
})

test('an element that dies at low power is an alarm, and not blamed on the power', t => {
  const still = { litres: 26, elementW: 1500, lossWPerK: 9, roomC: 10, startC: 11, probeStepC: 0.25 }
  const standIn = openStandIn(t, { still })
  standIn.start('distillation', { powerPct: 40 })
  standIn.until(({ boilerC }) => boilerC > 41)
  standIn.cause('element')
  expectAlarm(standIn, 'heater_dead')
})

test('field case: a healthy column that reads the same for an hour, in steps of 0.25 °C, is no fault', t => {
  const standIn = openStandIn(t, { still: { probeStepC: 0.25 } })
  standIn.start('rectification', { stabiliseMin: 120 })
  standIn.until('stabilising')
  standIn.fastForward(600)
  const { boilerC, columnC } = standIn.status()
  const steadyS = standIn.until('heads', status =>
    assert.deepEqual([status.boilerC, status.columnC], [boilerC, columnC]),
  )
  assert.ok(steadyS > 3600)
})

test('a kettle that levels off at low power is no fault', t => {
  const standIn = openStandIn(t, { still: { lossWPerK: 15 } })
  for (const pct of [5, 15, 30]) {
    standIn.do('set_power', { pct })
    standIn.fastForward(7 * 3600)
  }
  assert.deepEqual([standIn.status().state, Math.round(standIn.trueC('boiler'))], ['manual', 79])
})

test('the watch goes on after a run: a still that boils on with no contactor is an alarm', t => {
  const standIn = openStandIn(t, { still: { fitted: ['boiler', 'heater'] } })
  standIn.start('distillation')
  standIn.cause('relay')
  standIn.until('finished')
  assert.ok(expectAlarm(standIn, 'relay_on') <= 15)
  assert.equal(standIn.ask('reset_alarm'), 'alarm_persists')
  standIn.clear('relay')
  standIn.fastForward(900)
  standIn.do('reset_alarm')
})

test('a vent that heats up after the water has been shut names the relay, before it reaches its limit', t => {
  const standIn = openStandIn(t, { still: { fitted: ['boiler', 'vent', 'heater', 'cooling'] } })
  standIn.start('distillation')
  standIn.until('collecting')
  standIn.fastForward(600)
  standIn.cause('relay')
  standIn.do('stop_run')
  assert.ok(expectAlarm(standIn, 'relay_on') < 4)
  assert.equal(standIn.status().valves.cooling, true)
})

test('a kettle that loses no heat, and so stays hot after its run, is no alarm', t => {
  const standIn = openStandIn(t, { still: { litres: 10, lossWPerK: 0, fitted: ['boiler', 'heater'] } })
  standIn.start('distillation')
  standIn.until('finished')
  standIn.fastForward(3600)
  assert.equal(standIn.status().state, 'finished')
})

test('a new danger in a latched emergency is named and sounded', t => {
  const standIn = openStandIn(t, { still: { fitted: ['boiler', 'column', 'vent', 'heater', 'cooling', 'valveB'] } })
  standIn.boil()
  standIn.cause('relay')
  standIn.do('emergency_stop')
  standIn.cause('cooling')
  standIn.fastForward(120)
  assert.equal(standIn.status().alarm, 'vent')
  standIn.fastForward(900)
  assert.deepEqual(
    standIn.sentOf('alarm').map(({ kind }) => kind),
    ['manual', 'vent', 'relay'],
  )
})
