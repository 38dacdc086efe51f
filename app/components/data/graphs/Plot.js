import { useSyncExternalStore } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { formatDelta, formatDuration } from '../../../../protocol/wording/format'
import useSidewaysDrag from '../../../hooks/useSidewaysDrag'
import { colors, radii, space } from '../../../style/tokens'
import AppText from '../../core/AppText'
import Row from '../../core/Row'
import { areaOf, scaleOf, timeAt } from './axes'
import { snapTo, stepFrom, valuesAt } from './cursor'
import PlotDrawing from './PlotDrawing'
import { SERIES, wordValue } from './series'

const KEY_STEPS = { ArrowLeft: -1, ArrowRight: 1, PageUp: -12, PageDown: 12, Home: -Infinity, End: Infinity }
const SPOKEN_STEPS = { decrement: -6, increment: 6 }
const SPOKEN_ACTIONS = Object.keys(SPOKEN_STEPS).map(name => ({ name }))

// These two follow each move of the cursor, and the plot under them is not drawn again.

function CursorLine({ cursor, graph, timeline, x, area }) {
  const values = valuesAt(graph, timeline, useSyncExternalStore(cursor.subscribe, cursor.atS))
  if (!values) return null
  return <View testID='cursor' style={[styles.line, { transform: [{ translateX: scaleOf(x, area)(values.atS) }] }]} />
}

function CursorValue({ cursor, graph, timeline, seriesKey, rateUnit }) {
  const text = useSyncExternalStore(cursor.subscribe, () => {
    const values = valuesAt(graph, timeline, cursor.atS())
    if (!values) return ''
    return seriesKey === 'drift'
      ? formatDelta(values.column)
      : wordValue(seriesKey, values[seriesKey], rateUnit).join('')
  })
  return (
    <AppText kind='label' style={styles.value}>
      {text}
    </AppText>
  )
}

/**
 * One plot, on which a tap, a sideways drag, a mouse or a key puts the `cursor`. A plot of one line shows its value
 * there too, since on a small screen the readout may have scrolled away.
 */
export default function Plot({ title, aside, name, description, cursor, rateUnit, ...drawing }) {
  const { keys, graph, timeline, x, width, height } = drawing
  // A screen reader is told where the cursor has come to rest.
  const values = valuesAt(graph, timeline, useSyncExternalStore(cursor.subscribe, cursor.pinnedS))
  const area = areaOf(width, height)
  const timeUnder = pixels => snapTo(graph, timeAt(x, area, pixels))
  const pointAt = pixels => cursor.hover(timeUnder(pixels))
  const step = count => cursor.pin(stepFrom(graph, values?.atS ?? null, count))
  const { handlers, tap } = useSidewaysDrag({ onTap: pointAt, onDrag: pointAt, onEnd: () => cursor.pin(cursor.atS()) })

  function hover({ nativeEvent: { pointerType, buttons, offsetX } }) {
    if (pointerType === 'mouse' && !buttons) pointAt(offsetX)
  }

  function onKeyDown(event) {
    if (event.key === 'Escape') cursor.pin(null)
    if (!KEY_STEPS[event.key]) return
    event.preventDefault()
    step(KEY_STEPS[event.key])
  }

  const spoken =
    values && keys.map(key => `${SERIES[key].name} ${wordValue(key, values[key], rateUnit).join('')}`).join(', ')
  const following = { cursor, graph, timeline }
  return (
    <View>
      {title && (
        <Row spread style={styles.head}>
          <AppText kind='label'>{title}</AppText>
          {aside}
          <CursorValue {...following} seriesKey={keys[0]} rateUnit={rateUnit} />
        </Row>
      )}
      <View {...handlers}>
        <Pressable
          testID='graph'
          role='slider'
          aria-label={`Cursor on the ${name}`}
          aria-valuemin={Math.floor(graph.fromS)}
          aria-valuemax={Math.ceil(graph.toS)}
          aria-valuenow={Math.round(values?.atS ?? graph.toS)}
          aria-valuetext={values ? `${formatDuration(values.atS)}: ${spoken}` : description}
          accessibilityActions={SPOKEN_ACTIONS}
          onAccessibilityAction={event => step(SPOKEN_STEPS[event.nativeEvent.actionName])}
          onPress={tap}
          onKeyDown={onKeyDown}
          onPointerMove={hover}
          onPointerLeave={({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && cursor.hover(null)}
          style={styles.plot}
        >
          <View role='img' aria-label={description} style={styles.drawing}>
            <PlotDrawing {...drawing} />
            <CursorLine {...following} x={x} area={area} />
          </View>
        </Pressable>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  head: { paddingTop: 2, paddingBottom: 2, paddingRight: space.s },
  value: { minWidth: 58, textAlign: 'right' },
  plot: {
    touchAction: 'pan-y',
    userSelect: 'none',
    cursor: 'crosshair',
    borderRadius: radii.button,
    outlineOffset: -2,
  },
  drawing: { pointerEvents: 'none' },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -0.75,
    width: 1.5,
    backgroundColor: colors.ink,
    willChange: 'transform',
  },
})
