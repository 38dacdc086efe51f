import { outletOf, PRODUCT_VALVES } from '../../protocol/equipment.js'

const tenths = value => Math.round(value * 10) / 10

function stageLeftS(machine) {
  const stage = machine.stage()
  if (!stage) return null
  const leftS = stage.lastsS < Infinity ? stage.lastsS - machine.stageS() : stage.leftS()
  return leftS === null ? null : Math.round(leftS)
}

function reportRun(machine) {
  const { id, elapsedS, program, collectedMl, endReason, eventCount } = machine.saved.run
  return {
    id,
    elapsedS,
    program,
    stageLeftS: stageLeftS(machine),
    collectedMl: { heads: tenths(collectedMl.heads), body: tenths(collectedMl.body), tails: tenths(collectedMl.tails) },
    endReason,
    eventCount,
    pause: null,
    takeoffPaused: false,
    referenceC: null,
    ...machine.stage()?.details(),
  }
}

/** The fields of a status that the rules know. */
export function report(machine) {
  const { state, run, alarm, settings } = machine.saved
  const { probes, heater, takeoff, cooling } = machine.parts
  const [goal, measured, test] = [heater.goal(), takeoff.measured(), takeoff.test()]
  const openValve = PRODUCT_VALVES.find(takeoff.isOpen)

  return {
    mode: run?.mode ?? 'idle',
    state,
    ...probes.raw,
    powerPct: heater.outputPct(),
    rateMlH: machine.stage()?.rateMlH() ?? takeoff.rateMlH(),
    valves: { takeoff: takeoff.isOpen('takeoff'), heads: takeoff.isOpen('heads'), cooling: cooling.isOpen() },
    leak: probes.leak(),
    alarm: alarm?.kind ?? null,
    alarmProbe: alarm?.probe ?? null,
    run: run && reportRun(machine),
    pid: { on: goal !== null, targetC: goal?.targetC ?? null, sensor: goal?.sensor ?? null },
    outlet: openValve ? outletOf(openValve, settings) : null,
    settings,
    // A program's own measure of the heads has no id, and is not the user's to be alerted about.
    measured: measured?.id ? { ...measured, takenMl: tenths(measured.takenMl) } : null,
    valveTest: test && { ...test },
  }
}
