import { useNavigation } from '@react-navigation/native'
import { useCallback, useSyncExternalStore } from 'react'

/** Returns the name of the root stack's top route, or `undefined` until it is ready. For use outside any navigator. */
export function useRootRouteName() {
  const container = useNavigation()
  const subscribeToState = useCallback(listener => container.addListener('state', listener), [container])
  return useSyncExternalStore(subscribeToState, () => container.getRootState()?.routes.at(-1).name)
}
