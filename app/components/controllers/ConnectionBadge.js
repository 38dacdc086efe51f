import CheckCircleIcon from '@mdi/svg/svg/check-circle.svg'
import CloudOffOutlineIcon from '@mdi/svg/svg/cloud-off-outline.svg'
import TimerSandIcon from '@mdi/svg/svg/timer-sand.svg'
import { StyleSheet } from 'react-native'
import { CONNECTIONS } from '../../domain/labels'
import { colors, radii, space } from '../../style/tokens'
import AppText from '../core/AppText'
import Icon from '../core/Icon'
import Row from '../core/Row'

const LOOKS = {
  online: { icon: CheckCircleIcon, color: colors.good, background: 'good' },
  waiting: { icon: TimerSandIcon, color: colors.ink, background: 'plain' },
  offline: { icon: CloudOffOutlineIcon, color: colors.caution, background: 'caution' },
}

export default function ConnectionBadge({ connection }) {
  const { label, cause } = CONNECTIONS[connection]
  const { icon, color, background } = LOOKS[connection] ?? (cause ? LOOKS.offline : LOOKS.waiting)

  return (
    <Row style={[styles.badge, styles[background]]}>
      <Icon source={icon} size={18} color={color} />
      <AppText kind='strong' color={color} testID='connection' maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Row>
  )
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.s, paddingVertical: space.xs, gap: space.xs, borderRadius: radii.button },
  good: { backgroundColor: colors.goodWash },
  plain: { backgroundColor: colors.page },
  caution: { backgroundColor: colors.cautionWash },
})
