import { EMERGENCY_STOP } from '../../../protocol/commands.js'
import { describeFailure, SENSOR_NAMES, VALVE_NAMES } from '../../domain/words.js'

const setpoint = (detail, value) => ({ type: 'setpoint', detail, value })
const order = detail => () => ({ type: 'command', detail })

const CHANGES = {
  [EMERGENCY_STOP]: order('Emergency stop'),
  stop_run: order('Stop run'),
  next_stage: order('Next stage'),
  set_settings: order('Settings saved'),
  set_power: ({ pct }) => setpoint('Heater power, %', pct),
  set_rate: ({ mlH }) => setpoint('Take-off rate, ml/h', mlH),
  set_pid: ({ on, targetC, sensor }) =>
    on ? setpoint(`PID on ${SENSOR_NAMES[sensor]}, °C`, targetC) : setpoint('PID off'),
  set_valve: ({ valve, open }) => ({
    type: 'valve',
    detail: `${VALVE_NAMES[valve]} ${open ? 'opened' : 'shut'}`,
  }),
}

/** The event for a command that was carried out, if it changed anything in the run. */
export const changeMadeBy = ({ name, args }) => CHANGES[name]?.(args)

export const failureOf = command => ({ type: 'command', detail: describeFailure(command) })
