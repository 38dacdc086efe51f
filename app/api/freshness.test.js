import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createFreshness } from './freshness.js'

function rig() {
  const time = { ms: 0, sleptMs: 0 }
  const freshness = createFreshness({ steady: () => time.ms, now: () => time.ms + time.sleptMs })
  function ageOnArrival(ms, upMs, bootId = 'first') {
    time.ms = ms
    freshness.record({ upMs, bootId })
    return Math.round(freshness.ageMs() / 1000)
  }
  ageOnArrival(0, 50000)
  return { time, freshness, ageOnArrival }
}

test('a status that was stuck on its way arrives old, and so does its repeat', () => {
  const { ageOnArrival } = rig()
  assert.deepEqual([ageOnArrival(25000, 55000), ageOnArrival(25000, 55000), ageOnArrival(25000, 75000)], [20, 20, 0])
})

test('a restart, or an uptime that once stood still, does not leave the controller late for ever', () => {
  assert.equal(rig().ageOnArrival(60000, 100, 'second'), 0)
  const { ageOnArrival } = rig()
  const ages = [0, 1, 2, 3, 4, 5].map(count => ageOnArrival(100000 + count * 5000, 55000 + count * 5000))
  assert.deepEqual(ages, [95, 95, 95, 95, 0, 0])
})

test("sleep ages a status, but never lengthens a command's life", () => {
  const { time, freshness } = rig()
  Object.assign(time, { ms: 2000, sleptMs: 9000 })
  assert.equal(freshness.ageMs(), 11000)
  assert.deepEqual(freshness.expiry(9500), { untilMs: 61500, bootId: 'first' })
})
