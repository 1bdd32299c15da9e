import { action, computed, makeObservable, observable, observableRef, runInAction } from 'mobx'
import { normalizeBarcode } from '../../domain/barcode.js'
import { fetchBarcodeEntries, fetchPhotoEntries } from '../api/fetchPantryEntries.js'
import { formatPantryAddition } from '../messages/pantry.js'
import { ScanReview } from './ScanReview.js'

/** The scanner repeats a barcode while it is in view. Only after this long out of view is it a new scan. */
const BARCODE_RESCAN_DELAY_MS = 2000

const IDLE_SCAN = { status: 'idle' }
const OFFLINE_SCAN = { status: 'failed', failureCode: 'offline' }
const CAMERA_UNAVAILABLE_SCAN = { status: 'failed', failureCode: 'camera-unavailable' }

export class PantryScanStore {
  /** 'photo' or 'barcode'. */
  mode = 'photo'
  /** A result of the camera service's `getPermission`, or `null` until it is known. */
  permission = null
  hasCameraFailed = false
  latestScan = IDLE_SCAN

  #services
  #deviceStore
  #pantryStore
  #snackbarStore
  #abortController = null
  #lastBarcode = null
  #lastBarcodeTime = 0

  constructor({ services, deviceStore, pantryStore, snackbarStore }) {
    this.#services = services
    this.#deviceStore = deviceStore
    this.#pantryStore = pantryStore
    this.#snackbarStore = snackbarStore
    makeObservable(this, {
      mode: observable,
      permission: observable,
      hasCameraFailed: observable,
      latestScan: observableRef,
      hasUnsavedEntries: computed,
      setMode: action,
      setPermission: action,
      scanPhoto: action,
      scanBarcode: action,
      retryScan: action,
      reportCameraError: action,
      startManualEntry: action,
      confirmReview: action,
      resetScan: action,
      closeScanner: action,
    })
  }

  /** `{ status }`, which is 'idle', 'analyzing', 'reviewing' with a `review`, or 'failed' with a `failureCode`. */
  get scan() {
    if (this.latestScan !== IDLE_SCAN) return this.latestScan
    if (!this.#deviceStore.isOnline) return OFFLINE_SCAN
    return this.hasCameraFailed ? CAMERA_UNAVAILABLE_SCAN : IDLE_SCAN
  }

  get isAwaitingBarcode() {
    return this.mode === 'barcode' && this.scan.status === 'idle'
  }

  get hasUnsavedEntries() {
    return this.scan.status === 'reviewing' && this.scan.review.entriesWithDraft.length > 0
  }

  /** Going online ends the 'offline' failure by itself, and nothing that the user does ends 'unconfigured'. */
  get canRetry() {
    return !['offline', 'unconfigured'].includes(this.scan.failureCode)
  }

  setMode(mode) {
    if (mode === this.mode) return
    this.resetScan()
    this.mode = mode
  }

  setPermission(permission) {
    this.permission = permission
  }

  async refreshPermission() {
    this.setPermission(await this.#services.camera.getPermission())
  }

  /** Shows the system prompt, or the system settings once the prompt can no longer appear. */
  async requestPermission() {
    if (this.permission === 'blocked') await this.#services.links.openSystemSettings()
    else this.setPermission(await this.#services.camera.requestPermission())
  }

  /** `capturePhoto` resolves to the URI of a new temporary file. */
  async scanPhoto(capturePhoto) {
    if (this.scan.status !== 'idle') return
    await this.#runScan(options => fetchPhotoEntries(this.#services, capturePhoto, options))
  }

  /** Takes every report of the scanner, and ignores misreads and repeats. */
  async scanBarcode(code) {
    const barcode = normalizeBarcode(code)
    if (!barcode || this.#detectRepeatedBarcode(barcode) || !this.isAwaitingBarcode) return
    this.#lastBarcode = barcode
    this.#lastBarcodeTime = Date.now()
    await this.#lookUpLastBarcode()
  }

  /** Repeats a lookup that got no answer. After any other failure it returns to the camera. */
  async retryScan() {
    const { status, failureCode } = this.scan
    if (status !== 'failed') return
    if (failureCode === 'camera-unavailable') this.hasCameraFailed = false
    const hasLookupFailed = this.mode === 'barcode' && this.latestScan.status === 'failed'
    if (hasLookupFailed && failureCode !== 'unknown-product') await this.#lookUpLastBarcode()
    else this.resetScan()
  }

  /** A running scan or a review no longer needs the camera, and continues. */
  reportCameraError() {
    this.hasCameraFailed = true
  }

  startManualEntry() {
    this.resetScan()
    this.latestScan = { status: 'reviewing', review: new ScanReview('manual', []) }
  }

  /** Adds the reviewed entries to the pantry, including any that are typed but not yet submitted. */
  confirmReview() {
    if (this.scan.status !== 'reviewing') return
    const addedItems = this.#pantryStore.addEntries(this.scan.review.entriesWithDraft)
    this.#snackbarStore.showMessage(formatPantryAddition(addedItems.length))
    this.resetScan()
  }

  /** Aborts the running request and discards any result. */
  resetScan() {
    this.#abortController?.abort()
    this.#abortController = null
    this.latestScan = IDLE_SCAN
  }

  closeScanner() {
    this.resetScan()
    this.permission = null
    this.hasCameraFailed = false
    this.#lastBarcode = null
  }

  handleErase() {
    this.closeScanner()
  }

  /** Records that `barcode` is in view, and returns whether it has been since its lookup. */
  #detectRepeatedBarcode(barcode) {
    if (barcode !== this.#lastBarcode) return false
    const elapsedMs = Date.now() - this.#lastBarcodeTime
    this.#lastBarcodeTime = Date.now()
    return elapsedMs < BARCODE_RESCAN_DELAY_MS
  }

  #lookUpLastBarcode() {
    return this.#runScan(options => fetchBarcodeEntries(this.#services, this.#lastBarcode, options))
  }

  async #runScan(fetchEntries) {
    this.#abortController = new AbortController()
    const { signal } = this.#abortController
    this.latestScan = { status: 'analyzing' }
    this.#services.haptics.playImpact()

    const result = await fetchEntries({ signal })
    if (!signal.aborted) runInAction(() => this.#showResult(result))
  }

  #showResult({ entries, failureCode }) {
    if (entries.length > 0) {
      this.#services.haptics.playSuccess()
      this.latestScan = { status: 'reviewing', review: new ScanReview(this.mode, entries) }
    } else {
      this.#services.haptics.playWarning()
      this.latestScan = { status: 'failed', failureCode }
    }
  }
}
