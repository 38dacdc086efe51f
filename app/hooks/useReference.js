import { useServices } from '../context/ServicesContext'
import { referenceOf } from '../domain/column'
import { keepsReferenceHere } from '../domain/runActions'
import { useLastUsed, useSnapshot } from './storeQueries'

/** Takes or clears the column's reference: on the controller, or on this device if the controller keeps none. */
export default function useReference(controllerId) {
  const { stores, sessions } = useServices()
  const pinned = useLastUsed(controllerId, ({ reference }) => reference ?? null)
  const isSet = useSnapshot(controllerId, ({ status }) => referenceOf(status, pinned) !== null)

  function set(on) {
    const { status } = sessions.snapshot(controllerId)
    if (!keepsReferenceHere(status)) return sessions.get(controllerId).send('set_reference', { on })
    // Raw, so that a later change of offset does not look like drift.
    const reference = on ? { runId: status.run?.id ?? null, columnC: status.columnC } : null
    return stores.lastUsed.update(controllerId, { reference })
  }

  return { isSet, take: () => set(true), clear: () => set(false) }
}
