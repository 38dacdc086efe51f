import { memo, useId } from 'react'
import Svg, { ClipPath, Defs, G, Path, Rect, Text } from 'react-native-svg'
import { Curve } from 'victory-native/lib/components/victory-primitives/curve'
import { spansWithin } from '../../../domain/timeline'
import { colors, fonts, textSizes } from '../../../style/tokens'
import { areaOf, scaleOf, ticksOf } from './axes'
import { SERIES } from './series'

const GAP = { _x: 0, _y: null }
const LABEL_GAP = 5
const DIGIT_HEIGHT = 0.7 * textSizes.caption
// However short a pause, it can be seen in the whole run.
const NARROWEST_PAUSE = 2

export const SVG_CAPTION = { fill: colors.quiet, fontFamily: fonts.text, fontSize: textSizes.caption }

export const REFERENCE_LOOK = { stroke: colors.ink, strokeWidth: 1 }
export const LIMIT_LOOK = { stroke: colors.ember, strokeWidth: 1.5, strokeDasharray: '5 3' }

const toPoints = strokes => strokes.flatMap(stroke => [...stroke.map(([_x, _y]) => ({ _x, _y })), GAP])

/** The upright axis's grid lines and figures, in units of `per`. Memoised, since most readings leave it as it is. */
const ValueAxis = memo(function ValueAxis({ from, to, step, per = 1, width, height }) {
  const area = areaOf(width, height)
  const toPixels = scaleOf({ from, to }, area, true)
  const ticks = ticksOf({ from, to, step })
  return (
    <G {...SVG_CAPTION} textAnchor='end'>
      <Path
        d={ticks.map(value => `M${area.x} ${toPixels(value)}h${area.width}`).join('')}
        stroke={colors.rule}
        strokeWidth={0.75}
      />
      {ticks.map(value => (
        <Text key={value} x={area.x - LABEL_GAP} y={toPixels(value) + DIGIT_HEIGHT / 2}>
          {step < 1 ? value.toFixed(1) : String(value / per)}
        </Text>
      ))}
    </G>
  )
})

const Marks = memo(function Marks({ d, ...look }) {
  return d ? <Path d={d} fill='none' {...look} /> : null
})

/**
 * The lines `keys` over the axes `x` and `y`, on the run's stages and pauses. It uses Victory's curves without its chart
 * and axes, which would work out every domain and scale again for each new reading.
 */
export default memo(function PlotDrawing({ keys, graph, timeline, x, y, width, height }) {
  const clipId = useId().replace(/\W/g, '')
  const area = areaOf(width, height)
  const scale = { x: scaleOf(x, area, false), y: scaleOf(y, area, true) }
  const pathOf = (spans, draw) => spansWithin(spans, graph).map(draw).join('')

  const band = ({ fromS, toS }) => {
    const across = Math.max(NARROWEST_PAUSE, scale.x(toS) - scale.x(fromS)).toFixed(1)
    return `M${scale.x(fromS)} ${area.y}h${across}v${area.height}h-${across}z`
  }
  const boundary = ({ fromS }) => (fromS > graph.fromS ? `M${scale.x(fromS)} ${area.y}v${area.height}` : '')
  const level = ({ fromS, toS }, celsius) => `M${scale.x(fromS)} ${scale.y(celsius)}H${scale.x(toS)}`
  const references = keys.includes('drift') ? timeline.references : []

  return (
    <Svg width={width} height={height}>
      <Rect {...area} fill={colors.page} />
      <Defs>
        <ClipPath id={clipId}>
          <Rect x={area.x - 2} y={area.y - 2} width={area.width + 4} height={area.height + 4} />
        </ClipPath>
      </Defs>
      <Marks testID='pause-bands' d={pathOf(timeline.pauses, band)} fill={colors.cautionFill} fillOpacity={0.55} />
      <ValueAxis {...y} width={width} height={height} />
      <Marks d={pathOf(timeline.stages, boundary)} stroke={colors.quiet} strokeWidth={0.75} />
      <G clipPath={`url(#${clipId})`}>
        <Marks d={pathOf(references, span => level(span, span.referenceC))} {...REFERENCE_LOOK} />
        <Marks
          d={pathOf(references, span => (span.deltaC === null ? '' : level(span, span.referenceC + span.deltaC)))}
          {...LIMIT_LOOK}
        />
        {keys.map(key => (
          <Curve
            key={key}
            data-testid={`line-${key}`}
            data={toPoints(graph.lines[SERIES[key].line])}
            scale={scale}
            style={SERIES[key].look}
          />
        ))}
      </G>
    </Svg>
  )
})
