import { Pressable, StyleSheet, View } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import useFed from '../../hooks/useFed'
import { colors, radii, space, widths } from '../../style/tokens'
import Icon from '../core/Icon'
import Words from '../core/Words'

/** Never disabled, and never asks. With several controllers it names the one that it stops. */
export default function EmergencyStop({ controllerId }) {
  const { fleet } = useServices()
  const name = useFed(['controllers'], all => all.length > 1 && all.find(({ id }) => id === controllerId)?.name)

  return (
    <View style={styles.place}>
      <Pressable
        role='button'
        aria-label='Emergency stop'
        accessibilityHint={name || undefined}
        onPress={() => fleet.session(controllerId).emergencyStop()}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <Icon name='alert-octagon' size={28} color={colors.onAlarm} />
        <View style={styles.words}>
          <Words kind='figure' color={colors.onAlarm} maxFontSizeMultiplier={1.4}>
            Emergency stop
          </Words>
          {name && (
            <Words kind='caption' color={colors.onAlarm} numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {name}
            </Words>
          )}
        </View>
      </Pressable>
    </View>
  )
}

const styles = StyleSheet.create({
  place: {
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
  pressed: { backgroundColor: colors.alarmDeep },
  words: { flexShrink: 1 },
})
