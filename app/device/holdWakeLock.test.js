import FakeTimers from '@sinonjs/fake-timers'
import * as fc from 'fast-check'
import assert from 'node:assert/strict'
import { afterEach, beforeEach, test } from 'node:test'
import { holdWakeLock, RETRY_MS } from './holdWakeLock.js'

let clock
beforeEach(() => (clock = FakeTimers.install({ toFake: ['setTimeout', 'clearTimeout', 'performance'] })))
afterEach(() => clock.uninstall())

/** A system whose answers wait until the test gives them. */
function createSystem() {
  const system = {
    requests: [],
    locks: new Set(),
    take: onLost => new Promise(resolve => system.requests.push({ onLost, resolve })),
    async grant() {
      const request = system.requests.shift()
      if (!request) return
      system.locks.add(request)
      request.resolve({ release: () => system.locks.delete(request) })
      await clock.tickAsync(0)
    },
    async refuse() {
      system.requests.shift()?.resolve({ refusal: 'browser' })
      await clock.tickAsync(0)
    },
    drop: () => [...system.locks].forEach(lock => lock.onLost()),
  }
  return system
}

test('a refused lock is asked for again after a wait, or at once on a retry', async () => {
  const system = createSystem()
  const states = []
  const keeper = holdWakeLock(system.take, state => states.push(state))
  await system.refuse()
  await clock.tickAsync(RETRY_MS)
  await system.refuse()
  keeper.retry()
  await system.grant()
  assert.deepEqual(states, ['asking', 'browser', 'browser', 'held'])
})

test('a dropped lock is taken again at once, but not in a tight loop', async () => {
  const system = createSystem()
  const states = []
  holdWakeLock(system.take, state => states.push(state))
  await system.grant()
  system.drop()
  await system.grant()
  system.drop()
  assert.equal(system.requests.length, 0)
  await clock.tickAsync(RETRY_MS)
  await system.grant()
  assert.deepEqual(states, ['asking', 'held', 'asking', 'held', 'lost', 'held'])
})

test('in any order of events, "held" means exactly one lock, and stopping leaves none', async () => {
  const steps = fc.array(fc.constantFrom('toggle', 'grant', 'refuse', 'drop', 'retry', 'wait'), { maxLength: 30 })
  const holds = fc.asyncProperty(steps, async order => {
    const system = createSystem()
    let keeper = null
    let state
    const actions = {
      ...system,
      toggle() {
        keeper?.stop()
        keeper = keeper ? null : holdWakeLock(system.take, next => (state = next))
      },
      retry: () => void keeper?.retry(),
      wait: () => clock.tickAsync(RETRY_MS),
    }
    for (const step of order) {
      await actions[step]()
      assert.equal(system.locks.size, keeper && state === 'held' ? 1 : 0)
    }
    keeper?.stop()
    while (system.requests.length > 0) await system.grant()
    assert.equal(system.locks.size, 0)
    assert.equal(clock.countTimers(), 0)
  })
  await fc.assert(holds, { seed: 4, numRuns: 200, examples: [[['toggle', 'toggle', 'toggle', 'grant', 'grant']]] })
})
