import { useWindowDimensions } from 'react-native'
import { heights, widths } from '../style/tokens'

/** `isSideways` is a phone on its side. Its width tells it from an upright one with the keyboard open. */
export default function useScreenSize() {
  const { width, height } = useWindowDimensions()
  return {
    isNarrow: width < widths.narrowBelow,
    isWide: width >= widths.twoColumnsFrom,
    isShort: height < heights.shortBelow,
    isSideways: height < heights.sidewaysBelow && width > heights.sidewaysBelow,
  }
}
