import { z } from 'zod'
import { idSchema, timestampSchema } from './fields.js'
import { recipeSchema } from './recipe.js'

export const NEW_RECIPE_DRAFT_ID = 'new'

const ingredientRowSchema = z.object({
  id: idSchema,
  kind: z.literal('ingredient'),
  quantityText: z.string(),
  unit: z.string(),
  name: z.string(),
  /** `null` hides the field. */
  note: z.string().nullable(),
})

/** Sets the `sectionTitle` of the ingredients below it. A blank `title` ends the previous section. */
const headingRowSchema = z.object({ id: idSchema, kind: z.literal('heading'), title: z.string() })

const stepRowSchema = z.object({ id: idSchema, kind: z.literal('step'), text: z.string(), minutesText: z.string() })

/** The fields of Recipe Editor as typed. They may be invalid: see `validateDraft`. */
export const recipeDraftSchema = z.object({
  ...recipeSchema.pick({ baseServings: true, difficulty: true, moodTags: true, dietTags: true }).shape,
  /** The id of the edited recipe, or `NEW_RECIPE_DRAFT_ID`. */
  id: idSchema,
  title: z.string(),
  teaser: z.string(),
  /** `null` derives the illustration from the title. */
  illustration: recipeSchema.shape.illustration.nullable(),
  totalMinutesText: z.string(),
  notes: z.string(),
  ingredientRows: z.array(z.discriminatedUnion('kind', [ingredientRowSchema, headingRowSchema])),
  stepRows: z.array(stepRowSchema),
  updatedAt: timestampSchema,
})
