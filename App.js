import { AtkinsonHyperlegible_400Regular } from '@expo-google-fonts/atkinson-hyperlegible/400Regular'
import { AtkinsonHyperlegible_700Bold } from '@expo-google-fonts/atkinson-hyperlegible/700Bold'
import { EBGaramond_400Regular } from '@expo-google-fonts/eb-garamond/400Regular'
import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import * as SystemUI from 'expo-system-ui'
import { useEffect, useState } from 'react'
import { ThemeProvider } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { GestureRoot } from './app/components/core/gestures'
import Shell from './app/components/shell/Shell'
import { ServicesProvider } from './app/context/ServicesContext'
import { themeForPaper } from './app/style/themes'
import { colors } from './app/style/tokens'

SplashScreen.preventAutoHideAsync()
SystemUI.setBackgroundColorAsync(colors.page)

/** `starting` resolves to the app's stores and sockets. */
export default function App({ starting }) {
  const [services, setServices] = useState(null)
  useEffect(() => {
    starting.then(setServices)
  }, [starting])
  const [fontsLoaded, fontError] = useFonts({
    AtkinsonHyperlegible_400Regular,
    AtkinsonHyperlegible_700Bold,
    EBGaramond_400Regular,
  })
  // A missing font must not keep anyone from the stop button.
  const ready = services !== null && (fontsLoaded || fontError !== null)

  useEffect(() => {
    if (ready) SplashScreen.hideAsync()
  }, [ready])

  if (!ready) return null
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <ThemeProvider theme={themeForPaper}>
          <ServicesProvider services={services}>
            <Shell />
          </ServicesProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureRoot>
  )
}
