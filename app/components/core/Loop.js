import { Suspense } from 'react'
import { View } from 'react-native'
import lazyModule from './lazyModule'

const Motionless = ({ motion, ...rest }) => <View {...rest} />

/** Reanimated is large, so the first screen does not wait for it. */
const motions = lazyModule(() => import('./LoopMotion').catch(() => ({ default: Motionless })))
const LoopMotion = motions.part('default')

export const fetchLoop = motions.fetch

/** A view that goes on with a `motion`: `spin` or `flash`. It stands still until the code for that has come. */
export default function Loop(props) {
  return (
    <Suspense fallback={<Motionless {...props} />}>
      <LoopMotion {...props} />
    </Suspense>
  )
}
