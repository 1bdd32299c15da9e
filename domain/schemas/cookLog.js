import { z } from 'zod'
import {
  idSchema,
  moodSchema,
  photoPathSchema,
  ratingSchema,
  servingsSchema,
  timestampSchema,
  titleSchema,
} from './fields.js'

export const cookLogSchema = z.object({
  id: idSchema,
  /** `null` after the recipe is deleted. */
  recipeId: idSchema.nullable(),
  recipeTitle: titleSchema,
  mood: moodSchema.nullable(),
  servings: servingsSchema,
  rating: ratingSchema,
  note: z.string(),
  photoPath: photoPathSchema,
  startedAt: timestampSchema,
  finishedAt: timestampSchema,
  updatedAt: timestampSchema,
})
