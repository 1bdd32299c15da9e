import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useOscillation } from '../../hooks/useOscillation.js'
import { applyAlpha, theme } from '../../style/theme.js'

const PULSE_DURATION_MS = 2000

/** A circle with a pulsing glow. It fills its square parent. */
export function NeonRing({ color }) {
  const pulse = useOscillation(PULSE_DURATION_MS)
  const pulseStyle = useAnimatedStyle(() => ({ opacity: 0.6 + 0.4 * pulse.get() }))
  const boxShadow = `0 0 36px ${applyAlpha(color, 0.7)}, inset 0 0 30px ${applyAlpha(color, 0.4)}`

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, styles.glow, { boxShadow }, pulseStyle]} />
      <View style={[StyleSheet.absoluteFill, styles.ring, { borderColor: color }]} />
    </>
  )
}

const styles = StyleSheet.create({
  glow: { borderRadius: theme.radius.round, backgroundColor: 'rgba(0,0,0,0.22)' },
  ring: { borderRadius: theme.radius.round, borderWidth: 2 },
})
