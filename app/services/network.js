import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network'

export const network = {
  /** Calls `listener(isOnline)` with the current state and after each change. */
  watchConnection(listener) {
    // `isInternetReachable` is false on a LAN without internet, where a local backend still answers.
    const reportState = state => listener(state.isConnected !== false)
    getNetworkStateAsync().then(reportState)
    addNetworkStateListener(reportState)
  },
}
