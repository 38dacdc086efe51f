import { readBlocks, summariseEvents } from './events.js'
import { extendLines, NO_LINES, packLines, unpackLines } from './graphLines.js'
import { HEADER_VERSION, newHeader } from './header.js'
import { chunkOf, controllerKeys, numbersUnder, runKeys } from './keys.js'
import { energyMilliJ, readChunks } from './readings.js'
import { jarsAfterEvent } from './result.js'

// The list, a header and an overview sum up other records, so one that was lost is rebuilt from those.

export const listEntry = ({ id, mode, startedAt, endReason }) => ({ id, mode, startedAt, endReason })

export const readAllReadings = async (tx, keys) => readChunks(tx, keys, await numbersUnder(tx, keys.chunks))

/** `runs` oldest first, and the ids of those lately `deleted`. */
export async function loadList(tx, controllerId) {
  const keys = controllerKeys(controllerId)
  const stored = await tx.get(keys.list)
  if (stored) return stored
  const headers = await tx.getMany((await tx.keys(keys.all)).filter(key => key.endsWith('/head')))
  const runs = headers
    .filter(Boolean)
    .sort((a, b) => (a.startedAt ?? a.foundAt) - (b.startedAt ?? b.foundAt))
    .map(listEntry)
  const list = { runs, deleted: [] }
  if (runs.length > 0) tx.put(keys.list, list)
  return list
}

/** Where recording stands; see docs/storage.md. */
export const loadProgress = async (tx, controllerId) =>
  (await tx.get(controllerKeys(controllerId).progress)) ?? { firstSeenAt: Date.now(), openIds: [], lastId: null }

/** Whether every record of a controller has gone. It has at least one from its first status on. */
export async function isEmpty(tx, controllerId) {
  const keys = controllerKeys(controllerId)
  return !(await tx.get(keys.progress)) && (await tx.keys(keys.all)).length === 0
}

export async function changeProgress(tx, controllerId, change) {
  const progress = await loadProgress(tx, controllerId)
  const changed = { ...progress, ...change(progress) }
  tx.put(controllerKeys(controllerId).progress, changed)
  return changed
}

async function rebuildHeader(tx, controllerId, entry) {
  const keys = runKeys(controllerId, entry.id)
  const readings = await readAllReadings(tx, keys)
  const blocks = await numbersUnder(tx, keys.blocks)
  const { events } = await readBlocks(tx, keys, blocks)
  const elapsedS = readings.at(-1)?.atS ?? 0
  const header = {
    ...newHeader(entry),
    elapsedS,
    endReason: entry.endReason,
    ...summariseEvents(events),
    jars: events.reduce(jarsAfterEvent, []),
    energyMilliJ: energyMilliJ(readings),
    readingCount: readings.length,
    newestChunk: chunkOf(elapsedS),
    eventCount: events.length,
    blocks,
  }
  tx.put(keys.header, header)
  return header
}

/** A header of release 1.0.0 has no result, but its events tell the stages. */
async function upgradeHeader(tx, keys, old) {
  const { events } = await readBlocks(tx, keys, old.blocks)
  const header = { ...newHeader(old), ...old, ...summariseEvents(events), version: HEADER_VERSION }
  tx.put(keys.header, header)
  return header
}

/** Undefined for a run that is not stored. */
export async function loadHeader(tx, controllerId, runId) {
  const keys = runKeys(controllerId, runId)
  const stored = await tx.get(keys.header)
  if (stored) return stored.version === undefined ? upgradeHeader(tx, keys, stored) : stored
  const entry = (await loadList(tx, controllerId)).runs.find(({ id }) => id === runId)
  return entry && rebuildHeader(tx, controllerId, entry)
}

/** The thinned lines of every chunk but perhaps the newest. */
export async function loadOverview(tx, keys, header) {
  const stored = await tx.get(keys.overview)
  const unpacked = stored && unpackLines(stored)
  if (unpacked) return unpacked
  const overview = extendLines(NO_LINES, await readAllReadings(tx, keys), header.elapsedS)
  tx.put(keys.overview, packLines(overview))
  return overview
}
