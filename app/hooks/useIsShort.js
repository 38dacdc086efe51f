import { useWindowDimensions } from 'react-native'
import { SHORT_BELOW } from '../style/tokens'

export default function useIsShort() {
  return useWindowDimensions().height < SHORT_BELOW
}
