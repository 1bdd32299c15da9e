import { z } from 'zod'
import { DIETS, MEASUREMENT_SYSTEMS, SASS_LEVELS, SKILL_LEVELS } from '../enums.js'
import {
  MAX_ALLERGIES_LENGTH,
  MAX_MOOD_NOTE_LENGTH,
  MAX_PANTRY_NAME_LENGTH,
  MAX_REQUEST_LIST_LENGTH,
  MAX_TITLE_LENGTH,
} from '../limits.js'
import { dietSchema, intensitySchema, moodSchema } from './fields.js'
import { DEFAULT_PREFERENCES } from './preferences.js'

const createTextListSchema = maxTextLength =>
  z.array(z.string().max(maxTextLength)).max(MAX_REQUEST_LIST_LENGTH).default([])

/** The body of `POST /v1/recipes`. */
export const recipeRequestSchema = z.object({
  mood: moodSchema,
  intensity: intensitySchema,
  note: z.string().max(MAX_MOOD_NOTE_LENGTH).default(''),
  diets: z.array(dietSchema).max(DIETS.length).default([]),
  allergies: z.string().max(MAX_ALLERGIES_LENGTH).default(''),
  skill: z.enum(SKILL_LEVELS).default(DEFAULT_PREFERENCES.skill),
  sass: z.enum(SASS_LEVELS).default(DEFAULT_PREFERENCES.sass),
  pantryNames: createTextListSchema(MAX_PANTRY_NAME_LENGTH),
  avoidTitles: createTextListSchema(MAX_TITLE_LENGTH),
  likedTitles: createTextListSchema(MAX_TITLE_LENGTH),
  measurementSystem: z.enum(MEASUREMENT_SYSTEMS).default('metric'),
})
