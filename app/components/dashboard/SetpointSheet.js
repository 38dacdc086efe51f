import Sheet from '../core/Sheet'
import HeaterControl from '../manual/HeaterControl'
import RateControl from '../manual/RateControl'

const SETPOINTS = {
  power: { title: 'Heater power for this stage', Control: HeaterControl },
  rate: { title: 'Rate for this stage', Control: RateControl },
}

export default function SetpointSheet({ controllerId, setpoint, onClose }) {
  const { title, Control } = SETPOINTS[setpoint]
  return (
    <Sheet title={title} onClose={onClose}>
      <Control controllerId={controllerId} testID={`stage-${setpoint}`} />
    </Sheet>
  )
}
