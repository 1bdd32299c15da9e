import Fastify from 'fastify'
import { LOOKUP_TIMEOUT_MS } from '../domain/limits.js'
import { productModeSchema } from './stubOptions.js'
import { waitWhileConnected } from './waitWhileConnected.js'

const SLOW_MODE_DELAY_MS = LOOKUP_TIMEOUT_MS + 5000

const PRODUCTS_BY_CODE = new Map([
  ['0036000291452', { product_name: 'Oat milk', product_name_en: 'Oat milk', generic_name: 'Oat drink' }],
  ['0042100005264', { product_name: 'Chickpeas', product_name_en: 'Chickpeas', generic_name: '' }],
  ['4006381333931', { product_name: '', product_name_en: 'Dark chocolate', generic_name: '' }],
  ['96385074', { generic_name: 'Dijon mustard' }],
  ['5901234123457', { product_name: '' }],
])

/** Open Food Facts strips leading zeros, then pads the code to 8 or 13 digits. */
function padCode(code) {
  const digits = code.replace(/^0+/, '')
  return digits.padStart(digits.length <= 8 ? 8 : 13, '0')
}

function sendErrorPage(reply, statusCode, title) {
  return reply.code(statusCode).type('text/html').send(`<html><body><h1>${title}</h1></body></html>`)
}

function sendProduct(reply, code) {
  const product = PRODUCTS_BY_CODE.get(code)
  if (!product) {
    const result = { id: 'product_not_found', name: 'Product not found' }
    return reply.code(404).send({ code, status: 'failure', result, errors: [], warnings: [] })
  }
  const result = { id: 'product_found', name: 'Product found' }
  return reply.send({ code, status: 'success', result, product, errors: [], warnings: [] })
}

/**
 * Starts a server on loopback that answers like version 3 of the Open Food Facts product API.
 *
 * @param options.mode One of `productModeSchema`. See docs/development-backend.md.
 * @returns `url` is the value for PRODUCT_API_URL. `requests` gains `{ code, query, userAgent }` per lookup.
 */
export async function startStubProductServer({ port = 0, mode } = {}) {
  let currentMode = productModeSchema.parse(mode)
  const requests = []
  const server = Fastify({ forceCloseConnections: true })

  server.get('/api/v3/product/:code', async ({ params, query, headers }, reply) => {
    requests.push({ code: params.code, query, userAgent: headers['user-agent'] })
    if (currentMode === 'rate-limit') return sendErrorPage(reply, 429, 'Too Many Requests')
    if (currentMode === 'error') return sendErrorPage(reply, 503, 'Service Unavailable')
    if (currentMode === 'slow') await waitWhileConnected(reply, SLOW_MODE_DELAY_MS)
    return sendProduct(reply, padCode(params.code))
  })

  return {
    url: await server.listen({ host: '127.0.0.1', port }),
    requests,
    setMode(nextMode) {
      currentMode = productModeSchema.parse(nextMode)
    },
    close: () => server.close(),
  }
}
