import { normalizeBarcode } from '../../domain/barcode.js'

describe('normalizeBarcode', () => {
  test.each(['036000291452', '4006381333931', '96385074', '10036000291459'])('keeps the canonical code %s', code => {
    expect(normalizeBarcode(code)).toBe(code)
  })

  test.each([
    ['0036000291452', '036000291452'],
    ['00036000291452', '036000291452'],
    ['04006381333931', '4006381333931'],
  ])('removes the zero padding of %s', (code, expected) => {
    expect(normalizeBarcode(code)).toBe(expected)
  })

  test.each([
    ['04252614', '042100005264'],
    ['01234531', '012300000451'],
    ['01234543', '012340000053'],
    ['01234565', '012345000065'],
    ['14252611', '142100005261'],
  ])('expands the UPC-E code %s', (code, expected) => {
    expect(normalizeBarcode(code)).toBe(expected)
  })

  test('reads a code with a leading zero as EAN-8 when it is not valid UPC-E', () => {
    expect(normalizeBarcode('00123402')).toBe('00123402')
  })

  test.each(['', '123', '03600029145', '036000291453', '96385075', '03600029145a', ' 036000291452', '0'.repeat(15)])(
    'returns null for %j',
    code => {
      expect(normalizeBarcode(code)).toBeNull()
    },
  )
})
