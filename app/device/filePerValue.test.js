import assert from 'node:assert/strict'
import { test } from 'node:test'
import { withFilePerValue } from './filePerValue.js'
import { createDisk, openIosStorage } from './testing/iosStorage.js'

const startApp = disk => withFilePerValue(openIosStorage(disk))
const batch = (text, keys) => keys.map(key => [key, text])
const textsAfterRestart = async (disk, keys) => (await startApp(disk).multiGet(keys)).map(([, text]) => text)

async function bytesForAReading(open, storedChunks) {
  const disk = createDisk()
  const storage = open(disk)
  const stored = Array.from({ length: storedChunks }, (_, number) => `r${number}`)
  await storage.multiSet(batch('a'.repeat(800), [...stored, 'chunk', 'head']))
  disk.written = 0
  await storage.multiSet(batch('b'.repeat(800), ['chunk', 'head']))
  return disk.written
}

test('on iOS a reading writes as little with 50 runs stored as with none', async () => {
  const chunksOf50Runs = 50 * 144
  assert.ok((await bytesForAReading(openIosStorage, chunksOf50Runs)) > 5e6)
  assert.equal(await bytesForAReading(startApp, chunksOf50Runs), await bytesForAReading(startApp, 0))
  assert.ok((await bytesForAReading(startApp, 0)) < 4000)
})

test('a batch is stored whole or not at all, after whichever of its files the app is killed', async () => {
  const keys = ['chunk', 'next chunk', 'head']
  const outcomes = []
  for (let writes = 0; writes <= 5; writes++) {
    const disk = createDisk()
    const storage = startApp(disk)
    await storage.multiSet(batch('old', ['chunk', 'head']))
    disk.writesLeft = writes
    await storage.multiSet(batch('new', keys)).catch(() => {})
    disk.writesLeft = Infinity
    outcomes.push((await textsAfterRestart(disk, keys)).join())
  }
  assert.deepEqual(outcomes, ['old,,old', ...Array(5).fill('new,new,new')])
})

test('what was deleted leaves no copy, and does not come back with a restart', async () => {
  const disk = createDisk()
  const storage = startApp(disk)
  await storage.multiSet(batch('readings', ['chunk']))
  await storage.multiRemove(['chunk'])
  assert.doesNotMatch([...disk.files.values()].join(), /readings/)
  assert.deepEqual(await textsAfterRestart(disk, ['chunk']), [null])
})

test('values stored with and without padding read as they were written, on a full disk too', async () => {
  const disk = createDisk()
  await openIosStorage(disk).setItem('bare', '1 {}')
  await startApp(disk).multiSet([['padded', '2 {}']])
  disk.writesLeft = 0
  assert.deepEqual(await textsAfterRestart(disk, ['bare', 'padded']), ['1 {}', '2 {}'])
  assert.equal(await startApp(disk).getItem('padded'), '2 {}')
})
