import { createAlerts } from './alerts.js'
import { createBoilingPoint } from './boilingPoint.js'
import { createColumn } from './column.js'
import { createCommands } from './commands.js'
import { createConditions } from './conditions.js'
import { createCooling } from './cooling.js'
import { createCutoff } from './cutoff.js'
import { createDepletion } from './depletion.js'
import { createEvents } from './events.js'
import { createGuard } from './guard.js'
import { createHeater } from './heater.js'
import { createJars } from './jars.js'
import { createKettle } from './kettle.js'
import { createPower } from './power.js'
import { createProbes } from './probes.js'
import { report } from './report.js'
import { createRunner } from './runner.js'
import { openSaved } from './saved.js'
import { createTakeoff } from './takeoff.js'
import { createVapour } from './vapour.js'
import { createWaits } from './waits.js'

/** Each is given those above it. */
const MODULES = {
  conditions: createConditions,
  probes: createProbes,
  kettle: createKettle,
  heater: ({ probes, kettle }) => createHeater(probes, kettle),
  guard: createGuard,
  power: createPower,
  cooling: createCooling,
  boilingPoint: createBoilingPoint,
  vapour: createVapour,
  column: createColumn,
  waits: createWaits,
  jars: createJars,
  takeoff: createTakeoff,
  depletion: createDepletion,
  cutoff: createCutoff,
  alerts: createAlerts,
  runner: createRunner,
}

const BEEP_EVERY_S = 10

/**
 * The controller's rules. They see only the samples and seconds that `step` is given.
 * `calendarMs()` gives the date, or null if it cannot be believed, and is only ever reported.
 */
export function createMachine({ fitted, saved: stored, calendarMs = () => null }) {
  const saved = openSaved(stored, fitted)
  const events = createEvents(saved, calendarMs)
  const has = part => fitted.includes(part)
  const context = { saved, fitted, has, calendarMs, emit: events.emit, settings: () => saved.settings }
  for (const [name, create] of Object.entries(MODULES)) context[name] = create(context)
  const { conditions, probes, kettle, heater, guard, cooling, vapour, waits, takeoff, runner } = context

  const mayHeat = () => heater.powerPct() > 0 && !waits.cutsHeat()
  context.heaterPct = () => (mayHeat() && !guard.holdsHeaterOff() ? heater.outputPct() : 0)

  function raise({ kind, code = kind, ...rest }) {
    if (!conditions.latch({ kind, code, ...rest })) return
    const figures = { probe: rest.probe, ...rest.figures }
    if (saved.state !== 'emergency') runner.end('emergency', 'emergency', { code, figures })
    cooling.meetAlarm()
  }

  function protect(dtS) {
    const stage = runner.stage()
    const needs = [...(stage?.needs ?? []), ...(stage ? context.cutoff.needs() : [])]
    if (heater.goal()) needs.push(heater.goal().sensor)
    if (takeoff.measured()?.done === false || (stage && saved.run.jarMl)) needs.push('column')
    const mode = stage && saved.run.mode
    guard.watch(dtS, { mode, needs, goal: heater.goal(), boilsOff: mode === 'distillation' && takeoff.runsFreely() })
    guard.dangers().forEach(raise)
  }

  function countSecond(powerPct, outputsWereOff) {
    for (const module of [events, conditions, waits]) module.tick()
    if (!runner.stage()) return
    saved.run.elapsedS += 1
    const collectedMl = outputsWereOff ? 0 : takeoff.countSecond()
    runner.stage().collect(runner.progress(), collectedMl)
    if (saved.run.mode !== 'mashing') context.depletion.tick(powerPct, collectedMl)
  }

  /** After a power cut the still is hot, and there is no ramp to learn the kettle from again. */
  function rememberKettle() {
    const rateCPerS = has('boiler') && kettle.rateCPerS('boiler')
    if (rateCPerS && !saved.run.isTun) saved.run.kettle = { rateCPerS, lossPct: kettle.lossPct('boiler') }
  }

  function warnings() {
    const ofStage = runner.stage()?.warnings(runner.progress()) ?? []
    return [...guard.warnings(), cooling.warning(), ...ofStage, takeoff.warning(), waits.warning()].filter(Boolean)
  }

  /** A danger sounds until it is reset, and a stop by hand only at first. A wait beeps now and then. */
  function buzzerShare() {
    const [alarm] = saved.alarms
    if (alarm) return alarm.kind !== 'manual' || (conditions.agoS(alarm) ?? Infinity) < BEEP_EVERY_S ? 0.5 : 0
    const wait = waits.current()
    const isNewNotice = saved.notices.some(notice => conditions.agoS(notice) === 0)
    return isNewNotice || (wait && conditions.agoS(wait) % BEEP_EVERY_S === 0) ? 0.3 : 0
  }

  const SHARES = {
    heater: () => context.heaterPct() / 100,
    valveA: () => takeoff.shareOf('A'),
    valveB: () => takeoff.shareOf('B'),
    cooling: () => Number(cooling.isOpen()),
    contactor: () => Number(mayHeat()),
    buzzer: buzzerShare,
  }
  const fittedOutputs = Object.keys(SHARES).filter(has)

  if (saved.run?.endReason === null) {
    events.emit('connection', 'power_lost')
    runner.end('stopped', 'connection_lost', { code: 'power_cut' })
  }

  return {
    saved,
    raise,
    command: createCommands(context, raise),
    warn: conditions.hold,
    unwarn: conditions.release,
    takeEvents: events.take,
    report: () => report(context),

    /** `dtS` is 1 when a second has passed, and 0 to bring things up to date with a command or a sample. */
    step(dtS, sample, { outputsWereOff = false } = {}) {
      const powerPct = outputsWereOff ? 0 : context.heaterPct()
      if (dtS > 0) countSecond(powerPct, outputsWereOff)

      probes.read(dtS, sample)
      kettle.watch(dtS, powerPct)
      protect(dtS)
      if (dtS > 0) context.alerts.tick()
      if (dtS > 0 && runner.stage()) {
        context.column.tick()
        rememberKettle()
      }
      if (runner.stage()) runner.step(dtS)

      heater.step(dtS)
      vapour.watch(dtS, context.heaterPct())
      cooling.step(dtS)
      if (dtS > 0 && runner.stage()) takeoff.planSecond()
      conditions.setWarnings(warnings(), { atOnce: dtS === 0 || events.hasPending() })
    },

    /** What to write to the driver: the share of the coming second for which each fitted output is on. */
    outputs() {
      const shares = {}
      for (const output of fittedOutputs) shares[output] = SHARES[output]()
      return shares
    },
  }
}
