import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { G, Text } from 'react-native-svg'
import { formatDuration } from '../../../../protocol/wording/format'
import { capitalised } from '../../../../protocol/wording/names'
import { spansWithin } from '../../../domain/timeline'
import { colors, textSizes } from '../../../style/tokens'
import AppText from '../../core/AppText'
import { areaOf, scaleOf, ticksOf } from './axes'
import { SVG_CAPTION } from './PlotDrawing'

// What runs along the time axis of all the plots.

const HEIGHT = 18
const LETTER_WIDTH = 0.52 * textSizes.caption

/** As much of a stage's name as fits: "Stabilising", "Sta." or "S", and for a mash's pause its number. */
function fittedName(state, room) {
  const name = capitalised(state)
  const shorter = /\d+$/.exec(name) ?? [`${name.slice(0, 4)}.`, name[0]]
  return [name, ...shorter].find(text => text.length * LETTER_WIDTH + 2 <= room) ?? ''
}

const Stage = memo(function Stage({ state, left, width, isShaded }) {
  return (
    <View style={[styles.stage, isShaded && styles.shaded, { left, width }]}>
      <AppText kind='caption' allowFontScaling={false} numberOfLines={1} ellipsizeMode='clip'>
        {fittedName(state, width)}
      </AppText>
    </View>
  )
})

export function StageScale({ graph, timeline, x, width }) {
  const toPixels = scaleOf(x, areaOf(width, HEIGHT))
  return (
    <View testID='stage-marks' style={styles.stages}>
      {spansWithin(timeline.stages, graph).map(({ state, fromS, toS }, index) => {
        const [left, right] = [fromS, toS].map(atS => Math.round(toPixels(atS)))
        return <Stage key={index} state={state} left={left} width={right - left} isShaded={index % 2 === 0} />
      })}
    </View>
  )
}

export const TimeScale = memo(function TimeScale({ from, to, step, width }) {
  const toPixels = scaleOf({ from, to }, areaOf(width, HEIGHT))
  // The last figure would hang over the edge.
  const placeOf = atS => Math.min(toPixels(atS), width - 2.5 * LETTER_WIDTH)
  return (
    <Svg aria-hidden width={width} height={HEIGHT}>
      <G {...SVG_CAPTION} textAnchor='middle'>
        {ticksOf({ from, to, step }).map(atS => (
          <Text key={atS} x={placeOf(atS)} y={textSizes.caption - 2}>
            {formatDuration(atS).slice(0, -3)}
          </Text>
        ))}
      </G>
    </Svg>
  )
})

const styles = StyleSheet.create({
  stages: { height: HEIGHT, marginBottom: -4 },
  stage: {
    position: 'absolute',
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.accentWash,
  },
  shaded: { backgroundColor: colors.rule },
})
