import { Platform } from 'react-native'
import { shownUnit } from '../../domain/typedNumber'
import TextField from '../core/TextField'

// Only Android has a number pad with a minus sign.
const SIGNED_KEYS = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric', default: 'default' })

export default function NumberField({ range, rateUnit, ...rest }) {
  return (
    <TextField
      unit={shownUnit(range, rateUnit).label}
      keyboardType={range.min < 0 ? SIGNED_KEYS : 'decimal-pad'}
      returnKeyType='done'
      {...rest}
    />
  )
}
