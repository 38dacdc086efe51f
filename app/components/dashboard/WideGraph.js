import useIsWide from '../../hooks/useIsWide'
import { dataPart } from '../../navigation/lazyParts'
import FaultGuard from '../shell/FaultGuard'

const LiveGraph = dataPart('LiveGraph')

/** The run's graph, where there is room for it beside the readouts. */
export default function WideGraph({ controllerId }) {
  if (!useIsWide()) return null
  return (
    <FaultGuard>
      <LiveGraph controllerId={controllerId} />
    </FaultGuard>
  )
}
