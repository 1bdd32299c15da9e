import { NavigationContext } from '@react-navigation/native'
import { use, useCallback, useSyncExternalStore } from 'react'

/** Like React Navigation's `useIsFocused`, but true instead of throwing outside a navigator, as in a sheet. */
export function useIsScreenFocused() {
  const navigation = use(NavigationContext)
  const subscribeToFocus = useCallback(
    listener => {
      const unsubscribers = navigation ? ['focus', 'blur'].map(event => navigation.addListener(event, listener)) : []
      return () => unsubscribers.forEach(unsubscribe => unsubscribe())
    },
    [navigation],
  )
  return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true)
}
