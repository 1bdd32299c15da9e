import { act, screen } from '@testing-library/react-native'
import { SECOND_MS } from '../../../domain/time.js'
import { renderCookingMode } from '../../support/cookingActions.js'
import {
  buildCookingSeed,
  buildCookingSessionFixture,
  buildTimedRecipe,
  buildTimerFixture,
} from '../../support/cookingFixtures.js'
import { adjustControl } from '../../support/deckActions.js'
import { createSeededServices } from '../../support/launchAppStore.js'
import { advanceTime, pressControl, renderApp } from '../../support/renderApp.js'

const recipe = buildTimedRecipe(6)

/** Returns a seed at the first step, with a timer on the step at `stepIndex`. */
function buildTimerSeed(stepIndex, remainingSec, preferences) {
  const timers = [buildTimerFixture(recipe, stepIndex, remainingSec)]
  return buildCookingSeed(recipe, 0, { timers, preferences: { reduceMotion: true, ...preferences } })
}

/** `notificationFields` are assigned to the fake notifications service before the timer starts. */
async function startFirstTimer(notificationFields) {
  const services = await renderCookingMode(buildCookingSeed(recipe, 0))
  Object.assign(services.notifications, notificationFields)
  await pressControl('Start 1 min timer')
  return services
}

test('a custom timer runs for the chosen seconds', async () => {
  await renderCookingMode(buildCookingSeed(recipe, 0))

  await pressControl('Set a different time')
  adjustControl('Minutes', 0)
  adjustControl('Seconds', 3)
  await pressControl('Start 3 sec')

  expect(screen.getByRole('timer')).toHaveAccessibleName('Timer, 3 seconds left')
})

test('a sixth timer is refused with a message', async () => {
  const timers = [1, 2, 3, 4, 5].map(stepIndex => buildTimerFixture(recipe, stepIndex, 60))
  await renderCookingMode(buildCookingSeed(recipe, 0, { timers }))

  await pressControl('Start 1 min timer')

  expect(screen.getByText('5 timers are already running. Pause or cancel one first.')).toBeOnTheScreen()
})

test('a tick re-renders only the text of the timer', async () => {
  await renderCookingMode(buildTimerSeed(0, 60))
  // An element that renders again gets a new props object.
  const getTextProps = () => screen.getAllByText(/./).map(element => element.props)
  const propsBeforeTick = getTextProps()

  await advanceTime(SECOND_MS)

  const changedProps = getTextProps().filter(props => !propsBeforeTick.includes(props))
  expect(changedProps.map(props => props.children)).toEqual(['0:59', 'of 1 min'])
})

test('the floating timer of a pushed screen opens its step', async () => {
  await renderApp(createSeededServices(buildTimerSeed(2, 60)))
  await pressControl('Settings')

  await pressControl('Open Step 3 of Roti')

  expect(screen.getByText('Fry batch 3.')).toBeOnTheScreen()
})

describe('a finished timer', () => {
  test.each([
    [true, 1],
    [false, 0],
  ])('with timerSoundEnabled %s alerts with a banner, a haptic and %i chimes', async (timerSoundEnabled, playCount) => {
    const { alarmSound, haptics } = await renderApp(createSeededServices(buildTimerSeed(0, 2, { timerSoundEnabled })))

    await advanceTime(2 * SECOND_MS)

    expect(screen.getByText('Time’s up: Roti')).toBeOnTheScreen()
    expect(haptics.playedTypes).toEqual(['warning'])
    expect(alarmSound.playCount).toBe(playCount)
  })

  test('repeats the chime until it is acknowledged', async () => {
    const { alarmSound } = await renderApp(createSeededServices(buildTimerSeed(0, -1)))
    await advanceTime(4 * SECOND_MS)

    await pressControl('Got it')
    await advanceTime(10 * SECOND_MS)

    expect(alarmSound.playCount).toBe(2)
  })

  test('says how long ago it ended while the app was closed, without a chime', async () => {
    const { alarmSound } = await renderApp(createSeededServices(buildTimerSeed(1, -12 * 60)))

    expect(screen.getByText('Step 2 ended 12 min ago')).toBeOnTheScreen()
    expect(alarmSound.playCount).toBe(0)
  })
})

describe('a notification tap', () => {
  const notification = { data: { recipeId: recipe.id, stepId: recipe.steps[3].id } }

  test('opens its step from a cold start', async () => {
    const services = createSeededServices(buildTimerSeed(3, -5))
    services.notifications.tapNotification(notification)

    await renderApp(services)

    expect(screen.getByText('Fry batch 4.')).toBeOnTheScreen()
  })

  describe('for a finished dish', () => {
    async function openRecipeDetail(titlePattern) {
      const recipes = [recipe, buildTimedRecipe(1, { title: 'Naan' })]
      const services = await renderApp(createSeededServices({ recipes }))
      await pressControl('Cookbook', 'tab')
      await pressControl(titlePattern)
      return services
    }

    test('keeps the Recipe Detail of another recipe in the stack', async () => {
      const { notifications } = await openRecipeDetail(/^Naan/)

      await act(async () => notifications.tapNotification(notification))
      await pressControl('Back')

      expect(screen.getByRole('heading', { name: 'Naan' })).toBeOnTheScreen()
    })

    test('returns to its own Recipe Detail instead of pushing a duplicate', async () => {
      const { notifications } = await openRecipeDetail(/^Roti/)
      await pressControl('More actions')
      await pressControl('Edit')

      await act(async () => notifications.tapNotification(notification))
      await pressControl('Back')

      expect(screen.getByRole('button', { name: 'New recipe' })).toBeOnTheScreen()
    })
  })

  test('opens its step from the ingredients of another dish', async () => {
    const otherRecipe = buildTimedRecipe(1, { title: 'Naan' })
    const cookingSessions = [buildCookingSessionFixture(recipe, 0), buildCookingSessionFixture(otherRecipe, null)]
    const { notifications } = await renderApp(createSeededServices({ recipes: [recipe, otherRecipe], cookingSessions }))
    await pressControl('2 dishes on the stove')
    await pressControl('Resume Naan')

    await act(async () => notifications.tapNotification(notification))

    expect(screen.getByText('Fry batch 4.')).toBeOnTheScreen()
  })
})

describe('the first timer', () => {
  test('runs during the explanation of the notification permission', async () => {
    const { notifications } = await startFirstTimer({ permissionStatus: 'undetermined' })
    await advanceTime(9 * SECOND_MS)

    await pressControl('Allow notifications')

    expect(notifications.permissionStatus).toBe('granted')
    expect(screen.getByRole('timer')).toHaveAccessibleName('Timer, 50 seconds left')
  })

  test('links to the system settings when notifications are blocked', async () => {
    const { links } = await startFirstTimer({ permissionStatus: 'blocked' })

    await pressControl('Open system settings')

    expect(screen.getByText('Timers ring only while the app is open.')).toBeOnTheScreen()
    expect(links.openedUrls).toEqual(['app-settings:'])
  })

  test('leads to the exact alarm setting where that is denied by default', async () => {
    const { notifications } = await startFirstTimer({ isExactAlarmDeniedByDefault: true })

    await pressControl('Open alarm settings')

    expect(notifications.exactAlarmSettingsOpenCount).toBe(1)
  })
})
