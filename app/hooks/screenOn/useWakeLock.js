import { useCallback, useEffect, useRef, useState, useSyncExternalStore } from 'react'
import { isInFront, onFrontChange } from '../../device/foreground'
import { holdWakeLock } from '../../device/holdWakeLock'
import { takeWakeLock } from '../../device/wakeLock'

/** Holds the screen on while `wanted` and in front. `lock` is 'off', or a state of `holdWakeLock`. */
export default function useWakeLock(wanted) {
  const due = useSyncExternalStore(onFrontChange, isInFront) && wanted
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
