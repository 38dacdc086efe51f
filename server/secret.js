import { randomBytes } from 'node:crypto'
import path from 'node:path'
import { keptFile } from './keptFile.js'
import { SetupError } from './setupError.js'

export const MIN_SECRET_LENGTH = 16

/** The secret in the data folder, made on first start. */
export function ownSecret(dataDir) {
  const file = path.join(dataDir, 'secret')
  const secret = keptFile(file, () => randomBytes(32).toString('hex'))
  if (secret.length < MIN_SECRET_LENGTH) throw new SetupError(`${file} is damaged. Restore it from a backup.`)
  return secret
}
