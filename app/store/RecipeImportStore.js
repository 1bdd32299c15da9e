import { action, makeObservable, observableRef } from 'mobx'
import { RecipeImportJob } from './transfer/RecipeImportJob.js'

/** Runs one import at a time. An import continues when its screen closes, and its summary waits for the next visit. */
export class RecipeImportStore {
  /** The running or last `RecipeImportJob`, or `null`. */
  job = null

  #jobDependencies

  constructor({ database, services, photoStore }) {
    this.#jobDependencies = { database, services, photoStore }
    makeObservable(this, { job: observableRef, importFile: action, dismissSummary: action })
  }

  get status() {
    return this.job?.status ?? 'idle'
  }

  /** Opens the document picker and imports the chosen file. */
  async importFile() {
    if (this.status === 'picking' || this.status === 'importing') return
    this.job = new RecipeImportJob(this.#jobDependencies)
    await this.job.runImport()
  }

  dismissSummary() {
    if (this.status === 'finished') this.job = null
  }

  handleErase() {
    this.job?.discardImport()
    this.job = null
  }
}
