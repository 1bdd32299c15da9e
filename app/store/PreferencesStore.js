import { computed, makeObservable } from 'mobx'
import { memoizeByRecord } from '../../domain/memoizeByRecord.js'
import { findConflicts } from '../../domain/restrictions.js'
import { DEFAULT_PREFERENCES, PREFERENCES_ID, SETTING_KEYS } from '../../domain/schemas/preferences.js'

const getConflictFinder = memoizeByRecord(preferences => memoizeByRecord(recipe => findConflicts(recipe, preferences)))

export class PreferencesStore {
  #collection
  #locale

  constructor({ database, services }) {
    this.#collection = database.preferences
    this.#locale = services.locale
    makeObservable(this, { preferences: computed })
  }

  get preferences() {
    return this.#collection.getRecord(PREFERENCES_ID) ?? DEFAULT_PREFERENCES
  }

  /** The system that new recipes are written in: the units setting if there is one, otherwise the device's. */
  get requestMeasurementSystem() {
    return this.preferences.measurementSystem ?? this.#locale.measurementSystem
  }

  /** Returns the options of `formatAmount`. Every screen uses them, so a quantity reads the same everywhere. */
  getAmountOptions(scaleFactor = 1) {
    return { scaleFactor, locale: this.#locale.languageTag, measurementSystem: this.preferences.measurementSystem }
  }

  /** The result is cached until the recipe or the preferences change. */
  findConflicts(recipe) {
    return getConflictFinder(this.preferences)(recipe)
  }

  /** Only a changed setting advances `updatedAt`, so that finishing onboarding does not outrank a backup's settings. */
  updatePreferences(changes) {
    const preferences = { ...this.preferences, ...changes }
    const hasSettingChanged = SETTING_KEYS.some(key => preferences[key] !== this.preferences[key])
    if (hasSettingChanged) this.#collection.saveRecord(preferences)
    else this.#collection.putRecord(preferences)
  }
}
