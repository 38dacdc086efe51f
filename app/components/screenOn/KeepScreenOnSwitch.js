import WeatherNightIcon from '@mdi/svg/svg/weather-night.svg'
import { StyleSheet, View } from 'react-native'
import { useScreenOn } from '../../context/ScreenOnContext'
import { useServices } from '../../context/ServicesContext'
import { IDLE_MINUTES } from '../../hooks/screenOn/useDarkView'
import { usePrefs, useAlarmWatch } from '../../hooks/storeQueries'
import { colors, space } from '../../style/tokens'
import ActionButton from '../core/ActionButton'
import AppText from '../core/AppText'
import Note from '../core/Note'
import SwitchRow from '../core/SwitchRow'

const HELD = `The screen stays on, and turns to the dark view after ${IDLE_MINUTES} idle minutes.`
const ASKING = 'Asking to keep the screen on…'
const NOT_HELD = 'The screen may sleep, and then no alarm can reach you.'
const NOT_NEEDED = 'The screen may sleep. An alarm still rings.'

const REFUSALS = {
  tap: 'The browser needs a tap on the page first.',
  fallback: 'This browser cannot keep a plain http page awake. Use https, or lengthen the screen timeout.',
  browser: 'The browser refused. Battery saver or a low battery is the usual cause.',
  phone: 'The phone refused. The app keeps asking.',
  lost: 'The system keeps taking the lock back. Check battery saver.',
}

/** The switch shows the user's choice, and the words under it what the screen will really do. */
export default function KeepScreenOnSwitch() {
  const { prefs } = useServices()
  const { keepScreenOn } = usePrefs()
  const { lock, darken } = useScreenOn()
  const refusal = REFUSALS[lock]
  const asleep = useAlarmWatch(({ ringsLocked }) => ringsLocked) ? NOT_NEEDED : NOT_HELD
  const withoutLock = keepScreenOn && !refusal ? ASKING : asleep
  const detail = lock === 'held' ? HELD : withoutLock

  return (
    <View style={styles.group} testID='screen-lock'>
      <SwitchRow
        label='Keep screen on'
        detail={detail}
        value={keepScreenOn}
        onChange={on => prefs.set({ keepScreenOn: on })}
      />
      {refusal && (
        <Note tone='caution' role='status' title='The screen is not being kept on'>
          {refusal}
        </Note>
      )}
      <ActionButton label='Dark view' icon={WeatherNightIcon} disabled={!darken} onPress={darken} />
      {!darken && (
        <AppText kind='note' color={colors.quiet}>
          The dark view needs live values and no alarm.
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { gap: space.m },
})
