import { afterSpending, debtMs } from '../relay/allowance.js'

const TIDY_EVERY_MS = 60000

/** A store's `spend`, for a single relay. The counts live in memory and start afresh with the process. */
export function createCounters() {
  const wholeAt = new Map()
  let tidyAt = 0

  function tidy(now) {
    tidyAt = now + TIDY_EVERY_MS
    for (const [name, time] of wholeAt) if (time <= now) wholeAt.delete(name)
  }

  return async function spend(allowances, cost) {
    const now = performance.now()
    if (now >= tidyAt) tidy(now)
    const afterOne = allowance => afterSpending(wholeAt.get(allowance.name) ?? 0, now, allowance)
    const waitMs = Math.max(...allowances.map(allowance => debtMs(afterOne(allowance), now, allowance)))
    if (waitMs === 0 && cost > 0) for (const allowance of allowances) wholeAt.set(allowance.name, afterOne(allowance))
    return waitMs
  }
}
