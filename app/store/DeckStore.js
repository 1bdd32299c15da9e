import { action, computed, makeObservable, observableRef, observableShallow } from 'mobx'
import { getRankingReasons } from '../../domain/ranking.js'
import { isSensitiveNote } from '../../domain/sensitiveNote.js'

/** Presents the current MoodSession as a deck of cards, and records swipes. */
export class DeckStore {
  /** The Recipe records as each swipe left them, oldest first. */
  swipeHistory = []
  /** The entry of `swipeHistory` that was undone last, until the next swipe. */
  undoneSwipe = null

  #moodSessionStore
  #preferencesStore
  #recipeStore

  constructor({ moodSessionStore, preferencesStore, recipeStore }) {
    this.#moodSessionStore = moodSessionStore
    this.#preferencesStore = preferencesStore
    this.#recipeStore = recipeStore
    makeObservable(this, {
      swipeHistory: observableShallow,
      undoneSwipe: observableRef,
      suggestions: computed,
      cards: computed,
      exclusions: computed,
      phase: computed,
      isResumable: computed,
      rankingReasons: computed,
      swipeCard: action,
      undoSwipe: action,
    })
  }

  /** The unswiped recipes, each with its first conflict under the current preferences. */
  get suggestions() {
    return this.#moodSessionStore.recipes
      .filter(recipe => recipe.status === 'suggested')
      .map(recipe => ({ recipe, conflict: this.#preferencesStore.findConflicts(recipe)[0] }))
  }

  /** The recipes that remain to be swiped, top card first. */
  get cards() {
    return this.suggestions.filter(({ conflict }) => !conflict).map(({ recipe }) => recipe)
  }

  get swipedCount() {
    return this.#moodSessionStore.recipes.length - this.suggestions.length
  }

  /** One conflict for each recipe that is left out, whether on arrival or since the preferences changed. */
  get exclusions() {
    const laterConflicts = this.suggestions.flatMap(({ conflict }) => conflict ?? [])
    return [...(this.#moodSessionStore.session?.exclusions ?? []), ...laterConflicts]
  }

  /** Maps a recipe id to the reason for its rank. The session's own swipes came after the ranking, so they are omitted. */
  get rankingReasons() {
    if (this.cards.length === 0) return new Map()
    const { session, rankingContext } = this.#moodSessionStore
    const recipeHistory = rankingContext.recipeHistory.filter(recipe => recipe.sessionId !== session.id)
    return getRankingReasons(this.cards, { ...rankingContext, recipeHistory })
  }

  /** 'requesting', 'swiping', 'failed' or 'finished'. */
  get phase() {
    const status = this.#moodSessionStore.session?.status
    if (status === 'requesting') return 'requesting'
    if (this.cards.length > 0) return 'swiping'
    return status === 'failed' ? 'failed' : 'finished'
  }

  get isResumable() {
    return this.phase === 'requesting' || this.phase === 'swiping'
  }

  get isSupportCardVisible() {
    const { session } = this.#moodSessionStore
    return Boolean(session) && !session.isSupportCardDismissed && isSensitiveNote(session.note)
  }

  /** The session's last swipe whose recipe has not changed since, for example by being saved or cooked. */
  get undoableSwipe() {
    return this.swipeHistory.findLast(recipe => this.#moodSessionStore.recipes.includes(recipe))
  }

  /** `status` is 'liked' or 'rejected'. */
  swipeCard(recipeId, status) {
    if (this.#recipeStore.getRecipe(recipeId)?.status !== 'suggested') return
    this.#recipeStore.setStatus(recipeId, status)
    this.swipeHistory.push(this.#recipeStore.getRecipe(recipeId))
    this.undoneSwipe = null
  }

  undoSwipe() {
    const recipe = this.undoableSwipe
    if (!recipe) return
    this.#recipeStore.setStatus(recipe.id, 'suggested')
    this.undoneSwipe = recipe
  }

  dismissSupportCard() {
    this.#moodSessionStore.updateSession({ isSupportCardDismissed: true })
  }

  handleErase() {
    this.swipeHistory = []
    this.undoneSwipe = null
  }
}
