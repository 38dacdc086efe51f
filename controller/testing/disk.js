import { folderInMemory } from '../storage/folder.js'

/** A folder in memory that can be slow or full. `changes` lists all that it was asked to write. */
export function createDisk(files = new Map()) {
  const folder = folderInMemory(files)
  const noSpace = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' })

  function commitWhenFull(changes, done) {
    // As on a real disk, an addition fills what is left of the file's last block.
    const torn = changes.filter(({ append }) => append).map(change => ({ ...change, text: change.text.slice(0, 30) }))
    folder.commit(torn, () => done(changes.map(() => noSpace)))
  }

  const disk = {
    ...folder,
    files,
    changes: [],
    isFull: false,
    delayMs: 0,

    commit(changes, done) {
      const commit = disk.isFull ? commitWhenFull : folder.commit
      disk.changes.push(...changes)
      if (disk.delayMs > 0) setTimeout(commit, disk.delayMs, changes, done)
      else commit(changes, done)
    },
  }
  return disk
}
