import { z } from 'zod'
import { MAX_MOOD_NOTE_LENGTH } from '../limits.js'
import { idSchema, intensitySchema, moodSchema, timestampSchema, titleSchema } from './fields.js'

export const moodSessionSchema = z.object({
  id: idSchema,
  mood: moodSchema,
  intensity: intensitySchema,
  note: z.string().max(MAX_MOOD_NOTE_LENGTH),
  usePantry: z.boolean(),
  status: z.enum(['requesting', 'ready', 'failed']),
  /** Every card of the session, in deck order. */
  recipeIds: z.array(idSchema),
  /** The title of every card and exclusion, newest first. It outlives a deleted recipe. */
  seenTitles: z.array(titleSchema),
  /** Suggestions that were dropped on arrival, each with its first conflict. */
  exclusions: z.array(z.object({ food: z.string(), restriction: z.string() })),
  isSupportCardDismissed: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
})
