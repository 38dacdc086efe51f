import ActionButton from './ActionButton'
import AppText from './AppText'
import Sheet from './Sheet'

/** Asks before something risky; `children` says what will happen. Either answer closes it. */
export default function ConfirmSheet({ title, confirmLabel, cancelLabel = 'Cancel', onConfirm, onClose, children }) {
  const confirm = () => {
    onClose()
    onConfirm()
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText>{children}</AppText>
      <ActionButton kind='accent' label={confirmLabel} onPress={confirm} />
      <ActionButton label={cancelLabel} onPress={onClose} />
    </Sheet>
  )
}
