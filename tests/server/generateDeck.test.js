import Fastify from 'fastify'
import { validatorCompiler } from 'fastify-type-provider-zod'
import { handleError } from '../../server/handleError.js'
import { HttpError } from '../../server/HttpError.js'
import { registerRecipesRoute } from '../../server/routes/recipes.js'
import { buildRecipeContent, buildRecipeOutput } from '../support/modelOutputFixtures.js'

/** Requests a deck from the route with a fake model client, and returns once its 8 `calls` are pending. */
async function startDeckRequest() {
  const calls = []
  const modelClient = {
    reserveCalls: () => {},
    completeTextPrompt: (prompt, signal) =>
      new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(signal.reason))
        calls.push({ signal, resolve, reject })
      }),
  }
  const server = Fastify().setValidatorCompiler(validatorCompiler).setErrorHandler(handleError)
  await server.register(registerRecipesRoute, { modelClient, recipesPerModelCall: 1 })

  const response = server
    .inject({ method: 'POST', url: '/v1/recipes', payload: { mood: 'calm', intensity: 2 } })
    .then(({ statusCode, body }) => ({ status: statusCode, ...JSON.parse(body) }))
  while (calls.length < 8) await new Promise(setImmediate)
  return { calls, response }
}

const resolveCall = (call, ...titles) =>
  call.resolve(buildRecipeOutput(...titles.map(title => buildRecipeContent({ title }))))

const resolveCalls = calls => calls.forEach((call, index) => resolveCall(call, `Dish ${index}`))

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }))
afterEach(() => jest.useRealTimers())

describe('deck generation', () => {
  test('loses only the recipes of failed and malformed calls', async () => {
    const { calls, response } = await startDeckRequest()

    calls[0].reject(new HttpError(502, 'Model refused the request'))
    calls[1].resolve('{"recipes":[{"title":')
    resolveCalls(calls.slice(2))

    expect((await response).recipes).toHaveLength(6)
  })

  test('drops titles that differ only in case, accents and punctuation', async () => {
    const { calls, response } = await startDeckRequest()

    resolveCall(calls[0], 'Crème Brûlée')
    resolveCall(calls[1], 'creme-brulee!')
    resolveCalls(calls.slice(2))

    expect((await response).recipes).toHaveLength(7)
  })

  test('ignores recipes beyond the number that a call asked for', async () => {
    const { calls, response } = await startDeckRequest()

    resolveCall(calls[0], 'Risotto', 'Focaccia')
    resolveCalls(calls.slice(1))

    expect((await response).recipes).toHaveLength(8)
  })

  test('includes recipes that arrive within 3 s of the sixth, and no later ones', async () => {
    const { calls, response } = await startDeckRequest()

    resolveCalls(calls.slice(0, 6))
    await jest.advanceTimersByTimeAsync(2999)
    resolveCall(calls[6], 'Risotto')
    await jest.advanceTimersByTimeAsync(1)
    resolveCall(calls[7], 'Focaccia')

    expect((await response).recipes).toHaveLength(7)
  })

  test('does not count an invalid recipe toward the six', async () => {
    const { calls } = await startDeckRequest()

    resolveCalls(calls.slice(0, 5))
    resolveCall(calls[5], '')
    await jest.advanceTimersByTimeAsync(10_000)

    expect(calls[7].signal.aborted).toBe(false)
  })

  test('returns the recipes that have arrived at 27 s', async () => {
    const { calls, response } = await startDeckRequest()

    await jest.advanceTimersByTimeAsync(26_999)
    resolveCall(calls[0], 'Risotto')
    await jest.advanceTimersByTimeAsync(1)
    resolveCalls(calls.slice(1))

    expect(await response).toMatchObject({ status: 200, recipes: [{ title: 'Risotto' }] })
  })

  test('responds 504 when no recipe has arrived at 27 s', async () => {
    const { response } = await startDeckRequest()

    await jest.advanceTimersByTimeAsync(27_000)

    expect(await response).toEqual({ status: 504, message: 'Model API did not respond within 27000 ms' })
  })

  test('responds 500 without the message of an unexpected error', async () => {
    const { calls, response } = await startDeckRequest()

    calls.forEach(call => call.reject(new TypeError('internal detail')))

    expect(await response).toEqual({ status: 500, message: 'Internal server error' })
  })
})
