import { StyleSheet, Text } from 'react-native'
import { colors, fonts, textSizes } from '../../style/tokens'

const HEADING_LEVELS = { title: 1, heading: 2 }

/** All text. `kind` is one of the styles below; titles and headings are headings to a screen reader too. */
export default function AppText({ kind = 'text', color, style, ...rest }) {
  const level = HEADING_LEVELS[kind]
  const heading = level && { role: 'heading', 'aria-level': level }
  return (
    <Text
      {...heading}
      style={[styles.ink, styles[kind], color && color !== colors.ink && { color }, style]}
      {...rest}
    />
  )
}

// Digits of equal width keep a changing number from jittering.
const figures = { fontFamily: fonts.bold, fontVariant: ['tabular-nums'] }

const styles = StyleSheet.create({
  // Not inline, since react-native-web works out an inline style afresh for each text.
  ink: { color: colors.ink },
  title: { fontFamily: fonts.title, fontSize: textSizes.title },
  heading: { fontFamily: fonts.title, fontSize: textSizes.heading },
  text: { fontFamily: fonts.text, fontSize: textSizes.text },
  strong: { ...figures, fontSize: textSizes.text },
  note: { fontFamily: fonts.text, fontSize: textSizes.note },
  caption: { fontFamily: fonts.text, fontSize: textSizes.caption },
  label: { fontFamily: fonts.bold, fontSize: textSizes.caption },
  figure: { ...figures, fontSize: textSizes.heading },
  readout: { ...figures, fontSize: textSizes.readout },
  display: { ...figures, fontSize: textSizes.display },
})
