import path from 'node:path'
import envPaths from 'env-paths'

/** DATA_DIR, or else the user's own data folder, which outlives an update and is the same from any working folder. */
export function dataDir() {
  return path.resolve(process.env.DATA_DIR || envPaths('distillation-controller', { suffix: '' }).data)
}
