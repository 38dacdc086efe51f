import fs from 'node:fs'
import { open, readFile, rename, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

// Without O_CREAT, so that adding to a file that has been deleted fails.
const APPEND = fs.constants.O_WRONLY | fs.constants.O_APPEND

/**
 * A folder of text files that only their owner can read. Only `names` and `readAtStart` wait for the disk.
 *
 * `commit(changes, done)` makes each `{name, text, append}` durable in turn; a null `text` deletes the file. `done` gets
 * each change's error, or null.
 */
export function openFolder(folder) {
  fs.mkdirSync(folder, { recursive: true, mode: 0o700 })

  async function replace(file, text) {
    const draft = join(folder, 'draft')
    await writeFile(draft, text, { mode: 0o600, flush: true })
    await rename(draft, file)
    // The new name outlasts a power cut only once the folder is flushed too, which Windows cannot do.
    if (process.platform === 'win32') return
    const handle = await open(folder)
    await handle.sync().finally(() => handle.close())
  }

  async function attempt({ name, text, append }) {
    const file = join(folder, name)
    try {
      if (text === null) await rm(file, { force: true })
      else if (append) await writeFile(file, text, { flag: APPEND, flush: true })
      else await replace(file, text)
      return null
    } catch (error) {
      return error
    }
  }

  return {
    names: () => fs.readdirSync(folder),
    readAtStart: name => fs.readFileSync(join(folder, name), 'utf8'),

    /** A file that cannot be read gives no text. */
    read: (name, done) => readFile(join(folder, name), 'utf8').then(done, () => done('')),

    async commit(changes, done) {
      const errors = []
      for (const change of changes) errors.push(await attempt(change))
      done(errors)
    },
  }
}

/** The same over a Map of text, for a stand-in that keeps no files. It calls back at once. */
export function folderInMemory(files = new Map()) {
  function apply({ name, text, append }) {
    if (text === null) files.delete(name)
    else files.set(name, append ? files.get(name) + text : text)
    return null
  }

  return {
    names: () => [...files.keys()],
    readAtStart: name => files.get(name),
    read: (name, done) => done(files.get(name) ?? ''),
    commit: (changes, done) => done(changes.map(apply)),
  }
}
