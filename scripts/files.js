import { createHash } from 'node:crypto'
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'

/** Every file at or under a path, in a fixed order. */
export function filesUnder(entry) {
  if (!statSync(entry).isDirectory()) return [entry]
  return readdirSync(entry)
    .sort()
    .flatMap(name => filesUnder(path.join(entry, name)))
}

export function digestOf(parts) {
  const hash = createHash('sha256')
  for (const part of parts) hash.update(part).update('\0')
  return hash.digest('hex')
}

export const holds = (file, text) => existsSync(file) && readFileSync(file, 'utf8') === text

export const remove = entry => rmSync(entry, { recursive: true, force: true })

/** Lends `work` an empty folder, and removes it afterwards. */
export async function inTemporaryFolder(work, parent = os.tmpdir()) {
  const folder = mkdtempSync(path.join(parent, '.distillation-'))
  try {
    return await work(folder)
  } finally {
    remove(folder)
  }
}
