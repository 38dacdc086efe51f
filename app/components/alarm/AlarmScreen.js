import AlertOctagonIcon from '@mdi/svg/svg/alert-octagon.svg'
import EyeOutlineIcon from '@mdi/svg/svg/eye-outline.svg'
import RestoreIcon from '@mdi/svg/svg/restore.svg'
import VolumeOffIcon from '@mdi/svg/svg/volume-off.svg'
import { useEffect } from 'react'
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useServices } from '../../context/ServicesContext'
import { describeCause } from '../../domain/alarms'
import { useSnapshot } from '../../hooks/storeQueries'
import useCommand from '../../hooks/useCommand'
import useDialog from '../../hooks/useDialog'
import useScreenSize from '../../hooks/useScreenSize'
import { colors, radii, space, widths } from '../../style/tokens'
import ActionButton from '../core/ActionButton'
import AnimatedLoop from '../core/AnimatedLoop'
import AppText from '../core/AppText'
import Icon from '../core/Icon'
import AlarmReadings from './AlarmReadings'

const Line = props => <AppText color={colors.onAlarm} style={styles.centred} {...props} />

/** Reset keeps its own place, so that a second tap on Silence cannot land on it. */
function AlarmButtons({ alarm, isOverOwnScreen, onSetAside }) {
  const { sessions } = useServices()
  const reset = useCommand(alarm.controllerId, 'reset_alarm')
  const silence = () => sessions.get(alarm.controllerId).silence()
  return (
    <View style={styles.buttons}>
      {alarm.silenced ? (
        <ActionButton
          icon={EyeOutlineIcon}
          label={isOverOwnScreen ? 'Look at the controls' : 'Set aside'}
          onPress={onSetAside}
        />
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
  )
}

export default function AlarmScreen({ alarm, isOverOwnScreen, onSetAside }) {
  const { top, left, right } = useSafeAreaInsets()
  const { isShort, isSideways } = useScreenSize()
  const context = useSnapshot(alarm.controllerId, ({ settings, latchedStop }) => ({ settings, latchedStop }))
  const dialog = useDialog(() => alarm.silenced && onSetAside())
  const [{ title, facts, advice }, ...others] = alarm.causes.map(cause => describeCause(cause, context))
  useEffect(() => Keyboard.dismiss(), [])

  const readings = <AlarmReadings alarm={alarm} />
  const buttons = <AlarmButtons alarm={alarm} isOverOwnScreen={isOverOwnScreen} onSetAside={onSetAside} />
  const insets = { paddingTop: top, paddingLeft: left, paddingRight: right }

  return (
    <View role='alertdialog' aria-label={`${alarm.name}: ${title}`} testID='alarm' style={styles.screen} {...dialog}>
      {!alarm.silenced && <AnimatedLoop motion='flash' testID='alarm-flash' style={styles.flash} />}
      <View style={[styles.fill, insets, isSideways && styles.twoColumns]}>
        <ScrollView
          role='main'
          tabIndex={0}
          style={styles.fill}
          contentContainerStyle={[styles.column, styles.message, isShort && styles.tight]}
        >
          {!isShort && others.length === 0 && <Icon source={AlertOctagonIcon} size={56} color={colors.onAlarm} />}
          <Line kind='title'>{alarm.name}</Line>
          <Line kind={isShort ? 'readout' : 'display'} maxFontSizeMultiplier={1.2}>
            {title}
          </Line>
          <Line kind='strong'>{advice}</Line>
          <Line testID='alarm-facts'>{facts}</Line>
          {!isSideways && readings}
          {others.map(other => (
            <View key={other.title} testID='alarm-other' style={styles.other}>
              <Line kind='strong'>{`Also: ${other.title}`}</Line>
              <Line kind='note'>{`${other.facts} ${other.advice}`}</Line>
            </View>
          ))}
        </ScrollView>
        <View style={[styles.column, isSideways && styles.side]}>
          {isSideways && (
            <ScrollView tabIndex={0} contentContainerStyle={styles.message}>
              {readings}
            </ScrollView>
          )}
          {buttons}
        </View>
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
  fill: { flex: 1 },
  twoColumns: { flexDirection: 'row' },
  column: { width: '100%', maxWidth: widths.column, alignSelf: 'center', padding: space.m, gap: space.m },
  side: { width: '45%', maxWidth: 340, alignSelf: 'stretch', gap: space.xs },
  tight: { gap: space.xs },
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  buttons: { gap: space.s },
  centred: { textAlign: 'center' },
  other: {
    alignSelf: 'stretch',
    padding: space.s,
    borderWidth: 1,
    borderColor: colors.onAlarm,
    borderRadius: radii.button,
  },
})
