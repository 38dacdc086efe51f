import { useMemo } from 'react'
import { Pressable } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

/** A Pressable that calls `onHold`, and then not `onPress`, for a long press. */
export default function Holdable({ onHold, ...rest }) {
  const longPress = useMemo(() => Gesture.LongPress().runOnJS(true).withTestId('hold').onStart(onHold), [onHold])
  return (
    <GestureDetector gesture={longPress}>
      <Pressable {...rest} />
    </GestureDetector>
  )
}
