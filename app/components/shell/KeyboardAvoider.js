import { useSyncExternalStore } from 'react'
import { Keyboard, KeyboardAvoidingView, Platform, StyleSheet } from 'react-native'

function onKeyboard(listener) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map(type => Keyboard.addListener(type, listener))
  return () => subscriptions.forEach(subscription => subscription.remove())
}

/** Shrinks the whole app to the space above the keyboard. Edge-to-edge Android needs this as much as iOS does. */
export default function KeyboardAvoider({ children }) {
  // Android puts a closed keyboard's top short of the screen's foot by its system bars, which would leave a strip.
  const isOpen = useSyncExternalStore(onKeyboard, () => Keyboard.isVisible())
  return (
    <KeyboardAvoidingView behavior='padding' enabled={isOpen || Platform.OS === 'ios'} style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
