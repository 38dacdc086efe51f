import { StyleSheet } from 'react-native'
import { SENSORS } from '../../../protocol/equipment'
import { space } from '../../style/tokens'
import Row from '../core/Row'
import Temperature from '../still/Temperature'

export default function TemperatureStrip({ controllerId }) {
  return (
    <Row wrap role='group' aria-label='Temperatures in °C' style={styles.strip}>
      {SENSORS.map(sensor => (
        <Temperature key={sensor} compact controllerId={controllerId} sensor={sensor} style={styles.cell} />
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  strip: { gap: 0 },
  cell: { flexGrow: 1, minWidth: '20%', alignItems: 'center', paddingHorizontal: space.xs / 2 },
})
