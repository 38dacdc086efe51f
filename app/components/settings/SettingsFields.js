import { OUTLETS, SENSORS } from '../../../protocol/equipment'
import { RANGES } from '../../../protocol/ranges'
import { RATE_UNITS } from '../../../protocol/settings'
import { RATE_UNIT } from '../../domain/format'
import { SENSOR_NAMES } from '../../domain/words'
import FormChoice from '../forms/FormChoice'
import FormField from '../forms/FormField'
import Section from './Section'

const UNIT_OPTIONS = RATE_UNITS.map(value => ({ value, label: RATE_UNIT[value].label }))
const OUTLET_OPTIONS = OUTLETS.map(value => ({ value, label: `Valve ${value}` }))

export default function SettingsFields({ control }) {
  return (
    <>
      <Section title='Take-off' hint='If both go the same way, you change the jar between them.'>
        <FormChoice control={control} name='rateUnit' label='Rate unit' options={UNIT_OPTIONS} />
        <FormChoice control={control} name='headsValve' label='Heads direction' options={OUTLET_OPTIONS} />
        <FormChoice control={control} name='bodyValve' label='Body direction' options={OUTLET_OPTIONS} />
      </Section>
      <Section title='Electricity'>
        <FormField control={control} name='heaterPowerW' label='Heating element power' range={RANGES.heaterPowerW} />
      </Section>
      <Section title='Probe calibration' hint='Each offset is added to what its probe reads.'>
        {SENSORS.map(sensor => (
          <FormField
            key={sensor}
            control={control}
            name={`offsets.${sensor}`}
            label={`${SENSOR_NAMES[sensor]} offset`}
            range={RANGES.offsetC}
          />
        ))}
      </Section>
      <Section title='Alarm limits' hint='Above either one, the controller cuts the heater and shuts the take-off.'>
        <FormField control={control} name='boilerMaxC' label='Boiler maximum' range={RANGES.boilerMaxC} />
        <FormField control={control} name='ventMaxC' label='Vent condenser maximum' range={RANGES.ventMaxC} />
      </Section>
    </>
  )
}
