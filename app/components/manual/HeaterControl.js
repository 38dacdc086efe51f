import { StyleSheet, View } from 'react-native'
import { controlOf } from '../../../protocol/commands'
import { clampTo, RANGES } from '../../../protocol/ranges'
import { formatPower } from '../../../protocol/wording/format'
import { useSnapshot } from '../../hooks/storeQueries'
import useCommand from '../../hooks/useCommand'
import { space } from '../../style/tokens'
import Hint from '../core/Hint'
import Slider from '../core/Slider'
import SetpointReadout from './SetpointReadout'
import Steppers from './Steppers'

const wantedPct = ({ pending, status }) =>
  pending[controlOf('set_power')]?.args.pct ?? Math.round(status?.powerPct ?? 0)

export default function HeaterControl({ controllerId, testID = 'power' }) {
  const { pending, send, reason, disabled, getSnapshot } = useCommand(controllerId, 'set_power')
  const { confirmed, wanted, byPid, live } = useSnapshot(controllerId, snapshot => ({
    confirmed: formatPower(snapshot.status?.powerPct),
    wanted: wantedPct(snapshot),
    byPid: snapshot.status?.pid?.on,
    live: snapshot.live,
  }))
  const setPower = pct => send({ pct: clampTo(RANGES.powerPct, Math.round(pct)) }, { debounced: true })

  return (
    <View style={styles.control}>
      <SetpointReadout
        value={confirmed}
        pending={pending?.name === 'set_power' && formatPower(pending.args.pct)}
        stale={!live}
        testID={testID}
      />
      <Slider label='Heater power' range={RANGES.powerPct} value={wanted} disabled={disabled} onChange={setPower} />
      <Steppers
        fine={1}
        coarse={10}
        unit='%'
        disabled={disabled}
        onStep={step => setPower(wantedPct(getSnapshot()) + step)}
      />
      <Hint>{reason ?? (byPid && 'PID is setting the power. Changing it here turns PID off.')}</Hint>
    </View>
  )
}

const styles = StyleSheet.create({
  control: { gap: space.s },
})
