import { StyleSheet } from 'react-native'
import { formatDuration, formatEnergy } from '../../domain/format'
import { space } from '../../style/tokens'
import Card from '../core/Card'
import Figure from '../core/Figure'
import Row from '../core/Row'

export default function EnergyCard({ run }) {
  return (
    <Card title='Energy'>
      <Row wrap style={styles.figures}>
        <Figure label='Used' kind='readout' value={formatEnergy(run.energyKWh)} testID='energy' style={styles.figure} />
        <Figure
          label='Run time'
          kind='readout'
          value={formatDuration(run.elapsedS)}
          testID='run-time'
          style={styles.figure}
        />
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  figures: { columnGap: space.xl },
  figure: { flexGrow: 1 },
})
