import VolumeOffIcon from '@mdi/svg/svg/volume-off.svg'
import { useSyncExternalStore } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import { maySound, onSoundPermitted } from '../../device/browser'
import { colors, space, TOUCH_SIZE } from '../../style/tokens'
import AppText from '../core/AppText'
import Icon from '../core/Icon'

/** Any tap on the page allows sound, so this button needs no action of its own. */
export default function SoundPrompt() {
  if (useSyncExternalStore(onSoundPermitted, maySound)) return null
  return (
    <Pressable role='button' testID='sound-prompt' style={({ pressed }) => [styles.strip, pressed && styles.pressed]}>
      <Icon source={VolumeOffIcon} color={colors.caution} />
      <AppText kind='note' style={styles.text}>
        Tap to allow alarm sound
      </AppText>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  strip: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.l,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    backgroundColor: colors.cautionWash,
  },
  pressed: { opacity: 0.55 },
  text: { flexShrink: 1 },
})
