const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins')

const PERMISSION_NAME = 'android.permission.WRITE_EXTERNAL_STORAGE'
const ANDROID_9_API_LEVEL = '28'

/** Limits the storage permission to Android 9 and earlier, where expo-image-picker needs it to open the camera. */
module.exports = function withLegacyCameraPermission(config) {
  return withAndroidManifest(config, manifestConfig => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults)
    const otherPermissions = manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== PERMISSION_NAME)
    const attributes = {
      'android:name': PERMISSION_NAME,
      'android:maxSdkVersion': ANDROID_9_API_LEVEL,
      'tools:replace': 'android:maxSdkVersion',
    }
    manifest['uses-permission'] = [...otherPermissions, { $: attributes }]
    return manifestConfig
  })
}
