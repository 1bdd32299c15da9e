import { createSeededServices, launchAppStore, restartAppStore } from '../../support/launchAppStore.js'
import { buildRecipeFixture } from '../../support/recipeFixtures.js'

const RECIPE = buildRecipeFixture({ dietTags: ['vegan', 'nut-free'] })

let appStore
let form

const getRecipe = () => appStore.recipeStore.getRecipe(RECIPE.id)
const getIngredientNames = () => form.draft.ingredientRows.map(({ name }) => name)

beforeEach(async () => {
  jest.useFakeTimers()
  appStore = await launchAppStore(createSeededServices({ recipes: [RECIPE] }))
  form = appStore.recipeEditorStore.createForm(RECIPE.id)
})

describe('changes', () => {
  test('a blank row is not a change', () => {
    form.addRow('ingredient')

    expect(form.hasChanges).toBe(false)
  })

  test('typing the original text again deletes the stored draft', () => {
    form.updateDraft({ title: 'Roti' })
    form.updateDraft({ title: RECIPE.title })

    expect(appStore.recipeEditorStore.latestDraft).toBeUndefined()
  })

  test('discardChanges restores the original, also after a restart', async () => {
    form.updateDraft({ title: 'Roti' })

    form.discardChanges()

    const { recipeEditorStore } = await restartAppStore(appStore)
    expect(recipeEditorStore.createForm(RECIPE.id).draft.title).toBe(RECIPE.title)
  })
})

describe('rows', () => {
  test('addRow inserts at the index', () => {
    form.addRow('ingredient', 1)

    expect(getIngredientNames()).toEqual(['flour', '', 'salt'])
  })

  test('moving an ingredient below a heading puts it in that section', () => {
    form.updateRow(form.addRow('heading', 1), { title: 'Dough' })

    form.moveRow(form.draft.ingredientRows[0], 1)
    form.saveRecipe()

    expect(getRecipe().ingredients[0]).toMatchObject({ name: 'flour', sectionTitle: 'Dough' })
  })

  test('Undo puts a removed row back at its index', () => {
    form.removeRow(form.draft.ingredientRows[0])
    expect(getIngredientNames()).toEqual(['salt'])

    appStore.snackbarStore.message.action.onPress()

    expect(getIngredientNames()).toEqual(['flour', 'salt'])
  })

  test('discardChanges withdraws Undo', () => {
    form.removeRow(form.draft.ingredientRows[0])

    form.discardChanges()

    expect(appStore.snackbarStore.message).toBeNull()
  })

  test('removing every ingredient leaves one blank row', () => {
    form.draft.ingredientRows.forEach(row => form.removeRow(row))

    expect(getIngredientNames()).toEqual([''])
  })

  test('pasteIngredients appends the lines in place of blank rows', () => {
    form.addRow('ingredient')

    form.pasteIngredients('For the topping:\n2 eggs, beaten')

    expect(form.draft.ingredientRows.slice(2)).toMatchObject([
      { kind: 'heading', title: 'For the topping' },
      { quantityText: '2', name: 'eggs', note: 'beaten' },
    ])
  })

  test('pasteIngredients refuses text without an ingredient', () => {
    expect(form.pasteIngredients('For the topping:')).toBe('ingredientsMissing')
  })
})

describe('saveRecipe', () => {
  test('writes no recipe while a field is invalid', () => {
    form.updateRow(form.draft.ingredientRows[0], { quantityText: '0' })

    expect(form.saveRecipe()).toBe(false)
    expect(getRecipe()).toEqual(RECIPE)
  })

  test('shows an error from the first attempt until the field is corrected', () => {
    form.updateDraft({ title: '' })
    expect(form.getErrorCode('title')).toBeUndefined()

    form.saveRecipe()
    expect(form.getErrorCode('title')).toBe('titleMissing')

    form.updateDraft({ title: 'Roti' })
    expect(form.getErrorCode('title')).toBeUndefined()
  })

  test('stores the recipe and deletes the draft', async () => {
    form.updateDraft({ title: 'Roti' })

    form.saveRecipe()

    const { recipeEditorStore, recipeStore } = await restartAppStore(appStore)
    expect(recipeStore.recipes).toMatchObject([{ id: RECIPE.id, title: 'Roti' }])
    expect(recipeEditorStore.latestDraft).toBeUndefined()
  })

  test('keeps a rating that was given after the draft began', () => {
    form.updateDraft({ title: 'Roti' })
    appStore.database.recipes.updateRecord(RECIPE.id, { rating: 5 })

    form.saveRecipe()

    expect(getRecipe().rating).toBe(5)
  })

  test('removes a diet tag that an ingredient contradicts, and says so', () => {
    form.pasteIngredients('20 g butter')

    form.saveRecipe()

    expect(getRecipe().dietTags).toEqual(['nut-free'])
    expect(appStore.snackbarStore.message.text).toBe('Saved, but not as vegan: it has butter.')
  })

  test('keeps the CookingSession and the timer on a step that moved', () => {
    const { cookingStore, timerStore } = appStore
    const stepId = RECIPE.steps[1].id
    cookingStore.startSession(RECIPE.id)
    cookingStore.selectStep(RECIPE.id, stepId)
    timerStore.startTimer(RECIPE.id, stepId, 240)

    form.moveRow(form.draft.stepRows[1], -1)
    form.saveRecipe()

    expect(getRecipe().steps[0].id).toBe(stepId)
    expect(cookingStore.getSession(RECIPE.id).stepId).toBe(stepId)
    expect(timerStore.runningTimers).toMatchObject([{ stepId }])
  })

  test('leaves no CookingSession or timer on a step that was removed', () => {
    const { cookingStore, timerStore } = appStore
    cookingStore.startSession(RECIPE.id)
    cookingStore.selectStep(RECIPE.id, RECIPE.steps[1].id)
    timerStore.startTimer(RECIPE.id, RECIPE.steps[1].id, 240)

    form.removeRow(form.draft.stepRows[1])
    form.saveRecipe()

    expect(cookingStore.getSession(RECIPE.id).stepId).toBe(RECIPE.steps[0].id)
    expect(timerStore.runningTimers).toEqual([])
  })

  test('creates one recipe when it is called twice', () => {
    appStore.recipeEditorStore.pasteRecipe('Toast\nIngredients\n1 slice bread\nSteps\nToast the bread.')
    const newRecipeForm = appStore.recipeEditorStore.createForm()

    newRecipeForm.saveRecipe()
    newRecipeForm.saveRecipe()

    expect(appStore.recipeStore.recipes.map(({ title }) => title)).toEqual([RECIPE.title, 'Toast'])
  })
})
