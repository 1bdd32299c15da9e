import { action, compareStructural, computed, makeObservable, observable, reaction } from 'mobx'
import { MAX_RUNNING_TIMER_COUNT } from '../../domain/limits.js'
import { convertTemperatures } from '../../domain/temperatures.js'
import { sortByNewest } from '../../domain/time.js'
import {
  createExtendedFields,
  createRunningFields,
  getRemainingSec,
  getTimerId,
  MINUTE_SEC,
  sortByUrgency,
} from '../../domain/timers.js'
import { getNotificationText } from '../messages/timers.js'
import { NotificationScheduler } from './timers/NotificationScheduler.js'
import { TimerPermissions } from './timers/TimerPermissions.js'

/** The Timer records. Notifications are derived from the running timers, so no action schedules or cancels one. */
export class TimerStore {
  /** The timer that could not run because of `MAX_RUNNING_TIMER_COUNT`, until the number of running timers changes. */
  refusedTimerId = null

  #database
  #services
  #deviceStore
  #preferencesStore
  #scheduler

  constructor({ database, services, deviceStore, preferencesStore }) {
    this.#database = database
    this.#services = services
    this.#deviceStore = deviceStore
    this.#preferencesStore = preferencesStore
    this.#scheduler = new NotificationScheduler(services.notifications)
    this.permissions = new TimerPermissions({ services, deviceStore, scheduler: this.#scheduler })
    makeObservable(this, {
      refusedTimerId: observable,
      activeTimers: computed,
      runningTimers: computed,
      alertingTimers: computed,
      startTimer: action,
      pauseTimer: action,
      resumeTimer: action,
      addMinute: action,
      acknowledgeTimer: action,
      completeElapsedTimers: action,
      clearRefusal: action,
    })
  }

  /** The timers that are running, paused or alerting, most urgent first. */
  get activeTimers() {
    return sortByUrgency(this.#database.timers.records.filter(timer => !timer.isAcknowledged))
  }

  get runningTimers() {
    return this.activeTimers.filter(timer => timer.state === 'running')
  }

  /** The timers that are done and not yet acknowledged, oldest first. */
  get alertingTimers() {
    return this.activeTimers.filter(timer => timer.state === 'done')
  }

  get canAlertInBackground() {
    return !this.permissions.areNotificationsRefused && !this.#scheduler.hasFailed
  }

  getTimer(timerId) {
    return this.#database.timers.getRecord(timerId)
  }

  getRecipeTimers(recipeId) {
    return this.#database.timers.records.filter(timer => timer.recipeId === recipeId)
  }

  /** Does nothing if the step already has a running or paused timer. */
  startTimer(recipeId, stepId, durationSec) {
    this.completeElapsedTimers()
    const id = getTimerId(recipeId, stepId)
    const stepIndex = this.#findStepIndex({ recipeId, stepId })
    const existingTimer = this.getTimer(id)
    if (stepIndex === -1 || (existingTimer && existingTimer.state !== 'done')) return

    const notificationId = this.#services.createId()
    this.#runTimer({ id, recipeId, stepId, stepIndex, durationSec, notificationId }, durationSec)
    this.permissions.refreshStatus()
  }

  pauseTimer(timerId) {
    this.completeElapsedTimers()
    const timer = this.getTimer(timerId)
    if (timer?.state !== 'running') return
    this.#database.timers.updateRecord(timerId, { state: 'paused', remainingSec: getRemainingSec(timer, Date.now()) })
  }

  resumeTimer(timerId) {
    this.completeElapsedTimers()
    const timer = this.getTimer(timerId)
    if (timer?.state === 'paused') this.#runTimer(timer, timer.remainingSec)
  }

  /** A timer that is done runs again, for one minute from now. */
  addMinute(timerId) {
    this.completeElapsedTimers()
    const timer = this.getTimer(timerId)
    if (!timer) return
    if (timer.state === 'done') this.#runTimer({ ...timer, durationSec: MINUTE_SEC }, MINUTE_SEC)
    else this.#database.timers.updateRecord(timerId, createExtendedFields(timer))
  }

  cancelTimer(timerId) {
    this.#database.timers.deleteRecord(timerId)
  }

  /** Ends the alert of a timer that is done. It stays on its step, unless the recipe has no CookingSession. */
  acknowledgeTimer(timerId) {
    this.completeElapsedTimers()
    const { cookingSessions, timers } = this.#database
    const timer = this.getTimer(timerId)
    if (timer?.state !== 'done') return
    if (cookingSessions.getRecord(timer.recipeId)) timers.updateRecord(timerId, { isAcknowledged: true })
    else timers.deleteRecord(timerId)
  }

  completeElapsedTimers() {
    const elapsedTimers = this.runningTimers.filter(timer => getRemainingSec(timer, Date.now()) === 0)
    elapsedTimers.forEach(({ id }) => this.#database.timers.updateRecord(id, { state: 'done', remainingSec: 0 }))
  }

  clearRefusal() {
    this.refusedTimerId = null
  }

  /** Resolves when the scheduled notifications reflect every change so far. */
  flushNotifications() {
    return this.#scheduler.flushUpdates()
  }

  handleLaunch() {
    this.#handleForeground()
    // A write that stored a new timer can have failed before it removed a cancelled one.
    const excessTimers = sortByNewest(this.runningTimers, 'updatedAt').slice(MAX_RUNNING_TIMER_COUNT)
    excessTimers.forEach(timer => this.pauseTimer(timer.id))

    reaction(
      () => this.#buildNotificationRequests(),
      requests => this.#scheduler.setRequests(requests),
      { equals: compareStructural, fireImmediately: true },
    )
    reaction(
      () => this.runningTimers.length,
      () => this.clearRefusal(),
    )
    reaction(
      () => this.#deviceStore.isForeground,
      isForeground => {
        if (!isForeground) return
        this.#handleForeground()
        this.#scheduler.resubmitRequests()
      },
    )
  }

  repairReferences() {
    const { timers } = this.#database
    for (const timer of timers.records) {
      const stepIndex = this.#findStepIndex(timer)
      if (stepIndex === -1) timers.deleteRecord(timer.id)
      else if (stepIndex !== timer.stepIndex) timers.putRecord({ ...timer, stepIndex })
    }
  }

  handleErase() {
    this.#scheduler.setRequests([])
  }

  /** Applies what changed while the app was not in the foreground. */
  #handleForeground() {
    this.completeElapsedTimers()
    this.permissions.refreshStatus()
    // The in-app banner replaces them.
    this.#services.notifications.dismissDeliveredNotifications()
  }

  #runTimer(timer, remainingSec) {
    if (this.runningTimers.length >= MAX_RUNNING_TIMER_COUNT) this.refusedTimerId = timer.id
    else this.#database.timers.saveRecord({ ...timer, ...createRunningFields(remainingSec, Date.now()) })
  }

  /** Returns -1 if the recipe or the step does not exist. */
  #findStepIndex({ recipeId, stepId }) {
    return this.#database.recipes.getRecord(recipeId)?.steps.findIndex(step => step.id === stepId) ?? -1
  }

  #buildNotificationRequests() {
    const { measurementSystem, timerSoundEnabled } = this.#preferencesStore.preferences
    return this.runningTimers.flatMap(timer => {
      const { notificationId, recipeId, stepId, endsAt } = timer
      const recipe = this.#database.recipes.getRecord(recipeId)
      const step = recipe?.steps.find(({ id }) => id === stepId)
      if (!step) return []
      const text = getNotificationText(timer, recipe.title, convertTemperatures(step.text, measurementSystem))
      return { id: notificationId, ...text, deliverAt: endsAt, hasSound: timerSoundEnabled, data: { recipeId, stepId } }
    })
  }
}
