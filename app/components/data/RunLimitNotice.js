import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { useServices } from '../../context/ServicesContext'
import { runTitle } from '../../domain/runLabels'
import { useRunList } from '../../hooks/runQueries'
import { nextToDelete, RUNS_KEPT } from '../../store/runs/storing/runList'
import Note from '../core/Note'
import RunActions from './RunActions'

/** Showing this is what allows the `run` to be deleted. */
function OldestRunNote({ controllerId, run, runCount }) {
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
      The oldest ({runTitle(run)}) will be deleted when the next run starts. Export it to keep it.
    </Note>
  )
}

/** The warning about the oldest run, when one is due. */
export default function RunLimitNotice({ controllerId }) {
  const runs = useRunList(controllerId).data?.runs ?? []
  // At the limit this would stand over every run from then on, so it waits for the run to end.
  const canWait = runs.length === RUNS_KEPT && !runs[0].endReason
  const oldest = canWait ? undefined : nextToDelete([...runs].reverse())
  if (!oldest) return null
  return <OldestRunNote controllerId={controllerId} run={oldest} runCount={runs.length} />
}
