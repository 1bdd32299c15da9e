import { shoppingItemSchema } from '../../domain/schemas/shoppingItem.js'
import {
  getRecipeAdditions,
  getTypedAddition,
  groupItemsByCategory,
  mergeShoppingItems,
} from '../../domain/shoppingList.js'
import { buildRecipeFixture } from '../support/recipeFixtures.js'

const CREATED_AT = '2027-01-09T12:00:00.000Z'
const UPDATED_AT = '2027-01-10T12:00:00.000Z'

let idCount = 0
const createId = () => `item-${++idCount}`

function buildAddition([quantity, unit, name], overrides = {}) {
  return { name, quantity, unit, category: 'produce', recipeId: null, recipeTitle: null, ...overrides }
}

const createItems = additions => mergeShoppingItems([], additions, { createId, timestamp: CREATED_AT })
const addItems = (items, additions) => mergeShoppingItems(items, additions, { createId, timestamp: UPDATED_AT })

describe('mergeShoppingItems', () => {
  test('creates a valid ShoppingItem', () => {
    const [item] = createItems([buildAddition([1, '', 'lime'])])

    expect(shoppingItemSchema.parse(item)).toEqual(item)
  })

  test.each([
    { first: [1, '', 'lime'], second: [2, '', 'limes'], expected: [3, '', 'limes'] },
    { first: [1, '', 'red chilli'], second: [1, '', 'red chilli'], expected: [2, '', 'red chillies'] },
    { first: [1, 'tsp', 'cumin'], second: [2, 'teaspoons', 'Cumin'], expected: [3, 'tsp', 'cumin'] },
    { first: [50, 'g', 'Époisses'], second: [25, 'grams', 'epoisses'], expected: [75, 'g', 'Époisses'] },
    { first: [1, '', 'garlic clove'], second: [2, 'cloves', 'garlic'], expected: [3, '', 'garlic cloves'] },
    { first: [2, 'cloves', 'garlic'], second: [1, '', 'garlic clove'], expected: [3, 'clove', 'garlic'] },
    { first: [1, '', 'leg of lamb'], second: [1, '', 'leg of lamb'], expected: [2, '', 'leg of lamb'] },
    { first: [null, '', 'salt'], second: [1, 'tsp', 'salt'], expected: [1, 'tsp', 'salt'] },
    { first: [1, 'tsp', 'salt'], second: [null, '', 'salt'], expected: [1, 'tsp', 'salt'] },
    { first: [null, '', 'salt'], second: [null, '', 'salt'], expected: [null, '', 'salt'] },
  ])('merges $first and $second to $expected', ({ first, second, expected: [quantity, unit, name] }) => {
    const items = createItems([buildAddition(first)])

    expect(addItems(items, [buildAddition(second)])).toMatchObject([{ id: items[0].id, quantity, unit, name }])
  })

  test.each([
    { first: [200, 'g', 'flour'], second: [1, 'cup', 'flour'] },
    { first: [200, 'g', 'flour'], second: [1, 'kg', 'flour'] },
    { first: [1, 'l', 'milk'], second: [1, 'l', 'oat milk'] },
  ])('keeps $first and $second separate', ({ first, second }) => {
    expect(createItems([buildAddition(first), buildAddition(second)])).toHaveLength(2)
  })

  test('gives two recipes with 1 egg each one row that names both', () => {
    const ingredients = [{ name: 'egg', quantity: 1 }]
    const additions = ['Pancakes', 'Ramen'].flatMap(title =>
      getRecipeAdditions(buildRecipeFixture({ title, ingredients, baseServings: 2 }), 2),
    )

    expect(createItems(additions)).toMatchObject([{ quantity: 2, sourceRecipeTitles: ['Pancakes', 'Ramen'] }])
  })

  test('lists a recipe once when it is added twice', () => {
    const addition = buildAddition([1, '', 'lime'], { recipeId: 'tacos', recipeTitle: 'Tacos' })

    expect(createItems([addition, addition])[0].sourceRecipeTitles).toEqual(['Tacos'])
  })

  test('creates an unchecked row beside a checked one', () => {
    const checkedItem = { ...createItems([buildAddition([1, '', 'lime'])])[0], checked: true }

    expect(addItems([checkedItem], [buildAddition([2, '', 'limes'])])).toMatchObject([
      { quantity: 2, checked: false, createdAt: UPDATED_AT },
    ])
  })

  test('prefers the row with the same unit to a row without a quantity', () => {
    const items = [
      [null, '', 'salt'],
      [1, 'tsp', 'salt'],
    ].flatMap(amount => createItems([buildAddition(amount)]))

    expect(addItems(items, [buildAddition([1, 'tsp', 'salt'])])).toMatchObject([{ id: items[1].id, quantity: 2 }])
  })

  test('returns only the changed rows, with a new updatedAt', () => {
    const items = createItems([buildAddition([1, '', 'lime']), buildAddition([1, '', 'leek'])])

    expect(addItems(items, [buildAddition([1, '', 'leek'])])).toMatchObject([
      { id: items[1].id, createdAt: CREATED_AT, updatedAt: UPDATED_AT },
    ])
  })

  test('does not modify existingItems', () => {
    const items = createItems([buildAddition([1, '', 'lime'])])

    addItems(items, [buildAddition([2, '', 'limes'], { recipeTitle: 'Tacos' })])

    expect(items).toMatchObject([{ name: 'lime', quantity: 1, sourceRecipeTitles: [] }])
  })
})

describe('getRecipeAdditions', () => {
  test.each([
    [{ name: 'flour', quantity: 125, unit: 'g' }, 'flour', 187.5],
    [{ name: 'shallots', quantity: 3, maxQuantity: 4 }, 'shallots', 6],
    [{ name: 'lime', quantity: 1 }, 'limes', 1.5],
    [{ name: 'parsley', unit: 'bunch' }, 'parsley', 1.5],
    [{ name: 'salt' }, 'salt', null],
  ])('scales %j from 2 to 3 servings without rounding', (ingredient, name, quantity) => {
    const recipe = buildRecipeFixture({ baseServings: 2, ingredients: [ingredient] })

    expect(getRecipeAdditions(recipe, 3)).toMatchObject([{ name, quantity, recipeId: recipe.id }])
  })
})

describe('getTypedAddition', () => {
  test.each([
    ['2 lemons', 2, '', 'lemons'],
    ['2-3 lemons', 3, '', 'lemons'],
    ['milk 1,5 litres', 1.5, 'l', 'milk'],
    ['200 g grated cheese', 200, 'g', 'grated cheese'],
    ['2 lemons (unwaxed)', 2, '', 'lemons, unwaxed'],
    [' can opener ', null, '', 'can opener'],
  ])('parses %j', (text, quantity, unit, name) => {
    expect(getTypedAddition(text)).toMatchObject({ quantity, unit, name, recipeId: null, recipeTitle: null })
  })

  test('takes the category from the catalog', () => {
    expect(getTypedAddition('2 lemons').category).toBe('produce')
  })

  test('returns null for blank text', () => {
    expect(getTypedAddition('  ')).toBeNull()
  })
})

describe('groupItemsByCategory', () => {
  test('returns the categories that have items, in aisle order', () => {
    const [salt, lime, cumin] = ['spices', 'produce', 'spices'].map(category => ({ id: createId(), category }))

    expect(groupItemsByCategory([salt, lime, cumin])).toEqual([
      { category: 'produce', items: [lime] },
      { category: 'spices', items: [salt, cumin] },
    ])
  })
})
