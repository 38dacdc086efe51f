import { useLayoutEffect, useRef, useState } from 'react'

/** As on a phone, and measured before the first frame too, since on the web `onLayout` comes only after it. */
export default function useWidth() {
  const ref = useRef(null)
  const [width, setWidth] = useState(0)
  useLayoutEffect(() => setWidth(ref.current.offsetWidth), [])
  return [width, { ref, onLayout: event => setWidth(event.nativeEvent.layout.width) }]
}
