import { lazy, Suspense } from 'react'
import { View } from 'react-native'

const Motionless = ({ motion, ...rest }) => <View {...rest} />

/** Reanimated is large, so the first screen does not wait for it. */
export const fetchLoop = () => import('./LoopMotion').catch(() => ({ default: Motionless }))

const LoopMotion = lazy(fetchLoop)

/** A view that goes on with a `motion`: `spin` or `flash`. It stands still until the code for that has come. */
export default function Loop(props) {
  return (
    <Suspense fallback={<Motionless {...props} />}>
      <LoopMotion {...props} />
    </Suspense>
  )
}
