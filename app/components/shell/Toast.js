import { useEffect } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useNotices } from '../../hooks/storeQueries'
import { colors, radii, space, TOUCH_SIZE, widths } from '../../style/tokens'
import AppText from '../core/AppText'

/** It lies over the header's title, the one place where it neither covers a button nor moves one. */
export default function Toast() {
  const { top, left, right } = useSafeAreaInsets()
  const text = useNotices(notices => notices.toast)
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text)
  }, [text])

  if (!text) return null
  return (
    <View style={[styles.layer, { top, left, right }]}>
      <View role='alert' testID='toast' style={styles.toast}>
        <AppText kind='note' color={colors.page} maxFontSizeMultiplier={1.2} style={styles.text}>
          {text}
        </AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    paddingTop: 2,
    paddingLeft: TOUCH_SIZE + space.xs,
    paddingRight: space.xs,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: widths.column,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space.m,
    paddingVertical: 3,
    borderRadius: radii.card,
    backgroundColor: colors.ink,
  },
  text: { lineHeight: 16 },
})
