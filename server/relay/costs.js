// What the rate limits count: roughly the relay's work, with an ordinary frame as 1.

const KIB = 1024
/** No report needs more, and everyone else waits while a frame is parsed. */
const OVERSIZE_BYTES = 32 * KIB
const OVERSIZE_FACTOR = 4
/** Lists and objects are by far the slowest things to parse. */
const BRACKETS_PER_UNIT = 16
const COPIED_BYTES_PER_UNIT = 8 * KIB
const LEAST_COST_OF_A_COPY = 0.5

/** For what the relay answers even past its limits: a WebSocket ping, or a flooding phone's stop or ping. */
export const EXEMPTION_COST = 50

function countOf(character, text) {
  let count = 0
  for (let at = text.indexOf(character); at >= 0; at = text.indexOf(character, at + 1)) count += 1
  return count
}

export function costOf(text) {
  const startedKiB = 1 + Math.floor(text.length / KIB)
  const forSize = text.length > OVERSIZE_BYTES ? startedKiB * OVERSIZE_FACTOR : startedKiB
  const brackets = countOf('[', text) + countOf('{', text)
  return forSize + Math.floor(brackets / BRACKETS_PER_UNIT)
}

/** What a controller's frame costs on top of that, for each phone after the first. */
export const costOfCopy = frame => Math.max(LEAST_COST_OF_A_COPY, frame.length / COPIED_BYTES_PER_UNIT)
