import { memo } from 'react'
import { StyleSheet } from 'react-native'
import { formatDuration, formatPower, formatTemperature } from '../../domain/format'
import { colors, space } from '../../style/tokens'
import Words from '../core/Words'
import { degreeAxis, extentOf, PERCENT_AXIS, timeAxis } from './axes'
import Legend from './Legend'
import Plot from './Plot'
import { POWER, TEMPERATURES } from './series'

const TICK_ROOM = 56
const POWER_HEIGHT = 104

const drawnOf = (series, lines) =>
  series.map(one => ({ ...one, extent: extentOf(lines[one.key]) })).filter(({ extent }) => extent)

const describe = (series, format) =>
  series.map(({ name, extent }) => `${name} ${extent.map(format).join(' to ')}`).join(', ')

export default memo(function Plots({ graph, width }) {
  const { fromS, toS, lines } = graph
  const [temperatures, power] = [drawnOf(TEMPERATURES, lines), drawnOf(POWER, lines)]
  if (temperatures.length + power.length === 0)
    return <Words color={colors.quiet}>No readings were recorded in this time.</Words>

  const degrees = temperatures.flatMap(({ extent }) => extent)
  const period = `from ${formatDuration(fromS)} to ${formatDuration(toS)}`
  const shared = { lines, width, x: timeAxis(fromS, toS, Math.min(8, width / TICK_ROOM)) }
  return (
    <>
      <Words kind='strong'>Temperatures, °C</Words>
      <Plot
        {...shared}
        label={`Temperatures ${period}: ${describe(temperatures, formatTemperature)}`}
        series={temperatures}
        y={degrees.length > 0 ? degreeAxis(Math.min(...degrees), Math.max(...degrees)) : PERCENT_AXIS}
        height={Math.round(Math.min(320, Math.max(210, width * 0.6)))}
      />
      <Legend keys={temperatures.map(({ key }) => key).join()} />
      <Words kind='strong' style={styles.second}>
        Heater power, %
      </Words>
      <Plot
        {...shared}
        label={`Power ${period}: ${describe(power, formatPower)}`}
        series={power}
        y={PERCENT_AXIS}
        height={POWER_HEIGHT}
      />
      <Words kind='caption' color={colors.quiet} style={styles.axisName}>
        Run time, hours:minutes
      </Words>
    </>
  )
})

const styles = StyleSheet.create({
  second: { marginTop: space.s },
  axisName: { textAlign: 'center' },
})
