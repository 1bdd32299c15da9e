import { strFromU8 } from 'fflate'
import { autorun, reaction } from 'mobx'
import { createSeededServices, launchAppStore } from '../../support/launchAppStore.js'
import { buildPantryItemFixture } from '../../support/recordFixtures.js'
import { buildShoppingItemFixture } from '../../support/shoppingFixtures.js'

const EGG = buildShoppingItemFixture('1 egg')
const CHECKED_LEMONS = buildShoppingItemFixture('2 lemons', { checked: true })
const PANTRY_EGGS = buildPantryItemFixture('Eggs')

const launchWithItems = (shoppingItems, pantryItems = []) =>
  launchAppStore(createSeededServices({ shoppingItems, pantryItems }))

describe('haveIt', () => {
  test.each([
    { pantryName: 'Eggs', text: '1 egg', expected: true },
    { pantryName: '6 eggs', text: '1 egg', expected: true },
    { pantryName: 'oat milk', text: '1 l milk', expected: false },
  ])('is $expected for $text with $pantryName in the pantry', async ({ pantryName, text, expected }) => {
    const { pantryStore, shoppingStore } = await launchWithItems([])
    pantryStore.addTypedItems(pantryName)

    expect(shoppingStore.addTypedItem(text).haveIt).toBe(expected)
  })

  test('becomes true when the pantry gains the item', async () => {
    const { pantryStore, shoppingStore } = await launchWithItems([EGG])

    pantryStore.addTypedItems('eggs')

    expect(shoppingStore.getItem(EGG.id).haveIt).toBe(true)
  })

  test('becomes false when the pantry loses the item', async () => {
    const { pantryStore, shoppingStore } = await launchWithItems([{ ...EGG, haveIt: true }], [PANTRY_EGGS])

    pantryStore.removeItem(PANTRY_EGGS.id)

    expect(shoppingStore.getItem(EGG.id).haveIt).toBe(false)
  })

  test('follows a pantry record that is written directly, as a restore does', async () => {
    const { database, shoppingStore } = await launchWithItems([EGG])

    database.pantryItems.putRecord(PANTRY_EGGS)

    expect(shoppingStore.getItem(EGG.id).haveIt).toBe(true)
  })

  test('follows a renamed item', async () => {
    const { shoppingStore } = await launchWithItems([EGG], [PANTRY_EGGS])

    shoppingStore.updateItem(EGG.id, { name: 'tofu', haveIt: true })

    expect(shoppingStore.getItem(EGG.id).haveIt).toBe(false)
  })

  test('keeps an override when the pantry changes', async () => {
    const { pantryStore, shoppingStore } = await launchWithItems([EGG], [PANTRY_EGGS])
    shoppingStore.updateItem(EGG.id, { haveIt: false })

    pantryStore.addTypedItems('rice')

    expect(shoppingStore.getItem(EGG.id).haveIt).toBe(false)
  })

  test('excludes the item from toBuyCount', async () => {
    const { shoppingStore } = await launchWithItems([EGG], [PANTRY_EGGS])

    expect(shoppingStore.counts.toBuyCount).toBe(0)
  })
})

describe('setChecked on one of 500 items', () => {
  const items = Array.from({ length: 500 }, (_, index) => ({ ...EGG, id: `item-${index}` }))

  test('writes one record', async () => {
    const { database, services, shoppingStore } = await launchWithItems(items)
    const multiSet = jest.spyOn(services.storage, 'multiSet')

    shoppingStore.setChecked('item-7', true)
    await database.writeQueue.flushChanges()

    expect(multiSet.mock.calls).toEqual([[[['shoppingItem:item-7', expect.stringContaining('"checked":true')]]]])
  })

  test('notifies no observer of the rows or of another item', async () => {
    const { shoppingStore } = await launchWithItems(items)
    const listener = jest.fn()
    reaction(() => [shoppingStore.listRows, shoppingStore.getItem('item-8')], listener)

    shoppingStore.setChecked('item-7', true)

    expect(listener).not.toHaveBeenCalled()
  })
})

describe('clearChecked', () => {
  test('deletes only the checked items', async () => {
    const { shoppingStore } = await launchWithItems([EGG, CHECKED_LEMONS])

    shoppingStore.clearChecked()

    expect(shoppingStore.items).toEqual([EGG])
  })

  test('can be undone', async () => {
    const { shoppingStore, snackbarStore } = await launchWithItems([CHECKED_LEMONS])
    shoppingStore.clearChecked()

    snackbarStore.message.action.onPress()

    expect(shoppingStore.items).toEqual([{ ...CHECKED_LEMONS, updatedAt: expect.any(String) }])
  })
})

test.each([
  [{ category: 'bakery' }, ['produce', CHECKED_LEMONS.id, 'bakery', EGG.id]],
  [{ name: 'quail egg' }, ['produce', CHECKED_LEMONS.id, EGG.id]],
])('updateItem with %j moves the row', async (changes, expectedIds) => {
  const { shoppingStore } = await launchWithItems([{ ...EGG, category: 'produce' }, CHECKED_LEMONS])
  let rowIds
  autorun(() => (rowIds = shoppingStore.listRows.map(row => row.id)))

  shoppingStore.updateItem(EGG.id, changes)

  expect(rowIds).toEqual(expectedIds)
})

test('updateItem does not restore a removed item', async () => {
  const { shoppingStore } = await launchWithItems([EGG])
  shoppingStore.removeItem(EGG.id)

  shoppingStore.updateItem(EGG.id, { quantity: 6 })

  expect(shoppingStore.items).toEqual([])
})

describe('shareList', () => {
  test('shares a text file that is grouped by aisle', async () => {
    const items = [EGG, CHECKED_LEMONS, buildShoppingItemFixture('500 g carrots'), buildShoppingItemFixture('candles')]
    const { services, shoppingStore } = await launchWithItems(items, [PANTRY_EGGS])

    await shoppingStore.shareList()

    expect(strFromU8(services.sharing.sharedFiles[0].bytes).split('\n\n')).toEqual([
      'Shopping list',
      'Produce\n[ ] carrots: 500 g\n[x] lemons: 2',
      'Dairy & eggs\n[ ] egg: 1 (have it)',
      'Other\n[ ] candles\n',
    ])
  })

  test('reports a failure', async () => {
    const { services, shoppingStore, snackbarStore } = await launchWithItems([EGG])
    jest.spyOn(services.sharing, 'shareFile').mockRejectedValue(new Error('Share sheet is unavailable'))

    await shoppingStore.shareList()

    expect(snackbarStore.message.text).toBe('The list could not be shared. Try again.')
  })
})
