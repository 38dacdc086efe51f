import fs from 'node:fs'
import path from 'node:path'
import { SetupError } from './setupError.js'

const ADVICE = {
  EACCES: 'Check DATA_DIR, and give it and its files to the user that runs this, with chown -R',
  ENOSPC: 'Its disk is full',
}

export const dataDirError = (file, error) =>
  new SetupError(`Cannot use ${file} (${error.message}). ${ADVICE[error.code] ?? 'Check DATA_DIR'}.`)

/** The text of a file in the data folder that only its owner may read. `make` supplies it on first start. */
export function readOrCreateFile(file, make) {
  try {
    if (!fs.existsSync(file)) {
      fs.mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 })
      // Written aside first, so that a kill never leaves half of it.
      fs.writeFileSync(`${file}.new`, `${make()}\n`, { mode: 0o600, flush: true })
      fs.renameSync(`${file}.new`, file)
    }
    return fs.readFileSync(file, 'utf8').trim()
  } catch (error) {
    throw dataDirError(file, error)
  }
}
