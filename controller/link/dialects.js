import { COMMANDS } from '../../protocol/commands.js'
import { fieldOf, SENSORS } from '../../protocol/equipment.js'

const CORE_FIELDS = {
  status: ['t', 'mode', 'state', ...SENSORS.map(fieldOf), 'powerPct', 'rateMlH', 'valves', 'leak'],
  ack: ['id'],
  alarm: ['kind'],
  event: ['type', 'detail', 'value'],
}

const CORE_ALARMS = ['leak', 'boiler', 'vent']

/** Every name in the arguments of a core command, at any depth. */
const CORE_ARGUMENTS = [
  ...['runId', 'mode', 'program', 'pct', 'on', 'targetC', 'sensor', 'mlH', 'valve', 'open'],
  ...['rateUnit', 'heaterPowerW', 'headsValve', 'bodyValve', 'offsets', ...SENSORS, 'boilerMaxC', 'ventMaxC'],
  ...['endBoilerC', 'powerPct', 'headsMl', 'headsRateMlH', 'bodyRateMlH', 'stabiliseMin', 'bodyDeltaC'],
  ...['pauses', 'tempC', 'holdMin', 'chillC'],
]

/** The least that firmware may speak. Each side gives the message as such firmware has it, or null if it has none. */
export const CORE_ONLY = {
  incoming({ op, id, name, args }) {
    if (op !== 'cmd' || COMMANDS[name]?.feature) return null
    return { op, id, name, args: JSON.parse(JSON.stringify(args ?? {}, CORE_ARGUMENTS)) }
  },

  outgoing(message) {
    const fields = CORE_FIELDS[message.op]
    if (!fields || (message.op === 'alarm' && !CORE_ALARMS.includes(message.kind))) return null
    return Object.fromEntries(['op', ...fields].map(field => [field, message[field]]))
  },
}

export const EVERY_EXTRA = { incoming: message => message, outgoing: message => message }
