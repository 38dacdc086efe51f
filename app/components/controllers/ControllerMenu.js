import { useState } from 'react'
import ActionButton from '../core/ActionButton'
import Sheet from '../core/Sheet'
import RemoveSheet from './RemoveSheet'
import RenameSheet from './RenameSheet'

export default function ControllerMenu({ controller, onClose }) {
  const [chosen, setChosen] = useState(null)
  if (chosen === 'rename') return <RenameSheet controller={controller} onClose={onClose} />
  if (chosen === 'remove') return <RemoveSheet controller={controller} onClose={onClose} />
  return (
    <Sheet title={controller.name} onClose={onClose}>
      <ActionButton icon='pencil-outline' label='Rename' onPress={() => setChosen('rename')} />
      <ActionButton icon='delete-outline' label='Remove' onPress={() => setChosen('remove')} />
    </Sheet>
  )
}
