import { useWindowDimensions } from 'react-native'
import { heights, widths } from '../style/tokens'

function columnsIn(width, isSideways) {
  if (width >= widths.threeColumnsFrom) return 3
  return width >= (isSideways ? widths.sidewaysColumnsFrom : widths.twoColumnsFrom) ? 2 : 1
}

/** `isSideways` is a phone on its side. Its width tells it from an upright one with the keyboard open. */
export default function useScreenSize() {
  const { width, height } = useWindowDimensions()
  const isSideways = height < heights.sidewaysBelow && width > heights.sidewaysBelow
  return {
    isNarrow: width < widths.narrowBelow,
    isWide: width >= widths.twoColumnsFrom && !isSideways,
    isShort: height < heights.shortBelow,
    isSideways,
    columns: columnsIn(width, isSideways),
  }
}
