import { useWatch } from 'react-hook-form'
import { RANGES } from '../../../protocol/ranges'
import { readNumber } from '../../domain/typedNumber'
import FormField from '../forms/FormField'

export const wattsAt = (pct, { heaterPowerW }) => `${Math.round((heaterPowerW * pct) / 100)} W`

/** A share of the heater's power, told in watts too. One that may be left empty has a hint `whenEmpty`. */
export default function PowerField({ name, settings, whenEmpty, ...rest }) {
  const { value: pct } = readNumber(useWatch({ name }), RANGES.programPowerPct)
  const hint = pct === undefined ? whenEmpty : `${wattsAt(pct, settings)} of the element’s ${wattsAt(100, settings)}`
  return <FormField name={name} range={RANGES.programPowerPct} {...rest} hint={hint} />
}
