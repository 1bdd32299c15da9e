import { AxiosError, create, isCancel } from 'axios'
import { z } from 'zod'
import { LOOKUP_TIMEOUT_MS, RECIPE_REQUEST_TIMEOUT_MS } from '../../domain/limits.js'
import { BackendError } from './BackendError.js'

// Each recipe is validated on its own later, so that an invalid one costs only itself.
const recipesResponseSchema = z.object({ recipes: z.array(z.unknown()) })
const ingredientsResponseSchema = z.object({ ingredients: z.array(z.string()) })
const productResponseSchema = z.object({ name: z.string().min(1) })
const playlistsResponseSchema = z.object({
  playlists: z.array(
    z.object({ name: z.string(), externalId: z.string(), openUrl: z.httpUrl(), imageUrl: z.httpUrl().nullable() }),
  ),
})

const ERROR_CODES_BY_STATUS = { 400: 'bad-request', 404: 'not-found', 429: 'rate-limited' }

function getErrorCode(axiosError, elapsedMs) {
  if (isCancel(axiosError)) return 'cancelled'
  if (axiosError.code === AxiosError.ECONNABORTED) return 'timeout'
  // Android reports a timeout as a network error.
  if (!axiosError.response) return elapsedMs >= axiosError.config?.timeout ? 'timeout' : 'network'
  return ERROR_CODES_BY_STATUS[axiosError.response.status] ?? 'server'
}

/** The app's only network client. Every method accepts an abort `signal` and rejects with a `BackendError`. */
export class BackendClient {
  #httpClient

  constructor(baseUrl) {
    this.isConfigured = Boolean(baseUrl)
    this.#httpClient = create({ baseURL: baseUrl, withCredentials: false })
  }

  async requestRecipes(request, { signal } = {}) {
    const config = { method: 'post', url: '/v1/recipes', data: request, timeout: RECIPE_REQUEST_TIMEOUT_MS, signal }
    return (await this.#sendRequest(config, recipesResponseSchema)).recipes
  }

  /** `uploadPart` comes from the files service's `createUploadPart`. */
  async recognizeIngredients(uploadPart, { signal } = {}) {
    const data = new FormData()
    data.append('photo', uploadPart)
    // Android rejects a multipart body under axios's default content type. The platform adds the boundary.
    const headers = { 'Content-Type': 'multipart/form-data' }
    const config = { method: 'post', url: '/v1/pantry/photo', data, headers, signal }
    return (await this.#sendRequest(config, ingredientsResponseSchema)).ingredients
  }

  async getProductName(barcode, { signal } = {}) {
    const config = { url: `/v1/barcode/${encodeURIComponent(barcode)}`, signal }
    return (await this.#sendRequest(config, productResponseSchema)).name
  }

  async getPlaylists(mood, { signal } = {}) {
    return (await this.#sendRequest({ url: `/v1/playlists/${mood}`, signal }, playlistsResponseSchema)).playlists
  }

  async #sendRequest(config, responseSchema) {
    if (!this.isConfigured) throw new BackendError('unconfigured')
    const startTime = Date.now()
    const response = await this.#httpClient.request({ timeout: LOOKUP_TIMEOUT_MS, ...config }).catch(error => {
      throw new BackendError(getErrorCode(error, Date.now() - startTime), { cause: error })
    })
    // A captive portal answers 200 with HTML, which fails here.
    const result = responseSchema.safeParse(response.data)
    if (!result.success) throw new BackendError('invalid-response', { cause: result.error })
    return result.data
  }
}
