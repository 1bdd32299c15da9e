import { useIsFocused } from '@react-navigation/native'
import { useAppStore } from '../../context/AppStoreContext.js'

/** Returns whether the screen is focused and the app is in the foreground. The caller must be an `observer`. */
export function useIsScreenVisible() {
  const isFocused = useIsFocused()
  return useAppStore().deviceStore.isForeground && isFocused
}
