import { action, makeObservable, observable } from 'mobx'
import { DEFAULT_DEVICE_STATE, DEVICE_STATE_ID } from '../../domain/schemas/deviceState.js'

/** The state of the phone: connectivity, foreground, and the stored facts about this installation. */
export class DeviceStore {
  isOnline = true
  isForeground = true

  #collection

  constructor({ database, services }) {
    this.#collection = database.deviceState
    makeObservable(this, { isOnline: observable, isForeground: observable, setOnline: action, setForeground: action })
    services.network.watchConnection(isOnline => this.setOnline(isOnline))
    services.lifecycle.watchForeground(isForeground => this.setForeground(isForeground))
  }

  get deviceState() {
    return this.#collection.getRecord(DEVICE_STATE_ID) ?? DEFAULT_DEVICE_STATE
  }

  updateDeviceState(changes) {
    this.#collection.saveRecord({ ...this.deviceState, ...changes })
  }

  setOnline(isOnline) {
    this.isOnline = isOnline
  }

  setForeground(isForeground) {
    this.isForeground = isForeground
  }
}
