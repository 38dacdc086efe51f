import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createLoggingController } from '../testing/loggingController.js'
import { createRig, ID, timesOf } from '../testing/rig.js'
import { beats, runStatus } from '../testing/statuses.js'
import { MOST_RUNS, surplusOf } from './runList.js'

const named = count => Array.from({ length: count }, (_, number) => `run-${number}`)

async function record(app, runIds) {
  for (const id of runIds)
    for (const state of ['heating', 'finished']) app.hear(runStatus(id, state === 'heating' ? 0 : 5, { state }))
  await app.archive.flush()
}

const surplusIds = async app => surplusOf((await app.archive.listRuns(ID)).reverse()).map(({ id }) => id)

test('no run goes by itself, and one answer brings 54 back to 50', async t => {
  const { openApp, bulk } = createRig(t)
  const app = openApp()
  await record(app, named(50))
  assert.deepEqual(await surplusIds(app), [])
  await record(app, ['a', 'b', 'c'])
  await app.watch([runStatus('going', 0)])
  assert.deepEqual([await app.archive.countRuns(ID), await surplusIds(app)], [54, named(4)])

  assert.equal(await app.archive.deleteRuns(ID, [...named(4), 'going']), 4)
  const ids = await app.runIds()
  assert.deepEqual([ids.length, ids[0], ids.at(-1)], [50, 'going', 'run-4'])
  const storedIds = new Set([...bulk.records.keys()].map(key => key.split('/')[2]))
  assert.deepEqual(storedIds, new Set([...ids, 'list', 'progress']))
})

test('field case: a new run id in each status erases nothing, and storage stops growing', async t => {
  const { openApp, bulk } = createRig(t)
  const app = openApp()
  await record(app, named(20))
  const flap = times => app.watch(times.map(atS => runStatus(`id-${atS}`, atS)))
  await flap(beats(0, 1000))
  const { size } = bulk.records
  await flap(beats(1005, 1200))

  const ids = await app.runIds()
  assert.deepEqual([ids.length, ids.slice(-20).reverse(), bulk.records.size], [MOST_RUNS, named(20), size])
  assert.deepEqual([app.problems.length, /not recorded/.test(app.problems[0])], [1, true])
  await app.archive.deleteRuns(ID, await app.archive.listEmptyRuns(ID))
  assert.deepEqual((await app.runIds()).reverse(), named(20))
})

test('runs that found no room are read from the log once there is some', async t => {
  const [{ openApp }, controller] = [createRig(t), createLoggingController()]
  await record(openApp(), named(MOST_RUNS))
  const app = openApp(controller.requestHistory)
  await app.watch([controller.status()])
  controller.start('ended')
  await app.watch([controller.status(), controller.pass(5)])
  controller.end('completed')
  controller.start('going')
  await app.watch([controller.status(), controller.pass(5)])
  assert.equal(await app.whole('going'), null)

  await app.archive.deleteRuns(ID, await surplusIds(app))
  await app.watch([controller.pass(5), controller.pass(5)])
  assert.deepEqual((await app.runIds()).slice(0, 3), ['going', 'ended', `run-${MOST_RUNS - 1}`])
  assert.deepEqual(timesOf((await app.whole('going')).readings), beats(0, 15))
  assert.equal((await app.whole('ended')).run.endReason, 'completed')
})
