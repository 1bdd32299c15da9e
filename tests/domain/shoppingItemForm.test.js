import { createItemForm, parseItemForm } from '../../domain/shoppingItemForm.js'
import { buildShoppingItemFixture } from '../support/shoppingFixtures.js'

const ITEM = buildShoppingItemFixture('1½ cups flour')
const parseChangedForm = changes => parseItemForm({ ...createItemForm(ITEM), ...changes }, ITEM)

test('an unchanged form parses to the fields of its item', () => {
  expect(ITEM).toMatchObject(parseChangedForm({}).changes)
})

test.each([
  ['1,5', 1.5],
  ['3/4', 0.75],
  ['2-3', 3],
  ['', null],
])('parseItemForm reads the quantity %j as %j', (quantity, expectedQuantity) => {
  expect(parseChangedForm({ quantity }).changes.quantity).toBe(expectedQuantity)
})

test.each(['0', '-1', 'lots'])('parseItemForm rejects the quantity %j', quantity => {
  expect(parseChangedForm({ quantity })).toEqual({ changes: null, invalidFields: ['quantity'] })
})

test('parseItemForm rejects a blank name', () => {
  expect(parseChangedForm({ name: ' ' })).toEqual({ changes: null, invalidFields: ['name'] })
})

test('parseItemForm does not round a quantity that was not edited', () => {
  const item = buildShoppingItemFixture('200 g flour', { quantity: 200 / 3, isScaled: true })

  const { changes } = parseItemForm({ ...createItemForm(item), name: 'rye flour' }, item)

  expect({ ...item, ...changes }.quantity).toBe(200 / 3)
})

test('parseItemForm clears isScaled for an edited quantity', () => {
  const item = buildShoppingItemFixture('175 g flour', { isScaled: true })

  const { changes } = parseItemForm({ ...createItemForm(item), quantity: '125' }, item)

  expect(changes).toMatchObject({ quantity: 125, isScaled: false })
})
