import Papa from 'papaparse'
import { PROBE_RANGE, SENSORS } from '../../../protocol/equipment.js'
import { COLUMNS_EXAMPLE, EXPORT_COLUMNS, readColumns } from './columns.js'

// A comma comes after those that leave it free to be a decimal comma.
const DELIMITERS = ['\t', ';', ',', '|', ' ']
const LINES_TO_GUESS_FROM = 200

/** No thermometer is logged this often, so such times are in a larger unit. */
const SHORTEST_INTERVAL_S = 0.02

const NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i
const THOUSANDS_SPACE_OR_DEGREES = /(?<=^\d{1,3}) (?=\d{3}\b)| ?°C?$/g
const NO_READING = /^(|-+|—|nan|null|none|#?n\/?a)$/i
const FLAGS = { true: 1, yes: 1, false: 0, no: 0 }
const DATE_AND_TIME = /^(\d{4})[-/](\d\d)[-/](\d\d)[T_ ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?)(Z|[+-]\d\d:?\d\d)?$/
const DOTTED_DATE = /^(\d\d)\.(\d\d)\.(\d{4})/
const HOURS_MINUTES_SECONDS = /^(\d+):(\d\d):(\d\d(?:\.\d+)?)$/

const plain = words => words.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '')
const indexOf = (heading, cells) => cells.findIndex(cell => plain(cell) === plain(heading))

function numberIn(cell) {
  const text = cell.replace('−', '-').replace(THOUSANDS_SPACE_OR_DEGREES, '')
  return NUMBER.test(text) ? Number(text.replace(',', '.')) : NaN
}

function secondsIn(cell, { convert }) {
  const date = DATE_AND_TIME.exec(cell.replace(DOTTED_DATE, '$3-$2-$1'))
  if (date) return Date.parse(`${date[1]}-${date[2]}-${date[3]}T${date[4]}${date[5] ?? 'Z'}`) / 1000
  const time = HOURS_MINUTES_SECONDS.exec(cell)
  return time ? time[1] * 3600 + time[2] * 60 + Number(time[3]) : convert(numberIn(cell))
}

/** The lines from the first reading on, as `{number, cells}` with the cells in the order of `columns`. */
function linesOf(text, delimiter, columns, preview) {
  const spaced = delimiter === ' ' ? text.replace(/^[ \t]+/gm, '').replace(/[ \t]+/g, ' ') : text
  const table = Papa.parse(spaced, { delimiter, preview }).data.map(cells => cells.map(cell => cell.trim()))
  const named = columns.filter(({ index }) => index === undefined)
  const header = table.find(cells => named.every(({ heading }) => indexOf(heading, cells) !== -1))
  if (!header) return []

  const indexes = columns.map(({ index, heading }) => index ?? indexOf(heading, header))
  // The app's export has events among its readings.
  const recordIndex = indexOf('elapsed_s', header) === -1 ? -1 : indexOf('record', header)
  const isReading = cells => recordIndex === -1 || plain(cells[recordIndex] ?? '') === 'reading'
  const isData = cells => cells.some(Boolean) && !cells[0].startsWith('#') && isReading(cells)
  const isWhole = ({ cells }) => !cells.includes(undefined) && Number.isFinite(secondsIn(cells[0], columns[0]))

  const lines = table.flatMap((cells, at) =>
    isData(cells) ? { number: at + 1, cells: indexes.map(i => cells[i]) } : [],
  )
  const first = lines.findIndex(isWhole)
  return first === -1 ? [] : lines.slice(first).map(line => ({ ...line, isWhole: isWhole(line) }))
}

/** The delimiter with which the most lines have every column and a time. */
function delimiterOf(text, columns) {
  const counts = DELIMITERS.map(
    delimiter => linesOf(text, delimiter, columns, LINES_TO_GUESS_FROM).filter(({ isWhole }) => isWhole).length,
  )
  return DELIMITERS[counts.indexOf(Math.max(...counts))]
}

function rowOf({ number, cells: [timeCell = '', ...cells] }, [time, ...inputs]) {
  const atS = secondsIn(timeCell, time)
  if (!Number.isFinite(atS)) throw new Error(`line ${number} has "${timeCell}" where its time should be`)
  const sample = {}
  for (const [index, { name, convert }] of inputs.entries()) {
    const cell = cells[index] ?? ''
    if (NO_READING.test(cell)) continue
    const value = name === 'leak' ? (FLAGS[cell.toLowerCase()] ?? numberIn(cell)) : numberIn(cell)
    if (!Number.isFinite(value)) throw new Error(`line ${number} has "${cell}" where the ${name} reading should be`)
    sample[name] = convert(value)
  }
  return { atS, sample }
}

export function usualIntervalS(rows) {
  const intervalsS = rows.slice(1).map(({ atS }, index) => atS - rows[index].atS)
  return intervalsS.sort((a, b) => a - b)[Math.floor(intervalsS.length / 2)] ?? 1
}

function checkUnit(sensor, rows) {
  const isTemperature = ({ sample }) => sample[sensor] >= PROBE_RANGE.min && sample[sensor] <= PROBE_RANGE.max
  if (!rows.some(isTemperature)) throw new Error(`no ${sensor} reading is a temperature. Check its column and unit`)
}

/**
 * Reads the app's CSV export, or any table whose columns are named as `readColumns` takes them. Gives the `inputs` that
 * it has readings of, and its `rows` as `{atS, sample}`, from 0 s.
 */
export function readRecording(text, columnsText) {
  const columns = readColumns(columnsText ?? EXPORT_COLUMNS)
  const plainText = text.normalize('NFKC').replace(/\r\n?/g, '\n')
  const lines = linesOf(plainText, delimiterOf(plainText, columns), columns)
  if (lines.length === 0) {
    throw new Error(
      columnsText
        ? `no line has all of ${columnsText} and a time such as 12.5, 0:12:30 or 2025-06-30 15:20:02`
        : `it has no readings in the form of the app's export. For another log, name the columns, as in --columns ${COLUMNS_EXAMPLE}`,
    )
  }

  const rows = lines.map(line => rowOf(line, columns))
  const backward = lines[rows.findIndex(({ atS }, index) => atS < rows[index - 1]?.atS)]
  if (backward) throw new Error(`the time goes back to ${backward.cells[0]} in line ${backward.number}`)
  const intervalS = usualIntervalS(rows)
  if (intervalS > 0 && intervalS < SHORTEST_INTERVAL_S) throw new Error("its rows are too close. Check the time's unit")

  const inputs = columns.map(({ name }) => name).filter(name => rows.some(({ sample }) => name in sample))
  const sensors = inputs.filter(name => SENSORS.includes(name))
  if (sensors.length === 0) throw new Error('it holds no temperature')
  for (const sensor of sensors) checkUnit(sensor, rows)

  return { inputs, rows: rows.map(({ atS, sample }) => ({ atS: atS - rows[0].atS, sample })) }
}
