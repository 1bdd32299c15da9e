import { parseAllergies } from '../../domain/allergyText.js'
import { ALLERGY_EMOJI } from '../../domain/catalog/emoji.js'

describe('parseAllergies', () => {
  test.each([
    ['Peanuts; SHELLFISH', ['peanuts', 'shellfish']],
    ["I'm allergic to eggs and kiwi,", ['eggs', 'kiwi']],
    ['coeliac', ['gluten']],
    ['lactose intolerant', ['dairy']],
    ['diary', ['dairy']],
    ['alergic to penuts & shelfish', ['peanuts', 'shellfish']],
    ['dairy, tree-nuts', ['dairy', 'tree nuts']],
    ['cow’s milk protein allergy', ['dairy']],
    ['soy milk eggs', ['soy', 'dairy', 'eggs']],
    ['milk, lactose, dairy', ['dairy']],
    ['gluten-free, no pork', ['gluten', 'pork']],
    ['🥜🦐 and 🥝', ['peanuts', 'shellfish', 'kiwi']],
    ['brocolli, avacado, nutz', ['broccoli', 'avocado', 'nuts']],
    ['vegan, glutenfree', ['animal products', 'gluten']],
    ['eggs (my 4yo carries an EpiPen)', ['eggs']],
    ['green apples', ['apples']],
    ['red dye, latex', ['red dye', 'latex']],
  ])('reads %j as %j', (text, expectedLabels) => {
    expect(parseAllergies(text).map(allergy => allergy.label)).toEqual(expectedLabels)
  })

  test.each(['maca', 'daisy', 'salak', 'mold', 'sorbate'])('does not correct %j to a different food', text => {
    expect(parseAllergies(text)).toMatchObject([{ label: text, isKnown: false }])
  })

  test.each(Object.values(ALLERGY_EMOJI))('knows %s as one allergy', text => {
    expect(parseAllergies(text)).toMatchObject([{ isKnown: true }])
  })

  test.each(['', ' , ;; ', 'none', 'N/A', 'no known allergies'])('finds no allergy in %j', text => {
    expect(parseAllergies(text)).toEqual([])
  })

  test.each([
    ['shellfish', { isKnown: true, examples: ['prawns', 'crab', 'oyster sauce'] }],
    ['kiwi', { isKnown: true, examples: [] }],
    ['quandong', { isKnown: false, examples: [] }],
  ])('describes %j as %j', (text, expected) => {
    expect(parseAllergies(text)).toMatchObject([expected])
  })
})
