import { useEffect } from 'react'
import Animated, { Easing, useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated'

// One flash a second is well under the three that can bring on a seizure.
const ONE_TURN = { duration: 1000, easing: Easing.linear }

export default function ReanimatedLoop({ motion, style, ...rest }) {
  const turn = useSharedValue(0)
  useEffect(() => turn.set(withRepeat(withTiming(1, ONE_TURN), -1)), [turn])
  const moving = useAnimatedStyle(() =>
    motion === 'spin'
      ? { transform: [{ rotate: `${turn.get() * 360}deg` }] }
      : { opacity: Math.abs(1 - 2 * turn.get()) },
  )
  return <Animated.View style={[style, moving]} {...rest} />
}
