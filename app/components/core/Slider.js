import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { clampTo } from '../../../protocol/ranges'
import useSidewaysDrag from '../../hooks/useSidewaysDrag'
import { colors, TOUCH_SIZE } from '../../style/tokens'
import Tappable from './Tappable'

const THUMB = 28

const KEY_STEPS = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 }
const SPOKEN_STEPS = { decrement: -5, increment: 5 }
const SPOKEN_ACTIONS = Object.keys(SPOKEN_STEPS).map(name => ({ name }))

/**
 * Whole numbers in a `range`, by a tap or a sideways drag. A touch that sets off up or down scrolls the page and changes
 * nothing, which is why this is not the usual slider: that one takes any touch for a value.
 */
export default function Slider({ label, range, value, disabled, onChange }) {
  const width = useRef(0)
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

  const changeAt = x => change(range.min + (span * (x - THUMB / 2)) / (width.current - THUMB))
  const { handlers, tap } = useSidewaysDrag({
    disabled,
    onTap: changeAt,
    onDrag: x => setDragged(changeAt(x)),
    onEnd: () => setDragged(null),
  })

  function stepByKey(event) {
    if (!KEY_STEPS[event.key]) return
    event.preventDefault()
    change(shown + KEY_STEPS[event.key])
  }

  return (
    <View onLayout={event => (width.current = event.nativeEvent.layout.width)} {...handlers}>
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
