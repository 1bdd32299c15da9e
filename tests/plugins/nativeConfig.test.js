import { execFileSync } from 'node:child_process'

const EXPO_CLI_PATH = require.resolve('expo/bin/cli')

let android
let ios

beforeAll(() => {
  const output = execFileSync(process.execPath, [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  })
  const { modResults } = JSON.parse(output)._internal
  android = modResults.android
  ios = modResults.ios
})

const isRemoved = element => element.$['tools:node'] === 'remove'
const getShortName = element => element.$['android:name'].split('.').at(-1)

test('Android 10 and later request only the permissions that the app uses', () => {
  const permissions = android.manifest.manifest['uses-permission'].filter(
    element => !isRemoved(element) && element.$['android:maxSdkVersion'] !== '28',
  )

  expect(permissions.map(getShortName).sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ])
})

test('Android cloud backup is off', () => {
  expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false')
})

test('the AsyncStorage size limit is raised', () => {
  expect(android.gradleProperties).toContainEqual({ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' })
})

test('the upload components of ML Kit are removed', () => {
  const { service, receiver } = android.manifest.manifest.application[0]

  expect([...service, ...receiver].filter(isRemoved).map(getShortName)).toEqual([
    'TransportBackendDiscovery',
    'JobInfoSchedulerService',
    'AlarmManagerSchedulerBroadcastReceiver',
  ])
})

test('iOS declares only the camera and the photo library', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter(key => key.endsWith('UsageDescription'))

  expect(usageKeys.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'])
})

test('iOS may deliver time-sensitive notifications', () => {
  expect(ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true)
})
