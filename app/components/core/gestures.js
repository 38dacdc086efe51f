import { useMemo } from 'react'
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler'
import Tappable from './Tappable'

export const GestureRoot = GestureHandlerRootView

/** A Tappable that calls `onLongPress`, and then not `onPress`, for a long press. */
export function LongPressable({ onLongPress, ...rest }) {
  const longPress = useMemo(
    () => Gesture.LongPress().runOnJS(true).withTestId('hold').onStart(onLongPress),
    [onLongPress],
  )
  return (
    <GestureDetector gesture={longPress}>
      <Tappable {...rest} />
    </GestureDetector>
  )
}
