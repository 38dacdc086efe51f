import { useController } from 'react-hook-form'
import { formatWithMask } from 'react-native-mask-input'
import { bare } from '../../domain/pairingDetails'
import FormField from '../forms/FormField'

function maskOfGroups(count, size, pattern) {
  const spaceAndGroup = [' ', ...Array(size).fill(pattern)]
  return Array(count).fill(spaceAndGroup).flat().slice(1)
}

const MASKS = { id: maskOfGroups(3, 4, /[0-9A-F]/), code: maskOfGroups(2, 3, /\d/) }

/** An `id` or a `code` in its groups. Text that does not fit stays as it is, so that its owner can see the slip. */
export function inGroups(name, text) {
  const { masked, unmasked } = formatWithMask({ text: bare(text), mask: MASKS[name] })
  return unmasked === bare(text) ? masked : text
}

/**
 * The field for the `id` or the `code`. Rewriting a field's text throws its cursor to the end, so an edit anywhere else
 * is left alone until the field is. `takeDetails(text)` says whether it found a use for the whole text.
 */
export default function GroupedField({ name, takeDetails, ...rest }) {
  const { field } = useController({ name })

  function change(text) {
    if (takeDetails(text)) return
    field.onChange(text.startsWith(field.value) ? inGroups(name, text) : text)
  }

  function leave() {
    field.onChange(inGroups(name, field.value))
    field.onBlur()
  }

  return <FormField name={name} onChangeText={change} onBlur={leave} {...rest} />
}
