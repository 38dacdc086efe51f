import { useEffect, useState } from 'react'
import { formatSpan } from '../../protocol/wording/format'

/** How long ago a time was, in words that stay true. Null, and no timer, without a time. */
export default function useAge(time) {
  const [now, setNow] = useState(Date.now)
  useEffect(() => {
    if (!time) return undefined
    const tick = () => setNow(Date.now())
    const timer = setInterval(tick, 1000)
    tick()
    return () => clearInterval(timer)
  }, [time])
  return time ? formatSpan(Math.max(0, now - time) / 1000) : null
}
