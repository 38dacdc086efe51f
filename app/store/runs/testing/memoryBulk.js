/** A `bulk` over a Map, for tests and benchmarks. It counts the characters moved, and can be full or broken. */
export function createMemoryBulk(records = new Map()) {
  let queue = Promise.resolve()
  const bulk = { records, moved: 0, read: [], full: false, broken: false }

  const reader = {
    async get(keys) {
      if (bulk.broken) throw new Error('The database is closed')
      bulk.read.push(...keys)
      const texts = keys.map(key => records.get(key))
      bulk.moved += texts.join('').length
      return texts
    },
    keys: async prefix => [...records.keys()].filter(key => key.startsWith(prefix)),
  }

  async function run(work) {
    const writes = await work(reader)
    if (bulk.full && writes.some(([, text]) => text !== null)) throw new Error('QuotaExceededError')
    for (const [key, text] of writes) {
      if (text === null) records.delete(key)
      else records.set(key, text)
      bulk.moved += text?.length ?? 0
    }
  }

  bulk.transact = work => {
    const result = queue.then(() => run(work))
    queue = result.catch(() => {})
    return result
  }
  return bulk
}
