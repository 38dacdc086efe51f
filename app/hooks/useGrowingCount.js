import { useEffect, useState } from 'react'

/**
 * How many of `total` rows to draw: `step` more after each frame. React's own deferred drawing starts over with every
 * status, so under a stream of them it may not finish.
 */
export default function useGrowingCount(total, step) {
  const [count, setCount] = useState(step)
  const isShort = count < total
  useEffect(() => {
    if (!isShort) return undefined
    const frame = requestAnimationFrame(() => setCount(count + step))
    return () => cancelAnimationFrame(frame)
  }, [count, isShort, step])
  return count
}
