import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createRig, ID, timesOf } from './testing/rig.js'
import { beats, coreStatus, IDLE, runStatus } from './testing/statuses.js'

const DAY_S = 24 * 3600

async function record(app, runId, toS, ended = true) {
  for (const atS of beats(0, toS)) app.hear(runStatus(runId, atS, ended && atS === toS && { state: 'finished' }))
  await app.archive.flush()
}

async function costOf(bulk, work) {
  const before = bulk.moved
  await work()
  return bulk.moved - before
}

test('a reading takes under 20 bytes, keys and overview included', async t => {
  const { openApp, bulk } = createRig(t)
  await record(openApp(), '0b9f6c1e-5a52-4c0e-9d55-3f1f0c7a2b64', DAY_S / 2)
  assert.ok([...bulk.records].flat().join('').length / 8641 < 20)
})

test('a write moves no more at hour 24 than at hour 1, and start-up reads no readings', async t => {
  const { openApp, bulk } = createRig(t)
  const app = openApp()
  const costAt = async atS => {
    for (const earlier of beats(0, atS - 5)) app.hear(runStatus('a', earlier))
    await app.archive.flush()
    return costOf(bulk, () => app.watch([runStatus('a', atS)]))
  }
  const [early, late] = [await costAt(3600 + 150), await costAt(DAY_S + 150)]
  assert.ok(late <= early * 1.05, `${late} against ${early}`)

  await app.watch([runStatus('a', DAY_S + 155, { state: 'finished' })])
  bulk.read.length = 0
  await openApp().watch([coreStatus(0, { ...IDLE, run: null })])
  assert.deepEqual([...new Set(bulk.read)], [`runs1/${ID}/progress`])
})

test('field case: the graph of a 24 h run shows a one-reading spike, from a few records', async t => {
  const { openApp, bulk } = createRig(t)
  const app = openApp()
  const spikes = { 41235: { ventC: 61.5 }, 70005: { powerPct: 0 }, [DAY_S - 10]: { boilerC: 120 } }
  for (const atS of beats(0, DAY_S - 5)) {
    if (atS <= 50000 || atS >= 50600) app.hear(runStatus('a', atS, spikes[atS]))
    if (atS % 1000 === 0) await app.archive.flush()
  }
  await app.archive.flush()

  bulk.read.length = 0
  const { lines } = await app.archive.readGraph(ID, 'a', 'all')
  assert.equal(bulk.read.length, 3)
  const valueAt = (series, atS) => lines[series].flat().find(point => point[0] === atS)?.[1]
  assert.deepEqual([valueAt('vent', 41235), valueAt('powerPct', 70005), valueAt('boiler', DAY_S - 10)], [61.5, 0, 120])
  assert.deepEqual([lines.vent[0].at(-1)[0], lines.vent[1][0][0]], [50000, 50600])
  assert.ok(Object.values(lines).every(strokes => strokes.flat().length < 420))
  assert.equal((await app.archive.readGraph(ID, 'a', '15m')).lines.vent[0].length, 181)
})

test('one damaged record costs only itself, and is reported once', async t => {
  const { openApp, bulk } = createRig(t)
  await record(openApp(), 'a', 7200)
  const intact = new Map(bulk.records)
  const damages = [text => text.slice(0, -9), text => text.replace(/.$/, '?'), () => '', () => 17]

  for (const [index, [key, text]] of [...intact].entries()) {
    intact.forEach((value, name) => bulk.records.set(name, value))
    bulk.records.set(key, damages[index % damages.length](text))
    const app = openApp()
    await app.watch([coreStatus(0, { ...IDLE, run: null })])
    const { run, readings, events } = await app.whole()
    const { lines } = await app.archive.readGraph(ID, 'a', 'all')
    const lostReadings = /\/r24$/.test(key) ? 1 : /\/r\d+$/.test(key) ? 60 : 0
    assert.deepEqual([readings.length, run.energyKWh, run.endReason], [1441 - lostReadings, 2, 'completed'], key)
    assert.equal(events.length, /\/e\d+$/.test(key) ? 1 : 2, key)
    assert.equal(lines.boiler.length, 1, key)
    assert.deepEqual([app.problems.length, /damaged/.test(app.problems[0])], [1, true], key)
  }
})

test('a full disk is reported once, loses nothing while the app is open, and still allows a delete', async t => {
  const { openApp, bulk } = createRig(t)
  const app = openApp()
  await record(app, 'old', 60)
  bulk.full = true
  await app.watch(beats(0, 360).map(atS => runStatus('a', atS)))
  assert.equal((await app.whole()).run.energyKWh, 0.1)
  assert.deepEqual([app.problems.length, /full/.test(app.problems[0])], [1, true])

  await app.archive.deleteRuns(ID, ['old'])
  assert.ok(![...bulk.records.keys()].some(key => key.includes('/old/')))
  bulk.full = false
  await app.watch([runStatus('a', 365)])
  const restarted = openApp()
  assert.deepEqual([await restarted.runIds(), timesOf((await restarted.whole()).readings)], [['a'], beats(0, 365)])
})

test('storage that cannot be read is reported, throws nothing, and catches up when it is back', async t => {
  const { openApp, bulk } = createRig(t)
  const app = openApp()
  await app.watch([runStatus('a', 0)])
  bulk.broken = true
  await app.watch(beats(5, 100).map(atS => runStatus('a', atS)))
  assert.deepEqual([await app.archive.countRuns(ID), app.problems.length], [0, 1])
  bulk.broken = false
  assert.deepEqual(timesOf((await app.whole()).readings), beats(0, 100))
})

test('removing a controller deletes all of its data and none of another', async t => {
  const { openApp, bulk } = createRig(t)
  const app = openApp()
  const other = app.archive.recorder('FFFFFFFFFFFF', {})
  other.status(runStatus('a', 0), { offsets: {}, heaterPowerW: 100 })
  await record(app, 'a', 600, false)
  app.hear(runStatus('a', 605))
  await app.archive.removeController(ID)
  await app.watch([runStatus('a', 610)])
  assert.ok([...bulk.records.keys()].every(key => key.includes('FFFFFFFFFFFF')))
  assert.equal(await app.archive.countRuns('FFFFFFFFFFFF'), 1)
})
