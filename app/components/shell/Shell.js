import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native'
import { PortalHost } from '@rn-primitives/portal'
import { StatusBar } from 'expo-status-bar'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ScreenOnProvider } from '../../context/ScreenOnContext'
import { useServices } from '../../context/ServicesContext'
import { TapGuardProvider, useGuardedChange } from '../../context/TapGuardContext'
import { usePairedController } from '../../hooks/storeQueries'
import useScreenSize from '../../hooks/useScreenSize'
import useSeenOnTap from '../../hooks/useSeenOnTap'
import useShownAlarm from '../../hooks/useShownAlarm'
import linking from '../../navigation/linking'
import Screens from '../../navigation/Screens'
import { themeForNavigator } from '../../style/themes'
import { colors } from '../../style/tokens'
import AlarmScreen from '../alarm/AlarmScreen'
import EmergencyStop from '../alarm/EmergencyStop'
import { preloadLazyComponents } from '../core/lazyComponent'
import Banners from './Banners'
import KeyboardAvoider from './KeyboardAvoider'
import Toast from './Toast'

const OWN_TITLE = { enabled: false }
// A head start for the first live values to be drawn.
const FETCH_AFTER_MS = 500

// These show their controller's waits and warnings themselves.
const SCREENS_WITH_CONDITIONS = ['Dashboard', 'Manual']

const SIDEWAYS_STOP = { width: 250, height: 56 }

/** Guards the place last touched whenever something else comes to fill the screen. */
function SceneGuard({ scene }) {
  useGuardedChange(scene)
  return null
}

/** What lies round every screen. Sheets and alarms cover only the space above the one Emergency stop. */
export default function Shell() {
  const { sessions, queryClient } = useServices()
  const navigation = useNavigationContainerRef()
  const [route, setRoute] = useState(null)
  const [dark, setDark] = useState(false)
  const controller = usePairedController(route?.params?.controllerId)
  const { shown, setAside, bringBack } = useShownAlarm()
  const { inView, tapProps } = useSeenOnTap()
  const { bottom, left, right } = useSafeAreaInsets()
  const { isSideways } = useScreenSize()

  const followRoute = () => setRoute(navigation.getCurrentRoute())
  const onReady = () => {
    followRoute()
    setTimeout(sessions.connectAll)
    sessions.afterConnecting(() => setTimeout(() => preloadLazyComponents(queryClient), FETCH_AFTER_MS))
  }

  function show({ kind, controllerId }) {
    if (kind === 'alarm') return bringBack({ controllerId })
    if (shown?.silenced) setAside(shown)
    // Not pushed over the open screen: a form must get to ask before it is left.
    return navigation.reset({
      index: 1,
      routes: [{ name: 'Controllers' }, { name: 'Dashboard', params: { controllerId } }],
    })
  }

  const stopId = shown?.controllerId ?? controller?.id
  const inViewId = SCREENS_WITH_CONDITIONS.includes(route?.name) && !shown ? controller?.id : undefined
  const calmBackground = dark ? colors.night : colors.card
  const background = shown ? colors.alarmDeep : calmBackground
  const foot = { backgroundColor: background, paddingBottom: bottom, paddingLeft: left, paddingRight: right }
  // Notices stand above Emergency stop, or beside it on a phone on its side.
  const stopWidth = SIDEWAYS_STOP.width + right
  const besideStop = { minHeight: SIDEWAYS_STOP.height + bottom, paddingRight: stopWidth }
  const noticesRoom = stopId && (isSideways ? besideStop : styles.aboveStop)

  return (
    <KeyboardAvoider>
      <StatusBar style={background === colors.card ? 'dark' : 'light'} />
      <TapGuardProvider>
        <View style={styles.fill} {...tapProps}>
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
          <>
            {shown && (
              <AlarmScreen
                key={shown.controllerId}
                alarm={shown}
                isOverOwnScreen={shown.controllerId === controller?.id}
                onSetAside={() => setAside(shown)}
              />
            )}
          </>
          <Toast />
        </View>
        <View role='region' aria-label='Notices' style={[styles.notices, foot, noticesRoom]} {...tapProps}>
          <Banners alarmId={shown?.controllerId} inViewId={inViewId} inView={inView} onShow={show} />
        </View>
        <SceneGuard scene={`${route?.key}/${shown?.controllerId}/${dark}`} />
      </TapGuardProvider>
      {stopId && (
        <View role='region' aria-label='Safety' style={[foot, isSideways && [styles.corner, { width: stopWidth }]]}>
          <EmergencyStop controllerId={stopId} />
        </View>
      )}
    </KeyboardAvoider>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // With large text or an open keyboard, they must not push Emergency stop away.
  notices: { maxHeight: '60%', overflow: 'hidden' },
  aboveStop: { paddingBottom: 0 },
  corner: { position: 'absolute', right: 0, bottom: 0, paddingLeft: 0 },
})
