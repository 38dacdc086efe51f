import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import useLive from '../../hooks/useLive'
import { colors, space, widths } from '../../style/tokens'
import ConnectionBadge from '../controllers/ConnectionBadge'
import ActionButton from '../core/ActionButton'
import Row from '../core/Row'
import Words from '../core/Words'

export default function TopBar({ title, subtitle, controllerId, isForm, onBack }) {
  const { top } = useSafeAreaInsets()
  const connection = useLive(controllerId, snapshot => snapshot.connection)
  return (
    <View role='banner' style={[styles.bar, { paddingTop: top }]}>
      <Row style={[styles.row, !onBack && styles.indented]}>
        {onBack && (
          <ActionButton kind='bare' iconOnly icon={isForm ? 'close' : 'arrow-left'} label='Back' onPress={onBack} />
        )}
        <View style={styles.titles}>
          <Words kind='title' numberOfLines={1}>
            {title}
          </Words>
          {subtitle && (
            <Words kind='caption' color={colors.quiet} numberOfLines={1}>
              {subtitle}
            </Words>
          )}
        </View>
        {controllerId && <ConnectionBadge connection={connection} />}
      </Row>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card },
  row: {
    width: '100%',
    maxWidth: widths.wide,
    alignSelf: 'center',
    minHeight: 56,
    paddingLeft: space.xs,
    paddingRight: space.m,
    gap: space.xs,
  },
  indented: { paddingLeft: space.l },
  titles: { flex: 1 },
})
