import { formatDelta, formatPower, formatRate, formatTemperature, formatVolume, RATE_UNIT } from './format.js'
import { SENSOR_NAMES, TAILS_NAMES } from './names.js'

const minutes = count => `${count} min`
const valve = outlet => `valve ${outlet}`
const onOrOff = flag => (flag ? 'on' : 'off')

/** The name and the format of each setting and program field. */
const FIELDS = new Map(
  Object.entries({
    rateUnit: ['take-off rate unit', unit => RATE_UNIT[unit]?.label],
    heaterPowerW: ['heating element power', watts => `${watts} W`],
    headsValve: ['heads direction', valve],
    bodyValve: ['body direction', valve],
    boilerMaxC: ['boiler limit', formatTemperature],
    ventMaxC: ['vent condenser limit', formatTemperature],
    valveFlowMlH: ['valve flow', formatRate],
    waterBoilsC: ['boiling point of water', formatTemperature],
    ...Object.fromEntries(
      Object.entries(SENSOR_NAMES).map(([sensor, name]) => [sensor, [`${name.toLowerCase()} offset`, formatDelta]]),
    ),

    endBoilerC: ['end temperature', formatTemperature],
    powerPct: ['heater power', formatPower],
    jarMl: ['jar size', formatVolume],
    headsMl: ['heads volume', formatVolume],
    headsRateMlH: ['heads rate', formatRate],
    bodyRateMlH: ['body rate', formatRate],
    stabiliseMin: ['stabilisation time', minutes],
    bodyDeltaC: ['body delta', formatDelta],
    workingPowerPct: ['working power', formatPower],
    tails: ['tails', choice => `“${TAILS_NAMES[choice]}”`],
    chillC: ['chiller target', formatTemperature],
    rampPowerPct: ['ramp power', formatPower],
    boilPowerPct: ['boil power', formatPower],
    tempC: ['temperature', formatTemperature],
    holdMin: ['hold time', minutes],
    wait: ['wait before', onOrOff],
    waitAfter: ['wait after', onOrOff],
  }),
)

/** "boiler limit from 103.0 °C to 101.0 °C". A nested `name` is `offsets.boiler`, or `pauses.0.tempC`. */
export function describeChange({ name, from, to }, { rateUnit }) {
  const path = String(name).split('.')
  const [label, format] = FIELDS.get(path.at(-1)) ?? [name, String]
  const pause = path[0] === 'pauses' ? `pause ${Number(path[1]) + 1} ` : ''
  const [before, after] = [from, to].map(value => (value === null ? 'none' : format(value, rateUnit)))
  return `${pause}${label} from ${before} to ${after}`
}
