import { memo } from 'react'
import { G, Path, Text } from 'react-native-svg'
import { formatDuration } from '../../domain/format'
import { colors, fonts, textSizes } from '../../style/tokens'
import { areaOf, scaleOf, ticksOf } from './axes'

const LABEL_GAP = 6
const DIGIT_HEIGHT = 0.7 * textSizes.caption

const hoursAndMinutes = seconds => formatDuration(seconds).slice(0, -3)

/** An axis's grid lines and figures. Memoised, since most readings leave it as it is. */
export default memo(function PlotAxis({ upright, from, to, step, width, height }) {
  const area = areaOf(width, height)
  const place = scaleOf({ from, to }, area, upright)
  const ticks = ticksOf({ from, to, step })
  const lineAt = value =>
    upright ? `M${area.x} ${place(value)}h${area.width}` : `M${place(value)} ${area.y}v${area.height}`
  const labelAt = value =>
    upright
      ? { x: area.x - LABEL_GAP, y: place(value) + DIGIT_HEIGHT / 2 }
      : { x: place(value), y: area.y + area.height + 1.25 * LABEL_GAP + DIGIT_HEIGHT }

  return (
    <G fill={colors.quiet} fontFamily={fonts.text} fontSize={textSizes.caption} textAnchor={upright ? 'end' : 'middle'}>
      <Path d={[from, ...ticks].map(lineAt).join('')} stroke={colors.rule} strokeWidth={0.75} />
      {ticks.map(value => (
        <Text key={value} {...labelAt(value)}>
          {upright ? String(value) : hoursAndMinutes(value)}
        </Text>
      ))}
    </G>
  )
})
