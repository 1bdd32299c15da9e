import { z } from 'zod'
import { cookLogSchema } from '../schemas/cookLog.js'
import { timestampSchema } from '../schemas/fields.js'
import { pantryItemSchema } from '../schemas/pantryItem.js'
import { preferencesSchema } from '../schemas/preferences.js'
import { recipeSchema } from '../schemas/recipe.js'
import { shoppingItemSchema } from '../schemas/shoppingItem.js'

export const BACKUP_FORMAT_VERSION = 1

/** The ZIP entry that holds the records and marks an archive as a backup. Every format version keeps this path. */
export const RECORDS_PATH = 'simmer-down-backup.json'

const createCollectionSchema = recordSchema =>
  z.array(recordSchema).refine(records => new Set(records.map(({ id }) => id)).size === records.length, {
    error: 'Record ids must be unique',
  })

export const versionSchema = z.object({ formatVersion: z.int().min(1) })

export const backupSchema = z.object({
  formatVersion: z.literal(BACKUP_FORMAT_VERSION),
  createdAt: timestampSchema,
  records: z.object({
    preferences: preferencesSchema,
    recipes: createCollectionSchema(recipeSchema),
    cookLogs: createCollectionSchema(cookLogSchema),
    pantryItems: createCollectionSchema(pantryItemSchema),
    shoppingItems: createCollectionSchema(shoppingItemSchema),
  }),
})

/** Returns each distinct `photoPath` that `recipes` and `cookLogs` refer to. */
export function listPhotoPaths({ recipes, cookLogs }) {
  return [...new Set([...recipes, ...cookLogs].map(record => record.photoPath))].filter(Boolean)
}
