import DeleteOutlineIcon from '@mdi/svg/svg/delete-outline.svg'
import LinkVariantIcon from '@mdi/svg/svg/link-variant.svg'
import PencilOutlineIcon from '@mdi/svg/svg/pencil-outline.svg'
import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { isRunning } from '../../../protocol/states'
import { useServices } from '../../context/ServicesContext'
import { controllerName } from '../../domain/forms'
import { CONNECTIONS } from '../../domain/labels'
import { useSnapshot } from '../../hooks/storeQueries'
import ActionButton from '../core/ActionButton'
import AppText from '../core/AppText'
import ConfirmSheet from '../core/ConfirmSheet'
import Note from '../core/Note'
import Sheet from '../core/Sheet'
import TextField from '../core/TextField'

function RenameSheet({ controller, onClose }) {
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

function warningOf({ stopWaiting, status }) {
  if (stopWaiting) return ' Its emergency stop has not been delivered, and then never will be.'
  return status && isRunning(status.state) ? ' Its run goes on, and you will get none of its alarms.' : ''
}

function RemoveSheet({ controller, onClose }) {
  const { sessions, archive, notices } = useServices()
  const warning = useSnapshot(controller.id, warningOf)
  const { data: count } = useQuery({
    queryKey: ['run count', controller.id],
    queryFn: () => archive.countRuns(controller.id),
    gcTime: 0,
  })
  const runs = count === 1 ? '1 stored run' : `${count ?? 'all'} stored runs`
  const remove = () =>
    sessions
      .remove(controller.id)
      .catch(() => notices.toast('Its pairing token could not be deleted from this device.'))

  return (
    <ConfirmSheet title={`Remove ${controller.name}?`} confirmLabel='Remove' onConfirm={remove} onClose={onClose}>
      {`This deletes its pairing, its settings and ${runs} from this device, for good.${warning}`}
    </ConfirmSheet>
  )
}

export default function ControllerMenu({ controller, onClose }) {
  const navigation = useNavigation()
  const { cause, advice, offersPairing } = useSnapshot(controller.id, ({ connection }) => CONNECTIONS[connection])
  const [chosen, setChosen] = useState(null)
  if (chosen === 'rename') return <RenameSheet controller={controller} onClose={onClose} />
  if (chosen === 'remove') return <RemoveSheet controller={controller} onClose={onClose} />

  function pairAgain() {
    onClose()
    navigation.navigate('AddController', { again: controller.id })
  }

  return (
    <Sheet title={controller.name} onClose={onClose}>
      <AppText selectable>{`Controller ID: ${controller.id}\nServer: ${new URL(controller.server).host}`}</AppText>
      {offersPairing && (
        <>
          <Note tone='caution' title={cause}>
            {advice}
          </Note>
          <ActionButton icon={LinkVariantIcon} label='Pair again' onPress={pairAgain} />
        </>
      )}
      <ActionButton icon={PencilOutlineIcon} label='Rename' onPress={() => setChosen('rename')} />
      <ActionButton icon={DeleteOutlineIcon} label='Remove' onPress={() => setChosen('remove')} />
    </Sheet>
  )
}
