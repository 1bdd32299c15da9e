import { makeObservable, observable, runInAction } from 'mobx'

/**
 * Serializes writes to storage. The changes of one synchronous action become one `multiSet` and then one
 * `multiRemove`. A failed batch stays pending, and is written again with the next change or by `flushChanges`.
 */
export class WriteQueue {
  hasFailed = false

  #storage
  /** Maps a key to its serialized value, or to `null` for a removal. */
  #pendingChanges = new Map()
  #lastFlush = Promise.resolve()
  #isFlushQueued = false

  constructor(storage) {
    this.#storage = storage
    makeObservable(this, { hasFailed: observable })
  }

  setItem(key, value) {
    this.#pendingChanges.set(key, value)
    this.flushChanges()
  }

  removeItem(key) {
    this.setItem(key, null)
  }

  /** Resolves when every change so far has been attempted. Never rejects: `hasFailed` holds the outcome. */
  flushChanges() {
    if (!this.#isFlushQueued) {
      this.#isFlushQueued = true
      this.#lastFlush = this.#lastFlush.then(() => this.#writePendingChanges())
    }
    return this.#lastFlush
  }

  async #writePendingChanges() {
    const changes = [...this.#pendingChanges]
    this.#pendingChanges.clear()
    this.#isFlushQueued = false

    const entriesToSet = changes.filter(([, value]) => value !== null)
    const keysToRemove = changes.filter(([, value]) => value === null).map(([key]) => key)
    try {
      if (entriesToSet.length > 0) await this.#storage.multiSet(entriesToSet)
      if (keysToRemove.length > 0) await this.#storage.multiRemove(keysToRemove)
      runInAction(() => (this.hasFailed = false))
    } catch {
      // Changes made during the failed write are newer, so they take precedence.
      this.#pendingChanges = new Map([...changes, ...this.#pendingChanges])
      runInAction(() => (this.hasFailed = true))
    }
  }
}
