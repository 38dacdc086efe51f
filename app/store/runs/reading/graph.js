import { STATUS_EVERY_S } from '../../../../protocol/timing.js'
import { extendLines, NO_LINES } from '../storing/graphLines.js'
import { chunkOf } from '../storing/keys.js'
import { loadOverview } from '../storing/load.js'
import { readChunks } from '../storing/readings.js'

export const WINDOW_S = { '15m': 15 * 60, '1h': 60 * 60, all: Infinity }

// About as many readings as a phone's graph has pixels across.
const REDRAWS_A_WINDOW = 300

/** Changes when a run's graph is worth reading again. In a long window that is not with every reading. */
export function graphRevision({ elapsedS, readingCount, endReason }, window) {
  const readingsShown = Math.min(elapsedS, WINDOW_S[window]) / STATUS_EVERY_S
  const readingsARedraw = Math.max(1, readingsShown / REDRAWS_A_WINDOW)
  // A power of two, so that it seldom changes as the run grows.
  const every = endReason ? 1 : 2 ** Math.floor(Math.log2(readingsARedraw))
  return `${every}/${Math.floor(readingCount / every)}/${endReason}`
}

const range = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index)

/**
 * A window that ends at `endS`, or else at the run's end, as `{fromS, toS, lines, samples, sampleS}`. The samples are
 * whole readings about `sampleS` apart, which up to an hour is every one.
 */
export async function readGraph({ tx, keys, header }, window, endS) {
  const spanS = Math.min(header.elapsedS, WINDOW_S[window])
  const toS = Math.max(spanS, Math.min(endS ?? Infinity, header.elapsedS))
  const fromS = toS - spanS
  const isLong = spanS > WINDOW_S['1h'] + 1
  const chunks = isLong ? [header.newestChunk] : range(chunkOf(fromS), chunkOf(toS + 1))
  const [stored, earlier] = await Promise.all([
    readChunks(tx, keys, chunks),
    isLong ? loadOverview(tx, keys, header) : NO_LINES,
  ])
  // A reading's time is rounded, so the last may lie just past the run's end.
  const readings = stored.filter(({ atS }) => atS >= fromS && atS < toS + 1)
  const { bucketS, lines, samples } = extendLines(earlier, readings, spanS)
  return {
    fromS,
    toS,
    lines,
    ...(isLong ? { samples, sampleS: bucketS } : { samples: readings, sampleS: STATUS_EVERY_S }),
  }
}
