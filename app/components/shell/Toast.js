import { useEffect } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useNotices } from '../../hooks/storeQueries'
import { colors, radii, space } from '../../style/tokens'
import AppText from '../core/AppText'

/** Taps pass through it, so it never stands between a finger and a control. */
export default function Toast() {
  const text = useNotices(notices => notices.toast)
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text)
  }, [text])

  if (!text) return null
  return (
    <View style={styles.layer}>
      <View role='alert' testID='toast' style={styles.toast}>
        <AppText color={colors.page}>{text}</AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, right: 0, bottom: 0, padding: space.m, pointerEvents: 'none' },
  toast: {
    alignSelf: 'center',
    flexShrink: 1,
    padding: space.l,
    borderRadius: radii.card,
    backgroundColor: colors.ink,
  },
})
