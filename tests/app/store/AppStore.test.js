import { createFakeServices } from '../../../dev/fakes/createFakeServices.js'
import { DAY_MS } from '../../../domain/time.js'
import { createSeededServices, launchAppStore, restartAppStore } from '../../support/launchAppStore.js'
import { buildRecipeFixture } from '../../support/recipeFixtures.js'
import { buildDeckSeed } from '../../support/recordFixtures.js'

async function launchAndFlush(services) {
  const appStore = await launchAppStore(services)
  await appStore.database.writeQueue.flushChanges()
  return appStore
}

describe('loadData', () => {
  test('writes the format version on first launch', async () => {
    const { services } = await launchAndFlush(createFakeServices())

    expect([...services.storage.values]).toEqual([['formatVersion', '1']])
  })

  test('leaves data of a newer format untouched', async () => {
    const services = createFakeServices()
    const entries = [
      ['formatVersion', '2'],
      ['recipe:1', '{"future":true}'],
    ]
    await services.storage.multiSet(entries)

    const appStore = await launchAndFlush(services)

    expect(appStore.loadStatus).toBe('newer-format')
    expect([...services.storage.values]).toEqual(entries)
  })

  test('can be retried after storage fails to read', async () => {
    const services = createSeededServices({ recipes: [buildRecipeFixture()] })
    services.storage.shouldFailReads = true
    const appStore = await launchAppStore(services)
    expect(appStore.loadStatus).toBe('failed')

    services.storage.shouldFailReads = false
    await appStore.loadData()

    expect(appStore.recipeStore.savedRecipes).toHaveLength(1)
  })

  test('purges an expired suggestion and removes it from its deck', async () => {
    const createdAt = new Date(Date.now() - 31 * DAY_MS).toISOString()
    const recipes = ['suggested', 'liked'].map(status => buildRecipeFixture({ status, createdAt }))

    const { moodSessionStore, recipeStore } = await launchAppStore(createSeededServices(buildDeckSeed(recipes)))

    expect(recipeStore.recipes).toMatchObject([{ status: 'liked' }])
    expect(moodSessionStore.recipes).toEqual(recipeStore.recipes)
  })
})

describe.each([
  ['truncated JSON', '{"id":"broken","tit'],
  ['missing fields', '{"id":"broken"}'],
  ['the id of another key', JSON.stringify(buildRecipeFixture({ id: 'other' }))],
])('a record with %s', (_, invalidValue) => {
  let appStore

  beforeEach(async () => {
    const services = createSeededServices({ recipes: [buildRecipeFixture({ title: 'Roti' })] })
    services.storage.values.set('recipe:broken', invalidValue)
    appStore = await launchAndFlush(services)
  })

  test('does not keep the other records from loading', () => {
    expect(appStore.recipeStore.recipes).toMatchObject([{ title: 'Roti' }])
  })

  test('is moved to an invalid: key', () => {
    const entries = [...appStore.services.storage.values].filter(([key]) => key.includes('broken'))

    expect(entries).toEqual([[expect.stringMatching(/^invalid:recipe:broken/), invalidValue]])
  })

  test('is reported on that launch only', async () => {
    const restartedStore = await restartAppStore(appStore)

    expect([appStore.invalidRecordCount, restartedStore.invalidRecordCount]).toEqual([1, 0])
  })
})

describe('eraseAllData', () => {
  test('removes every key except the format version', async () => {
    const services = createSeededServices({ recipes: [buildRecipeFixture()] })
    services.storage.values.set('recipe:broken', '{')
    const appStore = await launchAndFlush(services)

    appStore.eraseAllData()
    await appStore.database.writeQueue.flushChanges()

    expect([...services.storage.values.keys()]).toEqual(['formatVersion'])
  })

  test('discards a write that is waiting for a retry', async () => {
    const appStore = await launchAndFlush(createFakeServices())
    const { storage } = appStore.services
    storage.shouldFailWrites = true
    appStore.preferencesStore.updatePreferences({ allergies: 'kiwi' })
    await appStore.database.writeQueue.flushChanges()
    storage.shouldFailWrites = false

    appStore.eraseAllData()
    await appStore.database.writeQueue.flushChanges()

    expect([...storage.values.keys()]).toEqual(['formatVersion'])
  })

  test('ignores a deck that arrives afterwards', async () => {
    const appStore = await launchAndFlush()
    const request = appStore.moodSessionStore.startSession(appStore.moodPickerStore.choices)

    appStore.eraseAllData()
    await request
    await appStore.database.writeQueue.flushChanges()

    expect([...appStore.services.storage.values.keys()]).toEqual(['formatVersion'])
  })
})
