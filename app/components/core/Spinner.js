import { useEffect } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { Easing, useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated'
import { colors } from '../../style/tokens'

export default function Spinner({ label = 'Waiting for the controller', color = colors.ember }) {
  const turns = useSharedValue(0)
  useEffect(() => turns.set(withRepeat(withTiming(1, { duration: 900, easing: Easing.linear }), -1)), [turns])
  const spin = useAnimatedStyle(() => ({ transform: [{ rotate: `${turns.get() * 360}deg` }] }))

  return (
    <Animated.View
      accessible
      role='progressbar'
      aria-label={label}
      testID='pending'
      style={[styles.ring, { borderColor: color }, styles.gap, spin]}
    />
  )
}

const styles = StyleSheet.create({
  ring: { width: 20, height: 20, borderRadius: 10, borderWidth: 3 },
  gap: { borderTopColor: 'transparent' },
})
