import { createCounters } from './counters.js'

/** The smallest store, for running the routing rules with no disk. It also shows what the rules ask of any store. */
export function createMemoryStore() {
  const records = new Map()
  const listeners = []
  const read = id => records.get(id) ?? null
  const changed = id => listeners.forEach(listener => listener(id))

  return {
    /** The ID's record or null. A store that may have lost records puts back the optional second argument. */
    read: async id => read(id),

    /** Writes `next` only if the record is still `expected`, and says whether it did. */
    async replace(id, expected, next) {
      if (read(id) !== expected) return false
      records.set(id, next)
      changed(id)
      return true
    },

    /** Deletes the record, and says whether there was one. */
    async release(id) {
      const existed = records.delete(id)
      changed(id)
      return existed
    },

    /** The wait in ms until every `{name, burst, everyMs}` has room for one. With no wait, charges each 0 or 1. */
    spend: createCounters(),

    /** Hears of records that others changed or released: with the ID, or with none if it could be any. */
    onChange: listener => listeners.push(listener),

    /** True while a missing record is no proof of a release. */
    mayBeMissingRecords: () => false,
  }
}
