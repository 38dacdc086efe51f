import { execFileSync } from 'node:child_process'
import { symlinkSync } from 'node:fs'
import path from 'node:path'
import { ROOT } from '../../scripts/run.js'

const RELEASE_COMMIT = 'f6c4c57'

/** Puts the source of release 1.0.0, unchanged, into an empty folder. It runs on this checkout's packages. */
export function unpackFirstRelease(folder) {
  const input = execFileSync('git', ['archive', RELEASE_COMMIT], { cwd: ROOT, maxBuffer: Infinity })
  execFileSync('tar', ['-x', '-C', folder], { input })
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'))
}
