import assert from 'node:assert/strict'
import test from 'node:test'
import { DEFAULT_SETTINGS } from '../../protocol/settings.js'
import { SETUPS } from '../drivers/simulated/apparatus.js'
import { createStill } from '../drivers/simulated/still.js'
import { assertNear } from '../testing/standIn.js'
import { createKettle } from './kettle.js'
import { createProbes } from './probes.js'

function watchedPot(options) {
  const still = createStill({ fitted: ['boiler', 'heater'], ...options })
  const probes = createProbes({ fitted: still.driver.fitted, settings: () => DEFAULT_SETTINGS })
  const kettle = createKettle({ probes })
  still.charge(SETUPS.wash)

  function heatUntil(pct, isMet) {
    still.driver.write({ heater: pct / 100 })
    let seconds = 0
    for (; !isMet(seconds); seconds++) {
      assert.ok(seconds < 86400, `Never came true: ${isMet}`)
      still.driver.advance()
      probes.read(1, still.driver.read())
      kettle.watch(1, pct)
    }
    return seconds
  }
  return { still, kettle, heatUntil }
}

const POTS = {
  'a wrapped 25 l pot': { litres: 25, elementW: 3000, lossWPerK: 3.6 },
  'a bare keg at 2,500 m': { litres: 50, elementW: 2500, lossWPerK: 15, altitudeM: 2500, probeStepC: 0.25 },
  'a small pot with a slow, noisy probe': { litres: 10, elementW: 3500, lossWPerK: 5, probeLagS: 60, probeNoiseC: 0.2 },
}

for (const [name, options] of Object.entries(POTS)) {
  test(`the climb of ${name} shows its rate, its losses and when it began to boil`, () => {
    const { still, kettle, heatUntil } = watchedPot(options)
    heatUntil(100, () => kettle.isBoiling() || still.kettle().vapourW > 0)
    assert.equal(kettle.isBoiling(), false)
    const { tempC } = still.kettle()
    const lateS = heatUntil(100, () => kettle.isBoiling())
    assert.ok(lateS < 360, `${lateS} s`)
    assertNear(kettle.boilingForS(), lateS, 75)
    assertNear(kettle.boiledAtC(), tempC, 1)
    assertNear(kettle.lossPct(), (100 * options.lossWPerK * (tempC - 20)) / options.elementW, 5)
    assertNear((kettle.rateCPerS() * (2000 + 4318 * options.litres)) / options.elementW, 1, 0.07)
  })
}

test('a boil outlasts a change of power, and comes back after a pause or a top-up', () => {
  const { still, kettle, heatUntil } = watchedPot()
  heatUntil(100, () => kettle.boilingForS() > 600)
  const rate = kettle.rateCPerS()
  assert.equal(
    heatUntil(50, seconds => seconds === 900 || !kettle.isBoiling()),
    900,
  )
  heatUntil(0, seconds => seconds === 600)
  assert.equal(kettle.isBoiling(), false)
  assert.ok(heatUntil(100, () => kettle.isBoiling()) < 90)
  assert.equal(kettle.rateCPerS(), rate)

  still.addWater(5, 12)
  assert.ok(heatUntil(100, () => !kettle.isBoiling()) < 20)
  heatUntil(100, () => kettle.isBoiling())
  assert.ok(still.kettle().vapourW > 0)
})

test('a kettle that only levels off, for want of power, is not boiling', () => {
  const { still, kettle, heatUntil } = watchedPot({ lossWPerK: 15 })
  assert.equal(
    heatUntil(33, seconds => seconds === 50000 || kettle.isBoiling()),
    50000,
  )
  assertNear(still.kettle().tempC, 86, 0.1)
})
