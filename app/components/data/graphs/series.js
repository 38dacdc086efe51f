import { SENSORS } from '../../../../protocol/equipment'
import { formatDegrees, formatSigned, NO_VALUE, RATE_UNIT, rateIn } from '../../../../protocol/wording/format'
import { SENSOR_NAMES } from '../../../../protocol/wording/names'
import { SHORT_SENSOR_NAMES } from '../../../domain/still'
import { colors } from '../../../style/tokens'
import { extentOf } from './axes'

// Lines that share a plot have their own dashes as well as their own colour.
const LOOKS = {
  boiler: { stroke: colors.ember, strokeWidth: 2.5 },
  column: { stroke: colors.water, strokeWidth: 2, strokeDasharray: '10 5' },
  takeoff: { stroke: colors.good, strokeWidth: 2, strokeDasharray: '3 5' },
  vent: { stroke: colors.quiet, strokeWidth: 2.5, strokeDasharray: '0.1 5' },
  mash: { stroke: colors.ink, strokeWidth: 1.5, strokeDasharray: '12 4 1 4' },
  drift: { stroke: colors.water, strokeWidth: 1.5 },
  rateMlH: { stroke: colors.good, strokeWidth: 2 },
  powerPct: { stroke: colors.ember, strokeWidth: 2 },
}

/** `line` is the stored line that it draws, and `figure` and `unit` word a value in the user's rate unit. */
const seriesOf = (key, rest) => ({
  key,
  line: key,
  look: { ...LOOKS[key], strokeLinecap: 'round', strokeLinejoin: 'round' },
  unit: () => ' °C',
  ...rest,
})

const ALL_SERIES = [
  ...SENSORS.map(key =>
    seriesOf(key, { name: SHORT_SENSOR_NAMES[key], fullName: SENSOR_NAMES[key], figure: formatDegrees }),
  ),
  seriesOf('drift', { name: 'Drift', fullName: 'Column', line: 'column', figure: value => formatSigned(value, 2) }),
  seriesOf('powerPct', {
    name: 'Heater',
    fullName: 'Heater',
    figure: value => String(Math.round(value)),
    unit: () => '%',
  }),
  seriesOf('rateMlH', { name: 'Rate', fullName: 'Rate', figure: rateIn, unit: unit => ` ${RATE_UNIT[unit].label}` }),
]

export const SERIES = Object.fromEntries(ALL_SERIES.map(series => [series.key, series]))

/** A value as `[figure, unit]`. */
export const wordValue = (key, value, rateUnit) =>
  Number.isFinite(value) ? [SERIES[key].figure(value, rateUnit), SERIES[key].unit(rateUnit)] : [NO_VALUE, '']

/** The keys of what there is to draw, without the probes that are known to be `absent`. */
export function drawableKeys({ lines }, { mode, hasReference, absent }) {
  const suitsRun = { drift: mode === 'rectification' || hasReference, rateMlH: mode !== 'mashing' }
  return ALL_SERIES.filter(
    ({ key, line }) => suitsRun[key] !== false && !absent.includes(line) && lines[line].length > 0,
  ).map(({ key }) => key)
}

/** What a line spans, for someone who cannot see it. */
export function describeRange(key, lines, rateUnit) {
  const { fullName, line } = SERIES[key]
  return `${fullName} ${extentOf(lines[line])
    .map(value => wordValue(line, value, rateUnit).join(''))
    .join(' to ')}`
}
