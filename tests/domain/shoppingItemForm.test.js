import { createItemForm, parseItemForm } from '../../domain/shoppingItemForm.js'
import { buildShoppingItemFixture } from '../support/shoppingFixtures.js'

const ITEM = buildShoppingItemFixture('1½ cups flour')
const parseChangedForm = changes => parseItemForm({ ...createItemForm(ITEM), ...changes })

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
