import { SENSORS } from '../../../../protocol/equipment.js'
import { STATUS_EVERY_S } from '../../../../protocol/timing.js'
import { pack, unpack } from './packing.js'
import { PER_UNIT } from './readings.js'

// What a graph draws: `{bucketS, lines}`. A line is a list of unbroken strokes, and a stroke a list of `[atS, value]`.
// Thinning keeps each bucket's lowest and highest point, so a spike survives, and adding a reading twice changes nothing.

const SERIES = [...SENSORS, 'powerPct']

const MOST_BUCKETS = 200
const LONGEST_JOIN_S = 3 * STATUS_EVERY_S

const eachSeries = make => Object.fromEntries(SERIES.map(series => [series, make(series)]))

export const NO_LINES = { bucketS: STATUS_EVERY_S, lines: eachSeries(() => []) }

function joinStrokes(strokes, joinS) {
  const joined = []
  let endS = -Infinity
  for (const stroke of strokes.sort((a, b) => a[0][0] - b[0][0])) {
    if (stroke[0][0] - endS > joinS) joined.push([])
    joined.at(-1).push(...stroke)
    endS = Math.max(endS, stroke.at(-1)[0])
  }
  return joined.map(stroke => stroke.sort((a, b) => a[0] - b[0]))
}

function thin(stroke, bucketS) {
  const points = [stroke[0]]
  const keep = index => {
    const [atS] = stroke[index]
    if (atS > points.at(-1)[0]) points.push(stroke[index])
  }
  const bucketOf = index => Math.floor(stroke[index]?.[0] / bucketS)
  let low = 0
  let high = 0
  for (let index = 0; index < stroke.length; index++) {
    if (stroke[index][1] < stroke[low][1]) low = index
    if (stroke[index][1] > stroke[high][1]) high = index
    if (bucketOf(index + 1) === bucketOf(index)) continue
    keep(Math.min(low, high))
    keep(Math.max(low, high))
    low = high = index + 1
  }
  keep(stroke.length - 1)
  return points
}

/** The graph with these readings added, thinned for a time axis of `spanS`. */
export function extendLines(graph, readings, spanS) {
  let { bucketS } = graph
  while (spanS / bucketS > MOST_BUCKETS) bucketS *= 2
  // A gap under a quarter of a bucket is too narrow to see, and closing it bounds the number of strokes.
  const joinS = Math.max(LONGEST_JOIN_S, bucketS / 4)
  const lines = eachSeries(series => {
    const dots = readings.filter(reading => reading[series] !== null).map(reading => [[reading.atS, reading[series]]])
    return joinStrokes([...graph.lines[series], ...dots], joinS).map(stroke => thin(stroke, bucketS))
  })
  return { bucketS, lines }
}

function convertStrokes({ bucketS, lines }, convert) {
  const convertLine = series => lines[series].map(stroke => convert(stroke, [PER_UNIT.atS, PER_UNIT[series]]))
  return { bucketS, lines: eachSeries(convertLine) }
}

export const packLines = graph => convertStrokes(graph, pack)
export const unpackLines = graph => convertStrokes(graph, unpack)
