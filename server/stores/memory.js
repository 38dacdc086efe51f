import { createCounters } from './counters.js'

/** The smallest store, for running the routing rules with no disk. It also shows what the rules ask of any store. */
export function createMemoryStore() {
  const records = new Map()
  const listeners = []
  const read = id => records.get(id) ?? null

  return {
    /** The ID's record or null. */
    read: async id => read(id),

    /** Writes `next` only if the record is still `expected`, and says whether it did. */
    async replace(id, expected, next) {
      if (read(id) !== expected) return false
      records.set(id, next)
      for (const listener of listeners) listener(id)
      return true
    },

    /** The wait in ms until every `{name, burst, everyMs}` has room for one. With no wait, charges each 0 or 1. */
    spend: createCounters(),

    /** Hears of records that others changed or released: with the ID, or with none if it could be any. */
    onChange: listener => listeners.push(listener),
  }
}
