import { useEffect } from 'react'
import { useWindowDimensions } from 'react-native'
import { Gesture } from 'react-native-gesture-handler'
import {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { theme } from '../../style/theme.js'

const MAX_TILT_DEGREES = 12
const COMMIT_DISTANCE = 110
/** In points per second. */
const COMMIT_VELOCITY = 800
const EXIT_TIMING = { duration: 220 }
const SNAP_SPRING = theme.springs.snap

/**
 * Moves a card with the finger, on the UI thread. A direction is 1 for right and -1 for left.
 *
 * @param entryDirection The side that the card returns from after an undo, or 0.
 * @param onSwiped Called with the direction once the card has left the screen.
 * @returns `swipeProgress` runs from -1 to 1, the drag distances at which a release commits.
 */
export function useCardSwipe({ isEnabled, entryDirection, onSwiped }) {
  const { width } = useWindowDimensions()
  const exitDistance = width * 1.3
  const translateX = useSharedValue(entryDirection * exitDistance)
  const isLeaving = useSharedValue(false)
  const swipeProgress = useDerivedValue(() => clamp(translateX.get() / COMMIT_DISTANCE, -1, 1))

  useEffect(() => {
    if (entryDirection !== 0) translateX.set(withSpring(0, SNAP_SPRING))
  }, [entryDirection, translateX])

  function commitSwipe(direction) {
    'worklet'
    if (isLeaving.get()) return
    isLeaving.set(true)
    translateX.set(withTiming(direction * exitDistance, EXIT_TIMING, () => scheduleOnRN(onSwiped, direction)))
  }

  const pan = Gesture.Pan()
    .withTestId(isEnabled ? 'top-card-pan' : 'next-card-pan')
    .enabled(isEnabled)
    .activeOffsetX([-10, 10])
    .onUpdate(event => {
      if (!isLeaving.get()) translateX.set(event.translationX)
    })
    .onEnd((event, isReleased) => {
      const direction = Math.sign(event.translationX)
      const isCommitted =
        Math.abs(event.translationX) > COMMIT_DISTANCE || event.velocityX * direction > COMMIT_VELOCITY
      if (isReleased && isCommitted) commitSwipe(direction)
      else if (!isLeaving.get()) translateX.set(withSpring(0, SNAP_SPRING))
    })

  const dragStyle = useAnimatedStyle(() => {
    const tilt = clamp(translateX.get() / (width / 2), -1, 1) * MAX_TILT_DEGREES
    return { transform: [{ translateX: translateX.get() }, { rotate: `${tilt}deg` }] }
  })

  return { pan, dragStyle, swipeProgress, commitSwipe }
}
