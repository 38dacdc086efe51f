import { randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'
import { changesBetween } from '../../protocol/changes.js'
import { EMERGENCY_STOP, refusalOf, startsManualRun } from '../../protocol/commands.js'
import { programSchemas } from '../../protocol/programs.js'
import { FEATURES } from '../../protocol/status.js'
import { describeRefusal } from '../../protocol/wording/index.js'
import { report } from './report.js'

/** Returns `carryOut(name, args, id)` for arguments that fit their schema. It gives a refusal, or null. */
export function createCommands(context, raise) {
  const { saved, emit, probes, guard, heater, power, takeoff, cooling, column, cutoff } = context
  const { jars, waits, alerts, conditions, runner } = context

  function clearRun(code) {
    saved.run = null
    takeoff.forgetTasks()
    column.clearReference()
    conditions.withdraw(notice => notice.code !== 'shut_tap')
    runner.setState('idle', { code })
  }

  function start(id, mode, program) {
    conditions.withdraw(() => true)
    cutoff.forget()
    runner.start(id, mode, program)
  }

  function switchPid(goal, pct, code, value) {
    if (isDeepStrictEqual(goal, heater.goal())) return
    heater.hold(goal)
    heater.setPower(pct)
    emit('setpoint', code, goal ?? { pct }, value)
  }

  const ACTIONS = {
    reset_alarm() {
      emit('command', 'alarm_reset')
      saved.alarms = []
      cooling.windDown()
      clearRun('reset')
    },
    start_run: ({ runId, mode, program }) => start(runId, mode, program),
    stop_run() {
      emit('command', 'stop_run')
      runner.end('stopped', 'user_stop', { code: 'stop_pressed' })
    },
    clear_run: () => clearRun('cleared'),
    next_stage: runner.skip,

    set_power({ pct, from, stageId }) {
      if (saved.run.mode === 'manual') return heater.goal() ? switchPid(null, pct, 'pid_off', pct) : power.set(pct)
      if (from || stageId) power.chooseForStage(pct)
      else power.chooseFromNowOn(pct, runner.stage().powerPct(runner.progress()))
    },
    set_pid({ on, targetC, sensor }) {
      if (!on) return switchPid(null, 0, 'pid_off')
      saved.run.isTun = sensor === 'mash'
      if (saved.run.isTun) cooling.becomeTun()
      // A new target keeps the limit that a mash had when it was taken over.
      switchPid({ targetC, sensor }, (heater.goal() && heater.powerPct()) || 100, 'pid_set', targetC)
    },
    set_rate: ({ mlH }) => takeoff.setRate(mlH),
    set_valve({ valve, open, stopAfterMl }, id) {
      if (valve === 'cooling') return cooling.setByHand(open)
      cutoff.leaveAlone(valve)
      if (open && stopAfterMl) takeoff.measure(valve, stopAfterMl, id)
      else takeoff.set(valve, open)
    },
    test_valve: ({ valve }, id) => takeoff.startTest(valve, id),
    set_settings(changes) {
      const before = saved.settings
      saved.settings = { ...before, ...changes }
      for (const change of changesBetween(before, saved.settings)) emit('command', 'setting_changed', change)
      takeoff.capRate()
    },

    hold_takeoff: ({ on }) => waits.hold(on),
    set_program: ({ program }) => runner.edit(programSchemas[saved.run.mode].parse(program)),
    take_over: runner.takeOver,
    resume_run: runner.resume,
    continue_run: () => runner.answerWait(),

    next_jar: ({ fraction }) =>
      waits.current()?.valve ? runner.answerWait(fraction) : jars.swap(jars.presentValve(), fraction),
    set_fraction: ({ jar, fraction }) => jars.setFraction(jar, fraction),
    set_jar_size({ ml }) {
      if (ml !== saved.run.jarMl) emit('setpoint', 'jar_size_set', { ml }, ml)
      saved.run.jarMl = ml
    },
    set_reference({ on }) {
      if (on) return column.takeReference()
      if (column.referenceC() !== null) emit('setpoint', 'reference_cleared')
      column.clearReference()
      cutoff.dropDelta()
    },
    set_cutoff: cutoff.set,
    set_alert: ({ probe, tempC }) => alerts.set(probe, tempC),
    dismiss: ({ conditionId }) => conditions.withdraw(({ id }) => id === conditionId),
  }

  /** With no run there is nothing for these to switch off. */
  const NEED_A_RUN = ['set_power', 'set_jar_size']

  /** What only the rules can tell, since no status shows it. */
  function ownRefusal(name, args) {
    if (name === 'reset_alarm' && saved.alarms.some(alarm => guard.persists(alarm))) return { reason: 'alarm_persists' }
    // The jar would be changed for a wait that nobody has been told of yet.
    if (name === 'next_jar' && waits.isWaiting() && !waits.current()) return { reason: 'not_now', cause: 'moved_on' }
    const probe =
      (name === 'set_reference' && args.on && 'column') || (name === 'set_alert' && args.tempC !== null && args.probe)
    return probe && probes.smoothC(probe) === null ? { reason: 'not_now', cause: 'no_reading' } : null
  }

  return function carryOut(name, args, id) {
    // A stop is never refused, so it waits for no report.
    if (name === EMERGENCY_STOP) {
      if (saved.alarms.length === 0) raise({ kind: 'manual', figures: { stopId: id, pressedAt: args?.pressedAt } })
      return null
    }

    const status = { ...report(context), features: Object.values(FEATURES) }
    const refusal = refusalOf(name, args, status) ?? ownRefusal(name, args)
    if (refusal) return { ...refusal, detail: describeRefusal(refusal, saved.settings) }

    if (startsManualRun(name, args, status)) start(randomUUID(), 'manual', null)
    if (saved.run || !NEED_A_RUN.includes(name)) ACTIONS[name](args, id)
    return null
  }
}
