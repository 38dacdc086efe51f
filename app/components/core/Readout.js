import { Children, memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, space } from '../../style/tokens'
import AppText from './AppText'

/** A named value. A `stale` one is drawn quiet. */
export default memo(function Readout({ label, value, kind = 'figure', stale, color = colors.ink, testID, style }) {
  return (
    <View style={style}>
      <AppText kind='note' color={colors.quiet}>
        {label}
      </AppText>
      <AppText kind={kind} color={stale ? colors.quiet : color} testID={testID}>
        {value}
      </AppText>
    </View>
  )
})

/** Readouts in even columns, so that one growing does not move the next. They wrap where they do not fit. */
export function ReadoutGrid({ children }) {
  return (
    <View style={styles.grid}>
      {Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.s,
    columnGap: space.l,
  },
  cell: { minWidth: '25%' },
})
