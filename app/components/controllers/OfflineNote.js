import { useNavigation } from '@react-navigation/native'
import { CONNECTIONS } from '../../domain/words'
import useAge from '../../hooks/useAge'
import useIsShort from '../../hooks/useIsShort'
import useLive from '../../hooks/useLive'
import ActionButton from '../core/ActionButton'
import Note from '../core/Note'

/** Says how old the values are and why, while they are not live. `brief` leaves out the advice. */
export default function OfflineNote({ controllerId, brief }) {
  const navigation = useNavigation()
  const { live, connection, heardAt } = useLive(controllerId, snapshot => ({
    live: snapshot.live,
    connection: snapshot.connection,
    heardAt: snapshot.live ? null : snapshot.heardAt,
  }))
  const roomy = !useIsShort() && !brief
  const age = useAge(heardAt)
  const { label, cause, advice } = CONNECTIONS[connection]
  if (live || !(cause || age)) return null

  const pairAgain = () => navigation.navigate('AddController', { again: controllerId })
  return (
    <Note
      tone='caution'
      testID='offline'
      title={cause ?? label}
      action={connection === 'revoked' && <ActionButton label='Pair again' onPress={pairAgain} />}
    >
      {[age && `These values are ${age} old.`, roomy && advice].filter(Boolean).join(' ') || undefined}
    </Note>
  )
}
