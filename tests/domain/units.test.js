import { formatUnit, normalizeUnit, UNIT_NAMES } from '../../domain/units.js'

describe('normalizeUnit', () => {
  test.each([
    ['grams', 'g'],
    ['Kilos', 'kg'],
    ['mL', 'ml'],
    ['litres', 'l'],
    ['teaspoons', 'tsp'],
    ['t', 'tsp'],
    ['T', 'tbsp'],
    ['Tbsp.', 'tbsp'],
    ['cups', 'cup'],
    ['ounces', 'oz'],
    ['fl. oz.', 'fl oz'],
    ['lbs', 'lb'],
    ['cloves', 'clove'],
    ['leaves', 'leaf'],
    ['', ''],
  ])('converts %j to %j', (text, expected) => {
    expect(normalizeUnit(text)).toBe(expected)
  })

  test('only trims an unknown unit', () => {
    expect(normalizeUnit(' Ladles ')).toBe('Ladles')
  })

  test('converts the plural of every unit to its canonical name', () => {
    expect(UNIT_NAMES.map(unit => normalizeUnit(formatUnit(unit, 2)))).toEqual(UNIT_NAMES)
  })
})
