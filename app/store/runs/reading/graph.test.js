import assert from 'node:assert/strict'
import { test } from 'node:test'
import { runKeys } from '../storing/keys.js'
import { createTransactions } from '../storing/transactions.js'
import { createRig, ID } from '../testing/rig.js'
import { beats, runStatus } from '../testing/statuses.js'

const HOURS_6 = 6 * 3600
const ODD = { 8765: { ventC: 61.5 }, 15005: { rateMlH: 0 } }

async function recordSixHours(t) {
  const rig = createRig(t)
  const app = rig.openApp()
  for (const atS of beats(0, HOURS_6)) {
    app.hear(runStatus('a', atS, ODD[atS]))
    if (atS % 1000 === 0) await app.archive.flush()
  }
  await app.archive.flush()
  return { ...rig, app }
}

test('the whole run’s samples are readings as recorded, with both ends and what stands out', async t => {
  const { app } = await recordSixHours(t)
  const { samples, lines } = await app.archive.readGraph(ID, 'a', 'all')
  const { readings } = await app.whole()
  assert.ok(samples.length > 100 && samples.length <= 203, `${samples.length} samples`)
  for (const sample of samples) assert.deepEqual({ ...readings[sample.atS / 5], ...sample }, readings[sample.atS / 5])
  for (const atS of [0, 8765, 15005, HOURS_6])
    assert.ok(
      samples.some(sample => sample.atS === atS),
      `at ${atS} s`,
    )
  assert.deepEqual(
    lines.rateMlH.flat().filter(([, mlH]) => mlH !== 900),
    [[15005, 0]],
  )
})

test('a window can end anywhere in a run, keeps its length, and has every reading', async t => {
  const { app } = await recordSixHours(t)
  const timesIn = async (window, endS) => {
    const { fromS, toS, samples } = await app.archive.readGraph(ID, 'a', window, endS)
    assert.deepEqual(
      samples.map(({ atS }) => atS),
      beats(fromS, toS),
    )
    return [fromS, toS]
  }
  assert.deepEqual(await timesIn('15m', 9000), [8100, 9000])
  assert.deepEqual(await timesIn('15m', 60), [0, 900])
  assert.deepEqual(await timesIn('1h', 1e6), [HOURS_6 - 3600, HOURS_6])
  assert.deepEqual(await timesIn('1h', null), [HOURS_6 - 3600, HOURS_6])
})

test('an overview in the form of release 1.0.0 gains the rate and the samples, once', async t => {
  const { app, bulk } = await recordSixHours(t)
  const { lines } = await app.archive.readGraph(ID, 'a', 'all')
  await createTransactions({ bulk, onProblem: assert.fail })(async tx => {
    const overview = await tx.get(runKeys(ID, 'a').overview)
    delete overview.samples
    delete overview.lines.rateMlH
    tx.put(runKeys(ID, 'a').overview, overview)
  })

  const graph = await app.archive.readGraph(ID, 'a', 'all')
  assert.deepEqual(graph.lines, lines)
  assert.ok(graph.samples.some(({ vent }) => vent === 61.5))
  bulk.read.length = 0
  await app.archive.readGraph(ID, 'a', 'all')
  assert.equal(bulk.read.length, 3)
})
