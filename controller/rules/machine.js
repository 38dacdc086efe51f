import { DEFAULT_SETTINGS, DEFAULT_VALVE_FLOW_ML_H } from '../../protocol/settings.js'
import { createCommands } from './commands.js'
import { createGuard } from './guard.js'
import { createParts } from './parts.js'
import { stagesOf } from './programs/index.js'
import { report } from './report.js'

const LIMIT_PROBES = ['boiler', 'vent']

const factoryFresh = () => ({
  settings: { ...DEFAULT_SETTINGS, valveFlowMlH: DEFAULT_VALVE_FLOW_ML_H },
  state: 'idle',
  alarm: null,
  run: null,
})

/**
 * The run and its states. It sees only the samples and seconds that `step` is given.
 * `saved` is everything that must outlast a power cut, and is plain JSON.
 */
export function createMachine({ fitted, saved = factoryFresh() }) {
  const events = []
  const warnings = new Map()
  // The present stage and those to come; empty unless a run is under way.
  let stages = []
  let stageS = 0
  let stageBegun = false
  let wasLeaking = false

  const settings = () => saved.settings
  const isRunning = () => saved.run?.endReason === null

  function note(type, detail, value = null) {
    const { run } = saved
    events.push({
      type,
      detail,
      value,
      ...(isRunning() && { runId: run.id, seq: run.eventCount++, atS: run.elapsedS }),
    })
  }

  function collect(fraction, ml) {
    saved.run.collectedMl[fraction] += ml
  }

  const parts = createParts({ settings, note, collect })
  const { probes, heater, takeoff, cooling } = parts
  const guard = createGuard(probes, settings)

  function enter(state) {
    saved.state = state
    stageS = 0
    stageBegun = false
    note('stage_change', state)
  }

  function end(state, endReason) {
    parts.cutOut()
    if (state !== 'emergency') cooling.windDown()
    stages = []
    enter(state)
    if (isRunning()) saved.run.endReason = endReason
  }

  function nextStage() {
    stages.shift().end()
    if (stages.length > 0) enter(stages[0].state)
    else end('finished', 'completed')
  }

  function raise({ detail, value, ...alarm }) {
    if (saved.alarm) return
    saved.alarm = alarm
    note('alarm', detail, value)
    // Whatever water is running keeps running, with no time limit.
    cooling.set(cooling.isOpen() && !probes.leak())
    end('emergency', 'emergency')
  }

  function protect() {
    const needed = stages.length > 0 ? [...LIMIT_PROBES, ...stages[0].needs] : []
    if (heater.goal()) needed.push(heater.goal().sensor)
    if (takeoff.measured()?.done === false) needed.push('column')
    const cause = guard.cause(needed)
    if (cause) raise(cause)

    // Only as the leak starts, so that someone who has found it can open the water again.
    if (probes.leak() && !wasLeaking) cooling.set(false)
    wasLeaking = probes.leak()
  }

  function followProgram(dtS) {
    const [stage] = stages
    if (!stageBegun) stage.begin()
    stageBegun = true
    if (dtS > 0) stage.tick()
    stage.steer()
    if (stageS < stage.lastsS && !stage.isDone()) return
    nextStage()
    if (stages.length > 0) followProgram(0)
  }

  if (isRunning()) {
    note('connection', 'The controller lost power, which cut the run short')
    end('stopped', 'connection_lost')
  }

  const machine = {
    saved,
    parts,
    raise,
    nextStage,
    stage: () => stages[0] ?? null,
    stageS: () => stageS,
    alarmPersists: () => guard.persists(saved.alarm),
    stop: () => end('stopped', 'user_stop'),
    takeEvents: () => events.splice(0),

    start(id, mode, program) {
      if (mode !== 'manual') cooling.set(false)
      const collectedMl = { heads: 0, body: 0, tails: 0 }
      saved.run = { id, mode, program, elapsedS: 0, collectedMl, endReason: null, eventCount: 0 }
      stages = stagesOf(mode, program, parts)
      enter(stages[0].state)
    },

    clear() {
      if (saved.alarm) cooling.windDown()
      saved.alarm = null
      saved.run = null
      takeoff.forget()
      enter('idle')
    },

    /** `dtS` is 1 when a second has passed, and 0 to bring the outputs up to date with a command or a sensor. */
    step(dtS, sample) {
      if (dtS > 0 && isRunning()) {
        saved.run.elapsedS += dtS
        stageS += dtS
        parts.pass(stages[0].fraction())
      }
      probes.read(dtS, sample)
      guard.watch(dtS, heater.outputPct())
      protect()
      if (isRunning()) followProgram(dtS)
      parts.drive(dtS)
    },

    /** What to write to the driver for the coming second. */
    outputs() {
      const shares = { ...parts.outputs(), contactor: Number(isRunning()), buzzer: 0 }
      return Object.fromEntries(Object.entries(shares).filter(([name]) => fitted.includes(name)))
    },

    /** Null, or the refusal. */
    command(name, args, id) {
      const reason = carryOut(name, args, id)
      return reason && { reason }
    },

    warn: (code, figures) => warnings.set(code, figures),
    unwarn: code => warnings.delete(code),
    report: () => report(machine),
  }
  const carryOut = createCommands(machine)
  return machine
}
