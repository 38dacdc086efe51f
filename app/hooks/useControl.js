import { useServices } from '../context/ServicesContext'
import { whyUnavailable } from '../domain/availability'
import useCommand from './useCommand'
import useLive from './useLive'

/**
 * A manual control: its command, and the `reason` why it is unavailable. `latest()` reads the snapshot as it is now,
 * since a fast second tap can come before the screen has redrawn.
 */
export default function useControl(controllerId, kind, control) {
  const { fleet } = useServices()
  const reason = useLive(controllerId, snapshot => whyUnavailable(snapshot, kind))
  const latest = () => fleet.snapshot(controllerId)
  return { ...useCommand(controllerId, control), reason, disabled: reason !== null, latest }
}
