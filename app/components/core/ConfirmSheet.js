import ActionButton from './ActionButton'
import Sheet from './Sheet'
import Words from './Words'

/** Asks before something risky; `children` says what will happen. Either answer closes it. */
export default function ConfirmSheet({ title, confirmLabel, cancelLabel = 'Cancel', onConfirm, onClose, children }) {
  const confirm = () => {
    onClose()
    onConfirm()
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Words>{children}</Words>
      <ActionButton kind='accent' label={confirmLabel} onPress={confirm} />
      <ActionButton label={cancelLabel} onPress={onClose} />
    </Sheet>
  )
}
