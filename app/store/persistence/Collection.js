import { action, computed, makeObservable, observable } from 'mobx'
import { z } from 'zod'
import { createTimestamp } from '../../../domain/time.js'

/** An observable set of immutable records of one schema. Each record is stored under the key `<name>:<id>`. */
export class Collection {
  #schema
  #writeQueue
  #recordsById = observable.map([], { deep: false })

  constructor(name, schema, writeQueue) {
    this.name = name
    this.#schema = z.compile(schema)
    this.#writeQueue = writeQueue
    makeObservable(this, { records: computed, loadRecord: action, putRecord: action, deleteRecord: action })
  }

  get records() {
    return [...this.#recordsById.values()]
  }

  getRecord(id) {
    return this.#recordsById.get(id)
  }

  /** Adds a record that was read from storage, without writing it. Throws if it is invalid. */
  loadRecord(id, storedValue) {
    const record = this.#schema.parse(storedValue)
    if (record.id !== id) throw new Error(`Key ${this.#getKey(id)} holds a record with id ${record.id}`)
    this.#recordsById.set(id, record)
  }

  /** Stores `fields` with its own `updatedAt`, and returns the record. Throws if it is invalid. */
  putRecord(fields) {
    const record = this.#schema.parse(fields)
    this.#recordsById.set(record.id, record)
    this.#writeQueue.setItem(this.#getKey(record.id), JSON.stringify(record))
    return record
  }

  /** Like `putRecord`, with `updatedAt` set to the current time. */
  saveRecord(fields) {
    return this.putRecord({ ...fields, updatedAt: createTimestamp() })
  }

  /** Does nothing if the record no longer exists, so that a late callback cannot restore deleted data. */
  updateRecord(id, changes) {
    const record = this.getRecord(id)
    if (record) this.saveRecord({ ...record, ...changes })
  }

  deleteRecord(id) {
    if (this.#recordsById.delete(id)) this.#writeQueue.removeItem(this.#getKey(id))
  }

  #getKey(id) {
    return `${this.name}:${id}`
  }
}
