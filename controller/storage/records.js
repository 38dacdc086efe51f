const VERSION = 1

/** Versioned records in `storage`, a Map of text. A write that fails is reported, and control goes on. */
export function createRecords(storage, log) {
  const mustWrite = (name, data) => storage.set(name, JSON.stringify({ version: VERSION, data }))
  let failing = false

  function attempt(write) {
    try {
      write()
      failing = false
    } catch (error) {
      if (!failing) log(`Cannot save, so a restart will lose what happens from here on: ${error.message}`)
      failing = true
    }
  }

  return {
    /** Undefined for a record that was never written. */
    read(name) {
      const text = storage.get(name)
      if (text === undefined) return undefined
      try {
        const { version, data } = JSON.parse(text)
        if (version !== VERSION) throw new Error(`its format is version ${version}, not ${VERSION}`)
        return data
      } catch (cause) {
        throw new Error(`The saved ${name}.json cannot be read: ${cause.message}`, { cause })
      }
    },

    /** Throws where `write` would carry on. */
    mustWrite,
    write: (name, data) => attempt(() => mustWrite(name, data)),
    erase: name => attempt(() => storage.delete(name)),
  }
}
