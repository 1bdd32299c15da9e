import { Pressable } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { theme } from '../../style/theme.js'

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)
const PRESS_TIMING = { duration: 90 }

/** The base of every control. It shrinks to 0.97 and dims while pressed. */
export function PressableScale({ role = 'button', disabled = false, style, ...pressableProps }) {
  const pressProgress = useSharedValue(0)
  const restingOpacity = disabled ? theme.opacity.disabled : 1
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - 0.2 * pressProgress.get(),
    transform: [{ scale: 1 - 0.03 * pressProgress.get() }],
  }))

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPressIn={() => pressProgress.set(withTiming(1, PRESS_TIMING))}
      onPressOut={() => pressProgress.set(withTiming(0, PRESS_TIMING))}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  )
}
