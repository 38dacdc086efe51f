import { useEffect } from 'react'
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useServices } from '../../context/ServicesContext'
import { describeAlarm } from '../../domain/words'
import useCommand from '../../hooks/useCommand'
import useDialog from '../../hooks/useDialog'
import useIsShort from '../../hooks/useIsShort'
import { colors, space, widths } from '../../style/tokens'
import ActionButton from '../core/ActionButton'
import Icon from '../core/Icon'
import Loop from '../core/Loop'
import Words from '../core/Words'
import AlarmReadings from './AlarmReadings'

export default function AlarmScreen({ alarm, onSetAside }) {
  const { fleet } = useServices()
  const { top } = useSafeAreaInsets()
  const short = useIsShort()
  const reset = useCommand(alarm.controllerId, 'reset_alarm')
  const dialog = useDialog(() => alarm.silenced && onSetAside())
  const { title, advice } = describeAlarm(alarm)
  const silence = () => fleet.session(alarm.controllerId).silence()
  useEffect(() => Keyboard.dismiss(), [])

  return (
    <View role='alertdialog' aria-label={`${alarm.name}: ${title}`} testID='alarm' style={styles.screen} {...dialog}>
      {!alarm.silenced && <Loop motion='flash' testID='alarm-flash' style={styles.flash} />}
      <ScrollView
        role='main'
        tabIndex={0}
        contentContainerStyle={[styles.column, styles.message, { paddingTop: top + space.l }]}
      >
        {!short && <Icon name='alert-octagon' size={56} color={colors.onAlarm} />}
        <Words kind='title' color={colors.onAlarm} style={styles.centred}>
          {alarm.name}
        </Words>
        <Words
          kind={short ? 'readout' : 'display'}
          color={colors.onAlarm}
          style={styles.centred}
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </Words>
        <AlarmReadings alarm={alarm} />
        <Words color={colors.onAlarm} style={styles.centred}>
          {advice}
        </Words>
      </ScrollView>
      {/* Reset keeps its own place, so that a second tap on Silence cannot land on it. */}
      <View style={[styles.column, styles.actions]}>
        {alarm.silenced ? (
          <ActionButton icon='eye-outline' label='Look at the controls' onPress={onSetAside} />
        ) : (
          <ActionButton icon='volume-off' label='Silence' onPress={silence} />
        )}
        <ActionButton
          icon='restore'
          label='Reset alarm'
          busy={reset.asked !== null}
          onPress={() => {
            silence()
            reset.send('reset_alarm')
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
})
