import corsPlugin from '@fastify/cors'
import rateLimitPlugin from '@fastify/rate-limit'
import Fastify, { LogController } from 'fastify'
import { validatorCompiler } from 'fastify-type-provider-zod'
import { ModelClient } from './clients/ModelClient.js'
import { ProductClient } from './clients/ProductClient.js'
import { handleError } from './handleError.js'
import { registerBarcodeRoute } from './routes/barcode.js'
import { registerHealthRoute } from './routes/health.js'
import { registerPantryPhotoRoute } from './routes/pantryPhoto.js'
import { registerPlaylistsRoute } from './routes/playlists.js'
import { registerRecipesRoute } from './routes/recipes.js'

/** Fits a recipe request whose three lists are full, at three UTF-8 bytes per character. */
const MAX_JSON_BODY_BYTES = 512 * 1024
const REQUEST_RECEIVE_TIMEOUT_MS = 30_000

/** Replaces Fastify's request log, which holds the client address and the URL with its barcode. */
async function logResponse(request, reply) {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    },
    'Request completed',
  )
}

/**
 * Returns the Fastify instance, not yet listening.
 *
 * @param config The result of `loadConfig`.
 * @param options.logStream Receives the JSON log lines. Defaults to standard output.
 */
export async function buildServer(config, { logStream } = {}) {
  const server = Fastify({
    logger: { level: config.logLevel, stream: logStream },
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    trustProxy: config.trustProxy,
  })
  server.setValidatorCompiler(validatorCompiler)
  server.setErrorHandler(handleError)
  server.addHook('onResponse', logResponse)
  // A connection that is busy at shutdown would otherwise hold the process for the whole keep-alive timeout.
  server.addHook('preClose', async () => {
    server.server.keepAliveTimeout = 1
  })

  if (config.corsOrigins.length > 0) {
    await server.register(corsPlugin, { origin: config.corsOrigins, exposedHeaders: ['retry-after'] })
  }
  await server.register(rateLimitPlugin, { global: false })

  // Each route counts separately, so scanning a shelf of barcodes does not block the next recipe request.
  const rateLimit = { max: config.rateLimitPerMinute, timeWindow: '1 minute' }
  const modelClient = new ModelClient(config.model)
  const productClient = new ProductClient(config.products)
  const { recipesPerModelCall } = config

  await server.register(registerHealthRoute)
  await server.register(registerRecipesRoute, { rateLimit, modelClient, recipesPerModelCall })
  await server.register(registerPantryPhotoRoute, { rateLimit, modelClient })
  await server.register(registerBarcodeRoute, { rateLimit, productClient })
  await server.register(registerPlaylistsRoute, { rateLimit })
  return server
}
