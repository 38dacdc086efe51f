import { STATUS_EVERY_S } from '../../../../protocol/timing.js'

// What is known to be complete, as spans of `[from, to]`: run seconds for readings, and `seq` for events. Only the span
// from the start and the newest one are kept, since catching up reads on from the first until it meets the second.

// Any further apart, and the log may hold a reading between the two that is the double of neither.
const READINGS_JOIN_S = 1.5 * STATUS_EVERY_S

export const NOTHING_COVERED = { readings: [[-STATUS_EVERY_S, -STATUS_EVERY_S]], events: [[-1, -1]] }

function mergeSpans(spans, joinWithin) {
  const merged = []
  for (const [from, to] of spans.sort((a, b) => a[0] - b[0])) {
    const last = merged.at(-1)
    if (last && from - last[1] <= joinWithin) last[1] = Math.max(last[1], to)
    else merged.push([from, to])
  }
  return merged.length > 2 ? [merged[0], merged.at(-1)] : merged
}

export const addCoverage = (covered, readingSpans, eventSpans) => ({
  readings: mergeSpans([...covered.readings, ...readingSpans], READINGS_JOIN_S),
  events: mergeSpans([...covered.events, ...eventSpans], 1),
})

/** Where to read the controller's log from, or null when the run lacks nothing. */
export function firstMissing({ covered, elapsedS, endReason, loggedEvents }) {
  const fromS = covered.readings[0][1]
  const fromSeq = covered.events[0][1] + 1
  // A run that is going on has its next reading still to come, but an ended one has one at its very end.
  const slackS = endReason ? 0.1 : READINGS_JOIN_S
  return elapsedS - fromS > slackS || fromSeq < loggedEvents ? { fromS: Math.max(0, fromS), fromSeq } : null
}
