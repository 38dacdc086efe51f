import { StyleSheet } from 'react-native'
import { CONNECTIONS } from '../../domain/words'
import { colors, radii, space } from '../../style/tokens'
import Icon from '../core/Icon'
import Row from '../core/Row'
import Words from '../core/Words'

const LOOKS = {
  online: { icon: 'check-circle', color: colors.good, ground: 'good' },
  waiting: { icon: 'timer-sand', color: colors.ink, ground: 'plain' },
  offline: { icon: 'cloud-off-outline', color: colors.caution, ground: 'caution' },
}

export default function ConnectionBadge({ connection }) {
  const { label, cause } = CONNECTIONS[connection]
  const { icon, color, ground } = LOOKS[connection] ?? (cause ? LOOKS.offline : LOOKS.waiting)

  return (
    <Row style={[styles.badge, styles[ground]]}>
      <Icon name={icon} size={18} color={color} />
      <Words kind='strong' color={color} testID='connection' maxFontSizeMultiplier={1.3}>
        {label}
      </Words>
    </Row>
  )
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.s, paddingVertical: space.xs, gap: space.xs, borderRadius: radii.button },
  good: { backgroundColor: colors.goodWash },
  plain: { backgroundColor: colors.page },
  caution: { backgroundColor: colors.cautionWash },
})
