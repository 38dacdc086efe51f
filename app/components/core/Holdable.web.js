import { Pressable } from 'react-native'

// Gesture-handler would add itself and Reanimated, a third more, to the page's first download.
export default function Holdable({ onHold, ...rest }) {
  return <Pressable onLongPress={onHold} {...rest} />
}
