import { buildServer } from '../server/buildServer.js'
import { loadConfig } from '../server/config.js'
import { omitEmptyVariables } from '../server/environment.js'
import { startStubModelServer } from './stubModelServer.js'
import { loadStubOptions } from './stubOptions.js'
import { startStubProductServer } from './stubProductServer.js'

/** A stub costs nothing to call, and a test suite sends all its requests from one address. */
const STUB_REQUEST_LIMIT = '1000000'

const createStubModelVariables = stubModel => ({
  MODEL_BASE_URL: stubModel.url,
  MODEL_API_KEY: 'stub-key',
  MODEL_NAME: 'stub-model',
  MAX_MODEL_CALLS_PER_DAY: STUB_REQUEST_LIMIT,
  RATE_LIMIT_PER_MINUTE: STUB_REQUEST_LIMIT,
})

const createStubProductVariables = stubProducts => ({
  PRODUCT_API_URL: stubProducts.url,
  PRODUCT_LOOKUPS_PER_MINUTE: STUB_REQUEST_LIMIT,
})

/** A partial configuration counts, so that its missing variables are reported instead of hidden by the stub. */
export function isModelConfigured(environment) {
  return Boolean(environment.MODEL_BASE_URL || environment.MODEL_API_KEY || environment.MODEL_NAME)
}

/**
 * Starts the real backend in this process, with a stub server for each upstream service that `environment` does not
 * configure. Unless `environment` says otherwise, it allows every origin and logs nothing.
 *
 * @param options.port 0 selects a free port.
 * @param options.environment The variables of .env.example. `process.env` is not read.
 * @returns `stubModel` and `stubProducts` are `null` where the real service is configured.
 */
export async function startBackend({ host = '127.0.0.1', port = 0, environment = {}, logStream } = {}) {
  const stubOptions = loadStubOptions(environment)
  const stubModel = isModelConfigured(environment) ? null : await startStubModelServer(stubOptions.model)
  const stubProducts = environment.PRODUCT_API_URL ? null : await startStubProductServer(stubOptions.products)
  let backend

  async function closeServers() {
    backend?.server.closeAllConnections()
    await backend?.close()
    await Promise.all([stubModel?.close(), stubProducts?.close()])
  }

  try {
    const config = loadConfig({
      CORS_ORIGIN: '*',
      LOG_LEVEL: 'silent',
      ...(stubModel && createStubModelVariables(stubModel)),
      ...(stubProducts && createStubProductVariables(stubProducts)),
      ...omitEmptyVariables(environment),
    })
    backend = await buildServer(config, { logStream })
    return { url: await backend.listen({ host, port }), stubModel, stubProducts, close: closeServers }
  } catch (error) {
    await closeServers()
    throw error
  }
}
