import { useState } from 'react'
import { useServices } from '../context/ServicesContext'
import { hasValve } from '../domain/still'
import { useLastUsed, useSnapshot } from './storeQueries'

const OPTIONS = [
  { value: 'heads', label: 'Heads' },
  { value: 'takeoff', label: 'Take-off' },
]

/** Props for a choice of valve. It starts on the one that `inForce(status)` gives, or else the one last used. */
export default function useProductValve(controllerId, inForce) {
  const { stores } = useServices()
  const [chosen, setChosen] = useState(null)
  const lastUsed = useLastUsed(controllerId, ({ productValve }) => productValve ?? null)
  const { options, present } = useSnapshot(controllerId, ({ status }) => ({
    options: OPTIONS.filter(({ value }) => hasValve(status, value)),
    present: inForce(status),
  }))
  const isFitted = valve => options.some(({ value }) => value === valve)

  return {
    label: 'Valve',
    options,
    value: [chosen, present, lastUsed, 'heads'].find(isFitted) ?? 'takeoff',
    onChange(productValve) {
      setChosen(productValve)
      stores.lastUsed.update(controllerId, { productValve })
    },
  }
}
