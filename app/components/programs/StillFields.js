import { DEFAULT_OPTIONS, TAILS_CHOICES } from '../../../protocol/programs'
import { RANGES } from '../../../protocol/ranges'
import { TAILS_NAMES } from '../../../protocol/wording/names'
import Card from '../core/Card'
import Hint from '../core/Hint'
import FieldRow from '../forms/FieldRow'
import FormField, { FormRadioGroup } from '../forms/FormField'
import PowerField, { wattsAt } from './PowerField'

const TAILS_OPTIONS = TAILS_CHOICES.map(value => ({ value, label: TAILS_NAMES[value] }))
const USUAL_PCT = DEFAULT_OPTIONS.rectification.workingPowerPct

function JarField() {
  return (
    <FormField
      name='jarMl'
      label='Jar size'
      range={RANGES.jarMl}
      placeholder='No limit'
      hint='The run waits for you whenever a jar is full'
    />
  )
}

export function DistillationFields({ field, setup, hasJarField }) {
  return (
    <Card>
      <FormField {...field('endBoilerC')} label='End boiler temperature' range={RANGES.endBoilerC} />
      <PowerField {...field('powerPct')} label='Heater power' settings={setup.settings} />
      {hasJarField && <JarField />}
    </Card>
  )
}

export function RectificationFields({ field, setup: { settings, hasOptions }, hasJarField }) {
  const rate = { range: RANGES.programRateMlH, rateUnit: settings.rateUnit }
  return (
    <>
      <Card>
        <FormField {...field('stabiliseMin')} label='Stabilisation time' range={RANGES.stabiliseMin} />
        <FieldRow>
          <FormField {...field('headsMl')} label='Heads volume' range={RANGES.headsMl} />
          <FormField {...field('headsRateMlH')} {...rate} label='Heads rate' />
        </FieldRow>
        <FieldRow>
          <FormField {...field('bodyRateMlH')} {...rate} label='Body rate' />
          <FormField {...field('bodyDeltaC')} label='Body stop delta' range={RANGES.bodyDeltaC} />
        </FieldRow>
        <Hint>
          {`Heads leave by valve ${settings.headsValve} and the body by valve ${settings.bodyValve}. The body pauses while the column is the delta warmer than when it began.`}
        </Hint>
      </Card>
      {hasOptions && (
        <Card>
          <PowerField
            {...field('workingPowerPct')}
            label='Working power'
            settings={settings}
            placeholder='Automatic'
            whenEmpty={`${USUAL_PCT}% (${wattsAt(USUAL_PCT, settings)}) from the boil on, or more if the kettle needs it`}
          />
          <FormRadioGroup {...field('tails')} label='Tails' options={TAILS_OPTIONS} />
          {hasJarField && <JarField />}
        </Card>
      )}
    </>
  )
}
