import { writeBackup } from '../../domain/backup/writeBackup.js'
import { DEFAULT_PREFERENCES } from '../../domain/schemas/preferences.js'

export const EARLIER_TIME = '2026-03-01T10:00:00.000Z'
export const LATER_TIME = '2026-03-02T10:00:00.000Z'

/** Returns the records of an erased phone, with `overrides`. */
export function buildRecords(overrides = {}) {
  return {
    preferences: DEFAULT_PREFERENCES,
    recipes: [],
    cookLogs: [],
    pantryItems: [],
    shoppingItems: [],
    ...overrides,
  }
}

export function buildCookLog(overrides = {}) {
  return {
    id: 'log-1',
    recipeId: null,
    recipeTitle: 'Skillet Flatbread',
    mood: 'calm',
    servings: 2,
    rating: 4,
    note: '',
    photoPath: null,
    startedAt: EARLIER_TIME,
    finishedAt: EARLIER_TIME,
    updatedAt: EARLIER_TIME,
    ...overrides,
  }
}

export function buildPantryItem(overrides = {}) {
  return {
    id: 'pantry-1',
    name: 'rice',
    source: 'manual',
    barcode: null,
    addedAt: EARLIER_TIME,
    updatedAt: EARLIER_TIME,
    ...overrides,
  }
}

export function buildShoppingItem(overrides = {}) {
  return {
    id: 'shopping-1',
    name: 'flour',
    quantity: 200,
    unit: 'g',
    isScaled: false,
    category: 'baking',
    recipeId: null,
    sourceRecipeTitles: [],
    checked: false,
    haveIt: false,
    isHaveItOverridden: false,
    createdAt: EARLIER_TIME,
    updatedAt: EARLIER_TIME,
    ...overrides,
  }
}

/** Returns the backup of `records` as one Uint8Array. `options` overrides those of `writeBackup`. */
export async function buildBackupBytes(records, options = {}) {
  const chunks = []
  await writeBackup(records, {
    createdAt: LATER_TIME,
    readPhoto: buildPhotoBytes,
    writeChunk: chunk => chunks.push(chunk),
    ...options,
  })
  return new Uint8Array(Buffer.concat(chunks))
}

/** Returns bytes that differ for each `photoPath`. */
export function buildPhotoBytes(photoPath) {
  return new Uint8Array(Buffer.from(`pixels of ${photoPath}`))
}
