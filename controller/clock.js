import { MAX_STATUSES_PER_S } from '../protocol/timing.js'

const SHORTEST_BEAT_MS = 1000 / MAX_STATUSES_PER_S

/** After a stall of the process, working off the whole debt at once would keep a stop waiting. */
const LONGEST_CATCH_UP_MS = 2000

/** Calls `advance(seconds)` so that `speed` whole seconds pass in a real one. Returns a function that stops it. */
export function startClock(speed, advance) {
  let lastMs = performance.now()
  let owedS = 0

  function beat() {
    const nowMs = performance.now()
    owedS += (speed * Math.min(nowMs - lastMs, LONGEST_CATCH_UP_MS)) / 1000
    lastMs = nowMs
    const seconds = Math.round(owedS)
    owedS -= seconds
    advance(seconds)
  }

  const timer = setInterval(beat, Math.min(1000, Math.max(SHORTEST_BEAT_MS, 1000 / speed)))
  return () => clearInterval(timer)
}
