import { StyleSheet, View } from 'react-native'
import { colors } from '../../style/tokens'

/** How much of something is done, from 0 to 1. It does not animate, so a long watch costs nothing. */
export default function Progress({ label, done, thin }) {
  const percent = Math.round(Math.min(1, Math.max(0, done)) * 100)
  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, thin && styles.thin]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: 5, backgroundColor: colors.rule, overflow: 'hidden' },
  thin: { height: 4 },
  fill: { height: '100%', backgroundColor: colors.ember },
})
