import fs from 'node:fs'
import path from 'node:path'
import { SetupError } from './setupError.js'

/** The text of a private file in the data folder, which `make` supplies on first start. */
export function keptFile(file, make) {
  try {
    if (!fs.existsSync(file)) {
      fs.mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 })
      // Written aside first, so that a kill never leaves half of it.
      fs.writeFileSync(`${file}.new`, `${make()}\n`, { mode: 0o600, flush: true })
      fs.renameSync(`${file}.new`, file)
    }
    return fs.readFileSync(file, 'utf8').trim()
  } catch (error) {
    throw new SetupError(`Cannot use ${file} (${error.code}). Check DATA_DIR.`)
  }
}
