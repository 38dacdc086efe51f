import { Suspense } from 'react'
import useIsWide from '../../hooks/useIsWide'
import { LiveGraph } from '../data/lazyParts'
import FaultGuard from '../shell/FaultGuard'

/** The run's graph, where there is room for it beside the readouts. */
export default function WideGraph({ controllerId }) {
  if (!useIsWide()) return null
  return (
    <FaultGuard>
      <Suspense>
        <LiveGraph controllerId={controllerId} />
      </Suspense>
    </FaultGuard>
  )
}
