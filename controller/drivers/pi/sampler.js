/**
 * Runs a slow measurement over and over, so that its values can be had at once. `measure(record)` calls
 * `record(name, value)` for each good value, and `latest()` leaves out any that is older than `maxAgeMs`.
 * Resolves after the first measurement.
 */
export async function startSampler(measure, { everyMs, maxAgeMs }) {
  const samples = new Map()
  const record = (name, value) => samples.set(name, { value, atMs: performance.now() })
  let stopped = false
  let timer

  async function repeat() {
    const nextAtMs = performance.now() + everyMs
    await measure(record)
    if (!stopped) timer = setTimeout(repeat, Math.max(0, nextAtMs - performance.now()))
  }

  await repeat()
  return {
    latest() {
      const fresh = [...samples].filter(([, { atMs }]) => performance.now() - atMs <= maxAgeMs)
      return Object.fromEntries(fresh.map(([name, { value }]) => [name, value]))
    },
    stop() {
      stopped = true
      clearTimeout(timer)
    },
  }
}
