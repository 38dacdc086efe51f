import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { pino } from 'pino'
import { RELEASED } from '../relay/credentials.js'
import { eventually } from '../testing/client.js'
import { needing, newFolder, startRedis } from '../testing/processes.js'
import { ID } from '../testing/samples.js'
import { openStore } from './index.js'
import { createMemoryStore } from './memory.js'

async function open(t, settings) {
  const { store } = await openStore({ ...settings, log: pino({ enabled: false }) })
  t.after(store.close)
  return store
}

const STORES = [
  ['memory', {}, createMemoryStore],
  ['embedded', {}, t => open(t, { dataDir: newFolder() })],
  ['Redis', needing('redis-server'), async t => open(t, { redisUrl: (await startRedis(t)).url })],
]

for (const [name, options, create] of STORES) {
  describe(`the ${name} store`, options, () => {
    test('of two writes from the same record, one wins', async t => {
      const store = await create(t)
      assert.equal(await store.read(ID), null)
      for (const values of [
        ['a', 'b'],
        ['c', 'd'],
      ]) {
        const before = await store.read(ID)
        const hasWon = await Promise.all(values.map(value => store.replace(ID, before, value)))
        assert.deepEqual(hasWon.toSorted(), [false, true])
        assert.equal(await store.read(ID), values[hasWon.indexOf(true)])
      }
    })

    test('a release is heard', async t => {
      const store = await create(t)
      await store.replace(ID, null, 'a')
      let heard = null
      store.onChange(async () => (heard = await store.read(ID).catch(() => heard)))
      await store.replace(ID, 'a', RELEASED)
      await eventually(() => heard === RELEASED)
    })

    test('limits are charged together or not at all, and a look costs nothing', async t => {
      const { spend } = await create(t)
      const [small, large] = [2, 3].map(burst => ({ name: `of ${burst}`, burst, everyMs: 1e6 }))
      assert.equal(await spend([small, large], 0), 0)
      const waits = await Promise.all([1, 1, 1, 0].map(cost => spend([small, large], cost)))
      assert.deepEqual(
        waits.map(waitMs => Math.round(waitMs / 1e6)),
        [0, 0, 1, 1],
      )
      assert.deepEqual([await spend([large], 1), (await spend([large], 1)) > 0], [0, true])
    })

    test('room under a limit comes back with time', async t => {
      const { spend } = await create(t)
      const limits = [{ name: 'quick', burst: 1, everyMs: 100 }]
      assert.equal(await spend(limits, 1), 0)
      await eventually(async () => (await spend(limits, 1)) === 0)
    })
  })
}
