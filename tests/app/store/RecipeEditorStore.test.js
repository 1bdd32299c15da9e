import { PANCAKE_RECIPE_TEXT } from '../../support/draftFixtures.js'
import { createSeededServices, launchAppStore, restartAppStore } from '../../support/launchAppStore.js'
import { buildRecipeFixture } from '../../support/recipeFixtures.js'

const RECIPE = buildRecipeFixture()

const launchSeededStore = () => launchAppStore(createSeededServices({ recipes: [RECIPE] }))

test.each([
  ['a new recipe', undefined],
  ['an edit', RECIPE.id],
])('the draft of %s survives a restart, with its invalid text', async (_, recipeId) => {
  const appStore = await launchSeededStore()
  const form = appStore.recipeEditorStore.createForm(recipeId)
  form.updateRow(form.draft.ingredientRows[0], { quantityText: '1/' })

  const { recipeEditorStore } = await restartAppStore(appStore)

  expect(recipeEditorStore.createForm(recipeId).draft).toMatchObject(form.draft)
})

test('an edit leaves the draft of a new recipe alone', async () => {
  const { recipeEditorStore } = await launchSeededStore()
  recipeEditorStore.createForm().updateDraft({ title: 'Waffles' })

  const editForm = recipeEditorStore.createForm(RECIPE.id)
  editForm.updateDraft({ title: 'Roti' })
  editForm.saveRecipe()

  expect(recipeEditorStore.newRecipeDraft.title).toBe('Waffles')
})

test('deleting a recipe deletes its draft', async () => {
  const appStore = await launchSeededStore()
  appStore.recipeEditorStore.createForm(RECIPE.id).updateDraft({ title: 'Roti' })

  appStore.deleteRecipe(RECIPE.id)

  expect(appStore.recipeEditorStore.latestDraft).toBeUndefined()
})

test('pasteRecipe fills the form of a new recipe and saves no recipe', async () => {
  const { recipeEditorStore, recipeStore } = await launchSeededStore()

  recipeEditorStore.pasteRecipe(PANCAKE_RECIPE_TEXT)

  expect(recipeEditorStore.createForm().draft).toMatchObject({
    title: 'Buttermilk Pancakes',
    ingredientRows: [{ name: 'flour' }, { quantityText: '1½', unit: 'cup', name: 'buttermilk' }],
    stepRows: [{ minutesText: '10' }, { text: 'Fry until golden.' }],
  })
  expect(recipeStore.recipes).toEqual([RECIPE])
})
