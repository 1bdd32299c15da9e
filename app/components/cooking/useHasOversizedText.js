import { useWindowDimensions } from 'react-native'

/** In points at a font scale of 1. */
const MIN_FIXED_LAYOUT_HEIGHT = 560

/** Returns whether the font scale is so large that the fixed parts of the steps tab leave no room for the step. */
export function useHasOversizedText() {
  const { height, fontScale } = useWindowDimensions()
  return height / fontScale < MIN_FIXED_LAYOUT_HEIGHT
}
