import { createGlow, createSelectedStyle, glassStyle, theme } from '../../style/theme.js'

/** Returns the `containerStyle` and `contentColor` of a button variant. */
export function getControlAppearance(variant, accent) {
  switch (variant) {
    case 'primary':
      return {
        containerStyle: { backgroundColor: accent, ...createGlow(accent) },
        contentColor: theme.colors.textOnAccent,
      }
    case 'secondary':
      return { containerStyle: glassStyle, contentColor: theme.colors.text }
    case 'selected':
      return { containerStyle: { ...glassStyle, ...createSelectedStyle(accent) }, contentColor: accent }
    case 'danger':
      return { containerStyle: { backgroundColor: theme.colors.error }, contentColor: theme.colors.textOnAccent }
    case 'link':
      return { containerStyle: null, contentColor: accent }
    case 'plain':
      return { containerStyle: null, contentColor: theme.colors.textMuted }
    default:
      throw new Error(`variant must be primary, secondary, selected, danger, link or plain, received "${variant}"`)
  }
}
