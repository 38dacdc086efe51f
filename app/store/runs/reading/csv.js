import moment from 'moment'
import Papa from 'papaparse'
import { FRACTIONS, SENSORS } from '../../../../protocol/equipment.js'
import { timeOf, timeOfEvent } from '../storing/header.js'
import { intervalMilliJ, toKWh } from '../storing/readings.js'

// People's own sheets count on these positions, so a new column goes at the end.
const COLUMNS = [
  ...['time', 'elapsed_s', 'record'],
  ...SENSORS.map(sensor => `${sensor}_c`),
  ...['power_pct', 'rate_ml_h', 'leak', 'heater_w', 'energy_kwh'],
  ...['event_type', 'event_detail', 'event_value'],
  ...['local_time', 'excel_time'],
  ...['jar', 'fraction', 'volume_ml', 'volume_estimated', 'abv_pct', 'from_s'],
  ...['boiler_from_c', 'boiler_to_c', 'column_from_c', 'column_to_c', 'note'],
]

// Without it Excel reads UTF-8 as a local code page.
const BYTE_ORDER_MARK = '\ufeff'

// Papa's own pattern misses a formula that has a space before it or a line break in it.
const FORMULA = /^(\s*[=+\-@]|[\t\r])/

// Such as 007, 1/2, 40 %, 5 May, May 5 and TRUE.
const NUMBER_OR_DATE =
  /^([^a-z]{0,2}\d[\W\d]*([a-z]+[\W\d]*)?|(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\W*\d[\W\d]*|true|false)$/i

// A spreadsheet may split at all of these, whichever the file uses.
const SEPARATOR = /[,;\t]/

const marked = (text, ...patterns) => (patterns.some(pattern => pattern.test(text)) ? `'${text}` : text)

/** No spreadsheet reads an offset. By default LibreOffice reads a time only with the T, and Excel only without. */
function timeCells(at, atS) {
  const time = at === null ? '' : moment(at).format('YYYY-MM-DDTHH:mm:ssZ')
  const local = time.slice(0, -'+00:00'.length)
  return { time, local_time: local, excel_time: local.replace('T', ' '), elapsed_s: Number(atS.toFixed(1)) }
}

function readingRows(run, readings) {
  let milliJ = 0
  return readings.map((reading, index) => {
    if (index > 0) milliJ += intervalMilliJ(readings[index - 1], reading)
    return {
      ...timeCells(timeOf(run, reading.atS), reading.atS),
      record: 'reading',
      ...Object.fromEntries(SENSORS.map(sensor => [`${sensor}_c`, reading[sensor]])),
      power_pct: reading.powerPct,
      rate_ml_h: reading.rateMlH,
      leak: reading.leak,
      heater_w: reading.heaterPowerW,
      energy_kwh: Number(toKWh(milliJ).toFixed(4)),
    }
  })
}

const eventRow = (run, event) => ({
  ...timeCells(timeOfEvent(run, event), event.atS),
  record: 'event',
  event_type: event.type,
  event_detail: marked(event.detail, FORMULA),
  event_value: event.value,
})

const volumeCells = (run, atS, fraction, ml) => ({
  ...timeCells(timeOf(run, atS), atS),
  fraction,
  volume_ml: ml,
  volume_estimated: Number(run.estimated),
})

const jarRow = (run, jar) => ({
  ...volumeCells(run, jar.toS ?? run.elapsedS, jar.fraction, jar.ml),
  record: 'jar',
  jar: jar.number,
  abv_pct: jar.abv,
  from_s: jar.fromS,
  boiler_from_c: jar.boilerFromC,
  boiler_to_c: jar.boilerToC,
  column_from_c: jar.columnFromC,
  column_to_c: jar.columnToC,
  note: marked(jar.note, FORMULA, NUMBER_OR_DATE),
})

function totalRows(run) {
  if (!FRACTIONS.some(fraction => run.collectedMl?.[fraction] > 0)) return []
  return FRACTIONS.map(fraction => ({
    ...volumeCells(run, run.elapsedS, fraction, run.collectedMl[fraction]),
    record: 'total',
  }))
}

function nameOf({ mode, startedAt, id }) {
  const when = startedAt === null ? `undated-${id.slice(0, 8)}` : moment(startedAt).format('YYYY-MM-DD-HHmm')
  return `${`${mode}-${when}`.replace(/\W+/g, '-')}.csv`
}

/** One table of a whole run in the order of time, and a name for its file. Decimal commas come with semicolons. */
export function toCsv({ run, readings, events }, { decimalComma = false } = {}) {
  const rows = [
    ...events.map(event => eventRow(run, event)),
    ...readingRows(run, readings),
    ...run.jars.map(jar => jarRow(run, jar)),
    ...totalRows(run),
  ].sort((a, b) => a.elapsed_s - b.elapsed_s)

  const cellOf = value => (decimalComma && typeof value === 'number' ? String(value).replace('.', ',') : value)
  const data = rows.map(row => COLUMNS.map(column => cellOf(row[column])))
  const form = { delimiter: decimalComma ? ';' : ',', quotes: cell => SEPARATOR.test(cell) }
  return { name: nameOf(run), text: BYTE_ORDER_MARK + Papa.unparse({ fields: COLUMNS, data }, form) }
}
