import assert from 'node:assert/strict'
import test from 'node:test'
import { assertNear } from '../../testing/standIn.js'
import { SETUPS } from './apparatus.js'
import { ALL_OFF, createStill } from './still.js'

function stillWith(setup, outputs) {
  const still = createStill()
  const drive = changes => still.driver.write({ ...ALL_OFF, heater: 1, cooling: 1, ...changes })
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
  const still = stillWith(SETUPS.wash)
  const jar = still.jars().takeoff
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
  const still = stillWith(SETUPS.wash)
  still.minutesUntil(({ boiler }) => boiler > 103)
  assertNear(still.jars().takeoff.ethanolMl, 3000, 5)
})

test('the column stays cold until vapour comes, jumps within minutes, and sits near 78.2 °C under reflux', () => {
  const still = stillWith(SETUPS.lowWines)
  still.minutesUntil(({ boiler }) => boiler >= 88.3)
  assert.ok(still.temperatures().column < 25)
  assert.ok(still.minutesUntil(({ column }) => column > 77) < 5)
  still.wait(120)
  assertNear(still.temperatures().column, 78.2, 0.2)
  assert.equal(still.jars().takeoff.ml, 0)
})

test('the column creeps up when take-off outruns it, and comes back with the valve shut', () => {
  const still = stillWith(SETUPS.lowWines)
  still.minutesUntil(({ column }) => column > 77)
  still.drive({ heater: 0.65, valveB: 0.1 })
  still.wait(30)
  assertNear(still.temperatures().column, 78.2, 0.1)
  assert.ok(abvOf(still.jars().takeoff) > 95)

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

test('probes read in steps of 0.0625 °C, and −127 when gone', () => {
  const still = stillWith(SETUPS.wash)
  still.wait(7)
  assert.equal(still.driver.read().boiler % 0.0625, 0)
  assertNear(still.driver.read().boiler, still.temperatures().boiler, 0.1)
  still.faults.lost.add('boiler')
  assert.equal(still.driver.read().boiler, -127)
})
