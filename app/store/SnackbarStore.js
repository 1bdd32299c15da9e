import { action, makeObservable, observableRef } from 'mobx'

export class SnackbarStore {
  message = null

  #messageCount = 0

  constructor() {
    makeObservable(this, { message: observableRef, showMessage: action, dismissMessage: action })
  }

  /** Replaces the current message. `action` is an optional button: `{ label, onPress }`. */
  showMessage(text, action) {
    this.#messageCount += 1
    this.message = { id: this.#messageCount, text, action }
  }

  dismissMessage() {
    this.message = null
  }

  /** An "Undo" action must not restore erased data. */
  handleErase() {
    this.dismissMessage()
  }
}
