import { colors } from '../../style/tokens'
import Words from './Words'

/** A quiet line of explanation, or nothing when there is none. */
export default function Hint({ children, ...rest }) {
  if (!children) return null
  return (
    <Words kind='note' color={colors.quiet} {...rest}>
      {children}
    </Words>
  )
}
