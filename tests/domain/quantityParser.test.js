import * as fc from 'fast-check'
import { formatQuantityInput, parseQuantity } from '../../domain/quantityParser.js'

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 2000 }

describe('parseQuantity', () => {
  test.each([
    ['1,5', 1.5, null],
    ['1.5', 1.5, null],
    ['.5', 0.5, null],
    ['3/4', 0.75, null],
    ['¾', 0.75, null],
    ['1½', 1.5, null],
    ['1 1/2', 1.5, null],
    ['1,000', 1000, null],
    ['0,125', 0.125, null],
    [' 2\u00a0', 2, null],
    ['2-3', 2, 3],
    ['½ – 1,5', 0.5, 1.5],
    ['2 to 3', 2, 3],
    ['2-2', 2, null],
    ['', null, null],
    ['  ', null, null],
  ])('parses %j', (text, quantity, maxQuantity) => {
    expect(parseQuantity(text)).toEqual({ quantity, maxQuantity })
  })

  test.each(['0', '0,0', '-1', '0-2', '3-2', '2-', '1/0', '0/0', '1.2.3', '1 2', '2 cups', 'some', '1e3', 'Infinity'])(
    'returns null for %j',
    text => {
      expect(parseQuantity(text)).toBeNull()
    },
  )

  test('never returns a quantity that is not positive and finite', () => {
    const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fc.constantFrom(...'0129.,/- ½') }))

    fc.assert(
      fc.property(texts, text => {
        const quantity = parseQuantity(text)?.quantity ?? null
        return quantity === null || (quantity > 0 && Number.isFinite(quantity))
      }),
      PROPERTY_OPTIONS,
    )
  })
})

describe('formatQuantityInput', () => {
  test.each([
    [{ quantity: null, maxQuantity: null }, ''],
    [{ quantity: 1000, maxQuantity: null }, '1000'],
    [{ quantity: 1 / 3, maxQuantity: null }, '1/3'],
    [{ quantity: 1.5, maxQuantity: 2 }, '1 1/2-2'],
    [{ quantity: 1.5, maxQuantity: null, unit: 'kg' }, '1.5'],
  ])('formats %j as %j', (amount, expected) => {
    expect(formatQuantityInput(amount)).toBe(expected)
  })

  test('returns text that parses to the same values', () => {
    const quantities = fc.oneof(
      fc.double({ min: 0.001, max: 100_000, noNaN: true }),
      fc.integer({ min: 1, max: 240 }).map(numerator => numerator / 24),
    )

    fc.assert(
      fc.property(quantities, quantities, (quantity, upperBound) => {
        const amount = { quantity, maxQuantity: upperBound > quantity ? upperBound : null }
        expect(parseQuantity(formatQuantityInput(amount))).toEqual(amount)
      }),
      PROPERTY_OPTIONS,
    )
  })
})
