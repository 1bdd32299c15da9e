import { act, fireEvent, screen } from '@testing-library/react-native'
import { MINUTE_MS } from '../../../domain/time.js'
import { renderCookingMode, setForeground } from '../../support/cookingActions.js'
import { buildCookingSeed, buildTimerFixture } from '../../support/cookingFixtures.js'
import { buildRecipeFixture } from '../../support/recipeFixtures.js'
import { advanceTime, pressControl } from '../../support/renderApp.js'
import { readStoredRecords } from '../../support/storageFixtures.js'

const recipe = buildRecipeFixture({
  title: 'Roti',
  steps: [{ text: 'Knead the flour.' }, { text: 'Bake at 180 °C.', minutes: 1 }],
})

const renderStep = (stepIndex, seedOverrides) => renderCookingMode(buildCookingSeed(recipe, stepIndex, seedOverrides))

test('checking an ingredient updates the count', async () => {
  await renderStep(null)

  await pressControl('200 g flour', 'checkbox')

  expect(screen.getByText('1 of 2')).toBeOnTheScreen()
})

test('a step shows the amount of a mentioned ingredient at the chosen servings', async () => {
  await renderStep(null)

  await pressControl('More servings')
  await pressControl('On to the steps')

  expect(screen.getByText('300 g flour')).toBeOnTheScreen()
})

test('a swipe opens the next step', async () => {
  await renderStep(0)

  fireEvent(screen.getByTestId('step-pager'), 'pageSelected', { nativeEvent: { position: 1 } })

  expect(screen.getByText('Step 2 of 2')).toBeOnTheScreen()
})

test('a step warns about an allergy', async () => {
  await renderStep(1, { preferences: { allergies: 'gluten' } })

  expect(screen.getByText('This has food that you avoid')).toBeOnTheScreen()
})

test('Read aloud speaks each step in the chosen units', async () => {
  const { speech } = await renderStep(0, { preferences: { measurementSystem: 'us' } })

  await pressControl('Read aloud', 'switch')
  await pressControl('Next step')

  expect(speech.currentText).toBe('Step 2 of 2. Bake at 350 °F.')
})

test('the wake lock is active after a return from the background', async () => {
  const services = await renderStep(0)

  await setForeground(services, false)
  await setForeground(services, true)

  expect(services.keepAwake.isActive).toBe(true)
})

test('minimising releases the wake lock', async () => {
  const { keepAwake } = await renderStep(0)

  await pressControl('Minimise Cooking Mode')

  expect(keepAwake.isActive).toBe(false)
})

test.each([
  ['in the background', services => setForeground(services, false), services => setForeground(services, true)],
  ['on the ingredients tab', () => pressControl('Ingredients', 'tab'), () => pressControl('Steps', 'tab')],
])('time %s does not count toward the sass line', async (_, hideStep, showStep) => {
  const services = await renderStep(1)

  await hideStep(services)
  await advanceTime(3 * MINUTE_MS)
  await showStep(services)

  expect(screen.queryByTestId('sass-line')).toBeNull()
})

test('Stop cooking leaves Cooking Mode without a CookLog', async () => {
  const { storage } = await renderStep(null)

  await pressControl('Stop cooking Roti')
  await pressControl('Stop and clear')

  expect(screen.getByText('How are we feeling?')).toBeOnTheScreen()
  expect(readStoredRecords(storage, 'cookLogs')).toEqual([])
})

test.each([
  ['Keep it and finish', 1],
  ['Stop it and finish', 0],
])('"%s" leaves %i timers', async (choice, expectedCount) => {
  const { storage } = await renderStep(1, { timers: [buildTimerFixture(recipe, 1, 60)] })

  await pressControl('Finish')
  await pressControl(choice)

  expect(readStoredRecords(storage, 'cookLogs')).toHaveLength(1)
  expect(readStoredRecords(storage, 'timers')).toHaveLength(expectedCount)
})

test('Finish asks about a paused timer', async () => {
  const { storage } = await renderStep(1, { timers: [buildTimerFixture(recipe, 1, 60, { state: 'paused' })] })

  await pressControl('Finish')
  await pressControl('Keep it and finish')

  expect(readStoredRecords(storage, 'timers')).toMatchObject([{ state: 'paused' }])
})

test('Finish is disabled for 400 ms after the step changes', async () => {
  await renderStep(0)

  fireEvent.press(screen.getByRole('button', { name: 'Next step' }))
  await advanceTime(399)
  expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled()

  await advanceTime(1)
  expect(screen.getByRole('button', { name: 'Finish' })).toBeEnabled()
})

test('a disc of the step indicator opens its step', async () => {
  await renderStep(0)

  await pressControl('Step 2')

  expect(screen.getByText('Step 2 of 2')).toBeOnTheScreen()
})

describe('Vibe Tunes', () => {
  test('opens a playlist of the chosen mood for a recipe that has none', async () => {
    const { links } = await renderCookingMode(buildCookingSeed({ ...recipe, moodTags: [] }, 0))

    await pressControl('Vibe Tunes')
    await pressControl('Happy', 'radio')
    await pressControl('Playlist 2 for happy', 'link')

    expect(links.openedUrls).toEqual(['https://example.com/playlist/happy-2'])
  })

  test('replaces the offline card with playlists when the connection returns', async () => {
    const { network } = await renderStep(0)
    act(() => network.setOnline(false))
    await pressControl('Vibe Tunes')
    expect(screen.getByText('Music needs internet')).toBeOnTheScreen()

    await act(async () => network.setOnline(true))

    expect(screen.getAllByRole('link')).toHaveLength(3)
  })
})
