import { View } from 'react-native'
import { colors } from '../../style/tokens'
import Words from './Words'

/** A named value. An `old` one is drawn quiet. */
export default function Figure({ label, value, kind = 'figure', old, color = colors.ink, testID, style }) {
  return (
    <View style={style}>
      <Words kind='note' color={colors.quiet}>
        {label}
      </Words>
      <Words kind={kind} color={old ? colors.quiet : color} testID={testID}>
        {value}
      </Words>
    </View>
  )
}
