import { useWindowDimensions } from 'react-native'
import { SHORT_BELOW, widths } from '../style/tokens'

export default function useScreenSize() {
  const { width, height } = useWindowDimensions()
  return { isWide: width >= widths.twoColumnsFrom, isShort: height < SHORT_BELOW }
}
