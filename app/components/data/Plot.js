import { memo } from 'react'
import { View } from 'react-native'
import Svg, { G, Path, Rect, Text } from 'react-native-svg'
import { Curve } from 'victory-native/lib/components/victory-primitives/curve'
import { formatDuration } from '../../../protocol/wording/format'
import { colors, fonts, textSizes } from '../../style/tokens'
import { areaOf, scaleOf, ticksOf } from './axes'

const GAP = { _x: 0, _y: null }

const toPoints = strokes => strokes.flatMap(stroke => [...stroke.map(([_x, _y]) => ({ _x, _y })), GAP])

const LABEL_GAP = 6
const DIGIT_HEIGHT = 0.7 * textSizes.caption

const hoursAndMinutes = seconds => formatDuration(seconds).slice(0, -3)

/** An axis's grid lines and figures. Memoised, since most readings leave it as it is. */
const PlotAxis = memo(function PlotAxis({ vertical, from, to, step, width, height }) {
  const area = areaOf(width, height)
  const toPixels = scaleOf({ from, to }, area, vertical)
  const ticks = ticksOf({ from, to, step })
  const lineAt = value =>
    vertical ? `M${area.x} ${toPixels(value)}h${area.width}` : `M${toPixels(value)} ${area.y}v${area.height}`
  const labelAt = value =>
    vertical
      ? { x: area.x - LABEL_GAP, y: toPixels(value) + DIGIT_HEIGHT / 2 }
      : { x: toPixels(value), y: area.y + area.height + 1.25 * LABEL_GAP + DIGIT_HEIGHT }

  return (
    <G
      fill={colors.quiet}
      fontFamily={fonts.text}
      fontSize={textSizes.caption}
      textAnchor={vertical ? 'end' : 'middle'}
    >
      <Path d={[from, ...ticks].map(lineAt).join('')} stroke={colors.rule} strokeWidth={0.75} />
      {ticks.map(value => (
        <Text key={value} {...labelAt(value)}>
          {vertical ? String(value) : hoursAndMinutes(value)}
        </Text>
      ))}
    </G>
  )
})

/**
 * `lines` of `series` over the axes `x` and `y`. It uses Victory's curves without its chart and axes, which would work
 * out every domain and scale again for each new reading.
 */
export default function Plot({ label, series, lines, x, y, width, height }) {
  const area = areaOf(width, height)
  const scale = { x: scaleOf(x, area, false), y: scaleOf(y, area, true) }
  return (
    <View accessible role='img' aria-label={label}>
      <Svg width={width} height={height}>
        <Rect {...area} fill={colors.page} />
        <PlotAxis {...x} width={width} height={height} />
        <PlotAxis vertical {...y} width={width} height={height} />
        {series.map(({ key, look }) => (
          <Curve key={key} data-testid={`line-${key}`} data={toPoints(lines[key])} scale={scale} style={look} />
        ))}
      </Svg>
    </View>
  )
}
