import { STATUS_EVERY_S } from '../../../../protocol/timing.js'
import { readBlocks } from '../storing/events.js'
import { extendLines, NO_LINES } from '../storing/graphLines.js'
import { runOf } from '../storing/header.js'
import { chunkOf, runKeys } from '../storing/keys.js'
import { loadHeader, loadOverview, readAllReadings } from '../storing/load.js'
import { readChunks } from '../storing/readings.js'

const WINDOW_S = { '15m': 15 * 60, '1h': 60 * 60, all: Infinity }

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

async function readGraph({ tx, keys, header }, window) {
  const toS = header.elapsedS
  const fromS = Math.max(0, toS - WINDOW_S[window])
  const isLong = toS - fromS > WINDOW_S['1h'] + 1
  const chunks = isLong ? [header.newestChunk] : range(chunkOf(fromS), chunkOf(toS + 1))
  const [stored, earlier] = await Promise.all([
    readChunks(tx, keys, chunks),
    isLong ? loadOverview(tx, keys, header) : NO_LINES,
  ])
  const readings = stored.filter(({ atS }) => atS >= fromS)
  const { lines } = extendLines(earlier, readings, toS - fromS)
  return { fromS, toS, lines }
}

/** Ways to read one stored run. Each resolves to null if there is no such run. */
export function createQueries(transact) {
  const withRun = (controllerId, runId, read) =>
    transact(async tx => {
      const header = await loadHeader(tx, controllerId, runId)
      return header ? read({ tx, keys: runKeys(controllerId, runId), header }) : null
    })

  return {
    readRun: (controllerId, runId) => withRun(controllerId, runId, ({ header }) => runOf(controllerId, header)),
    /** A few hundred points a line, from a dozen records at most, however long the run. */
    readGraph: (controllerId, runId, window) => withRun(controllerId, runId, stored => readGraph(stored, window)),
    readEvents: (controllerId, runId) =>
      withRun(controllerId, runId, async ({ tx, keys, header }) => {
        const { events } = await readBlocks(tx, keys, header.blocks)
        return events
      }),
    readWholeRun: (controllerId, runId) =>
      withRun(controllerId, runId, async ({ tx, keys, header }) => {
        const readings = await readAllReadings(tx, keys)
        const { events, commands } = await readBlocks(tx, keys, header.blocks)
        return { run: runOf(controllerId, header), readings, events, commands }
      }),
  }
}
