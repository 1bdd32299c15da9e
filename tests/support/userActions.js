import { MOODS } from '../../domain/enums.js'

const pickItem = (items, choice) => items[choice % items.length]

/** Returns an action that calls `performAction` with the chosen record of `collection`, if it has any. */
function createRecordAction(collection, performAction) {
  return (appStore, choice) => {
    const record = pickItem(appStore.database[collection].records, choice)
    return record && performAction(appStore, record, choice)
  }
}

/** Reorders the steps and removes a step and an ingredient. An odd `choice` leaves the edit as a draft. */
function editRecipe({ recipeEditorStore }, recipe, choice) {
  const form = recipeEditorStore.createForm(recipe.id)
  form.moveRow(form.draft.stepRows[0], 1)
  form.removeRow(pickItem(form.draft.stepRows, choice))
  form.removeRow(pickItem(form.draft.ingredientRows, choice))
  if (choice % 2 === 0) form.saveRecipe()
}

function startAllTimers({ recipeStore, timerStore }, { recipeId }, choice) {
  for (const step of recipeStore.getRecipe(recipeId).steps)
    timerStore.startTimer(recipeId, step.id, 30 + choice * step.index)
}

function swipeTopCard({ deckStore }, choice) {
  if (deckStore.cards.length > 0) deckStore.swipeCard(deckStore.cards[0].id, pickItem(['liked', 'rejected'], choice))
}

function pressSnackbarAction({ snackbarStore }) {
  snackbarStore.message?.action?.onPress()
  snackbarStore.dismissMessage()
}

/** What a user can do, by name. Each takes the `AppStore` and a non-negative integer that selects its arguments. */
export const USER_ACTIONS = {
  findFood: ({ moodSessionStore }, choice) =>
    moodSessionStore.startSession({ mood: pickItem(MOODS, choice), intensity: 3, note: '', usePantry: true }),
  swipeTopCard,
  undoSwipe: ({ deckStore }) => deckStore.undoSwipe(),
  setAllergies: ({ preferencesStore }, choice) =>
    preferencesStore.updatePreferences({ allergies: pickItem(['', 'dairy', 'gluten'], choice) }),

  toggleSaved: createRecordAction('recipes', ({ recipeStore }, { id }) => recipeStore.toggleSaved(id)),
  editRecipe: createRecordAction('recipes', editRecipe),
  deleteRecipe: createRecordAction('recipes', (appStore, { id }) => appStore.deleteRecipe(id)),

  startCooking: createRecordAction('recipes', ({ cookingStore }, { id }) => cookingStore.startSession(id)),
  selectStep: createRecordAction('recipes', ({ cookingStore }, { id, steps }, choice) =>
    cookingStore.selectStep(id, pickItem(steps, choice).id),
  ),
  checkIngredient: createRecordAction('recipes', ({ cookingStore }, { id, ingredients }, choice) =>
    cookingStore.setIngredientChecked(id, pickItem(ingredients, choice).id, true),
  ),
  finishCooking: createRecordAction('cookingSessions', ({ cookingStore }, { recipeId }, choice) =>
    cookingStore.finishSession(recipeId, { shouldKeepTimers: choice % 2 === 0 }),
  ),
  cancelCooking: createRecordAction('cookingSessions', ({ cookingStore }, { recipeId }) =>
    cookingStore.cancelSession(recipeId),
  ),

  startAllTimers: createRecordAction('cookingSessions', startAllTimers),
  pauseTimer: createRecordAction('timers', ({ timerStore }, { id }) => timerStore.pauseTimer(id)),
  resumeTimer: createRecordAction('timers', ({ timerStore }, { id }) => timerStore.resumeTimer(id)),
  addMinute: createRecordAction('timers', ({ timerStore }, { id }) => timerStore.addMinute(id)),
  cancelTimer: createRecordAction('timers', ({ timerStore }, { id }) => timerStore.cancelTimer(id)),

  rateCookLog: createRecordAction('cookLogs', ({ journalStore }, { id }, choice) =>
    journalStore.setRating(id, choice % 6),
  ),
  attachPhoto: createRecordAction('cookLogs', ({ journalStore }, { id }) => journalStore.attachPhoto(id, 'library')),
  deleteCookLog: createRecordAction('cookLogs', ({ journalStore }, { id }) => journalStore.deleteCookLog(id)),

  shopForRecipe: createRecordAction('recipes', ({ shoppingStore }, recipe) => shoppingStore.addRecipe(recipe, 3)),
  checkShoppingItem: createRecordAction('shoppingItems', ({ shoppingStore }, { id }) =>
    shoppingStore.setChecked(id, true),
  ),
  clearChecked: ({ shoppingStore }) => shoppingStore.clearChecked(),
  addPantryItem: ({ pantryStore }, choice) =>
    pantryStore.addTypedItems(pickItem(['salt', 'eggs, garlic', 'butter'], choice)),
  removePantryItem: createRecordAction('pantryItems', ({ pantryStore }, { id }) => pantryStore.removeItem(id)),
  pressSnackbarAction,
}
