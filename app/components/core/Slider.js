import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { clampTo } from '../../../protocol/ranges'
import { colors, TOUCH_SIZE } from '../../style/tokens'
import Tappable from './Tappable'

const THUMB = 28
// How far a finger must go before its direction counts.
const SLOP = 10

const KEY_STEPS = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 }
const SPOKEN_STEPS = { decrement: -5, increment: 5 }
const SPOKEN_ACTIONS = Object.keys(SPOKEN_STEPS).map(name => ({ name }))

function directionOf(across, down) {
  if (Math.hypot(across, down) < SLOP) return null
  return Math.abs(across) > 2 * Math.abs(down) ? 'along' : 'scroll'
}

/**
 * Whole numbers in a `range`, by a tap or a sideways drag. A touch that sets off up or down scrolls the page and changes
 * nothing, which is why this is not the usual slider: that one takes any touch for a value.
 */
export default function Slider({ label, range, value, disabled, onChange }) {
  const width = useRef(0)
  const touch = useRef(null)
  // In a drag the thumb stays under the finger, whatever `value` does.
  const [dragged, setDragged] = useState(null)
  const shown = dragged ?? value
  const span = range.max - range.min
  const percent = `${(100 * (shown - range.min)) / span}%`

  function change(wanted) {
    const next = clampTo(range, Math.round(wanted))
    if (!disabled && next !== shown) onChange(next)
    return next
  }

  function changeTo(pageX) {
    const share = (pageX - touch.current.left - THUMB / 2) / (width.current - THUMB)
    return change(range.min + share * span)
  }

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
    setDragged(changeTo(nativeEvent.pageX))
    // Keeps Android's scroll view from taking the touch back.
    return true
  }

  function end() {
    touch.current = null
    setDragged(null)
  }

  function tap() {
    if (touch.current?.direction === null) changeTo(touch.current.pageX)
    end()
  }

  function stepByKey(event) {
    if (!KEY_STEPS[event.key]) return
    event.preventDefault()
    change(shown + KEY_STEPS[event.key])
  }

  return (
    <View
      onLayout={event => (width.current = event.nativeEvent.layout.width)}
      onStartShouldSetResponderCapture={begin}
      onMoveShouldSetResponderCapture={isDrag}
      onResponderGrant={drag}
      onResponderMove={drag}
      onResponderTerminationRequest={() => false}
      onResponderRelease={end}
      onResponderTerminate={end}
    >
      <Tappable
        role='slider'
        aria-label={label}
        aria-valuemin={range.min}
        aria-valuemax={range.max}
        aria-valuenow={shown}
        accessibilityActions={SPOKEN_ACTIONS}
        onAccessibilityAction={event => change(shown + SPOKEN_STEPS[event.nativeEvent.actionName])}
        disabled={disabled}
        onPress={tap}
        onKeyDown={stepByKey}
        style={() => [styles.slider, disabled && styles.disabled]}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: percent }]} />
          <View style={[styles.thumb, { left: percent }]} />
        </View>
      </Tappable>
    </View>
  )
}

const styles = StyleSheet.create({
  slider: {
    height: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: THUMB / 2,
    touchAction: 'pan-y',
    userSelect: 'none',
  },
  disabled: { opacity: 0.33 },
  track: { height: 8, borderRadius: 4, justifyContent: 'center', backgroundColor: colors.quiet, pointerEvents: 'none' },
  fill: { height: '100%', borderRadius: 4, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderRadius: THUMB / 2,
    backgroundColor: colors.ember,
  },
})
