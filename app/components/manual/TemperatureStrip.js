import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { SENSORS } from '../../../protocol/equipment'
import { formatDegrees } from '../../../protocol/wording/format'
import { isFitted, SHORT_SENSOR_NAMES } from '../../domain/still'
import { useSnapshot } from '../../hooks/storeQueries'
import useScreenSize from '../../hooks/useScreenSize'
import { colors, TOUCH_SIZE } from '../../style/tokens'
import AppText from '../core/AppText'

const readingsOf = ({ status, temperatures, live }) =>
  SENSORS.filter(sensor => isFitted(status, sensor)).map(sensor => ({
    sensor,
    live,
    value: formatDegrees(temperatures[sensor]),
  }))

const Reading = memo(function Reading({ sensor, value, live, kind }) {
  return (
    <View style={styles.cell}>
      <AppText kind='caption' color={colors.quiet} maxFontSizeMultiplier={1.2}>
        {SHORT_SENSOR_NAMES[sensor]}
      </AppText>
      <AppText
        kind={kind}
        color={live ? colors.ink : colors.quiet}
        maxFontSizeMultiplier={1.1}
        testID={`temp-${sensor}`}
      >
        {value}
      </AppText>
    </View>
  )
})

/** Every fitted probe, for a page's toolbar. */
export default function TemperatureStrip({ controllerId }) {
  const readings = useSnapshot(controllerId, readingsOf)
  const { isNarrow, isSideways } = useScreenSize()
  return (
    <View role='group' aria-label='Temperatures in °C' style={[styles.strip, !isSideways && styles.across]}>
      {readings.map(reading => (
        <Reading key={reading.sensor} kind={isNarrow || isSideways ? 'strong' : 'figure'} {...reading} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  strip: { flex: 1, minHeight: TOUCH_SIZE, overflow: 'hidden' },
  across: { flexDirection: 'row' },
  cell: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
})
