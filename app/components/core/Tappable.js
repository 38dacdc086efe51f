import { Pressable, StyleSheet } from 'react-native'
import { useTapGuard } from '../../context/TapGuardContext'

/** Whatever can be pressed, but for Emergency stop. A double tap presses it once, unless it is `repeatable`. */
export default function Tappable({ repeatable, onPress, style, ...rest }) {
  const guard = useTapGuard()
  function press(event) {
    if (!repeatable) guard()
    onPress?.(event)
  }
  const fadeWhenPressed = ({ pressed }) => [style, pressed && styles.pressed]
  return <Pressable onPress={press} style={typeof style === 'function' ? style : fadeWhenPressed} {...rest} />
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.55 },
})
