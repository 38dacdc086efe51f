import { FlashList } from '@shopify/flash-list'
import { useMemo } from 'react'
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native'
import { formatDuration } from '../../../protocol/wording/format'
import { eventTypeName } from '../../../protocol/wording/index'
import { clockTime, eventText } from '../../domain/runLabels'
import { useRun, useRunEvents } from '../../hooks/runQueries'
import { useSettings } from '../../hooks/storeQueries'
import { timeOfEvent } from '../../store/runs/storing/header'
import { colors, space } from '../../style/tokens'
import AppText from '../core/AppText'
import Card from '../core/Card'

const ROOM_A_ROW = 56
const TALLEST = 420
// Leaves some of a short screen to scroll the page by.
const MOST_OF_SCREEN = 0.5

// Left on, it would hold the old rows still and add each new one out of sight above them.
const NEWEST_IN_VIEW = { disabled: true }

// A browser's scrollbar that came and went would change the rows' width, and the list would lay them out for ever.
const STEADY_WIDTH = Platform.select({ web: { style: { overflowY: 'scroll' } } })

function EventRow({ event, run, settings }) {
  const { atS, type } = event
  const color = type === 'alarm' ? colors.alarm : colors.ink
  const time = clockTime(timeOfEvent(run, event))
  const runTime = `+${formatDuration(atS)}`
  return (
    <View testID='event' style={styles.row}>
      <View style={styles.when}>
        <AppText kind='note'>{time ?? runTime}</AppText>
        {time && (
          <AppText kind='caption' color={colors.quiet}>
            {runTime}
          </AppText>
        )}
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

function Events({ run }) {
  const events = useRunEvents(run)
  const settings = useSettings(run.controllerId)
  const screen = useWindowDimensions()
  const newestFirst = useMemo(() => [...(events ?? [])].reverse(), [events])
  return (
    <Card
      dense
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
        <View style={{ height: Math.min(TALLEST, MOST_OF_SCREEN * screen.height, newestFirst.length * ROOM_A_ROW) }}>
          <FlashList
            data={newestFirst}
            keyExtractor={event => String(event.id)}
            renderItem={({ item }) => <EventRow run={run} event={item} settings={settings} />}
            maintainVisibleContentPosition={NEWEST_IN_VIEW}
            overrideProps={STEADY_WIDTH}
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
}

const outlineOf = ({ controllerId, id, startedAt, resumes, eventCount }) => ({
  controllerId,
  id,
  startedAt,
  resumes,
  eventCount,
})

export default function EventList({ controllerId, runId }) {
  const run = useRun(controllerId, runId, outlineOf)
  return run && <Events run={run} />
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.m, paddingVertical: space.s, borderTopWidth: 1, borderColor: colors.rule },
  when: { minWidth: 60, gap: 2 },
  what: { flex: 1, gap: 2 },
})
