import fs from 'node:fs'
import path from 'node:path'
import { createCredentials } from '../relay/credentials.js'
import { ownSecret } from '../secret.js'
import { SetupError } from '../setupError.js'

const SECRET_CHECK = 'secret-check'

export const recordsFile = dataDir => path.join(dataDir, 'pairings.mdb')

/** Redis and its bus if there is a URL, else the embedded store. Only the library in use is loaded. */
export async function openStore({ dataDir, redisUrl, log }) {
  if (redisUrl) return (await import('./redis/index.js')).openRedis(redisUrl, log)
  const { openEmbeddedStore } = await import('./embedded.js')
  try {
    fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 })
    return { store: openEmbeddedStore(recordsFile(dataDir)), bus: null }
  } catch (error) {
    throw new SetupError(`Cannot keep records in ${dataDir} (${error.message}). Check DATA_DIR.`)
  }
}

/** The secret to sign with. Under any other than the records' own, every phone would be told that it was revoked. */
export async function secretFor(store, { dataDir, secret = ownSecret(dataDir) }) {
  const { secretCheck } = createCredentials(secret)
  await store.replace(SECRET_CHECK, null, secretCheck)
  if ((await store.read(SECRET_CHECK)) === secretCheck) return secret
  throw new SetupError(
    'The pairing records were made with another secret. Restore SERVER_SECRET or the "secret" file, ' +
      'or delete the records and pair again.',
  )
}
