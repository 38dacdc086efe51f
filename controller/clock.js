import { MAX_STATUSES_PER_S } from '../protocol/timing.js'

const SHORTEST_INTERVAL_MS = 1000 / MAX_STATUSES_PER_S

// After a stall of the process, working off the whole debt at once would keep a stop waiting.
const MOST_MISSED_AT_ONCE_S = 20
const MOST_SIMULATED_AT_ONCE_S = 600

/**
 * Calls `tick()` at each whole second of the real clock, counted from the start so that late timers do not add up.
 * Seconds that went by while the process was held up go to `miss(seconds)`. Returns a function that stops it.
 */
export function startRealClock({ tick, miss }) {
  let dueAtMs = performance.now() + 1000
  let timer = setTimeout(wake, 1000)

  function wake() {
    const lateS = Math.floor((performance.now() - dueAtMs) / 1000)
    if (lateS === 0) {
      dueAtMs += 1000
      tick()
    } else if (lateS > 0) {
      // The tick waits for the next turn, so that a stop which came meanwhile is read before anything is switched on.
      const missedS = Math.min(lateS, MOST_MISSED_AT_ONCE_S)
      dueAtMs += missedS * 1000
      miss(missedS)
    }
    timer = setTimeout(wake, Math.max(1, Math.ceil(dueAtMs - performance.now())))
  }

  return () => clearTimeout(timer)
}

/** Calls `advance(seconds)` so that `speed` whole seconds pass in a real one. Returns a function that stops it. */
export function startSimulatedClock(speed, advance) {
  let lastMs = performance.now()
  let owedS = 0

  function wake() {
    const nowMs = performance.now()
    owedS = Math.min(owedS + (speed * (nowMs - lastMs)) / 1000, MOST_SIMULATED_AT_ONCE_S)
    lastMs = nowMs
    const seconds = Math.round(owedS)
    owedS -= seconds
    advance(seconds)
  }

  const timer = setInterval(wake, Math.min(1000, Math.max(SHORTEST_INTERVAL_MS, 1000 / speed)))
  return () => clearInterval(timer)
}
