import { MD3DarkTheme } from 'react-native-paper'
import { theme } from './theme.js'

export const PAPER_THEME = {
  ...MD3DarkTheme,
  roundness: theme.radius.control,
  fonts: {
    ...MD3DarkTheme.fonts,
    bodyMedium: theme.typography.small,
    labelLarge: { ...theme.typography.body, fontFamily: theme.fonts.bodyBold },
  },
  colors: {
    ...MD3DarkTheme.colors,
    primary: theme.colors.primary,
    // Paper draws the snackbar in its inverse colors.
    inverseSurface: '#3a312d',
    inverseOnSurface: theme.colors.text,
    inversePrimary: theme.colors.primary,
  },
}
