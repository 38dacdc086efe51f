import { FEATURES } from '../../../protocol/status.js'
import { OFFLINE_AFTER_MS } from '../../../protocol/timing.js'
import { firstMissing } from './coverage.js'
import { createFollower } from './follower.js'
import { createJournal } from './journal.js'
import { loadHead } from './load.js'
import { createLogReader } from './logReader.js'
import { beginRun, openRecords } from './runList.js'
import { claimUnnamedRun } from './unnamedRuns.js'
import { createWriter } from './writer.js'

/** Records one controller's messages as runs. `tell` passes on what has changed. */
export function createRecorder({ controllerId, transact, newId, requestHistory, tell }) {
  let follower = null
  let leftOpenIds, lastHeardAt
  let queue = Promise.resolve()
  let closed = false

  const presentRun = () => follower?.run ?? null
  const presentId = () => follower?.run.id ?? null

  const writer = createWriter({
    controllerId,
    transact,
    onSaved(saved, changes) {
      tell.saved(saved, changes)
      log.saved(saved.after.id, firstMissing(saved.after) !== null)
    },
  })
  const journal = createJournal({ writer, presentRun })
  const log = createLogReader({ controllerId, transact, writer, requestHistory, presentId, onListChanged: tell.listed })

  async function findRun(status, now) {
    if (status.run === null) return null
    if (status.run) {
      const { id, elapsedS } = status.run
      const start = { id, mode: status.mode, startedAt: now - Math.round(elapsedS * 1000) }
      const head = await transact(async tx => {
        await beginRun(tx, controllerId, start)
        return loadHead(tx, controllerId, id)
      })
      return { id, mode: status.mode, state: head?.place?.state }
    }
    if (status.state === 'idle') return null
    const asked = journal.startAsked(status.mode, now) ?? { runId: newId() }
    const known = await transact(tx => claimUnnamedRun(tx, controllerId, status, now, asked.runId))
    if (known && !known.endReason) writer.add(known.id, { program: asked.program })
    return known
  }

  /** A run has left the status with no end shown. The log tells how it ended, or else what was heard before it went. */
  function lose({ id, alarm, stopped }, keepsLog) {
    if (keepsLog) return log.mayHaveMissedRuns()
    const heard = (alarm && 'emergency') || (stopped && 'user_stop')
    writer.add(id, { ...alarm, endReason: heard || 'connection_lost', missed: !heard })
  }

  async function changeRun(status, now, keepsLog) {
    await writer.flush()
    leftOpenIds ??= (await transact(tx => openRecords(tx, controllerId))).openIds
    const known = await findRun(status, now)
    const previous = presentRun()
    const open = [...leftOpenIds.map(id => ({ id })), ...(previous && !previous.endReason ? [previous] : [])]
    for (const run of open.filter(({ id }) => id !== known?.id)) lose(run, keepsLog)
    leftOpenIds = []
    follower = known && createFollower(known, change => writer.add(known.id, change))
    tell.present(presentId())
  }

  async function takeStatus(status, settings, now) {
    const keepsLog = Boolean(status.features?.includes(FEATURES.history))
    if (Math.abs(now - lastHeardAt) > OFFLINE_AFTER_MS) log.mayHaveMissedRuns()
    lastHeardAt = now
    // One unreadable `run` from a controller that names its runs says nothing about them.
    if (status.run === undefined && status.state !== 'idle' && follower && !follower.run.clock) return
    const showsNoRun = status.run === null || (status.run === undefined && status.state === 'idle')
    const unchanged = follower ? follower.shows(status, now) : showsNoRun && leftOpenIds
    if (!unchanged) await changeRun(status, now, keepsLog)
    follower?.take(status, settings, now)
    journal.afterStatus(now)
    log.heard(keepsLog)
  }

  function takeConnection(detail) {
    journal.connection(detail)
    log.mayHaveMissedRuns()
  }

  // A message fails only with storage, which has reported it; the next status tries again.
  const inOrder =
    take =>
    (...parts) => {
      const now = Date.now()
      if (!closed) queue = queue.then(() => take(...parts, now)).catch(() => {})
    }

  const flush = () => queue.then(journal.settleAll).then(writer.flush)

  return {
    status: inOrder(takeStatus),
    event: inOrder(journal.event),
    alarm: inOrder(journal.alarm),
    command: inOrder(journal.command),
    connection: inOrder(takeConnection),
    flush,
    close() {
      closed = true
      log.close()
      return flush()
    },
  }
}
