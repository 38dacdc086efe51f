import { StyleSheet, View } from 'react-native'
import { formatDegrees, formatPower, formatRate, formatSpan } from '../../../protocol/wording/format'
import { SENSOR_NAMES } from '../../../protocol/wording/names'
import { CONNECTIONS } from '../../domain/labels'
import { keySensors } from '../../domain/still'
import { usePairedController, useSnapshot } from '../../hooks/storeQueries'
import { colors, space } from '../../style/tokens'
import AppText from '../core/AppText'

/** The freeHeight that a readout such as "100.0" and its label take, in multiples of its font size. */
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
  const freeHeight = height - 1.3 * state - 6 * small
  const stacked = Math.min(width / READOUT.width, freeHeight / count / READOUT.height)
  const abreast = Math.min(width / count / READOUT.width, freeHeight / READOUT.height)
  return { small, state, readout: Math.max(stacked, abreast), direction: abreast > stacked ? 'row' : 'column' }
}

// The type already fills the screen, so the system's text size would only push it off.
const textProps = (fontSize, color = colors.accent) => ({
  color,
  allowFontScaling: false,
  numberOfLines: 1,
  style: { fontSize, lineHeight: Math.round(1.1 * fontSize), textAlign: 'center' },
})

export default function DarkReadouts({ controllerId, box }) {
  const { name } = usePairedController(controllerId)
  const { status, temperatures, settings, connection } = useSnapshot(controllerId)
  const sensors = keySensors(status)
  const { small, state, readout, direction } = fit(box, sensors.length)

  return (
    <View style={styles.all}>
      <View>
        <AppText {...textProps(small)}>
          {CONNECTIONS[connection].label} · {name}
        </AppText>
        <AppText kind='display' {...textProps(state)}>
          {status.state}
        </AppText>
      </View>
      <View style={[styles.readouts, { flexDirection: direction }]}>
        {sensors.map(sensor => (
          <View key={sensor}>
            <AppText {...textProps(Math.max(14, readout / 5))}>{SENSOR_NAMES[sensor]} °C</AppText>
            <AppText kind='display' {...textProps(readout, colors.rule)}>
              {formatDegrees(temperatures[sensor])}
            </AppText>
          </View>
        ))}
      </View>
      <AppText kind='strong' {...textProps(small, colors.rule)} numberOfLines={2}>
        {summaryOf(status, settings)}
      </AppText>
      <AppText kind='note' {...textProps(14)}>
        Touch to go back
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  all: { flex: 1, gap: space.s },
  readouts: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly' },
})
