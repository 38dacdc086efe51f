import { StyleSheet, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { keySensors } from '../../domain/keySensors'
import useIsWide from '../../hooks/useIsWide'
import useLive from '../../hooks/useLive'
import Row from '../core/Row'
import Temperature from '../still/Temperature'

// The height at which the still's last temperature clears Emergency stop.
const STILL_IN_VIEW_FROM = 800

/** The run's two main temperatures, on a phone too short to show them beside the still without scrolling. */
export default function KeyTemperatures({ controllerId }) {
  const { height } = useWindowDimensions()
  const { top, bottom } = useSafeAreaInsets()
  const sensors = useLive(controllerId, ({ status }) => keySensors(status ?? {}).slice(0, 2))
  if (useIsWide() || height - top - bottom >= STILL_IN_VIEW_FROM) return null
  return (
    <Row wrap testID='key-temperatures'>
      {sensors.map(sensor => (
        <Temperature key={sensor} echo controllerId={controllerId} sensor={sensor} style={styles.half} />
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  half: { minWidth: '48%' },
})
