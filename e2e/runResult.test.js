import assert from 'node:assert/strict'
import { test } from 'node:test'
import { timeOf, timeOfEvent } from '../app/store/runs/storing/header.js'
import { MAX_JARS } from '../protocol/status.js'
import { ID } from '../server/testing/samples.js'
import { openRecordedStill, rectifyIntoJars } from './support/recordedStill.js'

const pick = (from, fields) => fields.map(field => from[field])
const withoutNotes = jars => jars.map(({ note: _note, ...jar }) => jar)
const idsOf = async still => (await still.archive().listRuns(ID)).map(({ id }) => id)
const assertNear = (at, expected) => assert.ok(Math.abs(at - expected) <= 3000, `${at - expected} ms out`)

for (const isAway of [false, true]) {
  test(`a run that is edited, taken over and cleared keeps its result, ${isAway ? 'unseen' : 'watched'}`, async t => {
    const still = await openRecordedStill(t)
    if (isAway) await still.closeApp()
    await rectifyIntoJars(still, 'a')
    const truth = still.standIn.status().run
    await still.send('clear_run')
    await still.until(({ valves }) => !valves.cooling)
    if (isAway) await still.openApp()

    const { run, events } = await still.stored('a')
    const fields = ['program', 'startedAt', 'elapsedS', 'endReason', 'endCause', 'collectedMl', 'estimated']
    assert.deepEqual(pick(run, fields), pick(truth, fields))
    assert.deepEqual(
      [run.mode, run.takenOver, run.program.headsMl, await idsOf(still)],
      ['rectification', true, 80, ['a']],
    )
    assert.deepEqual(withoutNotes(run.jars), truth.jars)
    assert.deepEqual(
      run.jars.map(({ fraction }) => fraction),
      ['heads', 'body', 'tails'],
    )

    assert.deepEqual(
      run.stages.map(({ state }) => state),
      ['heating', 'stabilising', 'heads', 'body', 'manual'],
    )
    const edges = run.stages.flatMap(({ fromS, toS }) => [fromS, toS])
    assert.deepEqual([edges[0], edges.at(-1), new Set(edges).size], [0, truth.elapsedS, 6])
    assert.ok(run.stages[1].toS - run.stages[1].fromS >= 300)
    const codes = events.map(({ code }) => code)
    for (const code of ['program_changed', 'stop_run', 'water_shut_off']) assert.ok(codes.includes(code), code)
  })
}

test("a jar's note outlasts later news of the jar, and a restart", async t => {
  const still = await openRecordedStill(t)
  await still.start('a', 'distillation')
  await still.until(({ run }) => run.collectedMl.body > 50)
  assert.equal(await still.archive().setJarNote(ID, 'a', 1, '  pear drops '), true)
  await still.archive().setJarNote(ID, 'a', 2, 'to be withdrawn')
  await still.send('next_jar')
  await still.send('set_fraction', { jar: 1, fraction: 'heads' })
  await still.archive().setJarNote(ID, 'a', 2, '')
  await still.closeApp()
  await still.openApp()

  const { run } = await still.stored('a')
  assert.deepEqual(
    run.jars.map(({ fraction, note }) => [fraction, note]),
    [
      ['heads', 'pear drops'],
      ['body', ''],
    ],
  )
  assert.equal(await still.archive().setJarNote(ID, 'no such run', 1, 'lost'), false)
})

test('more jars than the controller lists are all kept, from its events', async t => {
  const still = await openRecordedStill(t)
  await still.closeApp()
  await still.start('a', 'distillation')
  await still.until(({ run }) => run.collectedMl.body > 50)
  await still.send('next_jar')
  await still.send('set_fraction', { jar: 1, fraction: 'heads' })
  for (let jar = 0; jar < MAX_JARS + 4; jar++) await still.send('next_jar')
  await still.send('stop_run')
  await still.openApp()

  const { jars, collectedMl } = (await still.stored('a')).run
  assert.deepEqual([jars.length, jars[0].fraction, jars[0].ml], [jars.at(-1).number, 'heads', collectedMl.heads])
  assert.ok(jars.length > MAX_JARS)
})

for (const isSet of [true, false]) {
  test(`field case: Saturday's runs, first seen on Monday, keep their order and ${isSet ? 'dates' : 'have no date'}`, async t => {
    const still = await openRecordedStill(t)
    await still.closeApp()
    if (!isSet) still.standIn.cause('clock', -3600)
    const starts = []
    for (const [runId, seconds] of [
      ['short', 60],
      ['long', 7200],
    ]) {
      if (starts.length > 0) await still.send('clear_run')
      starts.push(Date.now())
      await still.start(runId, 'mashing')
      still.standIn.fastForward(seconds)
      await still.send('stop_run')
    }
    await still.switchOffFor(48)
    await still.openApp()

    const [long, short] = await still.archive().listRuns(ID)
    assert.deepEqual([short.id, long.id], ['short', 'long'])
    const { run } = await still.stored('long')
    if (isSet) [short, long].forEach(({ startedAt }, index) => assertNear(startedAt, starts[index]))
    else
      assert.deepEqual(
        [short.startedAt, long.startedAt, run.endedAt, run.pauses[0].reachedAt],
        [null, null, null, null],
      )
    assert.ok(run.pauses[0].reachedS > 0)
  })
}

for (const [isAway, isSet] of [
  [false, true],
  [false, false],
  [true, true],
  [true, false],
]) {
  const how = `${isAway ? 'unseen' : 'watched'}, with the controller's clock ${isSet ? 'set' : 'unset'}`
  test(`a run resumed after 2 h is one run, and no time in it is false: ${how}`, async t => {
    const still = await openRecordedStill(t)
    const startedAt = Date.now()
    await still.start('a', 'distillation')
    await still.pass(100)
    if (isAway) await still.closeApp()
    const cutAt = Date.now()
    if (!isSet) still.standIn.cause('clock', -3600)
    await still.switchOffFor(2)
    const resumedAt = Date.now()
    await still.send('resume_run')
    await still.pass(100)
    const stoppedAt = Date.now()
    await still.send('stop_run')
    if (isAway) await still.openApp()

    const { run, events } = await still.stored('a')
    assert.deepEqual([await idsOf(still), run.endReason], [['a'], 'user_stop'])
    assert.deepEqual(
      run.stages.map(({ state }) => state),
      ['heating', 'heating'],
    )
    const timeOfCode = code =>
      timeOfEvent(
        run,
        events.find(event => event.code === code),
      )
    assertNear(timeOf(run, 50), startedAt + 50e3)
    assert.ok(timeOfCode('power_lost') <= cutAt + 3000)
    if (isAway && !isSet) return assert.deepEqual([timeOfCode('resumed'), run.endedAt], [null, null])
    assertNear(timeOfCode('resumed'), resumedAt)
    return assertNear(run.endedAt, stoppedAt)
  })
}

test('what follows the end of a run is listed with it, though the app left in between', async t => {
  const still = await openRecordedStill(t)
  await still.start('a', 'distillation')
  await still.until(({ state }) => state === 'collecting')
  await still.send('set_settings', { ventMaxC: 45 })
  for (const name of ['emergency_stop', 'reset_alarm']) await still.send(name)
  const before = (await still.stored('a')).events.map(({ detail }) => detail)
  assert.ok(before.includes('Settings changed: vent condenser limit from 65.0 °C to 45.0 °C'))
  assert.equal(before.at(-1), 'Reset alarm pressed')

  await still.closeApp()
  await still.until(({ valves }) => !valves.cooling)
  await still.openApp()
  assert.deepEqual(
    (await still.stored('a')).events.map(({ detail }) => detail),
    [...before, 'Cooling water shut'],
  )
})
