import { SENSORS } from '../../../protocol/equipment'
import { SENSOR_NAMES } from '../../domain/words'
import { colors } from '../../style/tokens'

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

export const TEMPERATURES = SENSORS.map(sensor => seriesOf(sensor, SENSOR_NAMES[sensor]))
export const POWER = [seriesOf('powerPct', 'Heater')]
