import debounce from 'lodash.debounce'
import mitt from 'mitt'
import { runOf } from './head.js'
import { controllerKeys } from './keys.js'
import { loadList } from './load.js'
import { createRecorder } from './recorder.js'
import { createRecords } from './records.js'
import { deleteRun, markWarned } from './runList.js'
import { createViews } from './views.js'

const ANNOUNCE_EVERY_MS = 250

/** Every controller's stored runs. `bulk` is the device's store, and `onProblem` gets its troubles in plain words. */
export function createArchive({ bulk, newId, onProblem }) {
  const transact = createRecords({ bulk, onProblem })
  const views = createViews(transact)
  const emitter = mitt()
  const recorders = new Map()
  const presentIds = new Map()
  const announcedEnds = new Set()
  const changedRuns = new Map()

  /** The run that the controller's last status showed, or null. */
  const presentRunId = controllerId => presentIds.get(controllerId) ?? null

  const subscribeTo = topic => listener => {
    emitter.on(topic, listener)
    return () => emitter.off(topic, listener)
  }

  const announceRuns = debounce(
    () => {
      const runs = [...changedRuns.values()]
      changedRuns.clear()
      for (const run of runs) emitter.emit('run', run)
    },
    ANNOUNCE_EVERY_MS,
    { leading: true, maxWait: ANNOUNCE_EVERY_MS },
  )

  function announceSaved(controllerId, { before, after, relisted }, changes) {
    const run = runOf(controllerId, after)
    const key = `${controllerId}/${run.id}`
    changedRuns.set(key, run)
    announceRuns()
    const end = changes.find(change => change.endReason)
    // A tab that watched the run end says so too, though another tab was first to store it.
    const ended = end && (!before.endReason || end.watched) && !announcedEnds.has(key)
    if (relisted || ended) emitter.emit('list', controllerId)
    if (!ended) return
    announcedEnds.add(key)
    emitter.emit('ended', { controllerId, run, missed: Boolean(end.missed) })
  }

  function recorder(controllerId, { requestHistory }) {
    const listed = () => emitter.emit('list', controllerId)
    const tell = {
      listed,
      saved: (saved, changes) => announceSaved(controllerId, saved, changes),
      present(runId) {
        if (runId === presentRunId(controllerId)) return
        presentIds.set(controllerId, runId)
        listed()
      },
    }
    recorders.get(controllerId)?.close()
    recorders.set(controllerId, createRecorder({ controllerId, transact, newId, requestHistory, tell }))
    return recorders.get(controllerId)
  }

  /** Newest first, each `{id, mode, startedAt, endReason}`. */
  const listRuns = controllerId => transact(async tx => [...(await loadList(tx, controllerId)).runs].reverse())

  return {
    ...views,
    recorder,
    listRuns,
    presentRunId,
    countRuns: controllerId =>
      listRuns(controllerId).then(
        runs => runs.length,
        () => 0,
      ),

    /** Resolves to false, deleting nothing, for a run that has not ended. */
    async deleteRun(controllerId, runId) {
      const deleted = await transact(async tx => {
        const { runs } = await loadList(tx, controllerId)
        if (runs.some(({ id, endReason }) => id === runId && !endReason)) return false
        await deleteRun(tx, controllerId, runId)
        return true
      })
      changedRuns.delete(`${controllerId}/${runId}`)
      emitter.emit('list', controllerId)
      return deleted
    },

    /** The user has been shown that this run is next to go. */
    markWarned: (controllerId, runId) => transact(tx => markWarned(tx, controllerId, runId)).catch(() => {}),

    async removeController(controllerId) {
      await recorders.get(controllerId)?.close()
      recorders.delete(controllerId)
      presentIds.delete(controllerId)
      await transact(async tx => (await tx.keys(controllerKeys(controllerId).all)).forEach(tx.drop)).catch(() => {})
      emitter.emit('list', controllerId)
    },

    flush: () => Promise.all([...recorders.values()].map(each => each.flush())),

    onRunEnded: subscribeTo('ended'),
    /** The listener gets the run, a few times a second at most. */
    onRunChanged: subscribeTo('run'),
    /** The listener gets the id of a controller whose list of runs, or present run, has changed. */
    onListChanged: subscribeTo('list'),
  }
}
