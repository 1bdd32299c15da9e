/** An expected failure. `message` is sent to the client and logged, so it must hold no user input or upstream text. */
export class HttpError extends Error {
  constructor(statusCode, message, { retryAfterSeconds } = {}) {
    super(message)
    this.name = 'HttpError'
    this.statusCode = statusCode
    this.retryAfterSeconds = retryAfterSeconds
  }
}
