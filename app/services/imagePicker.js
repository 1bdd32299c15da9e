import {
  getCameraPermissionsAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker'
import { convertPermission } from './convertPermission.js'

const LAUNCHERS_BY_SOURCE = { camera: launchCameraAsync, library: launchImageLibraryAsync }

export const imagePicker = {
  getCameraPermission: async () => convertPermission(await getCameraPermissionsAsync()),
  requestCameraPermission: async () => convertPermission(await requestCameraPermissionsAsync()),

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
