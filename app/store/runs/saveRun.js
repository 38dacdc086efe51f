import { LONGEST_ENERGY_INTERVAL_S } from '../../../protocol/timing.js'
import { cover } from './coverage.js'
import { chunkOf, runKeys } from './keys.js'
import { extendLines, packLines } from './lines.js'
import { loadHead, loadOverview } from './load.js'
import { quantise } from './packing.js'
import { energyMilliJ, mergeReadings, packReadings, readChunks } from './readings.js'
import { relist } from './runList.js'
import { saveTimeline } from './timeline.js'

const chunksOf = times => [...new Set(times.map(atS => chunkOf(Math.max(0, atS))))].sort((a, b) => a - b)

/** Touches only the chunks near the new readings, however long the run is. */
async function saveReadings(tx, keys, head, fresh) {
  // A new reading changes the energy of no interval that lies further off than this.
  const reach = LONGEST_ENERGY_INTERVAL_S
  const stored = await readChunks(tx, keys, chunksOf(fresh.flatMap(({ atS }) => [atS - reach, atS + reach])))
  const merged = mergeReadings(stored, fresh)
  const written = chunksOf(fresh.map(({ atS }) => atS))
  for (const number of written) {
    tx.put(keys.chunk(number), packReadings(merged.filter(({ atS }) => chunkOf(atS) === number)))
  }
  // The overview is left alone while readings only join the newest chunk, which a graph reads beside it.
  if (written.some(number => number !== head.newestChunk)) {
    const readings = [...merged, ...(await readChunks(tx, keys, [head.newestChunk]))]
    tx.put(keys.overview, packLines(extendLines(await loadOverview(tx, keys, head), readings, head.elapsedS)))
  }
  return {
    energyMilliJ: head.energyMilliJ + energyMilliJ(merged) - energyMilliJ(stored),
    readingCount: head.readingCount + merged.length - stored.length,
    newestChunk: Math.max(head.newestChunk, ...written),
    // From what is kept, since a reading that was dropped as another's double closes no gap.
    covered: cover(
      head.covered,
      merged.map(({ atS }) => [atS, atS]),
      [],
    ),
  }
}

function applyFacts(head, change) {
  const { program = null, startedAt, loggedEvents = 0, place, endReason = null, alarm, alarmProbe = null } = change
  const elapsedS = quantise(change.elapsedS ?? 0, 1000)
  const next = { ...head, program: head.program ?? program, loggedEvents: Math.max(head.loggedEvents, loggedEvents) }
  if (startedAt !== undefined && !head.dated) Object.assign(next, { startedAt, dated: true })
  if (!head.endReason) Object.assign(next, { endReason, elapsedS: Math.max(head.elapsedS, elapsedS) })
  if (!head.endReason && place && elapsedS >= head.elapsedS) next.place = place
  if (next.endReason === 'emergency' && alarm && !head.alarm) Object.assign(next, { alarm, alarmProbe })
  return next
}

/**
 * Merges `changes` into a stored run, and resolves to its head `before` and `after`, or to null if it was deleted.
 * A change holds any of the facts above, `readings`, `events`, `commands`, and the `logged` spans that it completes.
 * Making one twice changes nothing, which is what lets two tabs record the same run.
 */
export async function saveRun(tx, controllerId, runId, changes) {
  const before = await loadHead(tx, controllerId, runId)
  if (!before) return null
  const keys = runKeys(controllerId, runId)
  const all = field => changes.flatMap(change => change[field] ?? [])
  const [readings, events, commands, logged] = ['readings', 'events', 'commands', 'logged'].map(all)

  const after = changes.reduce(applyFacts, { ...before })
  if (readings.length > 0) Object.assign(after, await saveReadings(tx, keys, after, readings))
  if (events.length + commands.length > 0) Object.assign(after, await saveTimeline(tx, keys, after, events, commands))
  after.covered = cover(
    after.covered,
    logged.map(spans => spans.readings),
    [...events.flatMap(({ seq }) => (seq === undefined ? [] : [[seq, seq]])), ...logged.map(spans => spans.events)],
  )
  tx.put(keys.head, after)

  const relisted = after.endReason !== before.endReason || after.startedAt !== before.startedAt
  if (relisted) await relist(tx, controllerId, after)
  return { before, after, relisted }
}
