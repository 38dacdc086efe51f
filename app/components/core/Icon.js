import { StyleSheet } from 'react-native'
import { colors } from '../../style/tokens'

/** `source` is a file of `@mdi/svg`. An icon is always beside words that say the same, so screen readers skip it. */
export default function Icon({ source: Svg, size = 22, color = colors.ink }) {
  return <Svg aria-hidden width={size} height={size} fill={color} style={styles.icon} />
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0, pointerEvents: 'none' },
})
