import { useEffect } from 'react'
import { BackHandler } from 'react-native'

/** Props for a dialog's view. Android's Back and VoiceOver's escape gesture call `onClose`. */
export default function useDialog(onClose) {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose()
      return true
    })
    return () => subscription.remove()
  }, [onClose])

  return { onAccessibilityEscape: onClose }
}
