import { outletOf } from '../../protocol/equipment.js'

const lookup = (words, fallback) => {
  const known = new Map(Object.entries(words))
  return key => known.get(key) ?? fallback(key)
}

const asItComes = key => key

export const SENSOR_NAMES = {
  boiler: 'Boiler',
  column: 'Column',
  takeoff: 'Take-off node',
  vent: 'Vent condenser',
  mash: 'Mash',
}

export const VALVE_NAMES = { takeoff: 'Take-off valve', heads: 'Heads valve', cooling: 'Cooling water' }

export const FRACTION_NAMES = { heads: 'Heads', body: 'Body', tails: 'Tails' }

export const modeName = lookup(
  { idle: 'Idle', distillation: 'Distillation', rectification: 'Rectification', mashing: 'Mashing', manual: 'Manual' },
  asItComes,
)

export const describeActivity = ({ mode, state }) => (mode === state ? modeName(mode) : `${modeName(mode)} · ${state}`)

export const END_REASON_NAMES = {
  completed: 'Completed',
  user_stop: 'Stopped',
  emergency: 'Emergency',
  connection_lost: 'Cut short',
}

export function describeValve(valve, open, settings) {
  if (!open) return open === null ? 'Unknown' : 'Shut'
  return valve === 'cooling' ? 'Open' : `Open, to outlet ${outletOf(valve, settings)}`
}

/** `label` fits a badge; `cause` and `advice` explain an offline state. */
export const CONNECTIONS = {
  online: { label: 'Online' },
  connecting: { label: 'Connecting…' },
  reconnecting: { label: 'Reconnecting…' },
  silent: { label: 'Offline', cause: 'Nothing heard', advice: 'Trying the server again.' },
  no_network: { label: 'Offline', cause: 'This device has no network', advice: 'Check its Wi-Fi or mobile data.' },
  server_unreachable: {
    label: 'Offline',
    cause: 'Server unreachable',
    advice: 'Check that the server is running. The app keeps trying.',
  },
  controller_offline: {
    label: 'Offline',
    cause: 'Controller not answering',
    advice: 'The server is reachable. Check the controller’s power and Wi-Fi.',
  },
  revoked: {
    label: 'Offline',
    cause: 'Pairing revoked',
    advice: 'Pair again with the controller’s present code. Stored runs are kept.',
  },
}

const alarmWords = lookup(
  {
    leak: { title: 'Water leak', advice: 'Find the leak and dry the sensor.' },
    boiler: { title: 'Boiler overheated', advice: 'Check the level in the boiler and let it cool.' },
    vent: { title: 'Vent condenser too hot', advice: 'Vapour may be escaping. Air the room and check the water.' },
    sensor: { title: 'Probe failed', advice: 'Check the probe and its lead.' },
    manual: { title: 'Stopped by hand', advice: 'Emergency stop was pressed. Check the equipment.' },
  },
  kind => ({ title: kind === 'unknown' ? 'Emergency' : `Alarm: ${kind}`, advice: 'Go and check the equipment.' }),
)

export function describeAlarm({ kind, probe }) {
  const words = alarmWords(kind)
  return kind === 'sensor' && probe ? { ...words, title: `${SENSOR_NAMES[probe]} probe failed` } : words
}

const actionOf = lookup(
  {
    reset_alarm: 'Resetting the alarm',
    start_run: 'Starting the run',
    stop_run: 'Stopping the run',
    next_stage: 'Skipping the stage',
    clear_run: 'Clearing the run',
    set_power: 'Setting the heater',
    set_pid: 'Setting PID',
    set_rate: 'Setting the take-off rate',
    test_valve: 'The valve test',
    set_settings: 'Saving the settings',
  },
  asItComes,
)

const failureCause = lookup(
  {
    no_answer: 'the controller did not answer',
    offline: 'the controller is offline',
    stop_waiting: 'an emergency stop is waiting to be delivered',
    not_idle: 'the controller is not idle',
    alarm_active: 'the alarm must be reset first',
    alarm_persists: 'its cause is still there',
    out_of_range: 'the value is beyond what the controller allows',
    not_now: 'the controller does not allow it at this stage',
    expired: 'it arrived too late to be safe',
    unknown_command: 'this controller cannot do that',
  },
  reason => `the controller refused it (${reason})`,
)

export function describeFailure({ name, args, reason }) {
  const action =
    name === 'set_valve'
      ? `${args.open ? 'Opening' : 'Shutting'} the ${VALVE_NAMES[args.valve].toLowerCase()}`
      : actionOf(name)
  return `${action} failed: ${failureCause(reason)}.`
}
