import { createSeededServices, launchAppStore } from '../../support/launchAppStore.js'
import { buildRecipeFixture } from '../../support/recipeFixtures.js'

function launchWithFailingMethod(methodName) {
  const services = createSeededServices({ recipes: [buildRecipeFixture()] })
  services.files[methodName] = () => {
    throw new Error(`${methodName} failed`)
  }
  return launchAppStore(services)
}

test('the app launches when the temporary files cannot be deleted', async () => {
  const appStore = await launchWithFailingMethod('deleteTemporaryFiles')

  expect(appStore.loadStatus).toBe('ready')
})

test('deleteUnreferencedPhotos resolves when a file cannot be deleted', async () => {
  const { photoStore } = await launchWithFailingMethod('deleteDocument')

  await expect(photoStore.deleteUnreferencedPhotos(['photos/dish.jpg'])).resolves.toBeUndefined()
})

describe.each(['deleteDocumentDirectory', 'deleteTemporaryFiles'])('erasing when %s fails', methodName => {
  test('deletes the records', async () => {
    const appStore = await launchWithFailingMethod(methodName)

    appStore.eraseAllData()

    expect(appStore.recipeStore.recipes).toEqual([])
  })

  test('reports that files remain', async () => {
    const appStore = await launchWithFailingMethod(methodName)

    appStore.eraseAllData()

    expect(appStore.snackbarStore.message.text).toMatch(/^Some photos or files are still on this phone/)
  })
})
