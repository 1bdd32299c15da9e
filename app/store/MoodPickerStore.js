import { action, computed, makeObservable, observableRef } from 'mobx'
import { isSensitiveNote } from '../../domain/sensitiveNote.js'

const INITIAL_CHOICES = { mood: 'calm', intensity: 3, note: '', usePantry: false }

/** The choices on Mood Picker, which other screens can preset. They are stored only as part of a MoodSession. */
export class MoodPickerStore {
  choices = INITIAL_CHOICES

  constructor() {
    makeObservable(this, { choices: observableRef, isNoteSensitive: computed, updateChoices: action })
  }

  get isNoteSensitive() {
    return isSensitiveNote(this.choices.note)
  }

  updateChoices(changes) {
    this.choices = { ...this.choices, ...changes }
  }

  handleErase() {
    this.choices = INITIAL_CHOICES
  }
}
