import { useWindowDimensions } from 'react-native'
import { widths } from '../style/tokens'

export default function useIsWide() {
  return useWindowDimensions().width >= widths.twoColumnsFrom
}
