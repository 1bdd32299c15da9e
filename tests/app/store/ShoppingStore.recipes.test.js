import { createSeededServices, launchAppStore } from '../../support/launchAppStore.js'
import { buildRecipeFixture } from '../../support/recipeFixtures.js'
import { buildShoppingItemFixture } from '../../support/shoppingFixtures.js'

const TACOS = buildRecipeFixture({ title: 'Tacos', baseServings: 2, ingredients: [{ name: 'limes', quantity: 2 }] })
const LIME = buildShoppingItemFixture('1 lime')

const launchWithItems = (...shoppingItems) => launchAppStore(createSeededServices({ recipes: [TACOS], shoppingItems }))

beforeEach(() => {
  jest.useFakeTimers()
})

describe('addRecipe', () => {
  test('scales to the given servings', async () => {
    const { shoppingStore } = await launchWithItems()

    shoppingStore.addRecipe(TACOS, 5)

    expect(shoppingStore.items).toMatchObject([{ name: 'limes', quantity: 5, recipeId: TACOS.id }])
  })

  test('merges into an unchecked row', async () => {
    const { shoppingStore } = await launchWithItems(LIME)

    shoppingStore.addRecipe(TACOS, 2)

    expect(shoppingStore.items).toMatchObject([{ id: LIME.id, name: 'limes', quantity: 3 }])
  })

  test.each([
    { delayMs: 300, expectedQuantity: 2 },
    { delayMs: 2000, expectedQuantity: 4 },
  ])('gives $expectedQuantity limes when called again after $delayMs ms', async ({ delayMs, expectedQuantity }) => {
    const { shoppingStore } = await launchWithItems()
    shoppingStore.addRecipe(TACOS, 2)

    jest.advanceTimersByTime(delayMs)
    shoppingStore.addRecipe(TACOS, 2)

    expect(shoppingStore.items).toMatchObject([{ quantity: expectedQuantity }])
  })
})

describe('undo of addRecipe', () => {
  test('deletes a created row', async () => {
    const { shoppingStore, snackbarStore } = await launchWithItems()
    shoppingStore.addRecipe(TACOS, 2)

    snackbarStore.message.action.onPress()

    expect(shoppingStore.items).toEqual([])
  })

  test('restores a merged row', async () => {
    const { shoppingStore, snackbarStore } = await launchWithItems(LIME)
    shoppingStore.addRecipe(TACOS, 2)

    snackbarStore.message.action.onPress()

    expect(shoppingStore.items).toEqual([{ ...LIME, updatedAt: expect.any(String) }])
  })

  test('keeps a row that was edited since', async () => {
    const { shoppingStore, snackbarStore } = await launchWithItems(LIME)
    shoppingStore.addRecipe(TACOS, 2)
    shoppingStore.updateItem(LIME.id, { quantity: 10 })

    snackbarStore.message.action.onPress()

    expect(shoppingStore.items).toMatchObject([{ quantity: 10 }])
  })

  test('lets the recipe be added again at once', async () => {
    const { shoppingStore, snackbarStore } = await launchWithItems()
    shoppingStore.addRecipe(TACOS, 2)
    snackbarStore.message.action.onPress()

    shoppingStore.addRecipe(TACOS, 2)

    expect(shoppingStore.items).toHaveLength(1)
  })
})

describe('deleting a recipe', () => {
  const item = { ...LIME, recipeId: TACOS.id, sourceRecipeTitles: ['Tacos'], updatedAt: '2026-01-01T00:00:00.000Z' }

  test('changes only the recipeId of its items', async () => {
    const appStore = await launchWithItems(item)

    appStore.deleteRecipe(TACOS.id)

    expect(appStore.shoppingStore.items).toEqual([{ ...item, recipeId: null }])
  })

  test('leaves no dangling recipeId in an item that undo restores later', async () => {
    const appStore = await launchWithItems(item)
    appStore.shoppingStore.removeItem(item.id)
    appStore.deleteRecipe(TACOS.id)

    appStore.snackbarStore.message.action.onPress()

    expect(appStore.shoppingStore.items).toMatchObject([{ recipeId: null }])
  })
})
