import { FlashList } from '@shopify/flash-list'
import { memo, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatDuration } from '../../../protocol/wording/format'
import { eventTypeName } from '../../../protocol/wording/index'
import { clockTime, eventText } from '../../domain/runLabels'
import { useRunEvents } from '../../hooks/runQueries'
import { useSettings } from '../../hooks/storeQueries'
import { timeOf } from '../../store/runs/storing/header'
import { colors, space } from '../../style/tokens'
import AppText from '../core/AppText'
import Card from '../core/Card'

const ROOM_A_ROW = 56
const TALLEST = 420

// Left on, it would hold the old rows still and add each new one out of sight above them.
const NEWEST_IN_VIEW = { disabled: true }

function EventRow({ event, startedAt, settings }) {
  const { atS, type } = event
  const color = type === 'alarm' ? colors.alarm : colors.ink
  return (
    <View testID='event' style={styles.row}>
      <View style={styles.when}>
        <AppText kind='note'>{clockTime(timeOf({ startedAt }, atS))}</AppText>
        <AppText kind='caption' color={colors.quiet}>
          +{formatDuration(atS)}
        </AppText>
      </View>
      <View style={styles.what}>
        <AppText kind='note' color={color}>
          {eventText(event, settings)}
        </AppText>
        <AppText kind='caption' color={colors.quiet}>
          {eventTypeName(event)}
        </AppText>
      </View>
    </View>
  )
}

export default memo(function EventList({ controllerId, id, startedAt, eventCount }) {
  const events = useRunEvents({ controllerId, id, eventCount })
  const settings = useSettings(controllerId)
  const newestFirst = useMemo(() => [...(events ?? [])].reverse(), [events])
  return (
    <Card
      title='Events'
      aside={
        newestFirst.length > 1 && (
          <AppText kind='note' color={colors.quiet}>
            {newestFirst.length}, newest first
          </AppText>
        )
      }
    >
      {events?.length === 0 && <AppText color={colors.quiet}>No events were recorded.</AppText>}
      {newestFirst.length > 0 && (
        <View style={{ height: Math.min(TALLEST, newestFirst.length * ROOM_A_ROW) }}>
          <FlashList
            key={id}
            data={newestFirst}
            keyExtractor={event => String(event.id)}
            renderItem={({ item }) => <EventRow startedAt={startedAt} event={item} settings={settings} />}
            maintainVisibleContentPosition={NEWEST_IN_VIEW}
            nestedScrollEnabled
            tabIndex={0}
            role='group'
            aria-label='Events, newest first'
            testID='events'
          />
        </View>
      )}
    </Card>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.m, paddingVertical: space.s, borderTopWidth: 1, borderColor: colors.rule },
  when: { minWidth: 60, gap: 2 },
  what: { flex: 1, gap: 2 },
})
