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
        () => assertNear(standIn.trueC('mash'), tempC, 0.3),
      )
      assert.equal(heldS, holdMin * 60)
    })
    standIn.until('finished', ({ state, powerPct, valves }) =>
      assert.deepEqual([state, powerPct, valves.cooling], ['chilling', 0, true]),
    )
    assertNear(standIn.status().mashC, 21.8, 0.2)
    assert.equal(standIn.status().valves.cooling, false)
  })
}

test('field case: the hold starts when a mash aimed at 65 °C settles at 64.8 °C', t => {
  const standIn = openStandIn(t)
  standIn.start('mashing')
  standIn.pin('mash', 64.4)
  standIn.fastForward(90)
  assert.equal(standIn.status().state, 'heating')
  standIn.pin('mash', 64.8)
  standIn.fastForward(15)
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

test('power caps the PID, and the time left in a ramp is a fair estimate', t => {
  const standIn = openStandIn(t)
  standIn.start('mashing')
  assert.equal(standIn.status().run.stageLeftS, null)
  standIn.do('set_power', { pct: 50 })
  standIn.fastForward(600)
  const { stageLeftS } = standIn.status().run
  assertNear(stageLeftS / standIn.until('pause 1', ({ powerPct }) => assert.ok(powerPct <= 50)), 1, 0.15)
})

const codesOf = ({ conditions }) => conditions.map(({ code }) => code)

function endingOf(standIn) {
  standIn.until('finished')
  const { endCause, missedAim } = standIn.status().run
  return { ...endCause, missedAim }
}

const BOILS = {
  'field case: a 100 °C pause at 2,300 m': [{ altitudeM: 2300 }, 100],
  'field case: a 100 °C pause with the probe 0.5 °C high': [{ probeErrorC: { mash: 0.5 } }, 100],
  'a 96 °C pause at 2,300 m': [{ altitudeM: 2300 }, 96],
  'a 100 °C pause of 8 l on 5.5 kW': [{ litres: 8, elementW: 5500, probeLagS: 60 }, 100],
}

for (const [name, [still, tempC]] of Object.entries(BOILS)) {
  test(`${name} starts at the boil, and rolls for its time`, t => {
    const standIn = openStandIn(t, { still })
    const { kettle } = standIn.still
    standIn.start('mashing', pausesOf([tempC, 90]))
    const { ml } = kettle()
    standIn.until(
      () => kettle().vapourW > 0,
      ({ state }) => assert.equal(state, 'heating'),
    )
    assert.ok(standIn.until('pause 1') < 180)
    assert.equal(
      standIn.until('chilling', () => assert.ok(kettle().vapourW > 500)),
      5400,
    )
    assertNear(kettle().ml / ml, 0.75, 0.08)
    assert.equal(endingOf(standIn).missedAim, false)
  })
}

test('ramps keep to their cap, and a boil has its own power', t => {
  const standIn = openStandIn(t)
  standIn.start('mashing', { ...pausesOf([65, 5], [100, 10]), rampPowerPct: 60, boilPowerPct: 85 })
  standIn.until('pause 2', ({ powerPct }) => assert.ok(powerPct <= 60))
  standIn.until('chilling', ({ powerPct }) => assert.equal(powerPct, 85))
})

test('a boil that would run the kettle dry is cut short, and the ending says so', t => {
  const standIn = openStandIn(t, { still: { litres: 10, elementW: 5500 } })
  standIn.start('mashing', { ...pausesOf([100, 240], [100, 240]), boilPowerPct: 100 })
  const { detail, missedAim } = endingOf(standIn)
  assertNear(standIn.still.kettle().ml, 5000, 500)
  assert.match(detail, /Pause 1 was cut short/)
  assert.equal(missedAim, true)
})

test('field case: 50 l on 2 kW, losing 15 W/K, begins its 78 °C pause', t => {
  const standIn = openStandIn(t, { still: { litres: 50, elementW: 2000, lossWPerK: 15 } })
  standIn.start('mashing', pausesOf([78, 10]))
  assert.ok(standIn.until('pause 1') < 155 * 60)
  standIn.until('chilling', () => assertNear(standIn.trueC('mash'), 78, 0.3))
})

test('a pause that the power cannot reach brings a warning, and then an ending that says so', t => {
  const standIn = openStandIn(t, { still: { lossWPerK: 15 } })
  standIn.start('mashing', { rampPowerPct: 15 })
  standIn.until(status => codesOf(status).includes('mash_stalled'))
  const { code, missedAim } = endingOf(standIn)
  assert.deepEqual([code, missedAim], ['mash_out_of_reach', true])
})

test('field case: a chiller with no water brings a warning within minutes, and an ending that missed its aim', t => {
  const standIn = openStandIn(t)
  standIn.start('mashing', pausesOf([65, 1]))
  standIn.cause('cooling')
  standIn.until('chilling')
  assert.equal(standIn.ask('set_power', { pct: 50 }), 'not_now')
  assert.ok(standIn.until(status => codesOf(status).includes('chiller_stalled')) < 300)
  const { detail, missedAim } = endingOf(standIn)
  assert.match(detail, /target of 22.0 °C was missed/)
  assert.equal(missedAim, true)
})

test('water that comes late ends the warning, and the chill is made', t => {
  const standIn = openStandIn(t, { still: { fitted: ['mash', 'heater'] } })
  standIn.start('mashing', pausesOf([65, 1]))
  standIn.until('chilling')
  standIn.fastForward(25 * 60)
  standIn.still.setTap(true)
  assert.ok(standIn.until(status => !codesOf(status).includes('chiller_stalled')) < 120)
  const { code, missedAim } = endingOf(standIn)
  assert.deepEqual([code, missedAim], ['chilled', false])
})

test("field case: a chill to below the tap's temperature is warned of, and ends saying that it missed", t => {
  const standIn = openStandIn(t)
  standIn.start('mashing', { ...pausesOf([65, 1]), chillC: 10 })
  standIn.until('chilling')
  assert.ok(standIn.until(status => codesOf(status).includes('chiller_stalled')) < 25 * 60)
  const { code, figures, missedAim } = endingOf(standIn)
  assert.deepEqual([code, missedAim, standIn.status().valves.cooling], ['chill_missed', true, false])
  assertNear(figures.mashC, 12.5, 0.5)
})

test('the next step is the one that the mash will take', t => {
  const standIn = openStandIn(t)
  const steps = new Set()
  standIn.start('mashing', pausesOf([70, 1], [50, 1], [100, 1]))
  standIn.until('finished', ({ run }) => steps.add(run.next.detail))
  assert.deepEqual(
    [...steps],
    [
      'Heating to 70.0 °C for pause 1.',
      'After this pause it chills to 50.0 °C.',
      'Chilling to 50.0 °C for pause 2.',
      'After this pause it heats to the boil.',
      'Heating to the boil for pause 3.',
      'After this pause it chills to 22.0 °C.',
      'Ends when the mash is down to 22.0 °C.',
    ],
  )
})

test('the time left in a ramp is right or absent, by a noisy probe over a slow element', t => {
  const standIn = openStandIn(t, { still: { probeNoiseC: 0.3, probeLagS: 60, elementLagS: 60, lossWPerK: 12 } })
  const dueAtS = []
  standIn.start('mashing')
  const rampS = standIn.until(
    'pause 1',
    ({ run }) => run.stageLeftS !== null && dueAtS.push(run.elapsedS + run.stageLeftS),
  )
  assert.ok(dueAtS.length > rampS / 2)
  for (const dueS of dueAtS) assertNear(dueS, rampS, 0.15 * rampS)
})

test('a pause waits at its temperature before its time starts and after it ends', t => {
  const standIn = openStandIn(t)
  standIn.start('mashing', { pauses: [{ tempC: 65, holdMin: 10, wait: true, waitAfter: true }] })
  for (const [code, leftS] of Object.entries({ pause_start: 600, pause_end: 0 })) {
    const tookS = standIn.until(({ run }) => run.waitingFor === code)
    if (code === 'pause_end') assert.equal(tookS, 600)
    standIn.fastForward(3000)
    const { state, run } = standIn.status()
    assert.deepEqual([state, run.waitingFor, run.stageLeftS ?? leftS], ['pause 1', code, leftS])
    assertNear(standIn.trueC('mash'), 65, 0.3)
    standIn.do('continue_run')
  }
  assert.equal(standIn.status().state, 'chilling')
})

test('a boil only simmers while it waits, and with no answer the run ends after 2 h', t => {
  const standIn = openStandIn(t)
  standIn.start('mashing', { pauses: [{ tempC: 100, holdMin: 10, wait: true }] })
  standIn.until('pause 1')
  assertNear(
    standIn.until(
      ({ run }) => run.endReason !== null,
      () => assertNear(standIn.trueC('mash'), 100, 1),
    ),
    7200,
    1,
  )
  assert.ok(standIn.still.kettle().ml > 19000)
})

test('a running mash takes a longer hold and a new target, and what has been held counts', t => {
  const standIn = openStandIn(t)
  const edit = (...pairs) => standIn.do('set_program', { program: { ...pausesOf(...pairs), chillC: 22 } })
  standIn.start('mashing', pausesOf([65, 30]))
  standIn.until('pause 1')
  standIn.fastForward(600)
  edit([65, 45])
  assert.deepEqual([standIn.status().state, standIn.status().run.stageLeftS], ['pause 1', 2100])
  edit([68, 45])
  assert.equal(standIn.status().state, 'heating')
  standIn.until('pause 1')
  assert.equal(
    standIn.until('chilling', () => assertNear(standIn.trueC('mash'), 68, 0.3)),
    2100,
  )
})

test('a pause keeps its time when an edit takes away one before it', t => {
  const standIn = openStandIn(t)
  standIn.start('mashing', pausesOf([52, 5], [63, 40], [72, 25]))
  standIn.until('pause 2')
  standIn.fastForward(600)
  standIn.do('set_program', { program: { ...pausesOf([63, 40], [72, 25]), chillC: 22 } })
  assert.deepEqual([standIn.status().state, standIn.status().run.stageLeftS], ['pause 1', 1800])
  standIn.until('pause 2')
  assert.equal(standIn.status().run.stageLeftS, 1500)
})

for (const tempC of [65, 100]) {
  test(`after a power cut, a pause at ${tempC} °C heats back up and holds for the time that was left`, t => {
    const standIn = openStandIn(t)
    standIn.start('mashing', pausesOf([tempC, 30]))
    standIn.until('pause 1')
    standIn.fastForward(600)
    standIn.cutPower()
    standIn.fastForward(1800)
    assert.equal(standIn.status().powerPct, 0)
    standIn.do('resume_run')
    assert.equal(standIn.status().state, 'heating')
    standIn.until('pause 1')
    assertNear(
      standIn.until('chilling', () => assertNear(standIn.trueC('mash'), tempC, 0.3)),
      1200,
      60,
    )
  })
}
