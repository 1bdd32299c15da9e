const fonts = {
  title: 'EBGaramond_500Medium',
  quote: 'EBGaramond_400Regular_Italic',
  body: 'AtkinsonHyperlegible_400Regular',
  bodyBold: 'AtkinsonHyperlegible_700Bold',
}

export const theme = {
  colors: {
    background: '#141110',
    /** Opaque base of cards and sheets. */
    surface: '#221c1a',
    text: '#fafaf7',
    textMuted: '#b9b09f',
    textOnAccent: '#1c0f0a',
    /** The accent of screens that have no mood. */
    primary: '#ff8a63',
    success: '#6fe3a5',
    error: '#ff7a7a',
    star: '#ffd84d',
    glassFill: 'rgba(255,246,235,0.07)',
    glassBorder: 'rgba(255,246,235,0.12)',
    /** Background of text fields and other recessed controls. */
    inputFill: 'rgba(12,9,8,0.45)',
    /** The unfilled part of sliders, switches and progress bars. */
    track: 'rgba(255,246,235,0.18)',
    /** Border of unchecked controls, at a contrast of 3:1 on a panel. */
    outline: '#8d8578',
  },
  moodColors: {
    angry: '#ff6b6b',
    sad: '#6ea8ff',
    stressed: '#ffa94d',
    tired: '#b197fc',
    calm: '#5eead4',
    happy: '#ffd84d',
    elated: '#ff7ad9',
    adventurous: '#a3e635',
  },
  radius: { control: 12, panel: 20, card: 28, round: 999 },
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  sizes: { touchTarget: 44, mainButton: 54 },
  opacity: { disabled: 0.4 },
  fonts,
  /** The variants of `AppText`. */
  typography: {
    display: { fontFamily: fonts.title, fontSize: 34, lineHeight: 38 },
    title: { fontFamily: fonts.title, fontSize: 25, lineHeight: 28 },
    subtitle: { fontFamily: fonts.title, fontSize: 20, lineHeight: 24 },
    quote: { fontFamily: fonts.quote, fontSize: 20, lineHeight: 24 },
    step: { fontFamily: fonts.body, fontSize: 24, lineHeight: 33 },
    body: { fontFamily: fonts.body, fontSize: 16, lineHeight: 22 },
    small: { fontFamily: fonts.body, fontSize: 14, lineHeight: 19 },
    caption: { fontFamily: fonts.body, fontSize: 12, lineHeight: 16 },
  },
  springs: {
    sheet: { damping: 20, mass: 0.8, stiffness: 100 },
    /** For an element that settles after a drag. */
    snap: { damping: 22, mass: 0.8, stiffness: 220 },
  },
}

/** Returns `primary` if `mood` is absent. */
export function getMoodColor(mood) {
  return theme.moodColors[mood] ?? theme.colors.primary
}

/** `hexColor` has the form `#rrggbb`, and `alpha` is from 0 to 1. */
export function applyAlpha(hexColor, alpha) {
  const alphaByte = Math.round(alpha * 255)
  return hexColor + alphaByte.toString(16).padStart(2, '0')
}

export function createGlow(hexColor, alpha = 0.45) {
  return { boxShadow: `0 0 28px ${applyAlpha(hexColor, alpha)}` }
}

/** The fill and border of a selected chip, segment or toggle button. */
export function createSelectedStyle(hexColor) {
  return { backgroundColor: applyAlpha(hexColor, 0.1), borderColor: hexColor }
}

/** The fill and border of a frosted panel or control. */
export const glassStyle = {
  backgroundColor: theme.colors.glassFill,
  borderColor: theme.colors.glassBorder,
  borderWidth: 1,
}
