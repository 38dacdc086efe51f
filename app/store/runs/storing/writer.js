import debounce from 'lodash.debounce'
import { LONGEST_ENERGY_INTERVAL_S } from '../../../../protocol/timing.js'
import { addCoverage } from './coverage.js'
import { saveEvents } from './events.js'
import { extendLines, packLines } from './graphLines.js'
import { applyToHeader } from './headerChanges.js'
import { chunkOf, runKeys } from './keys.js'
import { loadHeader, loadOverview } from './load.js'
import { energyMilliJ, mergeReadings, packReadings, readChunks } from './readings.js'
import { updateListEntry } from './runList.js'

const WRITE_EVERY_MS = 300
/** The longest that a change which can wait is kept in memory. */
export const LONGEST_WAIT_S = 30

// A day of statuses, should storage stay unreadable.
const MOST_WAITING = 20000

const chunksOf = times => [...new Set(times.map(atS => chunkOf(Math.max(0, atS))))].sort((a, b) => a - b)

/** Touches only the chunks near the new readings, however long the run is. */
async function saveReadings(tx, keys, header, fresh) {
  // A new reading changes the energy of no interval that lies further off than this.
  const reachS = LONGEST_ENERGY_INTERVAL_S
  const nearby = chunksOf(fresh.flatMap(({ atS }) => [atS - reachS, atS + reachS]))
  const stored = await readChunks(tx, keys, nearby)
  const merged = mergeReadings(stored, fresh)
  const written = chunksOf(fresh.map(({ atS }) => atS))
  for (const number of written) {
    tx.put(keys.chunk(number), packReadings(merged.filter(({ atS }) => chunkOf(atS) === number)))
  }
  // The overview is left alone while readings only join the newest chunk, which a graph reads beside it.
  if (written.some(number => number !== header.newestChunk)) {
    const readings = [...merged, ...(await readChunks(tx, keys, [header.newestChunk]))]
    const overview = await loadOverview(tx, keys, header)
    tx.put(keys.overview, packLines(extendLines(overview, readings, header.elapsedS)))
  }
  return {
    energyMilliJ: header.energyMilliJ + energyMilliJ(merged) - energyMilliJ(stored),
    readingCount: header.readingCount + merged.length - stored.length,
    newestChunk: Math.max(header.newestChunk, ...written),
    // From what is kept, since a reading that was dropped as another's double closes no gap.
    covered: addCoverage(
      header.covered,
      merged.map(({ atS }) => [atS, atS]),
      [],
    ),
  }
}

/**
 * Merges `changes` into a stored run, and resolves to its header `before` and `after`, or to null if it is not stored.
 * A change holds news for the header, `readings`, `events`, `commands`, and the `logged` spans that it completes.
 * Making one twice changes nothing, which is what lets two tabs record the same run.
 */
export async function saveRun(tx, controllerId, runId, changes) {
  const before = await loadHeader(tx, controllerId, runId)
  if (!before) return null
  const keys = runKeys(controllerId, runId)
  const all = field => changes.flatMap(change => change[field] ?? [])
  const [readings, events, commands, logged] = ['readings', 'events', 'commands', 'logged'].map(all)

  const after = changes.reduce(applyToHeader, { ...before })
  if (readings.length > 0) Object.assign(after, await saveReadings(tx, keys, after, readings))
  if (events.length + commands.length > 0) Object.assign(after, await saveEvents(tx, keys, after, events, commands))
  const readingSpans = logged.map(spans => spans.readings)
  const eventSpans = logged.map(spans => spans.events)
  for (const { seq } of events) if (seq !== undefined) eventSpans.push([seq, seq])
  after.covered = addCoverage(after.covered, readingSpans, eventSpans)
  tx.put(keys.header, after)

  const listChanged = after.endReason !== before.endReason || after.startedAt !== before.startedAt
  if (listChanged) await updateListEntry(tx, controllerId, after)
  return { before, after, listChanged }
}

/** Gathers changes to a controller's runs, and saves them a few times a second however fast they come. */
export function createWriter({ controllerId, transact, onSaved, onMissing }) {
  let waiting = new Map()
  let writing = Promise.resolve()

  async function save(runId, changes) {
    try {
      const saved = await transact(tx => saveRun(tx, controllerId, runId, changes))
      if (saved) onSaved(saved, changes)
      else onMissing(runId, changes)
    } catch {
      waiting.set(runId, [...changes, ...(waiting.get(runId) ?? [])].slice(0, MOST_WAITING))
    }
  }

  function flush() {
    flushSoon.cancel()
    flushLater.cancel()
    writing = writing.then(async () => {
      const batch = waiting
      waiting = new Map()
      for (const [runId, changes] of batch) await save(runId, changes)
    })
    return writing
  }

  const flushSoon = debounce(flush, WRITE_EVERY_MS, { maxWait: WRITE_EVERY_MS })
  const flushLater = debounce(flush, LONGEST_WAIT_S * 1000, { maxWait: LONGEST_WAIT_S * 1000 })

  function add(runId, change, { canWait } = {}) {
    if (!waiting.has(runId)) waiting.set(runId, [])
    waiting.get(runId).push(change)
    if (canWait) flushLater()
    else flushSoon()
  }

  return { add, flush }
}
