import { StyleSheet, View } from 'react-native'
import useScreenSize from '../../hooks/useScreenSize'
import { space } from '../../style/tokens'

/** Side by side as far as the screen has room, and otherwise one after the other. `third` may be left out. */
export default function Columns({ first, second, third }) {
  const { columns } = useScreenSize()
  const hasTwo = columns >= 2
  const hasThree = columns >= 3 && Boolean(second && third)
  return (
    <View style={[styles.stack, hasTwo && styles.beside]}>
      {first && <View style={[styles.stack, hasTwo && styles.share]}>{first}</View>}
      <View style={[styles.stack, hasTwo && styles.share, hasThree && [styles.beside, styles.doubleShare]]}>
        {second && <View style={[styles.stack, hasThree && styles.share]}>{second}</View>}
        {third && <View style={[styles.stack, hasThree && styles.share]}>{third}</View>}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  stack: { gap: space.s },
  beside: { flexDirection: 'row', alignItems: 'flex-start', gap: space.m },
  share: { flex: 1 },
  doubleShare: { flex: 2 },
})
