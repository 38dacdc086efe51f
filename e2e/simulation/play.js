import { fork } from 'node:child_process'
import { once } from 'node:events'
import { availableParallelism } from 'node:os'

export const range = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index)

/**
 * Plays the seeds in several processes, on code with these `edits`, and ends early once a fault `isEnough`. Gives the
 * `faults`, each `{seed, promise, text}`, and `counts` of what was played.
 */
export async function playSeeds(seeds, { edits = [], isEnough = () => false, workers = availableParallelism() } = {}) {
  const waiting = [...seeds]
  const faults = []
  const counts = {}

  async function work() {
    const worker = fork(new URL('worker.js', import.meta.url), [JSON.stringify(edits)])
    const exit = new AbortController()
    let seed
    worker.on('exit', () => exit.abort(new Error(`The simulation crashed in seed ${seed}`)))

    while (waiting.length > 0 && !faults.some(isEnough)) {
      seed = waiting.shift()
      worker.send(seed)
      const [result] = await once(worker, 'message', { signal: exit.signal })
      faults.push(...result.faults.map(fault => ({ seed, ...fault })))
      for (const [name, count] of Object.entries(result.counts)) counts[name] = (counts[name] ?? 0) + count
    }
    worker.kill()
  }

  await Promise.all(Array.from({ length: Math.min(workers, seeds.length) }, work))
  return { faults, counts }
}
