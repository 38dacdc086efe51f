import { isRunning } from '../../protocol/states.js'
import { formatTemperature } from '../../protocol/wording/format.js'
import { SENSOR_NAMES } from '../../protocol/wording/names.js'
import { CONNECTIONS } from './labels.js'
import { keySensors } from './still.js'

// A controller that was unplugged in mid-run must not keep a phone awake for ever.
export const GIVE_UP_AFTER_MS = 12 * 3600 * 1000

/** Whether a controller has a run, an alarm or an undelivered stop. Water that runs on after a run can still leak. */
export function needsWatch({ status, heardAt, alarm, stopWaiting }) {
  if (stopWaiting || alarm?.silenced === false) return true
  if (!status || Date.now() - heardAt > GIVE_UP_AFTER_MS) return false
  return Boolean(alarm || isRunning(status.state) || status.valves.cooling)
}

function describeState({ status, temperatures, live, connection, stopWaiting }) {
  if (stopWaiting) return 'stop not delivered'
  if (!live) return CONNECTIONS[connection].label
  const [sensor] = keySensors(status)
  return sensor
    ? `${status.state}, ${SENSOR_NAMES[sensor].toLowerCase()} ${formatTemperature(temperatures[sensor])}`
    : status.state
}

/** One line for where the app itself is not seen. It gives no old values. */
export const describeController = (name, snapshot) => `${name}: ${describeState(snapshot)}`
