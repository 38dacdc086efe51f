import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { useServices } from '../../context/ServicesContext'
import { RUNS_KEPT } from '../../store/runs/runList'
import Note from '../core/Note'
import RunActions from './RunActions'
import { titleOf } from './runWords'

/** Showing this is what allows the `run` to be deleted. */
export default function OldestRunNote({ controllerId, run, runCount }) {
  const { archive } = useServices()
  const isSeen = useIsFocused()
  useEffect(() => {
    if (isSeen) archive.markWarned(controllerId, run.id)
  }, [archive, controllerId, run.id, isSeen])

  return (
    <Note
      tone='caution'
      testID='run-limit'
      title={`${runCount} runs are stored, and ${RUNS_KEPT} is the limit`}
      action={<RunActions controllerId={controllerId} run={run} which='oldest' />}
    >
      The oldest ({titleOf(run)}) will be deleted when the next run starts. Export it to keep it.
    </Note>
  )
}
