import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'
import ConfirmSheet from '../core/ConfirmSheet'

/** Asks before the screen is left `when` it holds edits, unless the `saved` ref says that they are safe. */
export default function LeaveGuard({ when, saved }) {
  const navigation = useNavigation()
  const [leaving, setLeaving] = useState(null)
  usePreventRemove(when, ({ data }) => (saved.current ? navigation.dispatch(data.action) : setLeaving(data.action)))

  if (!leaving) return null
  return (
    <ConfirmSheet
      title='Discard your changes?'
      confirmLabel='Discard'
      cancelLabel='Keep editing'
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    >
      They have not been saved to the controller.
    </ConfirmSheet>
  )
}
