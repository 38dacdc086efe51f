import FakeTimers from '@sinonjs/fake-timers'
import seedrandom from 'seedrandom'
import { createStandIn } from '../../controller/standIn.js'
import { DEFAULT_PROGRAMS } from '../../protocol/programs.js'
import { createRelay } from '../../server/relay/index.js'
import { createMemoryStore } from '../../server/stores/memory.js'
import { CODE, ID, SECRET } from '../../server/testing/samples.js'
import { startPhone } from './phone.js'
import { createReferee } from './referee.js'
import { createRoute, webSocketOver } from './route.js'

const STEPS = 40
const TIMERS = ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'Date', 'performance']
const HEALING_MS = 45000

/** One seeded story of a user, a bad network and failing machines, told to the real app link, relay and controller. */
export async function playScenario(seed) {
  const clock = FakeTimers.install({ toFake: TIMERS, now: 1.8e12 })
  const [random, realRandom] = [seedrandom(String(seed)), Math.random]
  Math.random = random
  const pick = options => options[Math.floor(random() * options.length)]
  let ids = 0

  const store = createMemoryStore()
  let relay = createRelay({ store, secret: SECRET })
  const referee = createReferee({ heaterIsOff: () => standIn.status().powerPct === 0 })
  const routeOf = (address, watch) => createRoute({ address, relay: () => relay, random, watch })
  const routes = [routeOf('192.0.2.1', referee.atPhone), routeOf('192.0.2.2', referee.atController)]
  const standIn = createStandIn({ id: ID, code: CODE, openSocket: routes[1].dial })
  let phone
  let session

  async function boot(disk) {
    const WebSocket = webSocketOver(routes[0])
    phone = await startPhone({ WebSocket, random, newId: () => `id${ids++}`, onProblem: referee.problem, disk })
    phone.notices.subscribe(() => phone.notices.get().banners.forEach(referee.announced))
    referee.appRestarted()
  }

  function follow() {
    session = phone.sessions.get(ID)
    session.events.on('command', referee.settled)
    session.events.on('change', look)
  }

  const look = () => referee.look(session.snapshot(), standIn.status())

  async function pass(ms) {
    for (let left = ms; left > 0; left -= 1000) {
      await clock.tickAsync(Math.min(left, 1000))
      if (session) look()
    }
  }

  const send = (...command) => void session.send(...command)
  // Each rate is new, so that one which acts twice shows.
  const setRate = () => send('set_rate', { mlH: 101 + ids++ }, { debounced: random() < 0.5 })
  const setPower = () => send('set_power', { pct: pick([0, 40, 100]) }, { debounced: random() < 0.5 })
  const stop = () => referee.stopPressed(session.emergencyStop())
  const tidy = () => send(standIn.status()?.state === 'emergency' ? 'reset_alarm' : 'clear_run')

  function heal() {
    routes.forEach(route => route.heal())
    relay ??= createRelay({ store, secret: SECRET })
    for (const fault of ['power', 'leak', 'silence', 'ignore']) standIn.clear(fault)
  }

  const byUser = [
    ...[setRate, setRate, setRate, setPower, setPower, stop, tidy, tidy, tidy],
    () => send('set_valve', { valve: 'heads', open: random() < 0.5 }),
    () => send('start_run', { runId: `run${ids++}`, mode: 'distillation', program: DEFAULT_PROGRAMS.distillation }),
    () => send('stop_run'),
  ]
  const byFate = [
    ...['stall', 'stall', 'strand', 'drop', 'cut'].map(mishap => () => pick(routes)[mishap]()),
    () => (pick(routes).repeats = true),
    () => standIn.cause(pick(['power', 'leak', 'silence', 'ignore'])),
    () => standIn.cause('clock', pick([-86400, -30, 30, 3600])),
    () => clock.setSystemTime(Date.now() + pick([-3 * 3600000, -4000, 4000, 3 * 3600000])),
    function killRelay() {
      routes.forEach(route => route.drop())
      relay?.close()
      relay = null
    },
    async function killApp() {
      await boot(phone.kill())
      follow()
    },
  ]

  try {
    await boot()
    await pass(1000)
    phone.sessions.pair({ name: 'Still', id: ID, code: CODE, server: 'wss://still.example/ws' })
    await pass(2000)
    follow()
    await pass(5000)

    for (let step = 0; step < STEPS; step++) {
      await pick(pick([byUser, byUser, byUser, byFate, byFate, [heal]]))()
      await pass(pick([1, 30, 300, 1000, 3000, 6000, 12000, 20000]))
    }

    heal()
    await pass(HEALING_MS)
    send('stop_run')
    await pass(HEALING_MS)
    return await referee.conclude({ snapshot: session.snapshot(), readRun: id => phone.archive.readWholeRun(ID, id) })
  } finally {
    phone.kill()
    standIn.close()
    relay?.close()
    clock.uninstall()
    Math.random = realRandom
  }
}
