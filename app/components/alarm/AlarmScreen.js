import AlertOctagonIcon from '@mdi/svg/svg/alert-octagon.svg'
import EyeOutlineIcon from '@mdi/svg/svg/eye-outline.svg'
import RestoreIcon from '@mdi/svg/svg/restore.svg'
import VolumeOffIcon from '@mdi/svg/svg/volume-off.svg'
import { useEffect } from 'react'
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { formatPower, formatTemperature } from '../../../protocol/wording/format'
import { SENSOR_NAMES } from '../../../protocol/wording/names'
import { useServices } from '../../context/ServicesContext'
import { describeAlarm } from '../../domain/labels'
import { useSnapshot } from '../../hooks/storeQueries'
import useAge from '../../hooks/useAge'
import useCommand from '../../hooks/useCommand'
import useDialog from '../../hooks/useDialog'
import useScreenSize from '../../hooks/useScreenSize'
import { colors, space, widths } from '../../style/tokens'
import ActionButton from '../core/ActionButton'
import AnimatedLoop from '../core/AnimatedLoop'
import AppText from '../core/AppText'
import Icon from '../core/Icon'
import Row from '../core/Row'

/** What the controller reports, never what the app asked for: the heater, and the temperature that matters most. */
function AlarmReadings({ alarm }) {
  const { status, temperatures, live, heardAt } = useSnapshot(alarm.controllerId)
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

export default function AlarmScreen({ alarm, onSetAside }) {
  const { sessions } = useServices()
  const { top } = useSafeAreaInsets()
  const { isShort } = useScreenSize()
  const reset = useCommand(alarm.controllerId, 'reset_alarm')
  const dialog = useDialog(() => alarm.silenced && onSetAside())
  const { title, advice } = describeAlarm(alarm)
  const silence = () => sessions.get(alarm.controllerId).silence()
  useEffect(() => Keyboard.dismiss(), [])

  return (
    <View role='alertdialog' aria-label={`${alarm.name}: ${title}`} testID='alarm' style={styles.screen} {...dialog}>
      {!alarm.silenced && <AnimatedLoop motion='flash' testID='alarm-flash' style={styles.flash} />}
      <ScrollView
        role='main'
        tabIndex={0}
        contentContainerStyle={[styles.column, styles.message, { paddingTop: top + space.l }]}
      >
        {!isShort && <Icon source={AlertOctagonIcon} size={56} color={colors.onAlarm} />}
        <AppText kind='title' color={colors.onAlarm} style={styles.centred}>
          {alarm.name}
        </AppText>
        <AppText
          kind={isShort ? 'readout' : 'display'}
          color={colors.onAlarm}
          style={styles.centred}
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </AppText>
        <AlarmReadings alarm={alarm} />
        <AppText color={colors.onAlarm} style={styles.centred}>
          {advice}
        </AppText>
      </ScrollView>
      {/* Reset keeps its own place, so that a second tap on Silence cannot land on it. */}
      <View style={[styles.column, styles.actions]}>
        {alarm.silenced ? (
          <ActionButton icon={EyeOutlineIcon} label='Look at the controls' onPress={onSetAside} />
        ) : (
          <ActionButton icon={VolumeOffIcon} label='Silence' onPress={silence} />
        )}
        <ActionButton
          icon={RestoreIcon}
          label='Reset alarm'
          busy={reset.pending !== null}
          onPress={() => {
            silence()
            reset.send()
          }}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  screen: {
    ...StyleSheet.absoluteFillObject,
    backgroundColor: colors.alarmDeep,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  flash: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.alarm, pointerEvents: 'none' },
  column: { width: '100%', maxWidth: widths.column, alignSelf: 'center', padding: space.m, gap: space.m },
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  actions: { gap: space.s },
  centred: { textAlign: 'center' },
  readings: { gap: space.s },
  row: { justifyContent: 'center', columnGap: 40 },
  reading: { alignItems: 'center' },
})
