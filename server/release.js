import fs from 'node:fs'
import { pino } from 'pino'
import { openStore, recordsFile } from './stores/index.js'

/** Deletes an ID's record, and says whether there was one. Running relays notice, and close that ID's sockets. */
export async function releaseId(id, { dataDir, redisUrl }) {
  // A mistyped DATA_DIR should not leave an empty store behind.
  if (!redisUrl && !fs.existsSync(recordsFile(dataDir))) return false
  const { store } = await openStore({ dataDir, redisUrl, log: pino({ enabled: false }) })
  try {
    return await store.release(id)
  } finally {
    await store.close()
  }
}
