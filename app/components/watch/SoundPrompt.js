import { useSyncExternalStore } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import { maySound, onSoundPermitted } from '../../device/soundPermit'
import { colors, space, TOUCH_SIZE } from '../../style/tokens'
import Icon from '../core/Icon'
import Words from '../core/Words'

/** Any tap on the page allows sound, so this button needs no action of its own. */
export default function SoundPrompt() {
  if (useSyncExternalStore(onSoundPermitted, maySound)) return null
  return (
    <Pressable role='button' testID='sound-prompt' style={({ pressed }) => [styles.strip, pressed && styles.pressed]}>
      <Icon name='volume-off' color={colors.caution} />
      <Words kind='note' style={styles.words}>
        Tap to allow alarm sound
      </Words>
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
  words: { flexShrink: 1 },
})
