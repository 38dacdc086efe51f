import { FEATURES } from '../../../../protocol/status.js'
import { OFFLINE_AFTER_MS } from '../../../../protocol/timing.js'
import { createCatchUpScheduler } from '../catchUp/scheduler.js'
import { firstMissing } from '../storing/coverage.js'
import { believedDate } from '../storing/headerChanges.js'
import { loadHeader } from '../storing/load.js'
import { beginRun, initProgress } from '../storing/runList.js'
import { createWriter } from '../storing/writer.js'
import { createEventRecorder } from './eventRecorder.js'
import { createRunTracker } from './runTracker.js'
import { claimUnnamedRun } from './unnamedRuns.js'

/**
 * Records one controller's messages as runs; its statuses must be in the full form. `onUnnamedRun` gets the run time
 * and program of a run for which the controller reports neither.
 */
export function createRecorder({
  controllerId,
  transact,
  newId,
  requestHistory,
  onUnnamedRun,
  onSaved,
  onListChanged,
  onPresentRun,
}) {
  let tracker = null
  let hasClosedStaleRuns = false
  let lastHeardAt
  let queue = Promise.resolve()
  let closed = false

  const presentRun = () => tracker?.run ?? null
  const presentId = () => tracker?.run.id ?? null

  const writer = createWriter({
    controllerId,
    transact,
    onSaved(saved, changes) {
      onSaved(saved, changes)
      catchUp.onSaved(saved.after.id, firstMissing(saved.after) !== null)
    },
  })
  const eventRecorder = createEventRecorder({ writer, presentRun })
  const catchUp = createCatchUpScheduler({ controllerId, transact, writer, requestHistory, presentId, onListChanged })

  async function findNamedRun({ mode, run }, now) {
    const header = await transact(async tx => {
      // The run time says nothing of when a run that has ended began.
      const startedAt =
        believedDate(run.startedAt, now) ?? (run.endReason ? null : now - Math.round(run.elapsedS * 1000))
      await beginRun(tx, controllerId, { id: run.id, mode: run.startMode ?? mode, startedAt, foundAt: now })
      return loadHeader(tx, controllerId, run.id)
    })
    return { id: run.id, mode, state: header?.place?.state }
  }

  async function findUnnamedRun(status, now) {
    const start = eventRecorder.takeSentStart(status.mode, now) ?? { runId: newId() }
    const known = await transact(tx => claimUnnamedRun(tx, controllerId, status, now, start.runId))
    if (!known || known.endReason) return known
    writer.add(known.id, { program: start.program })
    return { ...known, program: known.program ?? start.program }
  }

  function findRun(status, now) {
    if (!status.run) return null
    return status.run.id === null ? findUnnamedRun(status, now) : findNamedRun(status, now)
  }

  /** A run has left the status with no end shown. The log tells how it ended, or else what was heard before it went. */
  function closeLostRun({ id, alarm, stopped }, keepsLog) {
    if (keepsLog) catchUp.mayHaveMissedRuns()
    else if (alarm) writer.add(id, { ...alarm, endReason: 'emergency' })
    else if (stopped) writer.add(id, { endReason: 'user_stop' })
    else writer.add(id, { endReason: 'connection_lost', missed: true })
  }

  /** The present run, or at first those that were going on when the app last closed. */
  async function openRuns() {
    if (hasClosedStaleRuns) return tracker && !tracker.run.endReason ? [tracker.run] : []
    const { openIds } = await transact(tx => initProgress(tx, controllerId))
    return openIds.map(id => ({ id }))
  }

  async function switchRun(status, now, keepsLog) {
    await writer.flush()
    const open = await openRuns()
    const known = await findRun(status, now)
    for (const run of open) if (run.id !== known?.id) closeLostRun(run, keepsLog)
    hasClosedStaleRuns = true
    tracker = known && createRunTracker(known)
    onPresentRun(presentId())
  }

  async function recordStatus(status, now) {
    const keepsLog = status.features.includes(FEATURES.history)
    if (Math.abs(now - lastHeardAt) > OFFLINE_AFTER_MS) catchUp.mayHaveMissedRuns()
    lastHeardAt = now

    // One unreadable `run` from a controller that names its runs says nothing about them.
    if (tracker?.isNamed && status.run?.id === null) return

    const isSameRun = tracker ? tracker.isSameRun(status, now) : status.run === null
    if (!isSameRun || !hasClosedStaleRuns) await switchRun(status, now, keepsLog)

    const change = tracker?.changeFrom(status, now)
    if (change) writer.add(presentId(), change)
    if (tracker && !tracker.isNamed) {
      const { mode, atS, program } = tracker.run
      onUnnamedRun?.({ mode, elapsedS: atS, program })
    }
    eventRecorder.afterStatus(now)
    catchUp.onStatus(keepsLog)
  }

  function recordConnection(detail) {
    eventRecorder.connection(detail)
    catchUp.mayHaveMissedRuns()
  }

  /** Messages are recorded in order. One fails only with storage, which has reported it; the next status tries again. */
  function enqueue(record, message) {
    const now = Date.now()
    if (!closed) queue = queue.then(() => record(message, now)).catch(() => {})
  }

  const flush = () => queue.then(eventRecorder.flush).then(writer.flush)

  return {
    status: status => enqueue(recordStatus, status),
    event: event => enqueue(eventRecorder.event, event),
    alarm: alarm => enqueue(eventRecorder.alarm, alarm),
    command: command => enqueue(eventRecorder.command, command),
    connection: detail => enqueue(recordConnection, detail),
    flush,
    close() {
      closed = true
      catchUp.close()
      return flush()
    },
  }
}
