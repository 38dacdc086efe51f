import { StyleSheet } from 'react-native'
import { whyUnavailable } from '../../domain/availability'
import { lacksCooling } from '../../domain/still'
import { useColumn, useSnapshot } from '../../hooks/storeQueries'
import OfflineNote from '../controllers/OfflineNote'
import AppText from '../core/AppText'
import Note from '../core/Note'
import { DoneButton } from '../dashboard/RunButtons'
import TemperatureStrip from './TemperatureStrip'

const isUncooled = snapshot => !whyUnavailable(snapshot, 'set_valve', { valve: 'cooling' }) && lacksCooling(snapshot)

/** What stays in view on Manual, wherever it is scrolled to. */
export default function ManualHeader({ controllerId }) {
  const { reference, drift, trend, stale } = useColumn(controllerId)
  const uncooled = useSnapshot(controllerId, isUncooled)
  return (
    <>
      <TemperatureStrip controllerId={controllerId} />
      {reference && !stale && (
        <AppText kind='note' style={styles.centred} testID='drift-in-view'>
          <AppText kind='strong'>{`Drift ${drift}`}</AppText>
          {` · ${trend}`}
        </AppText>
      )}
      {uncooled && (
        <Note role='alert' tone='caution' testID='cooling-warning'>
          The boiler is hot, and the cooling water is shut.
        </Note>
      )}
      <OfflineNote brief controllerId={controllerId} />
      <DoneButton controllerId={controllerId} />
    </>
  )
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
})
