import { runInAction } from 'mobx'
import { Collection } from './Collection.js'
import {
  COLLECTION_FORMATS,
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  INVALID_KEY_PREFIX,
  NewerFormatError,
} from './format.js'
import { WriteQueue } from './WriteQueue.js'

// The time of AsyncStorage's `multiGet` is quadratic in the number of keys.
const READ_BATCH_SIZE = 250

/** Every stored record. Has one `Collection` property for each entry of `COLLECTION_FORMATS`, such as `recipes`. */
export class Database {
  #storage
  #collectionsByName = new Map()
  /** Stored keys that belong to no collection, such as those of invalid records. */
  #unmanagedKeys = new Set()

  constructor(storage) {
    this.#storage = storage
    this.writeQueue = new WriteQueue(storage)
    for (const [propertyName, { name, schema }] of Object.entries(COLLECTION_FORMATS)) {
      this[propertyName] = new Collection(name, schema, this.writeQueue)
      this.#collectionsByName.set(name, this[propertyName])
    }
  }

  /**
   * Reads storage into the collections, and moves each invalid record to an `invalid:` key.
   *
   * @throws NewerFormatError before anything is written, if a later release wrote the data.
   */
  async loadRecords() {
    const storedValues = await this.#readAllValues()
    const storedVersion = Number(storedValues.get(FORMAT_VERSION_KEY))
    if (storedVersion > FORMAT_VERSION) throw new NewerFormatError(storedVersion)
    if (storedVersion !== FORMAT_VERSION) this.writeQueue.setItem(FORMAT_VERSION_KEY, String(FORMAT_VERSION))
    storedValues.delete(FORMAT_VERSION_KEY)

    let invalidRecordCount = 0
    runInAction(() => {
      for (const [key, value] of storedValues) {
        try {
          this.#loadEntry(key, value)
        } catch {
          this.#moveInvalidEntry(key, value)
          invalidRecordCount += 1
        }
      }
    })
    return { invalidRecordCount }
  }

  /** Removals go through the write queue, where they replace or follow any write that is still pending. */
  deleteAllRecords() {
    for (const collection of this.#collectionsByName.values()) {
      collection.records.forEach(record => collection.deleteRecord(record.id))
    }
    this.#unmanagedKeys.forEach(key => this.writeQueue.removeItem(key))
    this.#unmanagedKeys.clear()
  }

  async #readAllValues() {
    const keys = await this.#storage.getAllKeys()
    const entries = []
    for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
      entries.push(...(await this.#storage.multiGet(keys.slice(index, index + READ_BATCH_SIZE))))
    }
    return new Map(entries)
  }

  #loadEntry(key, value) {
    const separatorIndex = key.indexOf(':')
    const collection = this.#collectionsByName.get(key.slice(0, separatorIndex))
    if (collection) collection.loadRecord(key.slice(separatorIndex + 1), JSON.parse(value))
    else this.#unmanagedKeys.add(key)
  }

  #moveInvalidEntry(key, value) {
    // The time keeps a second invalid value of the same key from overwriting the first.
    const invalidKey = `${INVALID_KEY_PREFIX}${key}:${Date.now()}`
    this.writeQueue.setItem(invalidKey, value)
    this.writeQueue.removeItem(key)
    this.#unmanagedKeys.add(invalidKey)
  }
}
