import { StyleSheet, View } from 'react-native'
import useScreenSize from '../../hooks/useScreenSize'
import { space } from '../../style/tokens'

/** Side by side on a computer, one after the other on a phone. */
export default function Columns({ first, second }) {
  const { isWide } = useScreenSize()
  const column = [styles.stack, isWide && styles.share]
  return (
    <View style={[styles.stack, isWide && styles.beside]}>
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
