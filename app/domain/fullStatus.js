import { STANDARD_PARTS } from '../../protocol/equipment.js'
import { endReasonOf } from '../../protocol/states.js'
import { runSchema, statusSchema } from '../../protocol/status.js'

export const PID_OFF = { on: false, targetC: null, sensor: null }

const allNull = schema => Object.fromEntries(Object.keys(schema.shape).map(field => [field, null]))

const STATUS_DEFAULTS = { ...allNull(statusSchema), features: [], fitted: STANDARD_PARTS, conditions: [], alerts: [] }
const RUN_DEFAULTS = { ...allNull(runSchema), stages: [], jars: [] }

function withDefaults(values, defaults) {
  const filled = { ...values }
  for (const [field, value] of Object.entries(defaults)) filled[field] ??= value
  return filled
}

function fullRun({ mode, state, run }, recordedRun) {
  if (run === null || (run === undefined && state === 'idle')) return null
  const recorded = recordedRun?.mode === mode ? { elapsedS: recordedRun.elapsedS, program: recordedRun.program } : {}
  return withDefaults(run ?? recorded, { ...RUN_DEFAULTS, endReason: endReasonOf(state) })
}

/**
 * A status with every extra present, so that nothing past the session asks which kind of controller sent it. What a
 * controller leaves out is null or an empty list, unless this device knows it: the `settings` that were last
 * acknowledged, the `pid` and the `recordedRun`. A run that the controller does not name has a null `id`.
 */
export function toFullStatus(status, { settings, pid = null, recordedRun = null }) {
  return { ...withDefaults(status, { ...STATUS_DEFAULTS, settings, pid }), run: fullRun(status, recordedRun) }
}
