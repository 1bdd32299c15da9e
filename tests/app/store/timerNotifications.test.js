import { getTimerId } from '../../../domain/timers.js'
import { buildCookingSeed, buildTimedRecipe, editRecipe } from '../../support/cookingFixtures.js'
import { createSeededServices, launchAppStore, restartAppStore } from '../../support/launchAppStore.js'

const recipe = buildTimedRecipe(3)
const [firstStep, secondStep, thirdStep] = recipe.steps
const timerId = getTimerId(recipe.id, secondStep.id)

let appStore
let notifications

const flushPromises = () => jest.advanceTimersByTimeAsync(0)

async function startTimer() {
  appStore.timerStore.startTimer(recipe.id, secondStep.id, 60)
  await flushPromises()
}

async function readScheduledRequests() {
  await appStore.timerStore.flushNotifications()
  return notifications.getScheduledRequests()
}

/** Makes `methodName` of the fake wait, and returns the function that lets it continue. */
function delayMethod(methodName) {
  const originalMethod = notifications[methodName]
  let resolveDelay
  const delay = new Promise(resolve => (resolveDelay = resolve))
  notifications[methodName] = argument => delay.then(() => originalMethod(argument))
  return resolveDelay
}

beforeEach(async () => {
  jest.useFakeTimers()
  appStore = await launchAppStore(createSeededServices(buildCookingSeed(recipe, 1)))
  notifications = appStore.services.notifications
})

afterEach(() => jest.useRealTimers())

test('a running timer has a notification at endsAt that names the dish and step', async () => {
  await startTimer()

  const { notificationId, endsAt } = appStore.timerStore.getTimer(timerId)
  expect(await readScheduledRequests()).toEqual([
    {
      id: notificationId,
      title: 'Time’s up: Roti',
      body: 'Step 2: Fry batch 2.',
      deliverAt: endsAt,
      hasSound: true,
      data: { recipeId: recipe.id, stepId: secondStep.id },
    },
  ])
})

describe.each([
  ['pausing', () => appStore.timerStore.pauseTimer(timerId)],
  ['cancelling the timer', () => appStore.timerStore.cancelTimer(timerId)],
  ['cancelling the session', () => appStore.cookingStore.cancelSession(recipe.id)],
  ['removing the step', () => editRecipe(appStore, recipe, { steps: [firstStep, thirdStep] })],
  ['deleting the recipe', () => appStore.deleteRecipe(recipe.id)],
  ['erasing all data', () => appStore.eraseAllData()],
])('%s', (_, performAction) => {
  test('cancels the notification', async () => {
    await startTimer()

    performAction()

    expect(await readScheduledRequests()).toEqual([])
  })

  test('cancels a notification whose scheduling has not resolved', async () => {
    const continueScheduling = delayMethod('scheduleNotification')
    await startTimer()

    performAction()
    continueScheduling()

    expect(await readScheduledRequests()).toEqual([])
  })
})

test('adding a minute moves the notification', async () => {
  await startTimer()

  appStore.timerStore.addMinute(timerId)

  expect(await readScheduledRequests()).toMatchObject([{ deliverAt: new Date(Date.now() + 120_000).toISOString() }])
})

test('editing the title and the step order rewrites the notification', async () => {
  await startTimer()

  editRecipe(appStore, recipe, { title: 'Naan', steps: [secondStep, firstStep] })

  expect(await readScheduledRequests()).toMatchObject([{ title: 'Time’s up: Naan', body: 'Step 1: Fry batch 2.' }])
})

test('turning the timer sound off silences a scheduled notification', async () => {
  await startTimer()

  appStore.preferencesStore.updatePreferences({ timerSoundEnabled: false })

  expect(await readScheduledRequests()).toMatchObject([{ hasSound: false }])
})

test('launch schedules the missing notification of a running timer', async () => {
  await startTimer()
  await notifications.cancelNotification(appStore.timerStore.getTimer(timerId).notificationId)

  appStore = await restartAppStore(appStore)

  expect(await readScheduledRequests()).toHaveLength(1)
})

test('launch cancels the notification of a timer that was never stored', async () => {
  appStore.services.storage.shouldFailWrites = true
  await startTimer()

  appStore = await restartAppStore(appStore)

  expect(await readScheduledRequests()).toEqual([])
})

describe('after scheduling fails', () => {
  beforeEach(async () => {
    jest.spyOn(notifications, 'scheduleNotification').mockRejectedValueOnce(new Error('Scheduling failed'))
    await startTimer()
  })

  test('canAlertInBackground is false', () => {
    expect(appStore.timerStore.canAlertInBackground).toBe(false)
  })

  test('returning to the foreground schedules again', async () => {
    appStore.services.lifecycle.setForeground(false)
    appStore.services.lifecycle.setForeground(true)

    expect(await readScheduledRequests()).toHaveLength(1)
  })
})

describe('permissions', () => {
  test.each([
    ['undetermined', false, 'notifications'],
    ['denied', true, 'notifications'],
    ['granted', true, 'exactAlarms'],
    ['granted', false, null],
    ['blocked', true, null],
  ])('status %s with isExactAlarmDeniedByDefault %s explains %s', async (status, isDeniedByDefault, expected) => {
    Object.assign(notifications, { permissionStatus: status, isExactAlarmDeniedByDefault: isDeniedByDefault })

    await startTimer()

    expect(appStore.timerStore.permissions.unexplainedPermission).toBe(expected)
  })

  test('requestExactAlarms schedules the running timers again', async () => {
    await startTimer()
    const scheduleNotification = jest.spyOn(notifications, 'scheduleNotification')

    await appStore.timerStore.permissions.requestExactAlarms()
    await flushPromises()

    expect(scheduleNotification).toHaveBeenCalledTimes(1)
  })

  test('an answer that arrives after erasing writes nothing', async () => {
    notifications.permissionStatus = 'undetermined'
    await startTimer()
    const answerDialog = delayMethod('requestPermission')
    appStore.timerStore.permissions.requestNotifications()

    appStore.eraseAllData()
    answerDialog()
    await flushPromises()

    expect([...appStore.services.storage.values.keys()]).toEqual(['formatVersion'])
  })
})
