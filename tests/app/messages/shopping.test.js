import { formatItemAmount, formatListSummary } from '../../../app/messages/shopping.js'

test.each([
  [200 / 3, 'g', '67 g'],
  [1.25, 'kg', '1.25 kg'],
  [375, 'g', '375 g'],
  [4 / 3, 'cup', '1⅓ cups'],
  [null, '', 'to taste'],
])('formatItemAmount formats %p %s from a recipe as %j', (quantity, unit, expectedText) => {
  expect(formatItemAmount({ quantity, unit, sourceRecipeTitles: ['Roti'] }, { locale: 'en-GB' })).toBe(expectedText)
})

test('formatItemAmount is empty for a typed item without an amount', () => {
  expect(formatItemAmount({ quantity: null, unit: '', sourceRecipeTitles: [] })).toBe('')
})

test.each([
  [4, 0, '4 to buy'],
  [4, 1, '4 to buy · 1 in the basket'],
  [0, 5, 'All done · 5 in the basket'],
])('formatListSummary formats %i to buy and %i checked', (toBuyCount, checkedCount, expectedText) => {
  expect(formatListSummary({ toBuyCount, checkedCount })).toBe(expectedText)
})
