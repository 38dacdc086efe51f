import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import EmergencyStop from '../alarm/EmergencyStop'

/** The foot of every screen: banners, then Emergency stop wherever there is a controller to stop. */
export default function FootBar({ controllerId, ground, children }) {
  const { bottom, left, right } = useSafeAreaInsets()
  return (
    <View
      role='region'
      aria-label='Safety'
      style={[styles.bar, { backgroundColor: ground, paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
    >
      {children}
      {controllerId && <EmergencyStop controllerId={controllerId} />}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { maxHeight: '40%' },
})
