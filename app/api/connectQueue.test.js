import * as fc from 'fast-check'
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { setImmediate as settle } from 'node:timers/promises'
import { createConnectQueue } from './connectQueue.js'

test('the queue serves the earliest that have not left, and only so many', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 4 }),
      fc.array(fc.option(fc.nat(), { freq: 2 })),
      async (atOnce, steps) => {
        const { enqueue } = createConnectQueue(atOnce)
        const entries = []
        for (const leaver of steps) {
          if (leaver === null) {
            const entry = { turns: 0 }
            entries.push(Object.assign(entry, { leave: enqueue(() => entry.turns++) }))
          } else entries.splice(leaver % entries.length, 1)[0]?.leave()
          await settle()
          assert.deepEqual(
            entries.map(({ turns }) => turns),
            entries.map((_, index) => Number(index < atOnce)),
          )
        }
      },
    ),
    { seed: 1 },
  ))

test('whoever leaves before their turn is not served', async () => {
  const { enqueue } = createConnectQueue(1)
  const served = []
  const leaves = ['a', 'b', 'c'].map(name => enqueue(() => served.push(name)))
  await settle()
  leaves[0]()
  leaves[1]()
  await settle()
  assert.deepEqual(served, ['a', 'c'])
})
