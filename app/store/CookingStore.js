import { action, computed, makeObservable, observable } from 'mobx'
import { getSassDelayMs } from '../../domain/sassDelay.js'
import { createTimestamp, MINUTE_MS, sortByNewest } from '../../domain/time.js'
import { getNextSassLine } from '../messages/cookingSass.js'
import { softenSassLevel } from '../messages/sass.js'

const MAX_CURRENT_MOOD_AGE_MS = 12 * 60 * MINUTE_MS

/** The CookingSession records, one for each recipe in progress. An action on a recipe without one does nothing. */
export class CookingStore {
  #database
  #recipeStore
  #moodSessionStore
  #journalStore
  #timerStore
  /** The line on the current step of a session. */
  #sassLinesByRecipeId = observable.map()
  /** Each value maps a step id to the milliseconds for which that step has been visible since launch. */
  #visibleTimesByRecipeId = new Map()

  constructor({ database, recipeStore, moodSessionStore, journalStore, timerStore }) {
    this.#database = database
    this.#recipeStore = recipeStore
    this.#moodSessionStore = moodSessionStore
    this.#journalStore = journalStore
    this.#timerStore = timerStore
    makeObservable(this, {
      dishes: computed,
      startSession: action,
      selectStep: action,
      addVisibleTime: action,
      dismissSassLine: action,
      finishSession: action,
      cancelSession: action,
    })
  }

  /**
   * A `{ recipe, session, timers }` for each recipe with a session or an active timer, most urgent first. `session` is
   * `undefined` for a finished dish whose timers were kept.
   */
  get dishes() {
    const { activeTimers } = this.#timerStore
    const sessions = sortByNewest(this.#database.cookingSessions.records, 'updatedAt')
    const recipeIds = new Set([...activeTimers, ...sessions].map(({ recipeId }) => recipeId))
    return [...recipeIds].map(recipeId => ({
      recipe: this.#recipeStore.getRecipe(recipeId),
      session: this.getSession(recipeId),
      timers: activeTimers.filter(timer => timer.recipeId === recipeId),
    }))
  }

  getSession(recipeId) {
    return this.#database.cookingSessions.getRecord(recipeId)
  }

  getSassLevel(recipe) {
    return softenSassLevel(this.#moodSessionStore.getRecipeSassLevel(recipe), this.getSession(recipe.id)?.mood)
  }

  /** Returns the line to show on the current step, or `undefined`. */
  getSassLine(recipe) {
    return this.getSassLevel(recipe) === 'off' ? undefined : this.#sassLinesByRecipeId.get(recipe.id)
  }

  /**
   * Starts a session, or resumes the existing one.
   *
   * @param options.servings Applies only to a new session, and defaults to the servings of the recipe.
   * @param options.mood Defaults to the mood of the existing session, or else to that of `#getDefaultMood`.
   */
  startSession(recipeId, { servings, mood } = {}) {
    const recipe = this.#recipeStore.getRecipe(recipeId)
    if (!recipe) return
    const session = this.getSession(recipeId) ?? this.#createSession(recipe, servings)
    this.#recipeStore.keepRecipe(recipeId)
    this.#database.cookingSessions.saveRecord({ ...session, mood: mood ?? session.mood })
  }

  setServings(recipeId, servings) {
    this.#database.cookingSessions.updateRecord(recipeId, { servings })
  }

  setIngredientChecked(recipeId, ingredientId, isChecked) {
    const session = this.getSession(recipeId)
    if (!session) return
    const otherIds = session.checkedIngredientIds.filter(id => id !== ingredientId)
    const checkedIngredientIds = isChecked ? [...otherIds, ingredientId] : otherIds
    this.#database.cookingSessions.updateRecord(recipeId, { checkedIngredientIds })
  }

  selectStep(recipeId, stepId) {
    const session = this.getSession(recipeId)
    if (!session || session.stepId === stepId) return
    const stepIndex = this.#recipeStore.getRecipe(recipeId).steps.findIndex(step => step.id === stepId)
    if (stepIndex === -1) return
    this.dismissSassLine(recipeId)
    this.#database.cookingSessions.updateRecord(recipeId, { stepId, stepIndex })
  }

  /** Counts `durationMs` toward the sass line of the current step. */
  addVisibleTime(recipeId, durationMs) {
    const session = this.getSession(recipeId)
    if (!session?.stepId || session.sassStepIds.includes(session.stepId)) return

    const visibleTimes = this.#visibleTimesByRecipeId.get(recipeId) ?? new Map()
    const visibleMs = (visibleTimes.get(session.stepId) ?? 0) + durationMs
    this.#visibleTimesByRecipeId.set(recipeId, visibleTimes.set(session.stepId, visibleMs))

    const recipe = this.#recipeStore.getRecipe(recipeId)
    if (visibleMs > getSassDelayMs(recipe.steps[session.stepIndex])) this.#showSassLine(recipe, session)
  }

  dismissSassLine(recipeId) {
    this.#sassLinesByRecipeId.delete(recipeId)
  }

  /** Replaces the session with a CookLog and returns that. A second call returns `undefined`. */
  finishSession(recipeId, { shouldKeepTimers = false } = {}) {
    const session = this.getSession(recipeId)
    if (!session) return undefined
    const { servings, mood, startedAt } = session
    this.#deleteSession(recipeId, { shouldKeepTimers })
    return this.#journalStore.addCookLog({ recipe: this.#recipeStore.getRecipe(recipeId), servings, mood, startedAt })
  }

  /** Deletes the session and its timers, without a CookLog. */
  cancelSession(recipeId) {
    this.#deleteSession(recipeId, { shouldKeepTimers: false })
  }

  handleLaunch() {
    // A write that stored a CookLog can have failed before it removed the session.
    for (const { recipeId, startedAt } of this.#database.cookingSessions.records) {
      const isLogged = this.#database.cookLogs.records.some(
        cookLog => cookLog.recipeId === recipeId && cookLog.startedAt === startedAt && cookLog.finishedAt > startedAt,
      )
      if (isLogged) this.#deleteSession(recipeId, { shouldKeepTimers: true })
    }
  }

  repairReferences() {
    for (const session of this.#database.cookingSessions.records) {
      const recipe = this.#recipeStore.getRecipe(session.recipeId)
      if (recipe) this.#repairSession(session, recipe)
      else this.cancelSession(session.recipeId)
    }
  }

  handleErase() {
    this.#sassLinesByRecipeId.clear()
    this.#visibleTimesByRecipeId.clear()
  }

  /** Returns the mood of a recent MoodSession, or else the one that `recipe` was suggested for, or else its first tag. */
  #getDefaultMood(recipe) {
    const { session } = this.#moodSessionStore
    if (session && Date.now() - Date.parse(session.createdAt) <= MAX_CURRENT_MOOD_AGE_MS) return session.mood
    return this.#database.moodSessions.getRecord(recipe.sessionId)?.mood ?? recipe.moodTags[0] ?? null
  }

  #createSession(recipe, servings = recipe.baseServings) {
    return {
      id: recipe.id,
      recipeId: recipe.id,
      servings,
      mood: this.#getDefaultMood(recipe),
      stepId: null,
      stepIndex: 0,
      checkedIngredientIds: [],
      sassStepIds: [],
      startedAt: createTimestamp(),
    }
  }

  #showSassLine(recipe, session) {
    const line = getNextSassLine(session, this.getSassLevel(recipe))
    if (!line) return
    this.#sassLinesByRecipeId.set(recipe.id, line)
    this.#database.cookingSessions.updateRecord(session.id, { sassStepIds: [...session.sassStepIds, session.stepId] })
  }

  #deleteSession(recipeId, { shouldKeepTimers }) {
    for (const timer of this.#timerStore.getRecipeTimers(recipeId)) {
      if (!shouldKeepTimers || timer.state === 'done') this.#timerStore.cancelTimer(timer.id)
    }
    this.dismissSassLine(recipeId)
    this.#visibleTimesByRecipeId.delete(recipeId)
    this.#database.cookingSessions.deleteRecord(recipeId)
  }

  #repairSession(session, { steps, ingredients }) {
    const foundIndex = steps.findIndex(step => step.id === session.stepId)
    const stepIndex = foundIndex === -1 ? Math.min(session.stepIndex, steps.length - 1) : foundIndex
    const stepId = session.stepId === null ? null : steps[stepIndex].id
    const checkedIngredientIds = session.checkedIngredientIds.filter(checkedId =>
      ingredients.some(({ id }) => id === checkedId),
    )
    const isUnchanged =
      stepId === session.stepId &&
      stepIndex === session.stepIndex &&
      checkedIngredientIds.length === session.checkedIngredientIds.length
    if (isUnchanged) return
    this.dismissSassLine(session.recipeId)
    this.#database.cookingSessions.putRecord({ ...session, stepId, stepIndex, checkedIngredientIds })
  }
}
