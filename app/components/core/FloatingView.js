import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useOscillation } from '../../hooks/useOscillation.js'

const DRIFT_DISTANCE = 8

/** Drifts up and down. Neighbors with different `durationMs` move out of phase. */
export function FloatingView({ durationMs, style, children }) {
  const drift = useOscillation(durationMs)
  const driftStyle = useAnimatedStyle(() => ({ transform: [{ translateY: (drift.get() - 0.5) * DRIFT_DISTANCE }] }))
  return <Animated.View style={[style, driftStyle]}>{children}</Animated.View>
}
