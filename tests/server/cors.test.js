import { buildServer } from '../../server/buildServer.js'
import { loadConfig } from '../../server/config.js'
import { buildModelEnvironment, closeAfterTest } from '../support/backendHelpers.js'

const PREVIEW_ORIGIN = 'http://localhost:8081'

async function getAllowedOrigin(variables) {
  const config = loadConfig({ ...buildModelEnvironment(), LOG_LEVEL: 'silent', ...variables })
  const server = closeAfterTest(await buildServer(config))
  const headers = { origin: PREVIEW_ORIGIN, 'access-control-request-method': 'POST' }
  const response = await server.inject({ method: 'OPTIONS', url: '/v1/recipes', headers })
  return response.headers['access-control-allow-origin']
}

describe('CORS', () => {
  test('allows no origin by default', async () => {
    expect(await getAllowedOrigin({})).toBeUndefined()
  })

  test('allows an origin in CORS_ORIGIN', async () => {
    expect(await getAllowedOrigin({ CORS_ORIGIN: `http://localhost:9000, ${PREVIEW_ORIGIN}` })).toBe(PREVIEW_ORIGIN)
  })

  test('does not allow an origin outside CORS_ORIGIN', async () => {
    expect(await getAllowedOrigin({ CORS_ORIGIN: 'http://localhost:9000' })).toBeUndefined()
  })
})
