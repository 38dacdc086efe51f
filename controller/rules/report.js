import { outletOf, PRODUCT_VALVES } from '../../protocol/equipment.js'
import { statementOf } from './events.js'
import { reportJar } from './jars.js'
import { hundredths, tenths } from './rounding.js'

const NO_STAGE = { stages: [], stageIndex: null, stageId: null, stageLeftS: null, cause: null, next: null }

function stageLeftS({ runner, waits }) {
  const [stage, progress] = [runner.stage(), runner.progress()]
  if (waits.isWaiting() && stage.lastsS === Infinity) return null
  const leftS = stage.lastsS < Infinity ? stage.lastsS - progress.seconds : stage.leftS(progress)
  return leftS === null ? null : Math.max(0, Math.round(leftS))
}

/** While the run waits for a person, what it does next is to give up. */
function nextStep({ runner, waits }) {
  if (waits.leftS() === null) return runner.stage().next(runner.progress())
  return { code: waits.current() ? 'ends_unanswered' : 'ends_held', figures: { leftS: waits.leftS() } }
}

function reportStage(context) {
  const { runner, settings } = context
  const stages = runner.stages()
  const next = nextStep(context)
  return {
    stages: stages.map(({ state }) => state),
    stageIndex: stages.indexOf(runner.stage()),
    stageId: runner.stageId(),
    stageLeftS: stageLeftS(context),
    cause: statementOf(runner.cause(), settings()),
    next: next && statementOf(next, settings()),
    ...runner.stage().details(runner.progress()),
  }
}

function reportRun(context) {
  const { saved, runner, waits, column } = context
  const { id, mode, startMode, program, elapsedS, eventCount, stageKey, collectedMl, endReason, endCause } = saved.run
  return {
    id,
    elapsedS,
    startMode,
    program,
    eventCount,
    pause: null,
    waitingFor: waits.current()?.code ?? null,
    held: waits.isHeld(),
    waitLeftS: waits.leftS(),
    referenceC: runner.stage() && hundredths(column.referenceC()),
    driftC: runner.stage() && hundredths(column.driftC()),
    deltaC: null,
    takeoffPaused: false,
    collectedMl: { heads: tenths(collectedMl.heads), body: tenths(collectedMl.body), tails: tenths(collectedMl.tails) },
    estimated: saved.run.estimated,
    jars: saved.run.jars.map(reportJar),
    jar: saved.run.jar,
    jarMl: saved.run.jarMl,
    endReason,
    endCause: endCause && statementOf(endCause, saved.settings),
    missedAim: endCause?.missedAim ?? false,
    resumable: saved.state === 'stopped' && endReason === 'connection_lost' && mode !== 'manual' && stageKey !== null,
    ...(runner.stage() ? reportStage(context) : NO_STAGE),
  }
}

/** The fields of a status that the rules know. */
export function report(context) {
  const { saved, probes, heater, takeoff, cooling, vapour, boilingPoint, conditions, waits, cutoff } = context
  const { state, run, settings } = saved
  const [alarm] = saved.alarms
  const [goal, measured, test] = [heater.goal(), takeoff.measured(), takeoff.test()]
  const [water, strength] = [boilingPoint.known(), vapour.strength()]
  const openValve = PRODUCT_VALVES.find(takeoff.isOpen)
  const flowMlH = context.runner.stage() ? Math.round(takeoff.flowMlH()) : 0

  return {
    mode: run?.mode ?? 'idle',
    state,
    ...probes.raw,
    powerPct: context.heaterPct(),
    rateMlH: takeoff.runsFreely() || run?.mode === 'distillation' ? flowMlH : takeoff.rateMlH(),
    valves: { takeoff: takeoff.isOpen('takeoff'), heads: takeoff.isOpen('heads'), cooling: cooling.isOpen() },
    leak: probes.leak(),

    fitted: context.fitted,
    alarm: alarm?.kind ?? null,
    alarmProbe: alarm?.probe ?? null,
    conditions: conditions.report(waits.current()),
    run: run && reportRun(context),
    pid: { on: goal !== null, targetC: goal?.targetC ?? null, sensor: goal?.sensor ?? null },
    powerLimitPct: goal && heater.powerPct(),
    flowMlH,
    outlet: openValve ? outletOf(openValve, settings) : null,
    waterLeftS: cooling.leftS(),
    pressureHPa: tenths(probes.pressureHPa()),
    boilingPoint: water && { waterC: hundredths(water.waterC), source: water.source },
    strength: strength && { vapourAbv: tenths(strength.vapourAbv), boilerAbv: tenths(strength.boilerAbv) },
    settings,
    // A program's own measure of the heads has no id, and is not the user's to be alerted about.
    measured: measured?.id ? { ...measured, takenMl: tenths(measured.takenMl) } : null,
    valveTest: test && { ...test },
    cutoff: state === 'manual' ? cutoff.report() : null,
    alerts: [...saved.alerts],
  }
}
