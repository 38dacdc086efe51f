import { View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'
import { Curve } from 'victory-native/lib/components/victory-primitives/curve'
import { colors } from '../../style/tokens'
import { areaOf, scaleOf } from './axes'
import PlotAxis from './PlotAxis'

const GAP = { _x: 0, _y: null }

const toPoints = strokes => strokes.flatMap(stroke => [...stroke.map(([_x, _y]) => ({ _x, _y })), GAP])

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
        <PlotAxis upright {...y} width={width} height={height} />
        {series.map(({ key, look }) => (
          <Curve key={key} data-testid={`line-${key}`} data={toPoints(lines[key])} scale={scale} style={look} />
        ))}
      </Svg>
    </View>
  )
}
