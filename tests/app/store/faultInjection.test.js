import * as fc from 'fast-check'
import { COLLECTION_FORMATS } from '../../../app/store/persistence/format.js'
import { createFakeStorage } from '../../../dev/fakes/createFakeStorage.js'
import { MAX_RUNNING_TIMER_COUNT } from '../../../domain/limits.js'
import { buildCookingSessionFixture } from '../../support/cookingFixtures.js'
import { createSeededServices, launchAppStore } from '../../support/launchAppStore.js'
import { buildSampleRecipe } from '../../support/recipeFixtures.js'
import { readStoredRecords } from '../../support/storageFixtures.js'
import { USER_ACTIONS } from '../../support/userActions.js'

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 20 }
const ACTION_INTERVAL_MS = 5000

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(USER_ACTIONS)),
  choice: fc.nat({ max: 200 }),
  failingMethodName: fc.constantFrom(null, null, null, null, 'multiSet', 'multiRemove'),
  shouldRestart: fc.constantFrom(false, false, false, false, true),
})
const stepsArbitrary = fc.array(stepArbitrary, { minLength: 30, maxLength: 70 })

beforeEach(() => {
  jest.useFakeTimers()
})

afterEach(() => {
  jest.useRealTimers()
})

function launchWithTwoDishes() {
  const recipes = ['Double Smash Burgers', 'Blanket Pasta Bake'].map(title => buildSampleRecipe(title))
  const cookingSessions = recipes.map(recipe => buildCookingSessionFixture(recipe, 1))
  return launchAppStore(createSeededServices({ recipes, cookingSessions }))
}

/** Kills the app without waiting for a retry: only storage, files and notifications carry over. */
async function relaunchApp({ services }) {
  const appStore = await launchAppStore({ ...services, storage: createFakeStorage(services.storage.values) })
  await appStore.timerStore.flushNotifications()
  return appStore
}

async function performStep(appStore, { actionName, choice, failingMethodName }) {
  const failingMethod =
    failingMethodName &&
    jest.spyOn(appStore.services.storage, failingMethodName).mockRejectedValue(new Error('Storage is full'))
  await USER_ACTIONS[actionName](appStore, choice)
  await jest.advanceTimersByTimeAsync(ACTION_INTERVAL_MS)
  failingMethod?.mockRestore()
}

/** Runs random steps, and calls `checkAfterAction` and `checkAfterLaunch` with the current `AppStore`. */
async function assertInvariant({ checkAfterAction, checkAfterLaunch }) {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    let appStore = await launchWithTwoDishes()
    for (const step of steps) {
      await performStep(appStore, step)
      checkAfterAction?.(appStore)
      if (step.shouldRestart) {
        appStore = await relaunchApp(appStore)
        checkAfterLaunch?.(appStore)
      }
    }
  })
  await fc.assert(property, PROPERTY_OPTIONS)
}

const indexById = records => Object.fromEntries(records.map(record => [record.id, record]))

/** Returns `[description, exists]` for each reference that a screen follows. */
function listReferences({ database, services }) {
  const { recipes, moodSessions, cookingSessions, timers, cookLogs, shoppingItems } = database
  const hasRecipe = recipeId => recipeId === null || Boolean(recipes.getRecord(recipeId))
  const hasPart = (recipeId, listName, partId) =>
    partId === null || recipes.getRecord(recipeId)?.[listName].some(({ id }) => id === partId)
  const stepRecords = [...cookingSessions.records, ...timers.records]

  return [
    ...moodSessions.records.map(({ recipeIds }) => ['deck card', recipeIds.every(hasRecipe)]),
    ...[...stepRecords, ...cookLogs.records, ...shoppingItems.records].map(({ recipeId }) => [
      'recipeId',
      hasRecipe(recipeId),
    ]),
    ...stepRecords.map(({ recipeId, stepId }) => ['stepId', hasPart(recipeId, 'steps', stepId)]),
    ...cookingSessions.records.map(({ recipeId, checkedIngredientIds }) => [
      'checked ingredient',
      checkedIngredientIds.every(id => hasPart(recipeId, 'ingredients', id)),
    ]),
    ...[...recipes.records, ...cookLogs.records].map(({ photoPath }) => [
      'photoPath',
      photoPath === null || services.files.hasDocument(photoPath),
    ]),
  ]
}

test('whenever no write failure is shown, storage holds exactly what the screens show', async () => {
  function checkAfterAction({ database, services }) {
    if (database.writeQueue.hasFailed) return
    for (const name of Object.keys(COLLECTION_FORMATS)) {
      expect(indexById(readStoredRecords(services.storage, name))).toEqual(indexById(database[name].records))
    }
  }

  await assertInvariant({ checkAfterAction })
})

test('every launch loads all records', async () => {
  await assertInvariant({
    checkAfterLaunch: ({ loadStatus, invalidRecordCount }) =>
      expect([loadStatus, invalidRecordCount]).toEqual(['ready', 0]),
  })
})

test('no reference dangles', async () => {
  const checkReferences = appStore => expect(listReferences(appStore).filter(([, exists]) => !exists)).toEqual([])

  await assertInvariant({ checkAfterAction: checkReferences, checkAfterLaunch: checkReferences })
})

test('at most 5 timers run', async () => {
  const checkTimerCount = ({ timerStore }) =>
    expect(timerStore.runningTimers.length).toBeLessThanOrEqual(MAX_RUNNING_TIMER_COUNT)

  await assertInvariant({ checkAfterAction: checkTimerCount, checkAfterLaunch: checkTimerCount })
})

test('the scheduled notifications match the running timers after each launch', async () => {
  function checkAfterLaunch({ services, timerStore }) {
    const scheduled = services.notifications.getScheduledRequests().map(({ id, deliverAt }) => [id, deliverAt])
    const expected = timerStore.runningTimers.map(({ notificationId, endsAt }) => [notificationId, endsAt])
    expect(new Map(scheduled)).toEqual(new Map(expected))
  }

  await assertInvariant({ checkAfterLaunch })
})
