import { createContext, use, useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'

const GUARD_MS = 600
// Wider than a finger strays between two taps, and short of the middle of any control beside it.
const GUARD_RADIUS = 32
// For this long after a touch, the finger may be on its way back to the same place.
const HOVER_MS = 10000

const TapGuardContext = createContext(() => {})

/** A function that makes the place last touched deaf for a moment. */
export const useTapGuard = () => use(TapGuardContext)

/** For whatever may come or go under a finger: guards as the component mounts and unmounts, and when `scene` changes. */
export function useGuardedChange(scene) {
  const guard = useTapGuard()
  useLayoutEffect(() => {
    guard()
    return guard
  }, [guard, scene])
}

/**
 * Makes a double tap one action, by covering the place of the first tap with a small unseen patch. The rest of the
 * screen works at once, and so does whatever lies outside this view, as Emergency stop does.
 */
export function TapGuardProvider({ children }) {
  const lastTouch = useRef(null)
  const [patch, setPatch] = useState(null)

  const guard = useCallback(() => {
    const { x, y, at } = lastTouch.current ?? {}
    if (performance.now() - at < HOVER_MS) setPatch({ x, y })
  }, [])

  useEffect(() => {
    if (!patch) return undefined
    const timer = setTimeout(() => setPatch(null), GUARD_MS)
    return () => clearTimeout(timer)
  }, [patch])

  // A phone may deliver the second tap before it has drawn the patch, so a touch there is claimed too.
  function onTouch({ nativeEvent: { pageX: x, pageY: y } }) {
    lastTouch.current = { x, y, at: performance.now() }
    return patch !== null && Math.hypot(x - patch.x, y - patch.y) <= GUARD_RADIUS
  }

  return (
    <TapGuardContext value={guard}>
      <View style={styles.area} onStartShouldSetResponderCapture={onTouch}>
        {children}
        {patch && (
          <View style={styles.layer}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              testID='tap-guard'
              style={[styles.patch, { left: patch.x, top: patch.y }]}
            />
          </View>
        )}
      </View>
    </TapGuardContext>
  )
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  layer: { ...StyleSheet.absoluteFillObject, overflow: 'hidden', pointerEvents: 'box-none' },
  patch: { position: 'absolute', width: 2 * GUARD_RADIUS, height: 2 * GUARD_RADIUS, margin: -GUARD_RADIUS },
})
