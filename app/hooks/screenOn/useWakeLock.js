import { useCallback, useEffect, useRef, useState, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { holdWakeLock } from '../../device/holdWakeLock'
import { takeWakeLock } from '../../device/wakeLock'

function onAppState(listener) {
  const subscription = AppState.addEventListener('change', listener)
  return () => subscription.remove()
}

// iOS calls an app under a system prompt 'inactive', and its screen is still being watched.
const isInFront = () => AppState.currentState !== 'background'

/** Holds the screen on while `wanted` and in front. `lock` is 'off', or a state of `holdWakeLock`. */
export default function useWakeLock(wanted) {
  const due = useSyncExternalStore(onAppState, isInFront) && wanted
  const [state, setState] = useState('asking')
  const keeper = useRef(null)

  useEffect(() => {
    if (!due) return undefined
    keeper.current = holdWakeLock(takeWakeLock, setState)
    return keeper.current.stop
  }, [due])

  const retry = useCallback(() => keeper.current?.retry(), [])
  return { lock: due ? state : 'off', retry }
}
