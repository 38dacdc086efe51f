import { memo, useSyncExternalStore } from 'react'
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

const DOT = 8

/** The cursor's line, with a dot on each curve. The plot under it is not drawn again as it moves. */
function CursorLine({ keys, values, x, y, area }) {
  const heights = keys
    .map(key => values[SERIES[key].line])
    .filter(value => value >= y.from && value <= y.to && value !== null)
  const toPixels = scaleOf(y, { ...area, y: 0 }, true)
  return (
    <View
      testID='cursor'
      style={[
        styles.line,
        { top: area.y, height: area.height, transform: [{ translateX: scaleOf(x, area)(values.atS) }] },
      ]}
    >
      {heights.map((value, index) => (
        <View key={index} style={[styles.dot, { transform: [{ translateY: toPixels(value) }] }]} />
      ))}
    </View>
  )
}

const Title = memo(function Title({ title, aside, value }) {
  return (
    <Row spread style={styles.head}>
      <AppText kind='label'>{title}</AppText>
      {aside}
      <AppText kind='label' style={styles.value}>
        {value}
      </AppText>
    </Row>
  )
})

/**
 * One plot, on which a tap, a sideways drag, a mouse or a key puts the `cursor`. A plot of one line shows its value
 * there too, since on a small screen the readout may have scrolled away.
 */
export default function Plot({ title, aside, name, description, cursor, rateUnit, ...drawing }) {
  const { keys, graph, timeline, x, y, width, height } = drawing
  const cursorS = useSyncExternalStore(cursor.subscribe, cursor.atS)
  const values = valuesAt(graph, timeline, cursorS)
  const area = areaOf(width, height)
  const timeUnder = pixels => snapTo(graph, timeAt(x, area, pixels))
  const pin = pixels => cursor.pin(timeUnder(pixels))
  const step = count => cursor.pin(stepFrom(graph, values?.atS ?? null, count))
  const { handlers, tap } = useSidewaysDrag({ onTap: pin, onDrag: pin })

  function hover({ nativeEvent: { pointerType, buttons, offsetX } }) {
    if (pointerType === 'mouse' && !buttons) cursor.hover(timeUnder(offsetX))
  }

  function onKeyDown(event) {
    if (event.key === 'Escape') cursor.pin(null)
    if (!KEY_STEPS[event.key]) return
    event.preventDefault()
    step(KEY_STEPS[event.key])
  }

  const worded = key => wordValue(key, values[key], rateUnit).join('')
  const spoken = values && keys.map(key => `${SERIES[key].name} ${worded(key)}`).join(', ')
  return (
    <View>
      {title && (
        <Title
          title={title}
          aside={aside}
          value={values && (keys[0] === 'drift' ? formatDelta(values.column) : worded(keys[0]))}
        />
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
          onPointerLeave={() => cursor.hover(null)}
          style={styles.plot}
        >
          <View role='img' aria-label={description} style={styles.drawing}>
            <PlotDrawing {...drawing} />
            {values && <CursorLine keys={keys} values={values} x={x} y={y} area={area} />}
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
  line: { position: 'absolute', left: -0.5, width: 1, backgroundColor: colors.ink, willChange: 'transform' },
  dot: {
    position: 'absolute',
    top: -DOT / 2,
    left: 0.5 - DOT / 2,
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    borderWidth: 2,
    borderColor: colors.ink,
    backgroundColor: colors.page,
  },
})
