import { z } from 'zod'
import { RECIPE_STATUSES, SASS_LEVELS } from '../enums.js'
import { DISH_ILLUSTRATIONS } from '../illustrations.js'
import { MAX_DIFFICULTY, MAX_STEP_LENGTH, MAX_STEP_MINUTES, MAX_TEASER_LENGTH } from '../limits.js'
import {
  categorySchema,
  dietSchema,
  idSchema,
  moodSchema,
  photoPathSchema,
  quantitySchema,
  ratingSchema,
  servingsSchema,
  timestampSchema,
  titleSchema,
} from './fields.js'

const ingredientSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  quantity: quantitySchema,
  maxQuantity: quantitySchema,
  unit: z.string(),
  note: z.string(),
  sectionTitle: z.string(),
  category: categorySchema,
})

const stepSchema = z.object({
  id: idSchema,
  index: z.int().min(0),
  text: z.string().min(1).max(MAX_STEP_LENGTH),
  minutes: z.int().min(1).max(MAX_STEP_MINUTES).nullable(),
})

export const recipeSchema = z.object({
  id: idSchema,
  sessionId: idSchema.nullable(),
  source: z.enum(['ai', 'user']),
  title: titleSchema,
  teaser: z.string().max(MAX_TEASER_LENGTH),
  /** The sass level that a suggestion's teaser was requested at. */
  teaserSass: z.enum(SASS_LEVELS).optional(),
  illustration: z.enum(DISH_ILLUSTRATIONS),
  moodTags: z.array(moodSchema),
  dietTags: z.array(dietSchema),
  baseServings: servingsSchema,
  /** 0 means unknown. */
  totalMinutes: z.int().min(0),
  difficulty: z.int().min(1).max(MAX_DIFFICULTY),
  ingredients: z.array(ingredientSchema).min(1),
  steps: z.array(stepSchema).min(1),
  status: z.enum(RECIPE_STATUSES),
  rating: ratingSchema,
  notes: z.string(),
  photoPath: photoPathSchema,
  rejectedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
})
