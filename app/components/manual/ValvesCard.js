import { View } from 'react-native'
import { VALVES } from '../../../protocol/equipment'
import { whyUnavailable } from '../../domain/availability'
import { lacksCooling, takeoffWarning } from '../../domain/takeoff'
import useLive from '../../hooks/useLive'
import Card from '../core/Card'
import Hint from '../core/Hint'
import Note from '../core/Note'
import Collected from '../still/Collected'
import ValveSwitch from './ValveSwitch'

export default function ValvesCard({ controllerId }) {
  const reason = useLive(controllerId, snapshot => whyUnavailable(snapshot, 'valve'))
  const warning = useLive(controllerId, ({ status, temperatures }) => status && takeoffWarning(status, temperatures))
  const uncooled = useLive(controllerId, lacksCooling)

  return (
    <Card title='Valves'>
      <View>
        {VALVES.map(valve => (
          <ValveSwitch key={valve} controllerId={controllerId} valve={valve} />
        ))}
      </View>
      <Hint>{reason}</Hint>
      {!reason && uncooled && (
        <Note role='alert' tone='caution' testID='cooling-warning'>
          The boiler is hot and the cooling water is shut. Open it before vapour reaches the condenser.
        </Note>
      )}
      {!reason && warning && (
        <Note tone='caution' testID='takeoff-warning'>
          {warning}
        </Note>
      )}
      <Collected controllerId={controllerId} />
    </Card>
  )
}
