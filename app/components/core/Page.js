import { useEffect, useRef } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import useScreenSize from '../../hooks/useScreenSize'
import { colors, space, widths } from '../../style/tokens'
import FixedBox from './FixedBox'

/**
 * A screen's scrolling body; `wide` uses a computer's width. It goes back to its top when `scene` changes.
 * Three things stay in view: a `toolbar` under the header, a `footer` of notes from edge to edge, and a form's buttons
 * at the `bottom`. A phone on its side has the toolbar and the buttons down its edges.
 */
export default function Page({ wide, toolbar, footer, bottom, scene, children }) {
  const body = useRef(null)
  useEffect(() => {
    if (scene) body.current.scrollTo({ y: 0, animated: false })
  }, [scene])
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
          <FixedBox style={styles.page}>
            <ScrollView ref={body} tabIndex={0} keyboardShouldPersistTaps='handled' contentContainerStyle={column}>
              {children}
            </ScrollView>
          </FixedBox>
          {footer}
        </View>
        {bottom && isSideways && <View style={styles.edge}>{bottom}</View>}
      </View>
      {bottom && !isSideways && (
        <View style={styles.bottom}>
          <View style={[column, styles.pinned]}>{bottom}</View>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  sideways: { flexDirection: 'row' },
  column: { width: '100%', maxWidth: widths.column, alignSelf: 'center', padding: space.m, gap: space.m },
  wide: { maxWidth: widths.wide, paddingTop: space.s },
  toolbar: { backgroundColor: colors.card, overflow: 'hidden' },
  toolsAcross: { flexDirection: 'row', paddingTop: 0, paddingBottom: space.xs, gap: space.xs },
  toolsDown: { flex: 1, minWidth: 76, paddingHorizontal: space.xs, paddingBottom: space.xs },
  pinned: { paddingVertical: space.s, gap: space.s },
  edge: { width: 220, padding: space.s, gap: space.s, borderLeftWidth: 1, borderColor: colors.rule },
  bottom: { borderTopWidth: 1, borderColor: colors.rule },
})
