import { blockOf } from './keys.js'
import { jarsAfterEvent } from './result.js'

// A run's events and commands, in blocks by run time. Each has an `id` that every tab would give it, so none is doubled.

// Over one a second. It keeps a record small whatever a faulty controller sends.
const MOST_A_BLOCK = 2000
const MOST_STAGE_CHANGES = 200

const inOrder = (a, b) => a.atS - b.atS || (a.seq ?? Infinity) - (b.seq ?? Infinity) || 0

/** A message from the controller as it is stored. One without `seq` is known by its time and content. */
export function eventOf({ type, detail, value = null, code, figures, seq, at }, atS) {
  const id = seq ?? [type, atS.toFixed(3), detail, value].join('|')
  return { id, atS, type, detail, value, code, figures, seq, at }
}

export async function readBlocks(tx, keys, numbers) {
  const blocks = (await tx.getMany(numbers.map(keys.block))).filter(Boolean)
  return { events: blocks.flatMap(block => block.events), commands: blocks.flatMap(block => block.commands) }
}

/** What the header keeps of events, which are in order. */
export function summariseEvents(events) {
  const changes = events.filter(({ type }) => type === 'stage_change').slice(0, MOST_STAGE_CHANGES)
  return {
    stageChanges: changes.map(({ atS, detail }) => [atS, detail]),
    resumes: changes.filter(({ code }) => code === 'resumed').map(({ atS, seq, at = null }) => ({ atS, seq, at })),
  }
}

/** The later copy wins, but keeps a date that only this device could give it. */
function mergeById(stored, fresh) {
  const byId = new Map(stored.map(item => [item.id, item]))
  for (const item of fresh) byId.set(item.id, { ...item, at: item.at ?? byId.get(item.id)?.at ?? item.at })
  return [...byId.values()]
}

/** Stores them, and returns what changes in the run's header. */
export async function saveEvents(tx, keys, header, events, commands) {
  const numbers = new Set([...events, ...commands].map(({ atS }) => blockOf(atS)))
  let { eventCount } = header
  for (const number of numbers) {
    const stored = await readBlocks(tx, keys, [number])
    const here = ({ atS }) => blockOf(atS) === number
    const merged = mergeById(stored.events, events.filter(here)).slice(0, MOST_A_BLOCK).sort(inOrder)
    tx.put(keys.block(number), { events: merged, commands: mergeById(stored.commands, commands.filter(here)) })
    eventCount += merged.length - stored.events.length
  }
  const blocks = [...new Set([...header.blocks, ...numbers])].sort((a, b) => a - b)
  const stagesMayChange =
    header.stageChanges.length < MOST_STAGE_CHANGES && events.some(({ type }) => type === 'stage_change')
  return {
    eventCount,
    blocks,
    jars: events.reduce(jarsAfterEvent, header.jars),
    ...(stagesMayChange && summariseEvents((await readBlocks(tx, keys, blocks)).events)),
  }
}
