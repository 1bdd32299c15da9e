import { format } from 'date-fns/format'
import { action, makeObservable, observable, observableRef, runInAction } from 'mobx'
import { countRecords } from '../../domain/backup/countRecords.js'
import { listPhotoPaths } from '../../domain/backup/format.js'
import { mergeBackup } from '../../domain/backup/mergeBackup.js'
import { readBackup } from '../../domain/backup/readBackup.js'
import { writeBackup } from '../../domain/backup/writeBackup.js'
import { createTimestamp } from '../../domain/time.js'
import { DEVICE_FAILURE_CODES, getFailureCode } from './transfer/failureCodes.js'
import { readPickedFile } from './transfer/readPickedFile.js'
import { yieldToEventLoop } from './transfer/yieldToEventLoop.js'

const { readFailed, writeFailed } = DEVICE_FAILURE_CODES
const COLLECTION_NAMES = ['recipes', 'cookLogs', 'pantryItems', 'shoppingItems']

/** React Native's AbortSignal has no `throwIfAborted`. */
function throwIfAborted(signal) {
  if (signal.aborted) throw new Error('signal is aborted')
}

/** Exports a backup, and restores one in two operations: `openBackup` for the preview, then `restoreBackup`. */
export class BackupStore {
  /** The running operation: 'export', 'open', 'restore' or `null`. */
  operation = null
  /** The completed fraction of `operation`, from 0 to 1. */
  progress = 0
  /** The `{ operation, code }` of the last operation if it failed, and otherwise `null`. */
  failure = null
  /** The result of `readBackup` that awaits confirmation, or `null`. */
  openedBackup = null

  #database
  #services
  #deviceStore
  #photoStore
  #preferencesStore
  #snackbarStore
  #repairReferences
  #abortController = null
  #exportUri = null

  constructor({ database, services, deviceStore, photoStore, preferencesStore, snackbarStore, repairReferences }) {
    this.#database = database
    this.#services = services
    this.#deviceStore = deviceStore
    this.#photoStore = photoStore
    this.#preferencesStore = preferencesStore
    this.#snackbarStore = snackbarStore
    this.#repairReferences = repairReferences
    makeObservable(this, {
      operation: observable,
      progress: observable,
      failure: observableRef,
      openedBackup: observableRef,
      exportBackup: action,
      openBackup: action,
      restoreBackup: action,
      cancelOperation: action,
    })
  }

  /** The records that a backup of this phone holds. */
  get localRecords() {
    const collections = COLLECTION_NAMES.map(name => [name, this.#database[name].records])
    return { preferences: this.#preferencesStore.preferences, ...Object.fromEntries(collections) }
  }

  get localCounts() {
    return countRecords(this.localRecords)
  }

  /** Writes a backup file and opens the share sheet for it. */
  exportBackup() {
    return this.#runOperation('export', writeFailed, async signal => {
      const createdAt = createTimestamp()
      const uri = await this.#writeExportFile(createdAt, signal)
      await this.#services.sharing.shareFile(uri, { mimeType: 'application/zip', title: 'Save your backup' })
      throwIfAborted(signal)
      this.#deviceStore.updateDeviceState({ lastExportAt: createdAt })
    })
  }

  /** Opens the document picker, validates the chosen file and sets `openedBackup`. It changes no data. */
  openBackup() {
    return this.#runOperation('open', readFailed, async signal => {
      const file = await this.#services.documentPicker.pickFile()
      if (!file) return
      const bytes = await readPickedFile(this.#services.files, file)
      const backup = await readBackup(bytes, { onProgress: progress => this.#reportProgress(progress, signal) })
      runInAction(() => (this.openedBackup = backup))
    })
  }

  /** Merges `openedBackup`. The photos are copied first, so that a failure or a cancellation changes no record. */
  restoreBackup() {
    const backup = this.openedBackup
    return this.#runOperation('restore', writeFailed, async signal => {
      const { files } = this.#services
      const missingPaths = listPhotoPaths(backup.records).filter(photoPath => !files.hasDocument(photoPath))
      try {
        for (const [index, photoPath] of missingPaths.entries()) {
          files.writeDocument(photoPath, backup.readPhoto(photoPath))
          await this.#reportProgress((index + 1) / missingPaths.length, signal)
        }
        runInAction(() => this.#mergeRecords(backup.records))
      } finally {
        this.#photoStore.deleteUnreferencedPhotos(missingPaths)
      }
    })
  }

  /** Stops the running operation, and drops the opened backup and the last failure. */
  cancelOperation() {
    this.#abortController?.abort()
    this.operation = null
    this.failure = null
    this.openedBackup = null
  }

  handleErase() {
    this.cancelOperation()
  }

  async #runOperation(operation, deviceFailureCode, performOperation) {
    if (this.operation) return
    this.#abortController = new AbortController()
    const { signal } = this.#abortController
    this.operation = operation
    this.progress = 0
    this.failure = null
    this.openedBackup = null

    let failure = null
    try {
      await performOperation(signal)
    } catch (error) {
      failure = { operation, code: getFailureCode(error, deviceFailureCode) }
    }
    if (signal.aborted) return
    runInAction(() => {
      this.operation = null
      this.failure = failure
    })
  }

  async #reportProgress(progress, signal) {
    await yieldToEventLoop()
    throwIfAborted(signal)
    runInAction(() => (this.progress = progress))
  }

  async #writeExportFile(createdAt, signal) {
    const { files } = this.#services
    // An Android app can read the file after the share sheet closes, so it stays until the next export or launch.
    if (this.#exportUri) files.deleteFile(this.#exportUri)
    const uri = files.createTemporaryFile(`simmer-down-backup-${format(createdAt, 'yyyy-MM-dd-HHmmss')}.zip`)
    this.#exportUri = uri
    try {
      await writeBackup(this.localRecords, {
        createdAt,
        readPhoto: photoPath => (files.hasDocument(photoPath) ? files.readDocument(photoPath) : null),
        writeChunk: chunk => files.appendToFile(uri, chunk),
        onProgress: progress => this.#reportProgress(progress, signal),
      })
      return uri
    } catch (error) {
      files.deleteFile(uri)
      throw error
    }
  }

  #mergeRecords(backupRecords) {
    const changes = mergeBackup(this.localRecords, backupRecords)
    if (changes.preferences) this.#database.preferences.putRecord(changes.preferences)
    for (const name of COLLECTION_NAMES) changes[name].forEach(record => this.#database[name].putRecord(record))
    this.#repairReferences()

    const hasChanges = changes.preferences !== null || COLLECTION_NAMES.some(name => changes[name].length > 0)
    this.#snackbarStore.showMessage(
      hasChanges ? 'Backup restored.' : 'This phone already has everything in that backup.',
    )
  }
}
