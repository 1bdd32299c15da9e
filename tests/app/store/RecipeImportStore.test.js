import { strToU8 } from 'fflate'
import { autorun, when } from 'mobx'
import { MAX_DOCUMENT_BYTES, MAX_ENTRY_COUNT, MAX_FILE_BYTES } from '../../../domain/archive/limits.js'
import { buildPaprikaArchive, buildPaprikaRecipe, encodeJson } from '../../support/importFixtures.js'
import { launchAppStore, restartAppStore } from '../../support/launchAppStore.js'

const PHOTO_FIELDS = { photo_data: btoa('pixels') }

let appStore, recipeImportStore, services

const buildRecipes = (count, overrides) =>
  Array.from({ length: count }, (_, index) => buildPaprikaRecipe({ name: `Soup ${index}`, ...overrides }))

async function importFile(file) {
  services.documentPicker.setNextFile(file)
  await recipeImportStore.importFile()
  return recipeImportStore.job?.summary
}

const importRecipes = (recipes, otherEntries) =>
  importFile({ name: 'Export.paprikarecipes', bytes: buildPaprikaArchive(recipes, otherEntries) })

const waitForEntries = count => when(() => recipeImportStore.job.progress.completedCount === count)

beforeEach(async () => {
  appStore = await launchAppStore()
  recipeImportStore = appStore.recipeImportStore
  services = appStore.services
})

test('imported recipes are in the cookbook after a restart', async () => {
  await importRecipes(buildRecipes(30))
  expect((await restartAppStore(appStore)).recipeStore.savedRecipes).toHaveLength(30)
})

test('the summary accounts for every entry', async () => {
  const recipes = [buildPaprikaRecipe(), buildPaprikaRecipe(), buildPaprikaRecipe({ name: 'Air', ingredients: '' })]
  expect(await importRecipes(recipes)).toMatchObject({
    importedCount: 1,
    duplicateCount: 1,
    skippedEntries: [{ title: 'Air', skipReason: 'It has no ingredients.' }],
  })
})

test('the summary names a recipe whose servings were chosen', async () => {
  const { yieldNotices } = await importRecipes([buildPaprikaRecipe({ servings: '40' })])
  expect(yieldNotices).toMatchObject([{ title: 'Lentil Soup', baseServings: 12, yieldNotice: 'oversized' }])
})

test('a second import keeps the edited recipe and adds no copy', async () => {
  await importRecipes(buildRecipes(1))
  appStore.database.recipes.updateRecord(appStore.recipeStore.recipes[0].id, { title: 'Edited' })
  await importRecipes(buildRecipes(1))
  expect(appStore.recipeStore.recipes).toMatchObject([{ title: 'Edited' }])
})

test('a photo becomes the cover', async () => {
  await importRecipes(buildRecipes(1, PHOTO_FIELDS))
  expect([...services.files.documents.keys()]).toEqual([appStore.recipeStore.recipes[0].photoPath])
})

test('a recipe whose photo cannot be stored is imported and reported', async () => {
  jest.spyOn(services.images, 'resizePhoto').mockRejectedValue(new Error('Decoding failed'))
  const summary = await importRecipes(buildRecipes(1, PHOTO_FIELDS))
  expect(summary).toMatchObject({ importedCount: 1, photoFailures: [{ title: 'Soup 0' }] })
})

test('no temporary file remains', async () => {
  await importRecipes(buildRecipes(1, PHOTO_FIELDS))
  expect(services.files.temporaryFiles.size).toBe(0)
})

test('closing the picker returns to idle', async () => {
  await recipeImportStore.importFile()
  expect(recipeImportStore.status).toBe('idle')
})

test.each([
  ['Export.paprikarecipes', MAX_FILE_BYTES + 1],
  ['recipes.json', MAX_DOCUMENT_BYTES + 1],
])('%s of %i bytes is refused without being read', async (name, size) => {
  const readFile = jest.spyOn(services.files, 'readFile')
  expect(await importFile({ name, size, bytes: strToU8('{}') })).toMatchObject({ failureCode: 'fileTooLarge' })
  expect(readFile).not.toHaveBeenCalled()
})

test('a picker failure is reported as a refusal', async () => {
  jest.spyOn(services.documentPicker, 'pickFile').mockRejectedValue(new Error('Copying failed'))
  await recipeImportStore.importFile()
  expect(recipeImportStore.job).toMatchObject({ isRefused: true, summary: { failureCode: 'readFailed' } })
})

test('a limit reached partway keeps the earlier recipes and reports the cause', async () => {
  await importRecipes([], {
    'first.paprikarecipe': encodeJson(buildPaprikaRecipe()),
    'rest.json': encodeJson(Array(MAX_ENTRY_COUNT).fill({ '@type': 'Recipe' })),
  })
  expect(recipeImportStore.job).toMatchObject({
    isRefused: false,
    summary: { importedCount: 1, failureCode: 'tooManyEntries' },
  })
})

test('cancelling keeps the recipes so far', async () => {
  const pendingImport = importRecipes(buildRecipes(10))
  await waitForEntries(3)
  recipeImportStore.job.cancelImport()
  expect(await pendingImport).toMatchObject({ isCancelled: true, importedCount: 3 })
  expect(appStore.recipeStore.savedRecipes).toHaveLength(3)
})

test('erasing during an import leaves no recipe or photo', async () => {
  const pendingImport = importRecipes(buildRecipes(40, PHOTO_FIELDS))
  await waitForEntries(30)
  appStore.eraseAllData()
  await pendingImport
  expect((await restartAppStore(appStore)).recipeStore.recipes).toEqual([])
  expect(services.files.documents.size).toBe(0)
})

test('an observer of the collection scans each of 1,000 imported recipes at most six times on average', async () => {
  let scannedCount = 0
  const stopObserving = autorun(() => (scannedCount += appStore.recipeStore.savedRecipes.length))
  const { importedCount } = await importRecipes(buildRecipes(1000))
  stopObserving()
  expect(importedCount).toBe(1000)
  expect(scannedCount).toBeLessThanOrEqual(6 * importedCount)
})
