import { colors } from '../../style/tokens'
import AppText from './AppText'

/** A quiet line of explanation, or nothing when there is none. */
export default function Hint({ children, ...rest }) {
  if (!children) return null
  return (
    <AppText kind='note' color={colors.quiet} {...rest}>
      {children}
    </AppText>
  )
}
