import { isOffered, refusalOf } from '../../protocol/commands.js'
import { isProgramRunning } from '../../protocol/refusals.js'
import { FEATURES } from '../../protocol/status.js'
import { whyUnreachable } from './availability.js'
import { equipmentOf, hasDrift, hasProductValve } from './still.js'

const COMMAND_OF = {
  hold: 'hold_takeoff',
  nextJar: 'next_jar',
  rate: 'set_rate',
  power: 'set_power',
  reference: 'set_reference',
  measure: 'set_valve',
  edit: 'set_program',
  takeOver: 'take_over',
  skip: 'next_stage',
  cutoff: 'set_cutoff',
  jarSize: 'set_jar_size',
  alerts: 'set_alert',
}

const isStill = status => equipmentOf(status) !== 'tun'

// What an action needs besides its command.
const SUITS = {
  hold: hasProductValve,
  nextJar: isStill,
  jarSize: isStill,
  cutoff: status => hasProductValve(status) && !isProgramRunning(status),
  measure: status => hasProductValve(status) && status.features.includes(FEATURES.measuredTakeoff),
  reference: hasDrift,
}

/** With a controller that keeps no reference, this device keeps one for a manual run. */
export const keepsReferenceHere = status => !isOffered('set_reference', status) && !isProgramRunning(status)

function stateOf(name, snapshot) {
  const { status, pending, live } = snapshot
  const command = COMMAND_OF[name]
  if (SUITS[name]?.(status) === false) return null
  if (name === 'reference' && keepsReferenceHere(status)) return { name, disabled: !live || status.columnC === null }
  if (!isOffered(command, status)) return null
  return {
    name,
    disabled: Boolean(whyUnreachable(snapshot) ?? refusalOf(command, {}, status)),
    busy: name !== 'measure' && Object.values(pending).some(sent => sent.name === command),
  }
}

/**
 * Those of the named actions that this controller and its equipment have, as `{name, disabled, busy}`. One that the
 * present stage rules out is listed as disabled, so that no button moves from stage to stage.
 */
export const listActions = (names, snapshot) =>
  snapshot.status ? names.map(name => stateOf(name, snapshot)).filter(Boolean) : []
