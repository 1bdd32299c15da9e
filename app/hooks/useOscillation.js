import { useEffect } from 'react'
import { cancelAnimation, Easing, useSharedValue, withRepeat, withSequence, withTiming } from 'react-native-reanimated'
import { useIsMotionReduced } from '../context/MotionContext.js'
import { useIsScreenFocused } from './useIsScreenFocused.js'

/**
 * Returns a shared value that moves between 0 and 1, taking `durationMs` each way. It stops while the screen is
 * unfocused or motion is reduced.
 */
export function useOscillation(durationMs) {
  const progress = useSharedValue(0.5)
  const isFocused = useIsScreenFocused()
  const isMotionReduced = useIsMotionReduced()

  useEffect(() => {
    if (!isFocused || isMotionReduced) return
    const timing = { duration: durationMs, easing: Easing.inOut(Easing.sin) }
    progress.set(withSequence(withTiming(0, timing), withRepeat(withTiming(1, timing), -1, true)))
    return () => cancelAnimation(progress)
  }, [durationMs, isFocused, isMotionReduced, progress])

  return progress
}
