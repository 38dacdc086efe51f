import assert from 'node:assert/strict'
import test from 'node:test'
import { assertNear, openStandIn } from '../testing/standIn.js'

/** Brings the mash to the target and holds it for half an hour, judging by its true temperature. */
function assertHolds(standIn, targetC) {
  standIn.do('set_pid', { on: true, targetC, sensor: 'mash' })
  const assertNoOvershoot = () => assert.ok(standIn.trueC('mash') < targetC + 1, `${standIn.trueC('mash')} °C`)
  standIn.until(({ mashC }) => mashC >= targetC - 0.25, assertNoOvershoot)
  const endS = standIn.status().run.elapsedS + 1800
  standIn.until(
    ({ run }) => run.elapsedS >= endS,
    () => assertNear(standIn.trueC('mash'), targetC, 0.3),
  )
}

for (const litres of [8, 60]) {
  for (const elementW of [1500, 5500]) {
    for (const probeLagS of [0, 60]) {
      test(`PID steps ${litres} l on ${elementW} W, with a probe that lags ${probeLagS} s, untuned`, t => {
        const standIn = openStandIn(t, { still: { litres, elementW, probeLagS, lossWPerK: litres / 4 } })
        for (const targetC of [30, 65, 67, 78]) assertHolds(standIn, targetC)
      })
    }
  }
}

test('field case: 10 l on 3.5 kW, with a probe that lags 60 s, comes to 65 °C within 1 °C', t => {
  assertHolds(openStandIn(t, { still: { litres: 10, elementW: 3500, probeLagS: 60 } }), 65)
})

test('PID holds a kettle that was nearly there from the start', t => {
  assertHolds(openStandIn(t, { still: { litres: 8, elementW: 5500, probeLagS: 60, startC: 61 } }), 65)
})

test('PID gives full power until near the target, and holds 95 °C without boiling', t => {
  const standIn = openStandIn(t)
  standIn.do('set_pid', { on: true, targetC: 95, sensor: 'mash' })
  standIn.until(
    ({ mashC }) => mashC >= 90,
    ({ powerPct }) => assert.equal(powerPct, 100),
  )
  assertHolds(standIn, 95)
})

test('PID brings the mash back after cold grain, without overshoot', t => {
  const standIn = openStandIn(t, { still: { probeLagS: 45 } })
  assertHolds(standIn, 66)
  standIn.still.addWater(2.5, 15)
  standIn.fastForward(60)
  assertHolds(standIn, 66)
})
