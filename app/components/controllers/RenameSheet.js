import { useState } from 'react'
import { useServices } from '../../context/ServicesContext'
import { controllerName } from '../../domain/controllerName'
import ActionButton from '../core/ActionButton'
import Sheet from '../core/Sheet'
import TextField from '../core/TextField'

export default function RenameSheet({ controller, onClose }) {
  const { stores } = useServices()
  const [text, setText] = useState(controller.name)
  const { data: name, error } = controllerName.safeParse(text)

  function save() {
    if (error) return
    stores.controllers.update(controller.id, { name })
    onClose()
  }

  return (
    <Sheet title='Rename' onClose={onClose}>
      <TextField
        label='Name'
        autoFocus
        value={text}
        problem={error?.issues[0].message}
        onChangeText={setText}
        onSubmitEditing={save}
      />
      <ActionButton kind='accent' label='Save' onPress={save} />
    </Sheet>
  )
}
