import Slider from '@react-native-community/slider'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { controlOf } from '../../../protocol/commands'
import { clampTo, RANGES } from '../../../protocol/ranges'
import { formatPower } from '../../../protocol/wording/format'
import { useSnapshot } from '../../hooks/storeQueries'
import useCommand from '../../hooks/useCommand'
import { colors, space, TOUCH_SIZE } from '../../style/tokens'
import Hint from '../core/Hint'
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
  // The slider moves its own thumb in a drag, and a new `value` would pull it from under the finger.
  const [drag, setDrag] = useState(null)
  const setPower = pct => send({ pct: clampTo(RANGES.powerPct, Math.round(pct)) }, { debounced: true })

  return (
    <View style={styles.control}>
      <SetpointReadout
        value={confirmed}
        pending={pending?.name === 'set_power' && formatPower(pending.args.pct)}
        stale={!live}
        testID={testID}
      />
      <Slider
        aria-label='Heater power'
        aria-valuemin={RANGES.powerPct.min}
        aria-valuemax={RANGES.powerPct.max}
        aria-valuenow={drag?.at ?? wanted}
        aria-disabled={disabled}
        minimumValue={RANGES.powerPct.min}
        maximumValue={RANGES.powerPct.max}
        step={1}
        value={drag?.from ?? wanted}
        disabled={disabled}
        thumbSize={28}
        trackHeight={8}
        thumbTintColor={disabled ? colors.rule : colors.ember}
        minimumTrackTintColor={disabled ? colors.rule : colors.accent}
        maximumTrackTintColor={disabled ? colors.rule : colors.quiet}
        onSlidingStart={() => setDrag({ from: wanted, at: wanted })}
        onValueChange={pct => {
          setDrag(held => held && { ...held, at: pct })
          setPower(pct)
        }}
        onSlidingComplete={pct => {
          if (pct !== wantedPct(getSnapshot())) setPower(pct)
          setDrag(null)
        }}
        style={styles.slider}
      />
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
  slider: { height: TOUCH_SIZE, touchAction: 'none' },
})
