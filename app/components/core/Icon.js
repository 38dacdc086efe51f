import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { colors } from '../../style/tokens'

/** Always beside words that say the same, so screen readers skip it. */
export default function Icon({ name, size = 22, color = colors.ink }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />
}
