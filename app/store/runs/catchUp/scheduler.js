import { createBackfill } from './backfill.js'

// The pause lets the events that a status counts arrive by themselves, and paces a stand-in that outruns its statuses.
const PAUSE_MS = 500
const FIRST_RETRY_MS = 4000
const LONGEST_RETRY_MS = 60000

/** Decides when to read the controller's log: one request at a time, and only while something may be missing. */
export function createCatchUpScheduler({ requestHistory, ...parts }) {
  const incomplete = new Set()
  let listDue = true
  let hasLog = false
  let closed = false
  let busy = false
  let retryMs = 0
  let timer

  async function request(args) {
    const answer = closed ? null : await requestHistory(args)
    if (!answer || closed) throw new Error('The log could not be read')
    return answer
  }

  const { fillAll, fillRun } = createBackfill({ ...parts, request })

  async function read() {
    const wantsList = listDue
    const runIds = [...incomplete]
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
    const isNeeded = listDue || incomplete.size > 0
    const isUnderWay = busy || timer !== undefined
    if (!hasLog || closed || !isNeeded || isUnderWay) return
    timer = setTimeout(read, Math.max(PAUSE_MS, retryMs))
  }

  function cancel() {
    clearTimeout(timer)
    timer = undefined
  }

  return {
    /** With each status, which says whether the controller keeps a log. */
    onStatus(keepsLog) {
      hasLog = keepsLog
      schedule()
    },
    onSaved(runId, lacksSomething) {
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
