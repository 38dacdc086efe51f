import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native'
import { PortalHost } from '@rn-primitives/portal'
import { StatusBar } from 'expo-status-bar'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ScreenOnProvider } from '../../context/ScreenOnContext'
import { useServices } from '../../context/ServicesContext'
import { usePairedController } from '../../hooks/storeQueries'
import useShownAlarm from '../../hooks/useShownAlarm'
import linking from '../../navigation/linking'
import Screens from '../../navigation/Screens'
import { themeForNavigator } from '../../style/themes'
import { colors } from '../../style/tokens'
import AlarmScreen from '../alarm/AlarmScreen'
import EmergencyStop from '../alarm/EmergencyStop'
import Siren from '../alarm/Siren'
import { preloadLazyComponents } from '../core/lazyComponent'
import Banners from './Banners'
import KeyboardAvoider from './KeyboardAvoider'
import Toast from './Toast'

const OWN_TITLE = { enabled: false }
// A head start for the first screen's sockets and fonts.
const FETCH_AFTER_MS = 500

/** The foot of every screen: banners, then Emergency stop wherever there is a controller to stop. */
function BottomBar({ controllerId, background, children }) {
  const { bottom, left, right } = useSafeAreaInsets()
  return (
    <View
      role='region'
      aria-label='Safety'
      style={[
        styles.bar,
        { backgroundColor: background, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
      ]}
    >
      {children}
      {controllerId && <EmergencyStop controllerId={controllerId} />}
    </View>
  )
}

/** What lies round every screen. Sheets and alarms cover only the space above the one Emergency stop. */
export default function Shell() {
  const { sessions, queryClient } = useServices()
  const navigation = useNavigationContainerRef()
  const [route, setRoute] = useState(null)
  const [dark, setDark] = useState(false)
  const controller = usePairedController(route?.params?.controllerId)
  const { alarms, shown, setAside, bringBack } = useShownAlarm()

  const followRoute = () => setRoute(navigation.getCurrentRoute())
  const onReady = () => {
    followRoute()
    setTimeout(sessions.connectAll)
    setTimeout(() => preloadLazyComponents(queryClient), FETCH_AFTER_MS)
  }

  // Another controller's alarm must not take the button from under a finger, unless that one has not stopped itself.
  const stopsAlarmed = shown && (!controller || !shown.latched)
  const stopId = stopsAlarmed ? shown.controllerId : controller?.id
  const calmBackground = dark ? colors.night : colors.card
  const background = shown ? colors.alarmDeep : calmBackground

  return (
    <KeyboardAvoider>
      <StatusBar style={background === colors.card ? 'dark' : 'light'} />
      <View style={styles.fill}>
        {/* Not collapsable, or hiding it would move the native screens to a new parent view. */}
        <View collapsable={false} style={styles.fill} aria-hidden={shown !== undefined} inert={shown !== undefined}>
          <ScreenOnProvider routeName={controller && route.name} controllerId={controller?.id} onDarkChange={setDark}>
            <NavigationContainer
              ref={navigation}
              linking={linking}
              theme={themeForNavigator}
              documentTitle={OWN_TITLE}
              onReady={onReady}
              onStateChange={followRoute}
            >
              <Screens />
            </NavigationContainer>
            <PortalHost />
          </ScreenOnProvider>
        </View>
        {/* In a fragment it is removed after the screens stop being inert, so it can hand the focus back. */}
        <>{shown && <AlarmScreen key={shown.controllerId} alarm={shown} onSetAside={() => setAside(shown)} />}</>
        <Toast />
      </View>
      <BottomBar controllerId={stopId} background={background}>
        <Banners alarms={alarms.filter(alarm => alarm !== shown)} onShowAlarm={bringBack} />
      </BottomBar>
      {alarms.length > 0 && <Siren name={(shown ?? alarms[0]).name} sounding={alarms.some(alarm => !alarm.silenced)} />}
    </KeyboardAvoider>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { maxHeight: '40%' },
})
