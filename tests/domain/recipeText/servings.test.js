import { parseYield } from '../../../domain/recipeText/servings.js'

describe('parseYield', () => {
  test.each([
    ['6', 6],
    ['Serves: 6', 6],
    ['Serves 6 to 8', 6],
    ['6–8 servings', 6],
    ['Yield two drinks', 2],
    ['48 dumplings, serving 6 to 8', 6],
    ['1 loaf (10 servings)', 10],
    ['1 9-inch pie', 1],
    ['1 dozen', 12],
  ])('reads %j as %d servings', (text, baseServings) => {
    expect(parseYield(text)).toEqual({ baseServings, yieldNotice: null })
  })

  test.each(['', '0', 'a crowd', '500 ml', 'About 2 cups', '9x13-inch pan'])('reports %j as missing', text => {
    expect(parseYield(text)).toEqual({ baseServings: 4, yieldNotice: 'missing' })
  })

  test.each(['13', '60 cookies', '2 dozen'])('reports %j as oversized', text => {
    expect(parseYield(text)).toEqual({ baseServings: 12, yieldNotice: 'oversized' })
  })
})
