import { useState } from 'react'
import { controlOf } from '../../protocol/commands'
import ConfirmSheet from '../components/core/ConfirmSheet'
import { useServices } from '../context/ServicesContext'
import { equipmentOf, valveRisk } from '../domain/still'
import { useSnapshot } from './storeQueries'
import useCommand from './useCommand'

/** Whether a valve will be open once its pending command, if it has one, is carried out. */
function willBeOpen({ pending, status }, valve) {
  const command = pending[controlOf('set_valve', { valve })]
  if (!command) return status?.valves[valve] === true
  return command.name === 'test_valve' || command.args.open
}

/**
 * `useCommand` for a valve, with whether it is `open` as reported. Its `send` and `toggle` ask
 * first where that is risky, so the caller must draw `confirmation`.
 */
export default function useValve(controllerId, valve, onSent) {
  const { stores } = useServices()
  const command = useCommand(controllerId, 'set_valve', { valve })
  const [question, setQuestion] = useState(null)
  const open = useSnapshot(controllerId, ({ status }) => status?.valves[valve] ?? null)

  function sendNow(args) {
    if (args.open && valve !== 'cooling') stores.lastUsed.update(controllerId, { productValve: valve })
    command.send(args)
    onSent?.()
  }

  function send(args) {
    const snapshot = command.getSnapshot()
    const risk = valveRisk({ valve, ...args }, other => willBeOpen(snapshot, other), snapshot.temperatures)
    // A tun's cooling water is its chiller, which guards against nothing.
    const isChiller = valve === 'cooling' && equipmentOf(snapshot.status) === 'tun'
    if (risk && !isChiller) setQuestion({ ...risk, args })
    else sendNow(args)
  }

  const confirmation = question && (
    <ConfirmSheet
      title={question.title}
      confirmLabel={question.confirmLabel}
      onConfirm={() => sendNow(question.args)}
      onClose={() => setQuestion(null)}
    >
      {question.body}
    </ConfirmSheet>
  )

  return {
    ...command,
    open,
    send,
    toggle: () => send({ open: !willBeOpen(command.getSnapshot(), valve) }),
    confirmation,
  }
}
