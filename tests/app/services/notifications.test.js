import { startActivityAsync } from 'expo-intent-launcher'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { notifications } from '../../../app/services/notifications.js'

jest.mock('expo-constants', () => ({ expoConfig: require('../../../app.json').expo }))

// Neither package loads under the Android preset, because jest-expo has no stub for Android-only native modules.
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}))
jest.mock('expo-notifications', () => ({
  AndroidAudioUsage: { ALARM: 4 },
  AndroidImportance: { HIGH: 6 },
  AndroidNotificationPriority: { MAX: 'max' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}))

const REQUEST = {
  id: 'n1',
  title: 'Time’s up: Roti',
  body: 'Step 2: Fry.',
  deliverAt: '2030-01-01T12:00:00.000Z',
  hasSound: true,
  data: { recipeId: 'r1', stepId: 's2' },
}
const RESPONSE = { notification: { request: { content: { data: REQUEST.data } } } }

async function getScheduleArgument(overrides) {
  await notifications.scheduleNotification({ ...REQUEST, ...overrides })
  return Notifications.scheduleNotificationAsync.mock.lastCall[0]
}

beforeEach(() => jest.clearAllMocks())

describe('scheduleNotification', () => {
  test('passes a time-sensitive notification with a date trigger', async () => {
    expect(await getScheduleArgument()).toMatchObject({
      identifier: 'n1',
      content: { title: REQUEST.title, body: REQUEST.body, data: REQUEST.data, interruptionLevel: 'timeSensitive' },
      trigger: { type: 'date', date: Date.parse(REQUEST.deliverAt) },
    })
  })

  test('rounds deliverAt up to a whole second', async () => {
    const { trigger } = await getScheduleArgument({ deliverAt: '2030-01-01T12:00:00.200Z' })

    expect(trigger.date).toBe(Date.parse('2030-01-01T12:00:01Z'))
  })

  test.each([
    [true, 'timers'],
    [false, 'silent-timers'],
  ])('with hasSound %s uses the channel %s', async (hasSound, channelId) => {
    expect(await getScheduleArgument({ hasSound })).toMatchObject({
      content: { sound: hasSound },
      trigger: { channelId },
    })
  })
})

test('requestPermission first creates two high-importance channels, on Android only', async () => {
  const importance = Notifications.AndroidImportance.HIGH
  const androidChannels = [
    ['timers', { importance }],
    ['silent-timers', { importance, sound: null }],
  ]
  let channelsAtRequest
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelsAtRequest = [...Notifications.setNotificationChannelAsync.mock.calls]
    return { granted: true }
  })

  await notifications.requestPermission()

  expect(channelsAtRequest).toMatchObject(Platform.select({ android: androidChannels, ios: [] }))
})

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'denied'],
  [{ status: 'denied', canAskAgain: false }, 'blocked'],
])('getPermissionStatus converts %j to %s', async (permission, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(permission)

  expect(await notifications.getPermissionStatus()).toBe(expected)
})

test('getScheduledIds returns the identifiers', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([{ identifier: 'n1' }, { identifier: 'n2' }])

  expect(await notifications.getScheduledIds()).toEqual(['n1', 'n2'])
})

test('cancelNotification passes the identifier', async () => {
  await notifications.cancelNotification('n1')

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('n1')
})

test('openExactAlarmSettings opens the page of this package', async () => {
  await notifications.openExactAlarmSettings()

  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
    data: 'package:app.simmerdown',
  })
})

describe('watchTaps', () => {
  test('reports the data of a tapped notification', () => {
    const listener = jest.fn()
    notifications.watchTaps(listener)
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall

    emitResponse(RESPONSE)

    expect(listener.mock.calls).toEqual([[REQUEST.data]])
  })

  test('reports and clears the tap that launched the app', () => {
    const listener = jest.fn()
    Notifications.getLastNotificationResponse.mockReturnValueOnce(RESPONSE)

    notifications.watchTaps(listener)

    expect(listener.mock.calls).toEqual([[REQUEST.data]])
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled()
  })
})
