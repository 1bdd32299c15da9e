import { mergeBackup } from '../../../domain/backup/mergeBackup.js'
import {
  EARLIER_TIME,
  LATER_TIME,
  buildCookLog,
  buildPantryItem,
  buildRecords,
  buildShoppingItem,
} from '../../support/backupFixtures.js'
import { buildRecipeFixture } from '../../support/recipeFixtures.js'

const mergeRecords = (local, backup) => mergeBackup(buildRecords(local), buildRecords(backup))

describe.each([
  ['recipes', buildRecipeFixture],
  ['cookLogs', buildCookLog],
  ['pantryItems', buildPantryItem],
  ['shoppingItems', buildShoppingItem],
])('mergeBackup of %s', (collectionName, buildRecord) => {
  const older = buildRecord({ id: 'a', updatedAt: EARLIER_TIME })
  const newer = buildRecord({ id: 'a', updatedAt: LATER_TIME })
  const getWrites = (local, backup) =>
    mergeRecords({ [collectionName]: local }, { [collectionName]: backup })[collectionName]

  test('writes a record that the phone lacks', () => {
    expect(getWrites([], [older])).toEqual([older])
  })

  test('writes a record that is newer in the backup', () => {
    expect(getWrites([older], [newer])).toEqual([newer])
  })

  test('keeps a record that is newer on the phone', () => {
    expect(getWrites([newer], [older])).toEqual([])
  })
})

describe('mergeBackup', () => {
  test('does not add a pantry name that the phone has in another spelling', () => {
    const local = { pantryItems: [buildPantryItem({ id: 'a', name: 'Tomatoes' })] }
    const backup = { pantryItems: [buildPantryItem({ id: 'b', name: 'tomato' })] }
    expect(mergeRecords(local, backup).pantryItems).toEqual([])
  })

  test('clears a recipeId that neither side has', () => {
    const { cookLogs } = mergeRecords({}, { cookLogs: [buildCookLog({ recipeId: 'deleted' })] })
    expect(cookLogs).toMatchObject([{ recipeId: null }])
  })

  test('clears the sessionId of a recipe that is new to the phone', () => {
    const { recipes } = mergeRecords({}, { recipes: [buildRecipeFixture({ sessionId: 'session-1' })] })
    expect(recipes).toMatchObject([{ sessionId: null }])
  })

  test('links a CookLog to its deleted recipe again, and keeps its later edits', () => {
    const local = { cookLogs: [buildCookLog({ recipeId: null, note: 'Edited', updatedAt: LATER_TIME })] }
    const backup = { recipes: [buildRecipeFixture({ id: 'a' })], cookLogs: [buildCookLog({ recipeId: 'a' })] }
    expect(mergeRecords(local, backup).cookLogs).toMatchObject([{ recipeId: 'a', note: 'Edited' }])
  })
})
