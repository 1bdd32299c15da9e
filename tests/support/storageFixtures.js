import { COLLECTION_FORMATS, FORMAT_VERSION, FORMAT_VERSION_KEY } from '../../app/store/persistence/format.js'
import { DEFAULT_PREFERENCES } from '../../domain/schemas/preferences.js'

/**
 * Returns the storage entries of an onboarded phone.
 *
 * @param seed `preferences` holds the fields that differ from the defaults. Each other property is named after a
 *   collection, such as `recipes`, and holds its records.
 */
export function buildStorageEntries({ preferences, ...recordsByCollection } = {}) {
  const preferencesRecord = { ...DEFAULT_PREFERENCES, onboarded: true, ...preferences }
  const recordEntries = Object.entries({ preferences: [preferencesRecord], ...recordsByCollection }).flatMap(
    ([collection, records]) =>
      records.map(record => [`${COLLECTION_FORMATS[collection].name}:${record.id}`, JSON.stringify(record)]),
  )
  return [[FORMAT_VERSION_KEY, String(FORMAT_VERSION)], ...recordEntries]
}

/** Returns the records of `collection`, such as 'recipes', that the fake `storage` holds. */
export function readStoredRecords(storage, collection) {
  const keyPrefix = `${COLLECTION_FORMATS[collection].name}:`
  return [...storage.values].filter(([key]) => key.startsWith(keyPrefix)).map(([, value]) => JSON.parse(value))
}
