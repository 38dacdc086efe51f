import { View } from 'react-native'
import { VALVES } from '../../../protocol/equipment'
import { whyUnavailable } from '../../domain/availability'
import { takeoffWarning } from '../../domain/takeoff'
import useLive from '../../hooks/useLive'
import Card from '../core/Card'
import Hint from '../core/Hint'
import Note from '../core/Note'
import Collected from '../still/Collected'
import ValveSwitch from './ValveSwitch'

export default function ValvesCard({ controllerId }) {
  const reason = useLive(controllerId, snapshot => whyUnavailable(snapshot, 'valve'))
  const warning = useLive(controllerId, ({ status, temperatures }) => status && takeoffWarning(status, temperatures))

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
