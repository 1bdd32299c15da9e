import { ALLERGENS } from '../../domain/catalog/allergens.js'
import { DERIVED_FOODS, FOOD_FAMILIES, LOOKALIKE_FOODS, UNSPECIFIC_FOODS } from '../../domain/catalog/families.js'
import { DIET_GROUPS, FOOD_GROUPS } from '../../domain/catalog/groups.js'
import { CATALOG_SECTIONS } from '../../domain/catalog/index.js'
import { SUBSTITUTES } from '../../domain/catalog/substitutes.js'
import { CATEGORIES, DIETS } from '../../domain/enums.js'
import { getFood, splitList } from '../../domain/foodText/catalogIndex.js'
import { MAX_PHRASE_WORD_COUNT } from '../../domain/foodText/phrases.js'
import { FOOD_ILLUSTRATIONS } from '../../domain/illustrations.js'
import { getIngredientKey } from '../../domain/ingredientCatalog.js'
import { findConflicts } from '../../domain/restrictions.js'

const ENTRIES = CATALOG_SECTIONS.flatMap(section => Object.values(section).flat())
const NAMES = ENTRIES.flatMap(entry => splitList(entry.names)).flatMap(synonyms => synonyms.split(' = '))

describe('catalog data', () => {
  test('lists each name once', () => {
    expect(NAMES.filter((name, index) => NAMES.indexOf(name) !== index)).toEqual([])
  })

  test('writes each name as the tokenizer does', () => {
    expect(NAMES.filter(name => !name || getIngredientKey(name) !== name)).toEqual([])
  })

  test('has no name longer than MAX_PHRASE_WORD_COUNT', () => {
    expect(NAMES.filter(name => name.split(' ').length > MAX_PHRASE_WORD_COUNT)).toEqual([])
  })

  // The tokenizer keeps a catalog word as it is, so one name with "nuts" would stop "nuts" from matching "nut".
  test('uses a word with a final "s" only where it differs from the word without', () => {
    const words = new Set(NAMES.flatMap(name => name.split(' ')))
    const pluralWords = [...words].filter(word => word.endsWith('s') && words.has(word.slice(0, -1)))
    expect(pluralWords.sort()).toEqual(['bitters', 'brussels', 'crisps', 'grass', 'greens', 'ms', 'sweets'])
  })

  test.each([
    ['category', CATALOG_SECTIONS.flatMap(section => Object.keys(section)), CATEGORIES],
    [
      'group',
      [...ENTRIES.flatMap(entry => entry.contains ?? []), ...ALLERGENS.flatMap(allergen => allergen.groups)],
      FOOD_GROUPS,
    ],
    ['illustration', ENTRIES.flatMap(entry => entry.illustration ?? []), FOOD_ILLUSTRATIONS],
  ])('uses no undefined %s', (_, values, validValues) => {
    expect(values.filter(value => !validValues.includes(value))).toEqual([])
  })

  test('refers to foods by their first name', () => {
    const references = [
      ...ENTRIES.flatMap(entry => entry.kind ?? []),
      ...SUBSTITUTES.flatMap(rule => rule.products),
      ...FOOD_FAMILIES.flatMap(family => splitList(family.members)),
      ...[DERIVED_FOODS, LOOKALIKE_FOODS].flatMap(table => Object.keys(table)),
      ...[DERIVED_FOODS, LOOKALIKE_FOODS, UNSPECIFIC_FOODS].flatMap(table => Object.values(table).flatMap(splitList)),
    ]
    expect(references.filter(name => getFood(name)?.name !== name)).toEqual([])
  })

  test('defines the excluded groups of every diet', () => {
    expect(Object.keys(DIET_GROUPS)).toEqual(DIETS)
  })

  test.each([...ALLERGENS, ...FOOD_FAMILIES])('excludes every example shown for $label', ({ label, examples }) => {
    const isAllowed = name => findConflicts({ ingredients: [{ name }] }, { allergies: label }).length === 0
    expect(examples.filter(isAllowed)).toEqual([])
  })
})
