import { OUTLETS, SENSORS } from '../../../protocol/equipment'
import { RANGES } from '../../../protocol/ranges'
import { RATE_UNITS } from '../../../protocol/settings'
import { RATE_UNIT } from '../../domain/format'
import { SENSOR_NAMES } from '../../domain/words'
import Card from '../core/Card'
import Hint from '../core/Hint'
import FormChoice from '../forms/FormChoice'
import FormField from '../forms/FormField'

const UNIT_OPTIONS = RATE_UNITS.map(value => ({ value, label: RATE_UNIT[value].label }))
const OUTLET_OPTIONS = OUTLETS.map(value => ({ value, label: `Valve ${value}` }))

export default function SettingsFields({ control }) {
  return (
    <>
      <Card title='Take-off'>
        <FormChoice control={control} name='rateUnit' label='Rate unit' options={UNIT_OPTIONS} />
        <FormChoice control={control} name='headsValve' label='Heads direction' options={OUTLET_OPTIONS} />
        <FormChoice control={control} name='bodyValve' label='Body direction' options={OUTLET_OPTIONS} />
        <Hint>If both go the same way, you change the jar between them.</Hint>
      </Card>
      <Card title='Electricity'>
        <FormField control={control} name='heaterPowerW' label='Heating element power' range={RANGES.heaterPowerW} />
      </Card>
      <Card title='Probe calibration'>
        <Hint>Each offset is added to what its probe reads.</Hint>
        {SENSORS.map(sensor => (
          <FormField
            key={sensor}
            control={control}
            name={`offsets.${sensor}`}
            label={`${SENSOR_NAMES[sensor]} offset`}
            range={RANGES.offsetC}
          />
        ))}
      </Card>
      <Card title='Alarm limits'>
        <Hint>Above either one, the controller cuts the heater and shuts the take-off.</Hint>
        <FormField control={control} name='boilerMaxC' label='Boiler maximum' range={RANGES.boilerMaxC} />
        <FormField control={control} name='ventMaxC' label='Vent condenser maximum' range={RANGES.ventMaxC} />
      </Card>
    </>
  )
}
