import { isRunning } from '../../../protocol/states'
import { whyUnreachable } from '../../domain/availability'
import useCommand from '../../hooks/useCommand'
import useLive from '../../hooks/useLive'
import ActionButton from '../core/ActionButton'

/** Ends the run in progress, if there is one. It makes things safer, so it does not ask. */
export default function StopRunButton({ controllerId, style }) {
  const running = useLive(controllerId, ({ status }) => status !== null && isRunning(status.state))
  const unreachable = useLive(controllerId, whyUnreachable)
  const { asked, send } = useCommand(controllerId, 'stop_run')
  if (!running) return null
  return (
    <ActionButton
      icon='stop'
      label='Stop run'
      busy={asked !== null}
      disabled={unreachable !== null}
      onPress={() => send('stop_run')}
      style={style}
    />
  )
}
