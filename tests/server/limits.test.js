import { SlidingWindowLimiter } from '../../server/SlidingWindowLimiter.js'
import { startTestBackend } from '../support/backendHelpers.js'

const buildForwardedOptions = address => ({ headers: { 'x-forwarded-for': address } })

describe('RATE_LIMIT_PER_MINUTE', () => {
  test.each([
    ['recipes', backend => backend.requestRecipes()],
    ['photo', backend => backend.uploadPhoto()],
    ['barcode', backend => backend.lookUpBarcode('036000291452')],
    ['playlists', backend => backend.sendRequest('/v1/playlists/sad')],
  ])('limits the %s route with 429 and Retry-After', async (_, sendRequest) => {
    const backend = await startTestBackend({ RATE_LIMIT_PER_MINUTE: '1' })
    await sendRequest(backend)

    const response = await sendRequest(backend)

    expect(response).toMatchObject({ status: 429, body: { message: expect.stringContaining('Rate limit') } })
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0)
  })

  test('counts each route separately', async () => {
    const backend = await startTestBackend({ RATE_LIMIT_PER_MINUTE: '1' })
    await backend.lookUpBarcode('036000291452')

    expect(await backend.requestRecipes()).toMatchObject({ status: 200 })
  })

  test('does not limit /health', async () => {
    const backend = await startTestBackend({ RATE_LIMIT_PER_MINUTE: '1' })
    await backend.sendRequest('/health')

    expect(await backend.sendRequest('/health')).toMatchObject({ status: 200, body: { status: 'ok' } })
  })

  test.each([
    ['ignores', 'false', 429],
    ['uses', '127.0.0.1', 200],
  ])('%s X-Forwarded-For with TRUST_PROXY=%s', async (_, trustProxy, status) => {
    const backend = await startTestBackend({ RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY: trustProxy })
    await backend.requestRecipes({}, buildForwardedOptions('203.0.113.1'))

    expect(await backend.requestRecipes({}, buildForwardedOptions('203.0.113.2'))).toMatchObject({ status })
  })
})

describe('MAX_MODEL_CALLS_PER_DAY', () => {
  test('refuses a deck whose calls do not all fit with 429 and Retry-After', async () => {
    const backend = await startTestBackend({ MAX_MODEL_CALLS_PER_DAY: '15' })
    await backend.requestRecipes()

    const response = await backend.requestRecipes()

    expect(response).toMatchObject({ status: 429, body: { message: 'Daily limit of model calls reached' } })
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0)
  })

  test('holds under concurrent requests', async () => {
    const backend = await startTestBackend({ MAX_MODEL_CALLS_PER_DAY: '16' })

    await Promise.all(Array.from({ length: 5 }, () => backend.requestRecipes()))

    expect(backend.stubModel.requests).toHaveLength(16)
  })

  test('applies to photos too', async () => {
    const backend = await startTestBackend({ MAX_MODEL_CALLS_PER_DAY: '8' })
    await backend.requestRecipes()

    expect(await backend.uploadPhoto()).toMatchObject({ status: 429 })
  })
})

describe('SlidingWindowLimiter', () => {
  beforeEach(() => jest.useFakeTimers())
  afterEach(() => jest.useRealTimers())

  test('frees each operation one window after it was recorded', () => {
    const limiter = new SlidingWindowLimiter({ limit: 2, windowMs: 60_000 })
    limiter.tryAcquire()
    jest.advanceTimersByTime(40_000)
    limiter.tryAcquire()
    jest.advanceTimersByTime(20_000)

    expect(limiter.tryAcquire()).toEqual({ isAllowed: true })
    expect(limiter.tryAcquire()).toEqual({ isAllowed: false, retryAfterSeconds: 40 })
  })

  test('records nothing for a refused count', () => {
    const limiter = new SlidingWindowLimiter({ limit: 3, windowMs: 60_000 })
    limiter.tryAcquire(2)

    expect(limiter.tryAcquire(2).isAllowed).toBe(false)
    expect(limiter.tryAcquire(1).isAllowed).toBe(true)
  })
})
