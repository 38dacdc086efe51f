import { createCatchUp } from './catchUp.js'

// The pause lets the events that a status counts arrive by themselves, and paces a stand-in that outruns its statuses.
const PAUSE_MS = 500
const FIRST_RETRY_MS = 4000
const LONGEST_RETRY_MS = 60000

/** Decides when to read the controller's log: one request at a time, and only while something may be missing. */
export function createLogReader({ requestHistory, ...parts }) {
  const incomplete = new Set()
  let listDue = true
  let [offered, closed, busy] = [false, false, false]
  let retryMs = 0
  let timer

  async function ask(args) {
    const answer = closed ? null : await requestHistory(args)
    if (!answer || closed) throw new Error('The log could not be read')
    return answer
  }

  const { fillAll, fillRun } = createCatchUp({ ...parts, ask })

  async function read() {
    const [wantsList, runIds] = [listDue, [...incomplete]]
    timer = undefined
    busy = true
    listDue = false
    incomplete.clear()
    try {
      if (wantsList) await fillAll()
      for (const runId of runIds) await fillRun(runId)
      retryMs = 0
    } catch {
      // The list shows whatever is still missing, and the next status brings the next try.
      listDue = true
      retryMs = Math.min(LONGEST_RETRY_MS, Math.max(FIRST_RETRY_MS, 2 * retryMs))
    }
    busy = false
    if (retryMs === 0) schedule()
  }

  function schedule() {
    if (!offered || closed || busy || timer !== undefined || !(listDue || incomplete.size > 0)) return
    timer = setTimeout(read, Math.max(PAUSE_MS, retryMs))
  }

  function cancel() {
    clearTimeout(timer)
    timer = undefined
  }

  return {
    /** With each status, which says whether the controller keeps a log. */
    heard(keepsLog) {
      offered = keepsLog
      schedule()
    },
    saved(runId, lacksSomething) {
      if (!lacksSomething) return incomplete.delete(runId)
      incomplete.add(runId)
      if (retryMs === 0) schedule()
    },
    /** Whole runs may have passed unseen. The next status starts the reading. */
    mayHaveMissedRuns() {
      listDue = true
      retryMs = 0
      cancel()
    },
    close() {
      closed = true
      cancel()
    },
  }
}
