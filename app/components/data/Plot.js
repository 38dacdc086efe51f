import { View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'
import { Curve } from 'victory-native/lib/components/victory-primitives/curve'
import { colors } from '../../style/tokens'
import { MARGINS } from './axes'
import PlotAxis from './PlotAxis'

const GAP = { _x: 0, _y: null }

const toPoints = strokes => strokes.flatMap(stroke => [...stroke.map(([_x, _y]) => ({ _x, _y })), GAP])

const scaleOf = (axis, start, length) => value =>
  Math.round((start + (length * (value - axis.from)) / (axis.to - axis.from)) * 10) / 10

/**
 * `lines` of `series` over the axes `x` and `y`. It uses Victory's parts without its chart, which would work out every
 * domain and scale again for each new reading.
 */
export default function Plot({ label, series, lines, x, y, width, height }) {
  const area = {
    x: MARGINS.left,
    y: MARGINS.top,
    width: width - MARGINS.left - MARGINS.right,
    height: height - MARGINS.top - MARGINS.bottom,
  }
  const scale = { x: scaleOf(x, area.x, area.width), y: scaleOf(y, area.y + area.height, -area.height) }
  return (
    <View accessible role='img' aria-label={label}>
      <Svg width={width} height={height}>
        <Rect {...area} fill={colors.page} />
        <PlotAxis {...x} width={width} height={height} />
        <PlotAxis upright {...y} width={width} height={height} />
        {series.map(({ key, look }) => (
          <Curve key={key} data-testid={`line-${key}`} data={toPoints(lines[key])} scale={scale} style={look} />
        ))}
      </Svg>
    </View>
  )
}
