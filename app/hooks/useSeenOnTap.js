import { useCallback, useRef } from 'react'
import { useServices } from '../context/ServicesContext'
import useUserActivity from './screenOn/useUserActivity'

const ignore = () => {}

/**
 * Drawn is not seen: a phone on a shelf shows its news to nobody. So an item counts as seen once there is a tap anywhere
 * within the view that gets `tapProps`, while it is among those last given to `inView(place, items)`.
 */
export default function useSeenOnTap() {
  const { attention } = useServices()
  const byPlace = useRef(new Map())

  const inView = useCallback((place, items) => void byPlace.current.set(place, items), [])
  const onTap = useCallback(() => {
    // Only Silence ends a siren.
    const items = [...byPlace.current.values()].flat().filter(({ sound }) => sound !== 'siren')
    items.forEach(({ id }) => attention.acknowledge(id))
  }, [attention])

  return { inView, tapProps: useUserActivity({ onMove: ignore, onTap }) }
}
