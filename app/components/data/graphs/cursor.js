import { STATUS_EVERY_S } from '../../../../protocol/timing.js'
import { spanAt } from '../../../domain/timeline.js'

/**
 * The run time that the plots point at. A tap, a key or the end of a drag pins it, and whatever is still moving only hovers.
 * It is kept outside React, so that a move redraws only what shows the cursor, and within the same frame.
 */
export function createCursor() {
  const listeners = new Set()
  let pinnedS = null
  let hoverS = null

  function set(pinned, hover) {
    pinnedS = pinned
    hoverS = hover
    listeners.forEach(listener => listener())
  }

  return {
    atS: () => hoverS ?? pinnedS,
    pinnedS: () => pinnedS,
    pin: atS => set(atS, null),
    hover: atS => set(pinnedS, atS),
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}

function nearestIndex(samples, atS) {
  const next = samples.findIndex(sample => sample.atS >= atS)
  if (next === -1) return samples.length - 1
  return next > 0 && atS - samples[next - 1].atS < samples[next].atS - atS ? next - 1 : next
}

/** The time of the sample nearest to `wantedS`. In a gap it is that time itself, since no reading speaks for it. */
export function snapTo({ fromS, toS, samples, sampleS }, wantedS) {
  const atS = Math.min(toS, Math.max(fromS, wantedS))
  const nearestS = samples[nearestIndex(samples, atS)]?.atS
  return Math.abs(nearestS - atS) <= Math.max(sampleS, 2 * STATUS_EVERY_S) ? nearestS : Math.round(atS)
}

/** The time of the sample `count` after the one at `atS`, or of the last if there is no cursor yet. */
export function stepFrom({ samples }, atS, count) {
  const index = atS === null && Number.isFinite(count) ? Infinity : nearestIndex(samples, atS) + count
  return samples[Math.min(samples.length - 1, Math.max(0, index))]?.atS ?? null
}

/** A reading's values with the column's `drift` from its reference at the time. */
export function withDrift(values, atS, { references }) {
  const reference = spanAt(references, atS)
  const isKnown = reference && Number.isFinite(values.column)
  return { ...values, drift: isKnown ? values.column - reference.referenceC : null }
}

/** The values that the cursor shows, with their `atS`, or null if it is not in this graph's window. */
export function valuesAt(graph, timeline, cursorS) {
  if (cursorS === null || cursorS < graph.fromS || cursorS > graph.toS + 1) return null
  const atS = snapTo(graph, cursorS)
  return withDrift(graph.samples.find(sample => sample.atS === atS) ?? { atS }, atS, timeline)
}
