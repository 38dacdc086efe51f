import { isRunning } from '../../../protocol/states'
import { useSnapshot, useAlarmWatch } from '../../hooks/storeQueries'
import Note from '../core/Note'

/** One line during a run, on a phone that hears nothing once it is locked. */
export default function CannotRingNote({ controllerId }) {
  const cannotRing = useAlarmWatch(({ ringsLocked, background }) => !ringsLocked && background !== 'browser')
  const running = useSnapshot(controllerId, ({ status }) => status !== null && isRunning(status.state))
  return cannotRing && running ? <Note tone='caution' title='No alarm rings while locked' /> : null
}
