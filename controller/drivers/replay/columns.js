import { SENSORS } from '../../../protocol/equipment.js'

const same = value => value

const TEMPERATURE_UNITS = { C: same, mC: value => value / 1000, F: value => ((value - 32) * 5) / 9 }

/** For each thing that a column can hold, its units and how they convert. The first is the default. */
const UNITS = {
  time: {
    s: same,
    ms: value => value / 1000,
    min: value => value * 60,
    day: value => Math.round(value * 864e5) / 1000,
  },
  ...Object.fromEntries(SENSORS.map(sensor => [sensor, TEMPERATURE_UNITS])),
  pressure: { hPa: same },
  leak: { flag: value => value !== 0 },
}

export const COLUMNS_EXAMPLE = 'time=1:ms,boiler=2,column=3'

/** The columns of the app's own export. */
export const EXPORT_COLUMNS = ['time=elapsed_s', ...SENSORS.map(sensor => `${sensor}=${sensor}_c`), 'leak=leak'].join()

function readColumn(text) {
  const match = /^([^=]+)=([^:]+)(?::(.+))?$/.exec(text)
  if (!match) throw new Error(`"${text}" is not NAME=COLUMN. Columns look like ${COLUMNS_EXAMPLE}`)
  const [name, heading, unit] = [match[1].trim().toLowerCase(), match[2].trim(), match[3]?.trim()]
  if (!Object.hasOwn(UNITS, name)) throw new Error(`"${name}" is none of ${Object.keys(UNITS).join(', ')}`)

  const units = Object.keys(UNITS[name])
  const chosen = unit ? units.find(known => known.toLowerCase() === unit.toLowerCase()) : units[0]
  if (!chosen) throw new Error(`the unit of ${name} is ${units.join(' or ')}, not "${unit}"`)
  const index = /^[1-9]\d*$/.test(heading) ? Number(heading) - 1 : undefined
  return { name, heading, index, convert: UNITS[name][chosen] }
}

/** Reads `NAME=COLUMN[:UNIT],…`, where a column is a heading or a number from 1. The time comes first in the result. */
export function readColumns(text) {
  const columns = text.split(',').map(readColumn)
  const names = columns.map(({ name }) => name)
  const repeated = names.find((name, index) => names.indexOf(name) !== index)
  if (repeated) throw new Error(`${repeated} is named twice`)

  const time = columns.find(({ name }) => name === 'time')
  const inputs = columns.filter(column => column !== time)
  if (!time || inputs.length === 0) throw new Error(`name the time and at least one probe, as in ${COLUMNS_EXAMPLE}`)
  return [time, ...inputs]
}
