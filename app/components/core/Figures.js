import { Children } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '../../style/tokens'

/** Figures in even columns, so that one growing does not move the next. They wrap where they do not fit. */
export default function Figures({ children }) {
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
