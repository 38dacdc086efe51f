import { useEffect } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated'
import { colors } from '../../style/tokens'

// One flash a second, well under the three that can bring on a seizure.
const HALF_FLASH_MS = 500

export default function AlarmFlash() {
  const glow = useSharedValue(1)
  useEffect(() => glow.set(withRepeat(withTiming(0, { duration: HALF_FLASH_MS }), -1, true)), [glow])
  const flash = useAnimatedStyle(() => ({ opacity: glow.get() }))
  return <Animated.View testID='alarm-flash' style={[styles.flash, flash]} />
}

const styles = StyleSheet.create({
  flash: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.alarm, pointerEvents: 'none' },
})
