import CheckIcon from '@mdi/svg/svg/check.svg'
import PlayIcon from '@mdi/svg/svg/play.svg'
import StopIcon from '@mdi/svg/svg/stop.svg'
import { useState } from 'react'
import { refusalOf } from '../../../protocol/commands'
import { useSnapshot } from '../../hooks/storeQueries'
import useCommand from '../../hooks/useCommand'
import ActionButton from '../core/ActionButton'
import ConfirmSheet from '../core/ConfirmSheet'

/** A button that is there only while its command applies. Its `question`, if it has one, ends with the run. */
function RunButton({ controllerId, name, namesRun, question, ...button }) {
  const { applies, runId } = useSnapshot(controllerId, ({ status }) => ({
    applies: status !== null && !refusalOf(name, {}, status),
    runId: status?.run?.id ?? undefined,
  }))
  const { send, pending, disabled } = useCommand(controllerId, name, namesRun ? { runId } : {})
  const [asked, setAsked] = useState(null)
  if (asked && (!applies || asked.runId !== runId)) setAsked(null)
  if (!applies) return null

  return (
    <>
      <ActionButton
        busy={pending !== null}
        disabled={disabled}
        onPress={() => (question ? setAsked({ runId }) : send())}
        {...button}
      />
      {asked && question && (
        <ConfirmSheet
          title={question.title}
          confirmLabel={question.confirmLabel}
          onConfirm={() => send()}
          onClose={() => setAsked(null)}
        >
          {question.body}
        </ConfirmSheet>
      )}
    </>
  )
}

const BEFORE_STOP = {
  title: 'Stop this run?',
  body: 'The heater goes off, and a stopped run cannot be picked up again.',
  confirmLabel: 'Stop the run',
}
const BEFORE_RESUME = {
  title: 'Resume this run?',
  body: 'The heater comes on, so check the equipment first. Volumes and times are kept, and a column settles again before any take-off.',
  confirmLabel: 'Resume',
}
const BEFORE_GIVING_UP = {
  title: 'End this run for good?',
  body: 'It can then no longer be resumed. Its record stays under Data.',
  confirmLabel: 'End it',
}

export const StopRunButton = props => (
  <RunButton name='stop_run' icon={StopIcon} label='Stop run' question={BEFORE_STOP} {...props} />
)

export const ResumeButton = props => (
  <RunButton
    namesRun
    name='resume_run'
    kind='accent'
    icon={PlayIcon}
    label='Resume run'
    question={BEFORE_RESUME}
    {...props}
  />
)

/** Takes an ended run off the controller, so that the next can start. */
export function DoneButton(props) {
  const isResumable = useSnapshot(props.controllerId, ({ status }) => status?.run?.resumable === true)
  const manner = isResumable ? { question: BEFORE_GIVING_UP } : { kind: 'accent' }
  return <RunButton name='clear_run' icon={CheckIcon} label='Done' {...manner} {...props} />
}
