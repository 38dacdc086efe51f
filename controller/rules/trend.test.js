import assert from 'node:assert/strict'
import test from 'node:test'
import { assertNear } from '../testing/standIn.js'
import { createEstimate, createTrend } from './trend.js'

test('a trend gives means and rises over its last hour, and null for what it has not seen', () => {
  const trend = createTrend()
  for (let second = 1; second <= 100; second++) trend.add(second)
  assert.deepEqual([trend.mean(11), trend.mean(11, 50), trend.rise(100), trend.rise(102)], [95, 45, 100, null])
  for (let second = 0; second < 10000; second++) trend.add(7)
  assert.deepEqual([trend.mean(3600), trend.rise(3600), trend.mean(3600, 1)], [7, 0, null])
})

test('an estimate counts down steadily through scattered guesses, and is absent through wild ones', () => {
  const estimate = createEstimate()
  for (let leftS = 3000; leftS > 1000; leftS--) {
    estimate.add(leftS * (1 + 0.05 * Math.sin(leftS)))
    if (leftS > 2950) assert.equal(estimate.leftS(), null)
    if (leftS < 2800) assertNear(estimate.leftS(), leftS, 10)
  }
  for (let second = 0; second < 600; second++) {
    estimate.add(second % 40 < 20 ? 9000 : 1000)
    assert.equal(estimate.leftS(), null)
  }
})
