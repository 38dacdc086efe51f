import assert from 'node:assert/strict'
import { test } from 'node:test'
import { playScenario } from './scenario.js'

// The first hundred, and each that once found a fault.
const SEEDS = [...Array(100).keys(), 767, 1164, 1716, 2066, 2436]

test('no stop is lost, nothing acts twice or late, no old value looks live, and nothing is missed', async () => {
  let stops = 0
  for (const seed of SEEDS) {
    const played = await playScenario(seed).catch(cause => Promise.reject(new Error(`Seed ${seed} failed`, { cause })))
    stops += played.stops
  }
  assert.ok(stops > SEEDS.length, 'the scenarios press too few stops to show anything')
})
