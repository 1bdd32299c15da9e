import { z } from 'zod'
import { idSchema, moodSchema, servingsSchema, timestampSchema } from './fields.js'

export const cookingSessionSchema = z.object({
  /** Equals `recipeId`, so that a recipe has at most one session. */
  id: idSchema,
  recipeId: idSchema,
  servings: servingsSchema,
  mood: moodSchema.nullable(),
  /** The current step. `null` until the user first opens the steps. */
  stepId: idSchema.nullable(),
  /** The index of `stepId`, where the session continues if an edit removes that step. */
  stepIndex: z.int().min(0),
  checkedIngredientIds: z.array(idSchema),
  /** The steps that have shown a sass line. It keeps removed steps, because its length selects the next line. */
  sassStepIds: z.array(idSchema),
  startedAt: timestampSchema,
  updatedAt: timestampSchema,
})
