import { act, screen } from '@testing-library/react-native'
import { BackendError } from '../../../app/api/BackendError.js'
import { buildCookingSeed, buildTimedRecipe } from '../../support/cookingFixtures.js'
import { createSeededServices } from '../../support/launchAppStore.js'
import { pressControl, renderApp } from '../../support/renderApp.js'

async function openScanner(tileLabel, cameraState, seed) {
  const services = await renderApp(createSeededServices(seed))
  await pressControl('Pantry', 'tab')
  Object.assign(services.camera, { permission: 'granted', ...cameraState })
  await pressControl(tileLabel)
  return services
}

test('a blocked permission links to the system settings', async () => {
  const { links } = await openScanner('Snap a shelf', { permission: 'blocked' })

  await pressControl('Open phone settings')

  expect(links.openedUrls).toEqual(['app-settings:'])
})

test('a permission granted in the system settings opens the camera on return', async () => {
  const { camera, lifecycle } = await openScanner('Snap a shelf', { permission: 'blocked' })

  await act(async () => lifecycle.setForeground(false))
  camera.permission = 'granted'
  await act(async () => lifecycle.setForeground(true))

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled()
})

test('"Try again" restarts a camera that failed to start', async () => {
  const { camera } = await openScanner('Snap a shelf', { isAvailable: false })

  camera.isAvailable = true
  await pressControl('Try again')

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled()
})

test('closing the screen aborts the upload', async () => {
  const { backendClient } = await openScanner('Snap a shelf')
  backendClient.recognizeIngredients = jest.fn(() => new Promise(() => {}))
  await pressControl('Take photo')

  await pressControl('Close')

  expect(backendClient.recognizeIngredients.mock.calls[0][1].signal.aborted).toBe(true)
})

test('the scanner is off while a timer has opened Cooking Mode above it', async () => {
  const recipe = buildTimedRecipe(1)
  const { backendClient, camera, notifications } = await openScanner('Scan a barcode', {}, buildCookingSeed(recipe, 0))
  const getProductName = jest.spyOn(backendClient, 'getProductName')
  await act(async () => notifications.tapNotification({ data: { recipeId: recipe.id, stepId: recipe.steps[0].id } }))

  await act(async () => camera.showBarcode('036000291452'))

  expect(getProductName).not.toHaveBeenCalled()
})

describe('with reviewed entries', () => {
  beforeEach(async () => {
    await openScanner('Snap a shelf')
    await pressControl('Take photo')
  })

  test.each([
    ['Close', 'button'],
    ['Barcode', 'radio'],
  ])('%s asks before discarding them', async (name, role) => {
    await pressControl(name, role)
    await pressControl('Keep editing')

    expect(screen.getByRole('button', { name: /^Add \d+ to pantry/ })).toBeOnTheScreen()
  })

  test('Discard completes a change of mode', async () => {
    await pressControl('Barcode', 'radio')
    await pressControl('Discard')

    expect(screen.getByText('Line up a barcode')).toBeOnTheScreen()
  })

  test('adding them returns to the pantry without a question', async () => {
    await pressControl(/^Add \d+ to pantry/)

    expect(screen.getByRole('button', { name: 'Cook from what I have' })).toBeOnTheScreen()
  })
})

test('a found product credits Open Food Facts with a link', async () => {
  const { camera, links } = await openScanner('Scan a barcode')
  await act(() => camera.showBarcode('036000291452'))

  await pressControl(/Open Food Facts/, 'link')

  expect(links.openedUrls).toEqual(['https://world.openfoodfacts.org'])
})

test.each([
  ['not-found', 'Product not found'],
  ['timeout', 'That took too long'],
  ['server', 'That scan didn’t work'],
])('a lookup that fails with %j shows %j and offers manual entry', async (errorCode, title) => {
  const { backendClient, camera } = await openScanner('Scan a barcode')
  jest.spyOn(backendClient, 'getProductName').mockRejectedValue(new BackendError(errorCode))

  await act(() => camera.showBarcode('036000291452'))

  expect(screen.getByText(title)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Type it in' })).toBeOnTheScreen()
})
