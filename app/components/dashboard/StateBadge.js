import AccountAlertOutlineIcon from '@mdi/svg/svg/account-alert-outline.svg'
import AlertOctagonIcon from '@mdi/svg/svg/alert-octagon.svg'
import AlertOutlineIcon from '@mdi/svg/svg/alert-outline.svg'
import CheckBoldIcon from '@mdi/svg/svg/check-bold.svg'
import CogOutlineIcon from '@mdi/svg/svg/cog-outline.svg'
import FireIcon from '@mdi/svg/svg/fire.svg'
import HandBackRightOutlineIcon from '@mdi/svg/svg/hand-back-right-outline.svg'
import HistoryIcon from '@mdi/svg/svg/history.svg'
import PauseIcon from '@mdi/svg/svg/pause.svg'
import ScaleBalanceIcon from '@mdi/svg/svg/scale-balance.svg'
import SleepIcon from '@mdi/svg/svg/sleep.svg'
import SnowflakeIcon from '@mdi/svg/svg/snowflake.svg'
import StopIcon from '@mdi/svg/svg/stop.svg'
import TimerOutlineIcon from '@mdi/svg/svg/timer-outline.svg'
import WaterIcon from '@mdi/svg/svg/water.svg'
import { StyleSheet, View } from 'react-native'
import { pauseNumberOf } from '../../../protocol/states'
import { formatDuration, NO_VALUE } from '../../../protocol/wording/format'
import { modeName } from '../../domain/labels'
import { useSnapshot } from '../../hooks/storeQueries'
import useScreenSize from '../../hooks/useScreenSize'
import { colors, radii, space } from '../../style/tokens'
import AppText from '../core/AppText'
import FixedBox from '../core/FixedBox'
import Icon from '../core/Icon'
import Quantity from '../core/Quantity'
import Row from '../core/Row'

const LONGEST_IN_LARGE_TYPE = 'collecting'.length

const active = icon => ({ icon, background: colors.accent, ink: colors.ink })
const resting = icon => ({ icon, background: colors.rule, ink: colors.ink })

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
const caution = icon => ({ icon, background: colors.cautionFill, ink: colors.ink })

function lookOf({ state, run }) {
  if (run?.waitingFor || run?.resumable) return caution(AccountAlertOutlineIcon)
  if (run?.held || run?.takeoffPaused) return caution(PauseIcon)
  if (run?.missedAim && state !== 'emergency') return caution(AlertOutlineIcon)
  return LOOKS.get(state) ?? active(pauseNumberOf(state) ? TimerOutlineIcon : CogOutlineIcon)
}

const badgeOf = ({ status, live }) => ({
  ...(live ? lookOf(status) : STALE),
  live,
  hasClock: Number.isFinite(status?.run?.elapsedS),
  state: status?.state ?? NO_VALUE,
  mode: status ? modeName(status.mode) : 'No status yet',
})

/** After the first hour the seconds are left off: they would be the one thing that moves all day. */
function clockOf({ status }) {
  const elapsedS = status?.run?.elapsedS
  const exact = formatDuration(elapsedS)
  return elapsedS >= 3600 ? `${exact.slice(0, -':00'.length)} h` : exact
}

function Elapsed({ controllerId, color }) {
  return <Quantity value={useSnapshot(controllerId, clockOf)} color={color} testID='elapsed' />
}

/** The state, to be read from across the room, with the mode and the run's clock. */
export default function StateBadge({ controllerId }) {
  const { icon, background, ink, state, mode, live, hasClock } = useSnapshot(controllerId, badgeOf)
  const { isNarrow, isSideways } = useScreenSize()
  const isTight = isNarrow || isSideways || state.length > LONGEST_IN_LARGE_TYPE
  return (
    <Row style={[styles.badge, { backgroundColor: background }, !live && styles.stale]}>
      {!isNarrow && <Icon source={icon} size={32} color={ink} />}
      <AppText
        kind={isTight ? 'readout' : 'display'}
        color={ink}
        testID='state'
        style={styles.state}
        maxFontSizeMultiplier={1.1}
      >
        {state}
      </AppText>
      <View style={styles.run}>
        <AppText kind='note' color={ink} testID='mode' maxFontSizeMultiplier={1.2}>
          {mode}
        </AppText>
        {hasClock && (
          <FixedBox style={styles.clock} contentStyle={styles.digits}>
            <Elapsed controllerId={controllerId} color={ink} />
          </FixedBox>
        )}
      </View>
    </Row>
  )
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 58,
    paddingHorizontal: space.m - 2,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  stale: { borderStyle: 'dashed', borderColor: colors.quiet },
  state: { flex: 1 },
  run: { alignItems: 'flex-end', maxWidth: '45%' },
  clock: { width: 84, height: 28 },
  // Enlarged text reaches into the gap on its left.
  digits: { left: -40, alignItems: 'flex-end', justifyContent: 'center' },
})
