import { useState } from 'react'
import { useRunList } from '../../hooks/runQueries'
import { MOST_RUNS, RUNS_KEPT, surplusOf } from '../../store/runs/storing/runList'
import ActionButton from '../core/ActionButton'
import Note from '../core/Note'
import RunLimitSheet from './RunLimitSheet'

/** Over the limit, it asks whether the oldest runs may go. Showing it deletes nothing. */
export default function RunLimitNotice({ controllerId }) {
  const runs = useRunList(controllerId).data?.runs ?? []
  // Fixed as the sheet opens, so that the answer is about the runs that it named.
  const [inQuestion, setInQuestion] = useState(null)
  const [putOffAt, setPutOffAt] = useState(null)
  const surplus = surplusOf([...runs].reverse())
  const isFull = runs.length >= MOST_RUNS
  const isDue = surplus.length > 0 && (isFull || putOffAt !== runs.length)

  return (
    <>
      {isDue && (
        <Note
          tone='caution'
          testID='run-limit'
          title={surplus.length === 1 ? 'Delete the oldest run?' : `Delete the ${surplus.length} oldest runs?`}
          aside={<ActionButton label='Review' ariaLabel='Review old runs' onPress={() => setInQuestion(surplus)} />}
        >
          {isFull
            ? `${runs.length} runs are stored, so new ones are not recorded.`
            : `${runs.length} runs are stored, and ${RUNS_KEPT} is the limit.`}
        </Note>
      )}
      {inQuestion && (
        <RunLimitSheet
          controllerId={controllerId}
          runs={inQuestion}
          onPutOff={() => setPutOffAt(runs.length)}
          onClose={() => setInQuestion(null)}
        />
      )}
    </>
  )
}
