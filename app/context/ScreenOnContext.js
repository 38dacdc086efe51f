import { createContext, use, useCallback, useEffect, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import DarkView from '../components/screenOn/DarkView'
import useDarkView from '../hooks/screenOn/useDarkView'
import useUserActivity from '../hooks/screenOn/useUserActivity'
import useWakeLock from '../hooks/screenOn/useWakeLock'
import { usePrefs } from '../hooks/storeQueries'

const WATCHED_SCREENS = ['Dashboard', 'Data']

const ScreenOnContext = createContext({ lock: 'off', darken: null })

/** `{ lock, darken }`. `darken` is null while the dark view would hide something that matters. */
export const useScreenOn = () => use(ScreenOnContext)

/** Wraps the navigator. One owner for the lock means that no change of screen can leak one. */
export function ScreenOnProvider({ routeName, controllerId, onDarkChange, children }) {
  const screen = WATCHED_SCREENS.includes(routeName) ? routeName : null
  const { keepScreenOn } = usePrefs()
  const { lock, retry } = useWakeLock(screen !== null && keepScreenOn)
  const { dark, darken, wake, noteInput } = useDarkView({ screen, controllerId, held: lock === 'held' })

  // A browser that refused the lock may give it within a tap.
  const onTap = useCallback(() => {
    wake()
    retry()
  }, [wake, retry])
  const inputProps = useUserActivity({ onMove: noteInput, onTap })

  useEffect(() => {
    onDarkChange(dark)
  }, [dark, onDarkChange])

  const screenOn = useMemo(() => ({ lock, darken }), [lock, darken])
  return (
    <ScreenOnContext value={screenOn}>
      <View style={styles.fill} {...inputProps}>
        {/* Not collapsable, or hiding it would move the native screens to a new parent view. */}
        <View collapsable={false} style={styles.fill} aria-hidden={dark} inert={dark}>
          {children}
        </View>
        {/* In a fragment it is removed after the screens stop being inert, so it can hand the focus back. */}
        <>{dark && <DarkView controllerId={controllerId} lock={lock} onWake={wake} />}</>
      </View>
    </ScreenOnContext>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
