// A program that reads the whole of the records file that it is given. Any exit but 0, a crash included, means damage.
import assert from 'node:assert/strict'
import fs from 'node:fs'
import { ABORT } from 'lmdb'
import { openDatabase } from './embedded.js'

const PRINTABLE = /^[!-~]+$/

const file = process.argv[2]
const db = openDatabase(file)

// In a write transaction, so that a running server changes nothing meanwhile.
db.transactionSync(() => {
  const { pageSize, entryCount } = db.getStats()
  assert.equal(fs.statSync(file).size % pageSize, 0)

  let count = 0
  for (const { key, value } of db.getRange()) {
    assert.match(key, PRINTABLE)
    assert.match(value, PRINTABLE)
    count += 1
  }
  assert.equal(count, entryCount)

  // Only a write reads the list of free pages.
  db.putSync('check', 'never committed')
  return ABORT
})
await db.close()
