import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createCursor, stepFrom, valuesAt } from './cursor.js'

const samples = [100, 105, 110, 700, 705].map(atS => ({ atS, column: 78.5 }))
const graph = { fromS: 100, toS: 705, samples, sampleS: 5 }
const timeline = { references: [{ fromS: 105, toS: Infinity, referenceC: 78.25 }] }

test('the cursor shows the nearest reading, none in a gap, and nothing outside the window', () => {
  assert.deepEqual(valuesAt(graph, timeline, 101), { atS: 100, column: 78.5, drift: null })
  assert.deepEqual(valuesAt(graph, timeline, 108), { atS: 110, column: 78.5, drift: 0.25 })
  assert.deepEqual(valuesAt(graph, timeline, 400.2), { atS: 400, drift: null })
  assert.deepEqual(
    [null, 50, 900].map(atS => valuesAt(graph, timeline, atS)),
    [null, null, null],
  )
})

test('keys begin at the last reading, cross a gap, and stop at the ends', () => {
  const steps = [
    [null, -1],
    [null, -Infinity],
    [110, 1],
    [705, 12],
    [105, -12],
  ]
  assert.deepEqual(
    steps.map(([atS, count]) => stepFrom(graph, atS, count)),
    [705, 100, 700, 705, 100],
  )
})

test('a mouse that has passed leaves the cursor where it was pinned', () => {
  const cursor = createCursor()
  const seen = []
  cursor.subscribe(() => seen.push(cursor.atS()))
  cursor.hover(1)
  cursor.pin(2)
  cursor.hover(3)
  cursor.hover(null)
  cursor.pin(null)
  assert.deepEqual(seen, [1, 2, 3, 2, null])
})
