import { timeOf } from '../storing/header.js'
import { believedDate } from '../storing/headerChanges.js'
import { loadHeader } from '../storing/load.js'
import { beginRun } from '../storing/runList.js'
import { LONGEST_LEAP_S } from './leapFilter.js'

/** The run time dates a run only while that goes on, and only if it can be believed from one status. */
function startOf({ startedAt, elapsedS, endReason }, now) {
  const guess = endReason || elapsedS > LONGEST_LEAP_S ? null : now - Math.round(elapsedS * 1000)
  return believedDate(startedAt, now) ?? guess
}

/** Stores the run that a status names, if it is new, and resolves to what is known of it. */
export async function claimNamedRun(tx, controllerId, { mode, run }, now) {
  const start = { id: run.id, mode: run.startMode ?? mode, startedAt: startOf(run, now) }
  await beginRun(tx, controllerId, { ...start, foundAt: now })
  const header = await loadHeader(tx, controllerId, run.id)
  const stored = header
    ? { elapsedS: header.elapsedS, eventCount: header.loggedEvents, at: timeOf(header, header.elapsedS) }
    : { elapsedS: 0, eventCount: 0, at: null }
  return { ...start, state: header?.place?.state, stored }
}
