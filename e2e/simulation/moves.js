import { toFullStatus } from '../../app/domain/fullStatus.js'
import { refusalOf, waitOf } from '../../protocol/commands.js'
import { FRACTIONS } from '../../protocol/equipment.js'
import { DEFAULT_PROGRAMS } from '../../protocol/programs.js'
import { DEFAULT_SETTINGS } from '../../protocol/settings.js'

/** The mash probe is pinned at this, so that a mash goes from one wait straight to the next. */
export const MASH_C = 30

const PAUSE_S = 60
const HOUR_MS = 3600000
const IDLE = toFullStatus({ mode: 'idle', state: 'idle' }, { settings: DEFAULT_SETTINGS })

const mashOf = count => ({
  pauses: Array(count).fill({ tempC: MASH_C, holdMin: PAUSE_S / 60, wait: true, waitAfter: true }),
  chillC: 22,
})
const PROGRAMS = { ...DEFAULT_PROGRAMS, mashing: mashOf(8) }

/** What the user, someone else and fate can do. Each move is a function, which may be async. */
export function createMoves({ world, random, pick, newId, pass, clock, events }) {
  const { routes, standIn } = world
  const toss = () => random() < 0.5
  const anyRoute = () => pick(Object.values(routes))
  // Names for what the user is looking at are optional on the wire.
  const mostly = names => (random() < 0.8 ? names : {})
  const seenRun = ({ run }) => mostly({ runId: run?.id ?? undefined })

  const programToStart = mode => ({ runId: newId(), mode, program: PROGRAMS[mode] })

  /** Each command's arguments, given the status that its sender sees. */
  const ARGS = {
    reset_alarm: () => ({}),
    clear_run: () => ({}),
    stop_run: () => ({}),
    start_run: () => programToStart(pick(Object.keys(PROGRAMS))),
    next_stage: ({ state, run }) => ({ from: state, stageId: run?.stageId ?? undefined }),
    set_power: () => ({ pct: pick([0, 40, 100]) }),
    set_pid: () => (toss() ? { on: true, targetC: 60, sensor: 'boiler' } : { on: false }),
    set_rate: () => ({ mlH: pick([100, 300, 900]) }),
    set_valve: () => ({ valve: pick(['heads', 'takeoff']), open: toss() }),
    set_settings: ({ settings }) => ({ ...settings, rateUnit: pick(['ml_h', 'l_h']) }),
    hold_takeoff: status => ({ on: toss(), ...seenRun(status) }),
    set_program: status => ({
      program: status.mode === 'mashing' ? mashOf(pick([7, 9])) : { ...PROGRAMS[status.mode], jarMl: pick([500, 900]) },
      ...seenRun(status),
    }),
    take_over: seenRun,
    resume_run: seenRun,
    continue_run: status => mostly({ waitId: waitOf(status)?.id }),
    next_jar: ({ run }) => mostly({ jar: run?.jar ?? undefined }),
    set_fraction: status => ({ jar: 1, fraction: pick(FRACTIONS), ...seenRun(status) }),
    set_jar_size: () => ({ ml: pick([null, 500]) }),
    set_reference: () => ({ on: toss() }),
    set_cutoff: () => ({ boilerC: pick([null, 95]) }),
    set_alert: () => ({ probe: 'boiler', tempC: pick([null, 70]) }),
    dismiss: ({ conditions }) => ({ conditionId: conditions.at(-1)?.id ?? 'gone' }),
  }

  // Each seed leaves some moves out, so that the rest meet often. These keep a run going, so they always stay.
  const someOf = moves => moves.filter(() => random() < 0.45)
  const names = ['reset_alarm', 'clear_run', 'start_run', 'continue_run', 'continue_run', ...someOf(Object.keys(ARGS))]

  /** One of the commands that the screen would offer with this status. */
  function chooseCommand(status) {
    const commands = names.map(name => [name, ARGS[name](status)])
    return pick(commands.filter(command => !refusalOf(...command, status))) ?? ['stop_run', {}]
  }

  const seenStatus = () => world.session.snapshot().status ?? IDLE

  function send(name, args = ARGS[name](seenStatus())) {
    world.session.send(name, args, { debounced: ['set_power', 'set_rate'].includes(name) && toss() })
    return name
  }

  const command = () => send(...chooseCommand(seenStatus()))
  const stop = () => events.emit('stopPressed', world.session.emergencyStop())

  function someoneElse() {
    const status = standIn.status()
    if (status) world.sendFromElsewhere(...chooseCommand(status))
  }

  /** What is under way on the old network arrives behind what is then sent on the new one. */
  async function changeNetworkMidCommand() {
    const name = command()
    routes.phone.strand(pick([3000, 7000, 9000, 14000]))
    world.phone.sessions.setNetwork(true)
    await pass(1000)
    pick([() => send(name), () => send(name), someoneElse, stop])()
  }

  /** Two people answer the same wait or do the same thing, and one of them is held up. */
  async function actTogether() {
    if (standIn.status()?.mode === 'mashing' && !waitOf(standIn.status())) standIn.fastForward(PAUSE_S)
    await pass(500)
    const status = seenStatus()
    const [name, args] = waitOf(status) ? ['continue_run', ARGS.continue_run(status)] : chooseCommand(status)
    send(name, args)
    routes.phone.strand(pick([3000, 7000, 9000]))
    world.sendFromElsewhere(name, args)
  }

  function dipPower() {
    standIn.cause('power')
    standIn.clear('power')
  }

  async function resumeAfterDip() {
    if (!standIn.status()?.run?.program) return
    dipPower()
    await pass(2000)
    if (seenStatus().run?.resumable) send('resume_run')
  }

  const mishaps = [
    ...['stall', 'stall', 'strand', 'drop', 'cut', 'repeat'].map(mishap => () => anyRoute()[mishap]()),
    () => anyRoute().slow(pick(['up', 'down']), pick([2000, 7000, 12000])),
    () => routes.phone.slow('down', 25000),
    ...['power', 'leak', 'silence', 'ignore'].map(fault => () => standIn.cause(fault)),
    dipPower,
    () => standIn.cause('clock', pick([-86400, -30, 30, 3600])),
    () => clock.setSystemTime(Date.now() + pick([-3 * HOUR_MS, -4000, 4000, 3 * HOUR_MS])),
    () => (world.phone.storage.full = true),
    world.killRelay,
    world.restartRelayEmpty,
    world.restartApp,
    world.restartApp,
  ]

  return {
    byPeople: [
      ...Array(5).fill(command),
      ...someOf([stop, someoneElse, changeNetworkMidCommand, actTogether, actTogether, resumeAfterDip]),
    ],
    byFate: [pick(mishaps), ...someOf(mishaps)],
    startMash: () => send('start_run', programToStart('mashing')),
  }
}
