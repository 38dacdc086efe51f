import { StyleSheet, View } from 'react-native'
import useIsWide from '../../hooks/useIsWide'
import { space } from '../../style/tokens'

/** Side by side on a computer, one after the other on a phone. */
export default function Columns({ first, second }) {
  const wide = useIsWide()
  const column = [styles.stack, wide && styles.share]
  return (
    <View style={[styles.stack, wide && styles.beside]}>
      <View style={column}>{first}</View>
      <View style={column}>{second}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  stack: { gap: space.m },
  beside: { flexDirection: 'row', alignItems: 'flex-start' },
  share: { flex: 1 },
})
