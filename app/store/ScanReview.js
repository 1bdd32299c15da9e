import { action, computed, makeObservable, observable, observableRef } from 'mobx'
import { cleanPantryName, parsePantryEntries, removeDuplicateEntries } from '../../domain/pantryItems.js'

/** The result of a scan while the user corrects it. One text field, the draft, adds entries or renames one. */
export class ScanReview {
  entries = []
  draftText = ''
  /** The entry that the draft renames, or `null` while the draft adds entries. */
  editedEntry = null

  /** `source` is 'photo', 'barcode', or 'manual' for a review that starts without entries. */
  constructor(source, entries) {
    this.source = source
    this.entries = removeDuplicateEntries(entries)
    makeObservable(this, {
      entries: observableRef,
      draftText: observable,
      editedEntry: observableRef,
      entriesWithDraft: computed,
      setDraftText: action,
      commitDraft: action,
      editEntry: action,
      removeEntry: action,
    })
  }

  /** `entries` as they would be after `commitDraft`. */
  get entriesWithDraft() {
    if (!this.editedEntry) return removeDuplicateEntries([...this.entries, ...parsePantryEntries(this.draftText)])
    const name = cleanPantryName(this.draftText)
    const otherEntries = this.entries.filter(entry => entry !== this.editedEntry)
    const replacements = name ? removeDuplicateEntries([{ ...this.editedEntry, name }], otherEntries) : []
    return this.entries.flatMap(entry => (entry === this.editedEntry ? replacements : [entry]))
  }

  setDraftText(text) {
    this.draftText = text
  }

  commitDraft() {
    this.entries = this.entriesWithDraft
    this.#clearDraft()
  }

  editEntry(entry) {
    if (entry === this.editedEntry) return
    this.commitDraft()
    this.editedEntry = entry
    this.draftText = entry.name
  }

  removeEntry(removedEntry) {
    if (removedEntry === this.editedEntry) this.#clearDraft()
    this.entries = this.entries.filter(entry => entry !== removedEntry)
  }

  #clearDraft() {
    this.editedEntry = null
    this.draftText = ''
  }
}
