import { Platform } from 'react-native'
import { shownUnit } from '../../domain/typedNumber'
import ActionButton from '../core/ActionButton'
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

/** A number with its own button, and any `children` between the two. `draft` comes from `useNumberDraft`. */
export function NumberEntry({ draft, button, kind = 'accent', busy, disabled, onSubmit, children, ...rest }) {
  const submit = () => draft.submit(onSubmit)
  const action = (
    <>
      {children}
      <ActionButton kind={kind} label={button} busy={busy} disabled={disabled} onPress={submit} />
    </>
  )
  return (
    <NumberField
      {...draft.field}
      selectTextOnFocus
      disabled={disabled}
      onSubmitEditing={submit}
      action={action}
      {...rest}
    />
  )
}
