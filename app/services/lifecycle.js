import { AppState } from 'react-native'

export const lifecycle = {
  /** Calls `listener(isForeground)` after each change. iOS's 'inactive' state, as under a dialog, is foreground. */
  watchForeground(listener) {
    AppState.addEventListener('change', state => listener(state !== 'background'))
  },
}
