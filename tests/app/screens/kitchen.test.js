import { act, screen } from '@testing-library/react-native'
import { BackendError } from '../../../app/api/BackendError.js'
import { EMPTY_LIST_REMARKS } from '../../../app/messages/shopping.js'
import { createSeededServices } from '../../support/launchAppStore.js'
import { buildPantryItemFixture } from '../../support/recordFixtures.js'
import { enterText, pressControl, renderApp } from '../../support/renderApp.js'
import { buildShoppingItemFixture } from '../../support/shoppingFixtures.js'
import { readStoredRecords } from '../../support/storageFixtures.js'

async function openTab(tabName, seed) {
  const services = await renderApp(createSeededServices(seed))
  await pressControl(tabName, 'tab')
  return services
}

async function openScanner(tileLabel, cameraState) {
  const services = await openTab('Pantry')
  Object.assign(services.camera, { permission: 'granted', ...cameraState })
  await pressControl(tileLabel)
  return services
}

describe('Shopping List', () => {
  const seed = { shoppingItems: [buildShoppingItemFixture('2 lemons')] }

  test('the empty state has no remark with sass off', async () => {
    await openTab('Shopping', { preferences: { sass: 'off' } })

    expect(screen.getByText('Nothing to buy.')).toBeOnTheScreen()
    expect(screen.queryByText(EMPTY_LIST_REMARKS.mild)).toBeNull()
  })

  test('pressing a row checks it', async () => {
    await openTab('Shopping', seed)

    await pressControl('lemons, 2', 'checkbox')

    expect(screen.getByRole('checkbox')).toBeChecked()
  })

  test('the edit sheet saves every field', async () => {
    const { storage } = await openTab('Shopping', seed)
    await pressControl('Edit lemons')

    await enterText('Name', 'lemonade')
    await enterText('Amount', '1,5')
    await enterText('Unit', 'litres')
    await pressControl('Aisle, Produce')
    await pressControl('Drinks', 'radio')
    await pressControl('Have it', 'switch')
    await pressControl('Save')

    expect(readStoredRecords(storage, 'shoppingItems')).toMatchObject([
      { name: 'lemonade', quantity: 1.5, unit: 'l', category: 'drinks', haveIt: true },
    ])
  })

  test('an invalid amount shows an error instead of saving', async () => {
    const { storage } = await openTab('Shopping', seed)
    await pressControl('Edit lemons')

    await enterText('Amount', '0')
    await pressControl('Save')

    expect(screen.getByText(/^Use an amount above zero/)).toBeOnTheScreen()
    expect(readStoredRecords(storage, 'shoppingItems')).toEqual(seed.shoppingItems)
  })

  test('removing the last item shows the empty state', async () => {
    await openTab('Shopping', seed)
    await pressControl('Edit lemons')

    await pressControl('Remove')

    expect(screen.getByText('Nothing to buy.')).toBeOnTheScreen()
  })
})

describe('Pantry', () => {
  const seed = { pantryItems: [buildPantryItemFixture('eggs')] }

  test('the field reports a duplicate', async () => {
    await openTab('Pantry', seed)

    await enterText('Add to your pantry', 'Egg')
    await pressControl('Add')

    expect(screen.getByPlaceholderText('Already in your pantry')).toBeOnTheScreen()
  })

  test('"Cook from what I have" opens Mood Picker with the pantry in use', async () => {
    await openTab('Pantry', seed)

    await pressControl('Cook from what I have')

    expect(screen.getByRole('switch', { name: 'Use my pantry' })).toBeChecked()
  })
})

describe('Pantry Scan', () => {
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
})
