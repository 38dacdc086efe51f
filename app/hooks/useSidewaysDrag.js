import { useRef } from 'react'

// How far a finger must go before its direction counts.
const SLOP = 10

function directionOf(across, down) {
  if (Math.hypot(across, down) < SLOP) return null
  return Math.abs(across) > 2 * Math.abs(down) ? 'along' : 'scroll'
}

/**
 * Tells a tap or a sideways drag from a touch that sets off up or down, which is left to scroll the page. `handlers` go
 * on a view, and `tap` is the `onPress` of the pressable that fills it. `onTap` and `onDrag` get the place across it.
 */
export default function useSidewaysDrag({ disabled, onTap, onDrag, onEnd }) {
  const touch = useRef(null)

  function begin({ nativeEvent: { pageX, pageY, locationX } }) {
    touch.current = { pageX, pageY, left: pageX - locationX, direction: null }
    return false
  }

  function isDrag({ nativeEvent: { pageX, pageY } }) {
    if (disabled || !touch.current) return false
    touch.current.direction ??= directionOf(pageX - touch.current.pageX, pageY - touch.current.pageY)
    return touch.current.direction === 'along'
  }

  function drag({ nativeEvent }) {
    onDrag(nativeEvent.pageX - touch.current.left)
    // Keeps Android's scroll view from taking the touch back.
    return true
  }

  function end() {
    touch.current = null
    onEnd?.()
  }

  function tap() {
    if (touch.current?.direction === null) onTap(touch.current.pageX - touch.current.left)
    end()
  }

  const handlers = {
    onStartShouldSetResponderCapture: begin,
    onMoveShouldSetResponderCapture: isDrag,
    onResponderGrant: drag,
    onResponderMove: drag,
    onResponderTerminationRequest: () => false,
    onResponderRelease: end,
    onResponderTerminate: end,
  }
  return { handlers, tap }
}
