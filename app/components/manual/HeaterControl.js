import { StyleSheet, View } from 'react-native'
import { controlOf } from '../../../protocol/commands'
import { clampTo, RANGES } from '../../../protocol/ranges'
import { formatPower } from '../../../protocol/wording/format'
import { useSnapshot } from '../../hooks/storeQueries'
import useStageCommand from '../../hooks/useStageCommand'
import { colors, space } from '../../style/tokens'
import AppText from '../core/AppText'
import Hint from '../core/Hint'
import Row from '../core/Row'
import Slider from '../core/Slider'
import Asked from './Asked'
import Steppers from './Steppers'

/** In a mash, PID sets the power and the user only its limit. */
const isLimit = status => status?.mode === 'mashing' && status.powerLimitPct !== null
const confirmedPct = status => (isLimit(status) ? status.powerLimitPct : (status?.powerPct ?? null))

const wantedPct = ({ pending, status }) =>
  pending[controlOf('set_power')]?.args.pct ?? Math.round(confirmedPct(status) ?? 0)

function powerOf(snapshot) {
  const { status, settings, live } = snapshot
  const pct = confirmedPct(status)
  const watts = pct === null ? null : `${Math.round((pct * settings.heaterPowerW) / 100)} W`
  return {
    confirmed: formatPower(pct),
    wanted: wantedPct(snapshot),
    live,
    note: isLimit(status) ? `At most, ${watts}` : watts,
  }
}

export default function HeaterControl({ controllerId, title, testID = 'power' }) {
  const { pending, send, reason, disabled, getSnapshot } = useStageCommand(controllerId, 'set_power')
  const { confirmed, wanted, note, live } = useSnapshot(controllerId, powerOf)
  const setPower = pct => send({ pct: clampTo(RANGES.powerPct, pct) }, { debounced: true })

  return (
    <View>
      <Row>
        {title && <AppText kind='heading'>{title}</AppText>}
        <AppText kind='readout' color={live ? colors.ink : colors.quiet} testID={testID} style={styles.value}>
          {confirmed}
        </AppText>
        {pending?.name === 'set_power' ? (
          <Asked value={formatPower(pending.args.pct)} testID={`${testID}-asked`} />
        ) : (
          <Hint>{note}</Hint>
        )}
      </Row>
      <Slider label='Heater power' range={RANGES.powerPct} value={wanted} disabled={disabled} onChange={setPower} />
      <Steppers
        fine={1}
        coarse={10}
        unit='%'
        disabled={disabled}
        onStep={step => setPower(wantedPct(getSnapshot()) + step)}
      />
      <Hint style={styles.reason}>{reason}</Hint>
    </View>
  )
}

const styles = StyleSheet.create({
  value: { flexGrow: 1 },
  reason: { marginTop: space.s },
})
