import { execFileSync, spawnSync } from 'node:child_process'
import { symlinkSync } from 'node:fs'
import path from 'node:path'
import { ROOT } from '../../scripts/run.js'

const RELEASE_COMMIT = 'f6c4c57'

/** False, or why a test that runs that release is skipped. */
export const lacksFirstRelease =
  spawnSync('git', ['cat-file', '-e', RELEASE_COMMIT], { cwd: ROOT }).status !== 0 &&
  'release 1.0.0 is not in the git history of this copy'

/** Puts the source of release 1.0.0, unchanged, into an empty folder. It runs on this checkout's packages. */
export function unpackFirstRelease(folder) {
  const input = execFileSync('git', ['archive', RELEASE_COMMIT], { cwd: ROOT, maxBuffer: Infinity })
  execFileSync('tar', ['-x', '-C', folder], { input })
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'))
}
