import Constants from 'expo-constants'
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { SECOND_MS } from '../../domain/time.js'
import { convertPermission } from './convertPermission.js'

const ANDROID_12_API_LEVEL = 31
const ANDROID_14_API_LEVEL = 34
const VIBRATION_PATTERN_MS = [0, 400, 200, 400, 200, 400]

// The sound of a channel cannot change, so the timer sound setting chooses between two channels.
const AUDIBLE_CHANNEL_ID = 'timers'
const SILENT_CHANNEL_ID = 'silent-timers'

const isAndroid = Platform.OS === 'android'

async function createChannels() {
  if (!isAndroid) return
  const options = {
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERN_MS,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
  }
  // A channel without a `sound` key has the system's default sound.
  await Notifications.setNotificationChannelAsync(AUDIBLE_CHANNEL_ID, { ...options, name: 'Timers' })
  await Notifications.setNotificationChannelAsync(SILENT_CHANNEL_ID, { ...options, name: 'Silent timers', sound: null })
}

/** Local notifications. No notification handler is set, so none shows in the foreground, where the app alerts. */
export const notifications = {
  hasExactAlarmSetting: isAndroid && Platform.Version >= ANDROID_12_API_LEVEL,
  isExactAlarmDeniedByDefault: isAndroid && Platform.Version >= ANDROID_14_API_LEVEL,

  /** Before the first request, Android 13 reports 'denied' instead of 'undetermined'. */
  getPermissionStatus: async () => convertPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows its dialog only once a channel exists.
    await createChannels()
    const permission = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
    return convertPermission(permission)
  },

  /** Resolves when the user returns. expo-notifications cannot read what they chose. */
  openExactAlarmSettings: async () =>
    startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${Constants.expoConfig.android.package}`,
    }),

  async getScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync()
    return requests.map(request => request.identifier)
  },

  /** Replaces any scheduled notification with the same `id`. `deliverAt` is an ISO timestamp. */
  async scheduleNotification({ id, title, body, deliverAt, hasSound, data }) {
    await createChannels()
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data,
        sound: hasSound,
        vibrate: VIBRATION_PATTERN_MS,
        priority: Notifications.AndroidNotificationPriority.MAX,
        interruptionLevel: 'timeSensitive',
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        // iOS drops the milliseconds, which would deliver before the timer ends.
        date: Math.ceil(Date.parse(deliverAt) / SECOND_MS) * SECOND_MS,
        channelId: hasSound ? AUDIBLE_CHANNEL_ID : SILENT_CHANNEL_ID,
      },
    })
  },

  cancelNotification: id => Notifications.cancelScheduledNotificationAsync(id),

  dismissDeliveredNotifications: () => Notifications.dismissAllNotificationsAsync(),

  /** Calls `listener(data)` for each tap, including one that launched the app. Returns a function that unsubscribes. */
  watchTaps(listener) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse()
      listener(response.notification.request.content.data)
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
    const launchResponse = Notifications.getLastNotificationResponse()
    if (launchResponse) handleResponse(launchResponse)
    return () => subscription.remove()
  },
}
