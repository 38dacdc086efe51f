import assert from 'node:assert/strict'
import { test } from 'node:test'
import { degreeAxis, ticksOf, timeAxis } from './axes.js'

test('a time axis has a few round ticks and holds its window, from a second to a week', () => {
  assert.deepEqual(ticksOf(timeAxis(0, 1, 5)), [0, 60, 120])
  assert.deepEqual(ticksOf(timeAxis(3725, 4625, 5)), [3900, 4200, 4500])
  assert.deepEqual(ticksOf(timeAxis(0, 86400, 5)), [0, 21600, 43200, 64800, 86400])
  const week = timeAxis(0, 7 * 86400, 5)
  assert.ok(week.to >= 7 * 86400 && ticksOf(week).length <= 6)
})

test('a temperature axis leaves room round a level line, and spans what a probe can read', () => {
  assert.deepEqual(ticksOf(degreeAxis(78, 78)), [77.5, 78, 78.5])
  assert.deepEqual(ticksOf(degreeAxis(-60, 130)), [-100, -50, 0, 50, 100, 150])
})
