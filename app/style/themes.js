import { DefaultTheme as NavigatorDefaults } from '@react-navigation/native'
import { configureFonts, DefaultTheme as PaperDefaults } from 'react-native-paper'
import { colors, fonts, radii } from './tokens'

export const themeForPaper = {
  ...PaperDefaults,
  roundness: radii.button,
  fonts: configureFonts({ config: { fontFamily: fonts.text, fontWeight: '400', letterSpacing: 0 } }),
  colors: {
    ...PaperDefaults.colors,
    primary: colors.ember,
    error: colors.ember,
    background: colors.page,
    surface: colors.card,
    surfaceVariant: colors.rule,
    onSurface: colors.ink,
    onSurfaceVariant: colors.quiet,
    outline: colors.quiet,
    outlineVariant: colors.rule,
  },
}

export const themeForNavigator = {
  ...NavigatorDefaults,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.card,
    text: colors.ink,
    border: colors.rule,
    notification: colors.accent,
  },
}
