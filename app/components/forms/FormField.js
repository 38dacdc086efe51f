import { useController } from 'react-hook-form'
import RadioGroup from '../core/RadioGroup'
import TextField from '../core/TextField'
import NumberField from './NumberField'

/** A field of a form. With a `range` it takes a number. */
export default function FormField({ control, name, range, ...rest }) {
  const { field, fieldState } = useController({ control, name })
  const { ref, value, onChange, onBlur } = field
  const props = { ref, value, onChangeText: onChange, onBlur, problem: fieldState.error?.message, ...rest }
  return range ? <NumberField range={range} {...props} /> : <TextField {...props} />
}

export function FormRadioGroup({ control, name, ...rest }) {
  const { field } = useController({ control, name })
  return <RadioGroup value={field.value} onChange={field.onChange} {...rest} />
}
