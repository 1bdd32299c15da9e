import * as fc from 'fast-check'
import { formatItemAmount, formatListSummary } from '../../../app/messages/shopping.js'
import { formatAmount } from '../../../domain/amounts.js'
import { getRecipeAdditions, mergeShoppingItems } from '../../../domain/shoppingList.js'
import { buildRecipeFixture } from '../../support/recipeFixtures.js'

test.each([
  [200 / 3, 'g', '67 g'],
  [1.25, 'kg', '1.25 kg'],
  [375, 'g', '375 g'],
  [4 / 3, 'cup', '1⅓ cups'],
  [null, '', 'to taste'],
])('formatItemAmount formats %p %s from a recipe as %j', (quantity, unit, expectedText) => {
  expect(formatItemAmount({ quantity, unit, sourceRecipeTitles: ['Roti'] }, { locale: 'en-GB' })).toBe(expectedText)
})

test('formatItemAmount is empty for a typed item without an amount', () => {
  expect(formatItemAmount({ quantity: null, unit: '', sourceRecipeTitles: [] })).toBe('')
})

test.each([
  [4, 0, '4 to buy'],
  [4, 1, '4 to buy · 1 in the basket'],
  [0, 5, 'All done · 5 in the basket'],
])('formatListSummary formats %i to buy and %i checked', (toBuyCount, checkedCount, expectedText) => {
  expect(formatListSummary({ toBuyCount, checkedCount })).toBe(expectedText)
})

describe('the amount of an item from a recipe', () => {
  function formatListAmount({ quantity, unit, baseServings, servings }, amountOptions) {
    const recipe = buildRecipeFixture({ baseServings, ingredients: [{ name: 'flour', quantity, unit }] })
    const [item] = mergeShoppingItems([], getRecipeAdditions(recipe, servings), { createId: () => 'item' })
    return formatItemAmount(item, amountOptions)
  }

  test.each([
    [350, 1, '180 g'],
    [125, 2, '125 g'],
  ])('%i g for 2 servings reads at %i servings as %j', (quantity, servings, expectedText) => {
    expect(formatListAmount({ quantity, unit: 'g', baseServings: 2, servings })).toBe(expectedText)
  })

  test('equals the amount in Recipe Detail', () => {
    const servingsArbitrary = fc.integer({ min: 1, max: 12 })
    const amountArbitrary = fc.record({
      quantity: fc.oneof(fc.integer({ min: 1, max: 1000 }), fc.constantFrom(0.25, 0.33, 0.5, 0.67, 1.125, 1.5)),
      unit: fc.constantFrom('', 'g', 'kg', 'ml', 'oz', 'cup', 'tbsp'),
      baseServings: servingsArbitrary,
      servings: servingsArbitrary,
    })
    const property = fc.property(
      amountArbitrary,
      fc.constantFrom(null, 'metric', 'us'),
      (amount, measurementSystem) => {
        const expectedText = formatAmount(amount, {
          scaleFactor: amount.servings / amount.baseServings,
          measurementSystem,
        })
        expect(formatListAmount(amount, { measurementSystem })).toBe(expectedText)
      },
    )

    fc.assert(property, { seed: 1, numRuns: 2000 })
  })
})
