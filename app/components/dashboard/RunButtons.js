import CheckIcon from '@mdi/svg/svg/check.svg'
import StopIcon from '@mdi/svg/svg/stop.svg'
import { useState } from 'react'
import { refusalOf } from '../../../protocol/commands'
import { isRunning } from '../../../protocol/states'
import { useSnapshot } from '../../hooks/storeQueries'
import useCommand from '../../hooks/useCommand'
import ActionButton from '../core/ActionButton'
import ConfirmSheet from '../core/ConfirmSheet'

/** Ends the run in progress, if there is one, once the user has confirmed it. */
export function StopRunButton({ controllerId, style }) {
  const running = useSnapshot(controllerId, ({ status }) => status !== null && isRunning(status.state))
  const { send, pending, disabled } = useCommand(controllerId, 'stop_run')
  const [asking, setAsking] = useState(false)
  if (asking && !running) setAsking(false)
  if (!running) return null
  return (
    <>
      <ActionButton
        icon={StopIcon}
        label='Stop run'
        busy={pending !== null}
        disabled={disabled}
        onPress={() => setAsking(true)}
        style={style}
      />
      {asking && (
        <ConfirmSheet
          title='Stop this run?'
          confirmLabel='Stop the run'
          onConfirm={() => send()}
          onClose={() => setAsking(false)}
        >
          The heater goes off and take-off ends. A stopped run cannot be picked up again.
        </ConfirmSheet>
      )}
    </>
  )
}

/** Takes an ended run off the controller, so that the next can start. Nothing while there is no such run. */
export function DoneButton({ controllerId }) {
  const ended = useSnapshot(controllerId, ({ status }) => status !== null && !refusalOf('clear_run', {}, status))
  const { send, pending, disabled } = useCommand(controllerId, 'clear_run')
  if (!ended) return null
  return (
    <ActionButton
      kind='accent'
      icon={CheckIcon}
      label='Done'
      busy={pending !== null}
      disabled={disabled}
      onPress={() => send()}
    />
  )
}
