import { z } from 'zod'
import { timestampSchema } from './fields.js'

export const DEVICE_STATE_ID = 'current'

/** Facts about this installation. Unlike Preferences, they are not part of a backup. */
export const deviceStateSchema = z.object({
  id: z.literal(DEVICE_STATE_ID),
  lastExportAt: timestampSchema.nullable(),
  hasExplainedNotifications: z.boolean(),
  hasExplainedExactAlarms: z.boolean(),
  updatedAt: timestampSchema,
})

export const DEFAULT_DEVICE_STATE = {
  id: DEVICE_STATE_ID,
  lastExportAt: null,
  hasExplainedNotifications: false,
  hasExplainedExactAlarms: false,
  updatedAt: new Date(0).toISOString(),
}
