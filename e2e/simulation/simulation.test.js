import assert from 'node:assert/strict'
import { test } from 'node:test'
import { playScenario } from './scenario.js'

const SEEDS = 100

test('no stop is lost, nothing acts twice or late, no old value looks live, and nothing is missed', async () => {
  let stops = 0
  for (let seed = 1; seed <= SEEDS; seed++) {
    const played = await playScenario(seed).catch(cause => Promise.reject(new Error(`Seed ${seed} failed`, { cause })))
    stops += played.stops
  }
  assert.ok(stops > SEEDS, 'the scenarios press too few stops to show anything')
})
