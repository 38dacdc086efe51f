import * as fc from 'fast-check'
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { setImmediate as settle } from 'node:timers/promises'
import { createLine } from './line.js'

test('the line serves the earliest that have not left, and only so many', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 4 }),
      fc.array(fc.option(fc.nat(), { freq: 2 })),
      async (atOnce, steps) => {
        const join = createLine(atOnce)
        const places = []
        for (const leaver of steps) {
          if (leaver === null) {
            const place = { turns: 0 }
            places.push(Object.assign(place, { leave: join(() => place.turns++) }))
          } else places.splice(leaver % places.length, 1)[0]?.leave()
          await settle()
          assert.deepEqual(
            places.map(({ turns }) => turns),
            places.map((_, index) => Number(index < atOnce)),
          )
        }
      },
    ),
    { seed: 1 },
  ))

test('whoever leaves before their turn is not served', async () => {
  const join = createLine(1)
  const served = []
  const leaves = ['a', 'b', 'c'].map(name => join(() => served.push(name)))
  await settle()
  leaves[0]()
  leaves[1]()
  await settle()
  assert.deepEqual(served, ['a', 'c'])
})
