import AlertOctagonIcon from '@mdi/svg/svg/alert-octagon.svg'
import CheckBoldIcon from '@mdi/svg/svg/check-bold.svg'
import CogOutlineIcon from '@mdi/svg/svg/cog-outline.svg'
import FireIcon from '@mdi/svg/svg/fire.svg'
import HandBackRightOutlineIcon from '@mdi/svg/svg/hand-back-right-outline.svg'
import HistoryIcon from '@mdi/svg/svg/history.svg'
import ScaleBalanceIcon from '@mdi/svg/svg/scale-balance.svg'
import SleepIcon from '@mdi/svg/svg/sleep.svg'
import SnowflakeIcon from '@mdi/svg/svg/snowflake.svg'
import StopIcon from '@mdi/svg/svg/stop.svg'
import TimerOutlineIcon from '@mdi/svg/svg/timer-outline.svg'
import WaterIcon from '@mdi/svg/svg/water.svg'
import { StyleSheet } from 'react-native'
import { pauseNumberOf } from '../../../protocol/states'
import { NO_VALUE } from '../../../protocol/wording/format'
import { colors, radii, space } from '../../style/tokens'
import AppText from '../core/AppText'
import Icon from '../core/Icon'
import Row from '../core/Row'

const active = icon => ({ icon, background: colors.accent, ink: colors.ink })
const resting = icon => ({ icon, background: colors.page, ink: colors.ink })

const LOOKS = new Map([
  ['idle', resting(SleepIcon)],
  ['stopped', resting(StopIcon)],
  ['finished', { icon: CheckBoldIcon, background: colors.good, ink: colors.page }],
  ['emergency', { icon: AlertOctagonIcon, background: colors.alarm, ink: colors.onAlarm }],
  ['heating', active(FireIcon)],
  ['stabilising', active(ScaleBalanceIcon)],
  ['chilling', active(SnowflakeIcon)],
  ['manual', active(HandBackRightOutlineIcon)],
  ...['heads', 'body', 'tails', 'collecting'].map(state => [state, active(WaterIcon)]),
])
const STALE = { icon: HistoryIcon, background: colors.page, ink: colors.quiet }

export default function StateBadge({ state, live }) {
  const known = LOOKS.get(state) ?? active(pauseNumberOf(state) ? TimerOutlineIcon : CogOutlineIcon)
  const { icon, background, ink } = live ? known : STALE
  return (
    <Row style={[styles.badge, { backgroundColor: background }, !live && styles.stale]}>
      <Icon source={icon} size={34} color={ink} />
      <AppText kind='display' color={ink} testID='state' style={styles.state} maxFontSizeMultiplier={1.1}>
        {state ?? NO_VALUE}
      </AppText>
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
  stale: { borderStyle: 'dashed', borderColor: colors.quiet },
  state: { flexShrink: 1 },
})
