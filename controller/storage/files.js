import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import writeFileAtomic from 'write-file-atomic'

/** A folder of JSON files that only their owner can read, used like a Map of text. */
export function openFiles(folder) {
  mkdirSync(folder, { recursive: true, mode: 0o700 })
  const pathOf = name => join(folder, `${name}.json`)

  return {
    get: name => (existsSync(pathOf(name)) ? readFileSync(pathOf(name), 'utf8') : undefined),
    // Waiting for the disk on every change would let a burst of commands delay a stop.
    set: (name, text) => writeFileAtomic.sync(pathOf(name), text, { mode: 0o600, fsync: name === 'key' }),
    delete: name => rmSync(pathOf(name), { force: true }),
  }
}
