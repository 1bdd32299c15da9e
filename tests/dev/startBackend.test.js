import { startBackend } from '../../dev/startBackend.js'
import { startStubModelServer } from '../../dev/stubModelServer.js'
import { buildModelEnvironment, closeAfterTest, startTestBackend } from '../support/backendHelpers.js'

describe('startBackend', () => {
  test('uses a configured model instead of starting the stub', async () => {
    const model = closeAfterTest(await startStubModelServer())
    const backend = await startTestBackend(buildModelEnvironment(model.url))

    await backend.requestRecipes()

    expect(backend.stubModel).toBeNull()
    expect(model.requests[0].body.model).toBe('test-model')
  })

  test('keeps the default rate limit with a configured model', async () => {
    const backend = await startTestBackend(buildModelEnvironment())

    const { headers } = await backend.sendRequest('/v1/playlists/sad')

    expect(headers.get('x-ratelimit-limit')).toBe('20')
  })

  test('reports a partial model configuration', async () => {
    await expect(startBackend({ environment: { MODEL_API_KEY: 'key' } })).rejects.toThrow('MODEL_BASE_URL is required')
  })

  test('reports an invalid stub mode', async () => {
    await expect(startBackend({ environment: { STUB_MODEL_MODE: 'fast' } })).rejects.toThrow('STUB_MODEL_MODE must be')
  })

  test('allows requests from the browser preview', async () => {
    const backend = await startTestBackend()

    const { headers } = await backend.sendRequest('/health', { headers: { origin: 'http://localhost:8081' } })

    expect(headers.get('access-control-allow-origin')).toBe('*')
  })
})
