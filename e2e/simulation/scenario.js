import FakeTimers from '@sinonjs/fake-timers'
import seedrandom from 'seedrandom'
import { createMoves, MASH_C } from './moves.js'
import { createReferee } from './referee.js'
import { machineEvents as events } from './watchedMachine.js'
import { createWorld } from './world.js'

const STEPS = 32
const PAUSES_MS = [1, 30, 300, 1000, 3000, 6000, 12000, 20000]
const HEALING_MS = 90000
// Long enough for a command to go unanswered, and for a status to tell what became of it.
const SETTLING_MS = 20000
const FIRMWARE = ['full', 'full', 'full', 'core-only', 'core-only', 'older']
const TIMERS = ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'Date', 'performance']

/** One seeded story of a user, a bad network and failing machines, told to the real app link, relay and controller. */
export async function playScenario(seed) {
  const clock = FakeTimers.install({ toFake: TIMERS, now: 1.8e12 })
  const [random, realRandom] = [seedrandom(String(seed)), Math.random]
  Math.random = random
  const pick = options => options[Math.floor(random() * options.length)]
  let ids = 0
  const newId = () => `id${ids++}`

  const firmware = pick(FIRMWARE)
  const world = createWorld({ firmware, random, newId, events })
  const referee = createReferee({ firmware, world, events })
  const { byPeople, byFate, startMash } = createMoves({ world, random, pick, newId, pass, clock, events })

  async function pass(ms) {
    for (let left = ms; left > 0; left -= 1000) {
      await clock.tickAsync(Math.min(left, 1000))
      world.look()
    }
  }

  /** Until it has been online for long enough to have caught up, or has had all the time that it may need. */
  async function waitUntilSettled() {
    let onlineMs = 0
    for (let waitedMs = 0; waitedMs < HEALING_MS && onlineMs <= SETTLING_MS; waitedMs += 1000) {
      await pass(1000)
      onlineMs = world.session.snapshot().connection === 'online' ? onlineMs + 1000 : 0
    }
  }

  try {
    world.standIn.pin('mash', MASH_C)
    await world.openApp()
    await pass(1000)
    world.pair().then(world.watchSession)
    await pass(7000)
    if (random() < 0.45) startMash()

    for (let step = 0; step < STEPS; step++) {
      await pass(pick(PAUSES_MS))
      await pick(pick([byPeople, byPeople, byPeople, byPeople, byFate, byFate, [world.heal]]))()
    }

    await pass(1)
    world.heal()
    await waitUntilSettled()
    world.session.send('stop_run')
    await waitUntilSettled()
    // A run time that has leapt, as a skipped pause's does, is recorded only once it has stood for a minute.
    await pass(SETTLING_MS)
    await referee.conclude()
  } catch (error) {
    events.emit('problem', error.stack)
  }
  events.removeAllListeners()
  world.close()
  clock.uninstall()
  Math.random = realRandom
  return referee.result
}
