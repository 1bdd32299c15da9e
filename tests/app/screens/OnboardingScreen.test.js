import { screen } from '@testing-library/react-native'
import { createFakeServices } from '../../../dev/fakes/createFakeServices.js'
import { enterText, pressControl, renderApp } from '../../support/renderApp.js'
import { readStoredRecords } from '../../support/storageFixtures.js'

async function openRestrictionsPanel() {
  const services = await renderApp(createFakeServices())
  await pressControl('Go on, then')
  return services
}

test('the first panel says what a request sends to the AI model', async () => {
  await renderApp(createFakeServices())

  expect(screen.getByText(/sends an AI model your mood, note/)).toBeOnTheScreen()
})

test('finishing stores the answers of all panels', async () => {
  const { storage } = await openRestrictionsPanel()

  await pressControl('Vegan', 'checkbox')
  await pressControl('Next')
  await pressControl('Pro', 'radio')
  await pressControl('Spicy', 'radio')
  await pressControl('Let’s eat')

  expect(readStoredRecords(storage, 'preferences')).toMatchObject([
    { diets: ['vegan'], skill: 'pro', sass: 'spicy', onboarded: true },
  ])
})

test('Skip keeps what was already answered', async () => {
  const { storage } = await openRestrictionsPanel()

  await enterText('Allergies', 'kiwi')
  await pressControl('Skip')

  expect(readStoredRecords(storage, 'preferences')).toMatchObject([{ allergies: 'kiwi', onboarded: true }])
})

test.each([
  ['shellfish and kiwi', /^Leaving out shellfish \(.+ and more\) and kiwi\. Still check the labels\.$/],
  ['zorblax', /I don’t know “zorblax”, so I can only match it as typed/],
  ['none', /I see no food in that/],
])('the allergy text %j is explained as %s', async (text, expected) => {
  await openRestrictionsPanel()

  await enterText('Allergies', text)

  expect(screen.getByText(expected)).toBeOnTheScreen()
})
