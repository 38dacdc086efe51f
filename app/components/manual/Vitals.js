import { StyleSheet } from 'react-native'
import { whyUnavailable } from '../../domain/availability'
import { lacksCooling } from '../../domain/takeoff'
import useColumn from '../../hooks/useColumn'
import useLive from '../../hooks/useLive'
import OfflineNote from '../controllers/OfflineNote'
import Note from '../core/Note'
import Words from '../core/Words'
import DoneButton from '../dashboard/DoneButton'
import TemperatureStrip from './TemperatureStrip'

const isUncooled = snapshot => !whyUnavailable(snapshot, 'cooling') && lacksCooling(snapshot)

/** What stays in view on Manual, wherever it is scrolled to. */
export default function Vitals({ controllerId }) {
  const { reference, drift, trend, old } = useColumn(controllerId)
  const uncooled = useLive(controllerId, isUncooled)
  return (
    <>
      <TemperatureStrip controllerId={controllerId} />
      {reference && !old && (
        <Words kind='note' style={styles.centred} testID='drift-in-view'>
          <Words kind='strong'>{`Drift ${drift}`}</Words>
          {` · ${trend}`}
        </Words>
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
