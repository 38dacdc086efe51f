import moment from 'moment'
import Papa from 'papaparse'
import { SENSORS } from '../../../../protocol/equipment.js'
import { timeOf } from '../storing/header.js'
import { intervalMilliJ, toKWh } from '../storing/readings.js'

const READING_COLUMNS = [
  ...SENSORS.map(sensor => `${sensor}_c`),
  'power_pct',
  'rate_ml_h',
  'leak',
  'heater_w',
  'energy_kwh',
]
const COLUMNS = ['time', 'elapsed_s', 'record', ...READING_COLUMNS, 'event_type', 'event_detail', 'event_value']

// Without it Excel reads UTF-8 as a local code page.
const BYTE_ORDER_MARK = '\ufeff'

// Papa's own pattern misses a formula that has a space before it or a line break in it.
const FORMULA = /^(\s*[=+\-@]|[\t\r])/

/** One table of readings and events in the order of time, and a name for its file. */
export function toCsv({ run, readings, events }) {
  const row = (atS, ...cells) => [
    moment(timeOf(run, atS)).format('YYYY-MM-DDTHH:mm:ssZ'),
    Number(atS.toFixed(1)),
    ...cells,
  ]
  let milliJ = 0
  const readingRows = readings.map((reading, index) => {
    if (index > 0) milliJ += intervalMilliJ(readings[index - 1], reading)
    const { atS, powerPct, rateMlH, leak, heaterPowerW } = reading
    const kWh = Number(toKWh(milliJ).toFixed(4))
    return row(atS, 'reading', ...SENSORS.map(sensor => reading[sensor]), powerPct, rateMlH, leak, heaterPowerW, kWh)
  })
  const blanks = READING_COLUMNS.map(() => null)
  const eventRows = events.map(({ atS, type, detail, value }) => row(atS, 'event', ...blanks, type, detail, value))
  const data = [...eventRows, ...readingRows].sort((a, b) => a[1] - b[1])

  return {
    name: `${run.mode.replace(/\W+/g, '-')}-${moment(run.startedAt).format('YYYY-MM-DD-HHmm')}.csv`,
    text: BYTE_ORDER_MARK + Papa.unparse({ fields: COLUMNS, data }, { escapeFormulae: FORMULA }),
  }
}
