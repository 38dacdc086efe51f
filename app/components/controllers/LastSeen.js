import moment from 'moment'
import { describeActivity } from '../../domain/labels'
import { useLastSeen } from '../../hooks/storeQueries'
import { colors } from '../../style/tokens'
import AppText from '../core/AppText'

export default function LastSeen({ controllerId }) {
  const lastSeen = useLastSeen(controllerId)
  if (!lastSeen.lastSeenAt) return null
  return (
    <AppText kind='note' color={colors.quiet}>
      Last seen {moment(lastSeen.lastSeenAt).format('D MMM, HH:mm')}: {describeActivity(lastSeen)}
    </AppText>
  )
}
