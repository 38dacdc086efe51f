import useFed from './useFed'
import useLive from './useLive'

/** The paired controller with its settings, or null if there is none with this id. */
export default function useController(controllerId) {
  const controller = useFed(['controllers'], all => all.find(({ id }) => id === controllerId) ?? null)
  const settings = useLive(controllerId, snapshot => snapshot.settings)
  return controller && { ...controller, settings }
}
