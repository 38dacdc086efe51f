import { randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'
import { EMERGENCY_STOP } from '../../protocol/commands.js'
import { conflictsWithSettings } from '../../protocol/conflicts.js'
import { endReasonOf } from '../../protocol/states.js'

const MANUAL_COMMANDS = ['set_power', 'set_pid', 'set_rate', 'set_valve', 'test_valve']

const isForCooling = (name, args) => name === 'set_valve' && args.valve === 'cooling'

/** Returns `carryOut(name, args, id)` for arguments that fit their schema. It gives a refusal's reason, or null. */
export function createCommands(machine) {
  const { saved, parts } = machine
  const { heater, takeoff, cooling, note } = parts

  const isManual = () => ['idle', 'manual'].includes(saved.state)
  const hasEnded = () => endReasonOf(saved.state) !== null
  const unless = (allowed, reason = 'not_now') => (allowed ? null : reason)

  function switchHeater(goal, pct, detail, value) {
    if (isDeepStrictEqual(goal, heater.goal()) && pct === heater.powerPct()) return
    heater.hold(goal)
    heater.setPower(pct)
    note('setpoint', detail, value)
  }

  const COMMANDS = {
    [EMERGENCY_STOP]: {
      act: () => machine.raise({ kind: 'manual', detail: 'Emergency stop pressed' }),
    },
    reset_alarm: {
      refuse: () => unless(saved.alarm) ?? unless(!machine.alarmPersists(), 'alarm_persists'),
      act: machine.clear,
    },
    start_run: {
      refuse: () => unless(saved.state === 'idle', 'not_idle'),
      act: ({ runId, mode, program }) => machine.start(runId, mode, program),
    },
    stop_run: { refuse: () => unless(machine.stage()), act: machine.stop },
    clear_run: { refuse: () => unless(hasEnded()), act: machine.clear },
    next_stage: {
      refuse: ({ from = saved.state }) => unless(machine.stage() && !isManual() && from === saved.state),
      act() {
        note('command', `Skipped the rest of ${saved.state}`)
        machine.nextStage()
      },
    },
    set_power: {
      refuse: () => unless(!hasEnded() && !machine.stage()?.unheated),
      act({ pct }) {
        if (isManual() && heater.goal()) switchHeater(null, pct, 'PID off, heater power set, %', pct)
        else parts.setPower(pct)
      },
    },
    set_pid: {
      refuse: () => unless(isManual()),
      act({ on, targetC, sensor }) {
        if (on) switchHeater({ targetC, sensor }, 100, `PID target set on the ${sensor} probe, °C`, targetC)
        else if (heater.goal()) switchHeater(null, 0, 'PID and heater off')
      },
    },
    set_rate: {
      refuse: () => unless(isManual() || machine.stage()?.takesRate),
      act: ({ mlH }) => parts.setRate(mlH),
    },
    set_valve: {
      refuse({ valve, open, stopAfterMl }) {
        const measuring = stopAfterMl !== undefined
        if (valve === 'cooling') return unless(!measuring, 'out_of_range') ?? unless(isManual() || hasEnded())
        return unless(isManual() && !(open && takeoff.isBlocked(valve, measuring)))
      },
      act({ valve, open, stopAfterMl }, id) {
        if (valve !== 'cooling') {
          if (open && stopAfterMl) takeoff.measure(valve, stopAfterMl, id)
          else takeoff.set(valve, open)
        } else if (open && hasEnded() && !saved.alarm) cooling.runOn()
        else cooling.set(open)
      },
    },
    test_valve: { refuse: () => unless(isManual()), act: ({ valve }, id) => takeoff.startTest(valve, id) },
    set_settings: {
      act(changes) {
        const settings = { ...saved.settings, ...changes }
        if (isDeepStrictEqual(settings, saved.settings)) return
        saved.settings = settings
        note('command', 'Settings changed')
        // A rate that a newly measured valve cannot pass must not come back with the next calibration.
        takeoff.setRate(takeoff.setRateMlH())
      },
    },
  }

  function refusalOf(name, args) {
    const allowedInAlarm = [EMERGENCY_STOP, 'reset_alarm', 'set_settings'].includes(name) || isForCooling(name, args)
    return (
      unless(!saved.alarm || allowedInAlarm, 'alarm_active') ??
      COMMANDS[name].refuse?.(args) ??
      unless(conflictsWithSettings(name, args, saved.settings).length === 0, 'out_of_range')
    )
  }

  return function carryOut(name, args, id) {
    const refusal = refusalOf(name, args)
    if (refusal) return refusal
    if (saved.state === 'idle' && MANUAL_COMMANDS.includes(name)) machine.start(randomUUID(), 'manual', null)
    COMMANDS[name].act(args, id)
    return null
  }
}
