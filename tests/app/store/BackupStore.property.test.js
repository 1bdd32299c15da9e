import * as fc from 'fast-check'
import { yieldToEventLoop } from '../../../app/store/transfer/yieldToEventLoop.js'
import { DIETS, MOODS, RECIPE_STATUSES, SASS_LEVELS } from '../../../domain/enums.js'
import { MAX_RATING } from '../../../domain/limits.js'
import { exportBackupBytes, restoreBackupBytes } from '../../support/backupActions.js'
import { buildPantryItem, buildShoppingItem, EARLIER_TIME } from '../../support/backupFixtures.js'
import { createSeededServices, launchAppStore, restartAppStore } from '../../support/launchAppStore.js'
import { buildRecipeFixture } from '../../support/recipeFixtures.js'

const text = fc.string({ unit: 'binary', minLength: 1 })
const foodNames = fc.subarray(['egg', 'rice', 'flour', '豆腐'])

const cook = fc.record({
  mood: fc.constantFrom(null, ...MOODS),
  rating: fc.nat(MAX_RATING),
  note: text,
  hasPhoto: fc.boolean(),
})

const recipeHistory = fc.record({
  recipe: fc.record({ title: text, notes: text, status: fc.constantFrom(...RECIPE_STATUSES) }).map(buildRecipeFixture),
  cooks: fc.array(cook, { maxLength: 3 }),
  isDeleted: fc.boolean(),
})

const scenarioArbitrary = fc.record({
  preferences: fc.record({ allergies: text, diets: fc.subarray(DIETS), sass: fc.constantFrom(...SASS_LEVELS) }),
  pantryItems: foodNames.map(names => names.map(name => buildPantryItem({ id: name, name }))),
  shoppingItems: foodNames.map(names => names.map(name => buildShoppingItem({ id: name, name }))),
  recipeHistories: fc.array(recipeHistory, { maxLength: 4 }),
})

async function launchScenario({ recipeHistories, ...seed }) {
  const recipes = recipeHistories.map(({ recipe }) => recipe)
  const appStore = await launchAppStore(createSeededServices({ ...seed, recipes }))
  const { journalStore } = appStore
  for (const { recipe, cooks, isDeleted } of recipeHistories) {
    for (const { mood, rating, note, hasPhoto } of cooks) {
      const { id } = journalStore.addCookLog({ recipe, mood, servings: 2, startedAt: EARLIER_TIME })
      journalStore.setRating(id, rating)
      journalStore.setNote(id, note)
      if (hasPhoto) await journalStore.attachPhoto(id, 'library')
    }
    if (isDeleted) appStore.deleteRecipe(recipe.id)
  }
  return appStore
}

async function readDeviceData({ storage, files }) {
  await yieldToEventLoop()
  const entries = [...storage.values].map(([key, value]) => [key, JSON.parse(value)])
  return { records: Object.fromEntries(entries), documents: Object.fromEntries(files.documents) }
}

test('backup, erase, restore gives equal storage and photo files', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
    const appStore = await launchScenario(scenario)
    const expectedData = await readDeviceData(appStore.services)

    const bytes = await exportBackupBytes(appStore)
    appStore.eraseAllData()
    await restoreBackupBytes(await restartAppStore(appStore), bytes)

    expect(await readDeviceData(appStore.services)).toEqual(expectedData)
  })
  await fc.assert(property, { seed: 7, numRuns: 50 })
})
