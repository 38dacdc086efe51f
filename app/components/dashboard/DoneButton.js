import { whyUnreachable } from '../../domain/availability'
import useCommand from '../../hooks/useCommand'
import useLive from '../../hooks/useLive'
import ActionButton from '../core/ActionButton'

/** Takes an ended run off the controller, so that the next can start. Nothing while there is no such run. */
export default function DoneButton({ controllerId }) {
  const ended = useLive(controllerId, ({ status }) => ['finished', 'stopped'].includes(status?.state))
  const unreachable = useLive(controllerId, whyUnreachable)
  const { asked, send } = useCommand(controllerId, 'clear_run')
  if (!ended) return null
  return (
    <ActionButton
      kind='accent'
      icon='check'
      label='Done'
      busy={asked !== null}
      disabled={unreachable !== null}
      onPress={() => send('clear_run')}
    />
  )
}
