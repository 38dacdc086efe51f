import { AppState } from 'react-native'

/** False on a locked phone and in a hidden tab. iOS calls an app under a system prompt 'inactive', which is still seen. */
export const isInFront = () => AppState.currentState !== 'background'

export function onFrontChange(listener) {
  const subscription = AppState.addEventListener('change', listener)
  return () => subscription.remove()
}
