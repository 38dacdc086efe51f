import { isOffered, waitOf } from '../../protocol/commands.js'
import { COOLING_FROM_C } from '../../protocol/equipment.js'
import { powerNeededFor } from '../../protocol/supply.js'
import { formatPower, formatSpan } from '../../protocol/wording/format.js'
import { describeCondition } from '../../protocol/wording/index.js'
import { equipmentOf, lacksVapour, openProductValve } from './still.js'

function inWords(condition, settings) {
  const { title, text, advice } = describeCondition(condition, settings)
  return { id: condition.id, title, body: `${text} ${advice}`.trim(), dismissible: condition.dismissible === true }
}

/** What the readings show, for a controller that gives no warnings of its own. */
function warningsFromReadings({ status, temperatures, settings }) {
  const { mode, valves, powerPct, rateMlH } = status
  if (equipmentOf(status) === 'tun') return []
  const warnings = []
  if (valves.cooling === false && powerPct > 0 && temperatures.boiler >= COOLING_FROM_C) {
    const { title, text } = describeCondition({ code: 'water_shut' }, settings)
    warnings.push({ id: 'water_shut', title, body: text })
  }
  const neededPct = powerNeededFor(rateMlH, settings)
  const isMetered = mode !== 'distillation' && openProductValve(status) && !lacksVapour(status, temperatures)
  if (isMetered && powerPct !== null && powerPct < neededPct) {
    const { title } = describeCondition({ code: 'low_heat' }, settings)
    warnings.push({ id: 'low_heat', title, body: `It needs about ${formatPower(neededPct)} power.` })
  }
  return warnings
}

/** Every warning that holds, as `{id, title, body, dismissible}`. */
export function listWarnings(snapshot) {
  const { status, settings } = snapshot
  if (!status) return []
  const reported = status.conditions.filter(({ kind }) => kind === 'warning').map(each => inWords(each, settings))
  return isOffered('dismiss', status) || reported.length > 0 ? reported : warningsFromReadings(snapshot)
}

/** What the run needs from a person, as `{id, title, body, deadline}`, or null. */
export function describeWait({ status, settings }) {
  if (!status?.run?.waitingFor) return null
  const { waitLeftS } = status.run
  const wait = waitOf(status) ?? { detail: 'The run is waiting for you' }
  return { ...inWords(wait, settings), deadline: waitLeftS === null ? null : `Answer within ${formatSpan(waitLeftS)}` }
}

const UNTROUBLED_LOCKS = ['off', 'asking', 'held']

/** The warning for a screen lock that was refused or lost, or null. */
export const describeLockProblem = lock =>
  UNTROUBLED_LOCKS.includes(lock) ? null : 'The screen is not kept on, and may sleep.'
