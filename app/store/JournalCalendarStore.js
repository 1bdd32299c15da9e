import { addMonths } from 'date-fns/addMonths'
import { action, computed, makeObservable, observable } from 'mobx'
import { getDayStart, getMonthStart, selectMonthCookLogs } from '../../domain/journal/calendar.js'
import { groupCookLogs } from '../../domain/journal/groupCookLogs.js'
import { findObservation } from '../../domain/journal/observation.js'

/** The month and day that the Journal tab shows. Each is identified by its start, in epoch milliseconds. */
export class JournalCalendarStore {
  selectedMonthStart = null
  selectedDayStart = null

  #journalStore
  #recipeStore

  constructor({ journalStore, recipeStore }) {
    this.#journalStore = journalStore
    this.#recipeStore = recipeStore
    makeObservable(this, {
      selectedMonthStart: observable,
      selectedDayStart: observable,
      monthStart: computed,
      monthCookLogs: computed,
      cookLogsByDay: computed,
      observation: computed,
      shiftMonth: action,
      toggleDay: action,
      clearSelection: action,
    })
  }

  /** The selected month, or else that of the newest CookLog. */
  get monthStart() {
    return this.selectedMonthStart ?? getMonthStart(this.#journalStore.cookLogs[0]?.finishedAt ?? Date.now())
  }

  /** The selected day while it has a CookLog, and otherwise `null`. */
  get dayStart() {
    return this.cookLogsByDay.has(this.selectedDayStart) ? this.selectedDayStart : null
  }

  get hasPreviousMonth() {
    const oldestCookLog = this.#journalStore.cookLogs.at(-1)
    return Boolean(oldestCookLog) && getMonthStart(oldestCookLog.finishedAt) < this.monthStart
  }

  get hasNextMonth() {
    // A CookLog is in the future after the device clock is set back.
    const latestDates = [Date.now(), this.#journalStore.cookLogs[0]?.finishedAt].filter(Boolean)
    return latestDates.some(date => getMonthStart(date) > this.monthStart)
  }

  get monthCookLogs() {
    return selectMonthCookLogs(this.#journalStore.cookLogs, this.monthStart)
  }

  get cookLogsByDay() {
    return groupCookLogs(this.monthCookLogs, cookLog => getDayStart(cookLog.finishedAt))
  }

  /** The CookLogs of the selected day, or else of the whole month. */
  get listedCookLogs() {
    return this.cookLogsByDay.get(this.dayStart) ?? this.monthCookLogs
  }

  get observation() {
    return findObservation(this.monthCookLogs, recipeId => this.#recipeStore.getRecipe(recipeId))
  }

  shiftMonth(monthCount) {
    this.selectedMonthStart = getMonthStart(addMonths(this.monthStart, monthCount))
    this.selectedDayStart = null
  }

  toggleDay(dayStart) {
    this.selectedDayStart = dayStart === this.selectedDayStart ? null : dayStart
  }

  clearSelection() {
    this.selectedMonthStart = null
    this.selectedDayStart = null
  }
}
