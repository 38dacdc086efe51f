import mitt from 'mitt'

const FORMAT_VERSION = 1

/**
 * Small records of one kind, each under its own key so that damage, or a write from another tab, touches only that
 * one. Reads come from memory, so control goes on when the disk is full.
 */
export function createRecordStore({ storage, kind, schema, onProblem }) {
  const prefix = `${kind}/`
  const records = new Map()
  const changes = mitt()

  async function read(key) {
    const id = key.slice(prefix.length)
    try {
      const text = await storage.getItem(key)
      if (text === null) records.delete(id)
      else {
        const { version, value } = JSON.parse(text)
        if (version > FORMAT_VERSION) return onProblem(`A stored ${kind} record needs a newer version of this app.`)
        records.set(id, schema.parse(value))
      }
    } catch {
      return onProblem(`A stored ${kind} record is damaged and was skipped.`)
    }
    return changes.emit('change', id)
  }

  /** Resolves to whether the change reached the disk. */
  async function persist(id, write) {
    changes.emit('change', id)
    try {
      await write(prefix + id)
      return true
    } catch {
      onProblem('This device’s storage is full or failing, so changes are not being saved. Control still works.')
      return false
    }
  }

  function put(id, value) {
    records.set(id, value)
    return persist(id, key => storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value })))
  }

  return {
    /** Reads those of the storage's `keys` that are of this kind: at start-up, and when another tab has written. */
    load: keys => Promise.all(keys.filter(key => key.startsWith(prefix)).map(read)),
    get: id => records.get(id),
    all: () => [...records.values()],
    put,
    update: (id, change) => put(id, { ...records.get(id), ...change }),
    remove(id) {
      records.delete(id)
      return persist(id, key => storage.removeItem(key))
    },
    subscribe(listener) {
      changes.on('change', listener)
      return () => changes.off('change', listener)
    },
  }
}
