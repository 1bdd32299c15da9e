import { createJsonHandler, startTestBackend, startUpstreamServer } from '../support/backendHelpers.js'

const KNOWN_CODE = '036000291452'
const OTHER_KNOWN_CODE = '042100005264'
const UNKNOWN_CODE = '012345678905'
const NAMELESS_CODE = '5901234123457'

describe('GET /v1/barcode/:code', () => {
  test.each([
    ['product_name', KNOWN_CODE, 'Oat milk'],
    ['product_name_en', '4006381333931', 'Dark chocolate'],
    ['generic_name', '96385074', 'Dijon mustard'],
  ])('returns the name in %s', async (_, code, name) => {
    const backend = await startTestBackend()

    expect((await backend.lookUpBarcode(code)).body).toEqual({ name })
  })

  test('truncates a name to the length of a pantry item', async () => {
    const body = { status: 'success', product: { product_name: 'extra '.repeat(30) } }
    const backend = await startTestBackend({ PRODUCT_API_URL: await startUpstreamServer(createJsonHandler(200, body)) })

    expect((await backend.lookUpBarcode(KNOWN_CODE)).body.name.length).toBeLessThanOrEqual(80)
  })

  test('sends the request that Open Food Facts documents', async () => {
    const backend = await startTestBackend({ CONTACT_EMAIL: 'operator@example.com' })

    await backend.lookUpBarcode(KNOWN_CODE)

    expect(backend.stubProducts.requests).toEqual([
      {
        code: KNOWN_CODE,
        query: { fields: 'product_name,product_name_en,generic_name', lc: 'en' },
        userAgent: 'SimmerDown/1.0 (operator@example.com)',
      },
    ])
  })

  test('expands UPC-E before the lookup', async () => {
    const backend = await startTestBackend()

    await backend.lookUpBarcode('04252614')

    expect(backend.stubProducts.requests).toMatchObject([{ code: '042100005264' }])
  })

  test.each(['abc', '123', '036000291453'])('responds 400 to %s without a lookup', async code => {
    const backend = await startTestBackend()

    expect(await backend.lookUpBarcode(code)).toMatchObject({ status: 400 })
    expect(backend.stubProducts.requests).toEqual([])
  })

  test.each([
    ['an unknown', UNKNOWN_CODE],
    ['a nameless', NAMELESS_CODE],
  ])('responds 404 for %s product', async (_, code) => {
    const backend = await startTestBackend()

    expect(await backend.lookUpBarcode(code)).toMatchObject({ status: 404, body: { message: 'Product not found' } })
  })

  test.each(['rate-limit', 'error'])('responds 503 when the product database is in %s mode', async mode => {
    const backend = await startTestBackend({ STUB_PRODUCT_MODE: mode })

    expect(await backend.lookUpBarcode(KNOWN_CODE)).toMatchObject({ status: 503 })
  })

  test.each([
    ['an HTML 404', (request, response) => response.writeHead(404).end('<html></html>')],
    ['an HTML 200', (request, response) => response.end('<html></html>')],
    ['a reset connection', request => request.socket.destroy()],
  ])('responds 503 after %s from the product database', async (_, handleRequest) => {
    const backend = await startTestBackend({ PRODUCT_API_URL: await startUpstreamServer(handleRequest) })

    expect(await backend.lookUpBarcode(KNOWN_CODE)).toMatchObject({ status: 503 })
  })

  test.each([
    ['a known', KNOWN_CODE],
    ['an unknown', UNKNOWN_CODE],
  ])('caches %s product under both its 12-digit and 13-digit code', async (_, code) => {
    const backend = await startTestBackend()

    await backend.lookUpBarcode(code)
    await backend.lookUpBarcode(`0${code}`)

    expect(backend.stubProducts.requests).toHaveLength(1)
  })

  test('shares one lookup between concurrent requests', async () => {
    const backend = await startTestBackend()

    await Promise.all(Array.from({ length: 5 }, () => backend.lookUpBarcode(KNOWN_CODE)))

    expect(backend.stubProducts.requests).toHaveLength(1)
  })

  test('does not cache a failure', async () => {
    const backend = await startTestBackend({ STUB_PRODUCT_MODE: 'error' })
    await backend.lookUpBarcode(KNOWN_CODE)

    backend.stubProducts.setMode('normal')

    expect(await backend.lookUpBarcode(KNOWN_CODE)).toMatchObject({ status: 200 })
  })

  test('responds 503 with Retry-After instead of exceeding PRODUCT_LOOKUPS_PER_MINUTE', async () => {
    const backend = await startTestBackend({ PRODUCT_LOOKUPS_PER_MINUTE: '1' })
    await backend.lookUpBarcode(KNOWN_CODE)

    const { status, headers } = await backend.lookUpBarcode(OTHER_KNOWN_CODE)

    expect(status).toBe(503)
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0)
    expect(backend.stubProducts.requests).toHaveLength(1)
  })

  test('serves a cached product while lookups are throttled', async () => {
    const backend = await startTestBackend({ PRODUCT_LOOKUPS_PER_MINUTE: '1' })
    await backend.lookUpBarcode(KNOWN_CODE)

    expect(await backend.lookUpBarcode(KNOWN_CODE)).toMatchObject({ status: 200 })
  })
})
