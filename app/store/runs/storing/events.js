import { pauseNumberOf } from '../../../../protocol/states.js'
import { blockOf } from './keys.js'

// A run's events and commands, in blocks by run time. Each has an `id` that every tab would give it, so none is doubled.

// Over one a second. It keeps a record small whatever a faulty controller sends.
const MOST_A_BLOCK = 2000

const inOrder = (a, b) => a.atS - b.atS || (a.seq ?? Infinity) - (b.seq ?? Infinity) || 0

/** A message from the controller as it is stored. One without `seq` is known by its time and content. */
export function eventOf({ type, detail, value = null, code, figures, seq }, atS) {
  const id = seq ?? [type, atS.toFixed(3), detail, value].join('|')
  return { id, atS, type, detail, value, code, figures, seq }
}

export async function readBlocks(tx, keys, numbers) {
  const blocks = (await tx.getMany(numbers.map(keys.block))).filter(Boolean)
  return { events: blocks.flatMap(block => block.events), commands: blocks.flatMap(block => block.commands) }
}

/** When each mash pause's hold began, by its number. */
export function pausesReached(known, events) {
  const reached = { ...known }
  for (const { type, detail, atS } of events) {
    const number = type === 'stage_change' && pauseNumberOf(detail)
    if (number) reached[number] = Math.min(atS, reached[number] ?? Infinity)
  }
  return reached
}

const mergeById = (stored, fresh) => [...new Map([...stored, ...fresh].map(item => [item.id, item])).values()]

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
  return {
    eventCount,
    blocks: [...new Set([...header.blocks, ...numbers])].sort((a, b) => a - b),
    pausesReachedS: pausesReached(header.pausesReachedS, events),
  }
}
