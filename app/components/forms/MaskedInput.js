import MaskInput from 'react-native-mask-input'

/** Shows the text in groups, and gives it back bare and in upper case. */
export default function MaskedInput({ onChangeText, ...rest }) {
  return <MaskInput onChangeText={(_masked, bare) => onChangeText(bare.toUpperCase())} {...rest} />
}
