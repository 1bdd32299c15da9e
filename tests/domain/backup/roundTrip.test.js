import * as fc from 'fast-check'
import { listPhotoPaths } from '../../../domain/backup/format.js'
import { mergeBackup } from '../../../domain/backup/mergeBackup.js'
import { readBackup } from '../../../domain/backup/readBackup.js'
import { DIETS, SASS_LEVELS } from '../../../domain/enums.js'
import { DEFAULT_PREFERENCES } from '../../../domain/schemas/preferences.js'
import {
  EARLIER_TIME,
  LATER_TIME,
  buildBackupBytes,
  buildCookLog,
  buildPantryItem,
  buildPhotoBytes,
  buildRecords,
  buildShoppingItem,
} from '../../support/backupFixtures.js'
import { buildRecipeFixture } from '../../support/recipeFixtures.js'

const COLLECTION_NAMES = ['recipes', 'cookLogs', 'pantryItems', 'shoppingItems']

// Few ids and times, so that the phone and the backup often hold the same record.
const id = fc.constantFrom('a', 'b', 'c', 'd', 'e')
const updatedAt = fc.constantFrom(EARLIER_TIME, LATER_TIME)
const text = fc.string({ unit: 'binary', minLength: 1 })
const quantity = fc.option(fc.double({ min: 0.001, max: 1e6, noNaN: true }))
const photoPath = fc.option(id.map(name => `photos/${name}.jpg`))

const createCollectionArbitrary = (buildRecord, fields) =>
  fc.uniqueArray(fc.record({ id, updatedAt, ...fields }).map(buildRecord), { selector: record => record.id })

const preferences = fc
  .record({
    allergies: fc.string({ unit: fc.constantFrom('peanut', 'Kiwi', ' ', ',', ';', '\n') }),
    diets: fc.shuffledSubarray(DIETS),
    sass: fc.constantFrom(...SASS_LEVELS),
    onboarded: fc.boolean(),
    updatedAt,
  })
  .map(fields => ({ ...DEFAULT_PREFERENCES, ...fields }))

const recordsArbitrary = createCollectionArbitrary(buildRecipeFixture, {
  title: text,
  notes: text,
  photoPath,
  ingredients: fc.array(fc.record({ name: text, quantity }), { minLength: 1 }),
  steps: fc.array(fc.record({ text }), { minLength: 1 }),
}).chain(recipes => {
  const recipeId = fc.constantFrom(null, ...recipes.map(recipe => recipe.id))
  return fc.record({
    preferences,
    recipes: fc.constant(recipes),
    cookLogs: createCollectionArbitrary(buildCookLog, { note: text, photoPath, recipeId }),
    pantryItems: createCollectionArbitrary(buildPantryItem, { name: fc.constantFrom('egg', 'Eggs', 'rice', '豆腐') }),
    shoppingItems: createCollectionArbitrary(buildShoppingItem, { name: text, quantity, recipeId }),
  })
})

function applyChanges(records, changes) {
  const collections = COLLECTION_NAMES.map(name => {
    const recordsById = new Map([...records[name], ...changes[name]].map(record => [record.id, record]))
    return [name, [...recordsById.values()]]
  })
  return { preferences: changes.preferences ?? records.preferences, ...Object.fromEntries(collections) }
}

describe('backup and restore', () => {
  test('backup, erase, restore gives equal records and photos', async () => {
    const property = fc.asyncProperty(recordsArbitrary, async records => {
      const backup = await readBackup(await buildBackupBytes(records))
      const changes = mergeBackup(buildRecords(), backup.records)
      expect(applyChanges(buildRecords(), changes)).toEqual(records)
      expect(listPhotoPaths(changes).map(backup.readPhoto)).toEqual(listPhotoPaths(records).map(buildPhotoBytes))
    })
    await fc.assert(property, { seed: 7 })
  })

  test('a second restore writes nothing', () => {
    const property = fc.property(recordsArbitrary, recordsArbitrary, (local, backup) => {
      const restoredRecords = applyChanges(local, mergeBackup(local, backup))
      expect(mergeBackup(restoredRecords, backup)).toEqual(buildRecords({ preferences: null }))
    })
    fc.assert(property, { seed: 7, numRuns: 500 })
  })

  test('a restore keeps the allergies of both sides', () => {
    const property = fc.property(preferences, preferences, (local, backup) => {
      const changes = mergeBackup(buildRecords({ preferences: local }), buildRecords({ preferences: backup }))
      for (const [allergy] of `${local.allergies} ${backup.allergies}`.matchAll(/\w+/g)) {
        expect((changes.preferences ?? local).allergies).toContain(allergy)
      }
    })
    fc.assert(property, { seed: 7 })
  })
})
