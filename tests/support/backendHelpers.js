import { once } from 'node:events'
import { createServer } from 'node:http'
import { setTimeout as sleep } from 'node:timers/promises'
import { startBackend } from '../../dev/startBackend.js'

const POLL_INTERVAL_MS = 5
const openServers = []

afterEach(() => Promise.all(openServers.splice(0).map(server => server.close())))

/** Starts with the JPEG signature, which is all that the server inspects. */
export const JPEG_BYTES = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex')

/** Closes `server` after the current test, and returns it. */
export function closeAfterTest(server) {
  openServers.push(server)
  return server
}

/** Starts the backend with its stubs for one test. Each request method returns `{ status, headers, body }`. */
export async function startTestBackend(environment = {}) {
  const logLines = []
  const logStream = { write: line => logLines.push(line) }
  const backend = closeAfterTest(await startBackend({ environment: { LOG_LEVEL: 'info', ...environment }, logStream }))

  async function sendRequest(path, options) {
    const response = await fetch(backend.url + path, options)
    return { status: response.status, headers: response.headers, body: await response.json() }
  }

  function requestRecipes(fields = {}, { headers, signal } = {}) {
    return sendRequest('/v1/recipes', {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify({ mood: 'angry', intensity: 3, ...fields }),
      signal,
    })
  }

  function uploadPhoto({ bytes = JPEG_BYTES, fieldName = 'photo', signal } = {}) {
    const body = new FormData()
    body.append(fieldName, new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg')
    return sendRequest('/v1/pantry/photo', { method: 'POST', body, signal })
  }

  const lookUpBarcode = (code, options) => sendRequest(`/v1/barcode/${code}`, options)

  return { ...backend, logLines, sendRequest, requestRecipes, uploadPhoto, lookUpBarcode }
}

/** Starts a loopback server for a response that the stubs have no mode for, and returns its URL. */
export async function startUpstreamServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1')
  await once(server, 'listening')
  closeAfterTest({ close: () => server.close().closeAllConnections() })
  return `http://127.0.0.1:${server.address().port}`
}

/** Returns a request handler that always replies with `body` as JSON. */
export const createJsonHandler = (statusCode, body) => (request, response) =>
  response.writeHead(statusCode, { 'content-type': 'application/json' }).end(JSON.stringify(body))

export const buildModelEnvironment = (url = 'http://127.0.0.1/v1') => ({
  MODEL_BASE_URL: url,
  MODEL_API_KEY: 'test-api-key',
  MODEL_NAME: 'test-model',
})

export async function waitUntil(isConditionMet) {
  while (!isConditionMet()) await sleep(POLL_INTERVAL_MS, undefined, { ref: false })
}
