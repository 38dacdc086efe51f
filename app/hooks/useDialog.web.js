import { useCallback } from 'react'

/** Props for a dialog's view. It takes the focus and gives it back, and Escape calls `onClose`. */
export default function useDialog(onClose) {
  const ref = useCallback(element => {
    if (!element) return undefined
    const opener = document.activeElement
    if (!element.contains(opener)) element.focus({ preventScroll: true })
    return () => opener?.focus({ preventScroll: true })
  }, [])

  return { ref, tabIndex: -1, onKeyDownCapture: event => event.key === 'Escape' && onClose() }
}
