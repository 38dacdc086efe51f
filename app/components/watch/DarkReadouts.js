import { StyleSheet, View } from 'react-native'
import { formatDegrees, formatPower, formatRate, formatSpan } from '../../domain/format'
import { keySensors } from '../../domain/keySensors'
import { CONNECTIONS, SENSOR_NAMES } from '../../domain/words'
import useController from '../../hooks/useController'
import useLive from '../../hooks/useLive'
import { colors, space } from '../../style/tokens'
import Words from '../core/Words'

/** The room that a readout such as "100.0" and its label take, in multiples of its font size. */
const READOUT = { width: 3, height: 1.35 }

function summaryOf({ powerPct, rateMlH, run }, { rateUnit }) {
  const parts = [`Heater ${formatPower(powerPct)}`]
  if (rateMlH > 0) parts.push(formatRate(rateMlH, rateUnit))
  if (run?.stageLeftS > 0) parts.push(`${formatSpan(run.stageLeftS)} left`)
  return parts.join(' · ')
}

/** The largest type with which everything fits the box, with the readouts side by side if that makes them larger. */
function fit({ width, height }, count) {
  const small = Math.max(14, Math.min(width / 20, height / 24))
  const state = Math.min(width / 6, height / 8)
  const room = height - 1.3 * state - 6 * small
  const stacked = Math.min(width / READOUT.width, room / count / READOUT.height)
  const abreast = Math.min(width / count / READOUT.width, room / READOUT.height)
  return { small, state, readout: Math.max(stacked, abreast), direction: abreast > stacked ? 'row' : 'column' }
}

// The type already fills the screen, so the system's text size would only push it off.
const line = (fontSize, color = colors.accent) => ({
  color,
  allowFontScaling: false,
  numberOfLines: 1,
  style: { fontSize, lineHeight: Math.round(1.1 * fontSize), textAlign: 'center' },
})

export default function DarkReadouts({ controllerId, box }) {
  const { name } = useController(controllerId)
  const { status, temperatures, settings, connection } = useLive(controllerId)
  const sensors = keySensors(status)
  const { small, state, readout, direction } = fit(box, sensors.length)

  return (
    <View style={styles.all}>
      <View>
        <Words {...line(small)}>
          {CONNECTIONS[connection].label} · {name}
        </Words>
        <Words kind='display' {...line(state)}>
          {status.state}
        </Words>
      </View>
      <View style={[styles.readouts, { flexDirection: direction }]}>
        {sensors.map(sensor => (
          <View key={sensor}>
            <Words {...line(Math.max(14, readout / 5))}>{SENSOR_NAMES[sensor]} °C</Words>
            <Words kind='display' {...line(readout, colors.rule)}>
              {formatDegrees(temperatures[sensor])}
            </Words>
          </View>
        ))}
      </View>
      <Words kind='strong' {...line(small, colors.rule)} numberOfLines={2}>
        {summaryOf(status, settings)}
      </Words>
      <Words kind='note' {...line(14)}>
        Touch to go back
      </Words>
    </View>
  )
}

const styles = StyleSheet.create({
  all: { flex: 1, gap: space.s },
  readouts: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly' },
})
