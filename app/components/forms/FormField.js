import { useController } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { space } from '../../style/tokens'
import Hint from '../core/Hint'
import RadioGroup from '../core/RadioGroup'
import TextField from '../core/TextField'
import { useEnterKey } from './Form'
import NumberField from './NumberField'

/** A field of the form round it. With a `range` it takes a number. */
export default function FormField({ name, range, ...rest }) {
  const { field, fieldState } = useController({ name })
  const { ref, value, onChange, onBlur } = field
  const enterKey = useEnterKey()
  const props = { ref, value, onChangeText: onChange, onBlur, problem: fieldState.error?.message, ...enterKey, ...rest }
  return range ? <NumberField range={range} {...props} /> : <TextField {...props} />
}

export function FormRadioGroup({ name, hint, ...rest }) {
  const { field } = useController({ name })
  return (
    <View style={styles.group}>
      <RadioGroup value={field.value} onChange={field.onChange} {...rest} />
      <Hint>{hint}</Hint>
    </View>
  )
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
})
