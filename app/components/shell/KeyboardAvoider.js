import { KeyboardAvoidingView, StyleSheet } from 'react-native'

/** Shrinks the whole app to the space above the keyboard. Edge-to-edge Android needs this as much as iOS does. */
export default function KeyboardAvoider({ children }) {
  return (
    <KeyboardAvoidingView behavior='padding' style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
