import { RateLimiter } from '../relay/rateLimiter.js'

const PRUNE_EVERY_MS = 60000

/** A store's `spend`, for a single relay. The counts live in memory and start afresh with the process. */
export function createCounters() {
  const limiters = new Map()
  let pruneAt = 0

  function prune() {
    pruneAt = performance.now() + PRUNE_EVERY_MS
    for (const [name, limiter] of limiters) if (limiter.isFull) limiters.delete(name)
  }

  const limiterFor = limit => limiters.get(limit.name) ?? new RateLimiter(limit)

  return async function spend(limits, cost) {
    if (performance.now() >= pruneAt) prune()
    const waitMs = Math.max(...limits.map(limit => limiterFor(limit).waitMs()))
    if (waitMs > 0 || cost === 0) return waitMs
    for (const limit of limits) {
      const limiter = limiterFor(limit)
      limiter.spend(cost)
      limiters.set(limit.name, limiter)
    }
    return 0
  }
}
