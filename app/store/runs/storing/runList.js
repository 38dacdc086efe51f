import { NO_LINES, packLines } from './graphLines.js'
import { newHeader } from './header.js'
import { controllerKeys, runKeys } from './keys.js'
import { changeProgress, listEntry, loadList } from './load.js'

export const RUNS_KEPT = 50

// Far more than a controller's log holds.
const DELETIONS_REMEMBERED = 100

async function changeList(tx, controllerId, change) {
  const list = await loadList(tx, controllerId)
  const changed = { ...list, ...change(list) }
  tx.put(controllerKeys(controllerId).list, changed)
  return changed
}

const openRun = (tx, controllerId, runId) =>
  changeProgress(tx, controllerId, ({ openIds }) => ({ openIds: [...new Set([...openIds, runId])] }))

const closeRun = (tx, controllerId, runId) =>
  changeProgress(tx, controllerId, ({ openIds }) => ({ openIds: openIds.filter(id => id !== runId) }))

/** Resolves to the controller's progress. The first time it writes that, and an empty list, so neither looks lost. */
export async function initProgress(tx, controllerId) {
  const stored = await tx.get(controllerKeys(controllerId).progress)
  if (stored) return stored
  const { runs } = await changeList(tx, controllerId, () => ({}))
  return changeProgress(tx, controllerId, () => ({ openIds: runs.filter(run => !run.endReason).map(({ id }) => id) }))
}

/** The run that the limit will take next, once there are that many. */
export const nextToDelete = runs => (runs.length >= RUNS_KEPT ? runs.find(run => run.endReason) : undefined)

export const markWarned = (tx, controllerId, runId) => changeList(tx, controllerId, () => ({ warned: runId }))

export async function deleteRun(tx, controllerId, runId) {
  await changeList(tx, controllerId, ({ runs, deleted }) => ({
    runs: runs.filter(({ id }) => id !== runId),
    deleted: [...deleted, runId].slice(-DELETIONS_REMEMBERED),
  }))
  await closeRun(tx, controllerId, runId)
  for (const key of await tx.keys(runKeys(controllerId, runId).all)) tx.drop(key)
}

/**
 * Adds a run unless it is stored already or was deleted. It goes last, or ahead of the first of `laterIds`. Over the
 * limit the oldest run goes, but only if the user has seen the warning about it.
 */
export async function beginRun(tx, controllerId, start, laterIds = []) {
  const { runs, deleted, warned } = await loadList(tx, controllerId)
  if (deleted.includes(start.id) || runs.some(({ id }) => id === start.id)) return

  const header = newHeader(start)
  const keys = runKeys(controllerId, header.id)
  tx.put(keys.header, header)
  tx.put(keys.overview, packLines(NO_LINES))
  const later = runs.findIndex(({ id }) => laterIds.includes(id))
  const at = later === -1 ? runs.length : later
  await changeList(tx, controllerId, () => ({ runs: [...runs.slice(0, at), listEntry(header), ...runs.slice(at)] }))
  await openRun(tx, controllerId, header.id)
  if (nextToDelete(runs)?.id === warned) await deleteRun(tx, controllerId, warned)
}

/** Brings the list up to date with a run's header. */
export async function updateListEntry(tx, controllerId, header) {
  await changeList(tx, controllerId, ({ runs }) => ({
    runs: runs.map(run => (run.id === header.id ? listEntry(header) : run)),
  }))
  if (header.endReason) await closeRun(tx, controllerId, header.id)
  else await openRun(tx, controllerId, header.id)
}
