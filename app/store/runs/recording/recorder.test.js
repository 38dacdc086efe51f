import * as fc from 'fast-check'
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createRig, ID, linesOf, START, timesOf } from '../testing/rig.js'
import { beats, coreStatus, IDLE, runStatus, SETTINGS } from '../testing/statuses.js'

const HOUR = beats(0, 3600)

for (const [kind, statusAt] of Object.entries({
  'core-only': coreStatus,
  named: (atS, rest) => runStatus('a', atS, rest),
})) {
  test(`an hour of ${kind} statuses at 2000 W and 50 %, sent at once, is 1 kWh`, async t => {
    const app = createRig(t).openApp()
    for (const atS of HOUR) app.hear(statusAt(atS))
    const { run, readings } = await app.whole()
    assert.deepEqual([run.energyKWh, run.elapsedS], [1, 3600])
    assert.deepEqual(timesOf(readings), HOUR)
  })

  test(`a ten-minute outage in a ${kind} run stays a gap and counts no energy`, async t => {
    const { openApp, clock } = createRig(t)
    const app = openApp()
    await app.watch(beats(0, 360).map(atS => statusAt(atS)))
    await clock.tickAsync(595000)
    await app.watch(beats(960, 1320).map(atS => statusAt(atS)))
    const { run } = await app.whole()
    assert.deepEqual([run.energyKWh, run.elapsedS, run.endReason], [0.2, 1320, null])
    const { lines } = await app.archive.readGraph(ID, run.id, 'all')
    const ends = lines.boiler.flatMap(stroke => [stroke[0][0], stroke.at(-1)[0]])
    assert.deepEqual(ends, [0, 360, 960, 1320])
  })

  test(`two tabs record one ${kind} run once, whenever the second opens`, async t => {
    const { openApp, clock } = createRig(t)
    const tabs = [openApp(), openApp()]
    for (const atS of beats(0, 720)) {
      if (atS === 400) tabs.push(openApp())
      const status = statusAt(atS, { state: atS < 500 ? 'heating' : atS < 720 ? 'collecting' : 'finished' })
      for (const tab of tabs) tab.hear(status)
      await clock.tickAsync(5000)
    }
    assert.equal((await tabs[0].runIds()).length, 1)
    const { run, readings, events } = await tabs[2].whole()
    assert.deepEqual([run.energyKWh, run.readingCount, run.eventCount], [0.2, 145, 3])
    assert.deepEqual(timesOf(readings), beats(0, 720))
    assert.deepEqual(linesOf(events), ['stage_change: heating', 'stage_change: collecting', 'stage_change: finished'])
    for (const tab of tabs) assert.equal(tab.endings.length, 1)
  })

  test(`a ${kind} run goes on after a kill, which loses under a second`, async t => {
    const { openApp, clock } = createRig(t)
    await openApp().watch(beats(0, 180).map(atS => statusAt(atS)))
    await clock.tickAsync(15000)
    const app = openApp()
    await app.watch(beats(200, 360).map(atS => statusAt(atS)))
    const { run, readings, events } = await app.whole()
    assert.deepEqual(timesOf(readings), [...beats(0, 180), ...beats(200, 360)])
    assert.deepEqual([run.energyKWh, events.length], [0.1, 1])
  })

  test(`a ${kind} run that is gone after a restart of the app was cut short`, async t => {
    const { openApp } = createRig(t)
    await openApp().watch(beats(0, 60).map(atS => statusAt(atS)))
    const idle = coreStatus(900, { ...IDLE, run: kind === 'named' ? null : undefined })
    const app = openApp()
    await app.watch([idle, idle])
    const [{ run, missed }, ...more] = app.endings
    assert.deepEqual([run.endReason, run.elapsedS, missed, more], ['connection_lost', 60, true, []])
    const later = openApp()
    await later.watch([idle])
    assert.deepEqual(later.endings, [])
  })

  test(`a deleted ${kind} run does not come back from a status that still shows it`, async t => {
    const { openApp } = createRig(t)
    const app = openApp()
    await app.watch([statusAt(0)])
    const [runId] = await app.runIds()
    assert.equal(await app.archive.deleteRuns(ID, [runId]), 0)
    const finished = statusAt(5, { state: 'finished' })
    await app.watch([finished])
    assert.equal(await app.archive.deleteRuns(ID, [runId]), 1)
    for (const each of [app, openApp()]) {
      await each.watch([finished])
      assert.deepEqual(await each.runIds(), [])
    }
  })
}

test('there is a reading every 5 s however statuses jitter, repeat and bunch', async t => {
  const { openApp } = createRig(t)
  const beat = fc.record({ jitterS: fc.integer({ min: -12, max: 12 }), extras: fc.nat(3) })
  let runs = 0
  const property = fc.asyncProperty(fc.array(beat, { minLength: 30, maxLength: 80 }), async pattern => {
    const [app, runId] = [openApp(), `run-${runs++}`]
    pattern.forEach(({ jitterS, extras }, index) => {
      const atS = 10 + 5 * index + jitterS / 10
      for (let extra = 0; extra <= extras; extra++) app.hear(runStatus(runId, atS + Math.floor(extra / 2) / 10))
    })
    assert.equal((await app.whole(runId)).readings.length, pattern.length)
  })
  await fc.assert(property, { seed: 5, numRuns: 40 })
})

test('a status each second gives a reading each 5 s', async t => {
  const app = createRig(t).openApp()
  for (let atS = 0; atS <= 600; atS++) app.hear(runStatus('a', atS))
  assert.equal((await app.whole()).readings.length, 121)
})

const WRONG_CLOCKS = {
  'is unset': () => null,
  'jumps 3 h ahead': (t, atS) => t + (atS >= 1000 ? 3 * 3600e3 : 0),
  'jumps 5 min ahead': (t, atS) => t + (atS >= 1000 ? 300e3 : 0),
  'jumps 1 h back': (t, atS) => t - (atS >= 1000 ? 3600e3 : 0),
  'steps 20 s back': (t, atS) => t - (atS >= 1000 ? 20e3 : 0),
  'is set from 1970': (t, atS) => (atS < 1000 ? atS * 1000 : t),
  'stands still': () => 0,
}

for (const [fault, skew] of Object.entries(WRONG_CLOCKS)) {
  test(`time, order and energy hold when a core-only controller's clock ${fault}`, async t => {
    const app = createRig(t).openApp()
    await app.watch(beats(0, 1800).map(atS => coreStatus(atS, { t: skew(coreStatus(atS).t, atS) })))
    const { run, readings } = await app.whole()
    assert.deepEqual([run.elapsedS, run.energyKWh], [1800, 0.5])
    assert.ok(readings.length >= 360)
  })
}

test("this device's clock jumping changes nothing", async t => {
  const { openApp, clock } = createRig(t)
  const app = openApp()
  for (const [fromS, jumpMs] of [0, 3 * 3600e3, -5 * 3600e3].map((jump, index) => [index * 120, jump])) {
    clock.setSystemTime(Date.now() + jumpMs)
    await app.watch(beats(fromS, fromS + 115).map(atS => coreStatus(atS)))
  }
  const { run, readings } = await app.whole()
  assert.deepEqual([run.startedAt, timesOf(readings)], [START, beats(0, 355)])
})

test('an interval counts at the earlier power, up to 60 s and no longer', async t => {
  const app = createRig(t).openApp()
  for (const [atS, powerPct] of Object.entries({ 0: 90, 60: 100, 121: 0, 126: 100 })) {
    app.hear(runStatus('a', Number(atS), { powerPct }))
  }
  assert.equal((await app.whole()).run.energyKWh, 0.03)
})

test('changing the wattage or an offset rewrites nothing', async t => {
  const app = createRig(t).openApp()
  const changed = { heaterPowerW: 4000, offsets: { ...SETTINGS.offsets, boiler: 1.5 } }
  for (const atS of HOUR) app.hear(runStatus('a', atS, { boilerC: 78, mashC: null }), atS < 1800 ? SETTINGS : changed)
  const { run, readings } = await app.whole()
  assert.deepEqual([readings[0].boiler, readings.at(-1).boiler, readings[0].mash, run.energyKWh], [78, 79.5, null, 1.5])
})

test('the moment of an emergency is stored, and then the run stands still', async t => {
  const app = createRig(t).openApp()
  const leak = { state: 'emergency', leak: true, powerPct: 0 }
  await app.watch([coreStatus(0), coreStatus(5), coreStatus(6, leak), coreStatus(11, leak), coreStatus(16, leak)])
  const { run, readings } = await app.whole()
  assert.deepEqual([run.elapsedS, run.endedAt, run.endReason, run.alarm], [6, START + 6000, 'emergency', 'leak'])
  assert.deepEqual([timesOf(readings), readings.at(-1).leak], [[0, 5, 6], 1])
  assert.equal(app.endings[0].missed, false)
})

test('a core-only run whose stage has gone back after an absence is a new run', async t => {
  const { openApp, clock } = createRig(t)
  await openApp().watch([coreStatus(0, { state: 'collecting' })])
  await clock.tickAsync(3600e3)
  const app = openApp()
  await app.watch([coreStatus(3605)])
  assert.deepEqual(await app.runIds(), ['new-2', 'new-1'])
  assert.equal(app.endings[0].run.id, 'new-1')
})

test('one unreadable run in a status neither ends the run nor begins another', async t => {
  const app = createRig(t).openApp()
  await app.watch([runStatus('a', 0), coreStatus(5), runStatus('a', 10)])
  assert.deepEqual([await app.runIds(), app.endings], [['a'], []])
})

const RECTIFICATION = ['heating', 'stabilising', 'heads', 'body', 'tails']

for (const [index, state] of RECTIFICATION.slice(1).entries()) {
  const earlier = RECTIFICATION[index]
  test(`a core-only run left in ${state} and found in ${earlier} is a new run`, async t => {
    const { openApp } = createRig(t)
    await openApp().watch([coreStatus(0, { mode: 'rectification', state })])
    const app = openApp()
    await app.watch([coreStatus(5, { mode: 'rectification', state: earlier })])
    assert.equal((await app.runIds()).length, 2)
  })
}

test('readings that a log could replace are written together, unless a graph is open', async t => {
  const { openApp, clock } = createRig(t)
  const app = openApp(async () => ({ runs: [] }))
  const storedS = async () => (await app.archive.readRun(ID, 'a')).elapsedS
  async function hear(times, rest) {
    for (const atS of times) {
      app.hear(runStatus('a', atS, { features: ['history'], ...rest }))
      await clock.tickAsync(1000)
    }
    return storedS()
  }

  assert.equal(await hear(beats(0, 25)), 0)
  assert.equal(await hear([30, 35]), 30)
  assert.equal(await hear([40], { state: 'collecting' }), 40)
  assert.equal(await hear([45], { state: 'collecting' }), 40)
  await clock.tickAsync(30000)
  assert.equal(await storedS(), 45)

  const unwatch = app.archive.watch(ID)
  assert.equal(await hear(beats(50, 65)), 65)
  unwatch()
  assert.equal(await hear([70]), 65)
  assert.equal(await hear([75], { features: [] }), 75)
  assert.deepEqual(timesOf((await app.whole()).readings), beats(0, 75))
})
