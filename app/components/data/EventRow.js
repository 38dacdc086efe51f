import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatDuration } from '../../domain/format'
import { timeOf } from '../../store/runs/head'
import { colors, space } from '../../style/tokens'
import Words from '../core/Words'
import { clockTime } from './runWords'

export default memo(function EventRow({ startedAt, atS, type, detail, value }) {
  const color = type === 'alarm' ? colors.alarm : colors.ink
  return (
    <View testID='event' style={styles.row}>
      <View style={styles.when}>
        <Words kind='note'>{clockTime(timeOf({ startedAt }, atS))}</Words>
        <Words kind='caption' color={colors.quiet}>
          +{formatDuration(atS)}
        </Words>
      </View>
      <View style={styles.what}>
        <Words kind='note' color={color}>
          {detail}
        </Words>
        <Words kind='caption' color={colors.quiet}>
          {type}
        </Words>
      </View>
      {value !== null && (
        <Words kind='strong' color={color}>
          {Number(value.toFixed(2))}
        </Words>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.m, paddingVertical: space.s, borderTopWidth: 1, borderColor: colors.rule },
  when: { minWidth: 60, gap: 2 },
  what: { flex: 1, gap: 2 },
})
