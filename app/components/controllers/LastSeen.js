import moment from 'moment'
import { describeActivity } from '../../domain/words'
import useFed from '../../hooks/useFed'
import { colors } from '../../style/tokens'
import Words from '../core/Words'

export default function LastSeen({ controllerId }) {
  const sighting = useFed(['sighting', controllerId])
  if (!sighting.lastSeenAt) return null
  return (
    <Words kind='note' color={colors.quiet}>
      Last seen {moment(sighting.lastSeenAt).format('D MMM, HH:mm')}: {describeActivity(sighting)}
    </Words>
  )
}
