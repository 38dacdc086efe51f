const REPEAT_PROBLEM_AFTER_MS = 30 * 60 * 1000

const FULL =
  'Storage is full, so new run data will be lost when the app closes. Export and delete old runs. Control still works.'
const DAMAGED = 'A stored record of a run was damaged and has been left out. The rest is intact.'
const UNREADABLE = 'Stored runs cannot be read or saved on this device just now. Control still works.'

function checksum(text) {
  let sum = 0
  for (let index = 0; index < text.length; index++) sum = (Math.imul(sum, 31) + text.charCodeAt(index)) >>> 0
  return sum.toString(36)
}

function serialize(value) {
  const json = JSON.stringify(value)
  return `${checksum(json)} ${json}`
}

/** Undefined for a record that is not as it was written. */
function deserialize(text) {
  if (typeof text !== 'string') return undefined
  const json = text.slice(text.indexOf(' ') + 1)
  return json !== '' && text.startsWith(`${checksum(json)} `) ? JSON.parse(json) : undefined
}

/**
 * Checked JSON records over `bulk`, in transactions that run one at a time. A damaged record is reported, dropped and
 * read as missing. What a full disk refuses stays in memory, is read from there, and goes with each later write.
 */
export function createTransactions({ bulk, onProblem }) {
  const reportedAt = new Map()
  let unsaved = new Map()
  let queue = Promise.resolve()

  function report(problem) {
    if (Math.abs(Date.now() - reportedAt.get(problem)) < REPEAT_PROBLEM_AFTER_MS) return
    reportedAt.set(problem, Date.now())
    onProblem(problem)
  }

  function createTx(reader, writes) {
    async function getMany(keys) {
      const stored = await reader.get(keys)
      return keys.map((key, index) => {
        const layer = [writes, unsaved].find(candidate => candidate.has(key))
        const text = layer ? layer.get(key) : stored[index]
        if (text === null || text === undefined) return undefined
        const value = deserialize(text)
        if (value === undefined) {
          writes.set(key, null)
          report(DAMAGED)
        }
        return value
      })
    }
    return {
      getMany,
      get: async key => (await getMany([key]))[0],
      async keys(prefix) {
        const held = new Map([...unsaved, ...writes])
        const all = new Set([...(await reader.keys(prefix)), ...held.keys()])
        return [...all].filter(key => key.startsWith(prefix) && held.get(key) !== null)
      },
      put: (key, value) => writes.set(key, serialize(value)),
      drop: key => writes.set(key, null),
    }
  }

  async function keepInMemory(refused, writes) {
    unsaved = refused
    // Deleting is how room is made, so it must not fail along with the writes.
    const drops = [...writes].filter(([, text]) => text === null)
    if (drops.length > 0) await bulk.transact(async () => drops).catch(() => {})
    report(FULL)
  }

  async function run(work) {
    const writes = new Map()
    let result, attempted
    try {
      await bulk.transact(async reader => {
        result = await work(createTx(reader, writes))
        if (writes.size > 0) attempted = new Map([...unsaved, ...writes])
        return [...(attempted ?? [])]
      })
      if (attempted) unsaved = new Map()
    } catch (cause) {
      if (!attempted) {
        report(UNREADABLE)
        throw new Error(UNREADABLE, { cause })
      }
      await keepInMemory(attempted, writes)
    }
    return result
  }

  /** Resolves to what `work(tx)` returns. It rejects, having reported it, only when storage cannot be read. */
  return function transact(work) {
    const result = queue.then(() => run(work))
    queue = result.catch(() => {})
    return result
  }
}
