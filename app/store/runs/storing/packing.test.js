import * as fc from 'fast-check'
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { pack, quantise, unpack } from './packing.js'

test('any row that a status can give reads back as it was stored', () => {
  const perUnit = [10, 100]
  const cell = (min, max, column) =>
    fc.option(fc.double({ min, max, noNaN: true })).map(value => quantise(value, perUnit[column]))
  const rows = fc.array(fc.tuple(cell(0, Number.MAX_VALUE, 0), cell(-60, 130, 1)))
  const readsBack = stored => assert.deepEqual(unpack(pack(stored, perUnit), perUnit), stored)
  fc.assert(fc.property(rows, readsBack), { seed: 1, numRuns: 300 })
})
