import { useCallback, useRef } from 'react'

/** Props for a dialog's view. It takes the focus and gives it back, and Escape calls `onClose`. */
export default function useDialog(onClose) {
  const opener = useRef(null)
  const ref = useCallback(element => {
    if (!element) return opener.current?.focus({ preventScroll: true })
    if (element.contains(document.activeElement)) return undefined
    opener.current = document.activeElement
    return element.focus({ preventScroll: true })
  }, [])

  return { ref, tabIndex: -1, onKeyDownCapture: event => event.key === 'Escape' && onClose() }
}
