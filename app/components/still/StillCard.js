import { StyleSheet, View } from 'react-native'
import { outletOf } from '../../../protocol/equipment'
import { isMashing } from '../../domain/still'
import { useSnapshot } from '../../hooks/storeQueries'
import { space } from '../../style/tokens'
import Card from '../core/Card'
import StillDrawing from './StillDrawing'
import Temperature from './Temperature'

const TOP_TO_BOTTOM = ['vent', 'takeoff', 'column', 'boiler', 'mash']

const drawn = ({ status, settings }) => ({
  valves: status?.valves,
  outlets: { heads: outletOf('heads', settings), takeoff: outletOf('takeoff', settings) },
  heating: status?.powerPct > 0,
  mashing: isMashing(status ?? {}),
})

/** The drawing, with each temperature beside its probe. `isDuplicate` is for a screen that shows them elsewhere too. */
export default function StillCard({ controllerId, isDuplicate, children }) {
  const drawing = useSnapshot(controllerId, drawn)
  const live = useSnapshot(controllerId, snapshot => snapshot.live)

  return (
    <Card>
      <View style={styles.still}>
        <View style={[styles.drawing, !live && styles.stale]}>
          <StillDrawing probes {...drawing} />
        </View>
        <View style={styles.temperatures}>
          {TOP_TO_BOTTOM.map(sensor => (
            <Temperature
              key={sensor}
              controllerId={controllerId}
              sensor={sensor}
              isDuplicate={isDuplicate}
              style={styles.band}
            />
          ))}
        </View>
      </View>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  still: { flexDirection: 'row', gap: space.s },
  drawing: { flex: 1, height: 320, alignSelf: 'center' },
  stale: { opacity: 0.4 },
  temperatures: { flex: 1, minWidth: 132 },
  band: { flexGrow: 1, minHeight: 64, justifyContent: 'center' },
})
