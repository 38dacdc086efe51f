import { FlashList } from '@shopify/flash-list'
import { memo, useMemo } from 'react'
import { View } from 'react-native'
import useRunPart from '../../hooks/runs/useRunPart'
import useFramesDrawn from '../../hooks/useFramesDrawn'
import { colors } from '../../style/tokens'
import Card from '../core/Card'
import Words from '../core/Words'
import EventRow from './EventRow'

const ROOM_A_ROW = 56
const TALLEST = 420

// Left on, it would hold the old rows still and add each new one out of sight above them.
const NEWEST_IN_VIEW = { disabled: true }

export default memo(function EventList({ controllerId, id, startedAt, eventCount }) {
  const events = useRunPart('readEvents', { controllerId, id }, eventCount)
  const newestFirst = useMemo(() => [...(events ?? [])].reverse(), [events])
  // The graph arrives with the events, and is drawn first.
  const isDue = useFramesDrawn(events ? 1 : 0) > 0
  return (
    <Card
      title='Events'
      aside={
        newestFirst.length > 1 && (
          <Words kind='note' color={colors.quiet}>
            {newestFirst.length}, newest first
          </Words>
        )
      }
    >
      {events?.length === 0 && <Words color={colors.quiet}>No events were recorded.</Words>}
      {newestFirst.length > 0 && (
        <View style={{ height: Math.min(TALLEST, newestFirst.length * ROOM_A_ROW) }}>
          {isDue && (
            <FlashList
              key={id}
              data={newestFirst}
              keyExtractor={event => String(event.id)}
              renderItem={({ item }) => <EventRow startedAt={startedAt} {...item} />}
              maintainVisibleContentPosition={NEWEST_IN_VIEW}
              nestedScrollEnabled
              tabIndex={0}
              role='group'
              aria-label='Events, newest first'
              testID='events'
            />
          )}
        </View>
      )}
    </Card>
  )
})
