import { useEffect, useState } from 'react'
import { isInFront, onFrontChange } from '../device/foreground'

/** The time, kept to the second while the app is in front and there is a `moment` to measure from. */
export default function useNow(moment) {
  const [now, setNow] = useState(Date.now)
  useEffect(() => {
    if (!moment) return undefined
    const tick = () => isInFront() && setNow(Date.now())
    const timer = setInterval(tick, 1000)
    const stopListening = onFrontChange(tick)
    tick()
    return () => {
      clearInterval(timer)
      stopListening()
    }
  }, [moment])
  return now
}
