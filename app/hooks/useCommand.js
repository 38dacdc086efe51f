import { useServices } from '../context/ServicesContext'
import useLive from './useLive'

/** `send(name, args, options)` for a controller, and the unconfirmed `{name, args}` that this control has `asked`. */
export default function useCommand(controllerId, control) {
  const { fleet } = useServices()
  const asked = useLive(controllerId, snapshot => snapshot.asked[control] ?? null)
  return { asked, send: (...command) => fleet.session(controllerId).send(...command) }
}
