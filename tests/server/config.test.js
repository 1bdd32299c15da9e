import { loadConfig } from '../../server/config.js'
import { buildModelEnvironment } from '../support/backendHelpers.js'

const loadConfigWith = variables => loadConfig({ ...buildModelEnvironment(), ...variables })

describe('loadConfig', () => {
  test('names every missing variable', () => {
    expect(() => loadConfig({})).toThrow(
      'MODEL_BASE_URL is required\nMODEL_API_KEY is required\nMODEL_NAME is required',
    )
  })

  test('treats an empty variable as missing', () => {
    expect(() => loadConfigWith({ MODEL_API_KEY: '' })).toThrow('MODEL_API_KEY is required')
  })

  test('states the allowed and the received value', () => {
    expect(() => loadConfigWith({ RECIPES_PER_MODEL_CALL: '3' })).toThrow(
      'RECIPES_PER_MODEL_CALL must be 1, 2, 4 or 8, received 3',
    )
  })

  test.each([
    ['PORT', '70000'],
    ['MODEL_BASE_URL', 'localhost:11434'],
    ['MODEL_STRUCTURED_OUTPUT', 'maybe'],
    ['MAX_MODEL_CALLS_PER_DAY', '7'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
    ['PRODUCT_LOOKUPS_PER_MINUTE', 'many'],
    ['CONTACT_EMAIL', 'nobody'],
    ['TRUST_PROXY', '1'],
    ['CORS_ORIGIN', 'http://localhost:8081/'],
    ['LOG_LEVEL', 'trace'],
  ])('rejects %s=%s', (name, value) => {
    expect(() => loadConfigWith({ [name]: value })).toThrow(`${name} must be`)
  })

  test('defaults to enforced limits, no trusted proxy and no CORS', () => {
    expect(loadConfigWith({})).toMatchObject({
      rateLimitPerMinute: 20,
      trustProxy: false,
      corsOrigins: [],
      model: { maxCallsPerDay: 4000 },
      products: { lookupsPerMinute: 14 },
    })
  })

  test('defaults MODEL_VISION_NAME to MODEL_NAME', () => {
    expect(loadConfigWith({}).model.visionName).toBe('test-model')
  })

  test.each([
    ['true', true],
    ['false', false],
    ['127.0.0.0/8, ::1', ['127.0.0.0/8', '::1']],
  ])('parses TRUST_PROXY=%s', (value, expected) => {
    expect(loadConfigWith({ TRUST_PROXY: value }).trustProxy).toEqual(expected)
  })
})
