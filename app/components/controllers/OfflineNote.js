import { useNavigation } from '@react-navigation/native'
import { CONNECTIONS } from '../../domain/labels'
import { useSnapshot } from '../../hooks/storeQueries'
import useAge from '../../hooks/useAge'
import useScreenSize from '../../hooks/useScreenSize'
import ActionButton from '../core/ActionButton'
import Note from '../core/Note'

/** Says how old the values are and why, while they are not live. `brief` leaves out the advice. */
export default function OfflineNote({ controllerId, brief }) {
  const navigation = useNavigation()
  const { live, connection, heardAt } = useSnapshot(controllerId, snapshot => ({
    live: snapshot.live,
    connection: snapshot.connection,
    heardAt: snapshot.live ? null : snapshot.heardAt,
  }))
  const { isShort } = useScreenSize()
  const age = useAge(heardAt)
  const { label, cause, advice, offersPairing } = CONNECTIONS[connection]
  if (live || !(cause || age)) return null

  const showsAdvice = !isShort && !brief
  const sentences = [age && `These values are ${age} old.`, showsAdvice && advice].filter(Boolean)
  const pairAgain = () => navigation.navigate('AddController', { again: controllerId })
  return (
    <Note
      tone='caution'
      testID='offline'
      title={cause ?? label}
      action={offersPairing && <ActionButton label='Pair again' onPress={pairAgain} />}
    >
      {sentences.join(' ') || undefined}
    </Note>
  )
}
