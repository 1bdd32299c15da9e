import { ScrollView, StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated'
import { useAccent } from '../../context/AccentContext.js'
import { useIsMotionReduced } from '../../context/MotionContext.js'
import { theme } from '../../style/theme.js'
import { CardSurface } from './CardSurface.js'
import { SwipeFade } from './SwipeFeedback.js'

const FLIP_TIMING = { duration: 380 }
const MAX_TAP_DISTANCE = 8
const CARD_PADDING = 20

/**
 * One side of a card. It turns into view when `isVisible` becomes true, or fades when motion is reduced.
 *
 * @param flipDirection 1 for the front and -1 for the back, so that both sides turn the same way.
 * @param footer An element below the scrolling `children`, outside the area where a tap flips the card.
 */
export function CardFace({ isTop, isVisible, flipDirection, flipHint, swipeProgress, onFlip, footer, children }) {
  const accent = useAccent()
  const isMotionReduced = useIsMotionReduced()
  const visibility = useDerivedValue(() => withTiming(isVisible ? 1 : 0, FLIP_TIMING))
  const flipStyle = useAnimatedStyle(() => {
    const angle = isMotionReduced ? 0 : (1 - visibility.get()) * 180 * flipDirection
    return {
      opacity: isMotionReduced ? visibility.get() : Math.round(visibility.get()),
      transform: [{ perspective: 1400 }, { rotateY: `${angle}deg` }],
    }
  })
  const tap = Gesture.Tap().maxDistance(MAX_TAP_DISTANCE).runOnJS(true).onStart(onFlip)

  return (
    <Animated.View aria-hidden={!isVisible} style={[StyleSheet.absoluteFill, !isVisible && styles.inert, flipStyle]}>
      <CardSurface color={accent} />
      <SwipeFade swipeProgress={swipeProgress} direction={1}>
        <CardSurface color={theme.colors.success} />
      </SwipeFade>
      <ScrollView alwaysBounceVertical={false} style={styles.scrollView} contentContainerStyle={styles.grow}>
        <GestureDetector gesture={tap} touchAction='pan-y'>
          <View
            accessible
            role='button'
            tabIndex={isTop && isVisible ? 0 : -1}
            accessibilityHint={flipHint}
            accessibilityActions={[{ name: 'activate', label: 'Flip card' }]}
            onAccessibilityAction={onFlip}
            collapsable={false}
            style={[styles.grow, styles.content]}
          >
            {children}
          </View>
        </GestureDetector>
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  scrollView: { margin: 1, borderRadius: theme.radius.card },
  grow: { flexGrow: 1 },
  content: { padding: CARD_PADDING },
  footer: { padding: CARD_PADDING, paddingTop: theme.spacing.sm },
})
