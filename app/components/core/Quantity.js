import { memo } from 'react'
import AppText from './AppText'

const Unit = memo(function Unit({ isLarge, color, children }) {
  return (
    <AppText kind={isLarge ? 'strong' : 'label'} color={color}>
      {children}
    </AppText>
  )
})

/** A value such as "78.3 °C", with its unit in smaller type so that the figures stand out. */
export default function Quantity({ value, kind = 'figure', color, ...rest }) {
  const [number, unit] = value.split(/\s/)
  return (
    <AppText kind={kind} color={color} maxFontSizeMultiplier={1.2} {...rest}>
      {number}
      {unit && <Unit isLarge={kind !== 'figure'} color={color}>{` ${unit}`}</Unit>}
    </AppText>
  )
}
