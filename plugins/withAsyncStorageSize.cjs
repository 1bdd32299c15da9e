const { AndroidConfig, withGradleProperties } = require('expo/config-plugins')

const DATABASE_SIZE_MB = 200

/** Raises AsyncStorage's total size on Android from 6 MB, which holds about 2,000 recipes. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, gradleConfig => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    )
    return gradleConfig
  })
}
