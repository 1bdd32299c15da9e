import { json as readJson } from 'node:stream/consumers'
import { ModelClient } from '../../server/clients/ModelClient.js'
import { loadConfig } from '../../server/config.js'
import { buildModelEnvironment, createJsonHandler, startUpstreamServer } from '../support/backendHelpers.js'

const PROMPT = { messages: [{ role: 'user', content: 'Hello' }], responseFormat: { type: 'json_schema' } }

const buildCompletion = (message, finishReason = 'stop') => ({ choices: [{ message, finish_reason: finishReason }] })

async function callModel(handleRequest, { variables, signal = new AbortController().signal } = {}) {
  const url = await startUpstreamServer(handleRequest)
  const client = new ModelClient(loadConfig({ ...buildModelEnvironment(url), ...variables }).model)
  return client.completeTextPrompt(PROMPT, signal)
}

async function captureRequest(variables) {
  let capturedRequest
  const handleRequest = async (request, response) => {
    capturedRequest = { headers: request.headers, body: await readJson(request) }
    createJsonHandler(200, buildCompletion({ content: '{}' }))(request, response)
  }
  await callModel(handleRequest, { variables })
  return capturedRequest
}

describe('ModelClient', () => {
  test('authenticates with MODEL_API_KEY', async () => {
    expect((await captureRequest()).headers.authorization).toBe('Bearer test-api-key')
  })

  test('sends only the model, the messages and the response format', async () => {
    const { body } = await captureRequest()

    expect(body).toEqual({ model: 'test-model', messages: PROMPT.messages, response_format: PROMPT.responseFormat })
  })

  test('omits the response format when MODEL_STRUCTURED_OUTPUT is false', async () => {
    const { body } = await captureRequest({ MODEL_STRUCTURED_OUTPUT: 'false' })

    expect(body).not.toHaveProperty('response_format')
  })

  test.each([
    ['a refusal', buildCompletion({ content: null, refusal: 'No.' }), 'Model refused the request'],
    ['filtered output', buildCompletion({ content: '' }, 'content_filter'), 'Model refused the request'],
    ['truncated output', buildCompletion({ content: '{' }, 'length'), 'Model output is truncated'],
    ['a response without choices', {}, 'Model response has no text content'],
  ])('reports %s', async (_, completion, message) => {
    await expect(callModel(createJsonHandler(200, completion))).rejects.toMatchObject({ statusCode: 502, message })
  })

  test('reports a reset connection', async () => {
    await expect(callModel(request => request.socket.destroy())).rejects.toThrow('Model API is unreachable')
  })

  test('does not retry a failed call', async () => {
    const handleRequest = jest.fn(createJsonHandler(429, { error: { message: 'Rate limit reached' } }))

    await expect(callModel(handleRequest)).rejects.toThrow('Model API responded with status 429')
    expect(handleRequest).toHaveBeenCalledTimes(1)
  })

  test('rejects with the abort reason while the response body is incomplete', async () => {
    const controller = new AbortController()
    const reason = new Error('Timeout')
    const handleRequest = (request, response) =>
      response.writeHead(200, { 'content-type': 'application/json' }).write('{', () => controller.abort(reason))

    await expect(callModel(handleRequest, { signal: controller.signal })).rejects.toBe(reason)
  })
})
