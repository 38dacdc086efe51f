import { StyleSheet } from 'react-native'
import { colors } from '../../style/tokens'
import AnimatedLoop from './AnimatedLoop'

export default function Spinner({ label = 'Waiting for the controller', color = colors.ember }) {
  return (
    <AnimatedLoop
      motion='spin'
      accessible
      role='progressbar'
      aria-label={label}
      testID='pending'
      style={[styles.ring, { borderColor: color }, styles.gap]}
    />
  )
}

const styles = StyleSheet.create({
  ring: { width: 20, height: 20, borderRadius: 10, borderWidth: 3 },
  gap: { borderTopColor: 'transparent' },
})
