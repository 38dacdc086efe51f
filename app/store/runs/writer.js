import debounce from 'lodash.debounce'
import { saveRun } from './saveRun.js'

const WRITE_EVERY_MS = 300

// A day of statuses, should storage stay unreadable.
const MOST_WAITING = 20000

/** Gathers changes to a controller's runs, and saves them a few times a second however fast they come. */
export function createWriter({ controllerId, transact, onSaved }) {
  let waiting = new Map()
  let writing = Promise.resolve()

  async function save(runId, changes) {
    try {
      const saved = await transact(tx => saveRun(tx, controllerId, runId, changes))
      if (saved) onSaved(saved, changes)
    } catch {
      waiting.set(runId, [...changes, ...(waiting.get(runId) ?? [])].slice(0, MOST_WAITING))
    }
  }

  function flush() {
    flushSoon.cancel()
    writing = writing.then(async () => {
      const batch = waiting
      waiting = new Map()
      for (const [runId, changes] of batch) await save(runId, changes)
    })
    return writing
  }

  const flushSoon = debounce(flush, WRITE_EVERY_MS, { maxWait: WRITE_EVERY_MS })

  function add(runId, change) {
    if (!waiting.has(runId)) waiting.set(runId, [])
    waiting.get(runId).push(change)
    flushSoon()
  }

  return { add, flush }
}
