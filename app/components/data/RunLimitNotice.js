import useRunList from '../../hooks/runs/useRunList'
import { dataPart } from '../../navigation/lazyParts'
import { nextToGo, RUNS_KEPT } from '../../store/runs/runList'
import FaultGuard from '../shell/FaultGuard'

const OldestRunNote = dataPart('OldestRunNote')

/** The warning about the oldest run, when one is due. */
export default function RunLimitNotice({ controllerId }) {
  const runs = useRunList(controllerId).data?.runs ?? []
  // At the limit this would stand over every run from then on, so it waits for the run to end.
  const canWait = runs.length === RUNS_KEPT && !runs[0].endReason
  const oldest = canWait ? undefined : nextToGo([...runs].reverse())
  if (!oldest) return null
  return (
    <FaultGuard optional>
      <OldestRunNote controllerId={controllerId} run={oldest} runCount={runs.length} />
    </FaultGuard>
  )
}
