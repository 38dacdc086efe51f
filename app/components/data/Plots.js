import { memo } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Line } from 'react-native-svg'
import { SENSORS } from '../../../protocol/equipment'
import { formatDuration, formatPower, formatTemperature } from '../../../protocol/wording/format'
import { SENSOR_NAMES } from '../../../protocol/wording/names'
import { colors, space } from '../../style/tokens'
import AppText from '../core/AppText'
import Row from '../core/Row'
import { degreeAxis, extentOf, PERCENT_AXIS, timeAxis } from './axes'
import Plot from './Plot'

const TICK_ROOM = 56
const POWER_HEIGHT = 104

const drawnOf = (series, lines) =>
  series.map(one => ({ ...one, extent: extentOf(lines[one.key]) })).filter(({ extent }) => extent)

const describeRanges = (series, format) =>
  series.map(({ name, extent }) => `${name} ${extent.map(format).join(' to ')}`).join(', ')

// Each line has its own dashes as well as its own colour.
const LOOKS = {
  boiler: { stroke: colors.ember, strokeWidth: 2.5 },
  column: { stroke: colors.water, strokeWidth: 2, strokeDasharray: '10 5' },
  takeoff: { stroke: colors.good, strokeWidth: 2, strokeDasharray: '3 5' },
  vent: { stroke: colors.quiet, strokeWidth: 2.5, strokeDasharray: '0.1 5' },
  mash: { stroke: colors.ink, strokeWidth: 1.5, strokeDasharray: '12 4 1 4' },
  powerPct: { stroke: colors.ember, strokeWidth: 2 },
}

const seriesOf = (key, name) => ({
  key,
  name,
  look: { ...LOOKS[key], strokeLinecap: 'round', strokeLinejoin: 'round' },
})

const TEMPERATURES = SENSORS.map(sensor => seriesOf(sensor, SENSOR_NAMES[sensor]))
const POWER = [seriesOf('powerPct', 'Heater')]

/** `keys` names the drawn lines in one string, which lets it be memoised. */
const Legend = memo(function Legend({ keys }) {
  return (
    <Row wrap style={styles.legend}>
      {TEMPERATURES.filter(({ key }) => keys.includes(key)).map(({ key, name, look }) => (
        <Row key={key} style={styles.entry}>
          <Svg aria-hidden width={28} height={8}>
            <Line x1={2} y1={4} x2={26} y2={4} {...look} />
          </Svg>
          <AppText kind='note'>{name}</AppText>
        </Row>
      ))}
    </Row>
  )
})

export default memo(function Plots({ graph, width }) {
  const { fromS, toS, lines } = graph
  const temperatures = drawnOf(TEMPERATURES, lines)
  const power = drawnOf(POWER, lines)
  if (temperatures.length + power.length === 0)
    return <AppText color={colors.quiet}>No readings were recorded in this time.</AppText>

  const degrees = temperatures.flatMap(({ extent }) => extent)
  const period = `from ${formatDuration(fromS)} to ${formatDuration(toS)}`
  const shared = { lines, width, x: timeAxis(fromS, toS, Math.min(8, width / TICK_ROOM)) }
  return (
    <>
      <AppText kind='strong'>Temperatures, °C</AppText>
      <Plot
        {...shared}
        label={`Temperatures ${period}: ${describeRanges(temperatures, formatTemperature)}`}
        series={temperatures}
        y={degrees.length > 0 ? degreeAxis(Math.min(...degrees), Math.max(...degrees)) : PERCENT_AXIS}
        height={Math.round(Math.min(320, Math.max(210, width * 0.6)))}
      />
      <Legend keys={temperatures.map(({ key }) => key).join()} />
      <AppText kind='strong' style={styles.second}>
        Heater power, %
      </AppText>
      <Plot
        {...shared}
        label={`Power ${period}: ${describeRanges(power, formatPower)}`}
        series={power}
        y={PERCENT_AXIS}
        height={POWER_HEIGHT}
      />
      <AppText kind='caption' color={colors.quiet} style={styles.axisName}>
        Run time, hours:minutes
      </AppText>
    </>
  )
})

const styles = StyleSheet.create({
  second: { marginTop: space.s },
  axisName: { textAlign: 'center' },
  legend: { columnGap: space.m, rowGap: space.xs },
  entry: { gap: space.xs },
})
