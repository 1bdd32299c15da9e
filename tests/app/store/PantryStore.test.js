import { createSeededServices, launchAppStore, restartAppStore } from '../../support/launchAppStore.js'
import { buildPantryItemFixture } from '../../support/recordFixtures.js'

const EGGS = buildPantryItemFixture('Eggs')
const launchWithEggs = () => launchAppStore(createSeededServices({ pantryItems: [EGGS] }))

test('typed items survive a restart', async () => {
  const appStore = await launchAppStore()

  appStore.pantryStore.addTypedItems('rice, lemons')

  const { pantryStore } = await restartAppStore(appStore)
  expect(pantryStore.names).toEqual(['rice', 'lemons'])
})

test('addTypedItems skips names that the pantry has', async () => {
  const { pantryStore } = await launchWithEggs()

  expect(pantryStore.addTypedItems('egg, rice, Rice')).toMatchObject([{ name: 'rice', source: 'manual' }])
})

test('removeItem deletes the item', async () => {
  const { pantryStore } = await launchWithEggs()

  pantryStore.removeItem(EGGS.id)

  expect(pantryStore.names).toEqual([])
})

test('undo restores a removed item', async () => {
  const { pantryStore, snackbarStore } = await launchWithEggs()
  pantryStore.removeItem(EGGS.id)

  snackbarStore.message.action.onPress()

  expect(pantryStore.names).toEqual(['Eggs'])
})

test('undo does not duplicate an item that was added again', async () => {
  const { pantryStore, snackbarStore } = await launchWithEggs()
  pantryStore.removeItem(EGGS.id)
  pantryStore.addTypedItems('egg')

  snackbarStore.message.action.onPress()

  expect(pantryStore.names).toEqual(['egg'])
})
