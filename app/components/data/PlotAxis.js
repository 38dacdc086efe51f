import { memo } from 'react'
import { Text } from 'react-native-svg'
import { VictoryAxis } from 'victory-native/lib/components/victory-axis'
import { formatDuration } from '../../domain/format'
import { colors, fonts, textSizes } from '../../style/tokens'
import { MARGINS, ticksOf } from './axes'

const hoursAndMinutes = seconds => formatDuration(seconds).slice(0, -3)

// Victory's own label measures and lays out lines of text, which one short figure does not need.
function TickLabel({ x, y, text, textAnchor, verticalAnchor }) {
  const baseline = y + textSizes.caption * (verticalAnchor === 'middle' ? 0.355 : 0.855)
  return (
    <Text
      x={x}
      y={baseline}
      textAnchor={textAnchor}
      fill={colors.quiet}
      fontFamily={fonts.text}
      fontSize={textSizes.caption}
    >
      {text}
    </Text>
  )
}

/** Memoised, since an axis costs more to draw than all the lines. */
export default memo(function PlotAxis({ upright, from, to, step, width, height }) {
  return (
    <VictoryAxis
      standalone={false}
      dependentAxis={upright}
      crossAxis={false}
      domain={{ [upright ? 'y' : 'x']: [from, to] }}
      tickValues={ticksOf({ from, to, step })}
      tickFormat={upright ? String : hoursAndMinutes}
      width={width}
      height={height}
      padding={MARGINS}
      theme={theme}
      tickLabelComponent={<TickLabel />}
    />
  )
})

const theme = {
  axis: {
    style: {
      axis: { stroke: colors.rule },
      grid: { stroke: colors.rule, strokeWidth: 0.75 },
      ticks: { size: 0, stroke: 'none' },
      tickLabels: { padding: 6 },
    },
  },
}
