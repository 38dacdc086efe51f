import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import { BREAKAGES } from './breakages.js'
import { playSeeds, range } from './play.js'

// The last few have each shown a rare fault.
const SEEDS = [...range(1, 100), 287, 1078, 1674, 2680, 3375, 5241, 8523, 4113]

test('every promise is kept', async () => {
  const { faults, counts } = await playSeeds(SEEDS, { workers: 2 })
  assert.deepEqual(faults, [])
  for (const name of ['emergency_stop', 'continue_run']) assert.ok(counts[name] > 15, `too few of ${name} were played`)
})

test('the simulation fails when the controller has no duplicate check', async () => {
  const { promise, edits } = BREAKAGES.find(({ promise }) => promise === 'nothing acts twice')
  const isEnough = fault => fault.promise === promise
  const { faults } = await playSeeds(SEEDS, { edits, isEnough, workers: 1 })
  assert.ok(faults.some(isEnough))
})

test('each breakage still fits the code that it breaks', () => {
  for (const { file, from } of BREAKAGES.flatMap(({ edits }) => edits)) {
    assert.ok(readFileSync(new URL(`../../${file}`, import.meta.url), 'utf8').includes(from), `${file} lacks ${from}`)
  }
})
