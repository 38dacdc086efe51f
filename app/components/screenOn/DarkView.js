import { useEffect, useState } from 'react'
import { Keyboard, Pressable, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { isInFront } from '../../device/foreground'
import useDialog from '../../hooks/useDialog'
import { colors, space } from '../../style/tokens'
import DarkReadouts from './DarkReadouts'

const SHIFT_PX = 12

const STEP_MS = 60000
const GOLDEN_ANGLE = 2.39996

/** A transform that jumps to a new place on a small circle each minute, so that no pixel stays lit for hours. */
function useBurnInShift() {
  const [step, setStep] = useState(0)
  useEffect(() => {
    const timer = setInterval(() => isInFront() && setStep(last => last + 1), STEP_MS)
    return () => clearInterval(timer)
  }, [])

  const angle = step * GOLDEN_ANGLE
  return [
    { translateX: Math.round(SHIFT_PX * Math.cos(angle)) },
    { translateY: Math.round(SHIFT_PX * Math.sin(angle)) },
  ]
}

/** Covers the screen for a long watch. It takes the whole of the touch that ends it, so nothing below is pressed. */
export default function DarkView({ controllerId, lock, onWake }) {
  const { top, left, right } = useSafeAreaInsets()
  const transform = useBurnInShift()
  const [box, setBox] = useState(null)
  useEffect(() => Keyboard.dismiss(), [])

  return (
    <Pressable
      {...useDialog(onWake)}
      role='button'
      testID='dark-view'
      onPress={onWake}
      style={[styles.night, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={[styles.shifting, { transform }]} onLayout={event => setBox(event.nativeEvent.layout)}>
        {box && <DarkReadouts controllerId={controllerId} lock={lock} box={box} />}
      </View>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  // A focus ring round the whole screen would burn in.
  night: {
    ...StyleSheet.absoluteFillObject,
    backgroundColor: colors.night,
    outlineWidth: 0,
    outlineStyle: 'solid',
    overflow: 'hidden',
  },
  shifting: { flex: 1, margin: SHIFT_PX + space.xs },
})
