import { StyleSheet, View } from 'react-native'
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated'
import { createGlow, theme } from '../../style/theme.js'
import { AppText } from '../core/AppText.js'

/** Fills its parent, and fades in `children` as the card is dragged in `direction`: 1 for right, -1 for left. */
export function SwipeFade({ swipeProgress, direction, children }) {
  const fadeStyle = useAnimatedStyle(() => ({ opacity: clamp(swipeProgress.get() * direction, 0, 1) }))
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.inert, fadeStyle]}>
      {children}
    </Animated.View>
  )
}

function Stamp({ text, color, style }) {
  return (
    <View style={[styles.stamp, { borderColor: color }, createGlow(color), style]}>
      <AppText variant='step' isBold color={color} style={styles.stampText}>
        {text}
      </AppText>
    </View>
  )
}

export function SwipeStamps({ swipeProgress }) {
  return (
    <>
      <SwipeFade swipeProgress={swipeProgress} direction={1}>
        <Stamp text='YES CHEF' color={theme.colors.success} style={styles.likeStamp} />
      </SwipeFade>
      <SwipeFade swipeProgress={swipeProgress} direction={-1}>
        <Stamp text='NOT TODAY' color={theme.colors.text} style={styles.rejectStamp} />
      </SwipeFade>
    </>
  )
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  stamp: {
    position: 'absolute',
    top: 76,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.xs,
    backgroundColor: theme.colors.background,
    borderRadius: theme.radius.control,
    borderWidth: 3,
  },
  likeStamp: { left: theme.spacing.xl, transform: [{ rotate: '-14deg' }] },
  rejectStamp: { right: theme.spacing.xl, transform: [{ rotate: '14deg' }] },
  stampText: { fontSize: 28, letterSpacing: 1 },
})
