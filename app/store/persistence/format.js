import { cookingSessionSchema } from '../../../domain/schemas/cookingSession.js'
import { cookLogSchema } from '../../../domain/schemas/cookLog.js'
import { deviceStateSchema } from '../../../domain/schemas/deviceState.js'
import { moodSessionSchema } from '../../../domain/schemas/moodSession.js'
import { pantryItemSchema } from '../../../domain/schemas/pantryItem.js'
import { preferencesSchema } from '../../../domain/schemas/preferences.js'
import { recipeSchema } from '../../../domain/schemas/recipe.js'
import { recipeDraftSchema } from '../../../domain/schemas/recipeDraft.js'
import { shoppingItemSchema } from '../../../domain/schemas/shoppingItem.js'
import { timerSchema } from '../../../domain/schemas/timer.js'

export const FORMAT_VERSION = 1
export const FORMAT_VERSION_KEY = 'formatVersion'
export const INVALID_KEY_PREFIX = 'invalid:'

/** The collections of `Database` by property name. `name` is the prefix of their storage keys. */
export const COLLECTION_FORMATS = {
  preferences: { name: 'preferences', schema: preferencesSchema },
  deviceState: { name: 'deviceState', schema: deviceStateSchema },
  moodSessions: { name: 'moodSession', schema: moodSessionSchema },
  recipes: { name: 'recipe', schema: recipeSchema },
  recipeDrafts: { name: 'recipeDraft', schema: recipeDraftSchema },
  cookingSessions: { name: 'cookingSession', schema: cookingSessionSchema },
  timers: { name: 'timer', schema: timerSchema },
  cookLogs: { name: 'cookLog', schema: cookLogSchema },
  pantryItems: { name: 'pantryItem', schema: pantryItemSchema },
  shoppingItems: { name: 'shoppingItem', schema: shoppingItemSchema },
}

export class NewerFormatError extends Error {
  constructor(storedVersion) {
    super(`Stored ${FORMAT_VERSION_KEY} is ${storedVersion}, and this build reads up to ${FORMAT_VERSION}`)
    this.name = 'NewerFormatError'
  }
}
