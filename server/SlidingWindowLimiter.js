/** Allows at most `limit` operations in any period of `windowMs`. The state is per process. */
export class SlidingWindowLimiter {
  #limit
  #windowMs
  #expiryTimes = []

  constructor({ limit, windowMs }) {
    this.#limit = limit
    this.#windowMs = windowMs
  }

  /** Records all `count` operations or none. `count` must not exceed `limit`. */
  tryAcquire(count = 1) {
    const now = Date.now()
    while (this.#expiryTimes[0] <= now) this.#expiryTimes.shift()

    const excessCount = this.#expiryTimes.length + count - this.#limit
    if (excessCount > 0) {
      return { isAllowed: false, retryAfterSeconds: Math.ceil((this.#expiryTimes[excessCount - 1] - now) / 1000) }
    }
    this.#expiryTimes.push(...Array(count).fill(now + this.#windowMs))
    return { isAllowed: true }
  }
}
