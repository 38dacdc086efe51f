import { fieldOf, SENSORS } from '../../protocol/equipment.js'

const CORE_FIELDS = {
  status: ['t', 'mode', 'state', ...SENSORS.map(fieldOf), 'powerPct', 'rateMlH', 'valves', 'leak'],
  ack: ['id'],
  alarm: ['kind'],
  event: ['type', 'detail', 'value'],
}

const EXTRA_ALARMS = ['sensor', 'manual']
const EXTRA_COMMANDS = ['get_history', 'test_valve']

/** The least that firmware may speak. Each side gives the message as such firmware has it, or null if it has none. */
export const CORE_ONLY = {
  heard({ op, id, name, args }) {
    if (op !== 'cmd' || EXTRA_COMMANDS.includes(name)) return null
    const { stopAfterMl, valveFlowMlH, from, ...coreArgs } = args ?? {}
    return { op, id, name, args: coreArgs }
  },

  said(message) {
    const fields = CORE_FIELDS[message.op]
    if (!fields || EXTRA_ALARMS.includes(message.kind)) return null
    return Object.fromEntries(['op', ...fields].map(field => [field, message[field]]))
  },
}
