import { LRUCache } from 'lru-cache'
import { LOOKUP_TIMEOUT_MS, MAX_PANTRY_NAME_LENGTH } from '../../domain/limits.js'
import { truncateText } from '../../domain/text.js'
import { DAY_MS, MINUTE_MS } from '../../domain/time.js'
import { HttpError } from '../HttpError.js'
import { SlidingWindowLimiter } from '../SlidingWindowLimiter.js'

const CACHE_TTL_MS = DAY_MS
const MAX_CACHE_ENTRY_COUNT = 10_000
const PRODUCT_TIMEOUT_MS = LOOKUP_TIMEOUT_MS - 2000
const APPLICATION_ID = 'SimmerDown/1.0'

/** In order of preference. */
const NAME_FIELDS = ['product_name', 'product_name_en', 'generic_name']

function getProductName(product) {
  const name = NAME_FIELDS.map(field => product[field]).find(value => typeof value === 'string' && value.trim())
  return name ? truncateText(name.trim(), MAX_PANTRY_NAME_LENGTH) : null
}

/** Client for the Open Food Facts API, whose rate limit is shared by all users of this server. */
export class ProductClient {
  #baseUrl
  #userAgent
  #limiter
  #cache = new LRUCache({
    max: MAX_CACHE_ENTRY_COUNT,
    ttl: CACHE_TTL_MS,
    fetchMethod: async barcode => ({ name: await this.#fetchProductName(barcode) }),
  })

  constructor({ baseUrl, contactEmail, lookupsPerMinute }) {
    this.#baseUrl = baseUrl
    this.#userAgent = contactEmail ? `${APPLICATION_ID} (${contactEmail})` : APPLICATION_ID
    this.#limiter = new SlidingWindowLimiter({ limit: lookupsPerMinute, windowMs: MINUTE_MS })
  }

  /**
   * Returns the name for a normalized `barcode`, or `null` if the product is unknown or has no name. Concurrent
   * lookups of one barcode share one request. A failure throws a 503 and is not cached.
   */
  async findProductName(barcode) {
    const { name } = await this.#cache.fetch(barcode)
    return name
  }

  async #fetchProductName(barcode) {
    const { isAllowed, retryAfterSeconds } = this.#limiter.tryAcquire()
    if (!isAllowed) throw new HttpError(503, 'Product database lookup limit reached', { retryAfterSeconds })

    const response = await this.#sendRequest(barcode)
    const body = await response.json().catch(() => null)
    if (response.ok && body?.product) return getProductName(body.product)
    if (response.status === 404 && body?.status === 'failure') return null
    throw new HttpError(503, `Product database responded with status ${response.status} and no product`)
  }

  async #sendRequest(barcode) {
    const url = new URL(`/api/v3/product/${encodeURIComponent(barcode)}`, this.#baseUrl)
    url.search = new URLSearchParams({ fields: NAME_FIELDS.join(','), lc: 'en' })
    const signal = AbortSignal.timeout(PRODUCT_TIMEOUT_MS)
    try {
      return await fetch(url, { headers: { 'user-agent': this.#userAgent }, signal })
    } catch {
      const cause = signal.aborted ? `did not respond within ${PRODUCT_TIMEOUT_MS} ms` : 'is unreachable'
      throw new HttpError(503, `Product database ${cause}`)
    }
  }
}
