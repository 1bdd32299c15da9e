import { compareStructural, makeObservable, observable, runInAction } from 'mobx'

/**
 * Makes the system's scheduled notifications equal to a list. Updates run one at a time, so a cancellation always
 * follows the scheduling that it undoes.
 */
export class NotificationScheduler {
  /** Whether the last update was incomplete. The next one tries again. */
  hasFailed = false

  #notifications
  #expectedRequests = []
  #submittedRequestsById = new Map()
  #lastUpdate = Promise.resolve()

  constructor(notifications) {
    this.#notifications = notifications
    makeObservable(this, { hasFailed: observable })
  }

  /** Each of `requests` is an argument of the notifications service's `scheduleNotification`. */
  setRequests(requests) {
    this.#expectedRequests = requests
    this.#enqueueUpdate({ shouldResubmit: false })
  }

  /** Submits every request again. A permission applies only to notifications that are scheduled after it is granted. */
  resubmitRequests() {
    this.#enqueueUpdate({ shouldResubmit: true })
  }

  /** Resolves when every update so far has been attempted. Never rejects: `hasFailed` holds the outcome. */
  flushUpdates() {
    return this.#lastUpdate
  }

  #enqueueUpdate({ shouldResubmit }) {
    this.#lastUpdate = this.#lastUpdate.then(async () => {
      if (shouldResubmit) this.#submittedRequestsById.clear()
      const isComplete = await this.#applyRequests().catch(() => false)
      runInAction(() => (this.hasFailed = !isComplete))
    })
  }

  /** Resolves to whether every call succeeded. */
  async #applyRequests() {
    const scheduledIds = await this.#notifications.getScheduledIds()
    const staleIds = scheduledIds.filter(id => !this.#expectedRequests.some(request => request.id === id))
    const changedRequests = this.#expectedRequests.filter(
      request => !compareStructural(request, this.#submittedRequestsById.get(request.id)),
    )
    const results = await Promise.allSettled([
      ...staleIds.map(id => this.#cancelRequest(id)),
      ...changedRequests.map(request => this.#submitRequest(request)),
    ])
    return results.every(({ status }) => status === 'fulfilled')
  }

  async #cancelRequest(id) {
    this.#submittedRequestsById.delete(id)
    await this.#notifications.cancelNotification(id)
  }

  async #submitRequest(request) {
    await this.#notifications.scheduleNotification(request)
    this.#submittedRequestsById.set(request.id, request)
  }
}
