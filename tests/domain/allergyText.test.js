import { parseAllergies } from '../../domain/allergyText.js'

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
    ['green apples', ['apples']],
    ['red dye, latex', ['red dye', 'latex']],
  ])('reads %j as %j', (text, expectedLabels) => {
    expect(parseAllergies(text).map(allergy => allergy.label)).toEqual(expectedLabels)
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
