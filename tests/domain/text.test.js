import { normalizeText, truncateText } from '../../domain/text.js'

describe('normalizeText', () => {
  test.each([
    ['Crème-Brûlée!', 'creme brulee'],
    ['  SHEPHERD’S   pie ', 'shepherds pie'],
    ['麻婆豆腐', '麻婆豆腐'],
  ])('converts %j to %j', (text, expected) => {
    expect(normalizeText(text)).toBe(expected)
  })
})

describe('truncateText', () => {
  test('returns text that fits maxLength unchanged', () => {
    expect(truncateText('tomato soup', 11)).toBe('tomato soup')
  })

  test('cuts longer text at a word boundary', () => {
    expect(truncateText('roasted tomato soup', 16)).toBe('roasted tomato…')
  })

  test('cuts a single long word within maxLength', () => {
    expect(truncateText('bouillabaisse', 6)).toBe('bouil…')
  })
})
