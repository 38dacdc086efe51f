/** A token bucket: it lets `burst` through at once, and one more every `everyMs`. */
export class RateLimiter {
  #limit
  #fullAt = 0

  constructor(limit) {
    this.#limit = limit
  }

  get isFull() {
    return this.#fullAt <= performance.now()
  }

  /** How long until there is room for `cost` more. */
  waitMs(cost = 1) {
    const { burst, everyMs } = this.#limit
    const refillMs = Math.max(0, this.#fullAt - performance.now())
    return Math.max(0, refillMs + (cost - burst) * everyMs)
  }

  /** Counts `cost` whether or not there was room for it. */
  spend(cost = 1) {
    this.#fullAt = Math.max(this.#fullAt, performance.now()) + cost * this.#limit.everyMs
  }

  /** Counts `cost` only if there is room, and otherwise gives the wait. */
  trySpend(cost = 1) {
    const waitMs = this.waitMs(cost)
    if (waitMs === 0) this.spend(cost)
    return waitMs
  }
}
