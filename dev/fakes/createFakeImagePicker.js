import { strToU8 } from 'fflate'

/**
 * An image picker that puts a new photo in `files`, or is cancelled while `shouldCancel` is true. Its permission
 * prompt sets `cameraPermission` to `promptResult`.
 */
export function createFakeImagePicker(files) {
  const imagePicker = {
    cameraPermission: 'undetermined',
    promptResult: 'granted',
    shouldCancel: false,
    getCameraPermission: async () => imagePicker.cameraPermission,
    async requestCameraPermission() {
      imagePicker.cameraPermission = imagePicker.promptResult
      return imagePicker.cameraPermission
    },
    async pickPhoto(source) {
      if (source === 'camera' && imagePicker.cameraPermission !== 'granted') {
        throw new Error(`cameraPermission must be granted, received ${imagePicker.cameraPermission}`)
      }
      if (imagePicker.shouldCancel) return null
      return files.addTemporaryFile(`${source}-${crypto.randomUUID()}.jpg`, strToU8(`pixels from the ${source}`))
    },
  }
  return imagePicker
}
