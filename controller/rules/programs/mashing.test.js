import assert from 'node:assert/strict'
import test from 'node:test'
import { assertNear, openStandIn } from '../../testing/standIn.js'

const pausesOf = (...pairs) => ({ pauses: pairs.map(([tempC, holdMin]) => ({ tempC, holdMin })) })

const SCHEDULES = {
  'one pause': pausesOf([65, 60]),
  'four pauses': pausesOf([52, 5], [63, 40], [72, 25], [78, 10]),
  'ten pauses': pausesOf(...[30, 38, 45, 52, 60, 66, 72, 78, 90, 95].map(tempC => [tempC, 3])),
}

for (const [name, { pauses }] of Object.entries(SCHEDULES)) {
  test(`a mash of ${name} holds each for its whole time, and chills`, t => {
    const standIn = openStandIn(t)
    standIn.start('mashing', { pauses })
    pauses.forEach(({ tempC, holdMin }, index) => {
      const state = `pause ${index + 1}`
      assert.deepEqual([standIn.status().state, standIn.status().run.pause], ['heating', index + 1])
      standIn.until(state)
      assert.equal(standIn.status().run.stageLeftS, holdMin * 60)
      const heldS = standIn.until(
        status => status.state !== state,
        () => assertNear(standIn.trueC('mash'), tempC, 0.6),
      )
      assert.equal(heldS, holdMin * 60)
    })
    standIn.until('finished', ({ state, powerPct, valves }) =>
      assert.deepEqual([state, powerPct, valves.cooling], ['chilling', 0, true]),
    )
    assertNear(standIn.status().mashC, 22, 0.1)
    assert.equal(standIn.status().valves.cooling, false)
  })
}

test('field case: the hold starts when a mash aimed at 65 °C settles at 64.8 °C', t => {
  const standIn = openStandIn(t)
  standIn.start('mashing')
  standIn.pin('mash', 64.4)
  assert.equal(standIn.status().state, 'heating')
  standIn.pin('mash', 64.8)
  assert.equal(standIn.status().state, 'pause 1')
})

test('field case: a 100 °C pause starts in a kettle that boils at 98.7 °C', t => {
  const standIn = openStandIn(t)
  standIn.do('set_settings', { offsets: { ...standIn.status().settings.offsets, mash: -1.3 } })
  standIn.start('mashing', pausesOf([100, 90]))
  standIn.until('pause 1')
  assert.equal(standIn.trueC('mash'), 100)
  assert.equal(
    standIn.until('chilling', () => assert.equal(standIn.trueC('mash'), 100)),
    5400,
  )
})

test('field case: a device that joins 10 minutes into a 30 minute hold is told 20, whatever the clocks say', t => {
  const standIn = openStandIn(t)
  standIn.start('mashing', pausesOf([65, 30]), 'the-mash')
  const rampS = standIn.until('pause 1')
  standIn.cause('clock', -3 * 3600)
  standIn.fastForward(600)
  standIn.sent.length = 0
  standIn.sockets[0].hear({ op: 'watch' })
  const [{ run }] = standIn.sent
  assert.deepEqual([run.id, run.stageLeftS, run.elapsedS], ['the-mash', 1200, rampS + 600])
})

test('the chiller brings the mash down to a cooler pause', t => {
  const standIn = openStandIn(t)
  standIn.start('mashing', pausesOf([78, 1], [60, 10]))
  standIn.until('pause 1')
  assert.ok(standIn.until('pause 2') < 600)
  standIn.until('chilling', ({ mashC, valves }) => assert.ok(Math.abs(mashC - 60) <= 0.6 && !valves.cooling))
})

test('a chill to below the tap water ends, and says so', t => {
  const standIn = openStandIn(t)
  standIn.start('mashing', { chillC: 10 })
  standIn.until('chilling')
  assert.equal(standIn.ask('set_power', { pct: 50 }), 'not_now')
  standIn.until('finished')
  assertNear(standIn.status().mashC, 12.5, 0.5)
  assert.equal(standIn.details('setpoint').at(-1), 'The chiller can get the mash no cooler, °C')
})

test('power caps the PID, and the time left in a ramp is a fair estimate', t => {
  const standIn = openStandIn(t)
  standIn.start('mashing')
  assert.equal(standIn.status().run.stageLeftS, null)
  standIn.do('set_power', { pct: 50 })
  standIn.fastForward(600)
  const { stageLeftS } = standIn.status().run
  assertNear(stageLeftS / standIn.until('pause 1', ({ powerPct }) => assert.ok(powerPct <= 50)), 1, 0.15)
})
