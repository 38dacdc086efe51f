import { useState } from 'react'
import ConfirmSheet from '../components/core/ConfirmSheet'
import { useServices } from '../context/ServicesContext'
import { valveRisk } from '../domain/takeoff'

/** Whether a valve is open, or has been asked to open. */
export const isWantedOpen = ({ asked, status }, valve) => {
  const command = asked[`valve:${valve}`]
  return command ? command.name === 'test_valve' || command.args.open : status?.valves[valve] === true
}

/** `work(args)` sends `set_valve`, asking first where that is risky. The screen must draw `question`. */
export default function useValveGuard(controllerId) {
  const { fleet } = useServices()
  const [doubt, setDoubt] = useState(null)
  const send = args => fleet.session(controllerId).send('set_valve', args)

  function work(args) {
    const snapshot = fleet.snapshot(controllerId)
    const risk = valveRisk(args, valve => isWantedOpen(snapshot, valve), snapshot.temperatures)
    if (risk) setDoubt({ ...risk, args })
    else send(args)
  }

  const question = doubt && (
    <ConfirmSheet
      title={doubt.title}
      confirmLabel={doubt.confirmLabel}
      onConfirm={() => send(doubt.args)}
      onClose={() => setDoubt(null)}
    >
      {doubt.body}
    </ConfirmSheet>
  )
  return { work, question }
}
