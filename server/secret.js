import { randomBytes } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'
import { readOrCreateFile } from './privateFile.js'
import { createCredentials } from './relay/credentials.js'
import { SetupError } from './setupError.js'

export const MIN_SECRET_LENGTH = 16

const SECRET_CHECK = 'secret-check'
const OTHER_SECRET =
  'The pairing records were made with another secret. Restore SERVER_SECRET or the "secret" file, ' +
  'or delete the records and pair again.'

/** The secret to sign with. Under any other than the records' own, every phone would be told that it was revoked. */
export async function secretFor(store, settings) {
  const isNewStore = (await store.read(SECRET_CHECK)) === null
  const secret = settings.secret ?? secretFromFile(path.join(settings.dataDir, 'secret'), isNewStore)
  const { secretCheck } = createCredentials(secret)
  if (isNewStore) await store.replace(SECRET_CHECK, null, secretCheck)
  if ((await store.read(SECRET_CHECK)) !== secretCheck) throw new SetupError(OTHER_SECRET)
  return secret
}

function secretFromFile(file, isNewStore) {
  if (!isNewStore && !fs.existsSync(file)) throw new SetupError(OTHER_SECRET)
  const secret = readOrCreateFile(file, () => randomBytes(32).toString('hex'))
  if (secret.length < MIN_SECRET_LENGTH) throw new SetupError(`${file} is damaged. Restore it from a backup.`)
  return secret
}
