import { z } from 'zod'
import { categorySchema, idSchema, quantitySchema, timestampSchema, titleSchema } from './fields.js'

export const shoppingItemSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  quantity: quantitySchema,
  unit: z.string(),
  /** True if `quantity` includes a scaled amount, which is rounded for display. */
  isScaled: z.boolean().default(false),
  category: categorySchema,
  /** `null` for a typed item, and after the recipe is deleted. */
  recipeId: idSchema.nullable(),
  sourceRecipeTitles: z.array(titleSchema),
  checked: z.boolean(),
  haveIt: z.boolean(),
  /** True once the user has set `haveIt`, which then stops following the pantry. */
  isHaveItOverridden: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
})
