import assert from 'node:assert/strict'
import { test } from 'node:test'
import * as fc from 'fast-check'
import { closeUpAxis, degreeAxis, rateAxis, ticksOf, timeAxis } from './axes.js'

test('a time axis has a few round ticks and holds its window, from a second to a week', () => {
  assert.deepEqual(ticksOf(timeAxis(0, 1, 5)), [0, 60, 120])
  assert.deepEqual(ticksOf(timeAxis(3725, 4625, 5)), [3900, 4200, 4500])
  assert.deepEqual(ticksOf(timeAxis(0, 86400, 5)), [0, 21600, 43200, 64800, 86400])
  const week = timeAxis(0, 7 * 86400, 5)
  assert.ok(week.to >= 7 * 86400 && ticksOf(week).length <= 6)
})

test('a temperature axis leaves room round a level line, and spans what a probe can read', () => {
  assert.deepEqual(ticksOf(degreeAxis(78, 78)), [77.9, 78, 78.1])
  assert.deepEqual(ticksOf(degreeAxis(-55, 125)), [-50, 0, 50, 100, 150])
})

test('an axis holds its lines, has two to eight ticks, and is not much longer than they need', () => {
  const hundredths = fc.integer({ min: -5500, max: 12500 })
  const check = (a, b, mlH) => {
    const [low, high] = [Math.min(a, b) / 100, Math.max(a, b) / 100]
    const axis = degreeAxis(low, high)
    assert.ok(axis.from < low && axis.to > high && axis.to - axis.from <= 1.5 * (high - low) + 0.41)
    assert.ok(rateAxis(mlH).to >= mlH)
    for (const ticks of [axis, rateAxis(mlH)].map(ticksOf))
      assert.ok(ticks.length >= 2 && ticks.length <= 8, `${ticks}`)
  }
  fc.assert(fc.property(hundredths, hundredths, fc.nat(60000), check), { seed: 1, numRuns: 1000 })
})

test('the close-up fits the reference and its limit, or else the plateau, or else the whole line', () => {
  const lineOf = values => [values.map((celsius, index) => [5 * index, celsius])]
  const ends = ({ from, to }) => [from, to]
  const wholeRun = lineOf([20, 21, 60, 75, ...Array(15).fill([78.2, 78.3]).flat(), 80, 85, 90, 95])
  assert.deepEqual(ends(closeUpAxis(wholeRun, [{ referenceC: 78.2, deltaC: 0.3 }])), [78.1, 78.6])
  assert.deepEqual(ends(closeUpAxis(wholeRun, [])), [78, 78.7])
  assert.deepEqual(ends(closeUpAxis(lineOf([20, 21]), [])), [19.9, 21.1])
  assert.deepEqual(ends(closeUpAxis(lineOf([80, 84, 88, 92]), [])), [77.5, 92.5])
})
