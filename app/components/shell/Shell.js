import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native'
import { StatusBar } from 'expo-status-bar'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'
import { useServices } from '../../context/ServicesContext'
import useController from '../../hooks/useController'
import useShownAlarm from '../../hooks/useShownAlarm'
import { fetchLazyParts } from '../../navigation/lazyParts'
import linking from '../../navigation/linking'
import Screens from '../../navigation/Screens'
import { themeForNavigator } from '../../style/themes'
import { colors } from '../../style/tokens'
import AlarmScreen from '../alarm/AlarmScreen'
import { fetchLoop } from '../core/Loop'
import ScreenKeeper from '../watch/ScreenKeeper'
import Siren from '../watch/Siren'
import Banners from './Banners'
import FootBar from './FootBar'
import KeyboardRoom from './KeyboardRoom'
import Toast from './Toast'

const OWN_TITLE = { enabled: false }
// A head start for the first screen's sockets and fonts.
const FETCH_AFTER_MS = 500

/** What lies round every screen. Sheets and alarms cover only the space above the one Emergency stop. */
export default function Shell() {
  const { fleet } = useServices()
  const navigation = useNavigationContainerRef()
  const [route, setRoute] = useState(null)
  const [dark, setDark] = useState(false)
  const controller = useController(route?.params?.controllerId)
  const { alarms, shown, setAside, bringBack } = useShownAlarm()

  const followRoute = () => setRoute(navigation.getCurrentRoute())
  const onReady = () => {
    followRoute()
    setTimeout(fleet.startRest)
    setTimeout(() => [fetchLazyParts(), fetchLoop()], FETCH_AFTER_MS)
  }

  // Another controller's alarm must not take the button from under a finger, unless that one has not stopped itself.
  const stopId = shown && !(controller && shown.latched) ? shown.controllerId : controller?.id
  const ground = shown ? colors.alarmDeep : dark ? colors.night : colors.card

  return (
    <KeyboardRoom>
      <StatusBar style={ground === colors.card ? 'dark' : 'light'} />
      <View style={styles.fill}>
        {/* Not collapsable, or hiding it would move the native screens to a new parent view. */}
        <View collapsable={false} style={styles.fill} aria-hidden={shown !== undefined} inert={shown !== undefined}>
          <ScreenKeeper routeName={controller && route.name} controllerId={controller?.id} onDarkChange={setDark}>
            <Portal.Host>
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
            </Portal.Host>
          </ScreenKeeper>
        </View>
        {/* In a fragment it is removed after the screens stop being inert, so it can hand the focus back. */}
        <>{shown && <AlarmScreen key={shown.controllerId} alarm={shown} onSetAside={() => setAside(shown)} />}</>
        <Toast />
      </View>
      <FootBar controllerId={stopId} ground={ground}>
        <Banners alarms={alarms.filter(alarm => alarm !== shown)} onShowAlarm={bringBack} />
      </FootBar>
      {alarms.length > 0 && <Siren name={(shown ?? alarms[0]).name} sounding={alarms.some(alarm => !alarm.silenced)} />}
    </KeyboardRoom>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
