import { SENSORS } from '../../../../protocol/equipment.js'
import { STATUS_EVERY_S } from '../../../../protocol/timing.js'
import { pack, unpack } from './packing.js'
import { PER_UNIT } from './readings.js'

// What a graph draws: `{bucketS, lines, samples}`. A line is a list of unbroken strokes, and a stroke a list of
// `[atS, value]`. Thinning keeps each bucket's lowest and highest point, so a spike survives, and adding a reading twice
// changes no line. Those points lie at different times, so the cursor has `samples`: one whole reading from each bucket.

const SERIES = [...SENSORS, 'powerPct', 'rateMlH']
const SAMPLE_FIELDS = ['atS', ...SERIES]
const SAMPLE_STEPS = SAMPLE_FIELDS.map(field => PER_UNIT[field])

// How much of each stands out as much as a degree does.
const LIKE_A_DEGREE = { powerPct: 20, rateMlH: 200 }

const MOST_BUCKETS = 200
const LONGEST_JOIN_S = 3 * STATUS_EVERY_S

const eachSeries = make => Object.fromEntries(SERIES.map(series => [series, make(series)]))

export const NO_LINES = { bucketS: STATUS_EVERY_S, lines: eachSeries(() => []), samples: [] }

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

function distance(a, b) {
  const known = SERIES.filter(series => a[series] !== null && b[series] !== null)
  return known.reduce((sum, series) => sum + Math.abs(a[series] - b[series]) / (LIKE_A_DEGREE[series] ?? 1), 0)
}

/** The first and last reading, and from each bucket the one least like the sample before, which a spike is. */
function sample(readings, bucketS) {
  const sorted = readings.sort((a, b) => a.atS - b.atS)
  const samples = sorted.slice(0, 1)
  const keep = reading => reading.atS > samples.at(-1).atS && samples.push(reading)
  const bucketOf = reading => Math.floor(reading?.atS / bucketS)
  let best = null
  sorted.forEach((reading, index) => {
    const far = distance(reading, samples.at(-1))
    if (!best || far > best.far) best = { reading, far }
    if (bucketOf(sorted[index + 1]) === bucketOf(reading)) return
    keep(best.reading)
    best = null
  })
  if (sorted.length > 0) keep(sorted.at(-1))
  return samples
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
  return { bucketS, lines, samples: sample([...graph.samples, ...readings], bucketS) }
}

function convertStrokes({ bucketS, lines }, convert) {
  const convertLine = series => lines[series].map(stroke => convert(stroke, [PER_UNIT.atS, PER_UNIT[series]]))
  return { bucketS, lines: eachSeries(convertLine) }
}

export function packLines(graph) {
  const rows = graph.samples.map(reading => SAMPLE_FIELDS.map(field => reading[field]))
  return { ...convertStrokes(graph, pack), samples: pack(rows, SAMPLE_STEPS) }
}

/** Null for one from release 1.0.0, which lacks the rate and the samples and has to be made again from the readings. */
export function unpackLines(stored) {
  if (stored.samples === undefined) return null
  const toReading = row => Object.fromEntries(SAMPLE_FIELDS.map((field, column) => [field, row[column]]))
  return { ...convertStrokes(stored, unpack), samples: unpack(stored.samples, SAMPLE_STEPS).map(toReading) }
}
