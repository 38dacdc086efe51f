import { isRunning } from '../../../../protocol/states.js'
import { changeProgress, loadHeader, loadProgress } from '../storing/load.js'
import { beginRun } from '../storing/runList.js'
import { rewindClock, startClock } from './runClock.js'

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

function resumes(header, status, now) {
  if (!header?.place?.clock || !continues(header, status)) return false
  const { state, clock } = header.place
  const otherTabIsAhead = now - clock.now < 1000
  if (!isRunning(status.state) || otherTabIsAhead) return true
  return now - clock.now < SAME_RUN_WITHIN_MS && !wentBack(state, status.state)
}

/**
 * The stored run that this status belongs to, else a new one under `newRunId`, else null when nothing is running.
 * It is one transaction, so that two tabs settle on the same run.
 */
export async function claimUnnamedRun(tx, controllerId, status, now, newRunId) {
  const { lastId } = await loadProgress(tx, controllerId)
  const header = lastId && (await loadHeader(tx, controllerId, lastId))
  if (resumes(header, status, now)) {
    const { id, mode, startedAt, program, endReason } = header
    const { state, clock } = header.place
    return { id, mode, startedAt, program, endReason, state, clock: rewindClock(clock, status.t, now) }
  }
  if (!isRunning(status.state)) return null

  const position = { state: null, clock: startClock(status.t, now) }
  await beginRun(tx, controllerId, { id: newRunId, mode: status.mode, startedAt: now, position })
  await changeProgress(tx, controllerId, () => ({ lastId: newRunId }))
  return { id: newRunId, mode: status.mode, startedAt: now, endReason: null, ...position }
}
