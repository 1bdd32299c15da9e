import { screen } from '@testing-library/react-native'
import { EMPTY_LIST_REMARKS } from '../../../app/messages/shopping.js'
import { buildCookingSessionFixture, buildTimedRecipe } from '../../support/cookingFixtures.js'
import { createSeededServices } from '../../support/launchAppStore.js'
import { buildPantryItemFixture } from '../../support/recordFixtures.js'
import { enterText, pressControl, renderApp } from '../../support/renderApp.js'
import { dismissSheet } from '../../support/sheetActions.js'
import { buildShoppingItemFixture } from '../../support/shoppingFixtures.js'
import { readStoredRecords } from '../../support/storageFixtures.js'

async function openTab(tabName, seed) {
  const services = await renderApp(createSeededServices(seed))
  await pressControl(tabName, 'tab')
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

  test('dismissing the edit sheet saves a valid change', async () => {
    const { storage } = await openTab('Shopping', seed)
    await pressControl('Edit lemons')
    await enterText('Amount', '5')

    await dismissSheet('Edit item')

    expect(readStoredRecords(storage, 'shoppingItems')).toMatchObject([{ quantity: 5 }])
  })

  test('dismissing the edit sheet reports an invalid change', async () => {
    await openTab('Shopping', seed)
    await pressControl('Edit lemons')
    await enterText('Amount', '0')

    await dismissSheet('Edit item')

    expect(screen.getByText(/^That change wasn’t saved/)).toBeOnTheScreen()
  })

  test.each([
    ['milk', 'Already on your list'],
    ['1 tbsp milk', 'Added to Dairy & eggs'],
  ])('typing %j when 2 tbsp milk is listed shows %j', async (text, expectedMessage) => {
    await openTab('Shopping', { shoppingItems: [buildShoppingItemFixture('2 tbsp milk')] })

    await enterText('Add an item', text)
    await pressControl('Add')

    expect(screen.getByPlaceholderText(expectedMessage)).toBeOnTheScreen()
  })

  test('Shop on a liked recipe uses the servings of its CookingSession', async () => {
    const ingredients = [{ name: 'flour', quantity: 200, unit: 'g' }]
    const recipe = buildTimedRecipe(1, { status: 'liked', baseServings: 2, ingredients })
    const cookingSessions = [buildCookingSessionFixture(recipe, 0, { servings: 6 })]
    const { storage } = await openTab('Cookbook', { recipes: [recipe], cookingSessions })
    await pressControl(/liked/i)

    await pressControl('Shop for Roti')

    expect(readStoredRecords(storage, 'shoppingItems')).toMatchObject([{ quantity: 600 }])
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
