import { parseIngredientList } from '../../../domain/recipeText.js'

const parseSections = text => parseIngredientList(text).map(({ sectionTitle, name }) => [sectionTitle, name])
const parseNames = text => parseIngredientList(text).map(({ name }) => name)

describe('parseIngredientList', () => {
  test('returns the parsed fields with a section title and a category', () => {
    expect(parseIngredientList('2-3 carrots, sliced')).toEqual([
      { name: 'carrots', quantity: 2, maxQuantity: 3, unit: '', note: 'sliced', sectionTitle: '', category: 'produce' },
    ])
  })

  test.each([
    '- 2 eggs',
    '-2 eggs',
    '•\t2 eggs',
    '▢ 2 eggs',
    '🥚 2 eggs',
    '✅2 eggs',
    '2\neggs',
    '2 [eggs](https://example.com)',
    '- [ ] 2 eggs',
    '1. 2 eggs',
    '\r\n 2\u00a0eggs \r\n',
  ])('reads %j as 2 eggs', text => {
    expect(parseIngredientList(text)).toMatchObject([{ name: 'eggs', quantity: 2 }])
  })

  test('drops the comma that a recipe card puts at the start of a note', () => {
    expect(parseIngredientList('1 onion (, chopped)')).toMatchObject([{ name: 'onion', note: 'chopped' }])
  })

  test('does not take a decimal quantity for a list number', () => {
    expect(parseIngredientList('1.5 cups milk')).toMatchObject([{ quantity: 1.5 }])
  })

  test.each([
    ['For the sauce:', 'For the sauce'],
    ['For the sauce', 'For the sauce'],
    ['# Custard', 'Custard'],
    ['**Custard**', 'Custard'],
    ['[Custard]', 'Custard'],
    ['--- Custard ---', 'Custard'],
    ['CUSTARD', 'CUSTARD'],
    ['Topping', 'Topping'],
  ])('reads %j as the heading %j', (heading, expected) => {
    expect(parseSections(`1 onion\n${heading}\n2 eggs`)).toEqual([
      ['', 'onion'],
      [expected, 'eggs'],
    ])
  })

  test('splits a heading from the ingredient on its line', () => {
    expect(parseSections('For the glaze: 2 tbsp honey')).toEqual([['For the glaze', 'honey']])
  })

  test('reads unmarked labels as headings when each block starts with one', () => {
    expect(parseSections('Biscuits\n200 g flour\n\nGravy\n500 ml milk')).toEqual([
      ['Biscuits', 'flour'],
      ['Gravy', 'milk'],
    ])
  })

  test.each(['1 onion\n\nPeanuts\n2 eggs', 'Peanuts\n2 eggs', 'Peanuts\n\n2 eggs', 'Peanuts\n- 2 eggs'])(
    'keeps the ingredient without a quantity in %j',
    text => {
      expect(parseNames(text)).toContain('Peanuts')
    },
  )

  test('reads the lines between bulleted groups as headings', () => {
    expect(parseNames('Biscuits\n- flour\nGravy\n- milk')).toEqual(['flour', 'milk'])
  })

  test('finds no heading in a list that is all uppercase', () => {
    expect(parseNames('SALT\n2 EGGS')).toEqual(['SALT', 'EGGS'])
  })

  test('keeps a heading with nothing below it in the last note', () => {
    expect(parseIngredientList('2 eggs\nTo serve:')).toMatchObject([{ name: 'eggs', note: 'To serve' }])
  })
})
