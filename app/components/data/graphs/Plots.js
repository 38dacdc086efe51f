import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { SENSORS } from '../../../../protocol/equipment'
import { formatDuration, RATE_UNIT } from '../../../../protocol/wording/format'
import { capitalised } from '../../../../protocol/wording/names'
import { spansWithin } from '../../../domain/timeline'
import useScreenSize from '../../../hooks/useScreenSize'
import { colors, space } from '../../../style/tokens'
import AppText from '../../core/AppText'
import Row from '../../core/Row'
import { closeUpAxis, degreeAxis, extentOf, PERCENT_AXIS, rateAxis, timeAxis } from './axes'
import Plot from './Plot'
import { LIMIT_LOOK, REFERENCE_LOOK } from './PlotDrawing'
import { describeRange } from './series'
import Swatch from './Swatch'
import { StageScale, TimeScale } from './TimeScales'

const TICK_ROOM = 50
const HEIGHTS = { closeUp: 132, rate: 64, power: 52 }

const REFERENCE_KEY = (
  <Row style={{ gap: space.xs }}>
    <Swatch look={REFERENCE_LOOK} />
    <AppText kind='caption'>reference</AppText>
    <Swatch look={LIMIT_LOOK} />
    <AppText kind='caption'>limit</AppText>
  </Row>
)

function temperaturesHeight(width, { isShort }, hasCloseUp) {
  if (isShort) return 150
  return Math.round(hasCloseUp ? Math.min(190, Math.max(140, 0.3 * width)) : Math.min(320, 0.65 * width))
}

/** A plot for the temperatures, and one for each other line that is shown. `shown` joins the lines' keys by commas. */
export default memo(function Plots({ graph, timeline, shown, cursor, rateUnit, width }) {
  const screen = useScreenSize()
  const { fromS, toS, lines } = graph
  const isShown = key => shown.split(',').includes(key)
  const x = timeAxis(fromS, toS, Math.min(10, width / TICK_ROOM))
  const plot = (name, keys) => ({
    ...{ name, keys, graph, timeline, cursor, rateUnit, x, width },
    description:
      `${capitalised(name)} from ${formatDuration(fromS)} to ${formatDuration(toS)}: ` +
      keys.map(key => describeRange(key, lines, rateUnit)).join(', '),
  })

  const sensors = SENSORS.filter(isShown)
  const degrees = sensors.flatMap(sensor => extentOf(lines[sensor]))
  const references = spansWithin(timeline.references, graph)
  return (
    <View>
      <StageScale graph={graph} timeline={timeline} x={x} width={width} />
      {sensors.length > 0 && (
        <Plot
          {...plot('temperatures', sensors)}
          y={degreeAxis(Math.min(...degrees), Math.max(...degrees))}
          height={temperaturesHeight(width, screen, isShown('drift'))}
        />
      )}
      {isShown('drift') && (
        <Plot
          {...plot('column close-up', ['drift'])}
          title='Column, °C'
          aside={references.length > 0 && REFERENCE_KEY}
          y={closeUpAxis(lines.column, references)}
          height={HEIGHTS.closeUp}
        />
      )}
      {isShown('rateMlH') && (
        <Plot
          {...plot('take-off', ['rateMlH'])}
          title={`Take-off, ${RATE_UNIT[rateUnit].label}`}
          y={{ ...rateAxis(extentOf(lines.rateMlH)[1]), per: RATE_UNIT[rateUnit].mlH }}
          height={HEIGHTS.rate}
        />
      )}
      {isShown('powerPct') && (
        <Plot {...plot('power', ['powerPct'])} title='Heater, %' y={PERCENT_AXIS} height={HEIGHTS.power} />
      )}
      <TimeScale {...x} width={width} />
      <AppText kind='caption' color={colors.quiet} style={styles.axisName}>
        Run time, hours:minutes
      </AppText>
    </View>
  )
})

const styles = StyleSheet.create({
  axisName: { textAlign: 'center' },
})
