import { useEffect } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useNotices } from '../../hooks/storeQueries'
import useScreenSize from '../../hooks/useScreenSize'
import { colors, radii, space, TOUCH_SIZE, widths } from '../../style/tokens'
import AppText from '../core/AppText'

// The characters that fit the header. More are set smaller.
const THREE_LINES = { narrow: 85, usual: 100 }

/** It lies over the header's title, the one place where it neither covers a button nor moves one. */
export default function Toast() {
  const { top, left, right } = useSafeAreaInsets()
  const { isNarrow } = useScreenSize()
  const text = useNotices(notices => notices.toast)
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text)
  }, [text])

  if (!text) return null
  const isLong = text.length > (isNarrow ? THREE_LINES.narrow : THREE_LINES.usual)
  return (
    <View style={[styles.layer, { top, left, right }]}>
      <View role='alert' testID='toast' style={styles.toast}>
        <AppText
          kind={isLong ? 'caption' : 'note'}
          color={colors.page}
          maxFontSizeMultiplier={1.2}
          style={isLong ? styles.longText : styles.text}
        >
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
    paddingVertical: 1,
    borderRadius: radii.card,
    backgroundColor: colors.ink,
  },
  text: { lineHeight: 16 },
  longText: { lineHeight: 13 },
})
