import { useEffect, useState } from 'react'

/**
 * Counts a component's frames up to `most`, so that it can leave what is out of sight to a later one. React's own
 * deferred drawing starts over with every status, and under a stream of them takes seconds.
 */
export default function useFramesDrawn(most) {
  const [frames, setFrames] = useState(0)
  const isCounting = frames < most
  useEffect(() => {
    if (!isCounting) return undefined
    const request = requestAnimationFrame(() => setFrames(frames + 1))
    return () => cancelAnimationFrame(request)
  }, [frames, isCounting])
  return frames
}
