import { useCallback, useEffect, useRef, useState } from 'react'
import { stageKeyOf } from '../../domain/stages'
import { useSnapshot, useUrgentControllers } from '../storeQueries'

export const IDLE_MINUTES = 3

// A wait needs a person, so it counts as a new stage.
const stageOf = ({ live, status }) => (live ? `${stageKeyOf(status)}/${status.run?.waitingFor}` : null)

/**
 * When the dark view shows. It belongs to one stage of one live controller on one `screen`, with no alarm or
 * undelivered stop anywhere, and ends as soon as any of that changes. It comes by itself only
 * while the screen is `held` on.
 */
export default function useDarkView({ screen, controllerId, held }) {
  const stage = useSnapshot(controllerId, stageOf)
  const calm = useUrgentControllers(urgent => urgent.length === 0)
  const scene = screen && stage && calm ? `${screen}/${controllerId}/${stage}` : null
  const [darkScene, setDarkScene] = useState(null)
  if (darkScene !== null && darkScene !== scene) setDarkScene(null)
  const dark = darkScene !== null

  const darken = useCallback(() => setDarkScene(scene), [scene])
  const wake = useCallback(() => setDarkScene(null), [])

  const restartWait = useRef(null)
  useEffect(() => {
    if (!held || !scene || dark) return undefined
    let timer
    restartWait.current = () => {
      clearTimeout(timer)
      timer = setTimeout(darken, IDLE_MINUTES * 60000)
    }
    restartWait.current()
    return () => {
      restartWait.current = null
      clearTimeout(timer)
    }
  }, [held, scene, dark, darken])
  const noteInput = useCallback(() => restartWait.current?.(), [])

  return { dark, darken: scene && darken, wake, noteInput }
}
