import { RANGES } from '../../../protocol/ranges'
import Card from '../core/Card'
import Hint from '../core/Hint'
import FormField from '../forms/FormField'

export function DistillationFields({ control }) {
  return (
    <Card>
      <Hint>Turns wash into raw spirit, as a pot still.</Hint>
      <FormField control={control} name='endBoilerC' label='End boiler temperature' range={RANGES.endBoilerC} />
      <FormField control={control} name='powerPct' label='Heater power' range={RANGES.programPowerPct} />
    </Card>
  )
}

export function RectificationFields({ control, settings }) {
  const rate = { control, range: RANGES.programRateMlH, rateUnit: settings.rateUnit }
  return (
    <Card>
      <Hint>{`Takes heads by outlet ${settings.headsValve}, then body and tails by outlet ${settings.bodyValve}.`}</Hint>
      <FormField control={control} name='stabiliseMin' label='Stabilisation time' range={RANGES.stabiliseMin} />
      <FormField control={control} name='headsMl' label='Heads volume' range={RANGES.headsMl} />
      <FormField {...rate} name='headsRateMlH' label='Heads rate' />
      <FormField {...rate} name='bodyRateMlH' label='Body rate' />
      <FormField
        control={control}
        name='bodyDeltaC'
        label='Body stop delta'
        range={RANGES.bodyDeltaC}
        hint='Take-off pauses while the column is this much warmer than when the body began'
      />
    </Card>
  )
}
