import { useEffect } from 'react'

const MOVES = ['pointerdown', 'pointermove', 'wheel', 'keydown']

/** On the web the whole page reports, mouse and keyboard included, so the view needs no props. */
export default function useUserActivity({ onMove, onTap }) {
  useEffect(() => {
    const listening = new AbortController()
    const options = { capture: true, passive: true, signal: listening.signal }
    for (const type of MOVES) window.addEventListener(type, onMove, options)
    window.addEventListener('click', onTap, options)
    return () => listening.abort()
  }, [onMove, onTap])
  return null
}
