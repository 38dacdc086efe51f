import Tappable from './Tappable'

/** A switch or radio button. The web build presses only buttons with Space, so that key is added here. */
export default function Toggleable({ checked, disabled, onPress, ...rest }) {
  const pressWithSpace = event => {
    if (event.key !== ' ' || disabled) return
    event.preventDefault()
    if (!event.repeat) onPress()
  }
  return <Tappable aria-checked={checked} disabled={disabled} onPress={onPress} onKeyDown={pressWithSpace} {...rest} />
}
