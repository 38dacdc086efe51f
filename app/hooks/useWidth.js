import { useState } from 'react'

/** A view's width, 0 until it is known, and the props that measure it. */
export default function useWidth() {
  const [width, setWidth] = useState(0)
  return [width, { onLayout: event => setWidth(Math.floor(event.nativeEvent.layout.width)) }]
}
