import { useCallback, useEffect, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import usePrefs from '../../hooks/usePrefs'
import useDarkView from '../../hooks/watch/useDarkView'
import useInput from '../../hooks/watch/useInput'
import useWakeLock from '../../hooks/watch/useWakeLock'
import WatchContext from '../../hooks/watch/WatchContext'
import DarkView from './DarkView'

const WATCHED_SCREENS = ['Dashboard', 'Data']

/** Wraps the navigator. One owner for the lock means that no change of screen can leak one. */
export default function ScreenKeeper({ routeName, controllerId, onDarkChange, children }) {
  const screen = WATCHED_SCREENS.includes(routeName) ? routeName : null
  const { keepScreenOn } = usePrefs()
  const { lock, retry } = useWakeLock(screen !== null && keepScreenOn)
  const { dark, darken, wake, noteInput } = useDarkView({ screen, controllerId, held: lock === 'held' })

  // A browser that refused the lock may give it within a tap.
  const onTap = useCallback(() => {
    wake()
    retry()
  }, [wake, retry])
  const inputProps = useInput({ onMove: noteInput, onTap })

  useEffect(() => {
    onDarkChange(dark)
  }, [dark, onDarkChange])

  const watch = useMemo(() => ({ lock, darken }), [lock, darken])
  return (
    <WatchContext value={watch}>
      <View style={styles.fill} {...inputProps}>
        {/* Not collapsable, or hiding it would move the native screens to a new parent view. */}
        <View collapsable={false} style={styles.fill} aria-hidden={dark} inert={dark}>
          {children}
        </View>
        {/* In a fragment it is removed after the screens stop being inert, so it can hand the focus back. */}
        <>{dark && <DarkView controllerId={controllerId} onWake={wake} />}</>
      </View>
    </WatchContext>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
