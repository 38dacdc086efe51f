import debounce from 'lodash.debounce'
import mitt from 'mitt'
import { createQueries } from './reading/queries.js'
import { createRecorder } from './recording/recorder.js'
import { runOf } from './storing/header.js'
import { controllerKeys } from './storing/keys.js'
import { loadHeader, loadList } from './storing/load.js'
import { deleteRuns } from './storing/runList.js'
import { createTransactions } from './storing/transactions.js'
import { saveRun } from './storing/writer.js'

const EMIT_EVERY_MS = 250

/** Every controller's stored runs. `bulk` is the device's store, and `onProblem` gets its troubles in plain words. */
export function createArchive({ bulk, newId, onProblem }) {
  const transact = createTransactions({ bulk, onProblem })
  const emitter = mitt()
  const recorders = new Map()
  const presentIds = new Map()
  const emittedEnds = new Set()
  const changedRuns = new Map()
  const watchers = new Set()

  /** The run that the controller's last status showed, or null. */
  const presentRunId = controllerId => presentIds.get(controllerId) ?? null

  const subscribeTo = topic => listener => {
    emitter.on(topic, listener)
    return () => emitter.off(topic, listener)
  }

  const emitChangedRuns = debounce(
    () => {
      const runs = [...changedRuns.values()]
      changedRuns.clear()
      for (const run of runs) emitter.emit('run', run)
    },
    EMIT_EVERY_MS,
    { leading: true, maxWait: EMIT_EVERY_MS },
  )

  function emitSaved(controllerId, { before, after, listChanged }, changes) {
    const run = runOf(controllerId, after)
    const key = `${controllerId}/${run.id}`
    changedRuns.set(key, run)
    emitChangedRuns()
    const wasResumed = before.endReason && (after.endReason !== before.endReason || after.elapsedS > before.elapsedS)
    if (wasResumed) emittedEnds.delete(key)
    const end = after.endReason && changes.find(change => change.endReason)
    // A tab that watched the run end says so too, though another tab was first to store it.
    const ended = end && (!before.endReason || wasResumed || end.watched) && !emittedEnds.has(key)
    if (listChanged || ended) emitter.emit('list', controllerId)
    if (!ended || end.restored) return
    emittedEnds.add(key)
    emitter.emit('ended', { controllerId, run, missed: Boolean(end.missed) })
  }

  function openRecorder(controllerId, { requestHistory, onUnnamedRun }) {
    recorders.get(controllerId)?.close()
    const recorder = createRecorder({
      controllerId,
      transact,
      newId,
      onProblem,
      requestHistory,
      isWatched: () => [...watchers].some(watcher => watcher.controllerId === controllerId),
      onUnnamedRun,
      onSaved: (saved, changes) => emitSaved(controllerId, saved, changes),
      onListChanged: () => emitter.emit('list', controllerId),
      onPresentRun(runId) {
        if (runId === presentRunId(controllerId)) return
        presentIds.set(controllerId, runId)
        emitter.emit('list', controllerId)
      },
    })
    recorders.set(controllerId, recorder)
    return recorder
  }

  /** Newest first, each `{id, mode, startedAt, endReason}`. */
  const listRuns = controllerId => transact(async tx => [...(await loadList(tx, controllerId)).runs].reverse())

  return {
    ...createQueries(transact),
    recorder: openRecorder,
    listRuns,
    presentRunId,
    countRuns: controllerId =>
      listRuns(controllerId).then(
        runs => runs.length,
        () => 0,
      ),

    /** The ids of ended runs that have no reading to speak of, as a controller leaves that keeps changing its run's id. */
    listEmptyRuns: controllerId =>
      transact(async tx => {
        const ids = []
        for (const { id, endReason } of (await loadList(tx, controllerId)).runs) {
          if (endReason && (await loadHeader(tx, controllerId, id)).readingCount <= 1) ids.push(id)
        }
        return ids
      }),

    /** Only the user's word leads here. A run that has not ended is left. Resolves to how many were deleted. */
    async deleteRuns(controllerId, runIds) {
      const deleted = await transact(tx => deleteRuns(tx, controllerId, runIds))
      for (const id of deleted) changedRuns.delete(`${controllerId}/${id}`)
      emitter.emit('list', controllerId)
      recorders.get(controllerId)?.roomMade()
      return deleted.length
    },

    /** An empty `text` removes the note. Resolves to false if the run is not stored. */
    async setJarNote(controllerId, runId, number, text) {
      await recorders.get(controllerId)?.flush()
      const changes = [{ jarNote: { number, text } }]
      const saved = await transact(tx => saveRun(tx, controllerId, runId, changes))
      if (saved) emitSaved(controllerId, saved, changes)
      return saved !== null
    },

    async removeController(controllerId) {
      await recorders.get(controllerId)?.close()
      recorders.delete(controllerId)
      presentIds.delete(controllerId)
      await transact(async tx => {
        for (const key of await tx.keys(controllerKeys(controllerId).all)) tx.drop(key)
      }).catch(() => {})
      emitter.emit('list', controllerId)
    },

    /** Has each of this controller's readings written as it comes, until the result is called. */
    watch(controllerId) {
      const watcher = { controllerId }
      watchers.add(watcher)
      recorders.get(controllerId)?.flush()
      return () => void watchers.delete(watcher)
    },

    flush: () => Promise.all([...recorders.values()].map(each => each.flush())),

    onRunEnded: subscribeTo('ended'),
    /** The listener gets the run, a few times a second at most. */
    onRunChanged: subscribeTo('run'),
    /** The listener gets the id of a controller whose list of runs, or present run, has changed. */
    onListChanged: subscribeTo('list'),
  }
}
