import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createColumnTrend } from './column.js'

function trendOver(seconds, columnAt) {
  const trend = createColumnTrend()
  for (let atS = 0; atS <= seconds; atS += 5) trend.record({ t: atS * 1000, columnC: columnAt(atS) })
  return trend
}

test("a slow rise shows through the probe's steps, and an old jump does not", () => {
  const stepped = atS => (atS < 600 ? 20 : Math.round((78 + (0.05 * atS) / 60) * 16) / 16)
  assert.ok(Math.abs(trendOver(1800, stepped).slope() - 0.05) < 0.005)
})

test('there is no trend from under a minute, across a clock jump, or across a lost probe', () => {
  assert.equal(trendOver(55, () => 78).slope(), null)
  for (const next of [
    { t: 0, columnC: 78 },
    { t: 9e6, columnC: 78 },
    { t: 305000, columnC: null },
  ]) {
    const trend = trendOver(300, () => 78)
    trend.record(next)
    assert.equal(trend.slope(), null)
  }
})
