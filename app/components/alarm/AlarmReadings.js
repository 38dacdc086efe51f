import { StyleSheet, View } from 'react-native'
import { formatPower, formatTemperature } from '../../domain/format'
import { SENSOR_NAMES } from '../../domain/words'
import useAge from '../../hooks/useAge'
import useLive from '../../hooks/useLive'
import { colors, space } from '../../style/tokens'
import Row from '../core/Row'
import Words from '../core/Words'

/** What the controller reports, never what the app asked for: the heater, and the temperature that matters most. */
export default function AlarmReadings({ alarm }) {
  const { status, temperatures, live, heardAt } = useLive(alarm.controllerId)
  const age = useAge(live ? null : heardAt)
  const sensor = alarm.probe ?? (alarm.kind === 'vent' ? 'vent' : 'boiler')
  const readings = [
    ['Heater', formatPower(status?.powerPct), 'alarm-power'],
    [SENSOR_NAMES[sensor], formatTemperature(temperatures[sensor]), 'alarm-temperature'],
  ]

  return (
    <View style={styles.readings}>
      <Row wrap style={styles.row}>
        {readings.map(([label, value, testID]) => (
          <View key={testID} style={styles.reading}>
            <Words color={colors.onAlarm}>{live ? `${label} now` : label}</Words>
            <Words kind='readout' color={colors.onAlarm} testID={testID}>
              {value}
            </Words>
          </View>
        ))}
      </Row>
      {status?.powerPct > 0 && (
        <Words kind='strong' color={colors.onAlarm} style={styles.centred}>
          The heater is reported on. Switch it off by hand if this does not change.
        </Words>
      )}
      {!live && (
        <Words kind='strong' color={colors.onAlarm} style={styles.centred}>
          {age ? `Offline: these values are ${age} old.` : 'No values have arrived yet.'}
        </Words>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  readings: { gap: space.s },
  row: { justifyContent: 'center', columnGap: 40 },
  reading: { alignItems: 'center' },
  centred: { textAlign: 'center' },
})
