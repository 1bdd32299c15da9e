import * as fc from 'fast-check'
import { MAX_PANTRY_NAME_LENGTH } from '../../domain/limits.js'
import { groupPantryItems, parsePantryEntries, removeDuplicateEntries } from '../../domain/pantryItems.js'

const buildItems = (...names) => names.map(name => ({ id: name, name }))

describe('parsePantryEntries', () => {
  test.each([
    ['eggs, rice,lemons', ['eggs', 'rice', 'lemons']],
    ['  olive   oil ; salt\npepper', ['olive oil', 'salt', 'pepper']],
    ['milk 1,5%,00 flour', ['milk 1,5%', '00 flour']],
    ['6 eggs, 2 cans tomatoes, 5 spice', ['eggs', 'canned tomatoes', '5 spice']],
    [' , ,', []],
  ])('splits %j', (text, expectedNames) => {
    expect(parsePantryEntries(text).map(entry => entry.name)).toEqual(expectedNames)
  })

  test('returns no empty name for any text', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'12 ,.-*()g\u200b', 'can', 'of', 'egg') })

    fc.assert(fc.property(textArbitrary, text => parsePantryEntries(text).every(entry => entry.name !== '')))
  })

  test('truncates a name to MAX_PANTRY_NAME_LENGTH', () => {
    expect(parsePantryEntries('a'.repeat(200))[0].name).toHaveLength(MAX_PANTRY_NAME_LENGTH)
  })
})

describe('removeDuplicateEntries', () => {
  test('ignores case, accents and plurals', () => {
    expect(removeDuplicateEntries(buildItems('Eggs', 'jalapeno'), buildItems('egg', 'jalapeños'))).toEqual([])
  })

  test('keeps the first of two equal entries', () => {
    expect(removeDuplicateEntries(buildItems('Rice', 'rice'))).toEqual(buildItems('Rice'))
  })

  test('keeps different foods, in any script', () => {
    const entries = buildItems('milk', 'oat milk', '豆腐', '味噌', '🍋', '🥚')

    expect(removeDuplicateEntries(entries)).toEqual(entries)
  })
})

test('groupPantryItems puts every category without a section of its own in the cupboard', () => {
  expect(groupPantryItems(buildItems('salt', 'rice', 'lemons'))).toEqual([
    { section: 'produce', items: buildItems('lemons') },
    { section: 'cupboard', items: buildItems('rice', 'salt') },
  ])
})
