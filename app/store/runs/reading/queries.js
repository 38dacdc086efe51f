import { readBlocks } from '../storing/events.js'
import { runOf } from '../storing/header.js'
import { runKeys } from '../storing/keys.js'
import { loadHeader, readAllReadings } from '../storing/load.js'
import { readGraph } from './graph.js'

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
    readGraph: (controllerId, runId, window, endS) =>
      withRun(controllerId, runId, stored => readGraph(stored, window, endS)),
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
