import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network'
import { AppState } from 'react-native'

export const network = {
  /** Calls `listener(isOnline)` with the current state and after each change. */
  watchConnection(listener) {
    // `isInternetReachable` is false on a LAN without internet, where a local backend still answers.
    const reportState = state => listener(state.isConnected !== false)
    getNetworkStateAsync().then(reportState)
    addNetworkStateListener(reportState)
    // Android reports no network while it blocks a background app, and sends no event when that ends.
    AppState.addEventListener('change', state => state === 'active' && getNetworkStateAsync().then(reportState))
  },
}
