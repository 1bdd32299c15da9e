import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet } from 'react-native'
import { applyAlpha } from '../../style/theme.js'

/** Fills its parent with `color`, fading from the top edge. The background of cards, tiles and thumbnails. */
export function TintGradient({ color, style }) {
  return (
    <LinearGradient
      colors={[applyAlpha(color, 0.26), applyAlpha(color, 0)]}
      locations={[0, 0.7]}
      style={[StyleSheet.absoluteFill, style]}
    />
  )
}
