import { STATUS_EVERY_S } from '../../../protocol/timing.js'
import { runOf } from './head.js'
import { chunkOf, runKeys } from './keys.js'
import { extendLines, NO_LINES } from './lines.js'
import { loadHead, loadOverview, readAllReadings } from './load.js'
import { readChunks } from './readings.js'
import { readBlocks } from './timeline.js'

const WINDOW_S = { '15m': 15 * 60, '1h': 60 * 60, all: Infinity }

// About as many readings as a phone's graph has pixels across.
const REDRAWS_A_WINDOW = 300

/** Changes when a run's graph is worth reading again. In a long window that is not with every reading. */
export function graphEdition({ elapsedS, readingCount, endReason }, window) {
  const readingsShown = Math.min(elapsedS, WINDOW_S[window]) / STATUS_EVERY_S
  const every = endReason ? 1 : 2 ** Math.floor(Math.log2(Math.max(1, readingsShown / REDRAWS_A_WINDOW)))
  return `${every}/${Math.floor(readingCount / every)}/${endReason}`
}

const range = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index)

async function readGraph(tx, keys, head, window) {
  const toS = head.elapsedS
  const fromS = Math.max(0, toS - WINDOW_S[window])
  const isLong = toS - fromS > WINDOW_S['1h'] + 1
  const chunks = isLong ? [head.newestChunk] : range(chunkOf(fromS), chunkOf(toS + 1))
  const [stored, earlier] = await Promise.all([
    readChunks(tx, keys, chunks),
    isLong ? loadOverview(tx, keys, head) : NO_LINES,
  ])
  const readings = stored.filter(({ atS }) => atS >= fromS)
  const { lines } = extendLines(earlier, readings, toS - fromS)
  return { fromS, toS, lines }
}

/** Ways to read one stored run. Each resolves to null if there is no such run. */
export function createViews(transact) {
  const view = read => (controllerId, runId, option) =>
    transact(async tx => {
      const head = await loadHead(tx, controllerId, runId)
      return head ? read(tx, runKeys(controllerId, runId), head, option, runOf(controllerId, head)) : null
    })

  return {
    readRun: view((tx, keys, head, option, run) => run),
    /** A few hundred points a line, from a dozen records at most, however long the run. */
    readGraph: view(readGraph),
    readEvents: view(async (tx, keys, head) => (await readBlocks(tx, keys, head.blocks)).events),
    readWholeRun: view(async (tx, keys, head, option, run) => ({
      run,
      readings: await readAllReadings(tx, keys),
      ...(await readBlocks(tx, keys, head.blocks)),
    })),
  }
}
