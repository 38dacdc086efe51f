import { StyleSheet, View } from 'react-native'

/**
 * A box whose size comes from its `style` and never from its content, so that a browser lays out nothing outside it when
 * a figure in it changes.
 */
export default function FixedBox({ style, contentStyle, children }) {
  return (
    <View style={style}>
      <View style={[styles.content, contentStyle]}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  content: { ...StyleSheet.absoluteFillObject, contain: 'size layout' },
})
