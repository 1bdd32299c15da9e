import { MOODS } from '../../domain/enums.js'
import { recipeSchema } from '../../domain/schemas/recipe.js'
import { startTestBackend, waitUntil } from '../support/backendHelpers.js'

describe('POST /v1/recipes', () => {
  test.each(MOODS)('returns 8 valid suggestions tagged %s', async mood => {
    const backend = await startTestBackend()

    const { body } = await backend.requestRecipes({ mood })

    expect(body.recipes).toHaveLength(8)
    for (const recipe of body.recipes) {
      expect(recipeSchema.parse(recipe)).toEqual(recipe)
      expect(recipe).toMatchObject({ source: 'ai', status: 'suggested', sessionId: null, moodTags: [mood] })
    }
  })

  test.each([
    ['1', 8],
    ['2', 4],
    ['4', 2],
    ['8', 1],
  ])('fills the deck with RECIPES_PER_MODEL_CALL=%s in %i calls', async (recipesPerCall, expectedCallCount) => {
    const backend = await startTestBackend({ RECIPES_PER_MODEL_CALL: recipesPerCall })

    const { body } = await backend.requestRecipes()

    expect(body.recipes).toHaveLength(8)
    expect(backend.stubModel.requests).toHaveLength(expectedCallCount)
  })

  test('leaves allergy filtering to the app', async () => {
    const backend = await startTestBackend({ STUB_MODEL_MODE: 'peanuts' })

    const { body } = await backend.requestRecipes({ allergies: 'peanut' })

    expect(JSON.stringify(body.recipes)).toMatch(/peanut/i)
  })

  test.each([
    ['mood', undefined],
    ['mood', 'hungry'],
    ['intensity', 6],
    ['intensity', '3'],
    ['note', 'a'.repeat(121)],
    ['diets', ['keto']],
    ['measurementSystem', 'imperial'],
    ['pantryNames', Array(501).fill('egg')],
  ])('responds 400 naming an invalid %s', async (field, value) => {
    const backend = await startTestBackend()

    const response = await backend.requestRecipes({ [field]: value })

    expect(response).toMatchObject({ status: 400, body: { message: expect.stringContaining(field) } })
    expect(backend.stubModel.requests).toEqual([])
  })

  test('responds 400 to a body that is not JSON', async () => {
    const backend = await startTestBackend()
    const options = { method: 'POST', headers: { 'content-type': 'application/json' }, body: '{"mood":' }

    expect(await backend.sendRequest('/v1/recipes', options)).toMatchObject({ status: 400 })
  })

  test('accepts 500 maximum-length entries of three-byte characters in every list', async () => {
    const backend = await startTestBackend()
    const entries = Array(500).fill('麺'.repeat(80))

    const response = await backend.requestRecipes({ pantryNames: entries, avoidTitles: entries, likedTitles: entries })

    expect(response.status).toBe(200)
  })

  test('responds 413 to a body over the size limit', async () => {
    const backend = await startTestBackend()

    expect(await backend.requestRecipes({ note: 'a'.repeat(512 * 1024) })).toMatchObject({ status: 413 })
  })

  test.each([
    ['error', 'Model API responded with status 500'],
    ['malformed', 'Model output is not valid JSON'],
  ])('responds 502 with the cause when the model is in %s mode', async (mode, message) => {
    const backend = await startTestBackend({ STUB_MODEL_MODE: mode })

    expect(await backend.requestRecipes()).toMatchObject({ status: 502, body: { message } })
  })

  test('forwards no unknown field to the model', async () => {
    const backend = await startTestBackend()

    await backend.requestRecipes({ deviceId: 'device-1234' })

    expect(JSON.stringify(backend.stubModel.requests)).not.toContain('device-1234')
  })

  test('aborts the model calls when the client disconnects', async () => {
    const backend = await startTestBackend({ STUB_MODEL_FIRST_TOKEN_MS: '20000' })
    const { requests } = backend.stubModel
    const controller = new AbortController()
    const response = backend.requestRecipes({}, { signal: controller.signal })
    await waitUntil(() => requests.length === 8)

    controller.abort()

    await expect(response).rejects.toMatchObject({ name: 'AbortError' })
    await waitUntil(() => requests.every(request => request.isAborted))
  })
})
