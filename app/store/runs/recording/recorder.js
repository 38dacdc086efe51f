import { FEATURES } from '../../../../protocol/status.js'
import { OFFLINE_AFTER_MS } from '../../../../protocol/timing.js'
import { createCatchUpScheduler } from '../catchUp/scheduler.js'
import { firstMissing } from '../storing/coverage.js'
import { changeProgress, isEmpty } from '../storing/load.js'
import { beginRun, initProgress, MOST_RUNS } from '../storing/runList.js'
import { createWriter, LONGEST_WAIT_S } from '../storing/writer.js'
import { createEventRecorder } from './eventRecorder.js'
import { claimNamedRun } from './namedRuns.js'
import { createRunTracker } from './runTracker.js'
import { claimUnnamedRun } from './unnamedRuns.js'

const CLEARED = 'This device’s stored runs were cleared. Recording goes on'
const REFILLED = `${CLEARED}, and what the controller still has is being read again.`
const NOT_REFILLED = `${CLEARED}, but this controller keeps no log to read them from.`
const FULL = `A controller has ${MOST_RUNS} stored runs, so new ones are not recorded. Delete some under Data. Control still works.`

/**
 * Records one controller's messages as runs; its statuses must be in the full form. `onUnnamedRun` gets the run time
 * and program of a run for which the controller reports neither.
 */
export function createRecorder({
  controllerId,
  transact,
  newId,
  onProblem,
  requestHistory,
  isWatched,
  onUnnamedRun,
  onSaved,
  onListChanged,
  onPresentRun,
}) {
  let tracker = null
  let hasClosedStaleRuns = false
  let keepsLog = false
  let isFull = false
  let lastHeardAt
  let lastPlace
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
    onMissing: (runId, changes) => runId === presentId() && enqueue(() => storeAgain(runId, changes)),
  })
  const eventRecorder = createEventRecorder({ writer, presentRun })
  const catchUp = createCatchUpScheduler({
    controllerId,
    transact,
    writer,
    requestHistory,
    presentId,
    onListChanged,
    onFull,
  })

  function onFull() {
    if (!isFull) onProblem(FULL)
    isFull = true
  }

  /** A browser lets its user, or itself, empty the store under an open page. */
  async function recoverIfCleared() {
    const wasCleared = await transact(async tx => {
      if (!(await isEmpty(tx, controllerId))) return false
      await initProgress(tx, controllerId)
      return changeProgress(tx, controllerId, () => ({ settledId: null, clearedAt: Date.now() }))
    })
    if (!wasCleared) return
    onProblem(keepsLog ? REFILLED : NOT_REFILLED)
    onListChanged()
    catchUp.mayHaveMissedRuns()
  }

  /** The present run is not in the store: it was deleted or cleared away, or there was no room for it. */
  async function storeAgain(runId, changes) {
    await recoverIfCleared()
    if (runId !== presentId()) return
    const { mode, startedAt, program, atS, endReason } = tracker.run
    const outcome = await transact(async tx => {
      const begun = await beginRun(tx, controllerId, { id: runId, mode, startedAt, foundAt: Date.now() })
      if (begun === 'added' && !tracker.isNamed) await changeProgress(tx, controllerId, () => ({ lastId: runId }))
      return begun
    })
    if (outcome === 'full') onFull()
    if (outcome === 'full' || outcome === 'deleted') return
    for (const change of [...changes, { program, elapsedS: atS, endReason, restored: true }]) writer.add(runId, change)
    onListChanged()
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
    if (status.run.id === null) return findUnnamedRun(status, now)
    return transact(tx => claimNamedRun(tx, controllerId, status, now))
  }

  /** A run has left the status with no end shown. The log tells how it ended, or else what was heard before it went. */
  function closeLostRun({ id, alarm, stopped }) {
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

  async function switchRun(status, now) {
    await writer.flush()
    if (hasClosedStaleRuns) await recoverIfCleared()
    const open = await openRuns()
    const known = await findRun(status, now)
    for (const run of open) if (run.id !== known?.id) closeLostRun(run)
    // No status will count the last events of a run that has been cleared.
    if (tracker?.run.endReason) catchUp.mayHaveMissedRuns()
    hasClosedStaleRuns = true
    tracker = known && createRunTracker(known)
    onPresentRun(presentId())
  }

  /** Plain readings are written together, unless a graph shows them or no log could replace them after a crash. */
  function canWait({ state, run }) {
    const place = run && [run.id, state, run.eventCount, Math.floor(run.elapsedS / LONGEST_WAIT_S)].join()
    const isPlain = place === lastPlace && !run?.endReason
    lastPlace = place
    return isPlain && keepsLog && !isWatched()
  }

  async function recordStatus(status, now) {
    keepsLog = status.features.includes(FEATURES.history)
    if (Math.abs(now - lastHeardAt) > OFFLINE_AFTER_MS) catchUp.mayHaveMissedRuns()
    lastHeardAt = now

    // One unreadable `run` from a controller that names its runs says nothing about them.
    if (tracker?.isNamed && status.run?.id === null) return

    const isSameRun = tracker ? tracker.isSameRun(status, now) : status.run === null
    if (!isSameRun || !hasClosedStaleRuns) await switchRun(status, now)

    const timing = { canWait: canWait(status) }
    for (const change of tracker?.changesFrom(status, now) ?? []) writer.add(presentId(), change, timing)
    if (tracker && !tracker.isNamed) {
      const { mode, atS, program } = tracker.run
      onUnnamedRun?.({ mode, elapsedS: atS, program })
    }
    eventRecorder.afterStatus(status, now)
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
    roomMade() {
      if (isFull) catchUp.mayHaveMissedRuns()
      isFull = false
    },
    flush,
    close() {
      closed = true
      catchUp.close()
      return flush()
    },
  }
}
