import { memo } from 'react'
import Svg, { Line } from 'react-native-svg'

/** A short piece of a line, for a key. */
export default memo(function Swatch({ look, width = 18 }) {
  return (
    <Svg aria-hidden width={width} height={6}>
      <Line x1={2} y1={3} x2={width - 2} y2={3} {...look} />
    </Svg>
  )
})
