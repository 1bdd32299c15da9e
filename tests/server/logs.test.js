import {
  buildModelEnvironment,
  createJsonHandler,
  JPEG_BYTES,
  startTestBackend,
  startUpstreamServer,
} from '../support/backendHelpers.js'

const NOTE = 'my landlord called'
const ALLERGY = 'lupin'
const BARCODE = '036000291452'
const CLIENT_ADDRESS = '203.0.113.7'
const PROXY_ADDRESS = '127.0.0.1'
const API_KEY = buildModelEnvironment().MODEL_API_KEY
const PRIVATE_VALUES = [NOTE, ALLERGY, BARCODE, CLIENT_ADDRESS, PROXY_ADDRESS, API_KEY, JPEG_BYTES.toString('base64')]
const ECHOED_TEXT = PRIVATE_VALUES.join(' ')

/** Sends valid and invalid requests that hold private values, and returns what the server logged for them. */
async function captureRequestLog(variables) {
  const backend = await startTestBackend({ TRUST_PROXY: PROXY_ADDRESS, RATE_LIMIT_PER_MINUTE: '3', ...variables })
  const startupLineCount = backend.logLines.length
  const headers = { 'x-forwarded-for': CLIENT_ADDRESS, 'content-type': 'application/json' }

  await backend.requestRecipes({ note: NOTE, allergies: ALLERGY }, { headers })
  await backend.requestRecipes({ mood: NOTE, diets: [ALLERGY] }, { headers })
  await backend.sendRequest('/v1/recipes', { method: 'POST', headers, body: NOTE })
  await backend.requestRecipes({ note: NOTE }, { headers })
  await backend.uploadPhoto()
  for (const code of [BARCODE, `${BARCODE}x`, `${BARCODE}/x`, `${BARCODE}%zz`, BARCODE.repeat(10)]) {
    await backend.lookUpBarcode(code, { headers })
  }
  return backend.logLines.slice(startupLineCount).join('')
}

function expectNoPrivateValue(log) {
  expect(log).toContain('Request completed')
  expect(PRIVATE_VALUES.filter(value => log.includes(value))).toEqual([])
}

describe('server logs', () => {
  test('hold no note, allergy, barcode, photo or address', async () => {
    expectNoPrivateValue(await captureRequestLog({}))
  })

  test.each([
    ['an error message', 401, { error: { message: ECHOED_TEXT } }],
    ['a refusal', 200, { choices: [{ message: { refusal: ECHOED_TEXT } }] }],
    ['malformed output', 200, { choices: [{ message: { content: ECHOED_TEXT } }] }],
  ])('hold no key or user input that an upstream service quotes in %s', async (_, statusCode, body) => {
    const url = await startUpstreamServer(createJsonHandler(statusCode, body))

    expectNoPrivateValue(await captureRequestLog({ ...buildModelEnvironment(url), PRODUCT_API_URL: url }))
  })

  test('hold the route pattern, the status and the cause of a failure', async () => {
    const backend = await startTestBackend({ STUB_PRODUCT_MODE: 'rate-limit' })

    await backend.lookUpBarcode(BARCODE)

    expect(backend.logLines.slice(-2).map(line => JSON.parse(line))).toMatchObject([
      { route: '/v1/barcode/:code', msg: expect.stringContaining('status 429') },
      { route: '/v1/barcode/:code', method: 'GET', statusCode: 503 },
    ])
  })
})
