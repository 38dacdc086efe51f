import { NO_LINES, packLines } from './graphLines.js'
import { newHeader } from './header.js'
import { controllerKeys, runKeys } from './keys.js'
import { changeProgress, listEntry, loadList } from './load.js'

/** Over this many, the user is asked to let the oldest go. */
export const RUNS_KEPT = 50

/** Until they answer, new runs are recorded up to this many. */
export const MOST_RUNS = 200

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

/** Those that would have to go for the list to be back at its limit. `runs` and the result are oldest first. */
export const surplusOf = runs => runs.filter(run => run.endReason).slice(0, Math.max(0, runs.length - RUNS_KEPT))

/** Deletes those of them that have ended, and resolves to their ids. */
export async function deleteRuns(tx, controllerId, runIds) {
  const { runs, deleted } = await loadList(tx, controllerId)
  const ids = runs.filter(({ id, endReason }) => endReason && runIds.includes(id)).map(({ id }) => id)
  await changeList(tx, controllerId, () => ({
    runs: runs.filter(({ id }) => !ids.includes(id)),
    deleted: [...deleted, ...ids].slice(-MOST_RUNS),
  }))
  const prefixes = ids.map(id => runKeys(controllerId, id).all)
  for (const key of await tx.keys(controllerKeys(controllerId).all)) {
    if (prefixes.some(prefix => key.startsWith(prefix))) tx.drop(key)
  }
  return ids
}

/**
 * Adds a run at the end, or ahead of the first of `laterIds`. Resolves to `added`, or to why not: it is `stored` already,
 * it was `deleted`, or the list is `full`. It never deletes to make room.
 */
export async function beginRun(tx, controllerId, start, laterIds = []) {
  const { runs, deleted } = await loadList(tx, controllerId)
  if (deleted.includes(start.id)) return 'deleted'
  if (runs.some(({ id }) => id === start.id)) return 'stored'
  if (runs.length >= MOST_RUNS) return 'full'

  const header = newHeader(start)
  const keys = runKeys(controllerId, header.id)
  tx.put(keys.header, header)
  tx.put(keys.overview, packLines(NO_LINES))
  const later = runs.findIndex(({ id }) => laterIds.includes(id))
  const at = later === -1 ? runs.length : later
  await changeList(tx, controllerId, () => ({ runs: [...runs.slice(0, at), listEntry(header), ...runs.slice(at)] }))
  await openRun(tx, controllerId, header.id)
  return 'added'
}

/** Brings the list up to date with a run's header. */
export async function updateListEntry(tx, controllerId, header) {
  await changeList(tx, controllerId, ({ runs }) => ({
    runs: runs.map(run => (run.id === header.id ? listEntry(header) : run)),
  }))
  if (header.endReason) await closeRun(tx, controllerId, header.id)
  else await openRun(tx, controllerId, header.id)
}
