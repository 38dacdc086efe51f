import { spawnSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { fileURLToPath } from 'node:url'
import { open } from 'lmdb'
import { RELEASED } from '../relay/credentials.js'
import { SetupError } from '../setupError.js'
import { createCounters } from './counters.js'

const CHECK_SCRIPT = fileURLToPath(new URL('checkRecords.js', import.meta.url))
const RELEASES = 'releases'
const LOOK_FOR_RELEASES_MS = 500
/** A write copies a few pages. */
const SPACE_FOR_A_WRITE = 32 * 1024
const TRIES_TO_BE_ALONE = 10

export const openDatabase = file =>
  open({
    path: file,
    encoding: 'string',
    // So a write is on the disk before the controller is welcomed.
    overlappingSync: false,
    // With batching, a failed write also rejects a promise inside lmdb, which ends the process.
    eventTurnBatching: false,
  })

/** The records in one LMDB file. An operator's command may open it beside a server; a second `server` may not. */
export async function openEmbeddedStore(file, { forServer }) {
  // LMDB maps its lock file into memory, and making that on a full disk would end in SIGBUS.
  if (!fs.existsSync(`${file}-lock`)) await requireSpace(file)
  if (fs.existsSync(file)) requireUndamaged(file)
  const db = forServer ? await openAlone(file) : openDatabase(file)
  const read = key => db.get(key) ?? null
  let poll

  function swap(id, expected, next) {
    if (read(id) !== expected) return false
    db.put(id, next)
    if (next === RELEASED) db.put(RELEASES, String(Number(read(RELEASES)) + 1))
    return true
  }

  return {
    read: async id => read(id),
    async replace(id, expected, next) {
      await requireSpace(file)
      try {
        return await db.transaction(() => swap(id, expected, next))
      } catch (error) {
        // This promise rejects with the cause.
        await error.commitError
        throw error
      }
    },
    spend: createCounters(),
    onChange(listener) {
      let seen = read(RELEASES)
      poll = setInterval(() => {
        if (seen === read(RELEASES)) return
        seen = read(RELEASES)
        listener()
      }, LOOK_FOR_RELEASES_MS)
    },
    reachable: () => true,
    close() {
      clearInterval(poll)
      return db.close()
    },
  }
}

async function requireSpace(file) {
  const folder = path.dirname(file)
  const { bavail, bsize } = await fs.promises.statfs(folder)
  if (bavail * bsize < SPACE_FOR_A_WRITE)
    throw new SetupError(`The disk that holds ${folder} is full. Free some space.`)
}

/** LMDB trusts its file, and a damaged one kills the process that reads it. So another process reads it first. */
function requireUndamaged(file) {
  for (const each of [file, `${file}-lock`]) {
    if (fs.existsSync(each)) fs.accessSync(each, fs.constants.R_OK | fs.constants.W_OK)
  }
  fs.accessSync(path.dirname(file), fs.constants.W_OK)
  // LMDB would take an empty file for a new one.
  const isEmpty = fs.statSync(file).size === 0
  if (!isEmpty) {
    const check = spawnSync(process.execPath, [CHECK_SCRIPT, file], { stdio: 'ignore' })
    if (check.error) throw check.error
    if (check.status === 0) return
  }
  throw new SetupError(
    `${file} is ${isEmpty ? 'empty' : 'damaged'}. Restore it from a backup, as docs/hosting.md describes. ` +
      'With no backup, move it away and start again: every phone then has to pair again.',
  )
}

/**
 * LMDB lists the processes that read its file, and the kernel tells it of one that has died, so no lock is ever left
 * behind. An operator's command is soon gone, and of two servers that start together one gets there first.
 */
async function openAlone(file) {
  for (let tries = 1; ; tries++) {
    const db = openDatabase(file)
    db.get(RELEASES)
    db.readerCheck()
    const readers = db
      .readerList()
      .match(/^ *\d+/gm)
      .map(Number)
    const other = readers.find(pid => pid !== process.pid)
    if (other === undefined) return db
    await db.close()
    if (tries === TRIES_TO_BE_ALONE) {
      throw new SetupError(
        `Another server (process ${other}) is already using ${path.dirname(file)}. Stop it, or choose another ` +
          'DATA_DIR. Several servers act as one only with REDIS_URL.',
      )
    }
    await sleep(50 + Math.random() * 200)
  }
}
