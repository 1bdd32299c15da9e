import * as fc from 'fast-check'
import { parseIngredientLine } from '../../domain/ingredientParser.js'

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 2000 }

const testLines = rows =>
  test.each(rows)('parses %j', (line, quantity, unit, name, note = '') => {
    expect(parseIngredientLine(line)).toEqual({ name, quantity, maxQuantity: null, unit, note })
  })

describe('parseIngredientLine', () => {
  describe('decimal and thousands separators', () => {
    testLines([
      ['1,5 dl cream', 1.5, 'dl', 'cream'],
      ['1.5kg chicken', 1.5, 'kg', 'chicken'],
      ['1,000 g flour', 1000, 'g', 'flour'],
      ['1.000 g flour', 1000, 'g', 'flour'],
      ['1\u202f000 g flour', 1000, 'g', 'flour'],
      ['1,250 kg beef', 1.25, 'kg', 'beef'],
      ['0,125 l milk', 0.125, 'l', 'milk'],
    ])
  })

  describe('fractions and number words', () => {
    testLines([
      ['¾ cup stock', 0.75, 'cup', 'stock'],
      ['3/4 cup stock', 0.75, 'cup', 'stock'],
      ['1½ cups milk', 1.5, 'cup', 'milk'],
      ['1 1/2 cups milk', 1.5, 'cup', 'milk'],
      ['1-1/2 cups milk', 1.5, 'cup', 'milk'],
      ['one and a half cups milk', 1.5, 'cup', 'milk'],
      ['Two eggs', 2, '', 'eggs'],
      ['a dozen eggs', 12, '', 'eggs'],
      ['half a lemon', 0.5, '', 'lemon'],
      ['an onion', 1, '', 'onion'],
    ])
  })

  test.each([
    ['3-4 shallots', 3, 4, '', 'shallots'],
    ['1 to 2 tbsp oil', 1, 2, 'tbsp', 'oil'],
    ['1½–2 cups milk', 1.5, 2, 'cup', 'milk'],
    ['two or three limes', 2, 3, '', 'limes'],
    ['100g-150g sugar', 100, 150, 'g', 'sugar'],
  ])('keeps both bounds of %j', (line, quantity, maxQuantity, unit, name) => {
    expect(parseIngredientLine(line)).toEqual({ name, quantity, maxQuantity, unit, note: '' })
  })

  describe('units', () => {
    testLines([
      ['3 Tbsp. butter', 3, 'tbsp', 'butter'],
      ['2 fluid ounces rum', 2, 'fl oz', 'rum'],
      ['2 pounds of plums', 2, 'lb', 'plums'],
      ['1 lb 2 oz flour', 1.125, 'lb', 'flour'],
      ['2 heaped teaspoons cocoa', 2, 'tsp', 'cocoa', 'heaped'],
      ['2 garlic cloves', 2, 'clove', 'garlic'],
      ['a pinch of salt', null, 'pinch', 'salt'],
      ['a few sprigs thyme', null, 'sprig', 'thyme', 'a few'],
    ])
  })

  describe('amounts after the name', () => {
    testLines([
      ['juice 0.75 l', 0.75, 'l', 'juice'],
      ['flour: 200 g', 200, 'g', 'flour'],
      ['flour (200 g)', 200, 'g', 'flour'],
      ['pumpkin seeds 50 g, toasted', 50, 'g', 'pumpkin seeds', 'toasted'],
      ['lemon x2', 2, '', 'lemon'],
      ['egg whites 2', 2, '', 'egg whites'],
    ])
  })

  describe('equivalent and nested amounts', () => {
    testLines([
      ['200g/7oz flour', 200, 'g', 'flour', '7oz'],
      ['1 cup (240 ml) milk', 1, 'cup', 'milk', '240 ml'],
      ['1 cup (125 g) plus 2 tbsp flour', 1, 'cup', 'flour', '125 g, plus 2 tbsp'],
      ['1 (14 ounce) can diced tomatoes, drained', 1, 'can', 'diced tomatoes', '14 ounce, drained'],
      ['1 large (28 oz) can tomatoes', 1, 'can', 'tomatoes', 'large, 28 oz'],
      ['One 14-ounce can beans', 1, 'can', 'beans', '14-ounce'],
      ['a 400g can of beans', 1, 'can', 'beans', '400g'],
      ['2 x 400g tins chopped tomatoes', 2, 'tin', 'chopped tomatoes', '400g'],
      ['400g tin chopped tomatoes', 400, 'g', 'chopped tomatoes', 'tin'],
      ['3cm piece ginger', null, 'piece', 'ginger', '3cm'],
    ])
  })

  describe('names that contain a number or a unit', () => {
    testLines([
      ['1 tsp 5 spice powder', 1, 'tsp', '5 spice powder'],
      ['five spice powder', null, '', 'five spice powder'],
      ['200 g 00 flour', 200, 'g', '00 flour'],
      ['2% milk', null, '', '2% milk'],
      ['flour type 55', null, '', 'flour type 55'],
      ['half and half', null, '', 'half and half'],
      ['gram flour', null, '', 'gram flour'],
      ['little gem lettuce', null, '', 'little gem lettuce'],
      ['6 cloves', 6, '', 'cloves'],
      ['2 rib eye steaks', 2, '', 'rib eye steaks'],
      ['1 T-bone steak', 1, '', 'T-bone steak'],
    ])
  })

  describe('notes', () => {
    testLines([
      ['1 leek, washed and sliced', 1, '', 'leek', 'washed and sliced'],
      ['2 tbsp finely chopped dill (optional)', 2, 'tbsp', 'dill', 'finely chopped, optional'],
      ['1 onion finely chopped', 1, '', 'onion', 'finely chopped'],
      ['340 g minced beef, chilled', 340, 'g', 'minced beef', 'chilled'],
      ['2 boneless, skinless duck breasts', 2, '', 'boneless, skinless duck breasts'],
      ['50 g caster (superfine) sugar', 50, 'g', 'caster (superfine) sugar'],
      ['about 2 cups stock', 2, 'cup', 'stock', 'about'],
      ['juice of 1 lemon', 1, '', 'lemon', 'juice'],
      ['Optional: 1 egg', 1, '', 'egg', 'Optional'],
      ['oil for frying', null, '', 'oil', 'for frying'],
      ['salt, to taste', null, '', 'salt'],
      ['1 tsp salt, to taste', 1, 'tsp', 'salt', 'to taste'],
    ])
  })

  describe('list markers and whitespace', () => {
    testLines([
      ['• 2 eggs', 2, '', 'eggs'],
      ['- [ ] 2 eggs', 2, '', 'eggs'],
      ['3. 2 eggs', 2, '', 'eggs'],
      ['* **2 cups** flour', 2, 'cup', 'flour'],
      ['\t200\u00a0g\u00a0 flour ', 200, 'g', 'flour'],
      ['  ', null, '', ''],
    ])
  })

  test.each(['0 g sugar', '1/0 cup milk', '4-3 eggs', '200 g', '•'])('keeps the invalid line %j as the name', line => {
    expect(parseIngredientLine(line)).toEqual({ name: line, quantity: null, maxQuantity: null, unit: '', note: '' })
  })

  test('keeps a line of 300,000 characters as the name', () => {
    const line = '(1,'.repeat(100_000)

    expect(parseIngredientLine(line).name).toBe(line)
  })

  describe('properties', () => {
    const CONTENT_WORDS = [
      'leek',
      'chopped',
      'finely',
      'large',
      'heaped',
      'fresh',
      'about',
      'juice',
      'optional',
      'plus',
    ]
    const SYNTAX_TOKENS = '0 1 2 12 1,5 1.000 ½ 3/4 / - – ( ) [ , ; : * x × a of or to g cup oz lb can half'.split(' ')
    const tokenLines = fc
      .array(fc.constantFrom(...CONTENT_WORDS, ...SYNTAX_TOKENS), { minLength: 1 })
      .map(tokens => tokens.join(' '))
    const lines = fc.oneof(
      tokenLines,
      tokenLines.map(line => line.replaceAll(' ', '')),
      fc.string({ unit: 'binary' }).filter(line => line.trim() !== ''),
    )

    test('returns a name for every line that is not blank', () => {
      fc.assert(
        fc.property(lines, line => parseIngredientLine(line).name !== ''),
        PROPERTY_OPTIONS,
      )
    })

    test('returns no quantity, a positive quantity or an ascending range', () => {
      const hasValidQuantities = ({ quantity, maxQuantity }) =>
        quantity === null ? maxQuantity === null : quantity > 0 && quantity < (maxQuantity ?? Infinity)

      fc.assert(fc.property(lines.map(parseIngredientLine), hasValidQuantities), PROPERTY_OPTIONS)
    })

    test('keeps every content word', () => {
      const countWords = text => CONTENT_WORDS.map(word => text.split(word).length - 1)

      fc.assert(
        fc.property(tokenLines, line => {
          const { name, unit, note } = parseIngredientLine(line)
          expect(countWords(`${name} ${unit} ${note}`)).toEqual(countWords(line))
        }),
        PROPERTY_OPTIONS,
      )
    })
  })
})
