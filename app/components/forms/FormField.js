import { useController } from 'react-hook-form'
import TextField from '../core/TextField'
import NumberField from './NumberField'

/** A field of a form. With a `range` it takes a number. */
export default function FormField({ control, name, range, ...rest }) {
  const { field, fieldState } = useController({ control, name })
  const { ref, value, onChange, onBlur } = field
  const props = { ref, value, onChangeText: onChange, onBlur, problem: fieldState.error?.message, ...rest }
  return range ? <NumberField range={range} {...props} /> : <TextField {...props} />
}
