import ActionButton from '../core/ActionButton'
import NumberField from './NumberField'

/** A number with its own button. `draft` comes from `useNumberDraft`. */
export default function NumberEntry({ draft, button, busy, disabled, onSubmit, ...rest }) {
  const submit = () => draft.submit(onSubmit)
  return (
    <NumberField
      {...draft.field}
      selectTextOnFocus
      disabled={disabled}
      onSubmitEditing={submit}
      action={<ActionButton kind='accent' label={button} busy={busy} disabled={disabled} onPress={submit} />}
      {...rest}
    />
  )
}
