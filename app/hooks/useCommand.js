import { controlOf, isOffered } from '../../protocol/commands'
import { useServices } from '../context/ServicesContext'
import { whyUnavailable } from '../domain/availability'
import { useSnapshot } from './storeQueries'

/**
 * All that a control needs of its command, from the table in `protocol/commands.js`. `fixedArgs` are those that tell
 * this control from its like, such as the valve.
 *
 * - `send(args, options)` resolves to the outcome.
 * - `pending` is the control's `{name, args}` that awaits its answer, or null.
 * - `unconfirmed` is one that got no answer, until a status tells what became of it.
 * - `offered` is whether the controller has the command at all, and `reason` why it is `disabled` now.
 * - `getSnapshot()` reads the present snapshot, since a fast second tap can come before the screen has redrawn.
 */
export default function useCommand(controllerId, name, fixedArgs = {}) {
  const { sessions } = useServices()
  const { pending, unconfirmed, offered, reason } = useSnapshot(controllerId, snapshot => ({
    pending: snapshot.pending[controlOf(name, fixedArgs)] ?? null,
    unconfirmed: snapshot.unconfirmed[controlOf(name, fixedArgs)] ?? null,
    offered: isOffered(name, snapshot.status ?? {}),
    reason: whyUnavailable(snapshot, name, fixedArgs),
  }))
  return {
    send: (args, options) => sessions.get(controllerId).send(name, { ...fixedArgs, ...args }, options),
    pending,
    unconfirmed,
    offered,
    reason,
    disabled: reason !== null,
    getSnapshot: () => sessions.snapshot(controllerId),
  }
}
