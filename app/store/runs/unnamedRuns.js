import { isRunning } from '../../../protocol/states.js'
import { changeProgress, loadHead, loadProgress } from './load.js'
import { rewindClock, startClock } from './runClock.js'
import { beginRun } from './runList.js'

// A controller that speaks only the core does not name its runs, so they are told apart by mode and stage.

const SAME_RUN_WITHIN_MS = 12 * 60 * 60 * 1000

// A mash heats again between its pauses, so those have no place in this order.
const STAGE_ORDER = ['heating', 'stabilising', 'heads', 'collecting', 'body', 'tails', 'chilling']

const wentBack = (from, to) => STAGE_ORDER.includes(to) && STAGE_ORDER.indexOf(to) < STAGE_ORDER.indexOf(from)

/** Whether a status can belong to the run that the one before it showed. */
export function continues(run, { mode, state }) {
  if (state === 'idle') return false
  return isRunning(state) ? !run.endReason && mode === run.mode : mode === run.mode || mode === 'idle'
}

function resumes(head, status, now) {
  if (!head?.place?.clock || !continues(head, status)) return false
  const { state, clock } = head.place
  const otherTabIsAhead = now - clock.now < 1000
  return (
    !isRunning(status.state) ||
    otherTabIsAhead ||
    (now - clock.now < SAME_RUN_WITHIN_MS && !wentBack(state, status.state))
  )
}

/**
 * The stored run that this status belongs to, else a new one under `newRunId`, else null when nothing is running.
 * It is one transaction, so that two tabs settle on the same run.
 */
export async function claimUnnamedRun(tx, controllerId, status, now, newRunId) {
  const { lastId } = await loadProgress(tx, controllerId)
  const head = lastId && (await loadHead(tx, controllerId, lastId))
  if (resumes(head, status, now)) {
    const { id, mode, endReason, place } = head
    return { id, mode, endReason, state: place.state, clock: rewindClock(place.clock, status.t, now) }
  }
  if (!isRunning(status.state)) return null

  const place = { state: null, clock: startClock(status.t, now) }
  await beginRun(tx, controllerId, { id: newRunId, mode: status.mode, startedAt: now, place })
  await changeProgress(tx, controllerId, () => ({ lastId: newRunId }))
  return { id: newRunId, mode: status.mode, endReason: null, ...place }
}
