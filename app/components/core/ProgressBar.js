import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { useAccent } from '../../context/AccentContext.js'
import { theme } from '../../style/theme.js'

/** `label` is for screen readers. */
export function ProgressBar({ label, value, maxValue }) {
  const accent = useAccent()
  const fraction = maxValue > 0 ? value / maxValue : 0
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: withTiming(fraction, { duration: 200 }) }] }))

  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maxValue}
      aria-valuenow={value}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: accent }, fillStyle]} />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: 3, backgroundColor: theme.colors.track },
  fill: { flex: 1, transformOrigin: 'left' },
})
