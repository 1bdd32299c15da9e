import { z } from 'zod'
import { DIETS } from '../../domain/enums.js'
import { DEFAULT_DISH_ILLUSTRATION, DISH_ILLUSTRATIONS } from '../../domain/illustrations.js'
import {
  MAX_DIFFICULTY,
  MAX_STEP_LENGTH,
  MAX_STEP_MINUTES,
  MAX_TEASER_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../domain/limits.js'
import { categorySchema, servingsSchema } from '../../domain/schemas/fields.js'
import { truncateText } from '../../domain/text.js'
import { HttpError } from '../HttpError.js'
import { parseModelJson } from './parseModelJson.js'

const requiredTextSchema = z.string().trim().min(1)
const optionalTextSchema = z.string().trim().catch('')
const numberSchema = z.union([z.number(), z.string().transform(Number)]).pipe(z.number().nonnegative())
const countSchema = numberSchema.transform(Math.ceil).pipe(z.int().min(1))

const ingredientSchema = z.object({
  name: requiredTextSchema,
  quantity: numberSchema
    .transform(quantity => (quantity === 0 ? null : quantity))
    .nullable()
    .default(null),
  unit: optionalTextSchema,
  note: optionalTextSchema,
  category: categorySchema.catch('other'),
})

const stepSchema = z.preprocess(
  step => (typeof step === 'string' ? { text: step } : step),
  z.object({
    text: requiredTextSchema.max(MAX_STEP_LENGTH),
    minutes: countSchema.pipe(z.int().max(MAX_STEP_MINUTES)).catch(null),
  }),
)

// A field with `catch` is not needed to cook the dish. Any other invalid field invalidates the whole recipe, because
// a recipe with a missing ingredient, amount or step would look complete and fail in the kitchen.
const recipeContentSchema = z.object({
  title: requiredTextSchema.transform(title => truncateText(title, MAX_TITLE_LENGTH)),
  teaser: optionalTextSchema.transform(teaser => truncateText(teaser, MAX_TEASER_LENGTH)),
  illustration: z.enum(DISH_ILLUSTRATIONS).catch(DEFAULT_DISH_ILLUSTRATION),
  dietTags: z
    .array(z.unknown())
    .transform(tags => DIETS.filter(diet => tags.includes(diet)))
    .catch([]),
  baseServings: numberSchema.pipe(servingsSchema),
  totalMinutes: countSchema.catch(0),
  difficulty: countSchema.transform(difficulty => Math.min(difficulty, MAX_DIFFICULTY)).catch(1),
  ingredients: z.array(ingredientSchema).min(1),
  steps: z.array(stepSchema).min(1),
})

/**
 * Returns the content fields of each usable recipe in the model's output `text`, which holds `{ recipes }`, a bare
 * array or a single recipe. Throws a 502 if there is none.
 */
export function parseRecipeOutput(text) {
  const output = parseModelJson(text)
  const recipes = [output.recipes ?? output]
    .flat()
    .map(candidate => recipeContentSchema.safeParse(candidate))
    .filter(result => result.success)
    .map(result => result.data)
  if (recipes.length === 0) throw new HttpError(502, 'Model output has no valid recipe')
  return recipes
}
