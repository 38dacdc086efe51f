import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

/** Shrinks the whole app to the space above the keyboard, which Safari lays over the page without resizing it. */
export default function KeyboardAvoider({ children }) {
  const [visibleArea, setVisibleArea] = useState(null)

  useEffect(() => {
    const viewport = window.visualViewport
    const measure = () => {
      const covered = viewport.scale === 1 && viewport.height < document.documentElement.clientHeight - 1
      setVisibleArea(covered ? { top: viewport.offsetTop, maxHeight: viewport.height } : null)
    }
    const listening = new AbortController()
    for (const type of ['resize', 'scroll']) viewport.addEventListener(type, measure, { signal: listening.signal })
    return () => listening.abort()
  }, [])

  return <View style={[styles.fill, visibleArea]}>{children}</View>
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
