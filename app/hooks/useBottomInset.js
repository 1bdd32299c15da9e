import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { use } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { theme } from '../style/theme.js'

/** Returns the bottom padding that keeps content clear of the floating tab bar, or else of the home indicator. */
export function useBottomInset() {
  const tabBarHeight = use(BottomTabBarHeightContext)
  const insets = useSafeAreaInsets()
  return tabBarHeight === undefined ? Math.max(insets.bottom, theme.spacing.md) : tabBarHeight + theme.spacing.md
}
