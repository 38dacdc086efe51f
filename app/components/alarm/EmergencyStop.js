import AlertOctagonIcon from '@mdi/svg/svg/alert-octagon.svg'
import { useRef } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import { usePairedController, usePairedControllers } from '../../hooks/storeQueries'
import useScreenSize from '../../hooks/useScreenSize'
import { colors, radii, space, TOUCH_SIZE, widths } from '../../style/tokens'
import AppText from '../core/AppText'
import Icon from '../core/Icon'

// A press is reported within this time of the finger's lifting.
const RELEASE_MS = 1000

/** Never disabled, and never asks. With several controllers it names the one that it stops. */
export default function EmergencyStop({ controllerId }) {
  const { sessions } = useServices()
  const hasSeveral = usePairedControllers(all => all.length > 1)
  const controller = usePairedController(controllerId)
  const name = hasSeveral ? controller?.name : undefined
  const { isSideways } = useScreenSize()

  // Another controller's alarm may rename the button while a finger is on it.
  const touch = useRef(null)
  function stop() {
    // A screen reader presses with no touch, and a finger that slid off earlier must not aim that.
    const isTouched = touch.current && performance.now() < touch.current.until
    sessions.get(isTouched ? touch.current.controllerId : controllerId).emergencyStop()
    touch.current = null
  }

  return (
    <View style={[styles.container, isSideways && styles.lowContainer]}>
      <Pressable
        role='button'
        aria-label='Emergency stop'
        accessibilityHint={name}
        onPressIn={() => (touch.current = { controllerId, until: Infinity })}
        onPressOut={() => touch.current && (touch.current.until = performance.now() + RELEASE_MS)}
        onPress={stop}
        style={({ pressed }) => [styles.button, isSideways && styles.lowButton, pressed && styles.pressed]}
      >
        <Icon source={AlertOctagonIcon} size={28} color={colors.onAlarm} />
        <View style={styles.text}>
          <AppText kind='figure' color={colors.onAlarm} maxFontSizeMultiplier={1.4}>
            Emergency stop
          </AppText>
          {name && (
            <AppText kind='caption' color={colors.onAlarm} numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {name}
            </AppText>
          )}
        </View>
      </Pressable>
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: widths.column,
    alignSelf: 'center',
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
  button: {
    minHeight: 56,
    paddingHorizontal: space.m,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.alarm,
  },
  lowContainer: { paddingVertical: space.xs },
  lowButton: { minHeight: TOUCH_SIZE },
  pressed: { backgroundColor: colors.alarmDeep },
  text: { flexShrink: 1 },
})
