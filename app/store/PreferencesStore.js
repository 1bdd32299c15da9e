import { computed, makeObservable } from 'mobx'
import { findConflicts } from '../../domain/restrictions.js'
import { DEFAULT_PREFERENCES, PREFERENCES_ID } from '../../domain/schemas/preferences.js'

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

  findConflicts(recipe) {
    return findConflicts(recipe, this.preferences)
  }

  updatePreferences(changes) {
    this.#collection.saveRecord({ ...this.preferences, ...changes })
  }
}
