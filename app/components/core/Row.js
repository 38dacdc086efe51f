import { StyleSheet, View } from 'react-native'
import { space } from '../../style/tokens'

/** Things side by side. With `wrap` they flow onto more lines on a small screen or with large text. */
export default function Row({ wrap, spread, style, ...rest }) {
  return <View style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} {...rest} />
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
})
