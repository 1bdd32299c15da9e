import { getRemainingSec, getTimerId } from '../../../domain/timers.js'
import { buildCookingSeed, buildTimedRecipe, buildTimerFixture } from '../../support/cookingFixtures.js'
import { createSeededServices, launchAppStore, restartAppStore } from '../../support/launchAppStore.js'

const recipe = buildTimedRecipe(7)
const timerIds = recipe.steps.map(step => getTimerId(recipe.id, step.id))
const [timerId] = timerIds

let appStore
let timerStore

function startTimers(...stepIndexes) {
  stepIndexes.forEach(index => timerStore.startTimer(recipe.id, recipe.steps[index].id, 60))
}

const readRemainingSec = () => getRemainingSec(timerStore.getTimer(timerId), Date.now())

beforeEach(async () => {
  jest.useFakeTimers()
  appStore = await launchAppStore(createSeededServices(buildCookingSeed(recipe, 0)))
  timerStore = appStore.timerStore
})

afterEach(() => jest.useRealTimers())

test('startTimer sets endsAt synchronously', () => {
  startTimers(0)

  expect(Date.parse(timerStore.getTimer(timerId).endsAt)).toBe(Date.now() + 60_000)
})

test('startTimer keeps the running timer of the same step', () => {
  startTimers(0)
  jest.advanceTimersByTime(10_000)

  startTimers(0)

  expect(readRemainingSec()).toBe(50)
})

test('resumeTimer continues from the remaining time at the pause', () => {
  startTimers(0)
  jest.advanceTimersByTime(20_000)
  timerStore.pauseTimer(timerId)
  jest.advanceTimersByTime(300_000)

  timerStore.resumeTimer(timerId)
  jest.advanceTimersByTime(5000)

  expect(readRemainingSec()).toBe(35)
})

test('pauseTimer completes a timer that has already elapsed', () => {
  startTimers(0)
  jest.advanceTimersByTime(60_000)

  timerStore.pauseTimer(timerId)

  expect(timerStore.getTimer(timerId).state).toBe('done')
})

describe('addMinute', () => {
  beforeEach(() => {
    startTimers(0)
    jest.advanceTimersByTime(20_000)
  })

  test('extends a running timer', () => {
    timerStore.addMinute(timerId)

    expect(readRemainingSec()).toBe(100)
  })

  test('extends a paused timer without resuming it', () => {
    timerStore.pauseTimer(timerId)

    timerStore.addMinute(timerId)

    expect(timerStore.getTimer(timerId)).toMatchObject({ state: 'paused', remainingSec: 100 })
  })

  test('runs an elapsed timer for one minute from now', () => {
    jest.advanceTimersByTime(600_000)

    timerStore.addMinute(timerId)

    expect(readRemainingSec()).toBe(60)
  })
})

describe('with five running timers', () => {
  beforeEach(() => startTimers(0, 1, 2, 3, 4))

  test('startTimer refuses a sixth', () => {
    startTimers(5)

    expect(timerStore.runningTimers).toHaveLength(5)
    expect(timerStore.refusedTimerId).toBe(timerIds[5])
  })

  test('resumeTimer refuses a sixth', () => {
    timerStore.pauseTimer(timerId)
    startTimers(5)

    timerStore.resumeTimer(timerId)

    expect(timerStore.getTimer(timerId).state).toBe('paused')
    expect(timerStore.refusedTimerId).toBe(timerId)
  })

  test('addMinute refuses to run an elapsed timer as a sixth', () => {
    jest.advanceTimersByTime(60_000)
    startTimers(2, 3, 4, 5, 6)

    timerStore.addMinute(timerId)

    expect(timerStore.getTimer(timerId).state).toBe('done')
  })

  test('cancelTimer clears the refusal', () => {
    startTimers(5)

    timerStore.cancelTimer(timerId)

    expect(timerStore.refusedTimerId).toBeNull()
  })
})

test('launch pauses the stored running timers beyond five', async () => {
  const timers = recipe.steps.map(step => buildTimerFixture(recipe, step.index, 60))

  const launchedStore = await launchAppStore(createSeededServices({ recipes: [recipe], timers }))

  expect(launchedStore.timerStore.runningTimers).toHaveLength(5)
})

test('launch alerts for a timer that ended while the app was closed', async () => {
  startTimers(0)
  jest.advanceTimersByTime(90_000)

  const restartedStore = await restartAppStore(appStore)

  expect(restartedStore.timerStore.alertingTimers).toMatchObject([{ id: timerId }])
})

test('acknowledgeTimer ends the alert and leaves the timer on its step', () => {
  startTimers(0)
  jest.advanceTimersByTime(60_000)

  timerStore.acknowledgeTimer(timerId)

  expect(timerStore.alertingTimers).toEqual([])
  expect(timerStore.getTimer(timerId).state).toBe('done')
})

test('acknowledgeTimer deletes the timer of a finished dish', () => {
  startTimers(0)
  appStore.cookingStore.finishSession(recipe.id, { shouldKeepTimers: true })
  jest.advanceTimersByTime(60_000)

  timerStore.acknowledgeTimer(timerId)

  expect(timerStore.getTimer(timerId)).toBeUndefined()
})

test('a timer that elapses in the background is done on return to the foreground', () => {
  const { lifecycle } = appStore.services
  startTimers(0)
  lifecycle.setForeground(false)
  jest.setSystemTime(Date.now() + 61_000)

  lifecycle.setForeground(true)

  expect(timerStore.getTimer(timerId).state).toBe('done')
})
