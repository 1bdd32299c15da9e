import { StyleSheet, Text } from 'react-native'
import { theme } from '../../style/theme.js'

export const MAX_FONT_SCALE = 2

/** `variant` is a key of `theme.typography`. `isBold` applies to the sans-serif variants only. */
export function AppText({ variant = 'body', color, isMuted, isBold, isCentered, style, ...textProps }) {
  const defaultColor = isMuted ? theme.colors.textMuted : theme.colors.text
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles[variant],
        { color: color ?? defaultColor },
        isBold && styles.bold,
        isCentered && styles.centered,
        textProps.numberOfLines > 0 && styles.lineLimited,
        style,
      ]}
      {...textProps}
    />
  )
}

const styles = StyleSheet.create({
  ...theme.typography,
  bold: { fontFamily: theme.fonts.bodyBold },
  // A line limit clips glyphs that overhang the line box, such as the serif font's descenders.
  lineLimited: { marginVertical: -3, paddingVertical: 3 },
  centered: { textAlign: 'center' },
})
