import { ScrollView, StyleSheet, View } from 'react-native'
import useScreenSize from '../../hooks/useScreenSize'
import { colors, space, widths } from '../../style/tokens'

/**
 * A screen's scrolling body; `wide` uses a computer's width. Three things stay in view: a `toolbar` under the header
 * (or down the edge of a phone on its side), a `footer` of notes from edge to edge, and a form's buttons at the `bottom`.
 */
export default function Page({ wide, toolbar, footer, bottom, children }) {
  const { isSideways } = useScreenSize()
  const column = [styles.column, wide && styles.wide]
  return (
    <View role='main' style={styles.page}>
      <View style={[styles.page, isSideways && styles.sideways]}>
        {toolbar && (
          <View style={styles.toolbar}>
            <View style={isSideways ? styles.toolsDown : [column, styles.toolsAcross]}>{toolbar}</View>
          </View>
        )}
        <View style={styles.page}>
          <View style={styles.page}>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps='handled'
              style={styles.body}
              contentContainerStyle={column}
            >
              {children}
            </ScrollView>
          </View>
          {footer}
        </View>
      </View>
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
  // Contained, so that a browser lays out only this again when a figure changes.
  body: { ...StyleSheet.absoluteFillObject, contain: 'strict' },
  sideways: { flexDirection: 'row' },
  column: { width: '100%', maxWidth: widths.column, alignSelf: 'center', padding: space.m, gap: space.m },
  wide: { maxWidth: widths.wide, paddingTop: space.s },
  toolbar: { backgroundColor: colors.card, overflow: 'hidden' },
  toolsAcross: { flexDirection: 'row', paddingTop: 0, paddingBottom: space.xs, gap: space.xs },
  toolsDown: { flex: 1, minWidth: 76, paddingHorizontal: space.xs, paddingBottom: space.xs },
  pinned: { paddingVertical: space.s, gap: space.s },
  bottom: { borderTopWidth: 1, borderColor: colors.rule },
})
