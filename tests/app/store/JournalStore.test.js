import { autorun } from 'mobx'
import { yieldToEventLoop } from '../../../app/store/transfer/yieldToEventLoop.js'
import { buildRecipeCookLog } from '../../support/journalFixtures.js'
import { createSeededServices, launchAppStore, restartAppStore } from '../../support/launchAppStore.js'
import { buildRecipeFixture } from '../../support/recipeFixtures.js'

const recipe = buildRecipeFixture({ status: 'liked' })
const cookLogs = [
  buildRecipeCookLog(recipe, '2026-02-10T19:00', { id: 'older' }),
  buildRecipeCookLog(recipe, '2026-02-19T19:00', { id: 'newer' }),
]

let appStore, journalStore, services

const getRecipe = () => appStore.recipeStore.getRecipe(recipe.id)
const getPhotoPath = cookLogId => journalStore.getCookLog(cookLogId).photoPath

const getCoverUri = () => journalStore.getCoverUri(getRecipe())

async function listStoredPhotos() {
  await yieldToEventLoop()
  return [...services.files.documents.keys()]
}

beforeEach(async () => {
  services = createSeededServices({ recipes: [recipe], cookLogs })
  appStore = await launchAppStore(services)
  journalStore = appStore.journalStore
})

describe('ratings', () => {
  test('the recipe takes the rating of its newest rated CookLog', () => {
    journalStore.setRating('newer', 4)
    journalStore.setRating('older', 2)
    expect(getRecipe().rating).toBe(4)
  })

  test('deleting the newest CookLog restores the earlier rating', () => {
    journalStore.setRating('older', 2)
    journalStore.setRating('newer', 4)
    journalStore.deleteCookLog('newer')
    expect(getRecipe().rating).toBe(2)
  })

  test('deleting the only rated CookLog keeps the rating of the recipe', () => {
    journalStore.setRating('newer', 4)
    journalStore.deleteCookLog('newer')
    expect(getRecipe().rating).toBe(4)
  })

  test('deleting an unrated CookLog keeps an imported rating', () => {
    appStore.database.recipes.updateRecord(recipe.id, { rating: 5 })
    journalStore.deleteCookLog('newer')
    expect(getRecipe().rating).toBe(5)
  })
})

describe('notes', () => {
  test('a note survives a restart', async () => {
    journalStore.setNote('newer', 'Hotter pan')
    const restartedStore = await restartAppStore(appStore)
    expect(restartedStore.journalStore.getCookLog('newer').note).toBe('Hotter pan')
  })

  test('a blank note does not hide an earlier one', () => {
    journalStore.setNote('older', 'Hotter pan')
    journalStore.setNote('newer', ' \n')
    expect(journalStore.getCookLogsWithNotes(recipe.id)).toMatchObject([{ id: 'older' }])
  })
})

describe('photos', () => {
  test('a photo is stored under a relative path', async () => {
    await journalStore.attachPhoto('newer', 'library')
    expect(getPhotoPath('newer')).toMatch(/^photos\//)
    expect(await listStoredPhotos()).toEqual([getPhotoPath('newer')])
  })

  test('the cover is the photo of the newest CookLog that has one', async () => {
    await journalStore.attachPhoto('newer', 'library')
    await journalStore.attachPhoto('older', 'library')
    expect(getCoverUri()).toContain(getPhotoPath('newer'))
  })

  test('an imported photo is the cover again after the CookLog with a photo is deleted', async () => {
    services.files.writeDocument('photos/imported.jpg', new Uint8Array(1))
    appStore.database.recipes.updateRecord(recipe.id, { photoPath: 'photos/imported.jpg' })
    await journalStore.attachPhoto('newer', 'library')
    journalStore.deleteCookLog('newer')
    expect(getCoverUri()).toContain('photos/imported.jpg')
    expect(await listStoredPhotos()).toEqual(['photos/imported.jpg'])
  })

  test('editing a note does not notify the observers of a cover', async () => {
    await journalStore.attachPhoto('newer', 'library')
    const readCoverUri = jest.fn(getCoverUri)
    autorun(readCoverUri)
    journalStore.setNote('newer', 'Hotter pan')
    expect(readCoverUri).toHaveBeenCalledTimes(1)
  })

  test('the picked file is deleted', async () => {
    await journalStore.attachPhoto('newer', 'library')
    expect(services.files.temporaryFiles.size).toBe(0)
  })

  test('the picked file is deleted when resizing fails', async () => {
    jest.spyOn(services.images, 'resizePhoto').mockRejectedValue(new Error('Decoding failed'))
    await expect(journalStore.attachPhoto('newer', 'library')).rejects.toThrow('Decoding failed')
    expect(services.files.temporaryFiles.size).toBe(0)
  })

  test('cancelling the picker changes nothing', async () => {
    services.imagePicker.shouldCancel = true
    await journalStore.attachPhoto('newer', 'library')
    expect(journalStore.getCookLog('newer')).toEqual(cookLogs[1])
  })

  test('replacing a photo deletes the previous file', async () => {
    await journalStore.attachPhoto('newer', 'library')
    await journalStore.attachPhoto('newer', 'library')
    expect(await listStoredPhotos()).toEqual([getPhotoPath('newer')])
  })

  test('deleting a CookLog deletes its photo although it is the cover', async () => {
    await journalStore.attachPhoto('newer', 'library')
    journalStore.deleteCookLog('newer')
    expect(await listStoredPhotos()).toEqual([])
  })

  test('deleting a CookLog makes an earlier photo the cover', async () => {
    await journalStore.attachPhoto('older', 'library')
    await journalStore.attachPhoto('newer', 'library')
    journalStore.deleteCookLog('newer')
    expect(getCoverUri()).toContain(getPhotoPath('older'))
  })

  test.each([
    ['the CookLog is deleted', () => journalStore.deleteCookLog('newer')],
    ['all data is erased', () => appStore.eraseAllData()],
  ])('no file remains when %s while a photo is being attached', async (_, deleteData) => {
    const pendingAttachment = journalStore.attachPhoto('newer', 'library')
    deleteData()
    await pendingAttachment
    expect(await listStoredPhotos()).toEqual([])
  })
})

test('a CookLog keeps its title and photo when its recipe is deleted', async () => {
  await journalStore.attachPhoto('newer', 'library')
  appStore.deleteRecipe(recipe.id)
  expect(journalStore.getCookLog('newer')).toMatchObject({ recipeId: null, recipeTitle: recipe.title })
  expect(await listStoredPhotos()).toEqual([getPhotoPath('newer')])
})

test.each([
  ['liked', true, 'saved'],
  ['liked', false, 'liked'],
  ['saved', true, 'saved'],
  ['saved', false, 'liked'],
])('setRecipeSaved on a %s recipe with %p makes it %s', (status, isSaved, expectedStatus) => {
  appStore.recipeStore.setStatus(recipe.id, status)
  journalStore.setRecipeSaved('newer', isSaved)
  expect(getRecipe().status).toBe(expectedStatus)
})
