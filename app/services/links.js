import { openSettings, openURL } from 'expo-linking'

export const links = {
  /** Rejects if no app can open `url`. */
  openUrl: url => openURL(url),
  openSystemSettings: () => openSettings(),
}
