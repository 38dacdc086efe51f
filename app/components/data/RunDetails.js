import useRun from '../../hooks/runs/useRun'
import Columns from '../core/Columns'
import EnergyCard from './EnergyCard'
import EventList from './EventList'
import PausesCard from './PausesCard'
import RunGraphs from './RunGraphs'

/** The part of the Data screen that changes with each reading. */
export default function RunDetails({ controllerId, runId }) {
  const run = useRun(controllerId, runId)
  if (!run) return null
  const { id, startedAt, eventCount } = run
  return (
    <Columns
      first={<RunGraphs run={run} />}
      second={
        <>
          <EnergyCard run={run} />
          <PausesCard pauses={run.pauses} />
          <EventList {...{ controllerId, id, startedAt, eventCount }} />
        </>
      }
    />
  )
}
