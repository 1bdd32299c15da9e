const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins')

const PACKAGE_NAME = 'com.google.android.datatransport.runtime'
const CLASS_NAMES_BY_TAG = {
  service: ['backends.TransportBackendDiscovery', 'scheduling.jobscheduling.JobInfoSchedulerService'],
  receiver: ['scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'],
}

/** Removes the components through which ML Kit, Android's barcode reader, uploads usage metrics. */
module.exports = function withoutMlKitUploads(config) {
  return withAndroidManifest(config, manifestConfig => {
    AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults)
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults)

    for (const [tag, classNames] of Object.entries(CLASS_NAMES_BY_TAG)) {
      const names = classNames.map(className => `${PACKAGE_NAME}.${className}`)
      const otherElements = (application[tag] ?? []).filter(element => !names.includes(element.$['android:name']))
      const removalElements = names.map(name => ({ $: { 'android:name': name, 'tools:node': 'remove' } }))
      application[tag] = [...otherElements, ...removalElements]
    }
    return manifestConfig
  })
}
