import { ScrollView, StyleSheet, View } from 'react-native'
import useScreenSize from '../../hooks/useScreenSize'
import { colors, space, widths } from '../../style/tokens'

/** A screen's scrolling body. `bottom` stays in view, and so does `top` where there is room; `wide` uses a computer's width. */
export default function Page({ wide, top, bottom, children }) {
  const column = [styles.column, wide && styles.wide]
  const { isSideways } = useScreenSize()
  return (
    <View role='main' style={styles.page}>
      {top && !isSideways && (
        <View style={styles.top}>
          <View style={[column, styles.pinned]}>{top}</View>
        </View>
      )}
      <ScrollView tabIndex={0} keyboardShouldPersistTaps='handled' contentContainerStyle={column}>
        {isSideways && top}
        {children}
      </ScrollView>
      {bottom && (
        <View style={styles.bottom}>
          <View style={[column, styles.pinned]}>{bottom}</View>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', maxWidth: widths.column, alignSelf: 'center', padding: space.m, gap: space.m },
  wide: { maxWidth: widths.wide },
  pinned: { paddingVertical: space.s, gap: space.s },
  top: { borderBottomWidth: 1, borderColor: colors.rule },
  bottom: { borderTopWidth: 1, borderColor: colors.rule },
})
