import { createStill } from '../../controller/drivers/simulated/still.js'
import { createMachine } from '../../controller/rules/machine.js'
import { OUTLETS } from '../../protocol/equipment.js'
import { isRunning, pauseNumberOf } from '../../protocol/states.js'

const LONGEST_RUN_S = 96 * 3600
const ANSWERS_AFTER_S = 120

/** A hold is judged from this long after it began. */
const SETTLING_S = 120

function targetOf({ state, run, pid }) {
  const pause = run?.pause ?? pauseNumberOf(state)
  return (pause ? run.program.pauses[pause - 1].tempC : pid.targetC) ?? null
}

/** The jars as a person would find them: one under each valve, changed only when the run asks for that. */
function createShelf(still) {
  const emptyJar = () => ({ ml: 0, ethanolMl: 0, byState: {} })
  const under = { A: emptyJar(), B: emptyJar() }
  const jars = Object.values(under)
  const counted = structuredClone(still.jars())

  return {
    jars,

    /** Puts down whatever has come since the last call to this state. */
    count(state) {
      for (const outlet of OUTLETS) {
        const [jar, now] = [under[outlet], still.jars()[outlet]]
        if (now.ml === counted[outlet].ml) continue
        jar.byState[state] ??= { ml: 0, ethanolMl: 0 }
        for (const total of [jar, jar.byState[state]]) {
          total.ml += now.ml - counted[outlet].ml
          total.ethanolMl += now.ethanolMl - counted[outlet].ethanolMl
        }
        counted[outlet] = { ...now }
      }
    },

    change() {
      for (const outlet of OUTLETS) under[outlet] = emptyJar()
      jars.push(...Object.values(under))
    },
  }
}

/**
 * Runs the rules on a drawn still until the run is over, and gives what truly happened. Each of `meddlers` is called
 * every second with that record, and may do anything to its `still`. `createRules` has the form of `createMachine`.
 */
export function play(drawn, meddlers = [], createRules = createMachine) {
  const still = createStill(structuredClone(drawn.options))
  const { driver } = still
  const isTun = drawn.probe === 'mash'
  still.chargeFor({ mode: isTun ? 'mashing' : drawn.job })
  const rules = createRules({ fitted: driver.fitted })
  const shelf = createShelf(still)

  const record = {
    drawn,
    still,
    jars: shelf.jars,
    status: null,
    second: -20,
    stages: [],
    warnedAtS: {},
    targetC: null,
    offC: 0,
    heldS: 0,
    alarmAtS: null,
    endedAtS: null,
    // How long to go on after the end; a meddler may ask for more.
    watchesOnS: 1500,
    leastMl: Infinity,
    boiledAtS: null,
    overshootC: 0,
    holdErrorC: 0,
    kWh: 0,
    command(name, args = {}) {
      const refusal = rules.command(name, args, `${name}-${record.second}`)
      if (refusal) throw new Error(`${name} was refused: ${JSON.stringify(refusal)}`)
      step(0)
    },
  }
  let waitedS = 0
  let wasBelow = false

  // A report costs more than a step, so one is asked for only when an event says that something has changed.
  function readStatus() {
    shelf.count(record.status?.state)
    const status = structuredClone(rules.report())
    if (status.state !== record.status?.state) record.stages.push({ state: status.state, atS: record.second })
    for (const { code } of status.conditions ?? []) record.warnedAtS[code] ??= record.second
    if (status.alarm) record.alarmAtS ??= record.second
    if (status.run?.endReason) record.endedAtS ??= record.second
    const targetC = isRunning(status.state) ? targetOf(status) : null
    if (targetC !== record.targetC) wasBelow = false
    Object.assign(record, { status, targetC })
    if (isTun) still.setTap(status.valves.cooling || status.state === 'chilling')
  }

  function step(dtS) {
    rules.step(dtS, driver.read())
    driver.write(rules.outputs())
    if (rules.takeEvents().length > 0 || record.status === null) readStatus()
  }

  /** The PID is judged against its own probe, whose error it cannot know. */
  function measureHold(kettleC) {
    const offC = kettleC + still.options.probeErrorC.mash - record.targetC
    record.offC = offC
    const holds =
      record.status.state === 'manual' ? record.heldS > 0 || Math.abs(offC) < 0.25 : pauseNumberOf(record.status.state)
    record.heldS = holds ? record.heldS + 1 : 0
    // A kettle that starts at or above its target has had no ramp to show its size.
    wasBelow ||= offC < -3
    if (!wasBelow || record.targetC > 99) return
    record.overshootC = Math.max(record.overshootC, offC)
    if (record.heldS > SETTLING_S) record.holdErrorC = Math.max(record.holdErrorC, Math.abs(offC))
  }

  function measure() {
    const { ml, tempC, vapourW } = still.kettle()
    record.leastMl = Math.min(record.leastMl, ml)
    record.kWh += (still.outputs().heater * still.options.elementW) / 3.6e6
    if (vapourW > 0) record.boiledAtS ??= record.second
    if (isTun && record.targetC !== null) measureHold(tempC)
    else record.heldS = 0
  }

  function attend() {
    waitedS = record.status.run?.waitingFor ? waitedS + 1 : 0
    if (record.heldS === drawn.stopsAfterHoldingS) record.command('stop_run')
    if (!drawn.attended || waitedS < ANSWERS_AFTER_S) return
    shelf.count(record.status.state)
    shelf.change()
    record.command('continue_run')
  }

  const isOver = () =>
    record.alarmAtS !== null || record.second >= (record.endedAtS ?? LONGEST_RUN_S) + record.watchesOnS

  while (!isOver()) {
    if (record.second === 0) for (const command of drawn.commands) record.command(...command)
    if (record.second >= 0) for (const meddle of meddlers) meddle(record)
    record.second += 1
    driver.advance()
    step(1)
    measure()
    attend()
  }
  readStatus()
  return record
}
