import { once } from 'node:events'
import { createServer } from 'node:http'
import { Axios, AxiosError } from 'axios'
import { BackendClient } from '../../../app/api/BackendClient.js'

const REQUEST = { mood: 'angry', intensity: 4 }

let server

/** Returns a client of a loopback server that answers every request with `handleRequest`. */
async function startClient(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1')
  await once(server, 'listening')
  return new BackendClient(`http://127.0.0.1:${server.address().port}`)
}

const createResponder = (status, body) => (request, response) => response.writeHead(status).end(body)

afterEach(() => {
  server?.closeAllConnections()
  server?.close()
  jest.restoreAllMocks()
})

test('requestRecipes returns the recipes of the response', async () => {
  const client = await startClient(createResponder(200, '{"recipes":[{"title":"Roti"}]}'))

  await expect(client.requestRecipes(REQUEST)).resolves.toEqual([{ title: 'Roti' }])
})

test.each([
  [200, '<html>Sign in to this Wi-Fi</html>', 'invalid-response'],
  [400, '{}', 'bad-request'],
  [404, '{}', 'not-found'],
  [429, '{}', 'rate-limited'],
  [503, '{}', 'server'],
])('status %i with body %j rejects with code %s', async (status, body, code) => {
  const client = await startClient(createResponder(status, body))

  await expect(client.requestRecipes(REQUEST)).rejects.toMatchObject({ code })
})

test('a dropped connection rejects with code network', async () => {
  const client = await startClient(request => request.socket.destroy())

  await expect(client.requestRecipes(REQUEST)).rejects.toMatchObject({ code: 'network' })
})

test('an aborted request rejects with code cancelled', async () => {
  const controller = new AbortController()
  const client = await startClient(() => controller.abort())

  await expect(client.requestRecipes(REQUEST, { signal: controller.signal })).rejects.toMatchObject({
    code: 'cancelled',
  })
})

test('a client without a base URL rejects with code unconfigured', async () => {
  await expect(new BackendClient(undefined).requestRecipes(REQUEST)).rejects.toMatchObject({ code: 'unconfigured' })
})

test.each([
  ['requestRecipes', 30_000, REQUEST],
  ['recognizeIngredients', 10_000, new Blob([])],
  ['getProductName', 10_000, '036000291452'],
  ['getPlaylists', 10_000, 'angry'],
])('%s times out after %i ms', async (methodName, timeout, argument) => {
  const request = jest.spyOn(Axios.prototype, 'request').mockRejectedValue(new AxiosError('', AxiosError.ECONNABORTED))
  const client = await startClient(() => {})

  await expect(client[methodName](argument)).rejects.toMatchObject({ code: 'timeout' })
  expect(request.mock.lastCall[0].timeout).toBe(timeout)
})

test('a network error at the timeout, as Android reports it, rejects with code timeout', async () => {
  jest.spyOn(Axios.prototype, 'request').mockImplementation(async config => {
    const timeoutTime = Date.now() + config.timeout
    jest.spyOn(Date, 'now').mockReturnValue(timeoutTime)
    throw new AxiosError('', AxiosError.ERR_NETWORK, config)
  })
  const client = await startClient(() => {})

  await expect(client.requestRecipes(REQUEST)).rejects.toMatchObject({ code: 'timeout' })
})

test('getProductName keeps scanned text within one path segment', async () => {
  const client = await startClient((request, response) => response.end(JSON.stringify({ name: request.url })))

  await expect(client.getProductName('12/34?5')).resolves.toBe('/v1/barcode/12%2F34%3F5')
})
