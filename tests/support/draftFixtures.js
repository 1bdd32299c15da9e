import { createDraft } from '../../domain/recipeDraft/createDraft.js'
import { createBlankRow } from '../../domain/recipeDraft/rows.js'
import { createTimestamp } from '../../domain/time.js'

export const PANCAKE_RECIPE_TEXT = `Buttermilk Pancakes
Serves 4

Ingredients
200 g flour
1½ cups buttermilk

Method
1. Whisk, then rest for 10 minutes.
2. Fry until golden.`

/** Returns the RecipeDraft record of `recipe`, or of a new recipe if it is `undefined`. */
export function buildDraftFixture(recipe, overrides) {
  return { ...createDraft(recipe, () => crypto.randomUUID()), updatedAt: createTimestamp(), ...overrides }
}

export function buildDraftRow(kind, fields) {
  return { ...createBlankRow(kind, crypto.randomUUID()), ...fields }
}
