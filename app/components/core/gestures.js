import { useMemo } from 'react'
import { Pressable } from 'react-native'
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler'

export const GestureRoot = GestureHandlerRootView

/** A Pressable that calls `onLongPress`, and then not `onPress`, for a long press. */
export function LongPressable({ onLongPress, ...rest }) {
  const longPress = useMemo(
    () => Gesture.LongPress().runOnJS(true).withTestId('hold').onStart(onLongPress),
    [onLongPress],
  )
  return (
    <GestureDetector gesture={longPress}>
      <Pressable {...rest} />
    </GestureDetector>
  )
}
