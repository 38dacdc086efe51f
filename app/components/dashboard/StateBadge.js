import { StyleSheet } from 'react-native'
import { pauseNumberOf } from '../../../protocol/states'
import { NO_VALUE } from '../../domain/format'
import { colors, radii, space } from '../../style/tokens'
import Icon from '../core/Icon'
import Row from '../core/Row'
import Words from '../core/Words'

const active = icon => ({ icon, ground: colors.accent, ink: colors.ink })
const resting = icon => ({ icon, ground: colors.page, ink: colors.ink })

const LOOKS = new Map([
  ['idle', resting('sleep')],
  ['stopped', resting('stop')],
  ['finished', { icon: 'check-bold', ground: colors.good, ink: colors.page }],
  ['emergency', { icon: 'alert-octagon', ground: colors.alarm, ink: colors.onAlarm }],
  ['heating', active('fire')],
  ['stabilising', active('scale-balance')],
  ['chilling', active('snowflake')],
  ['manual', active('hand-back-right-outline')],
  ...['heads', 'body', 'tails', 'collecting'].map(state => [state, active('water')]),
])
const OLD = { icon: 'history', ground: colors.page, ink: colors.quiet }

export default function StateBadge({ state, live }) {
  const known = LOOKS.get(state) ?? active(pauseNumberOf(state) ? 'timer-outline' : 'cog-outline')
  const { icon, ground, ink } = live ? known : OLD
  return (
    <Row style={[styles.badge, { backgroundColor: ground }, !live && styles.old]}>
      <Icon name={icon} size={34} color={ink} />
      <Words kind='display' color={ink} testID='state' style={styles.state} maxFontSizeMultiplier={1.1}>
        {state ?? NO_VALUE}
      </Words>
    </Row>
  )
}

const styles = StyleSheet.create({
  badge: {
    justifyContent: 'center',
    padding: space.s,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  old: { borderStyle: 'dashed', borderColor: colors.quiet },
  state: { flexShrink: 1 },
})
