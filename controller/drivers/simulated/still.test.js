import assert from 'node:assert/strict'
import test from 'node:test'
import { assertNear } from '../../testing/standIn.js'
import { SETUPS } from './apparatus.js'
import { ALL_OFF, createStill } from './still.js'

function stillWith(setup, outputs, options) {
  const still = createStill(options)
  const drive = changes => still.driver.write({ ...ALL_OFF, heater: 1, contactor: 1, cooling: 1, ...changes })
  still.charge(setup)
  drive(outputs)

  function minutesUntil(isMet) {
    let seconds = 0
    for (; !isMet(still.temperatures(), seconds / 60); seconds++) {
      assert.ok(seconds < 86400, `Never came true: ${isMet}`)
      still.driver.advance()
    }
    return seconds / 60
  }
  return { ...still, drive, minutesUntil, wait: minutes => minutesUntil((_, passed) => passed >= minutes) }
}

const assertWithinTenth = (actual, expected) => assertNear(actual, expected, expected / 10)
const abvOf = ({ ml, ethanolMl }) => (100 * ethanolMl) / ml

test('25 l of 12 % wash at 3 kW keeps within 10 % of the reference run', () => {
  const still = stillWith(SETUPS.wash, { valveB: 1 })
  const jar = still.jars().spout
  assertWithinTenth(
    still.minutesUntil(({ boiler }) => boiler >= 91.59),
    47,
  )

  const to98 = still.minutesUntil(({ boiler }) => boiler >= 98)
  assertWithinTenth(to98, 65)
  assertWithinTenth(jar.ml, 6000)
  assertWithinTenth(abvOf(jar), 43)

  assertWithinTenth(to98 + still.minutesUntil(({ boiler }) => boiler >= 99), 83)
  assertWithinTenth(jar.ml, 7400)
  assertWithinTenth(abvOf(jar), 38)
})

test('no more alcohol comes out than went in, and a kettle that boils dry overheats', () => {
  const still = stillWith(SETUPS.wash, { valveB: 1 })
  still.minutesUntil(({ boiler }) => boiler > 103)
  assertNear(still.jars().spout.ethanolMl, 3000, 5)
})

test('the column stays cold until vapour comes, jumps within minutes, and sits near 78.2 °C under reflux', () => {
  const still = stillWith(SETUPS.lowWines)
  still.minutesUntil(({ boiler }) => boiler >= 88.3)
  assert.ok(still.temperatures().column < 25)
  assert.ok(still.minutesUntil(({ column }) => column > 77) < 5)
  still.wait(120)
  assertNear(still.temperatures().column, 78.2, 0.2)
  assert.equal(still.jars().B.ml, 0)
})

test('the column creeps up when take-off outruns it, and comes back with the valve shut', () => {
  const still = stillWith(SETUPS.lowWines)
  still.minutesUntil(({ column }) => column > 77)
  still.drive({ heater: 0.65, valveB: 0.1 })
  still.wait(30)
  assertNear(still.temperatures().column, 78.2, 0.1)
  assert.ok(abvOf(still.jars().B) > 95)

  still.drive({ heater: 0.65, valveB: 0.5 })
  still.wait(15)
  assert.ok(still.temperatures().column > 80)
  still.drive({ heater: 0.65 })
  assert.ok(still.minutesUntil(({ column }) => column < 78.3) < 20)
})

test('the vent is near the coolant, and climbs fast without it', () => {
  const still = stillWith(SETUPS.lowWines)
  still.wait(60)
  assert.ok(still.temperatures().vent < 25)
  still.faults.cooling = true
  assert.ok(still.minutesUntil(({ vent }) => vent > 65) < 2)
})

test('the chiller takes 15 to 30 minutes for 20 l, and stops at the temperature of the tap', () => {
  for (const fromC of [70, 99.9]) {
    const still = stillWith(SETUPS.mash, { cooling: 0 })
    still.minutesUntil(({ mash }) => mash >= fromC)
    still.drive({ heater: 0 })
    assertNear(
      still.minutesUntil(({ mash }) => mash <= 22),
      22.5,
      7.5,
    )
    still.wait(300)
    assertNear(still.temperatures().mash, 12.2, 0.2)
  }
})

test('at 1,500 m water boils at 95.0 °C and the azeotrope at 73.7, and weather moves both', () => {
  const tun = stillWith(SETUPS.mash, { cooling: 0 }, { altitudeM: 1500, fitted: ['pressure', 'heater', 'cooling'] })
  tun.wait(60)
  assertNear(tun.kettle().tempC, 95, 0.05)
  assertNear(tun.driver.read().pressure, 845.6, 0.1)

  const still = stillWith(SETUPS.lowWines, { valveA: 0.05 }, { altitudeM: 1500 })
  still.wait(120)
  assertNear(still.temperatures().column, 73.7, 0.1)
  still.options.weatherHPaPerH = 10
  still.wait(60)
  assertNear(still.temperatures().column, 74, 0.1)
})

test('size, power and losses set how fast it heats and how hot it can get', () => {
  const still = stillWith(SETUPS.mash, { cooling: 0, heater: 0.3 }, { litres: 10, elementW: 2000, lossWPerK: 15 })
  still.wait(5)
  assertNear(still.kettle().tempC, 23.3, 0.1)
  still.wait(600)
  assertNear(still.kettle().tempC, 20 + 600 / 15, 0.01)
})

test('a probe lags, errs, reads in steps and only as often as its bus', () => {
  const probes = { probeLagS: 60, probeErrorC: { mash: -1.5 }, probeStepC: 0.25, probeEveryS: 5, probeNoiseC: 0.3 }
  const still = stillWith(SETUPS.mash, { cooling: 0 }, probes)
  still.wait(9)
  const minuteAgoC = still.kettle().tempC
  still.wait(1)
  assertNear(still.driver.read().mash, minuteAgoC - 1.5, 0.45)

  const readings = []
  still.minutesUntil(() => readings.push(still.driver.read().mash) === 100)
  assert.ok(readings.every((valueC, second) => valueC % 0.25 === 0 && valueC === readings[second - (second % 5)]))
  assert.ok(readings.some((valueC, second) => valueC < readings[second - 1]))
})

test('a sound probe in a steady place does not flicker, and one in the room does', () => {
  const still = stillWith(SETUPS.mash, { cooling: 0 })
  still.faults.inRoom.add('mash')
  still.wait(60)
  const samples = []
  still.minutesUntil(() => samples.push(still.driver.read()) === 100)
  assert.deepEqual(new Set(samples.map(({ boiler }) => boiler)), new Set([100]))
  assert.deepEqual(new Set(samples.map(({ mash }) => mash)), new Set([19.9375, 20, 20.0625]))
})

test('only what is fitted is read', () => {
  assert.deepEqual(createStill({ fitted: ['mash', 'heater'] }).driver.read(), { mash: 20 })
})

test('a relay that has failed on heats until the contactor opens, and a dead element never does', () => {
  const gainC = (fault, outputs, options) => {
    const still = stillWith(SETUPS.mash, { cooling: 0, ...outputs }, options)
    still.faults[fault] = true
    still.wait(10)
    return Math.round(still.kettle().tempC - 20)
  }
  assert.equal(gainC('relay', { heater: 0 }), 18)
  assert.equal(gainC('relay', ALL_OFF), 0)
  assert.equal(gainC('relay', ALL_OFF, { fitted: ['mash', 'heater'] }), 18)
  assert.equal(gainC('element'), 0)
})
