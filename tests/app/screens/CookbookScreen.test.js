import { screen, within } from '@testing-library/react-native'
import { getTopCardTitle, swipeLeft } from '../../support/deckActions.js'
import { createSeededServices } from '../../support/launchAppStore.js'
import { buildRecipeFixture } from '../../support/recipeFixtures.js'
import { enterText, pressControl, renderApp } from '../../support/renderApp.js'
import { readStoredRecords } from '../../support/storageFixtures.js'

const ROTI = buildRecipeFixture({ title: 'Roti', moodTags: ['calm'] })
const NAAN = buildRecipeFixture({ title: 'Naan', moodTags: ['sad'] })

const queryButton = name => screen.queryByRole('button', { name })

async function openCookbook(seed) {
  const services = await renderApp(createSeededServices({ recipes: [ROTI, NAAN], ...seed }))
  await pressControl('Cookbook', 'tab')
  return services
}

describe('Cookbook', () => {
  test('a tile names the food that conflicts with an allergy', async () => {
    await openCookbook({ recipes: [{ ...ROTI, title: 'Supper' }], preferences: { allergies: 'gluten' } })

    expect(queryButton(/^Supper/)).toHaveAccessibleName('Supper, Contains flour, 20 min')
  })

  test('a tile shows the photo of its recipe', async () => {
    await openCookbook({ recipes: [{ ...ROTI, photoPath: 'photos/roti.jpg' }] })

    expect(within(queryButton(/^Roti/)).getByTestId('photo', { includeHiddenElements: true })).toBeTruthy()
  })

  test('"Show all recipes" clears a search without results', async () => {
    await openCookbook()
    await enterText('Search recipes', 'haggis')
    expect(screen.getByText('No results')).toBeOnTheScreen()

    await pressControl('Show all recipes')

    expect(screen.getByLabelText('Search recipes')).toHaveDisplayValue('')
    expect(queryButton(/^Roti/)).toBeOnTheScreen()
  })

  test('the empty state links to the liked recipes', async () => {
    await openCookbook({ recipes: [{ ...ROTI, status: 'liked' }] })

    await pressControl('Liked recipes')

    expect(queryButton('Open Roti')).toBeOnTheScreen()
  })
})

describe('Pick for me', () => {
  test('is not offered when there is nothing to pick', async () => {
    await openCookbook({ recipes: [] })

    expect(queryButton('Pick for me')).toBeNull()
  })

  test('starts at the mood that the Cookbook is filtered by', async () => {
    await openCookbook()
    await pressControl('Sad', 'checkbox')

    await pressControl('Pick for me')

    expect(getTopCardTitle()).toBe('Naan')
  })

  test('deals again when the mood changes', async () => {
    await openCookbook()
    await pressControl('Pick for me')

    await pressControl('Sad', 'radio')

    expect(getTopCardTitle()).toBe('Naan')
  })

  test('says when a pick lacks the chosen mood', async () => {
    await openCookbook()
    await pressControl('Pick for me')

    await pressControl('Angry', 'radio')

    expect(screen.getByText('Not tagged angry, but worth a look')).toBeOnTheScreen()
  })

  test('cooks in the chosen mood', async () => {
    const { storage } = await openCookbook()
    await pressControl('Pick for me')
    await pressControl('Angry', 'radio')

    await pressControl('Cook this')

    expect(readStoredRecords(storage, 'cookingSessions')).toMatchObject([{ mood: 'angry' }])
  })

  test('ends without teasing when sass is off', async () => {
    await openCookbook({ recipes: [ROTI], preferences: { sass: 'off' } })
    await pressControl('Pick for me')

    await swipeLeft()

    expect(screen.getByText('You can go through them again.')).toBeOnTheScreen()
  })
})
