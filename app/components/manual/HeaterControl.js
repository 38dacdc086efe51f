import Slider from '@react-native-community/slider'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { clampTo, RANGES } from '../../../protocol/ranges'
import { formatPower } from '../../domain/format'
import useControl from '../../hooks/useControl'
import useLive from '../../hooks/useLive'
import { colors, space, TOUCH_SIZE } from '../../style/tokens'
import Hint from '../core/Hint'
import Confirmed from './Confirmed'
import Steppers from './Steppers'

const wantedPct = ({ asked, status }) => asked.heater?.args.pct ?? Math.round(status?.powerPct ?? 0)

export default function HeaterControl({ controllerId, testID = 'power' }) {
  const { asked, send, reason, disabled, latest } = useControl(controllerId, 'power', 'heater')
  const { confirmed, wanted, byPid, live } = useLive(controllerId, snapshot => ({
    confirmed: formatPower(snapshot.status?.powerPct),
    wanted: wantedPct(snapshot),
    byPid: snapshot.status?.pid?.on,
    live: snapshot.live,
  }))
  // The slider moves its own thumb in a drag, and a new `value` would pull it from under the finger.
  const [drag, setDrag] = useState(null)
  const setPower = pct => send('set_power', { pct: clampTo(RANGES.powerPct, Math.round(pct)) }, { debounced: true })

  return (
    <View style={styles.control}>
      <Confirmed
        value={confirmed}
        asked={asked?.name === 'set_power' && formatPower(asked.args.pct)}
        old={!live}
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
          if (pct !== wantedPct(latest())) setPower(pct)
          setDrag(null)
        }}
        style={styles.slider}
      />
      <Steppers
        fine={1}
        coarse={10}
        unit='%'
        disabled={disabled}
        onStep={step => setPower(wantedPct(latest()) + step)}
      />
      <Hint>{reason ?? (byPid && 'PID is setting the power. Changing it here turns PID off.')}</Hint>
    </View>
  )
}

const styles = StyleSheet.create({
  control: { gap: space.s },
  slider: { height: TOUCH_SIZE, touchAction: 'none' },
})
