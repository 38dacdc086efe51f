import { Pressable, StyleSheet } from 'react-native'

/** A switch or radio button. The web build presses only buttons with Space, so that key is added here. */
export default function Toggleable({ checked, disabled, onPress, style, ...rest }) {
  const pressWithSpace = event => {
    if (event.key !== ' ' || disabled) return
    event.preventDefault()
    if (!event.repeat) onPress()
  }
  return (
    <Pressable
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={pressWithSpace}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...rest}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.55 },
})
