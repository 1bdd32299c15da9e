import * as fc from 'fast-check'
import { formatAmount, formatIngredientLine } from '../../domain/amounts.js'
import { parseIngredientLine } from '../../domain/ingredientParser.js'
import { UNIT_NAMES } from '../../domain/units.js'

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 3000 }

describe('formatAmount', () => {
  test.each([
    [125, 'g', '125 g'],
    [1.25, 'kg', '1.25 kg'],
    [0.75, 'cup', '¾ cup'],
    [0.33, 'cup', '⅓ cup'],
    [1.5, 'cup', '1½ cups'],
    [1, 'clove', '1 clove'],
    [3, 'clove', '3 cloves'],
    [4, 'slice', '4 slices'],
    [2, 'Tablespoons', '2 tbsp'],
    [2, 'ladles', '2 ladles'],
    [0.5, '', '½'],
    [400 / 3, 'g', '133 g'],
    [0.1 + 0.2, 'l', '0.3 l'],
    [null, '', 'to taste'],
    [null, 'g', 'to taste'],
    [null, 'pinch', 'pinch'],
  ])('formats an unscaled %p %j as %j', (quantity, unit, expected) => {
    expect(formatAmount({ quantity, unit }, { locale: 'en-US' })).toBe(expected)
  })

  test.each([
    [200, 'g', 5 / 2, '500 g'],
    [125, 'g', 3 / 2, '190 g'],
    [1, 'l', 1 / 3, '0.33 l'],
    [7, 'oz', 5 / 4, '8.8 oz'],
    [1 / 3, 'cup', 2, '⅔ cup'],
    [0.33, 'cup', 3, '1 cup'],
    [0.75, 'tsp', 3 / 2, '1⅛ tsp'],
    [1, 'tsp', 5 / 6, '0.83 tsp'],
    [3, '', 1 / 2, '1½'],
    [null, '', 2, 'to taste'],
  ])('scales %p %j by %p to %j', (quantity, unit, scaleFactor, expected) => {
    expect(formatAmount({ quantity, unit }, { scaleFactor, locale: 'en-US' })).toBe(expected)
  })

  test('scales both bounds of a range', () => {
    expect(formatAmount(parseIngredientLine('3-4 shallots'), { scaleFactor: 2, locale: 'en-US' })).toBe('6–8')
  })

  test('shows one number when both bounds round to it', () => {
    const amount = { quantity: 450, maxQuantity: 460, unit: 'g' }

    expect(formatAmount(amount, { locale: 'en-US', measurementSystem: 'us' })).toBe('1 lb')
  })

  test.each([
    ['en-US', '1,250.5 g'],
    ['de-DE', '1.250,5 g'],
  ])('uses the number format of %s', (locale, expected) => {
    expect(formatAmount({ quantity: 1250.5, unit: 'g' }, { locale })).toBe(expected)
  })

  test.each([
    [450, 'g', 'us', '1 lb'],
    [1, 'kg', 'us', '2¼ lb'],
    [200, 'g', 'us', '7 oz'],
    [100, 'g', 'us', '3½ oz'],
    [2, 'g', 'us', '2 g'],
    [250, 'ml', 'us', '1 cup'],
    [80, 'ml', 'us', '⅓ cup'],
    [2, 'dl', 'us', '7 fl oz'],
    [30, 'ml', 'us', '2 tbsp'],
    [5, 'ml', 'us', '1 tsp'],
    [1, 'lb', 'metric', '450 g'],
    [8, 'oz', 'metric', '225 g'],
    [3, 'lb', 'metric', '1.35 kg'],
    [1, 'cup', 'metric', '240 ml'],
    [2, 'quart', 'metric', '1.9 l'],
    [2, 'tbsp', 'metric', '2 tbsp'],
    [123, 'g', 'metric', '123 g'],
    [2, 'clove', 'us', '2 cloves'],
  ])('shows %p %s in the %s system as %j', (quantity, unit, measurementSystem, expected) => {
    expect(formatAmount({ quantity, unit }, { locale: 'en-US', measurementSystem })).toBe(expected)
  })

  test('converts the scaled quantity', () => {
    const options = { scaleFactor: 2, locale: 'en-US', measurementSystem: 'us' }

    expect(formatAmount({ quantity: 225, unit: 'g' }, options)).toBe('1 lb')
  })
})

describe('formatIngredientLine', () => {
  test.each([
    ['minced beef', 340, 'g', 'chilled', '340 g minced beef, chilled'],
    ['garlic', 3, 'clove', '', '3 cloves garlic'],
    ['large eggs', 2, '', '', '2 large eggs'],
    ['salt', null, '', '', 'salt, to taste'],
    ['salt', null, '', 'to taste', 'salt, to taste'],
    ['salt', null, 'pinch', '', 'pinch of salt'],
    ['oil', null, '', 'for frying', 'oil, for frying'],
    ['grated cheese', 50, 'g', '', '50 g of grated cheese'],
    ['garlic cloves', 2, '', '', '2 × garlic cloves'],
    ['salt, flaky', 1, 'tsp', '', 'salt, flaky: 1 tsp'],
  ])('formats %j, %p %j, note %j as %j', (name, quantity, unit, note, expected) => {
    expect(formatIngredientLine({ name, quantity, unit, note }, { locale: 'en-US' })).toBe(expected)
  })

  test.each([
    [1000, '1000 g yeast'],
    [1.25, '1,25 g yeast'],
    [1.125, '1,1250 g yeast'],
  ])('writes %p in German so that no separator reads as thousands', (quantity, expected) => {
    expect(formatIngredientLine({ name: 'yeast', quantity, unit: 'g' }, { locale: 'de-DE' })).toBe(expected)
  })

  test('returns a line that parses to the same ingredient in any locale', () => {
    const names = fc.constantFrom(
      ...['flour', 'Crème fraîche', 'minced beef', 'chopped tomatoes', 'freshly ground black pepper', '豆腐'],
      ...['garlic cloves', 'cloves', 'bay leaves', 'gram flour', 'rib eye steak', 'cup mushrooms', 'large eggs'],
      ...['5 spice powder', '00 flour', '2% milk', 'half and half', 'flour type 55', '8-inch tortillas'],
      ...['salt, flaky', 'coriander (cilantro)', 'oil for frying', 'butter or ghee', 'juice of 1 lemon'],
    )
    const notes = fc.constantFrom('', 'chilled', 'peeled, then diced', '14 oz', 'about 2', '(optional)', 'tip: use 2')
    const quantities = fc.oneof(
      fc.integer({ min: 1, max: 20_000 }),
      fc.integer({ min: 1, max: 2000 }).map(numerator => numerator / 125),
      fc.integer({ min: 1, max: 80 }).map(numerator => numerator / 8),
    )
    const units = fc.oneof(fc.constantFrom('', 'g', 'kg', 'ladles'), fc.constantFrom(...UNIT_NAMES))
    const amounts = fc.oneof(
      fc.record({ quantity: quantities, maxQuantity: fc.constant(null), unit: units }),
      fc.tuple(quantities, units).map(([quantity, unit]) => ({ quantity, maxQuantity: quantity * 2, unit })),
      fc.constantFrom('', 'pinch', 'bunch').map(unit => ({ quantity: null, maxQuantity: null, unit })),
    )
    const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'sv-SE', 'hi-IN', 'ar-EG', 'fa-IR', 'ja-JP')

    fc.assert(
      fc.property(names, amounts, notes, locales, (name, amount, note, locale) => {
        const ingredient = { name, ...amount, note }
        expect(parseIngredientLine(formatIngredientLine(ingredient, { locale }))).toEqual(ingredient)
      }),
      PROPERTY_OPTIONS,
    )
  })
})
