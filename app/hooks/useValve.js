import { useState } from 'react'
import { controlOf } from '../../protocol/commands'
import ConfirmSheet from '../components/core/ConfirmSheet'
import { describeValve } from '../domain/labels'
import { valveRisk } from '../domain/still'
import { useSnapshot } from './storeQueries'
import useCommand from './useCommand'

/** Whether a valve will be open once its pending command, if it has one, is carried out. */
function willBeOpen({ pending, status }, valve) {
  const command = pending[controlOf('set_valve', { valve })]
  if (!command) return status?.valves[valve] === true
  return command.name === 'test_valve' || command.args.open
}

/**
 * `useCommand` for a valve, with whether it is `open` as reported, and its `description`. Its `send` and `toggle` ask
 * first where that is risky, so the caller must draw `confirmation`.
 */
export default function useValve(controllerId, valve) {
  const command = useCommand(controllerId, 'set_valve', { valve })
  const [question, setQuestion] = useState(null)
  const { open, reported, wanted } = useSnapshot(controllerId, snapshot => {
    const isOpen = snapshot.status?.valves[valve] ?? null
    return {
      open: isOpen,
      reported: describeValve(valve, isOpen, snapshot.settings),
      wanted: willBeOpen(snapshot, valve) ? 'open' : 'shut',
    }
  })

  function send(args) {
    const snapshot = command.getSnapshot()
    const risk = valveRisk({ valve, ...args }, other => willBeOpen(snapshot, other), snapshot.temperatures)
    if (risk) setQuestion({ ...risk, args: { valve, ...args } })
    else command.send(args)
  }

  const confirmation = question && (
    <ConfirmSheet
      title={question.title}
      confirmLabel={question.confirmLabel}
      onConfirm={() => command.send(question.args)}
      onClose={() => setQuestion(null)}
    >
      {question.body}
    </ConfirmSheet>
  )

  return {
    ...command,
    open,
    description: command.pending ? `${reported}. Asked: ${wanted}` : reported,
    send,
    toggle: () => send({ open: !willBeOpen(command.getSnapshot(), valve) }),
    confirmation,
  }
}
