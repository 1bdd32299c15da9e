import { StyleSheet, View } from 'react-native'
import { useAccent } from '../../context/AccentContext.js'
import { applyAlpha, createGlow, theme } from '../../style/theme.js'
import { TintGradient } from '../core/TintGradient.js'

const EDGE_HEIGHT = 7

/** Fills its parent with the glowing background of a card. */
export function CardSurface({ color }) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.surface, { borderColor: color }, createGlow(color, 0.3)]}>
      <TintGradient color={color} style={styles.tint} />
    </View>
  )
}

/** The area of the deck. It draws the lower edges of up to two cards beneath `children`. */
export function CardStackFrame({ edgeCount, children }) {
  const accent = useAccent()
  const depths = [2, 1].filter(depth => depth <= edgeCount)

  return (
    <View style={styles.frame}>
      {depths.map(depth => (
        <View
          key={depth}
          style={[
            styles.surface,
            styles.edge,
            {
              bottom: -EDGE_HEIGHT * depth,
              marginHorizontal: theme.spacing.md * depth,
              borderColor: applyAlpha(accent, 0.5 / depth),
            },
          ]}
        />
      ))}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  surface: { backgroundColor: theme.colors.surface, borderRadius: theme.radius.card, borderWidth: 1 },
  tint: { borderRadius: theme.radius.card - 1 },
  frame: { flex: 1, zIndex: 1, marginHorizontal: 20, marginTop: theme.spacing.xs, marginBottom: 2 * EDGE_HEIGHT },
  edge: { position: 'absolute', right: 0, left: 0, height: 80 },
})
