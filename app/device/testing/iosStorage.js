const LONGEST_INLINE = 1024
const MANIFEST = 'manifest.json'

/** A disk that counts what is written to it, and fails once `writesLeft` have been made. */
export const createDisk = () => ({ files: new Map(), written: 0, writesLeft: Infinity })

/** AsyncStorage as its RNCAsyncStorage.mm lays it out on a `disk`, from one start of the app. */
export function openIosStorage(disk) {
  // Null stands for a value in a file of its own.
  const manifest = new Map(JSON.parse(disk.files.get(MANIFEST) ?? '[]'))

  function write(name, text) {
    if (disk.writesLeft-- <= 0) throw new Error('The write did not happen')
    disk.written += text.length
    disk.files.set(name, text)
  }

  function changing(work) {
    const before = JSON.stringify([...manifest])
    work()
    const after = JSON.stringify([...manifest])
    if (after !== before) write(MANIFEST, after)
  }

  function set([key, text]) {
    const isInline = text.length <= LONGEST_INLINE
    if (!isInline) write(key, text)
    manifest.set(key, isInline ? text : null)
  }

  function remove(key) {
    disk.files.delete(key)
    manifest.delete(key)
  }

  const get = key => (manifest.has(key) ? (manifest.get(key) ?? disk.files.get(key) ?? null) : null)

  return {
    getItem: async key => get(key),
    setItem: async (key, text) => changing(() => set([key, text])),
    multiGet: async keys => keys.map(key => [key, get(key)]),
    multiSet: async pairs => changing(() => pairs.forEach(set)),
    multiRemove: async keys => changing(() => keys.forEach(remove)),
  }
}
