import { useEffect, useState } from 'react'

export const DRIFT = 12

const STEP_MS = 60000
const GOLDEN_ANGLE = 2.39996

/** A transform that jumps to a new place on a small circle each minute, so that no pixel stays lit for hours. */
export default function useDrift() {
  const [step, setStep] = useState(0)
  useEffect(() => {
    const timer = setInterval(() => setStep(last => last + 1), STEP_MS)
    return () => clearInterval(timer)
  }, [])

  const angle = step * GOLDEN_ANGLE
  return [{ translateX: Math.round(DRIFT * Math.cos(angle)) }, { translateY: Math.round(DRIFT * Math.sin(angle)) }]
}
