import { useEffect, useState } from 'react'
import { formatSpan } from '../domain/format'

/** How long ago a moment was, in words that stay true. Null, and no timer, without a moment. */
export default function useAge(moment) {
  const [now, setNow] = useState(Date.now)
  useEffect(() => {
    if (!moment) return undefined
    const tick = () => setNow(Date.now())
    const timer = setInterval(tick, 1000)
    tick()
    return () => clearInterval(timer)
  }, [moment])
  return moment ? formatSpan(Math.max(0, now - moment) / 1000) : null
}
