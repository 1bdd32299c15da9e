import { z } from 'zod'
import { idSchema, timestampSchema } from './fields.js'

export const timerSchema = z.object({
  /** The result of `getTimerId`, so that a step has at most one timer. */
  id: idSchema,
  recipeId: idSchema,
  stepId: idSchema,
  stepIndex: z.int().min(0),
  state: z.enum(['running', 'paused', 'done']),
  /** The whole length, including added minutes. */
  durationSec: z.int().min(1),
  /** Out of date while `state` is 'paused'. */
  endsAt: timestampSchema,
  /** Out of date while `state` is 'running'. */
  remainingSec: z.int().min(0),
  notificationId: idSchema,
  /** Whether the user has dismissed the alert of a timer that is done. */
  isAcknowledged: z.boolean(),
  updatedAt: timestampSchema,
})
