import { describeValve, VALVE_NAMES } from '../../domain/words'
import useControl from '../../hooks/useControl'
import useLive from '../../hooks/useLive'
import useValveGuard, { isWantedOpen } from '../../hooks/useValveGuard'
import SwitchRow from '../core/SwitchRow'

export default function ValveSwitch({ controllerId, valve }) {
  const kind = valve === 'cooling' ? 'cooling' : 'valve'
  const { asked, disabled, latest } = useControl(controllerId, kind, `valve:${valve}`)
  const { open, detail } = useLive(controllerId, snapshot => {
    const reported = snapshot.status?.valves[valve] ?? null
    const state = describeValve(valve, reported, snapshot.settings)
    const asking = snapshot.asked[`valve:${valve}`] && (isWantedOpen(snapshot, valve) ? 'open' : 'shut')
    return { open: reported === true, detail: asking ? `${state}. Asked: ${asking}` : state }
  })
  const { work, question } = useValveGuard(controllerId)

  return (
    <>
      <SwitchRow
        label={VALVE_NAMES[valve]}
        detail={detail}
        value={open}
        busy={asked !== null}
        disabled={disabled}
        onChange={() => work({ valve, open: !isWantedOpen(latest(), valve) })}
      />
      {question}
    </>
  )
}
