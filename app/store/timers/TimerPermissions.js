import { makeObservable, observable, runInAction } from 'mobx'

/** The permissions that let a timer ring while the app is closed: notifications and, on Android, exact alarms. */
export class TimerPermissions {
  /** 'granted', 'undetermined', 'denied' or 'blocked', and `null` until it is read. */
  notificationStatus = null

  #notifications
  #links
  #deviceStore
  #scheduler

  constructor({ services, deviceStore, scheduler }) {
    this.#notifications = services.notifications
    this.#links = services.links
    this.#deviceStore = deviceStore
    this.#scheduler = scheduler
    makeObservable(this, { notificationStatus: observable })
  }

  /** Whether the system's dialog can appear. 'denied' is no proof of a refusal: Android 13 starts with that status. */
  get canRequestNotifications() {
    return ['undetermined', 'denied'].includes(this.notificationStatus)
  }

  /** The permission to explain once a timer runs: 'notifications', 'exactAlarms' or `null`. */
  get unexplainedPermission() {
    const { hasExplainedNotifications, hasExplainedExactAlarms } = this.#deviceStore.deviceState
    if (this.canRequestNotifications && !hasExplainedNotifications) return 'notifications'
    const needsExactAlarms = this.notificationStatus === 'granted' && this.#notifications.isExactAlarmDeniedByDefault
    return needsExactAlarms && !hasExplainedExactAlarms ? 'exactAlarms' : null
  }

  /** Whether the user has refused notifications, in the system's dialog or in the explanation before it. */
  get areNotificationsRefused() {
    if (this.canRequestNotifications) return this.#deviceStore.deviceState.hasExplainedNotifications
    return this.notificationStatus === 'blocked'
  }

  /** `permission` is a value of `unexplainedPermission`. */
  markExplained(permission) {
    const fieldName = permission === 'notifications' ? 'hasExplainedNotifications' : 'hasExplainedExactAlarms'
    this.#deviceStore.updateDeviceState({ [fieldName]: true })
  }

  async refreshStatus() {
    await this.#storeStatus(this.#notifications.getPermissionStatus())
  }

  /** Shows the system's dialog if it can still be shown, and otherwise the app's page in the system settings. */
  async requestNotifications() {
    if (!this.canRequestNotifications) return this.#links.openSystemSettings()
    this.markExplained('notifications')
    await this.#storeStatus(this.#notifications.requestPermission())
    this.#scheduler.resubmitRequests()
  }

  async requestExactAlarms() {
    this.markExplained('exactAlarms')
    await this.#notifications.openExactAlarmSettings().catch(() => this.#links.openSystemSettings())
    this.#scheduler.resubmitRequests()
  }

  async #storeStatus(statusPromise) {
    // A status that cannot be read counts as blocked, so that the user is told not to rely on notifications.
    const status = await statusPromise.catch(() => 'blocked')
    runInAction(() => (this.notificationStatus = status))
  }
}
