import fs from 'node:fs'
import path from 'node:path'
import { dataDirError } from '../privateFile.js'
import { SetupError } from '../setupError.js'

export const recordsFile = dataDir => path.join(dataDir, 'pairings.mdb')

/** Redis and its bus if there is a URL, else the embedded store. Only the library in use is loaded. */
export async function openStore({ dataDir, redisUrl, log, forServer = false }) {
  if (redisUrl) {
    const { openRedis } = await import('./redis/store.js')
    return openRedis(redisUrl, log)
  }
  const { openEmbeddedStore } = await import('./embedded.js')
  const file = recordsFile(dataDir)
  try {
    fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 })
    return { store: await openEmbeddedStore(file, { forServer }), bus: null }
  } catch (error) {
    throw error instanceof SetupError ? error : dataDirError(error.path ?? file, error)
  }
}
