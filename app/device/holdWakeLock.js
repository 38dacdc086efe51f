export const RETRY_MS = 5000

/**
 * Holds the lock that `take` gives until `stop`, taking it again when it is lost or was refused.
 * `onState` hears 'asking', 'held', or the refusal.
 */
export function holdWakeLock(take, onState) {
  let held = null
  let asking = false
  let stopped = false
  let timer = null
  let lostAt = -Infinity

  async function ask() {
    if (held || asking || stopped) return
    clearTimeout(timer)
    asking = true
    const lock = await take(onLost)
    asking = false
    if (stopped) return lock.release?.()
    if (lock.refusal) timer = setTimeout(ask, RETRY_MS)
    else held = lock
    onState(lock.refusal ?? 'held')
  }

  function onLost() {
    if (!held) return
    held.release()
    held = null
    // A system that takes back every lock at once is not asked in a tight loop.
    const again = performance.now() - lostAt < RETRY_MS
    lostAt = performance.now()
    onState(again ? 'lost' : 'asking')
    if (again) timer = setTimeout(ask, RETRY_MS)
    else ask()
  }

  onState('asking')
  ask()
  return {
    retry: ask,
    stop() {
      stopped = true
      clearTimeout(timer)
      held?.release()
      held = null
    },
  }
}
