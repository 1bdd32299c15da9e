import { render, screen } from '@testing-library/react-native'
import { App } from '../../../App.js'
import { createSeededServices } from '../../support/launchAppStore.js'
import { buildRecipeFixture } from '../../support/recipeFixtures.js'
import { advanceTime, pressControl, renderApp } from '../../support/renderApp.js'
import { readStoredRecords } from '../../support/storageFixtures.js'

describe('storage notices', () => {
  test('a failed write is shown, and Retry stores the change', async () => {
    const { storage } = await renderApp()
    await pressControl('Settings')
    storage.shouldFailWrites = true
    await pressControl('Spicy', 'radio')
    expect(screen.getByText('Your latest changes are not saved')).toBeOnTheScreen()

    storage.shouldFailWrites = false
    await pressControl('Retry')

    expect(readStoredRecords(storage, 'preferences')).toMatchObject([{ sass: 'spicy' }])
  })

  test.each([
    ['recipe:broken', '{', '1 saved item could not be read'],
    ['formatVersion', '2', 'Update Simmer Down'],
  ])('key %s with value %j shows %j', async (key, value, expectedText) => {
    const services = createSeededServices()
    services.storage.values.set(key, value)

    await renderApp(services)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })
})

test('a remount on the same services reuses the loaded store', async () => {
  const services = createSeededServices()
  const getAllKeys = jest.spyOn(services.storage, 'getAllKeys')
  render(<App key='first' services={services} />)
  await advanceTime(0)

  screen.rerender(<App key='second' services={services} />)
  await advanceTime(0)

  expect(getAllKeys).toHaveBeenCalledTimes(1)
})

test('a render error shows a recovery screen, after which the data is intact', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {})
  const recipes = [buildRecipeFixture({ title: 'Roti', photoPath: 'photos/roti.jpg' })]
  const { files } = await renderApp(createSeededServices({ recipes }))
  const getDocumentUri = jest.spyOn(files, 'getDocumentUri').mockImplementation(() => {
    throw new Error('Injected render error')
  })
  await pressControl('Cookbook', 'tab')
  getDocumentUri.mockRestore()
  consoleError.mockRestore()

  await pressControl('Back to the kitchen')
  await pressControl('Cookbook', 'tab')

  expect(screen.getByRole('button', { name: /^Roti/ })).toBeOnTheScreen()
})
