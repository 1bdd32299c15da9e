import {
  getCameraPermissionsAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker'

const LAUNCHERS_BY_SOURCE = { camera: launchCameraAsync, library: launchImageLibraryAsync }

export const imagePicker = {
  /** Resolves to 'granted', 'undetermined' while the system can still prompt, or 'denied'. */
  async getCameraPermission() {
    const { granted, canAskAgain } = await getCameraPermissionsAsync()
    if (granted) return 'granted'
    return canAskAgain ? 'undetermined' : 'denied'
  },

  /** Shows the system prompt, and resolves to 'granted' or 'denied'. */
  async requestCameraPermission() {
    const { granted } = await requestCameraPermissionsAsync()
    return granted ? 'granted' : 'denied'
  },

  /**
   * Resolves to the URI of a temporary copy of the photo, or to `null` if the user cancels.
   *
   * @param source 'camera', or 'library' for the system's photo picker, which needs no permission.
   */
  async pickPhoto(source) {
    const { canceled, assets } = await LAUNCHERS_BY_SOURCE[source]({ mediaTypes: ['images'] })
    return canceled ? null : assets[0].uri
  },
}
