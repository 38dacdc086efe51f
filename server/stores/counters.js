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

  function limiterFor(limit) {
    if (!limiters.has(limit.name)) limiters.set(limit.name, new RateLimiter(limit))
    return limiters.get(limit.name)
  }

  return async function spend(limits, cost) {
    if (performance.now() >= pruneAt) prune()
    const concerned = limits.map(limiterFor)
    const waitMs = Math.max(...concerned.map(limiter => limiter.waitMs()))
    if (waitMs === 0) for (const limiter of concerned) limiter.spend(cost)
    return waitMs
  }
}
