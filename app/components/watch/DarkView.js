import { useEffect, useState } from 'react'
import { Keyboard, Pressable, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import useDialog from '../../hooks/useDialog'
import useDrift, { DRIFT } from '../../hooks/watch/useDrift'
import { colors, space } from '../../style/tokens'
import DarkReadouts from './DarkReadouts'

/** Covers the screen for a long watch. It takes the whole of the touch that ends it, so nothing below is pressed. */
export default function DarkView({ controllerId, onWake }) {
  const { top, left, right } = useSafeAreaInsets()
  const transform = useDrift()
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
      <View style={[styles.drifting, { transform }]} onLayout={event => setBox(event.nativeEvent.layout)}>
        {box && <DarkReadouts controllerId={controllerId} box={box} />}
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
  drifting: { flex: 1, margin: DRIFT + space.xs },
})
