import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { pathToFileURL } from 'node:url'
import Papa from 'papaparse'
import { createArchive } from '../../app/store/runs/archive.js'
import { toCsv } from '../../app/store/runs/reading/csv.js'
import { createMemoryBulk } from '../../app/store/runs/testing/memoryBulk.js'
import { createRig } from '../../app/store/runs/testing/rig.js'
import { coreStatus } from '../../app/store/runs/testing/statuses.js'
import { createStores } from '../../app/store/stores.js'
import { memoryStorage } from '../../app/store/testing/memoryStorage.js'
import { newFolder } from '../../server/testing/processes.js'
import { ID, OTHER_ID } from '../../server/testing/samples.js'
import { lacksFirstRelease as skip, unpackFirstRelease } from '../support/firstRelease.js'

// Today's code beside that of release 1.0.0, on what that release stored. docs/storage.md says how the files were made.

async function loadFirstRelease() {
  const release = newFolder()
  unpackFirstRelease(release)
  const load = name => import(pathToFileURL(path.join(release, 'app/store/runs', name)))
  return { ...(await load('archive.js')), ...(await load('csv.js')) }
}

const first = skip ? null : await loadFirstRelease()

/** Without the padding that iOS adds, which the phone's own test covers. */
function recordsOf(device) {
  const { localStorage, indexedDB, asyncStorage } = JSON.parse(readFileSync(new URL(`${device}.json`, import.meta.url)))
  return new Map(
    Object.entries({ ...localStorage, ...indexedDB, ...asyncStorage }).map(([key, text]) => [key, text.trimEnd()]),
  )
}

const open = (create, records) =>
  create({ bulk: createMemoryBulk(new Map(records)), newId: randomUUID, onProblem: assert.fail })

/** `value` without the fields that `model` lacks, at any depth. */
function asFarAs(model, value) {
  if (typeof model !== 'object' || !model || !value) return value
  if (Array.isArray(model)) return value.map((item, index) => asFarAs(model[index], item))
  return Object.fromEntries(Object.keys(model).map(key => [key, asFarAs(model[key], value[key])]))
}

const KINDS = ['controller', 'settings', 'sighting', 'habits', 'stop']

for (const [device, runCount] of Object.entries({ browser: 4, ios: 1, android: 1 })) {
  test(`${device}: every small record opens with every field`, async () => {
    const records = recordsOf(device)
    const stores = createStores({ storage: memoryStorage(records), onProblem: assert.fail })
    await stores.loadAll()
    const { controllers, settings, lastSeen, lastUsed, stops, prefs } = stores
    const byKind = { controller: controllers, settings, sighting: lastSeen, habits: lastUsed, stop: stops, prefs }

    const small = [...records].filter(([key]) => !/^(runs1\/|token\.|batch1$)/.test(key))
    for (const [key, text] of small) {
      const [kind, id] = key.split('/')
      const { value } = JSON.parse(text)
      assert.deepEqual(asFarAs(value, byKind[kind].get(id)), value, key)
    }
    for (const kind of KINDS) assert.ok(byKind[kind].all().length > 0, kind)
  })

  test(`${device}: every run reads, draws and exports as it did, and gains its stages`, { skip }, async () => {
    const [then, now] = [first.createArchive, createArchive].map(create => open(create, recordsOf(device)))
    let count = 0
    for (const controllerId of [ID, OTHER_ID]) {
      const runs = await then.listRuns(controllerId)
      assert.deepEqual(await now.listRuns(controllerId), runs)
      for (const { id } of runs) {
        count++
        const [before, after] = await Promise.all([then, now].map(archive => archive.readWholeRun(controllerId, id)))
        assert.deepEqual(asFarAs(before, after), before)
        assert.deepEqual([after.run.stages[0].fromS, after.run.stages.at(-1).toS], [0, before.run.elapsedS])
        assert.deepEqual([after.run.collectedMl, after.run.jars], [null, []])

        const [oldRows, rows] = [first.toCsv(before), toCsv(after)].map(({ text }) => Papa.parse(text).data)
        assert.deepEqual(
          rows.map(cells => cells.slice(0, oldRows[0].length)),
          oldRows,
        )
        const [oldGraph, graph] = await Promise.all(
          [then, now].map(archive => archive.readGraph(controllerId, id, 'all')),
        )
        assert.deepEqual(graph.lines.boiler, oldGraph.lines.boiler)
      }
    }
    assert.equal(count, runCount)
  })
}

test('a core-only run that was going on at the upgrade goes on as the same run', async t => {
  const records = recordsOf('browser')
  const archive = open(createArchive, records)
  const [{ id }] = await archive.listRuns(OTHER_ID)
  const header = records.get(`runs1/${OTHER_ID}/${id}/head`)
  const { elapsedS, eventCount, place } = JSON.parse(header.slice(header.indexOf(' ')))
  createRig(t).clock.setSystemTime(place.clock.now + 10000)

  archive.recorder(OTHER_ID, {}).status(coreStatus(0, { t: place.clock.t + 10000 }))
  await archive.flush()
  const run = await archive.readRun(OTHER_ID, id)
  assert.deepEqual([await archive.countRuns(OTHER_ID), run.elapsedS, run.eventCount], [1, elapsedS + 10, eventCount])
})
