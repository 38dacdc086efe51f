import { View } from 'react-native'
import lazyComponent from './lazyComponent'

const Motionless = ({ motion, failed, ...rest }) => <View {...rest} />

/** A view that repeats a `motion`: `spin` or `flash`. It stands still until Reanimated, which is large, has come. */
export default lazyComponent(() => import('./ReanimatedLoop').then(chunk => chunk.default), Motionless)
