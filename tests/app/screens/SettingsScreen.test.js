import { screen } from '@testing-library/react-native'
import { enterText, pressControl, renderApp } from '../../support/renderApp.js'
import { readStoredRecords } from '../../support/storageFixtures.js'

test.each([
  ['Reduce motion', { reduceMotion: true }],
  ['Timer sound', { timerSoundEnabled: false }],
])('the %s switch stores %j', async (name, expected) => {
  const { storage } = await renderApp()
  await pressControl('Settings')

  await pressControl(name, 'switch')

  expect(readStoredRecords(storage, 'preferences')).toMatchObject([expected])
})

test('the Allergies row shows how the typed text was understood', async () => {
  await renderApp()
  await pressControl('Settings')
  await pressControl('Allergies, None')

  await enterText('Allergies', 'I am lactose intolerant')
  await pressControl('Done')

  expect(screen.getByRole('button', { name: 'Allergies, dairy' })).toBeOnTheScreen()
})

test('Erase all data returns to onboarding after a confirmation', async () => {
  await renderApp()
  await pressControl('Settings')
  await pressControl('Erase all data')

  await pressControl('Erase everything')

  expect(screen.getByRole('button', { name: 'Go on, then' })).toBeOnTheScreen()
})
