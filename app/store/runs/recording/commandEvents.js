import { changesBetween } from '../../../../protocol/changes.js'
import { EMERGENCY_STOP } from '../../../../protocol/commands.js'
import { describe } from '../../../../protocol/wording/index.js'
import { SENSOR_NAMES, VALVE_NAMES } from '../../../../protocol/wording/names.js'

/** An event in the form that our own controller gives it. */
export const worded = (type, code, figures, settings) => ({
  type,
  code,
  figures,
  detail: describe({ code, figures }, settings),
})

const setpoint = (detail, value) => [{ type: 'setpoint', detail, value }]
const commandEvent = detail => () => [{ type: 'command', detail }]

const EVENTS_BY_COMMAND = {
  [EMERGENCY_STOP]: commandEvent('Emergency stop'),
  stop_run: () => [worded('command', 'stop_run')],
  reset_alarm: () => [worded('command', 'alarm_reset')],
  next_stage: commandEvent('Next stage'),
  set_settings: (changes, before) =>
    changesBetween(before, { ...before, ...changes }).map(change =>
      worded('command', 'setting_changed', change, before),
    ),
  set_power: ({ pct }) => setpoint('Heater power, %', pct),
  set_rate: ({ mlH }) => setpoint('Take-off rate, ml/h', mlH),
  set_pid: ({ on, targetC, sensor }) =>
    on ? setpoint(`PID on ${SENSOR_NAMES[sensor]}, °C`, targetC) : setpoint('PID off'),
  set_valve: ({ valve, open }) => [{ type: 'valve', detail: `${VALVE_NAMES[valve]} ${open ? 'opened' : 'shut'}` }],
}

/** What a command that was carried out changed, for a controller that does not say. `settings` are from before it. */
export const eventsForCommand = ({ name, args }, settings) => EVENTS_BY_COMMAND[name]?.(args, settings) ?? []
