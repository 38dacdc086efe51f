import { RANGES } from '../../../protocol/ranges'
import Card from '../core/Card'
import Hint from '../core/Hint'
import FormField from '../forms/FormField'

export default function DistillationFields({ control }) {
  return (
    <Card>
      <Hint>Turns wash into raw spirit, as a pot still.</Hint>
      <FormField control={control} name='endBoilerC' label='End boiler temperature' range={RANGES.endBoilerC} />
      <FormField control={control} name='powerPct' label='Heater power' range={RANGES.programPowerPct} />
    </Card>
  )
}
