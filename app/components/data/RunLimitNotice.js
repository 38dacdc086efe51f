import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { useServices } from '../../context/ServicesContext'
import useRunList from '../../hooks/runs/useRunList'
import { nextToGo, RUNS_KEPT } from '../../store/runs/runList'
import Note from '../core/Note'
import RunActions from './RunActions'
import { titleOf } from './runWords'

/** Showing this is what allows the oldest run to be deleted. */
export default function RunLimitNotice({ controllerId }) {
  const { archive } = useServices()
  const runs = useRunList(controllerId).data?.runs ?? []
  // At the limit this would stand over every run from then on, so it waits for the run to end.
  const canWait = runs.length === RUNS_KEPT && !runs[0].endReason
  const oldest = canWait ? undefined : nextToGo([...runs].reverse())
  const shownId = useIsFocused() ? oldest?.id : undefined
  useEffect(() => {
    if (shownId) archive.markWarned(controllerId, shownId)
  }, [archive, controllerId, shownId])

  if (!oldest) return null
  return (
    <Note
      tone='caution'
      testID='run-limit'
      title={`${runs.length} runs are stored, and ${RUNS_KEPT} is the limit`}
      action={<RunActions controllerId={controllerId} run={oldest} which='oldest' />}
    >
      The oldest ({titleOf(oldest)}) will be deleted when the next run starts. Export it to keep it.
    </Note>
  )
}
