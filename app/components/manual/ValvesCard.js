import { View } from 'react-native'
import { VALVES } from '../../../protocol/equipment'
import { VALVE_NAMES } from '../../../protocol/wording/names'
import { takeoffWarning } from '../../domain/still'
import { useSnapshot } from '../../hooks/storeQueries'
import useCommand from '../../hooks/useCommand'
import useValve from '../../hooks/useValve'
import Card from '../core/Card'
import Hint from '../core/Hint'
import Note from '../core/Note'
import SwitchRow from '../core/SwitchRow'
import Collected from '../still/Collected'

function ValveSwitch({ controllerId, valve }) {
  const { open, description, pending, disabled, toggle, confirmation } = useValve(controllerId, valve)
  return (
    <>
      <SwitchRow
        label={VALVE_NAMES[valve]}
        detail={description}
        value={open === true}
        busy={pending !== null}
        disabled={disabled}
        onChange={toggle}
      />
      {confirmation}
    </>
  )
}

export default function ValvesCard({ controllerId }) {
  const { reason } = useCommand(controllerId, 'set_valve', { valve: 'takeoff' })
  const warning = useSnapshot(
    controllerId,
    ({ status, temperatures }) => status && takeoffWarning(status, temperatures),
  )

  return (
    <Card title='Valves'>
      <View>
        {VALVES.map(valve => (
          <ValveSwitch key={valve} controllerId={controllerId} valve={valve} />
        ))}
      </View>
      <Hint>{reason}</Hint>
      {!reason && warning && (
        <Note tone='caution' testID='takeoff-warning'>
          {warning}
        </Note>
      )}
      <Collected controllerId={controllerId} />
    </Card>
  )
}
