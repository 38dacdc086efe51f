import fs from 'node:fs'
import { createLog } from './log.js'
import { ALLOWED, isClaimed, RELEASED } from './relay/credentials.js'
import { SetupError } from './setupError.js'
import { openStore, recordsFile } from './stores/index.js'

/** Lets a controller claim the ID from any address. False if one has claimed it already. */
export const allowId = (id, settings) => mark(id, ALLOWED, record => !isClaimed(record), settings)

/** Frees a claimed or allowed ID; running relays notice, and close its sockets. False if it was neither. */
export async function releaseId(id, settings) {
  if (!settings.redisUrl && !fs.existsSync(recordsFile(settings.dataDir))) return false
  return mark(id, RELEASED, record => record !== null && record !== RELEASED, settings)
}

async function mark(id, value, appliesTo, { dataDir, redisUrl }) {
  // A mistyped DATA_DIR should not leave a store behind that no server reads.
  if (!redisUrl && !fs.existsSync(dataDir)) {
    throw new SetupError(`There is no folder ${dataDir}. Give this command the server's DATA_DIR or REDIS_URL.`)
  }
  const { store } = await openStore({ dataDir, redisUrl, log: createLog('silent') })
  try {
    // A controller may change the record between the read and the write.
    for (;;) {
      const record = await store.read(id)
      if (!appliesTo(record)) return false
      if (await store.replace(id, record, value)) return true
    }
  } finally {
    await store.close()
  }
}
