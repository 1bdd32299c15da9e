import { z } from 'zod'
import { MEASUREMENT_SYSTEMS, SASS_LEVELS, SKILL_LEVELS } from '../enums.js'
import { dietSchema, timestampSchema } from './fields.js'

export const PREFERENCES_ID = 'current'

/** The fields that a restore takes from the newer side as a group. Diets and allergies are joined instead. */
export const SETTING_KEYS = ['skill', 'sass', 'measurementSystem', 'reduceMotion', 'timerSoundEnabled']

export const preferencesSchema = z.object({
  id: z.literal(PREFERENCES_ID),
  diets: z.array(dietSchema),
  /** Not limited in length, because a restore joins the allergies of the backup and of the phone. */
  allergies: z.string(),
  skill: z.enum(SKILL_LEVELS),
  sass: z.enum(SASS_LEVELS),
  /** `null` shows quantities as written. */
  measurementSystem: z.enum(MEASUREMENT_SYSTEMS).nullable(),
  reduceMotion: z.boolean(),
  timerSoundEnabled: z.boolean(),
  onboarded: z.boolean(),
  /** The time of the last edit to a field in `SETTING_KEYS`. */
  updatedAt: timestampSchema,
})

export const DEFAULT_PREFERENCES = {
  id: PREFERENCES_ID,
  diets: [],
  allergies: '',
  skill: 'cook',
  sass: 'mild',
  measurementSystem: null,
  reduceMotion: false,
  timerSoundEnabled: true,
  onboarded: false,
  updatedAt: new Date(0).toISOString(),
}
