import { randomBytes } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'
import { SetupError } from './setupError.js'

export const MIN_SECRET_LENGTH = 16

/** The secret in the data folder, made on first start. */
export function ownSecret(dataDir) {
  const file = path.join(dataDir, 'secret')
  if (!fs.existsSync(file)) {
    // Written aside first, so that a kill never leaves half a secret.
    fs.writeFileSync(`${file}.new`, `${randomBytes(32).toString('hex')}\n`, { mode: 0o600, flush: true })
    fs.renameSync(`${file}.new`, file)
  }
  const secret = fs.readFileSync(file, 'utf8').trim()
  if (secret.length < MIN_SECRET_LENGTH) throw new SetupError(`${file} is damaged. Restore it from a backup.`)
  return secret
}
