import { formatSpan } from '../../protocol/wording/format'
import useNow from './useNow'

/** How long ago a time was, in words that stay true. Null, and no timer, without a time. */
export default function useAge(time) {
  const now = useNow(time)
  return time ? formatSpan(Math.max(0, now - time) / 1000) : null
}
