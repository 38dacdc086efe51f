import jsonPatch from 'fast-json-patch'
import { encodeRecord } from './formats.js'

export const STATE_FILE = 'state.jsonl'

/** Once its patches come to this much, the state is written whole again. */
const MAX_PATCH_BYTES = 256 * 1024

const LONGEST_WAIT_MS = 500
const DISK_HUNG_AFTER_MS = 15000
const RETRY_MS = 5000

/** Saves the state and other files in the background, and tries again for as long as the disk refuses. */
export function createWriter(folder, log) {
  // Text by file name, or null for a file to delete.
  const unsavedFiles = new Map()
  const waiting = []
  const waitingForSuccess = []
  let currentState
  // What the state file holds, or null when that is not certain.
  let writtenState = null
  let patchBytes = 0
  let savesAsked = 0
  let savesTried = 0
  let busySinceMs = null
  let failure = null
  let retryTimer
  let onIdle = null

  function stateChanges(state) {
    if (!writtenState || patchBytes > MAX_PATCH_BYTES) {
      patchBytes = 0
      return [{ name: STATE_FILE, text: encodeRecord(state) }]
    }
    const patch = jsonPatch.compare(writtenState, state)
    if (patch.length === 0) return []
    const text = encodeRecord(patch)
    patchBytes += text.length
    return [{ name: STATE_FILE, text, append: true }]
  }

  function noteOutcome(error = null) {
    if (error && !failure) log(`Cannot save (${error.message}). Running on, and trying again.`)
    if (failure && !error) log('Saving works again, and nothing was lost.')
    failure = error
    if (!error) waitingForSuccess.splice(0).forEach(proceed => proceed())
  }

  function release(upToSave) {
    while (waiting[0]?.save <= upToSave) {
      const { proceed, timer } = waiting.shift()
      clearTimeout(timer)
      proceed()
    }
  }

  function write() {
    const thisSave = savesAsked
    const state = jsonPatch.deepClone(currentState())
    // The files go first, since the state refers to them.
    const changes = [...Array.from(unsavedFiles, ([name, text]) => ({ name, text })), ...stateChanges(state)]
    clearTimeout(retryTimer)
    busySinceMs = performance.now()

    folder.commit(changes, errors => {
      const failed = changes.filter((change, index) => errors[index]).map(({ name }) => name)
      for (const { name, text } of changes) {
        if (!failed.includes(name) && unsavedFiles.get(name) === text) unsavedFiles.delete(name)
      }
      // A failed write may have left half a line, and nothing after that would be read.
      writtenState = failed.includes(STATE_FILE) ? null : state
      savesTried = thisSave
      noteOutcome(errors.find(Boolean))
      release(thisSave)

      busySinceMs = null
      if (savesAsked > thisSave) write()
      else if (onIdle) onIdle()
      else if (failure) retryTimer = setTimeout(write, RETRY_MS)
    })
  }

  return {
    unsavedFiles,

    /** Saves `getState()` and the unsaved files. Calls that come while the disk is busy share one write. */
    save(getState) {
      currentState = getState
      savesAsked += 1
      if (busySinceMs === null) write()
    },

    /** Calls back, in order, once what was saved so far is on the disk, or the disk has failed or is taking too long. */
    afterSave(proceed) {
      const save = savesAsked
      if (save === savesTried && waiting.length === 0) return proceed()
      waiting.push({ save, proceed, timer: setTimeout(() => release(save), LONGEST_WAIT_MS) })
    },

    /** Calls back after the next save that works, however long that takes. */
    afterSuccess: proceed => waitingForSuccess.push(proceed),

    /** Why nothing can be saved at present, or null. */
    problem() {
      if (busySinceMs !== null && performance.now() - busySinceMs > DISK_HUNG_AFTER_MS)
        return 'its disk does not answer'
      if (!failure) return null
      return ['ENOSPC', 'EDQUOT'].includes(failure.code)
        ? 'its disk is full'
        : `its disk gives the error ${failure.code}`
    },

    /** Resolves when the last write has ended. */
    close() {
      clearTimeout(retryTimer)
      return new Promise(resolve => {
        onIdle = resolve
        if (busySinceMs === null) resolve()
      })
    },
  }
}
