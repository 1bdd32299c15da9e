import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_HEIGHT = 700

/** Returns whether little text fits on the screen, because the phone is small or its font scale is large. */
export function useIsCompact() {
  const { height, fontScale } = useWindowDimensions()
  return height / fontScale < MIN_REGULAR_HEIGHT
}
