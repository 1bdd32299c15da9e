import { screen } from '@testing-library/react-native'
import { MINUTE_MS, SECOND_MS } from '../../domain/time.js'
import { renderCookingMode, setForeground } from '../support/cookingActions.js'
import { buildCookingSeed, buildTimedRecipe } from '../support/cookingFixtures.js'
import { advanceTime, pressControl } from '../support/renderApp.js'

const recipe = buildTimedRecipe(2)

test('8. timer notification: a 1-minute timer notifies after about 60 s in the background', async () => {
  const services = await renderCookingMode(buildCookingSeed(recipe, 0))

  await pressControl('Start 1 min timer')
  await setForeground(services, false)

  await advanceTime(59 * SECOND_MS)
  expect(services.notifications.getDeliveredRequests()).toEqual([])
  await advanceTime(SECOND_MS)
  expect(services.notifications.getDeliveredRequests()).toMatchObject([{ title: 'Time’s up: Roti' }])
})

test.each([
  ['off', 0],
  ['mild', 1],
])('12. sass %s: 3 minutes on a 1-minute step shows %i sass lines', async (sass, expectedCount) => {
  await renderCookingMode(buildCookingSeed(recipe, 0, { preferences: { sass, reduceMotion: true } }))

  await advanceTime(3 * MINUTE_MS)

  expect(screen.queryAllByTestId('sass-line')).toHaveLength(expectedCount)
})
