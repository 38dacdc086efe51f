import { open } from 'lmdb'
import { createCounters } from './counters.js'

const RELEASES = 'releases'
const LOOK_FOR_RELEASES_MS = 500

/** The records in one LMDB file, which the `release` command may open while the server runs. */
export function openEmbeddedStore(file) {
  // Without overlapping syncs a write is on the disk before the controller is welcomed.
  const db = open({ path: file, encoding: 'string', overlappingSync: false })
  const read = key => db.get(key) ?? null
  let poll

  return {
    read: async id => read(id),
    replace: (id, expected, next) =>
      db.transaction(() => {
        if (read(id) !== expected) return false
        db.put(id, next)
        return true
      }),
    release: id =>
      db.transaction(() => {
        if (read(id) === null) return false
        db.remove(id)
        db.put(RELEASES, String(Number(read(RELEASES)) + 1))
        return true
      }),
    spend: createCounters(),
    onChange(listener) {
      let seen = read(RELEASES)
      poll = setInterval(() => {
        if (seen === read(RELEASES)) return
        seen = read(RELEASES)
        listener()
      }, LOOK_FOR_RELEASES_MS)
    },
    mayBeMissingRecords: () => false,
    reachable: () => true,
    close() {
      clearInterval(poll)
      return db.close()
    },
  }
}
