/**
 * `code` is 'unconfigured', 'cancelled', 'timeout', 'network', 'bad-request', 'not-found', 'rate-limited', 'server'
 * or 'invalid-response'.
 */
export class BackendError extends Error {
  constructor(code, options) {
    super(`Backend request failed with code "${code}"`, options)
    this.name = 'BackendError'
    this.code = code
  }
}
