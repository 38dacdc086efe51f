import storage from './storage'

const reader = {
  async get(keys) {
    const found = new Map(keys.length > 0 ? await storage.multiGet(keys) : [])
    return keys.map(key => found.get(key) ?? undefined)
  },
  keys: async prefix => (await storage.getAllKeys()).filter(key => key.startsWith(prefix)),
}

/**
 * The store for runs. `work` reads through its argument and resolves to `[key, text]` pairs to write, null deleting.
 * A phone has one copy of the app, which runs one transaction at a time, so nothing more isolates them.
 */
export default {
  async transact(work) {
    const writes = await work(reader)
    const removed = writes.filter(([, text]) => text === null).map(([key]) => key)
    const written = writes.filter(([, text]) => text !== null)
    if (written.length > 0) await storage.multiSet(written)
    if (removed.length > 0) await storage.multiRemove(removed)
  },
}
