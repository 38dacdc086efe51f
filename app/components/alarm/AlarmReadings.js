import { StyleSheet, View } from 'react-native'
import { formatPower, formatTemperature } from '../../../protocol/wording/format'
import { SENSOR_NAMES } from '../../../protocol/wording/names'
import { useSnapshot } from '../../hooks/storeQueries'
import useAge from '../../hooks/useAge'
import { colors, space } from '../../style/tokens'
import AppText from '../core/AppText'
import Row from '../core/Row'

/** What the controller reports, never what the app asked for: the heater, and the temperature that matters most. */
export default function AlarmReadings({ alarm }) {
  const { status, temperatures, live, heardAt } = useSnapshot(alarm.controllerId)
  const age = useAge(live ? null : heardAt)
  const usual = status?.mode === 'mashing' && alarm.kind !== 'boiler' ? 'mash' : 'boiler'
  const sensor = [alarm.probe, alarm.kind, usual].find(name => Object.hasOwn(SENSOR_NAMES, name))
  const readings = [
    ['Heater', formatPower(status?.powerPct), 'alarm-power'],
    [SENSOR_NAMES[sensor], formatTemperature(temperatures[sensor]), 'alarm-temperature'],
  ]

  return (
    <View style={styles.readings}>
      <Row wrap style={styles.row}>
        {readings.map(([label, value, testID]) => (
          <View key={testID} style={styles.reading}>
            <AppText color={colors.onAlarm}>{live ? `${label} now` : label}</AppText>
            <AppText kind='readout' color={colors.onAlarm} testID={testID}>
              {value}
            </AppText>
          </View>
        ))}
      </Row>
      {status?.powerPct > 0 && (
        <AppText kind='strong' color={colors.onAlarm} style={styles.centred}>
          The heater is reported on. Switch it off by hand if this does not change.
        </AppText>
      )}
      {!live && (
        <AppText kind='strong' color={colors.onAlarm} style={styles.centred}>
          {age ? `Offline: these values are ${age} old.` : 'No values have arrived yet.'}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  readings: { gap: space.s },
  row: { justifyContent: 'center' },
  reading: { alignItems: 'center', paddingHorizontal: space.s },
})
